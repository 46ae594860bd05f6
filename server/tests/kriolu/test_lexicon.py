import pytest

from kriolu.contracts import Dialect
from kriolu.lexicon import LEXICON_COLUMNS, Provenance, Tag, load_lexicon, read_lexicon
from kriolu.tsv import DataError

DEFAULT_CELLS = {"id": "cat.noun", "english": "cat", "pos": "noun", "santiago": "gatu", "notes": "The animal."}


@pytest.fixture
def create_lexicon(tmp_path):
    def create(*rows):
        lines = ["\t".join((DEFAULT_CELLS | row).get(column, "") for column in LEXICON_COLUMNS) for row in rows]
        (tmp_path / "c.tsv").write_text("\n".join(["\t".join(LEXICON_COLUMNS), *lines]), encoding="utf-8")
        return read_lexicon(tmp_path)

    return create


@pytest.mark.parametrize(
    ("cells", "expected_message"),
    [
        ({"pos": "nuon"}, "c.tsv:3: column 'pos' is 'nuon'"),
        ({"santiago": ""}, "c.tsv:3: column 'santiago' is empty"),
        ({"tags": "rude"}, "c.tsv:3: column 'tags' is 'rude'"),
        ({"example_english": "A cat."}, "c.tsv:3: column 'example_kriolu' is empty"),
        ({"id": "first"}, "c.tsv:3: column 'id' is 'first', which an earlier row already uses"),
    ],
)
def test_invalid_row_is_reported_with_its_file_and_line(create_lexicon, cells, expected_message):
    with pytest.raises(DataError, match=expected_message):
        create_lexicon({"id": "first"}, cells)


@pytest.mark.parametrize(
    ("cells", "expected_form", "expected_provenance"),
    [
        ({}, "gót", Provenance.DERIVED),
        ({"barlavento": "gat"}, "gat", Provenance.MODEL_WRITTEN),
        ({"attested": "barlavento"}, "gót", Provenance.ATTESTED),
        ({"santiago": "gata"}, "gata", None),
        ({"tags": "loan"}, "gatu", None),
    ],
)
def test_barlavento_form_has_its_provenance(create_lexicon, cells, expected_form, expected_provenance):
    lexicon = create_lexicon(cells)
    [entry] = lexicon.entries

    assert lexicon.get_form(entry, Dialect.BARLAVENTO) == expected_form
    assert lexicon.get_provenance(entry, Dialect.BARLAVENTO) == expected_provenance


def test_compound_takes_the_written_forms_of_its_words(create_lexicon):
    lexicon = create_lexicon({"santiago": "mininu", "barlavento": "mnin"})

    assert lexicon.convert_form("mininu matxu", Dialect.BARLAVENTO) == "mnin mótx"


def test_conversion_leaves_slots_unchanged(create_lexicon):
    assert create_lexicon().convert_form("kanta pa {person}", Dialect.FOGO, is_verb=True) == "kanta pa {person}"


def test_no_vulgar_sense_precedes_a_neutral_one():
    lexicon = load_lexicon()
    first_senses = {lexicon.find_senses(entry.english)[0] for entry in lexicon.entries if Tag.VULGAR not in entry.tags}

    assert [entry.id for entry in first_senses if Tag.VULGAR in entry.tags] == []


def test_noun_in_a_compound_does_not_take_the_form_of_a_verb(create_lexicon):
    verb_cells = {"id": "verb", "pos": "verb", "santiago": "volta", "barlavento": "voltá"}
    lexicon = create_lexicon(verb_cells, {"santiago": "volta"})

    assert lexicon.convert_form("da un volta", Dialect.BARLAVENTO, is_verb=True) == "da un volta"


def test_both_parts_of_a_hyphenated_word_are_converted(create_lexicon):
    assert create_lexicon().convert_form("poku-poku", Dialect.BARLAVENTO) == "pok-pok"


@pytest.mark.parametrize(
    ("santiago", "expected_form"),
    [
        ("purgunta si el sta", "purgunta se el sta"),
        ("kafé ku leti", "kafé ma let"),
        ("si bo kre", "se bo kre"),
        ("si", "asin"),
    ],
)
def test_function_word_in_a_phrase_does_not_take_the_form_of_a_homograph(create_lexicon, santiago, expected_form):
    lexicon = create_lexicon(
        {"id": "like-this", "pos": "adv", "santiago": "si", "barlavento": "asin"},
        {"id": "that-much", "pos": "adv", "santiago": "si", "barlavento": "asin"},
        {"id": "if", "pos": "conj", "santiago": "si", "barlavento": "se"},
        {"id": "bottom", "pos": "noun", "santiago": "ku", "barlavento": "ku"},
        {"id": "with", "pos": "prep", "santiago": "ku", "barlavento": "ma"},
    )

    assert lexicon.convert_form(santiago, Dialect.BARLAVENTO) == expected_form
