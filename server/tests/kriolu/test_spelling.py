import pytest

from kriolu.spelling import KeyLevel, get_spelling_key, get_spelling_keys, load_spelling_rules


@pytest.mark.parametrize(
    ("typed", "standard"),
    [
        ("tcheu", "txeu"),
        ("casa", "kaza"),
        ("dinheiro", "dinheru"),
        ("escola", "skola"),
        ("tempo", "ténpu"),
        ("quel", "kel"),
        ("nação", "nason"),
        ("txeeeu", "txeu"),
        ("m", "N"),
    ],
)
def test_spelling_key_merges_portuguese_and_chat_spelling(typed, standard):
    assert get_spelling_key(typed) == get_spelling_key(standard)


@pytest.mark.parametrize(("first", "second"), [("menino", "mininu"), ("mulher", "mudjer"), ("nobu", "novu")])
def test_only_the_sound_level_merges_variable_sounds(first, second):
    assert get_spelling_key(first) != get_spelling_key(second)
    assert get_spelling_key(first, KeyLevel.SOUND) == get_spelling_key(second, KeyLevel.SOUND)


@pytest.mark.parametrize("level", KeyLevel)
def test_bulk_keys_equal_single_keys(level):
    texts = ["bom", "escola", "", "dipôs di", "carro"]

    assert get_spelling_keys(texts, level) == [get_spelling_key(text, level) for text in texts]


def test_rules_avoid_syntax_that_javascript_lacks():
    for pattern, replacement in load_spelling_rules(KeyLevel.SOUND):
        assert not any(syntax in pattern.pattern for syntax in ("\\p", "(?P", "(?i", "\\A", "\\Z"))
        assert "\\" not in replacement
