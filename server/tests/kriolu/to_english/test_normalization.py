import pytest

from kriolu.engine.segmentation import split_sentences
from kriolu.engine.to_english.analysis.normalization import split_source_words

KNOWN_WORDS = {"djunta-mon", "txoma", "kaza", "kume", "fésta", "noti"}


def split_text(text):
    return split_source_words(split_sentences(text)[0].tokens, KNOWN_WORDS.__contains__)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("txoma-m", ["txoma", "-m"]),
        ("txoma'm", ["txoma", "-m"]),
        ("txmó-b", ["txmá", "-b"]),
        ("d'kaza", ["di", "kaza"]),
        ("d' kaza", ["d", "kaza"]),
        ("Dja'N kume", ["dja", "n", "kume"]),
        ("djunta-mon", ["djunta-mon"]),
        ("fésta-noti", ["fésta", "noti"]),
        ("Saffir-Simpson", ["saffir-simpson"]),
    ],
)
def test_clitics_and_elided_words_are_separated_from_their_hosts(text, expected):
    assert [word.form for word in split_text(text)] == expected


def test_closing_quotation_mark_is_not_an_elision():
    assert split_text("El fla 'kaza'")[-1].text == "'"


def test_capitals_carry_no_information_in_an_upper_case_sentence():
    assert not any(word.is_capitalized for word in split_text("N KRE KAZA"))
