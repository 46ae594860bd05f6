from kriolu.contracts import Language
from kriolu.engine.pair_index import PairIndex
from kriolu.engine.sense_statistics import SenseStatistics
from kriolu.lexicon import Entry, Example, PartOfSpeech


def create_entry(english, santiago):
    return Entry(f"{english}.{santiago}", english, PartOfSpeech.NOUN, santiago, None, None, (), (), "", None, ())


GAME, MATCHSTICK = create_entry("match", "jogu"), create_entry("match", "fós")
BANK, BENCH = create_entry("bank", "banku"), create_entry("bench", "banku")
PAIRS = [
    Example("Light the stove with matches.", "Sende fugon ku fós."),
    Example("I sat on a bench.", "N xinta na un banku."),
    *[Example("The sea is calm.", "Mar sta mansu.")] * 100,
]


def test_first_sense_wins_without_evidence():
    statistics = SenseStatistics(PairIndex(PAIRS), Language.ENGLISH)

    assert statistics.choose_sense([GAME, MATCHSTICK], ["the", "match", "ended"]) is GAME


def test_english_context_word_selects_a_later_sense():
    statistics = SenseStatistics(PairIndex(PAIRS), Language.ENGLISH)

    assert statistics.choose_sense([GAME, MATCHSTICK], ["match", "for", "stoves"]) is MATCHSTICK


def test_kriolu_context_word_selects_a_later_sense():
    statistics = SenseStatistics(PairIndex(PAIRS), Language.KRIOLU)

    assert statistics.choose_sense([BANK, BENCH], ["xintaba", "banku"]) is BENCH


def test_entry_is_counted_only_where_both_of_its_sides_occur():
    statistics = SenseStatistics(PairIndex(PAIRS), Language.ENGLISH)

    assert [statistics.get_entry_count(entry) for entry in (GAME, MATCHSTICK)] == [0, 1]


def test_usage_weight_favours_the_sense_that_the_pairs_use():
    statistics = SenseStatistics(PairIndex(PAIRS[:1] * 10), Language.ENGLISH, usage_weight=2)

    assert statistics.choose_sense([GAME, MATCHSTICK], []) is MATCHSTICK
