"""Rewrite rules for Kriolu clause patterns that English lacks."""

from dataclasses import replace
from itertools import takewhile

from kriolu.engine.to_english.pronouns import is_same_person
from kriolu.engine.to_english.rewriting import Cursor, Rewrite, Rule, merge_words
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    NOUN_PHRASE_STARTS,
    PREDICATE_STARTS,
    VERBS,
    Category,
    Feature,
    Word,
)

OBJECT_PARTS = (
    *(category for category in NOUN_PHRASE_STARTS if category is not Category.SUBJECT),
    Category.ADJECTIVE,
)
AMOUNT_VERBS = frozenset({"kusta", "ganha", "paga", "e", "peza", "kobra", "debe", "kre", "meste", "vale", "gasta"})
COPULA = Word(Category.COPULA, "be", "sta", frozenset({Feature.STATIVE}))


def _move_preverbal_word(cursor: Cursor) -> Rewrite:
    """dja N kume -> N dja kume"""
    is_fronted = cursor[0].has(Feature.PREVERBAL) and cursor[-1].is_a(*CLAUSE_OPENERS, Category.NOUN, Category.PRONOUN)
    is_fronted &= cursor[0].english in ("still", "never", "always", "also")
    if (cursor[0].has(Feature.PERFECT) or is_fronted) and cursor[1].is_a(Category.SUBJECT):
        return 2, [cursor[1], cursor[0]]
    if cursor[0].has(Feature.PERFECT) and not cursor[cursor.skip(1, Category.ADVERB)].is_a(*PREDICATE_STARTS):
        return 1, [replace(cursor[0], category=Category.ADVERB).add_features(Feature.PREVERBAL)]
    return None


def _move_copula_negation(cursor: Cursor) -> Rewrite:
    """é ka -> ka é"""
    if cursor[0].is_a(Category.COPULA) and cursor[1].is_a(Category.NEGATION) and not cursor[2].is_a(Category.MARKER):
        return 2, [cursor[1], cursor[0]]
    return None


def _mark_imperative(cursor: Cursor) -> Rewrite:
    """ka bu bai -> don't go; nhu xinta! -> sit down!; nu bai! -> let's go!"""
    if cursor[0].is_a(Category.NEGATION) and cursor[1].is_a(Category.SUBJECT) and cursor[2].is_a(*VERBS):
        prefix = [replace(cursor[1], category=Category.FIXED, english="let's")] if cursor[1].has(Feature.FIRST) else []
        return 3, [*prefix, cursor[0], cursor[2].add_features(Feature.IMPERATIVE)]
    is_bare = cursor[1].is_a(Category.VERB) and not cursor[1].has(Feature.STATIVE, Feature.PAST)
    if cursor[0].english == "you" and cursor[0].is_a(Category.SUBJECT) and is_bare and _follows_command(cursor):
        return 2, [Word(Category.CONJUNCTION, "and", "y"), cursor[1]]
    if not (cursor[0].is_a(Category.SUBJECT) and is_bare and cursor[-1].is_a(Category.BOUNDARY, Category.PHRASE)):
        return None
    is_exclaimed = cursor.words[-1].english.startswith("!")
    is_request = is_exclaimed or any(word.english == "please" for word in cursor.words)
    verb = cursor[1].add_features(Feature.IMPERATIVE)
    if cursor[0].has(Feature.SECOND) and cursor[0].has(Feature.POLITE, Feature.PLURAL) and is_request:
        return 2, [verb]
    has_past_time = any(word.has(Feature.PAST) for word in cursor.words)
    is_proposal = any(word.has(Feature.FUTURE) or word.english == "now" for word in cursor.words)
    is_departure = verb.lemma == "bai" and (is_exclaimed or cursor[2].is_a(Category.BOUNDARY, Category.VERB))
    if cursor[0].english == "we" and not has_past_time and (is_departure or is_proposal):
        return 2, [replace(cursor[0], category=Category.FIXED, english="let's"), verb]
    return None


def _follows_command(cursor: Cursor) -> bool:
    """xinta bu diskansa -> sit down and rest"""
    first_word = cursor.words[0]
    has_opener = any(
        word.is_a(*CLAUSE_OPENERS, Category.PREPOSITION) and word.english != "," for word in cursor.list_words(-1, 0)
    )
    is_reporting = first_word.lemma in ("fla", "djobe", "odja", "lenbra")
    return (
        cursor.index > 0
        and first_word.is_a(Category.VERB)
        and not first_word.has(Feature.STATIVE)
        and not has_opener
        and not is_reporting
    )


def _mark_blessing(cursor: Cursor) -> Rewrite:
    """(pa) Deus da-bu saúdi -> may God give you health"""
    if cursor[0].lemma == "ki" and cursor.index == 0 and cursor[1].is_a(Category.SUBJECT) and cursor[2].is_a(*VERBS):
        wish = replace(cursor[0], category=Category.FIXED, english=f"may {cursor[1].english}")
        return 3, [wish, cursor[2].add_features(Feature.IMPERATIVE)]
    start = 1 if cursor[0].lemma in ("pa", "ki") else 0
    if cursor[start].english != "God" or not cursor[-1].is_a(Category.BOUNDARY, Category.PHRASE, Category.CONJUNCTION):
        return None
    verb_offset = start + 1 + (cursor[start + 1].lemma == "al")
    verb = cursor[verb_offset]
    if not verb.is_a(Category.VERB) or verb.has(Feature.STATIVE, Feature.PAST):
        return None
    blessing = replace(cursor[start], category=Category.FIXED, english="may God")
    return verb_offset + 1, [blessing, verb.add_features(Feature.IMPERATIVE)]


def _drop_topic_pronoun(cursor: Cursor) -> Rewrite:
    """ami N sta -> N sta; mi é -> N é"""
    if not cursor[0].is_a(Category.TONIC, Category.SUBJECT) or cursor[-1].is_a(Category.PREPOSITION, Category.VERB):
        return None
    start = 2 if cursor[1].english == "," else 1
    end = cursor.skip(start, Category.ADVERB)
    if cursor[end].is_a(Category.SUBJECT) and is_same_person(cursor[0], cursor[end]):
        return end + 1, [cursor[end], *cursor.list_words(start, end)]
    if start == 1 and cursor[end].is_a(*PREDICATE_STARTS) and not cursor[-1].is_a(Category.COPULA):
        return 1, [replace(cursor[0], category=Category.SUBJECT)]
    return None


def _drop_resumptive_subject(cursor: Cursor) -> Rewrite:
    """nha mai el sta -> nha mai sta"""
    is_resumptive = not cursor[0].has(Feature.FIRST, Feature.SECOND) or cursor[0].english == "we"
    if not cursor[0].is_a(Category.SUBJECT) or not is_resumptive:
        return None
    start = -1
    while cursor[start].is_a(*OBJECT_PARTS, Category.CONJUNCTION) and not cursor[start].has(Feature.TIME):
        start -= 1
    topic = cursor.list_words(start + 1, 0)
    is_person = any(word.has(Feature.PERSON) or word.is_a(Category.NAME, Category.TONIC) for word in topic)
    is_plural = any(word.has(Feature.PLURAL) or word.is_a(Category.CONJUNCTION) for word in topic)
    agrees = is_plural == cursor[0].has(Feature.PLURAL) and not cursor[-1].is_a(Category.CONJUNCTION)
    if cursor[0].english == "we" and not any(word.is_a(Category.TONIC) for word in topic):
        return None
    return (1, []) if is_person and agrees and cursor[start].is_a(*CLAUSE_OPENERS) else None


def _drop_question_particle(cursor: Cursor) -> Rewrite:
    """undi ki -> undi; kantu anu ki -> kantu anu"""
    if not cursor[0].is_a(Category.QUESTION, Category.SUBORDINATOR):
        return None
    end = cursor.skip(1, Category.NOUN, Category.ADJECTIVE) if cursor[0].has(Feature.QUANTIFIER) else 1
    if end > 1 and cursor[end].lemma == "di":
        end = cursor.skip(end + 1, Category.NOUN, Category.ADJECTIVE)
    has_cleft_copula = cursor[end].lemma == "e" and cursor[end + 1].is_a(Category.RELATIVE)
    if cursor[end].is_a(Category.RELATIVE) or has_cleft_copula:
        return end + 1 + has_cleft_copula, cursor.list_words(0, end)
    return None


def _drop_focus_particle(cursor: Cursor) -> Rewrite:
    """nha pai ki faze-l -> it was my father who did it"""
    if not cursor[0].is_a(Category.RELATIVE) or not cursor.words_before:
        return None
    has_verb_before = any(word.is_a(*VERBS, Category.PHRASE) for word in cursor.words_before)
    verb_count = sum(word.is_a(*VERBS) for word in cursor.words_after)
    is_focused = cursor[-1].is_a(Category.NAME, Category.TONIC, Category.ADVERB) or cursor[-2].is_a(Category.POSSESSIVE)
    if not has_verb_before and verb_count == 1 and is_focused:
        return 1, []
    return None


def _convert_auxiliary_verb(cursor: Cursor) -> Rewrite:
    """torna ben -> come again; kaba di txiga -> have just arrived; ta ba kume -> be going to eat"""
    word = cursor[0]
    if not word.is_a(Category.VERB):
        return None
    if word.lemma == "torna" and cursor[1].is_a(Category.VERB):
        again = replace(word, category=Category.ADVERB, english="again", features=frozenset({Feature.EMPHATIC}))
        return 2, [cursor[1].add_features(*word.features), again]
    verb_offset = 2 if cursor[1].lemma == "di" else 1
    if word.source.lower().startswith("kab") and word.lemma.startswith("kaba") and cursor[verb_offset].is_a(*VERBS):
        has_preposition = verb_offset == 2 or word.source.endswith((" di", " d", " de"))
        if has_preposition and not cursor[-1].is_a(Category.MARKER, Category.NEGATION, Category.SUBORDINATOR):
            just = replace(word, category=Category.ADVERB, english="just", features=frozenset({Feature.PREVERBAL}))
            return verb_offset, [Word(Category.MARKER, "", "dja", frozenset({Feature.PERFECT})), just]
    if word.lemma in ("bai", "ben") and cursor[-1].has(Feature.IMPERFECTIVE) and cursor[1].is_a(*VERBS):
        if word.lemma == "bai":
            return 1, [word.add_features(Feature.PROGRESSIVE)]
        return 1, [replace(word, category=Category.MARKER, english="").add_features(Feature.FUTURE)]
    return None


def _convert_verb_in_context(cursor: Cursor) -> Rewrite:
    """sta ku febri -> have a fever; banku fika lonji -> the bank is far; N kreba -> I would like"""
    word, following = cursor[0], cursor[1]
    if word.is_a(Category.COPULA) and word.has(Feature.TEMPORARY) and following.english == "with":
        head = cursor[cursor.skip(2, Category.DETERMINER, Category.POSSESSIVE, Category.NUMBER)]
        if head.is_a(Category.NOUN) and not head.has(Feature.PERSON):
            return 2, [replace(merge_words(word, "have", following), category=Category.VERB)]
    if word.lemma == "fika" and word.is_a(Category.VERB) and _is_location_clause(cursor):
        return 1, [replace(COPULA, lemma=word.lemma, source=word.source, entry=word.entry).add_features(*word.features)]
    if word.english == "manage" and cursor[-1].has(Feature.IMPERFECTIVE, Feature.PROGRESSIVE):
        return 1, [replace(word, english="can").add_features(Feature.MODAL, Feature.STATIVE)]
    if word.english == "manage" and cursor[-1].is_a(Category.NEGATION):
        return 1, [replace(word, english="can").add_features(Feature.MODAL, Feature.PAST)]
    has_negation = any(each.is_a(Category.NEGATION) or each.english == "without" for each in cursor.words_before)
    if (
        word.lemma == "nada"
        and cursor[-1].is_a(*VERBS, Category.MARKER, Category.ADJECTIVE)
        and not has_negation
        and cursor[-1].lemma != "e"
    ):
        return 1, [replace(word, category=Category.VERB, english="swim", features=frozenset(), entry=None)]
    if (
        word.english == "want"
        and following.is_a(Category.BOUNDARY)
        and not any(
            each.is_a(Category.QUESTION, Category.RELATIVE) or each.has(Feature.QUANTIFIER)
            for each in cursor.words_before
        )
    ):
        return 1, [word, Word(Category.FIXED, "to")]
    if (
        word.english in ("ask", "ask for")
        and following.is_a(Category.OBJECT)
        and word.lemma == "pidi"
        and cursor[2].is_a(Category.NOUN, Category.DETERMINER, Category.PRONOUN)
    ):
        return 2, [replace(word, english="ask"), following, Word(Category.FIXED, "for")]
    is_reciprocal = word.english in ("see", "know") and following.is_a(Category.BOUNDARY, Category.ADVERB)
    if (
        is_reciprocal
        and word.lemma != "sabe"
        and cursor.words[0].english == "we"
        and not any(each.is_a(Category.RELATIVE) for each in cursor.words)
    ):
        return 1, [word, Word(Category.PRONOUN, "each other")]
    is_only_clause = not any(each.is_a(Category.SUBORDINATOR) or each.has(Feature.PAST) for each in cursor.words_after)
    if word.lemma == "kreba" and cursor[-1].has(Feature.FIRST) and cursor.index <= 4 and is_only_clause:
        return 1, [Word(Category.MARKER, "", features=frozenset({Feature.FUTURE})), replace(word, english="like")]
    if word.lemma == "txuba" and cursor[cursor.skip(1, Category.MARKER, Category.NEGATION)].english == "rain":
        return 1, []
    return None


def _is_location_clause(cursor: Cursor) -> bool:
    """Return whether the subject of "fika" is a place rather than someone who stays there."""
    nominals = [word for word in cursor.words if word.is_a(Category.SUBJECT, Category.NOUN, Category.NAME)]
    if not nominals or nominals[0].is_a(Category.SUBJECT) or nominals[0].has(Feature.PERSON):
        return False
    is_asked_where = any(word.english == "where" for word in cursor.words_before)
    is_distance = cursor[cursor.skip(1, Category.DEGREE)].lemma.startswith(("lonji", "pertu", "li", "la"))
    return (
        is_asked_where or is_distance or (cursor[1].is_a(Category.PREPOSITION) and cursor[1].lemma not in ("ku", "sen"))
    )


def _convert_clause_link(cursor: Cursor) -> Rewrite:
    """Correct the words whose category depends on whether a clause follows."""
    word = cursor[0]
    clause = list(takewhile(lambda each: not each.is_a(Category.BOUNDARY, Category.RELATIVE), cursor.words_after))
    has_verb = any(each.is_a(*VERBS) for each in clause)
    verb = cursor[-2] if cursor[-1].is_a(Category.OBJECT) else cursor[-1]
    if word.english == "because" and verb.english in ("know", "tell", "ask", "understand", "explain", "say"):
        return 1, [replace(word, category=Category.QUESTION, english="why")]
    if (
        word.lemma == "kantu"
        and word.english in ("when", "how much")
        and has_verb
        and not cursor[1].is_a(Category.NOUN)
    ):
        has_amount_verb = any(each.lemma in AMOUNT_VERBS for each in clause)
        is_asked = any(each.english.startswith("?") for each in cursor.words_after)
        if has_amount_verb and is_asked:
            return 1, [replace(word, category=Category.QUESTION, english="how much")]
        if not has_amount_verb and not is_asked:
            return 1, [replace(word, category=Category.SUBORDINATOR, english="when")]
    if word.english == "because" and clause and not has_verb and clause[0].is_a(*OBJECT_PARTS):
        return 1, [replace(word, category=Category.PREPOSITION, english="because of")]
    if word.english == "despite" and any(each.is_a(*PREDICATE_STARTS) for each in clause[1:]):
        return 1, [replace(word, category=Category.SUBORDINATOR, english="although")]
    verb_count = sum(each.is_a(*VERBS) and not each.has(Feature.MODAL) for each in cursor.words)
    if word.lemma in ("si", "se") and word.english == "if" and cursor[1].is_a(Category.NOUN):
        if (
            verb_count == 1
            or (cursor[1].has(Feature.PERSON)
            and not any(each.has(Feature.IMPERFECTIVE) for each in cursor.words))
        ):
            return 1, [replace(word, category=Category.POSSESSIVE, english="he", features=frozenset())]
    if word.lemma == "kel" and word.is_a(Category.PRONOUN) and cursor[1].is_a(Category.RELATIVE):
        return (
            (2, [replace(word, category=Category.QUESTION, english="what")])
            if cursor[2].is_a(Category.SUBJECT)
            else (1, [replace(word, english="the one")])
        )
    is_singular = cursor[2].has(Feature.INDEFINITE) or (
        any(each.is_a(Category.NAME) for each in cursor.list_words(2, 5)) and not cursor[2].is_a(Category.PREPOSITION)
    )
    if (
        word.english == "they"
        and cursor[1].lemma == "e"
        and is_singular
        and not any(each.has(Feature.PLURAL) or each.is_a(Category.CONJUNCTION) for each in cursor.words_after)
    ):
        return 1, [replace(word, category=Category.PRONOUN, english="this", features=frozenset())]
    if word.source.lower() == "u ki" and cursor[-1].english == ",":
        return 1, [replace(word, english="which")]
    if (
        word.english == "which"
        and cursor[1].is_a(Category.COPULA)
        and cursor[2].is_a(Category.POSSESSIVE, Category.NOUN)
    ):
        return 1, [replace(word, english="what")]
    if (
        word.english == "with"
        and word.source.lower() == "k"
        and cursor[1].is_a(Category.TONIC)
        and cursor[2].is_a(*PREDICATE_STARTS)
    ):
        return 2, [
            replace(word, category=Category.RELATIVE, english="that", lemma="ki"),
            replace(cursor[1], category=Category.SUBJECT),
        ]
    if word.english == "nor" and any(each.english == "nor" for each in cursor.words_after):
        is_first = not any(each.lemma == "nen" or each.is_a(Category.NEGATION) for each in cursor.words_before)
        return (1, [replace(word, category=Category.FIXED, english="neither")]) if is_first else None
    if word.is_a(Category.CONJUNCTION) and cursor[1].lemma == "di":
        verb = next((each for each in reversed(cursor.words_before) if each.is_a(*VERBS)), word)
        return (2, [word]) if " di" in verb.lemma and not verb.english.endswith(" of") else None
    return None


def _convert_naming_verb(cursor: Cursor) -> Rewrite:
    """N txoma Ana -> my name is Ana; ki ta txoma Fonti -> that is called Fonti"""
    is_pronoun = cursor[0].is_a(Category.SUBJECT)
    if (
        is_pronoun
        and cursor[1].lemma == "txoma"
        and cursor[2].is_a(Category.NAME)
        and cursor[3].is_a(Category.BOUNDARY)
    ):
        name = replace(cursor[1], category=Category.NOUN, english="name", features=frozenset())
        return 2, [replace(cursor[0], category=Category.POSSESSIVE), name, COPULA]
    if cursor[0].english == "how" and any(word.lemma == "txoma" for word in cursor.words_after):
        return 1, [replace(cursor[0], english="what")]
    if cursor[0].lemma == "txoma" and any(word.lemma == "modi" for word in cursor.words_before):
        return 1, [
            replace(cursor[0], english="be called", category=Category.VERB, features=frozenset({Feature.STATIVE}))
        ]
    is_named = cursor[1].is_a(Category.NAME, Category.SYMBOL) and not cursor[-1].is_a(Category.SUBJECT)
    if (
        cursor[0].lemma == "txoma"
        and is_named
        and any(word.is_a(Category.RELATIVE) for word in cursor.list_words(-2, 0))
    ):
        return 1, [replace(cursor[0], english="be called").add_features(Feature.STATIVE)]
    return None


def _move_adverb_after_object(cursor: Cursor) -> Rewrite:
    """gosta txeu di pexi -> like fish a lot"""
    verb, adverb = cursor[0], cursor[1]
    if not verb.is_a(Category.VERB) or not adverb.is_a(Category.ADVERB) or adverb.has(Feature.PREVERBAL):
        return None
    if verb.english == "like" and adverb.english == "a lot" and cursor[2].is_a(Category.BOUNDARY):
        return 2, [verb, Word(Category.FIXED, "it"), adverb]
    if adverb.english == "a lot" and cursor[2 + (cursor[2].lemma == "di")].is_a(*VERBS):
        return 2, [replace(adverb, english="really").add_features(Feature.PREVERBAL), verb]
    if verb.english.startswith("be ") and adverb.english == "a lot":
        return 2, [merge_words(verb, verb.english.replace("be ", "be very ", 1), adverb)]
    start = 3 if verb.lemma.endswith(f" {cursor[2].lemma}") and cursor[2].is_a(Category.PREPOSITION) else 2
    end = cursor.skip(start, *OBJECT_PARTS)
    if cursor[start].is_a(Category.NUMBER) or adverb.lemma.endswith(" di"):
        return None
    if end == start or cursor[end].lemma in ("di", "ki") or cursor[end].is_a(*PREDICATE_STARTS):
        return (3, [verb, adverb]) if start == 3 else None
    return end, [verb, *cursor.list_words(start, end), adverb]


def _insert_missing_copula(cursor: Cursor) -> Rewrite:
    """N kansadu -> I am tired; mi ka dotor -> I am not a doctor"""
    end = cursor.skip(1, Category.NEGATION, Category.MARKER, Category.ADVERB)
    if cursor[0].is_a(Category.SUBJECT) and not cursor[0].has(Feature.SLOT_SUBJECT):
        has_complement = cursor[end].is_a(*OBJECT_PARTS, Category.DEGREE, Category.PREPOSITION)
        if has_complement and not cursor[-1].is_a(Category.PREPOSITION, Category.VERB):
            return end, [*cursor.list_words(0, end), COPULA]
    is_verbless = not any(word.is_a(*VERBS, Category.PHRASE) for word in cursor.words)
    if (
        is_verbless
        and cursor[0].is_a(Category.QUESTION)
        and cursor[1].is_a(Category.DETERMINER, Category.POSSESSIVE, Category.NAME)
    ):
        return 1, [cursor[0], COPULA]
    is_predicate = (
        cursor[0].is_a(Category.ADJECTIVE) and cursor[1].english == "." and cursor[0].english.endswith(("ed", "en"))
    )
    if is_verbless and is_predicate and cursor[-1].is_a(Category.NOUN, Category.NAME):
        return 1, [COPULA, cursor[0]]
    if cursor[0].is_a(Category.MARKER) and not cursor[end].is_a(*VERBS):
        return 1, [replace(COPULA, source=cursor[0].source).add_features(*cursor[0].features & {Feature.PAST})]
    return None


CLAUSE_RULES: tuple[Rule, ...] = (
    _move_preverbal_word,
    _move_copula_negation,
    _drop_question_particle,
    _drop_focus_particle,
    _drop_topic_pronoun,
    _drop_resumptive_subject,
    _mark_imperative,
    _mark_blessing,
    _convert_verb_in_context,
    _convert_clause_link,
    _convert_auxiliary_verb,
    _convert_naming_verb,
    _move_adverb_after_object,
    _insert_missing_copula,
)
