"""Offline training of the engine's generated tables."""
