"""Pronunciation: spelling to IPA by rule and exception, and speech synthesis from the IPA."""
