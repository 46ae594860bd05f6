"""What is left or missing, with "falta" and "sobra"."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.measures import CURRENCIES
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule
from kriolu.engine.to_english.rules.spans import is_clause_start, lacks_subject, skip_noun_phrase, skip_verb_particles
from kriolu.engine.to_english.word_classes import DURATION_NOUNS, is_in_class
from kriolu.engine.to_english.words import PREDICATE_STARTS, Category, Feature, Word

# A question about time as the subject of "be left".
TIME_QUESTIONS = {"how long": "how much time", "how much time": "how much time", "how many hours": "how many hours"}


def _is_duration(word: Word) -> bool:
    """The last word decides, since "half an hour" is one word. Uncounted time is needed, not left."""
    return word.english != "time" and word.english.rpartition(" ")[2] in DURATION_NOUNS


@define_rule(Category.NOUN, Category.VERB, lemmas={"falta", "sta falta"})
def _convert_remaining_amount(cursor: Cursor) -> Rewrite:
    """falta so sinku dia pa bu ben -> there are only five days left until you come"""
    start = 1 + (cursor[1].lemma == "so")
    end = skip_noun_phrase(cursor, start)
    if not lacks_subject(cursor) or end == start or cursor[start].is_a(Category.OBJECT, Category.SUBJECT):
        return None
    if not _is_duration(cursor[end - 1]):
        return 1, [
            convert_word(cursor[0], Category.VERB, "be missing", Feature.STATIVE, *cursor[0].features & {Feature.PAST})
        ]
    verb = convert_word(cursor[0], Category.VERB, "have", Feature.STATIVE, *cursor[0].features & {Feature.PAST})
    words = [replace(verb, lemma="ten"), *cursor.list_words(1, end), Word(Category.FIXED, "left")]
    if start == 2:
        words[:2] = [words[1].add_features(Feature.PREVERBAL), words[0]]
    return end, words


@define_rule(Category.MARKER, Category.NEGATION, Category.PRONOUN)
def _convert_marked_lack(cursor: Cursor) -> Rewrite:
    """sa ta falta-m dôs mil -> I need two thousand; nada ka ta falta-bu -> you won't lack anything"""
    start = int(cursor[0].english == "nothing")
    verb_offset = skip_verb_particles(cursor, start)
    is_initial = is_clause_start(cursor, -(cursor[-1].english in ("only", "still")))
    is_initial |= cursor[-1].english == "never" and cursor.find_previous(Category.SUBJECT) is None
    if not is_initial or cursor[verb_offset].lemma != "falta":
        return None
    if not cursor[verb_offset + 1].is_a(Category.OBJECT):
        return None
    subject = replace(cursor[verb_offset + 1], category=Category.SUBJECT)
    particles = cursor.list_words(start, verb_offset)
    source_verb = cursor[verb_offset]
    tense = {Feature.PAST} if any(word.has(Feature.PAST) for word in (*particles, source_verb)) else set()
    if not any(word.is_a(Category.NEGATION) for word in particles):
        return verb_offset + 2, [subject, convert_word(source_verb, Category.VERB, "need", Feature.STATIVE, *tense)]
    is_future = not tense and any(word.has(Feature.IMPERFECTIVE) for word in particles)
    verb = convert_word(source_verb, Category.VERB, "lack", Feature.FUTURE if is_future else Feature.STATIVE, *tense)
    if cursor[-1].english == "never" and not is_future:
        verb = replace(verb, features=frozenset())
    return verb_offset + 2, [subject, *particles, verb, *cursor.list_words(0, start)]


@define_rule(Category.QUESTION)
def _convert_asked_remainder(cursor: Cursor) -> Rewrite:
    """kantu ki inda falta? -> how much is still left?; kantu ténpu ki falta? -> how much time is left?"""
    noun_end = 1 + (cursor[1].is_a(Category.NOUN) and cursor[1].lemma != "falta")
    start = cursor.skip(noun_end, Category.RELATIVE)
    end = cursor.skip(start, Category.ADVERB, Category.MARKER)
    question, verb = cursor[0], cursor[end]
    if verb.lemma != "falta" or not (verb.is_a(Category.NOUN) or question.english in TIME_QUESTIONS):
        return None
    if english := TIME_QUESTIONS.get(question.english):
        number = [Feature.PLURAL] if english.endswith("s") else []
        question = convert_word(question, Category.QUESTION, english, Feature.NOMINAL, *number)
    adverbs = [word for word in cursor.list_words(start, end) if word.is_a(Category.ADVERB)]
    verb = convert_word(verb, Category.VERB, "be left", Feature.STATIVE)
    return end + 1, [question, *cursor.list_words(1, noun_end), *adverbs, verb]


@define_rule(Category.VERB, english={"be left", "be missing", "stay"})
def _convert_remainder(cursor: Cursor) -> Rewrite:
    """sobra-m dôs skudu -> I have two escudos left; falta-m so kume -> I just have to eat"""
    has_owner = cursor[1].is_a(Category.OBJECT)
    start = 1 + has_owner + (cursor[1 + has_owner].lemma == "so")
    if not lacks_subject(cursor) or cursor[-1].is_a(Category.MARKER, Category.NEGATION):
        return None
    if cursor[0].english == "stay" and not (has_owner and cursor[start].is_a(Category.NUMBER)):
        return None
    subject = [replace(cursor[1], category=Category.SUBJECT)] if has_owner else []
    adverbs = [word.add_features(Feature.PREVERBAL) for word in cursor.list_words(1 + has_owner, start)]
    verb = convert_word(cursor[0], Category.VERB, "have", Feature.STATIVE, *cursor[0].features & {Feature.PAST})
    if has_owner and cursor[start].is_a(Category.VERB):
        return start, [*subject, *adverbs, replace(verb, english="need", lemma="meste")]
    is_amount = cursor[start].is_a(Category.ADVERB) and cursor[start].english in ("a little", "a lot")
    end = start + 1 if is_amount else skip_noun_phrase(cursor, start)
    is_counted = has_owner and (cursor[start].is_a(Category.NUMBER) or _is_duration(cursor[end - 1]))
    is_counted &= not is_in_class(cursor[end - 1], "money") and cursor[end - 1].english not in CURRENCIES
    if has_owner and end > start and not is_counted and cursor[0].lemma == "falta":
        return start, [*subject, *adverbs, replace(verb, english="need", lemma="meste")]
    is_existential = is_amount or (cursor.has_question_mark and not cursor[start].has(Feature.DEFINITE))
    if (cursor[0].english == "be missing" and not is_counted) or end == start or not (has_owner or is_existential):
        return None
    amount = [replace(cursor[start], category=Category.PRONOUN)] if is_amount else cursor.list_words(start, end)
    return end, [*subject, *adverbs, replace(verb, lemma="ten"), *amount, Word(Category.FIXED, "left")]


@define_rule(Category.ADVERB, english={"still", "only", "never"})
def _move_still_after_owner(cursor: Cursor) -> Rewrite:
    """inda falta-nu pinta -> we still need to paint, after the owner became the subject"""
    has_owner = cursor[1].is_a(Category.SUBJECT) and (cursor[0].english == "still" or cursor[2].english == "need")
    is_lack = cursor[1].is_a(Category.SUBJECT) and cursor[skip_verb_particles(cursor, 2)].english == "lack"
    return (2, [cursor[1], cursor[0]]) if is_lack or (has_owner and is_clause_start(cursor)) else None


@define_rule(lemmas={"falta", "sobra"})
def _front_asked_amount(cursor: Cursor) -> Rewrite:
    """falta kantu dia pa nu txiga? -> how many days are left until we arrive?"""
    if not cursor[-1].is_a(Category.BOUNDARY) or cursor[1].english not in ("how much", "how long"):
        return None
    end = cursor.skip(2, Category.NOUN)
    english = cursor[1].english.replace("long", "much time")
    question = replace(cursor[1], english=english).add_features(Feature.NOMINAL)
    words = [question, *cursor.list_words(2, end), convert_word(cursor[0], Category.VERB, "be left", Feature.STATIVE)]
    return end, words


@define_rule(Category.VERB, lemmas={"falta"})
def _convert_pending_task(cursor: Cursor) -> Rewrite:
    """inda falta paga lus -> we still need to pay for the electricity"""
    if (
        not cursor[1].is_a(Category.VERB)
        or not lacks_subject(cursor)
        or cursor[-1].is_a(Category.MARKER, Category.NEGATION)
    ):
        return None
    speaker = cursor.find_previous(Category.SUBJECT)
    subject = (
        replace(speaker, source="")
        if speaker
        else Word(Category.SUBJECT, "we", features=frozenset({Feature.FIRST, Feature.PLURAL}))
    )
    verb = convert_word(cursor[0], Category.VERB, "need", Feature.STATIVE, *cursor[0].features & {Feature.PAST})
    return 1, [subject, replace(verb, lemma="meste")]


@define_rule(Category.PREPOSITION, lemmas={"pa"})
def _convert_awaited_limit(cursor: Cursor) -> Rewrite:
    """kantu dia ki falta pa bu ben? -> how many days are left until you come?"""
    end = skip_noun_phrase(cursor, 1)
    if not cursor[-1].english.endswith("left") or end == 1:
        return None
    is_clause = cursor[end].is_a(*PREDICATE_STARTS)
    is_time = any(_is_duration(word) or word.english in TIME_QUESTIONS for word in cursor.words_before)
    if not is_time and not (is_clause and cursor[end].english in ("arrive", "finish", "end")):
        return None
    category = Category.SUBORDINATOR if is_clause else Category.PREPOSITION
    return 1, [replace(convert_word(cursor[0], category, "until", Feature.IRREALIS), lemma="ti")]


@define_rule(Category.VERB, english={"be left"})
def _convert_exhausted_supply(cursor: Cursor) -> Rewrite:
    """ka sobra spasu -> there is no space left"""
    if not cursor[-1].is_a(Category.NEGATION) or not cursor[1].is_a(Category.NOUN) or not lacks_subject(cursor):
        return None
    end = skip_noun_phrase(cursor, 1)
    verb = convert_word(cursor[0], Category.VERB, "have", Feature.STATIVE, *cursor[0].features & {Feature.PAST})
    return end, [replace(verb, lemma="ten"), *cursor.list_words(1, end), Word(Category.FIXED, "left")]


REMAINDER_RULES = (
    _front_asked_amount,
    _convert_asked_remainder,
    _convert_marked_lack,
    _convert_remaining_amount,
    _convert_remainder,
    _convert_exhausted_supply,
    _convert_pending_task,
    _convert_awaited_limit,
    _move_still_after_owner,
)
