"""Rewrite rules that turn Kriolu word patterns into English ones before chunking."""
