"""Choose English prepositions."""
