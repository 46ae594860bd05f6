"""Choose each word's English sense."""
