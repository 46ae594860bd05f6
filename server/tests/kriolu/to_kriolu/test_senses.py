import pytest

from kriolu.contracts import Dialect
from kriolu.engine.rendering import WordStatus
from kriolu.engine.to_kriolu.senses.derivation import SenseDeriver
from kriolu.engine.to_kriolu.senses.entries import find_entries
from kriolu.engine.to_kriolu.senses.sense_rules import parse_conditions
from kriolu.engine.to_kriolu.words import Category, create_word
from kriolu.lexicon import Entry, Lexicon, PartOfSpeech, Tag
from kriolu.tsv import DataError, read_rows


def create_entry(english, pos, santiago, *tags):
    return Entry(santiago, english, pos, santiago, None, None, (), tags, "", None, ())


LEXICON = Lexicon(
    [
        create_entry("ass", PartOfSpeech.NOUN, "kadera", Tag.VULGAR),
        create_entry("ass", PartOfSpeech.NOUN, "buru"),
        create_entry("color", PartOfSpeech.NOUN, "kor"),
        create_entry("income", PartOfSpeech.NOUN, "rendimentu"),
        create_entry("low", PartOfSpeech.ADJECTIVE, "baxu"),
        create_entry("slow", PartOfSpeech.ADJECTIVE, "lentu"),
        create_entry("paint", PartOfSpeech.VERB, "pinta"),
    ]
)


def derive_sense(text, category):
    return SenseDeriver(LEXICON, Dialect.SANTIAGO).derive_sense(create_word(text, category))


def test_vulgar_sense_yields_to_a_neutral_one():
    assert [entry.santiago for entry in find_entries(LEXICON, "ass", PartOfSpeech.NOUN)] == ["buru"]


def test_british_spelling_finds_the_american_entry():
    assert [entry.santiago for entry in find_entries(LEXICON, "colour", None)] == ["kor"]


@pytest.mark.parametrize(
    ("text", "category", "expected_text"),
    [
        ("slowly", Category.ADVERB, "lentamenti"),
        ("colorless", Category.ADJECTIVE, "sen kor"),
        ("repaint", Category.VERB, "torna pinta"),
        ("low-income", Category.ADJECTIVE, "di rendimentu baxu"),
        ("formation", Category.NOUN, "formason"),
    ],
)
def test_missing_word_is_derived_and_marked_as_guessed(text, category, expected_text):
    sense = derive_sense(text, category)

    assert (sense.text, sense.status) == (expected_text, WordStatus.GUESSED)


def test_participle_is_derived_from_its_verb():
    assert derive_sense("painted", Category.ADJECTIVE).text == "pintadu"


def test_word_without_a_base_or_a_cognate_is_not_derived():
    assert derive_sense("zorb", Category.NOUN) is None


@pytest.mark.parametrize(
    ("text", "expected_form"),
    [
        ("My late father built it.", "falesidu"),
        ("Which documents do I have to take?", "leba"),
        ("I gave my word and I will keep it.", "kunpri"),
        ("I got my driver's license.", "tra"),
        ("The charger you bought doesn't work.", "funsiona"),
        ("They played at the wedding.", "toka"),
        ("He went to get the ladder.", "buska"),
        ("She passed to the fifth year.", "pasa"),
        ("You should talk to the union.", "sindikatu"),
        ("There is little work.", "poku"),
        ("You spoil those children too much.", "mima"),
    ],
)
def test_related_word_selects_the_sense(translate_text, text, expected_form):
    assert expected_form in translate_text(text).target_text


@pytest.mark.parametrize(("relation", "words"), [("object&next", "book"), ("neighbour", "book")])
def test_invalid_conditions_are_reported_with_the_line(tmp_path, relation, words):
    path = tmp_path / "sense_rules.tsv"
    path.write_text(f"relation\twords\n{relation}\t{words}\n")
    (row,) = read_rows(path, ("relation", "words"))

    with pytest.raises(DataError, match="column 'relation'"):
        parse_conditions(row)
