"""Tokens become tagged English words."""
