from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.senses.collocations import CollocationIndex
from kriolu.engine.to_english.words import Category, Word
from kriolu.lexicon import Example

PAIRS = [
    Example("She turned off the light.", "El paga lus."),
    Example("He turned off the lights.", "El paga kes lus."),
    Example("They turned off the stove.", "Es paga fogon."),
    Example("I will pay the bill.", "N ta paga konta."),
    Example("We swim at the beach.", "Nu ta nada na praia."),
]
SENSES = [Word(Category.VERB, english, "paga") for english in ("pay", "turn", "turn off")]


def choose_sense_before(noun_lemma):
    words = [SENSES[0], Word(Category.DETERMINER, "the", "kel"), Word(Category.NOUN, "", noun_lemma)]
    collocations = CollocationIndex(PAIRS, frozenset({"el", "es", "n", "ta", "kel", "kes"}))
    return collocations.choose_sense(SENSES[0], SENSES, Cursor(words, 0))


def test_collocation_selects_the_longest_sense_that_its_examples_use():
    assert choose_sense_before("lus").english == "turn off"


def test_unseen_collocation_keeps_the_usual_sense():
    assert choose_sense_before("renda").english == "pay"


def test_single_example_does_not_overrule_the_usual_sense():
    assert choose_sense_before("fogon").english == "pay"
