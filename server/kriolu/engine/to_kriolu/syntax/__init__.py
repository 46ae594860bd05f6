"""Words are chunked into phrases, and the phrases' roles are analysed."""
