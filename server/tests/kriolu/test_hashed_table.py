from hypothesis import given, settings
from hypothesis import strategies as st

from kriolu.hashed_table import HashedTable


@settings(derandomize=True, deadline=None)
@given(st.dictionaries(st.text("abcé ", max_size=4), st.integers(1, 10**7)), st.text("abcé ", max_size=4))
def test_table_answers_as_a_dictionary_with_default_zero(values, other_key):
    table = HashedTable(values.items())

    assert all(table.get_value(key) == values.get(key, 0) for key in (*values, other_key))
