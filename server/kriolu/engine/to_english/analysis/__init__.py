"""Find the readings of each source word and choose the best sequence."""
