import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from kriolu.contracts import Dialect, Gloss
from kriolu.engine.segmentation import find_protected_spans
from kriolu.engine.to_english.analysis.vocabulary import list_grammar_words

CONTENT_WORDS = ["kaza", "bai", "kume-l", "fazedu", "grandi", "mai", "óra", "anu", "sodadi", "txoma", "julhu", "Djon"]
COPIED_TOKENS = ["12", "€25", "18:45", "https://example.org/kaza", "🙏🏽"]
WORD_SEQUENCES = st.lists(
    st.sampled_from(sorted(list_grammar_words())) | st.sampled_from([*CONTENT_WORDS, *COPIED_TOKENS, ",", "?"]),
    min_size=1,
    max_size=14,
)
quick_and_seeded = settings(max_examples=200, derandomize=True, deadline=None)


@pytest.mark.parametrize("text", ["N ka sabe", "n ka sabi", "m ca sabi", "N KA SABE", "nka sabe"])
def test_spelling_does_not_change_the_translation(translate, text):
    assert translate(text).target_text == "I don't know"


def test_gloss_links_a_word_to_its_dictionary_entry(translate):
    assert Gloss("merkadu", "market", "market.noun") in translate("Merkadu é lonji di nha merkadu.").glosses


def test_unknown_word_passes_through_and_is_reported(translate):
    result = translate("N odja un zlorpu.")

    assert (result.target_text, result.unknown_words) == ("I saw a zlorpu.", ("zlorpu",))


def test_name_passes_through_and_is_not_reported(translate):
    result = translate("N papia ku Nelsinhu.")

    assert result.target_text.endswith(" Nelsinhu.")
    assert result.unknown_words == result.guessed_words == ()


def test_cognate_is_reported_as_guessed(translate):
    result = translate("El ta studa kalibrason.")

    assert "calibration" in result.target_text
    assert result.guessed_words == ("kalibrason",)


def test_typing_error_is_corrected_and_reported_as_guessed(translate):
    result = translate("Nha trabdaju é bon.")

    assert (result.target_text, result.guessed_words) == ("My work is good.", ("trabdaju",))


def test_numbers_and_links_are_copied(translate):
    result = translate("Manda €25 antis di 18:45, djobe https://example.org/kaza")

    assert find_protected_spans(result.target_text) == ["€25", "18:45", "https://example.org/kaza"]


@quick_and_seeded
@given(words=WORD_SEQUENCES, dialect=st.sampled_from(Dialect))
def test_any_word_sequence_keeps_its_protected_spans(translate, words, dialect):
    text = " ".join(words)

    assert sorted(find_protected_spans(translate(text, dialect).target_text)) == sorted(find_protected_spans(text))


@quick_and_seeded
@given(text=st.text(max_size=60))
def test_any_text_with_a_digit_gets_an_answer(translate, text):
    assert "7" in translate(f"{text} 7").target_text


def test_every_grammar_word_has_a_translation_of_its_own(translate):
    assert [word for word in list_grammar_words() if not translate(word).target_text] == []


def test_single_word_gets_its_exact_reading_rather_than_a_verb(translate):
    assert translate("sabi").target_text in ("Nice", "Good", "Delicious", "Tasty")
