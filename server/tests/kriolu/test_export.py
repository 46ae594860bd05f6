from dataclasses import replace

from kriolu.export.dictionary import serialize_entry
from kriolu.export.search_index import build_search_index
from kriolu.lexicon import Entry, Lexicon, PartOfSpeech, Tag
from kriolu.pronunciation.transcriber import Transcriber

HOUSE = Entry("house.noun", "house", PartOfSpeech.NOUN, "kaza", None, None, (), (), "A home.", None, ())


def serialize(entry):
    lexicon = Lexicon([entry])
    return serialize_entry(entry, lexicon, Transcriber(lexicon, []))


def build_index(*entries):
    return build_search_index(entries, Lexicon(entries))


def test_dialect_without_a_form_of_its_own_is_null():
    assert serialize(HOUSE)["kriolu"] == {"santiago": "kaza", "fogo": None, "barlavento": None}


def test_elided_word_is_joined_to_the_next():
    assert serialize(replace(HOUSE, barlavento="kaza d' bónh"))["kriolu"]["barlavento"] == "kaza d'bónh"


def test_index_lists_the_more_common_headword_first():
    assert build_index(replace(HOUSE, english="abode"), HOUSE)["keys"]["en"] == "\nhouse\t1\nabode\t0\n"


def test_index_lists_a_vulgar_entry_last():
    index = build_index(replace(HOUSE, tags=(Tag.VULGAR,)), replace(HOUSE, english="abode"))

    assert index["keys"]["en"] == "\nabode\t1\nhouse\t0\n"


def test_index_has_the_inflected_forms_of_a_headword():
    assert "\nhouses\t0\n" in build_index(HOUSE)["looseKeys"]["en"]
