"""Elapsed time and delays."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.inflection import choose_indefinite_article
from kriolu.engine.to_english.rules.ages import AGE_RULES
from kriolu.engine.to_english.rules.ongoing_durations import ONGOING_DURATION_RULES, is_ongoing, read_duration
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.word_classes import DURATION_NOUNS
from kriolu.engine.to_english.words import (
    COPULA,
    VERBS,
    Category,
    Feature,
    Word,
)
from kriolu.text import fold_text

ELAPSED_TIME_VERBS = frozenset({"ten", "tem", "tene", "tenba", "tinha", "faze", "fazeba"})


@define_rule(Category.PRONOUN, english={"half an hour"})
def _split_half_hour(cursor: Cursor) -> Rewrite:
    """meia óra -> a quantity and a unit, as the duration rules expect"""
    return 1, [convert_word(cursor[0], Category.DETERMINER, "half an", Feature.QUANTIFIER), Word(Category.NOUN, "hour")]


@define_rule(Category.ADVERB, english={"a while", "a bit"})
def _convert_short_duration(cursor: Cursor) -> Rewrite:
    """dja ten un bokadu -> for some time; npresta-m kanéta un bokadu -> lend me the pen for a moment"""
    if cursor[-1].lemma == "ten" and cursor[-2].has(Feature.PERFECT):
        quantity = Word(Category.DETERMINER, "some", features=frozenset({Feature.QUANTIFIER}))
        return 1, [quantity, replace(convert_word(cursor[0], Category.NOUN, "time", Feature.MASS), lemma="")]
    verb = cursor.find_previous(*VERBS)
    is_loan = verb is not None and verb.english in ("lend", "borrow", "hold", "use", "watch")
    has_object = cursor[-1].is_a(Category.NOUN, Category.PRONOUN) and cursor[1].is_a(Category.BOUNDARY)
    return (1, [replace(cursor[0], english="for a moment")]) if is_loan and has_object else None


@define_rule(Category.NOUN, lemmas={"ora"})
def _convert_counted_hours(cursor: Cursor) -> Rewrite:
    """dôs óra antis -> two hours before, whichever sense "óra" was given"""
    is_counted = cursor[-1].is_a(Category.NUMBER) or (cursor[-1].lemma == "un" and cursor[1].lemma == "di")
    return (1, [replace(cursor[0], english="hour")]) if is_counted else None


@define_rule(Category.ADVERB, english={"then", "after", "afterwards"})
def _convert_later(cursor: Cursor) -> Rewrite:
    """dôs dia dipôs -> two days later"""
    is_measured = bool(read_duration(cursor[-2], cursor[-1])) and not cursor[-3].is_a(*VERBS, Category.PREPOSITION)
    return (
        (1, [convert_word(cursor[0], Category.ADVERB, "later")])
        if is_measured and cursor[0].source.lower().startswith("d")
        else None
    )


@define_rule(Category.SUBORDINATOR, english={"when"})
def _restore_elapsed_hours(cursor: Cursor) -> Rewrite:
    """dja ten dôs óra ki: "óra ki" is a unit and a relative pronoun here, not a subordinator"""
    unit, _, relative = cursor[0].source.partition(" ")
    is_counted = cursor[-1].is_a(Category.NUMBER) or cursor[-1].lemma == "un"
    is_elapsed = any(word.lemma == "ten" for word in cursor.list_words(-3, -1))
    if unit.lower() not in ("ora", "óra") or not is_counted or not is_elapsed:
        return None
    return 1, [Word(Category.NOUN, "hour", "ora", source=unit), Word(Category.RELATIVE, "that", "ki", source=relative)]


@define_rule(english={"almost", "more than", "less than", "about", "at least", "only"})
def _merge_qualified_duration(cursor: Cursor) -> Rewrite:
    """kuazi dôs óra -> one quantity and a unit, as the duration rules expect"""
    quantity, unit = cursor[1], cursor[2]
    is_quantity = quantity.is_a(Category.NUMBER) or quantity.lemma == "un" or quantity.english == "half an"
    if (
        not is_quantity
        or unit.english not in DURATION_NOUNS
        or cursor[-1].lemma in ("di", "ku")
        or (cursor[0].english == "only" and cursor[-1].lemma != "ten")
    ):
        return None
    amount = choose_indefinite_article(unit.english) if quantity.english == "a" else quantity.english
    source = f"{cursor[0].source} {quantity.source}"
    return 2, [replace(quantity, english=f"{cursor[0].english} {amount}", source=source, copied_unit=None)]


@define_rule(Category.VERB)
def _convert_anniversary(cursor: Cursor) -> Rewrite:
    """manhan ta faze un anu ki el bai -> tomorrow it will be a year since he left"""
    amount = read_duration(cursor[1], cursor[2])
    is_anniversary = cursor[0].source.lower().startswith("faz") and cursor[-1].has(Feature.IMPERFECTIVE)
    if not amount or not is_anniversary or cursor[3].source not in ("ki", "k"):
        return None
    copula = replace(COPULA, source=cursor[0].source)
    since = [copula, *amount, convert_word(cursor[3], Category.SUBORDINATOR, "since")]
    if cursor[4].is_a(Category.SUBJECT) and cursor[5].is_a(Category.NEGATION) and cursor[6].is_a(Category.VERB):
        return 6, [
            *since,
            cursor[4],
            replace(convert_word(cursor[5], Category.ADVERB, "last", Feature.PREVERBAL), lemma=""),
        ]
    return 4, since


@define_rule(Category.MARKER, lemmas={"ta"})
def _drop_elapsed_time_marker(cursor: Cursor) -> Rewrite:
    """dja ta faze três dia ki ka txobe -> dja faze três dia ki ka txobe, as `_convert_elapsed_time` expects"""
    is_elapsed = cursor[1].source.lower().startswith("faz") and bool(read_duration(cursor[2], cursor[3]))
    if not is_elapsed or not cursor[4].is_a(Category.RELATIVE):
        return None
    is_negated = any(word.is_a(Category.NEGATION) for word in cursor.list_words_until(5, Category.BOUNDARY))
    is_initial = all(word.has(Feature.PERFECT) for word in cursor.list_clause_before())
    return (2, [merge_sources(cursor[1], cursor[0])]) if is_negated and is_initial else None


@define_rule(english={"late", "delayed", "delay", "early", "be late", "be delayed", "slow", "fast"})
def _convert_delay(cursor: Cursor) -> Rewrite:
    """sta atrazadu tres óra -> is three hours late; atraza dés minutu -> be ten minutes late"""
    word, amount = cursor[0], read_duration(cursor[1], cursor[2])
    is_counted = (cursor[1].is_a(Category.NUMBER) or cursor[1].lemma == "un") and word.english not in ("slow", "fast")
    if not amount or cursor[3].lemma == "di" or not (is_counted or cursor[2].english in ("hour", "minute")):
        return None
    lateness = Word(Category.FIXED, word.english if word.english in ("early", "slow", "fast") else "late")
    if word.english.startswith("be "):
        return 3, [replace(word, english="be"), *amount, lateness]
    is_predicate = word.is_a(Category.ADJECTIVE, Category.PARTICIPLE) and cursor[-1].is_a(
        Category.COPULA, Category.VERB
    )
    return (3, [*amount, merge_sources(lateness, word)]) if is_predicate else None


@define_rule(Category.MARKER, Category.VERB)
def _convert_elapsed_time(cursor: Cursor) -> Rewrite:
    """N mora li dja ten dos anu -> I have lived here for two years; el bai dja ten dos anu -> he went two years ago"""
    start = 1 if cursor[0].has(Feature.PERFECT) else 0
    verb, amount = cursor[start], read_duration(cursor[start + 1], cursor[start + 2])
    is_elapsed = fold_text(verb.source).partition(" ")[0] in ELAPSED_TIME_VERBS
    is_elapsed &= verb.english.partition(" ")[0] in ("have", "be", "do", "make", "turn")
    is_elapsed |= start == 1 and verb.lemma == "pasa"
    if not amount or not is_elapsed:
        return None
    if verb.english.startswith("be "):
        amount = [Word(Category.FIXED, verb.english.removeprefix("be ")), *amount]
    duration = [replace(convert_word(verb, Category.PREPOSITION, "for", Feature.DURATION), lemma=""), *amount]
    time_ago = [*amount, convert_word(verb, Category.ADVERB, "ago", Feature.PAST)]
    clause = cursor.list_clause_before()
    if not clause and cursor[start + 3].is_a(Category.RELATIVE, Category.SUBJECT):
        rest_start = cursor.skip(start + 3, Category.RELATIVE)
        rest = cursor.list_words_until(rest_start, Category.BOUNDARY, Category.CONJUNCTION, Category.SUBORDINATOR)
        return rest_start + len(rest), [*rest, *(duration if is_ongoing(rest) else time_ago)]
    is_relative = cursor[-len(clause) - 1].is_a(Category.RELATIVE) and cursor[-len(clause) - 2].has(Feature.PERSON)
    is_age = (
        amount[1].english == "year" and not start and is_relative and cursor[-len(clause) - 3].is_a(Category.BOUNDARY)
    )
    if is_age or cursor[-1].english == "have to":
        return None
    has_predicate = any(word.is_a(*VERBS) or word.source.endswith("du") or word.lemma.endswith("du") for word in clause)
    if not has_predicate or cursor[-1].is_a(Category.SUBJECT, Category.MARKER) or cursor[-1].has(Feature.MODAL):
        return None
    return start + 3, duration if is_ongoing(clause) else time_ago


@define_rule(Category.NOUN, english=DURATION_NOUNS)
def _quantify_bare_duration(cursor: Cursor) -> Rewrite:
    """dja ten dias ki -> a quantity and a unit, as the duration rules expect"""
    is_plural = cursor[0].has(Feature.PLURAL) or cursor[0].source.lower().endswith(("zis", "zes", "ses"))
    is_elapsed = cursor[1].is_a(Category.RELATIVE) or (
        cursor[1].is_a(Category.BOUNDARY)
        and cursor[-2].has(Feature.PERFECT)
        and not cursor[-3].is_a(Category.SUBJECT, Category.BOUNDARY)
    )
    if cursor[-1].lemma != "ten" or not is_elapsed:
        return None
    if cursor[0].lemma == "tenpu" and cursor[-2].has(Feature.PERFECT):
        return 1, [Word(Category.DETERMINER, "some", features=frozenset({Feature.QUANTIFIER})), cursor[0]]
    if not is_plural:
        return None
    return 1, [
        Word(Category.DETERMINER, "several", features=frozenset({Feature.QUANTIFIER, Feature.PLURAL})),
        cursor[0],
    ]


@define_rule(Category.VERB, english={"be married for"})
def _mark_duration_idiom(cursor: Cursor) -> Rewrite:
    """es ten dés anu kazadu -> they have been married for ten years"""
    duration = Word(Category.PREPOSITION, "for", features=frozenset({Feature.DURATION}))
    return 1, [replace(cursor[0], english=cursor[0].english.removesuffix(" for")), duration]


@define_rule(Category.ADVERB, english={"long", "a long time"})
def _split_long_time(cursor: Cursor) -> Rewrite:
    """ten txeu ténpu ki -> a quantity and a unit, as the duration rules expect"""
    if cursor[-1].lemma != "ten" or not cursor[1].is_a(Category.RELATIVE):
        return None
    return 1, [convert_word(cursor[0], Category.DETERMINER, "many"), Word(Category.NOUN, "time", "tenpu")]


@define_rule(Category.NUMBER, Category.DETERMINER)
def _convert_leading_delay(cursor: Cursor) -> Rewrite:
    """txiga un óra atrazadu -> arrive an hour late"""
    amount = read_duration(cursor[0], cursor[1])
    if not amount or cursor[2].english not in ("late", "delayed", "early") or not cursor[2].is_a(Category.ADJECTIVE):
        return None
    return 3, [*amount, convert_word(cursor[2], Category.FIXED, "early" if cursor[2].english == "early" else "late")]


DURATION_RULES = (
    _split_long_time,
    _quantify_bare_duration,
    _restore_elapsed_hours,
    _convert_counted_hours,
    _convert_later,
    _split_half_hour,
    _convert_short_duration,
    _merge_qualified_duration,
    _convert_leading_delay,
    _drop_elapsed_time_marker,
    _convert_anniversary,
    *ONGOING_DURATION_RULES,
    _convert_delay,
    _convert_elapsed_time,
    *AGE_RULES,
    _mark_duration_idiom,
)
