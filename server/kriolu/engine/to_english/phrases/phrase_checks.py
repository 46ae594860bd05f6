"""Reject or discount a phrase match that its context contradicts."""

import re
from collections.abc import Sequence

from kriolu.engine.to_english.analysis.normalization import SourceWord
from kriolu.engine.to_english.analysis.readings import Reading, get_best_word
from kriolu.engine.to_english.analysis.vocabulary import Form
from kriolu.engine.to_english.inflection import is_plural_noun
from kriolu.engine.to_english.phrases.intensifiers import can_intensify, find_inner_modifier
from kriolu.engine.to_english.phrases.phrase_matching import Match
from kriolu.engine.to_english.word_classes import DAY_PART, MONTHS, WEEKDAYS, is_in_class
from kriolu.engine.to_english.words import SPECIFIERS, VERBS, Category, Feature, Word
from kriolu.text import fold_text

MAX_GREETING_LENGTH = 3
GREETING = re.compile(
    "good |happy|Merry|thank|see you|welcome|excuse me|hello|congratulations|of course|all the best|please$"
    "|enjoy your|have a (?:good|nice|safe)|get well"
)
CLAUSE_CONJUNCTIONS = frozenset({"y", "i", "mas", "ma", "nton", "pamodi", "kantu"})
IMPERSONAL_STARTS = ("it ", "there ", "is it ", "is there ")
YES_NO_STARTS = ("is ", "are ")
CLAUSE_INITIAL_ADVERBS = frozenset(
    {"oji", "manhan", "onti", "gosi", "agora", "li", "inda", "talvez", "talves", "tanbe", "sinon", "dipos"}
)
ADVERBIAL_ADJECTIVES = frozenset({"early", "late", "fast", "quick", "slow", "easy", "near", "far", "well", "good"})
WEEKDAYS_AND_MONTHS = WEEKDAYS | MONTHS
SIDES = ("left", "right")
DEMONSTRATIVES = ("kel-li", "kel-la")
ADJUNCT_STARTS = frozenset({"na", "dentu", "onti", "oji", "otu", "y", "mas", "pamodi", "tudu"})


def is_valid_match(start: int, match: Match, word: Word, sources: Sequence[SourceWord]) -> bool:
    """A clause idiom must be a whole clause, and a question only where the source may be one."""
    if word.is_a(Category.VERB) and word.lemma.partition(" ")[0].endswith("e") and sources[start].form[-1] in "rlst":
        return False  # Barlavento drops the final vowel of a noun or adjective, but never of a verb.
    if match.intensifier:
        return can_intensify(word, match.intensifier)
    if word.lemma.startswith("e ") and word.is_a(Category.ADVERB, Category.SUBORDINATOR):
        return sources[-1].text != "?"
    if not word.is_a(Category.PHRASE) or word.english == "please" or not (word.entry or word.has(Feature.IDIOMATIC)):
        return True
    previous = sources[start - 1] if start else None
    following = sources[match.end] if match.end < len(sources) else None
    is_greeting = match.end - start <= MAX_GREETING_LENGTH and GREETING.match(word.english) is not None
    starts_clause = previous is None or previous.copied_unit is not None or previous.form in CLAUSE_CONJUNCTIONS
    if previous and word.english.startswith(IMPERSONAL_STARTS):
        starts_clause |= fold_text(previous.form) in CLAUSE_INITIAL_ADVERBS
    if word.has(Feature.TAKES_VERB, Feature.TAKES_PERSON, Feature.TAKES_OBJECT):
        return starts_clause and _fits_final_mark(word, sources[-1].text)
    ends_clause = following is None or (following.copied_unit is not None and not following.text[0].isdigit())
    if word.has(Feature.IDIOMATIC) and following and not word.has(Feature.INTERROGATIVE):
        ends_clause |= sources[match.end - 1].form == "ma" and sources[-1].text != "?"
        ends_clause |= following.form in ADJUNCT_STARTS and not word.english.startswith("I ")
    elif word.has(Feature.IDIOMATIC) and following and word.english.startswith("what "):
        ends_clause |= following.form in ADJUNCT_STARTS
    is_addressed = following is not None and is_greeting and (following.is_capitalized or following.form == "nha")
    is_delimited = (starts_clause or is_greeting) and (ends_clause or is_addressed or (is_greeting and starts_clause))
    # The Kriolu of a yes-no question is also a statement, which only the sentence's final mark rules out.
    mark_source = sources[-1] if word.english.startswith(YES_NO_STARTS) else following
    return is_delimited and _fits_final_mark(word, mark_source.text if mark_source else "")


def is_unlikely_match(
    form: Form, match: Match, sources: Sequence[SourceWord], readings: Sequence[Sequence[Reading]]
) -> bool:
    """Return whether the words at the end of `match`, or inside it, indicate the literal reading."""
    return (
        _splits_noun_phrase(form.word, match, readings)
        or _ends_in_determiner(sources[match.end - 1], get_best_word(readings, match.end))
        or _takes_thing_for_person(form.word, readings[match.end : match.end + 2])
        or _ends_in_stressed_verb(form, sources[match.end - 1], readings[match.end - 1])
        or any(_loses_plural(form, sources[index], readings[index]) for index in match.literal_indexes[1:])
        or _displaces_quantifier(form.word, match)
        or _starts_with_conjunction(form, match, sources)
        or _lacks_subordinate_clause(form.word, sources[match.end : match.end + 1], readings[match.end :])
    )


def _splits_noun_phrase(word: Word, match: Match, readings: Sequence[Sequence[Reading]]) -> bool:
    """Return whether the idiom ends in a noun that the next word modifies, as in "korta dedu grandi"."""
    if not word.is_a(Category.VERB, Category.ADVERB) or match.end >= len(readings):
        return False
    last_word, next_word = get_best_word(readings, match.end - 1), get_best_word(readings, match.end)
    complement_readings = readings[match.end + 1] if match.end + 1 < len(readings) else ()
    has_day_part = next_word.lemma == "di" and any(DAY_PART.fullmatch(each.english) for each, *_ in complement_readings)
    if has_day_part and "quarter" not in word.english:
        return False  # "Di noti" is an adverbial, except after a clock time.
    if next_word.lemma == "di" and any(each.english in ("here", "there") for each, *_ in complement_readings):
        return False  # "Di li" is an adverbial in "a pé di li" and "faze vinti anu di li un mês".
    is_before_di_ki = next_word.lemma == "di" and any(each[-1].lemma == "ki" for each in complement_readings)
    if is_before_di_ki and (word.is_a(Category.ADVERB) or match.intensifier):
        return False  # "Di ki" is "than" here, but "of which" in "ten ideia di ki óra".
    has_article = any(each.lemma == "un" for each, *_ in readings[match.end - 2])
    if has_article and next_word.is_a(Category.ADJECTIVE):
        return True
    if last_word.english in ("day", "night") and next_word.english in ("lying down", "sitting", "awake"):
        return False  # The adjective describes the subject: "pasa dia detadu".
    is_side = is_in_class(last_word, "body") and any(each.english in SIDES for each, *_ in readings[match.end])
    if last_word.is_a(Category.NOUN) and (next_word.is_a(Category.ADJECTIVE) or next_word.lemma == "di" or is_side):
        return True
    senses = (sense for each, *_ in readings[match.end - 1] for sense in (each, *each.alternatives))
    nouns = tuple(f" {sense.english}" for sense in senses if sense.is_a(Category.NOUN))
    is_compared = next_word.lemma == "mas" and any(map(_is_gradable_adjective, complement_readings))
    return word.is_a(Category.VERB) and word.english.endswith(nouns) and (is_compared or next_word.lemma == "ki")


def _is_gradable_adjective(reading: Reading) -> bool:
    return reading[0].is_a(Category.ADJECTIVE) and reading[0].english not in ADVERBIAL_ADJECTIVES


def _ends_in_determiner(last_source: SourceWord, next_word: Word) -> bool:
    """In "obrigadu pa tudu kuza", "tudu" belongs to the noun after the idiom."""
    return last_source.form in ("tudu", "tud") and next_word.is_a(Category.NOUN)


def _takes_thing_for_person(word: Word, next_readings: Sequence[Sequence[Reading]]) -> bool:
    """Neither the noun of "sai na es sol" nor the day of "sai na sábadu" can fill the slot of "sai na {person}"."""
    if not word.has(Feature.TAKES_PERSON) or len(next_readings) < 2:
        return False
    if any(each.english in WEEKDAYS_AND_MONTHS or each.lemma in DEMONSTRATIVES for each, *_ in next_readings[0]):
        return True
    has_specifier = any(reading[0].is_a(*SPECIFIERS) for reading in next_readings[0])
    is_person = any(reading[0].has(Feature.PERSON) for reading in next_readings[1])
    return has_specifier and get_best_word(next_readings, 1).is_a(Category.NOUN) and not is_person


def _ends_in_stressed_verb(form: Form, last_source: SourceWord, last_readings: Sequence[Reading]) -> bool:
    """The phrase key ignores the accent that tells "pa kazá" (to marry) from "pa kaza" (home)."""
    categories = {reading[0].category for reading in last_readings}
    is_stressed_verb = last_source.form[-1] in "áêí" and Category.VERB in categories
    has_other_reading = Category.NOUN in categories or not form.word.is_a(Category.VERB, Category.PHRASE)
    return is_stressed_verb and has_other_reading and not form.text.endswith(last_source.form)


def _loses_plural(form: Form, source: SourceWord, source_readings: Sequence[Reading]) -> bool:
    """The pattern "paga véla" also matches "paga vélas", but its English has the singular "candle"."""
    if not source.form.endswith("s") or form.word.is_a(Category.NOUN):
        return False
    if fold_text(source.form) in fold_text(form.text):
        return False
    nouns = {word.english for word, *_ in source_readings if word.is_a(Category.NOUN) and word.has(Feature.PLURAL)}
    return bool(nouns) and (" a " in form.word.english or not nouns.isdisjoint(form.word.english.split()))


def _displaces_quantifier(word: Word, match: Match) -> bool:
    """In "laba txeu losa", "txeu" quantifies a noun that the idiom's English keeps: "wash a lot of dishes"."""
    if match.intensifier is None or find_inner_modifier(word, match.intensifier):
        return False
    if word.has(Feature.STATIVE):
        return word.english.startswith("have ") and is_plural_noun(word.english)
    english_words = {*word.english.split()[1:], *(part.removesuffix("s") for part in word.english.split()[1:])}
    return not english_words.isdisjoint(match.intensifier.next_word_senses)


def _starts_with_conjunction(form: Form, match: Match, sources: Sequence[SourceWord]) -> bool:
    """Without its accent, the "mas" of "mas ningen ka ben" is "but" rather than the "más" of "nobody else"."""
    is_subject = match.end < len(sources) and sources[match.end].form == "ka"
    return is_subject and form.text.startswith("más ") and sources[match.literal_indexes[0]].form == "mas"


def _lacks_subordinate_clause(
    word: Word, next_sources: Sequence[SourceWord], next_readings: Sequence[Sequence[Reading]]
) -> bool:
    """Before punctuation or "i", "mésmu si" is "even so", and with no verb after it "mésmu ki" is "the same as"."""
    if not word.is_a(Category.SUBORDINATOR):
        return False
    next_words = (each for source_readings in next_readings for each, *_ in source_readings)
    lacks_verb = word.english == "even if" and not any(each.is_a(*VERBS) for each in next_words)
    return lacks_verb or all(source.text in ",.!?" or source.form in ("i", "y") for source in next_sources)


def _fits_final_mark(phrase: Word, mark: str) -> bool:
    return mark != "." if phrase.has(Feature.INTERROGATIVE) else "?" not in mark or " " not in phrase.english
