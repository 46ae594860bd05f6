"""English inflection of words and of phrases with one head word."""

import re
from functools import lru_cache

from lemminflect import getAllInflections, getInflection

from kriolu.engine.to_english.english_model import get_phrase_frequency

CACHE_SIZE = 8192
IRREGULAR_FORMS = {
    ("person", "NNS"): "people",
    ("fish", "NNS"): "fish",
    **{(f"{origin}man", "NNS"): f"{origin}men" for origin in ("French", "English", "Dutch")},
    ("get", "VBN"): "gotten",
    ("bear", "VBN"): "born",
    ("wake", "VBD"): "woke",
    ("wake", "VBN"): "woken",
    ("sting", "VBG"): "stinging",
    ("light", "VBN"): "lit",
    ("quit", "VBN"): "quit",
    ("wet", "VBD"): "wet",
    ("wet", "VBN"): "wet",
    ("babysit", "VBD"): "babysat",
    ("babysit", "VBN"): "babysat",
    ("breastfeed", "VBD"): "breastfed",
    ("breastfeed", "VBN"): "breastfed",
    ("broadcast", "VBD"): "broadcast",
    **{(verb, "VBN"): f"{verb}ed" for verb in ("dial", "lean", "smell", "spell", "spill", "spoil")},
    ("lie", "VBD"): "lied",
    ("lie down", "VBD"): "lay down",
    ("lie down", "VBN"): "lain down",
    ("far", "JJR"): "farther",
    ("far", "JJS"): "farthest",
    ("quickly", "JJR"): "faster",
    ("quickly", "JJS"): "fastest",
    ("badly", "JJR"): "worse",
    ("well", "JJR"): "better",
    ("well", "JJS"): "best",
    ("little", "JJR"): "smaller",
    ("little", "JJS"): "smallest",
}
MIN_ADVERB_ZIPF = 2.8
FLAT_ADVERBS = frozenset({"hard", "high", "late", "low", "near", "short", "large", "new", "first"})
IRREGULAR_ADVERBS = {"good": "well", "nice": "well", "great": "well", "fine": "well", "delicious": "well"}
PLURAL_NOUNS = frozenset(
    {"people", "police", "children", "clothes", "cattle", "men", "women", "teeth", "feet"}
    | {"escudos", "euros", "kilos", "photos", "videos", "lyrics"}
)
# The Kriolu masculine plural covers both sexes.
GROUP_PLURALS = {"father": "parents", "grandfather": "grandparents", "father-in-law": "in-laws"}
NOUNLESS_NATIONALITIES = frozenset({"French", "English", "Dutch", "Spanish", "Portuguese", "Chinese", "Senegalese"})
POSTMODIFIER = re.compile(r"(?= of | off$| (?:next door|across the street)$)")
LAST_NOUN = re.compile(r"\w+(?=-in-law$)|child$|\b(?!\w+child$)\w+$")
SINGULAR_S_ENDING = re.compile(r"(?:ss|us|is|ics|news|gas|lens|series|species|mas|as|os|etes)$")
SHORT_ADJECTIVE = re.compile(r"[^aeiouy]*[aeiouy]+[^aeiouy]*e?|[^aeiouy]*[aeiouy]+[^aeiouy]+y|simple|quiet|narrow")
VOWEL_SOUND = re.compile(
    r"(?!uni|us[eu]|uti|eu|one\b|once|ur[aio])[aeiou]|hour|honest|hono|heir|x-|8|1[18]\b", re.IGNORECASE
)


@lru_cache(CACHE_SIZE)
def inflect_word(lemma: str, tag: str) -> str:
    """Return the form of `lemma` for the Penn Treebank `tag`."""
    forms = getInflection(lemma, tag)
    return IRREGULAR_FORMS.get((lemma, tag)) or (forms[0] if forms else lemma)


def inflect_verb(phrase: str, tag: str) -> str:
    verb, space, rest = phrase.partition(" ")
    return IRREGULAR_FORMS.get((phrase, tag)) or inflect_word(verb, tag) + space + rest


def get_head_noun(phrase: str) -> str:
    """Return the last word of `phrase` before any postmodifier."""
    return POSTMODIFIER.split(phrase, maxsplit=1)[0].rpartition(" ")[2]


def is_plural_noun(phrase: str) -> bool:
    noun = get_head_noun(phrase).lower()
    return noun in PLURAL_NOUNS or (noun.endswith("s") and not SINGULAR_S_ENDING.search(noun))


def pluralize_noun(phrase: str) -> str:
    if is_plural_noun(phrase) or phrase.endswith(" each"):
        return phrase
    if phrase in NOUNLESS_NATIONALITIES:
        return f"{phrase} people"
    if phrase in GROUP_PLURALS:
        return GROUP_PLURALS[phrase]
    head, *complement = POSTMODIFIER.split(phrase, maxsplit=1)
    return LAST_NOUN.sub(lambda match: inflect_word(match[0], "NNS"), head, count=1) + "".join(complement)


def compare_adjective(adjective: str, *, is_superlative: bool) -> str:
    if adjective in ("better", "worse", "best", "worst"):
        return {"better": "best", "worse": "worst"}.get(adjective, adjective) if is_superlative else adjective
    tag = "JJS" if is_superlative else "JJR"
    is_short = SHORT_ADJECTIVE.fullmatch(adjective) and not adjective.endswith("ed")
    if (adjective, tag) in IRREGULAR_FORMS or (is_short and tag in getAllInflections(adjective, "ADJ")):
        return inflect_word(adjective, tag)
    return f"{'most' if is_superlative else 'more'} {adjective}"


def derive_adverb(adjective: str) -> str:
    """kuzinha sabi -> cook well; papia klaru -> speak clearly"""
    adverb = re.sub("(?<=[^aeiou])le$", "", re.sub("ic$", "ical", re.sub("y$", "i", adjective))) + "ly"
    is_regular = get_phrase_frequency(adverb) > MIN_ADVERB_ZIPF and adjective not in FLAT_ADVERBS
    return IRREGULAR_ADVERBS.get(adjective, adverb if is_regular else adjective)


def choose_indefinite_article(next_word: str) -> str:
    return "an" if VOWEL_SOUND.match(next_word) else "a"
