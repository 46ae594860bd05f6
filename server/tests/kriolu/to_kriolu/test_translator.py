from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from kriolu.contracts import Addressee, Dialect
from kriolu.engine.segmentation import find_protected_spans, split_sentences
from kriolu.lexicon import load_lexicon
from kriolu.tsv import read_rows

REGRESSION_ROWS = list(
    read_rows(Path(__file__).with_name("sentences.tsv"), ("rule", "english", "dialect", "addressee", "accepted"))
)
SENTENCE_WORDS = sorted({word for row in REGRESSION_ROWS for word in row["english"].split()})
PROTECTED_SPANS = ["5", "€25", "18:45", "2008", "🙏🏽", "www.example.org"]
word_salads = st.lists(st.sampled_from(SENTENCE_WORDS) | st.sampled_from(PROTECTED_SPANS), min_size=1).map(" ".join)


@pytest.mark.parametrize("row", REGRESSION_ROWS, ids=lambda row: f"{row['rule']}: {row['english']}")
def test_sentence_gets_an_accepted_translation(translate_text, row):
    result = translate_text(
        row["english"], Dialect(row["dialect"] or "santiago"), Addressee(row["addressee"] or "informal")
    )

    assert result.target_text in row.get_list("accepted")


@pytest.mark.parametrize(
    ("typed_text", "clean_text"),
    [
        ("WHERE IS THE HOUSE?", "Where is the house?"),
        ("Where Is The House?", "Where is the house?"),
        ("where is the house?", "Where is the house?"),
        ("i dont know him", "I don’t know him"),
        ("im gonna sing tomorow", "I am going to sing tomorrow"),
        ("can u help me pls", "Can you help me please"),
        ("i saw maria", "I saw Maria"),
    ],
)
def test_typed_text_translates_like_clean_text(translate_text, typed_text, clean_text):
    assert translate_text(typed_text).target_text == translate_text(clean_text).target_text


@pytest.mark.parametrize(
    ("text", "expected_value"),
    [("I saw your car", True), ("Close the door", True), ("Turn right", True), ("We closed the door", False)],
)
def test_has_addressee_marks_a_you_or_a_command(translate_text, text, expected_value):
    assert translate_text(text).has_addressee is expected_value


def test_gloss_links_a_word_to_its_entry(translate_text):
    gloss = translate_text("We bought fish").glosses[-1]

    assert (gloss.source_text, gloss.target_text) == ("fish", "pexi")
    assert gloss.entry_id in [entry.id for entry in load_lexicon().find_senses("fish")]


def test_unknown_word_passes_through_and_is_reported(translate_text):
    result = translate_text("I bought a zorblax")

    assert (result.target_text, result.unknown_words) == ("N kunpra un zorblax", ("zorblax",))


@pytest.mark.parametrize("text", ["The the the", "The the the.", "(The the)"])
def test_sentence_whose_words_are_all_dropped_passes_through(translate_text, text):
    assert translate_text(text).target_text == text


def test_cognate_is_reported_as_guessed(translate_text):
    assert translate_text("They study sedimentation").guessed_words == ("sedimentation",)


def test_name_passes_through_unreported(translate_text):
    result = translate_text("I saw Djosa McKay")

    assert (result.target_text, result.unknown_words) == ("N odja Djosa McKay", ())


@settings(derandomize=True, deadline=None, max_examples=300)
@given(text=st.text() | word_salads, dialect=st.sampled_from(Dialect), addressee=st.sampled_from(Addressee))
def test_any_sentence_keeps_its_protected_spans(translator, text, dialect, addressee):
    for sentence in split_sentences(text):
        source_text = " ".join(token.text for token in sentence.tokens)

        target_text = translator.translate_sentence(sentence.tokens, dialect, addressee).target_text

        assert all(span in target_text for span in find_protected_spans(source_text))
