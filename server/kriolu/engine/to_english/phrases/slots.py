"""Prepare the slots of an idiom's pattern, and build its English with the slots filled."""

import re
from collections.abc import Mapping
from dataclasses import replace

from kriolu.engine.to_english.analysis.readings import Reading
from kriolu.engine.to_english.analysis.vocabulary import Form
from kriolu.engine.to_english.words import Category, Feature, Word

SLOT = re.compile(r"(\{\w+\})")
# A lemma loses these slots, so that the sense rules of "poi" do not apply to "poi {object} di modju".
INNER_SLOT = re.compile(r" \{\w+\}(?= )")
FINAL_SLOT = re.compile(r"[ -]\{(person|object|verb)\}$")
POSSESSIVE_SLOT = "{possessive}"
SUBJECT_SLOT = "{subject}"
MARKERS_SLOT = "{markers}"
# No pattern spells this slot, which may follow the first word of any verb idiom.
ADVERB_SLOT = "{adverb}"
INNER_ADVERB_SENSES = {"so": "just", "nen": "even"}
LEADING_ADVERBS = frozenset({"always", "almost", "barely", "even", "never", "really"})
# The Kriolu subject is an English object in "it is time for {subject} to" and "{person} miss {subject}".
SUBJECT_AS_OBJECT = re.compile(r"(?:\bfor|\{markers\} .+) \{subject\}")
INVERTIBLE_CLAUSE = re.compile(r"(it|there) (is|was|will|does) (.+)")
SUBJECT_OF_IDIOM = re.compile(r"(\{person\}|it) (.+)")


def strip_final_slot(form: Form) -> Form:
    """Remove a slot that ends both sides of an idiom, since the ordinary grammar translates what follows."""
    kriolu_slot, english_slot = FINAL_SLOT.search(form.text), FINAL_SLOT.search(form.word.english)
    if not kriolu_slot or not english_slot or kriolu_slot[1] != english_slot[1]:
        return form
    # The tagger checks only the word after a pattern's literal end, so a slot after another slot is matched here.
    if kriolu_slot[1] != "verb" and form.text[: kriolu_slot.start()].endswith("}"):
        return form
    features = {"verb": Feature.TAKES_VERB, "person": Feature.TAKES_PERSON, "object": Feature.TAKES_OBJECT}
    word = replace(form.word, english=form.word.english[: english_slot.start()]).add_features(features[kriolu_slot[1]])
    return replace(form, text=form.text[: kriolu_slot.start()], word=word)


def add_markers_slot(form: Form) -> Form:
    """Accept tense and negation inside a verb idiom that starts with its subject, as in "sonu ka panha-m"."""
    match = SUBJECT_OF_IDIOM.fullmatch(form.word.english) if form.word.is_a(Category.VERB) else None
    if match is None:
        return form
    if match[1] == "it":
        word = replace(form.word, english=f"{MARKERS_SLOT} {match[2]}").add_features(Feature.IMPERSONAL)
    else:
        word = replace(form.word, english=f"{match[1]} {MARKERS_SLOT} {match[2]}")
    return replace(form, text=form.text.replace(" ", f" {MARKERS_SLOT} ", 1), word=word)


def convert_to_question(word: Word) -> Word:
    """Invert a clause idiom that starts with "it is" or "there is", as in "ta da pa N paga ku karton?"."""
    match = INVERTIBLE_CLAUSE.fullmatch(word.english) if word.is_a(Category.PHRASE) else None
    if match is None or not word.has(Feature.IDIOMATIC):
        return word
    return replace(word, english=f"{match[2]} {match[1]} {match[3]}").add_features(Feature.INTERROGATIVE)


def build_words(word: Word, fillers: Mapping[str, Reading]) -> Reading:
    """Split `word` at the slots of its English text. The first part keeps its category and gloss."""
    if ADVERB_SLOT in fillers:
        other_fillers = {slot: filler for slot, filler in fillers.items() if slot != ADVERB_SLOT}
        return _add_adverb(build_words(word, other_fillers), fillers[ADVERB_SLOT][0])
    first_word, _, remainder = word.english.partition(" ")
    if word.is_a(Category.VERB) and first_word in LEADING_ADVERBS and word.has(Feature.IDIOMATIC):
        adverb = Word(Category.ADVERB, first_word, features=frozenset({Feature.PREVERBAL}))
        return adverb, *build_words(replace(word, english=remainder), fillers)
    if word.is_a(Category.NOUN) and first_word == "neither":
        return (replace(word, category=Category.PRONOUN),)
    if not SLOT.search(word.english):
        return (word,)
    return _fill_slots(word, fillers)


def _fill_slots(word: Word, fillers: Mapping[str, Reading]) -> Reading:
    words: list[Word] = []
    is_first_part = True
    for part in filter(None, (part.strip() for part in SLOT.split(word.english))):
        if part == SUBJECT_SLOT and SUBJECT_AS_OBJECT.search(word.english):
            words.extend(map(_convert_to_object, fillers[part]))
        elif part in fillers:
            words.extend(_convert_filler(filler_word, part) for filler_word in fillers[part])
        elif part == POSSESSIVE_SLOT:
            words.append(Word(Category.FIXED, "", features=frozenset({Feature.POSSESSOR})))
        elif is_first_part:
            words.append(replace(word, english=part, lemma=INNER_SLOT.sub("", word.lemma)))
            is_first_part = False
        else:
            words.append(Word(Category.FIXED, part))
    if word.has(Feature.TAKES_VERB) and words[-1].is_a(Category.FIXED):
        # The complement supplies its own "to", which would otherwise be read as a preposition.
        english = "" if words[-1].english == "to" else words[-1].english
        words[-1] = replace(words[-1], english=english).add_features(Feature.TAKES_VERB)
    if MARKERS_SLOT in fillers and words[0].is_a(Category.OBJECT, Category.TONIC):
        words[0] = replace(words[0], category=Category.SUBJECT)
    return tuple(words)


def _add_adverb(words: Reading, adverb: Word) -> Reading:
    """Put `adverb` after the idiom's "be", as in "be just jealous", or else before its verb."""
    verb = words[0]
    english = INNER_ADVERB_SENSES.get(adverb.lemma, adverb.english)
    if verb.english.startswith("be ") and adverb.lemma in ("so", "kuazi", "nen"):
        source = f"{verb.source} {adverb.source}"
        return replace(verb, english=verb.english.replace(" ", f" {english} ", 1), source=source), *words[1:]
    return replace(adverb, category=Category.ADVERB, english=english).add_features(Feature.PREVERBAL), *words


def _convert_to_object(word: Word) -> Word:
    return replace(word, category=Category.OBJECT) if word.is_a(Category.SUBJECT, Category.TONIC) else word


def _convert_filler(word: Word, slot: str) -> Word:
    if slot == SUBJECT_SLOT and word.is_a(Category.TONIC):
        word = replace(word, category=Category.SUBJECT)
    features = {SUBJECT_SLOT: Feature.SLOT_SUBJECT, "{person}": Feature.PERSON}
    return word.add_features(features[slot]) if slot in features else word
