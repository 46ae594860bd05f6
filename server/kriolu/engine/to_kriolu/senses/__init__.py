"""Each word gets its Kriolu form."""
