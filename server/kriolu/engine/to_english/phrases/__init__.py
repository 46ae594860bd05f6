"""Match idioms and multi-word forms, with their slots."""
