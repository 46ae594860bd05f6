"""Blessings, good wishes and desires."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.spans import is_bare_dynamic_verb, skip_noun_phrase
from kriolu.engine.to_english.word_classes import RECURRING_NOUNS, is_in_class
from kriolu.engine.to_english.words import PREDICATE_STARTS, VERBS, Category, Feature, Word

OCCASION_NOUNS = RECURRING_NOUNS | {"trip", "journey", "flight", "party", "vacation"}
VIRTUE_NOUNS = frozenset({"patience", "faith", "courage", "hope", "pity", "mercy", "respect", "confidence"})


@define_rule(Category.NAME, Category.PREPOSITION, Category.RELATIVE, Category.QUESTION)
def _mark_wish(cursor: Cursor) -> Rewrite:
    """(pa) Deus da-bu saúdi -> may God give you health; ki bu ten sórti -> may you have luck"""
    start = 1 if cursor[0].lemma in ("pa", "ki") else 0
    subject = cursor[start]
    title_end = start + 1 + (subject.english == "God" and cursor[start + 1].source.lower() == "pai")
    negation_end = cursor.skip(title_end, Category.NEGATION)
    has_habitual_blessing = (
        cursor[title_end].lemma == "ta"
        and is_in_class(cursor[title_end + 1], "clause_blessing_verb")
        and cursor[title_end + 2].has(Feature.SECOND)
        and not cursor.has_question_mark
    )
    verb_offset = negation_end + (cursor[negation_end].lemma == "al" or has_habitual_blessing)
    verb = cursor[verb_offset]
    is_denied = negation_end > title_end and start == 0 and verb_offset == negation_end and verb.english != "bless"
    is_blessing = subject.english == "God" and is_bare_dynamic_verb(verb) and not is_denied
    is_wish = cursor[0].lemma == "ki" and cursor.index == 0 and subject.is_a(Category.SUBJECT) and verb.is_a(*VERBS)
    is_initial = cursor[-1].is_a(Category.BOUNDARY, Category.PHRASE, Category.CONJUNCTION, Category.TONIC)
    follows_vocative = cursor[-1].has(Feature.PERSON) and cursor[-2].is_a(Category.PHRASE)
    if not (is_blessing or is_wish) or not (is_initial or follows_vocative):
        return None
    opener = convert_word(subject, Category.FIXED, f"may {subject.english}")
    title = [convert_word(word, Category.FIXED, "the Father") for word in cursor.list_words(start + 1, title_end)]
    negation = [convert_word(word, Category.FIXED, "not") for word in cursor.list_words(title_end, negation_end)]
    return verb_offset + 1, [opener, *title, *negation, verb.add_features(Feature.IMPERATIVE)]


@define_rule(Category.PREPOSITION, Category.RELATIVE, Category.QUESTION, lemmas={"pa", "ki"})
def _mark_optative_clause(cursor: Cursor) -> Rewrite:
    """pa se alma diskansa -> may his soul rest; a purpose clause would need a main clause"""
    is_universal = cursor[1].lemma == "tudu" and cursor[2].is_a(Category.VERB)
    subject = (
        [convert_word(cursor[1], Category.PRONOUN, "everything")]
        if is_universal
        else cursor.list_words(1, skip_noun_phrase(cursor, 1))
    )
    end = 1 + len(subject)
    verb = cursor[end]
    is_bare = (verb.is_a(Category.VERB) and not verb.has(Feature.PAST, Feature.MODAL)) or verb.lemma == "ser"
    if end == 1 or not is_bare or not cursor[-1].is_a(Category.BOUNDARY) or cursor.has_question_mark:
        return None
    is_blessing = verb.english == "rest in peace"
    has_other_clause = (cursor.find_previous(*VERBS) and not is_blessing) or any(
        word.is_a(*PREDICATE_STARTS) or word.english == "," for word in cursor.words_after[end:]
    )
    is_speaker = cursor[1].is_a(Category.SUBJECT) and cursor[1].english == "I"
    is_question = cursor[0].lemma == "ki" and cursor[1].is_a(Category.NOUN) and not is_universal
    is_question &= not (cursor.has_final_mark and verb.english in ("bring", "give"))
    if has_other_clause or is_speaker or is_question:
        return None
    if cursor[1].is_a(Category.SUBJECT):
        return 3, [
            convert_word(cursor[1], Category.FIXED, f"may {cursor[1].english}"),
            verb.add_features(Feature.IMPERATIVE),
        ]
    may = replace(convert_word(cursor[0], Category.FIXED, "may"), lemma="")
    return end + 1, [may, *subject, verb.add_features(Feature.IMPERATIVE)]


@define_rule(Category.VERB, lemmas={"ten"})
def _mark_good_wish(cursor: Cursor) -> Rewrite:
    """ten un bon dia -> have a good day; ten paxénxa -> have patience"""
    is_wish = cursor[1].lemma == "un" and cursor[2].lemma == "bon" and cursor[3].english in OCCASION_NOUNS
    is_advice = (
        cursor[cursor.skip(1, Category.DETERMINER, Category.DEGREE)].english in VIRTUE_NOUNS
        and not cursor.has_question_mark
        and not cursor.find_previous(Category.SUBORDINATOR)
    )
    if not cursor[-1].is_a(Category.BOUNDARY) or not (is_wish or is_advice):
        return None
    return 1, [cursor[0].add_features(Feature.IMPERATIVE)]


@define_rule(Category.VERB, lemmas={"kreba"})
def _convert_wish(cursor: Cursor) -> Rewrite:
    """N kreba un kafé -> I would like a coffee; N kreba staba la -> I wish I were there"""
    is_recollection = (
        cursor[-2].lemma in ("pamodi", "sima")
        or cursor[-2].english == "because"
        or (cursor[-2].is_a(Category.RELATIVE) and cursor[-3].is_a(Category.NOUN))
    )
    if not cursor[-1].has(Feature.FIRST) or is_recollection:
        return None
    wish = convert_word(cursor[0], Category.VERB, "wish", Feature.STATIVE)
    if cursor[1].lemma == "staba":
        return 2, [wish, convert_word(cursor[1], Category.FIXED, f"{cursor[-1].english} were")]
    has_state = (
        cursor[1].lemma in ("pa", "ki") and cursor[2].is_a(Category.SUBJECT) and cursor[3].has(Feature.TEMPORARY)
    )
    if has_state and not any(word.has(Feature.FUTURE, Feature.SCHEDULED) for word in cursor.words_after):
        clause = convert_word(merge_sources(*cursor.list_words(1, 4)), Category.FIXED, f"{cursor[2].english} were")
        return 4, [wish, replace(clause, lemma="")]
    end = skip_noun_phrase(cursor, 2)
    if cursor[1].lemma in ("pa", "ki") and end > 2 and cursor[end].has(Feature.PAST):
        return 2, [wish, replace(convert_word(cursor[1], Category.COMPLEMENTIZER, ""), lemma="ma")]
    is_current = cursor[1].english in ("know", "ask") or any(word.lemma == "oras ki" for word in cursor.words_after)
    if cursor[1].english == "only":
        return 2, [convert_word(cursor[1], Category.ADVERB, "just", Feature.PREVERBAL), cursor[0]]
    if not is_current and any(
        word.is_a(Category.SUBORDINATOR) or word.has(Feature.PAST) for word in cursor.words_after
    ):
        return None
    return 1, [Word(Category.MARKER, "", features=frozenset({Feature.FUTURE})), replace(cursor[0], english="like")]


WISH_RULES = (_mark_wish, _mark_optative_clause, _mark_good_wish)
# Applied with the auxiliaries, after the rules for questions and links.
DESIRE_RULES = (_convert_wish,)
