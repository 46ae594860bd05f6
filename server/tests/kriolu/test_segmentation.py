import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from kriolu.engine.segmentation import find_protected_spans, split_sentences


def list_token_texts(text):
    return [[token.text for token in sentence.tokens] for sentence in split_sentences(text)]


@pytest.mark.parametrize(
    ("text", "expected_tokens"),
    [
        ("I am home. Come!", [["I", "am", "home", "."], ["Come", "!"]]),
        ("Hello\n\nGood night", [["Hello"], ["Good", "night"]]),
        ("Ask Mr. Lopes.", [["Ask", "Mr.", "Lopes", "."]]),
        ("Kusta sen. Bu kre?", [["Kusta", "sen", "."], ["Bu", "kre", "?"]]),
        ("At 5 p.m. We eat", [["At", "5", "p.m."], ["We", "eat"]]),
        ("At 5 p.m. today", [["At", "5", "p.m.", "today"]]),
        ("Go home.Come back", [["Go", "home", "."], ["Come", "back"]]),
        ("“Go.” Now", [["“", "Go", ".", "”"], ["Now"]]),
    ],
)
def test_sentences_end_at_terminators_and_line_breaks(text, expected_tokens):
    assert list_token_texts(text) == expected_tokens


@pytest.mark.parametrize(
    ("text", "expected_word"),
    [
        ("don’t", "don't"),
        ("kafe\u0301", "kafé"),
        ("ka\u00adza", "kaza"),
        ("ka\u200dza", "kaza"),
        ("kaza\ufe0f", "kaza"),
        ("\u2068kaza\u2069", "kaza"),
        ("\u202akaza\u202c", "kaza"),
    ],
)
def test_words_are_normalized(text, expected_word):
    assert list_token_texts(text) == [[expected_word]]


@pytest.mark.parametrize(
    "span",
    [
        "€25",
        "US$5",
        "18:45",
        "https://example.org/house",
        "ana@example.org",
        "🙏🏽",
        "👨‍👩‍👧",
        "🇨🇻",
        "#festa",
        "a" * 41,
    ],
)
def test_span_is_protected_whole(span):
    assert find_protected_spans(f"See {span}, please.") == [span]


@pytest.mark.parametrize(
    "link",
    [
        "example.me/house",
        "example.co.uk",
        "Example.CV",
        "example.com.br",
        "example.com?q=house",
        "example.cv:8000/a",
        "my.jpg",
    ],
)
def test_link_without_a_scheme_is_protected_whole(link):
    assert find_protected_spans(f"See {link}, please.") == [link]


@settings(derandomize=True, deadline=None)
@given(st.text())
def test_no_token_is_empty_or_holds_a_line_break(text):
    assert all(token and "\n" not in token for tokens in list_token_texts(text) for token in tokens)
