"""English to Kriolu: analysis of the English sentence, then transfer phrase by phrase."""
