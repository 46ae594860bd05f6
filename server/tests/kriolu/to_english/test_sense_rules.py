import pytest

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.senses.relations import Relation, list_related_words
from kriolu.engine.to_english.senses.sense_rules import COLUMNS
from kriolu.engine.to_english.words import read_grammar_rows
from kriolu.lexicon import load_lexicon
from kriolu.text import fold_text


@pytest.mark.parametrize(
    ("text", "source_text", "relation", "expected"),
    [
        ("N kunpra kel dôs livru.", "kunpra", Relation.OBJECT, ["livru"]),
        ("N kunpra-bu un livru.", "kunpra", Relation.OBJECT, ["livru"]),
        ("Kel livru ki N kunpra é bon.", "kunpra", Relation.OBJECT, ["livru"]),
        ("Livru kunpradu onti.", "kunpradu", Relation.OBJECT, ["Livru"]),
        ("Motor di karu ka ta funsiona.", "funsiona", Relation.SUBJECT, ["Motor"]),
        ("Mininu kume pon.", "kume", Relation.INTRANSITIVE_SUBJECT, []),
        ("N kunpra un livru.", "livru", Relation.GOVERNOR, ["kunpra"]),
        ("N odja pórta di nha karu.", "pórta", Relation.MODIFIER, ["karu"]),
    ],
)
def test_relation_finds_the_head_of_the_related_phrase(analyze, text, source_text, relation, expected):
    words = analyze(text)
    index = [word.source for word in words].index(source_text)

    assert [word.source for word in list_related_words(Cursor(words, index), relation)] == expected


def test_rule_for_a_prepositional_verb_glosses_both_source_words(analyze):
    verb = analyze("El kai di mótu.")[1]

    assert (verb.source, verb.english) == ("kai di", "fall off")


def test_every_rule_names_a_form_of_the_lexicon():
    entries = load_lexicon().entries
    forms = {
        fold_text(form) for entry in entries for form in (entry.santiago, entry.barlavento, *entry.variants) if form
    }
    participles = {stem + "du" for form in forms for stem in (form, form.removesuffix("e") + "i")}
    rows = read_grammar_rows("sense_rules.tsv", COLUMNS)
    rule_forms = {form.split()[0] for row in rows for form in row.get_list("kriolu")}

    assert rule_forms - forms - participles == set()
