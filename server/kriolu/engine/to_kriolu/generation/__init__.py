"""Each phrase becomes Kriolu output units."""
