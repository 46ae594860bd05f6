from kriolu.engine.to_english.collocations import CollocationIndex
from kriolu.engine.to_english.future_statistics import find_eventive_verbs
from kriolu.engine.to_english.noun_usage import NounUsage
from kriolu.engine.to_english.words import Category, Word
from kriolu.lexicon import Example

PAIRS = [
    Example("She turned off the light.", "El paga lus."),
    Example("I will pay the bill.", "N ta paga konta."),
    Example("We swim at the beach.", "Nu ta nada na praia."),
]
SENSES = [Word(Category.VERB, english, "paga") for english in ("pay", "turn", "turn off")]


def choose_sense_before(noun_lemma):
    words = [SENSES[0], Word(Category.DETERMINER, "the", "kel"), Word(Category.NOUN, "", noun_lemma)]
    return CollocationIndex(PAIRS, frozenset({"el", "n", "ta", "kel"})).choose_sense(SENSES, words, 0)


def test_collocation_selects_the_longest_sense_that_its_example_uses():
    assert choose_sense_before("lus").english == "turn off"


def test_unseen_collocation_selects_no_sense():
    assert choose_sense_before("renda") is None


def test_verb_is_eventive_when_its_examples_are_future():
    assert find_eventive_verbs(PAIRS) == {"paga"}


def test_noun_usage_gives_the_article_after_a_governor():
    assert NounUsage(PAIRS).choose_article(["pay"], "bill") == "the"


def test_noun_usage_gives_the_preposition_across_an_article():
    assert NounUsage(PAIRS).choose_preposition(["in", "on", "at"], "beach") == "at"


def test_noun_usage_abstains_for_an_unseen_noun():
    assert NounUsage(PAIRS).choose_preposition(["in", "on", "at"], "roof") is None
