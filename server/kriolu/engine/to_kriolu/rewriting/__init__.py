"""English words are reordered and simplified, and idioms are replaced."""
