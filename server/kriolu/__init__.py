"""The Kriolu language as a plain Python package: data, translation, pronunciation and correction."""
