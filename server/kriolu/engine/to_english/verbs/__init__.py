"""Generate verb groups, with their tense, negation and complements."""
