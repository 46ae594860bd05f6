"""Generate noun phrases, with the articles, number and gender that Kriolu leaves unmarked."""
