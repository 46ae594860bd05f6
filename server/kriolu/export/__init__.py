"""Export of the language data as the JSON files that the app bundles."""
