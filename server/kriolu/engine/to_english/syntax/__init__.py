"""Find chunks and clauses, and order them as English does."""
