"""Correction of a Portuguese recognizer's transcript into Kriolu spelling."""
