"""Objects that English reorders or introduces differently."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.nouns.pronouns import get_reflexive_form
from kriolu.engine.to_english.rules.omitted_objects import OBJECT_GAP_VERBS, OMITTED_OBJECT_RULES, has_object_gap
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.spans import is_clause_start, skip_noun_phrase
from kriolu.engine.to_english.word_classes import RECURRING_NOUNS, SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    OBJECT_PARTS,
    PREDICATE_STARTS,
    SPECIFIERS,
    VERBS,
    Category,
    Feature,
    Word,
)

OBJECTLESS_PHRASES = {
    "thank": "say thank you",
    "let know": "let them know",
    "think": "think about it",
    "say": "say so",
    "know": "know it",
    "lean": "lean on it",
    "step": "step on it",
}


@define_rule(Category.VERB, lemmas={"pidi"})
def _convert_request(cursor: Cursor) -> Rewrite:
    """pidi-m dinheru -> ask me for money; pidi más -> ask for more"""
    if cursor[-1].lemma == "sen" and cursor[1].is_a(Category.BOUNDARY):
        return 1, [replace(cursor[0], english="ask")]
    has_gap = cursor[1].is_a(Category.BOUNDARY) and cursor.find_previous(Category.RELATIVE, Category.QUESTION)
    if (cursor[1].english in ("more", "another") or has_gap) and cursor[0].english == "ask":
        return 1, [replace(cursor[0], english="ask for")]
    has_fronted_theme = cursor.find_previous(Category.RELATIVE, Category.QUESTION) is not None
    has_fronted_theme &= any(word.is_a(Category.NOUN) and not word.has(Feature.PERSON) for word in cursor.words_before)
    has_fronted_theme &= cursor[-1].lemma != "sen" and all(word.lemma != "bes" for word in cursor.words_before)
    has_fronted_theme |= cursor[-2].lemma == "kel ki"
    if has_fronted_theme and cursor[1].is_a(Category.OBJECT) and cursor[2].is_a(Category.BOUNDARY, Category.COPULA):
        return 2, [replace(cursor[0], english="ask"), cursor[1], Word(Category.FIXED, "for")]
    end = cursor.skip(1, Category.POSSESSIVE, Category.DETERMINER) + 1
    is_person = cursor[end - 1].is_a(Category.OBJECT, Category.NAME) or cursor[end - 1].has(Feature.PERSON)
    is_person |= cursor[end - 1].english == "family"
    is_person |= cursor[end].lemma == "un" and is_in_class(cursor[end - 1], "governing_body", "institution")
    if not is_person or not cursor[end].is_a(Category.NOUN, Category.PRONOUN, *SPECIFIERS):
        return None
    return end, [replace(cursor[0], english="ask"), *cursor.list_words(1, end), Word(Category.FIXED, "for")]


@define_rule(Category.VERB)
def _move_adverb_after_object(cursor: Cursor) -> Rewrite:
    """gosta txeu di pexi -> like fish a lot"""
    verb, adverb = cursor[0], cursor[1]
    if not adverb.is_a(Category.ADVERB) or adverb.has(Feature.PREVERBAL) or adverb.lemma.endswith(" di"):
        return None
    if adverb.english == "a lot" and cursor[2].english == "less":
        return 2, [verb, convert_word(adverb, Category.FIXED, "much")]
    if adverb.english in ("almost", "at least") or (adverb.lemma == "tudu" and cursor[2].is_a(Category.ADJECTIVE)):
        return None
    start = 3 if verb.lemma.endswith(f" {cursor[2].lemma}") and cursor[2].is_a(Category.PREPOSITION) else 2
    end = max(
        cursor.skip(start, *OBJECT_PARTS), skip_noun_phrase(cursor, start) if cursor[start].is_a(*OBJECT_PARTS) else 0
    )
    if adverb.english == "a lot" and verb.english in ("like", "love") and cursor[end].lemma == "ki" and end > start:
        return start, [convert_word(adverb, Category.ADVERB, "really", Feature.PREVERBAL), verb]
    is_whole_object = cursor[end].lemma not in ("di", "ki") and not cursor[end].is_a(*PREDICATE_STARTS)
    is_whole_object |= (cursor[start].is_a(Category.TONIC) or adverb.english == "so much") and cursor[end].lemma == "ki"
    is_whole_object &= adverb.english != "even" and not any(
        word.english in RECURRING_NOUNS for word in cursor.list_words(start, end)
    )
    is_whole_object &= not all(word.is_a(Category.ADJECTIVE) for word in cursor.list_words(start, end))
    is_whole_object &= cursor[end - 1].english not in ("term", "semester")
    if end == start or not is_whole_object or cursor[start].is_a(Category.NUMBER):
        return start, [verb, adverb]
    theme = cursor.list_words(start, end)
    if adverb.english == "so much" and cursor[end].lemma == "ki" and theme[0].is_a(Category.NOUN):
        theme[0] = theme[0].add_features(Feature.DEFINITE)
    return end, [verb, *theme, adverb]


@define_rule(Category.VERB, lemmas={"odja", "torna odja", "konxe"})
def _complete_reciprocal(cursor: Cursor) -> Rewrite:
    """nu ta odja manhan -> we will see each other tomorrow; nu konxe na festa -> we met at the party"""
    subject, following = cursor.find_previous(Category.SUBJECT), cursor[1 + (cursor[1].lemma == "so")]
    is_relativized = cursor.find_previous(Category.RELATIVE) and cursor[-3].english not in RECURRING_NOUNS
    has_object = is_relativized or not following.is_a(Category.BOUNDARY, Category.ADVERB, Category.PREPOSITION)
    has_object = has_object or any(word.is_a(Category.COMPLEMENTIZER) for word in cursor.list_clause_after())
    if subject is None or not subject.has(Feature.PLURAL) or has_object:
        return None
    if cursor[0].lemma == "konxe" and cursor[-1] is subject and not following.has(Feature.DURATION):
        return 1, [convert_word(cursor[0], Category.VERB, "meet")]
    is_deferred = cursor[-1].lemma == "al" or (cursor[-1].lemma == "ta" and cursor[-3].english == "then")
    if not subject.has(Feature.FIRST) or (is_deferred and following.is_a(Category.BOUNDARY)):
        return None
    if cursor[0].english == "see again":
        return 1, [replace(cursor[0], english="see each other again")]
    return 1, [cursor[0], Word(Category.PRONOUN, "each other")]


@define_rule(Category.VERB, english={"remember", "remind"})
def _convert_reminder(cursor: Cursor) -> Rewrite:
    """lenbra-m nha téra -> remind me of my country"""
    if cursor[0].english == "remind" and cursor[1].lemma == "di":
        return 2, [merge_sources(replace(cursor[0], english="remember"), cursor[1])]
    end = cursor.skip(2, Category.FIXED, Category.PREPOSITION)
    if not cursor[1].is_a(Category.OBJECT) or not cursor[end].is_a(*OBJECT_PARTS, Category.VERB):
        return None
    link = Word(Category.PREPOSITION, "for", "pa") if cursor[end].is_a(Category.VERB) else Word(Category.FIXED, "of")
    return end, [replace(cursor[0], english="remind"), cursor[1], link]


@define_rule(Category.VERB, lemmas={"konxe"})
def _convert_acquaintance(cursor: Cursor) -> Rewrite:
    """N nunka ka konxe-l -> I have never met him; Ana ku Rui konxe na skola -> Ana and Rui met at school"""
    clause = cursor.list_clause_before()
    is_event = any(word.english == "never" for word in clause) or (
        cursor[1].lemma == "na" and cursor[-1].is_a(Category.NOUN, Category.NAME)
    )
    is_event |= any(word.has(Feature.PAST) and word.is_a(Category.ADVERB) for word in cursor.words)
    head = cursor[cursor.skip(1, *SPECIFIERS)]
    is_person = head.is_a(Category.OBJECT) or (head.has(Feature.PERSON) and head.english != "everyone")
    is_event |= (
        is_person
        and cursor[cursor.skip(1, *OBJECT_PARTS)].lemma == "na"
        and not any(word.is_a(Category.NEGATION) or word.english == "everyone" for word in clause)
    )
    governor = cursor[-1 - (cursor[-2].lemma == "pa")]
    is_infinitive = governor.is_a(Category.VERB, Category.PREPOSITION) and not governor.has(Feature.MODAL)
    is_place = head.is_a(Category.NOUN, Category.NAME) and not head.has(Feature.PERSON) and head.entry is not None
    is_place &= head.english not in ("family", "people", "team", "group")
    if cursor[-1].lemma == "sen" or any(word.lemma.startswith("desdi") for word in cursor.words_after):
        return None
    english = "see" if is_place else "meet"
    return (1, [convert_word(cursor[0], Category.VERB, english)]) if is_event or is_infinitive else None


@define_rule(Category.DETERMINER, lemmas={"txeu"})
def _convert_stranded_quantifier(cursor: Cursor) -> Rewrite:
    """el ta papia txeu mas ... -> he talks a lot but ..."""
    is_stranded = cursor[1].is_a(*CLAUSE_OPENERS, Category.CONJUNCTION) and cursor[-1].is_a(*VERBS)
    return (1, [convert_word(cursor[0], Category.ADVERB, "a lot")]) if is_stranded else None


@define_rule(english={"more"})
def _move_preverbal_superlative(cursor: Cursor) -> Rewrite:
    """kuza ki N más gosta -> the thing that I like most"""
    end = cursor.skip(1, Category.SUBJECT, Category.MARKER)
    if not cursor[end].is_a(Category.VERB) or not cursor[-1].is_a(
        Category.SUBJECT, Category.RELATIVE, Category.QUESTION
    ):
        return None
    return end + 1, [*cursor.list_words(1, end + 1), convert_word(cursor[0], Category.ADVERB, "most")]


@define_rule(Category.NOUN, Category.PRONOUN, Category.DETERMINER, Category.POSSESSIVE)
def _move_topic_object(cursor: Cursor) -> Rewrite:
    """dinheru N ka ten -> I don't have money; kel-la N ta faze manhan -> I will do that tomorrow"""
    start = skip_noun_phrase(cursor, 0)
    if not cursor[-1].is_a(Category.BOUNDARY) or not cursor[start].is_a(Category.SUBJECT):
        return None
    topic = cursor.list_words(0, start)
    end = cursor.skip(start + 1, Category.ADVERB, Category.NEGATION, Category.MARKER)
    end += cursor[end].has(Feature.MODAL)
    following = cursor[cursor.skip(end + 1, Category.ADVERB)]
    lacks_object = following.is_a(Category.BOUNDARY, Category.SUBORDINATOR) or following.lemma in ("na", "pa")
    is_adjunct = any(word.has(Feature.PERSON, Feature.TIME) or word.english in RECURRING_NOUNS for word in topic)
    if is_adjunct or not lacks_object or cursor[end].english not in OBJECT_GAP_VERBS:
        return None
    return end + 1, [*cursor.list_words(start, end + 1), *topic]


@define_rule(Category.VERB, english=SEMANTIC_CLASSES["clause_separable_verb"])
def _move_particle_after_object(cursor: Cursor) -> Rewrite:
    """rezolve kel-li -> sort this out; torna poi leti na jelera -> put the milk back in the fridge"""
    stem, _, particle = cursor[0].english.partition(" ")
    end = skip_noun_phrase(cursor, 1)
    is_light = cursor[1].is_a(Category.PRONOUN) and cursor[1].english in ("this", "that")
    is_light |= cursor[1].is_a(Category.NAME) and cursor[2].lemma == "di"
    end = 2 if is_light else end
    has_destination = particle == "back" and end > 1 and cursor[end].is_a(Category.PREPOSITION)
    if not (is_light or has_destination) or cursor[end].is_a(Category.RELATIVE):
        return None
    return end, [replace(cursor[0], english=stem), *cursor.list_words(1, end), Word(Category.FIXED, particle)]


@define_rule(Category.VERB, english=SEMANTIC_CLASSES["clause_resultative_verb"])
def _separate_object_predicate(cursor: Cursor) -> Rewrite:
    """dexa pórta di karu abertu -> leave the car door open; an empty word ends the noun phrase"""
    verb = cursor[0]
    end = skip_noun_phrase(cursor, 1)
    end -= cursor[end - 1].is_a(Category.ADJECTIVE)
    adjective = cursor[cursor.skip(end, Category.DEGREE)]
    if not cursor[end - 1].is_a(Category.NOUN) or not adjective.is_a(Category.ADJECTIVE) or cursor[1].lemma == "un":
        return None
    is_result = is_in_class(adjective, "clause_result_adjective") and (
        cursor[end + 1].lemma != "na" or verb.english == "leave"
    )
    match verb.english:
        case "make" | "put":
            is_result = verb.lemma in ("po", "poi") and cursor[end].is_a(Category.DEGREE)
            verb = replace(verb, english="put" if adjective.lemma in ("pertu", "lonji", "baxu") else "make")
        case "find":
            is_result |= cursor[end].is_a(Category.DEGREE) and cursor[1].is_a(Category.DETERMINER, Category.POSSESSIVE)
        case "keep":
            is_result &= not any(word.english == "where" for word in cursor.words_before)
        case "cut":
            is_result = adjective.english in ("thin", "thick", "short", "small")
        case "write" | "spell":
            is_result = adjective.english == "wrong"
        case "see" | "want" | "like" | "prefer":
            is_result &= cursor[1].is_a(Category.POSSESSIVE) and adjective.english != "small"
        case "get" | "arrive" | "come back":
            is_result &= cursor[1].english == "home"
    return (end, [verb, *cursor.list_words(1, end), Word(Category.FIXED, "")]) if is_result else None


@define_rule(Category.TONIC, english={"you"})
def _convert_commanded_reflexive(cursor: Cursor) -> Rewrite:
    """kuida di bo -> take care of yourself"""
    is_command = cursor[-1].english in ("take care of", "look after", "think about") and is_clause_start(cursor, -1)
    has_subject = cursor.find_previous(Category.SUBJECT, Category.RELATIVE, Category.QUESTION) is not None
    if not is_command or has_subject or any(word.is_a(Category.COPULA) for word in cursor.words_after):
        return None
    return 1, [convert_word(cursor[0], Category.PRONOUN, get_reflexive_form(cursor[0]))]


@define_rule(Category.VERB, english=OBJECTLESS_PHRASES)
def _complete_objectless_phrase(cursor: Cursor) -> Rewrite:
    """txoma pa gradise -> call to say thank you; ka bu nkosta -> don't lean on it"""
    verb, is_marked = cursor[0], cursor[-1].has(Feature.IMPERFECTIVE)
    end = 1 + (verb.english == "thank" and cursor[1].english == "a lot")
    if not cursor[end].is_a(Category.BOUNDARY, Category.CONJUNCTION, Category.SUBORDINATOR) or has_object_gap(cursor):
        return None
    is_negated = cursor[-1 - is_marked].is_a(Category.NEGATION)
    is_compared = any(word.english.endswith(("than", "as", "like")) for word in cursor.words_before)
    match verb.english:
        case "say":
            is_needed = is_negated and any(word.english == "," for word in cursor.words)
        case "think":
            is_needed = (is_marked or cursor[-1].english == "go") and not (is_negated or is_compared)
        case "know":
            is_needed = (verb.has(Feature.PAST) and cursor.index == 1) or cursor[-2].english == "and"
        case "lean" | "step":
            is_needed = any(word.is_a(Category.NOUN) for word in cursor.words_before) and cursor[1].is_a(
                Category.BOUNDARY
            )
        case _:
            is_needed = cursor[-1].lemma != "sen"
    english = OBJECTLESS_PHRASES[verb.english]
    if verb.english == "thank" and is_marked:
        english = "be very grateful" if end > 1 else "be grateful"
    return (end, [merge_sources(replace(verb, english=english), *cursor.list_words(1, end))]) if is_needed else None


OBJECT_RULES = (
    _convert_commanded_reflexive,
    _move_particle_after_object,
    _separate_object_predicate,
    _move_topic_object,
    _convert_request,
    _complete_reciprocal,
    _convert_reminder,
    _convert_acquaintance,
    _convert_stranded_quantifier,
    _move_preverbal_superlative,
    _complete_objectless_phrase,
    *OMITTED_OBJECT_RULES,
    _move_adverb_after_object,
)
