import pytest

from kriolu.contracts import Gloss
from kriolu.engine.rendering import OutputUnit, WordStatus, copy_token, render_sentence, restore_dropped_words
from kriolu.engine.segmentation import TokenKind, split_sentences


def create_units(text):
    tokens = split_sentences(text)[0].tokens
    return [
        OutputUnit(token.text, token.text) if token.kind is TokenKind.WORD else copy_token(tokens, index)
        for index, token in enumerate(tokens)
    ]


@pytest.mark.parametrize("text", ["Sin, (dôs) “kaza”!", "Paga €25 ti 18:45.", "Obrigadu🙏🏽", "A - b"])
def test_copied_tokens_keep_their_spacing(text):
    assert render_sentence(create_units(text)).target_text == text


def test_reordering_does_not_join_a_number_to_a_word():
    opening, number, word, closing = create_units("(5 kaza)")

    assert render_sentence([opening, word, number, closing]).target_text == "(Kaza 5)"


def test_clitic_joins_its_host():
    units = [OutputUnit("djuda"), OutputUnit("-m", has_space_before=False)]

    assert render_sentence(units).target_text == "Djuda-m"


@pytest.mark.parametrize(("text", "expected_text"), [("“bai”", "“Bai”"), ("5 kaza", "5 kaza"), ("iPhone", "iPhone")])
def test_only_a_leading_lower_case_word_is_capitalized(text, expected_text):
    assert render_sentence(create_units(text)).target_text == expected_text


def test_only_visible_units_with_source_text_are_glossed():
    units = [OutputUnit("", "the"), OutputUnit("ta"), OutputUnit("kaza", "house", "house.noun")]

    assert render_sentence(units).glosses == (Gloss("house", "kaza", "house.noun"),)


def test_guessed_and_unknown_words_are_listed_once():
    guessed = OutputUnit("nason", "nation", status=WordStatus.GUESSED)
    unknown = OutputUnit("zorb", "zorb", status=WordStatus.UNKNOWN)

    result = render_sentence([guessed, unknown, guessed, unknown])

    assert (result.guessed_words, result.unknown_words) == (("nation",), ("zorb",))


def test_sentence_with_only_punctuation_left_is_copied_as_unknown():
    tokens = split_sentences("The the.")[0].tokens

    result = render_sentence(restore_dropped_words([OutputUnit("", "The"), copy_token(tokens, 2)], tokens))

    assert (result.target_text, result.unknown_words) == ("The the.", ("The", "the"))


def test_dropped_word_is_not_restored_beside_a_number():
    tokens = split_sentences("The 5")[0].tokens

    assert render_sentence(restore_dropped_words([copy_token(tokens, 1)], tokens)).target_text == "5"
