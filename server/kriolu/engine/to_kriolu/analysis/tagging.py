"""Part-of-speech tagging and lemmatization."""

import re
from collections.abc import Sequence

from HanTa.HanoverTagger import HanoverTagger
from lemminflect import getAllLemmasOOV

from kriolu.engine.to_kriolu.analysis.lemmas import find_lemmas
from kriolu.engine.to_kriolu.analysis.numerals import is_number_word
from kriolu.engine.to_kriolu.grammar import FUNCTION_WORD_CATEGORIES, PRONOUN_PERSONS
from kriolu.engine.to_kriolu.words import Category, Inflection, Word, get_word, join_source_text
from kriolu.lexicon import Lexicon, PartOfSpeech
from kriolu.word_frequencies import get_zipf_frequency

# BNC tags, by their longest listed prefix.
TAG_CATEGORIES = {
    "AJ": Category.ADJECTIVE,
    "ORD": Category.ADJECTIVE,
    "AT": Category.DETERMINER,
    "DT": Category.DETERMINER,
    "AV": Category.ADVERB,
    "AVQ": Category.QUESTION_WORD,
    "PNQ": Category.QUESTION_WORD,
    "CJC": Category.CONJUNCTION,
    "CJ": Category.SUBORDINATOR,
    "DPS": Category.POSSESSIVE,
    "EX": Category.EXISTENTIAL,
    "ITJ": Category.INTERJECTION,
    "NP": Category.NAME,
    "PN": Category.PRONOUN,
    "POS": Category.GENITIVE,
    "PR": Category.PREPOSITION,
    "TO": Category.INFINITIVE,
    "XX": Category.NEGATION,
    "V": Category.VERB,
}
VERB_TAG_INFLECTIONS = {
    "Z": Inflection.PRESENT,
    "D": Inflection.PAST,
    "N": Inflection.PARTICIPLE,
    "G": Inflection.GERUND,
}
OPEN_CATEGORIES = {
    Category.NOUN: PartOfSpeech.NOUN,
    Category.VERB: PartOfSpeech.VERB,
    Category.ADJECTIVE: PartOfSpeech.ADJECTIVE,
    Category.ADVERB: PartOfSpeech.ADVERB,
}
# The log probability of a reading that a dictionary lists and the tagger's corpus lacks.
UNSEEN_READING_SCORE = -15.0
# The tagger takes any unseen word for a name, so a name must also be this frequent in English text.
MIN_NAME_ZIPF = 2.0
MAX_FUNCTION_WORD_LENGTH = 3
# These are also the base forms of rarer verbs.
USUAL_PAST_FORMS = frozenset({"fell", "felt", "saw"})
# The dictionary of lemminflect has these only as nouns.
UNLISTED_VERBS = frozenset({"text", "email", "breastfeed", "babysit"})
VERB_SUFFIX = re.compile("(?:s|ed|ing)$")
PLURALS_WITHOUT_SUFFIX = frozenset({"people", "police"})
# These keep the tagger's category when it is an open one, as in "my home" and "I like".
OPEN_CLASS_HOMOGRAPHS = frozenset({"home", "like", "please", "still", "even", "only", "just", "half", "till", "while"})


class Tagger:
    def __init__(self, lexicon: Lexicon) -> None:
        self._lexicon = lexicon
        self._tagger = HanoverTagger("morphmodel_en.pgz")
        getAllLemmasOOV("loading", "VERB")  # Loads the models before the first request.
        find_lemmas("loading")

    def tag_words(self, words: Sequence[Word]) -> list[Word]:
        """Set each word's category, lemma and inflection, and merge multi-word function words."""
        tags = self._tagger.tag_sent([self._get_tagger_input(word) for word in words], taglevel=0)
        for word, tag in zip(words, tags, strict=True):
            if not word.copied_unit:
                word.readings = self._find_readings(word.text)
                category = _constrain_category(word, _get_tag_category(tag))
                set_category(word, category, VERB_TAG_INFLECTIONS.get(tag[2:]) if tag.startswith("V") else None)
                entries = self._lexicon.find_senses(word.lemma) if word.inflection is Inflection.PRESENT else ()
                if any(entry.pos is PartOfSpeech.NOUN for entry in entries):
                    word.readings.setdefault(Category.NOUN, UNSEEN_READING_SCORE)  # "Bars" is listed only as a verb.
        return _merge_function_words(words)

    def is_likely_name(self, text: str) -> bool:
        tag, _ = self._tagger.tag_word(text, casesensitive=False)[0]
        return bool(tag == "NP0" and get_zipf_frequency(text) > MIN_NAME_ZIPF)

    def _get_tagger_input(self, word: Word) -> str:
        if word.copied_unit:
            is_terminator = word.category is Category.LITERAL or word.text[0] in ".!?…"
            return "two" if word.category is Category.NUMBER else "." if is_terminator else ","
        return word.text.capitalize() if word.is_capitalized or word.text == "i" else word.text

    def _find_readings(self, text: str) -> dict[Category, float]:
        listed_tags = find_lemmas(text).keys() | {entry.pos.upper() for entry in self._lexicon.find_senses(text)}
        stem = VERB_SUFFIX.sub("", text)
        if stem in UNLISTED_VERBS:
            listed_tags.add("VERB")
        readings = {
            category: UNSEEN_READING_SCORE for category, pos in OPEN_CATEGORIES.items() if pos.upper() in listed_tags
        }
        for tag, score in self._tagger.tag_word(text, casesensitive=False):
            category = _get_tag_category(tag)
            if category in readings:
                readings[category] = max(readings[category], score)
        return readings


def set_category(word: Word, category: Category, verb_inflection: Inflection | None = None) -> None:
    """Set `category` with the lemma and inflection that it implies. `verb_inflection` resolves ambiguous forms."""
    word.category = category
    word.lemma, word.inflection = word.text, Inflection.BASE
    if category not in OPEN_CATEGORIES or word.text in FUNCTION_WORD_CATEGORIES:
        return
    word.lemma = _find_lemma(word.text, category, prefers_inflected=verb_inflection is not None)
    if category is Category.VERB:
        word.inflection = _get_verb_inflection(word, verb_inflection)
    elif category is Category.NOUN:
        is_plural = (word.lemma != word.text and not word.text.endswith("bus")) or word.text in PLURALS_WITHOUT_SUFFIX
        word.inflection = Inflection.PLURAL if is_plural else Inflection.BASE
    elif word.lemma != word.text:
        word.inflection = Inflection.SUPERLATIVE if word.text.endswith("st") else Inflection.COMPARATIVE


def create_verb(text: str, source_words: Sequence[Word] = ()) -> Word:
    """Return a verb with the lemma and inflection of `text`."""
    verb = Word(text, join_source_text(source_words))
    set_category(verb, Category.VERB)
    return verb


def _find_lemma(text: str, category: Category, *, prefers_inflected: bool) -> str:
    if text.endswith("s-in-law"):
        return text.replace("s-in-law", "-in-law")
    universal_tag = OPEN_CATEGORIES[category].upper()
    lemmas = find_lemmas(text).get(universal_tag, ())
    if not lemmas and category is Category.VERB:
        lemmas = getAllLemmasOOV(text, universal_tag).get(universal_tag, ())
    if not lemmas and category is Category.NOUN and text.endswith("s") and not text.endswith(("ss", "us", "is")):
        lemmas = getAllLemmasOOV(text, universal_tag).get(universal_tag, ())
    inflected_lemmas = [
        lemma
        for lemma in lemmas
        if lemma != text and (prefers_inflected or text.endswith("s") or text in USUAL_PAST_FORMS)
    ]
    if text == "lay" and not prefers_inflected:
        return text
    inflected_lemmas.sort(key=lambda lemma: not lemma.endswith("f"))  # "Leaves" is the plural of "leaf".
    return str(next(iter(inflected_lemmas or lemmas), text)) or text


def _get_verb_inflection(word: Word, tagged_inflection: Inflection | None) -> Inflection:
    if word.text in ("am", "are", "is"):
        return Inflection.PRESENT
    if word.text in ("was", "were", "did"):
        return Inflection.PAST
    if word.lemma == word.text:
        return tagged_inflection if tagged_inflection in (Inflection.PAST, Inflection.PARTICIPLE) else Inflection.BASE
    if word.text.endswith("ing"):
        return Inflection.GERUND
    if word.text.endswith("s"):
        return Inflection.PRESENT
    return Inflection.PARTICIPLE if tagged_inflection is Inflection.PARTICIPLE else Inflection.PAST


def _get_tag_category(tag: str) -> Category:
    prefixes = (tag[:length] for length in (3, 2, 1))
    return next((TAG_CATEGORIES[prefix] for prefix in prefixes if prefix in TAG_CATEGORIES), Category.NOUN)


def _constrain_category(word: Word, category: Category) -> Category:
    """Restrict the tagger's `category` to those that the grammar tables allow for a closed-class word."""
    if word.text == "'s":
        return Category.GENITIVE
    if word.is_in("modal") and (category is Category.VERB or word.text not in ("may", "will", "can")):
        return Category.MODAL
    if word.text in PRONOUN_PERSONS:
        return Category.POSSESSIVE if word.is_in("possessive_determiner") else Category.PRONOUN
    if is_number_word(word.text) or word.text in ("million", "billion"):
        return Category.NUMBER
    if word.text == "fell" or (category is Category.INTERJECTION and word.text == "say"):
        return Category.VERB
    category = Category.NOUN if category in (Category.POSSESSIVE, Category.GENITIVE) else category
    categories = FUNCTION_WORD_CATEGORIES.get(word.text)
    is_unlisted_reading = category in OPEN_CATEGORIES and word.readings and category not in word.readings
    if not categories and is_unlisted_reading and not word.text.endswith(("ed", "ing", "en", "wn")):
        return max(word.readings, key=word.readings.__getitem__)
    if not categories or category in categories or category is Category.EXISTENTIAL:
        return category
    if category in OPEN_CATEGORIES and word.text in OPEN_CLASS_HOMOGRAPHS:
        return category
    return category if category is Category.ADVERB and word.is_in("particle") else categories[0]


def _merge_function_words(words: Sequence[Word]) -> list[Word]:
    merged_words: list[Word] = []
    index = 0
    while index < len(words):
        word, length = words[index], 1
        for end in range(min(index + MAX_FUNCTION_WORD_LENGTH, len(words)), index + 1, -1):
            text = " ".join(each.text for each in words[index:end])
            if text in FUNCTION_WORD_CATEGORIES and not _has_literal_reading(text, words, end):
                word = Word(text, join_source_text(words[index:end]), FUNCTION_WORD_CATEGORIES[text][0], text)
                length = end - index
                break
        merged_words.append(word)
        index += length
    return merged_words


def _has_literal_reading(text: str, words: Sequence[Word], end: int) -> bool:
    """Recognize "a little boy" and "any more rice", where the words do not form a unit."""
    following = get_word(words, end)
    if text == "not only":
        return all(word.text != "but" for word in words[end:])
    if text == "all right":
        return (
            following.text in ("now", "away", "here")
            and get_word(words, end - 3).text == "you"
            and get_word(words, end - 4).lemma != "be"
        )
    if text == "a little" and following.category is Category.ADJECTIVE:
        return following.text == "present" or get_word(words, end + 1).category is Category.NOUN
    if text == "a little":
        modifies_food = get_word(words, end + 1).is_in("food", "drink")
        return following.category is Category.NOUN and following.is_in("little_noun") and not modifies_food
    if text in ("this one", "that one") and following.text.endswith("s") and Category.VERB in following.readings:
        return False
    return text in ("any more", "this one", "that one") and following.category is Category.NOUN
