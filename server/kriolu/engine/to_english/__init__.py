"""The Kriolu-to-English direction of the built-in model."""
