"""Objects that Kriolu omits and English requires."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.inflection import is_plural_noun
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule
from kriolu.engine.to_english.rules.spans import is_clause_start, skip_noun_phrase
from kriolu.engine.to_english.word_classes import RECURRING_NOUNS, SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import (
    PREDICATE_STARTS,
    VERBS,
    Category,
    Feature,
    Word,
)

TRANSITIVE_VERBS = SEMANTIC_CLASSES["clause_transitive_verb"] | SEMANTIC_CLASSES["object_requiring_verb"]
# Verbs that take "it" only when an earlier clause supplies an antecedent.
ANAPHORIC_VERBS = SEMANTIC_CLASSES["clause_anaphoric_verb"] | SEMANTIC_CLASSES["handling_verb"]
# Verbs whose missing object is a phrase earlier in the sentence.
OBJECT_GAP_VERBS = (
    TRANSITIVE_VERBS | ANAPHORIC_VERBS | SEMANTIC_CLASSES["placing_verb"] | SEMANTIC_CLASSES["clause_gap_verb"]
)
ADJUNCT_QUESTIONS = frozenset({"where", "why", "how", "when"})
PLACE_LINKS = frozenset({"na", "pa", "riba di", "baxu di", "dentu di", "tras di"})
AMOUNT_ADVERBS = frozenset({"a lot", "more", "so much", "a little", "a little more", "little", "less", "too much"})


def _find_antecedent(cursor: Cursor) -> Word | None:
    """Return the last inanimate noun of an earlier clause that no preposition governs."""
    for offset in range(-len(cursor.list_clause_before()) - 1, -cursor.index - 1, -1):
        word = cursor[offset]
        is_thing = word.is_a(Category.NOUN) and not word.has(Feature.PERSON, Feature.TIME)
        is_thing &= not (cursor[0].english in ("read", "see", "watch") and word.english in ("eye", "glasses", "head"))
        is_governed = cursor[offset - 1].is_a(Category.PREPOSITION)
        is_mass = word.has(Feature.MASS) or is_in_class(word, "mass_in_quantity", "never_counted")
        is_counted = cursor[offset - 1].english == "many" and not is_mass
        is_counted |= cursor[offset - 1].is_a(Category.NUMBER) and cursor[offset - 1].has(Feature.PLURAL)
        if is_thing and not is_governed and word.english not in RECURRING_NOUNS:
            return word.add_features(Feature.PLURAL) if is_counted else word
    return None


def _has_thing_subject(cursor: Cursor) -> bool:
    """A negated verb with no subject, as in "mas ka ta abri", is about an earlier thing."""
    clause = cursor.list_clause_before()
    if any(word.is_a(Category.SUBJECT) for word in clause):
        return False
    is_omitted = [word.lemma for word in clause] == ["ka", "ta"] and cursor[0].english in ("open", "close")
    return is_omitted or any(word.is_a(Category.NOUN) and not word.has(Feature.PERSON) for word in clause)


def _is_plural(word: Word) -> bool:
    return word.has(Feature.PLURAL) or is_plural_noun(word.english) or is_in_class(word, "paired", "usually_plural")


def create_theme_pronoun(cursor: Cursor) -> Word:
    """Return "it" or "them" for the omitted theme of the verb at the cursor."""
    return Word(Category.OBJECT, _create_object_pronoun(cursor[0], _find_antecedent(cursor)).english)


def _create_object_pronoun(verb: Word, antecedent: Word | None) -> Word:
    """The pronoun is fixed text, so that it is no antecedent, unless a particle of `verb` must follow it."""
    is_plural = antecedent is not None and _is_plural(antecedent)
    return Word(Category.OBJECT if " " in verb.english else Category.FIXED, "them" if is_plural else "it")


def has_object_gap(cursor: Cursor) -> bool:
    """Return whether a relative pronoun or a question word may be the object of the verb at the cursor."""
    for offset in range(-1, -cursor.index - 1, -1):
        word, previous = cursor[offset], cursor[offset - 1]
        if word.is_a(Category.BOUNDARY) or word.english == "whoever":
            return False
        is_adjunct = word.english in ADJUNCT_QUESTIONS and previous.is_a(Category.BOUNDARY)
        is_adjunct |= word.is_a(Category.QUESTION) and previous.lemma in ("na", "ku", "pa") and word.lemma != "kel ki"
        is_asked_agent = word.english == "who" and cursor[offset + 1].is_a(*PREDICATE_STARTS)
        if is_adjunct or (is_asked_agent and offset >= -3):
            return False
        if word.is_a(Category.QUESTION) or (
            word.english.endswith("more") and cursor[offset + 1].is_a(Category.SUBJECT)
        ):
            return True
        if word.is_a(Category.RELATIVE) and previous.english != "where":
            modified = cursor[offset - 2 - (cursor[offset - 2].lemma == "mas")]
            is_predicate = previous.is_a(Category.ADJECTIVE) and not modified.is_a(Category.NOUN)
            is_predicate &= not (cursor[offset - 2].lemma == "mas" and modified.lemma == "kel")
            is_agent = previous.has(Feature.PERSON) or previous.is_a(Category.TONIC) or previous.english == "someone"
            is_subject = cursor[offset + 1].is_a(*PREDICATE_STARTS) and (is_agent or is_in_class(previous, "livestock"))
            if not (is_predicate or is_subject or (previous.is_a(Category.VERB) and " " not in previous.lemma)):
                return True
    return False


def _is_infinitive_relative(cursor: Cursor) -> bool:
    """un kuza pa (N) faze -> something to do; the verb at the cursor has the word before "pa" as its object"""
    link = -2 if cursor[-1].is_a(Category.SUBJECT, Category.NOUN) else -1
    link -= cursor[link].is_a(Category.POSSESSIVE)
    antecedent = cursor[link - 1]
    is_modifier = cursor[link - 2].lemma == "di" and cursor[link - 3].is_a(Category.NOUN)
    is_person = antecedent.has(Feature.PERSON) and not (is_modifier and antecedent.is_a(Category.NOUN))
    is_clause = antecedent.is_a(Category.OBJECT) or antecedent.english == "want" or is_person
    return cursor[link].lemma in ("pa", "di", "a") and (antecedent.is_a(Category.TONIC) or not is_clause)


def lacks_theme(cursor: Cursor) -> bool:
    """manda-m (ti dumingu) -> send it to me; the verb at the cursor has only a recipient"""
    following = cursor[cursor.skip(2, Category.ADVERB)]
    is_final = following.is_a(Category.BOUNDARY, Category.SUBORDINATOR) or following.english == "or"
    if cursor[0].english in ("send", "bring"):
        is_final |= following.lemma in ("ti", "antis di")
        is_final &= not (cursor[1].is_a(Category.TONIC) or cursor[2].has(Feature.PLACE) or "back" in cursor[2].english)
    is_passenger = cursor[-1].lemma.endswith(("ki", "antis di")) or (cursor[1].english == "we" and cursor.index > 0)
    is_passenger |= cursor[-1].is_a(Category.NAME) or any(word.english in ("take", "who") for word in cursor.words)
    is_final &= not (cursor[0].english == "bring" and is_passenger and _find_antecedent(cursor) is None)
    return is_final and not has_object_gap(cursor) and not _is_infinitive_relative(cursor)


@define_rule(Category.VERB, english={"want"})
def _complete_want(cursor: Cursor) -> Rewrite:
    """N kre ki bu ben -> I want you to come; si bu ka kre -> if you don't want to"""
    if cursor[1].is_a(Category.RELATIVE, Category.COMPLEMENTIZER) and cursor[2].is_a(Category.SUBJECT):
        return 2, [cursor[0], replace(convert_word(cursor[1], Category.PREPOSITION, "for"), lemma="pa")]
    opener = cursor.find_previous(Category.QUESTION, Category.RELATIVE, Category.BOUNDARY)
    has_fronted_object = opener is not None and not opener.is_a(Category.BOUNDARY)
    is_condition = cursor[-2].has(Feature.CONDITIONAL) and not any(
        word.english == "ask" for word in cursor.words_before
    )
    is_final = cursor[1].is_a(Category.BOUNDARY) and not has_fronted_object and not is_condition
    is_final &= cursor[-2].english not in ("wherever", "whenever", "when", "as", "more", "the more")
    antecedent = _find_antecedent(cursor)
    is_offer = antecedent is not None and cursor.has_question_mark and cursor[-2].english == ","
    if is_final and is_offer and antecedent and is_in_class(antecedent, "food", "drink"):
        return 1, [cursor[0], Word(Category.FIXED, "some")]
    is_offer &= any(word.english in ("have", "buy", "make", "bring", "be left") for word in cursor.words_before)
    if is_final and is_offer:
        return 1, [cursor[0], _create_object_pronoun(cursor[0], antecedent)]
    return (1, [cursor[0], Word(Category.FIXED, "to")]) if is_final else None


def _precedes_final_adjunct(cursor: Cursor) -> bool:
    """manda dirétu pa mamá -> send it straight to Mom; no object follows the prepositional phrase"""
    link = cursor.skip(1, Category.ADVERB, Category.ADJECTIVE)
    end = cursor.skip(skip_noun_phrase(cursor, link + 1), Category.ADVERB)
    is_adjunct = cursor[link].lemma in ("na", "pa", "pur", "a") and cursor[link].is_a(Category.PREPOSITION)
    is_adjunct &= cursor[1].english not in ("even", "another") and end > link + 1
    return is_adjunct and cursor[end].is_a(Category.BOUNDARY, Category.SUBORDINATOR, Category.CONJUNCTION)


@define_rule(Category.VERB, english=TRANSITIVE_VERBS | ANAPHORIC_VERBS | {"say", "forget", "speak"})
def _complete_transitive_verb(cursor: Cursor) -> Rewrite:
    """N gosta (txeu) -> I like it (a lot); dexa losa, N ta laba -> leave the dishes, I will wash them"""
    verb = cursor[0]
    is_final = cursor[cursor.skip(1, Category.ADVERB, Category.DEGREE)].is_a(Category.BOUNDARY, Category.SUBORDINATOR)
    is_final |= cursor[1].english == "and" and cursor[2].is_a(Category.SUBJECT)
    is_final |= cursor[1].english == "or" and cursor[2].english in ("no", "not")
    is_final |= verb.english in ("like", "love") and cursor[1].english == "so much" and cursor[2].lemma == "ki"
    is_final |= verb.english == "mix" and cursor[1].lemma in ("ku", "na")
    is_final |= verb.english == "like" and cursor[1].is_a(Category.SUBJECT)
    is_final |= is_in_class(verb, "clause_strictly_transitive_verb") and _precedes_final_adjunct(cursor)
    is_final |= verb.english == "sell" and cursor[1].lemma == "na" and "and" in (cursor[-2].english, cursor[-3].english)
    is_amount = cursor[1].english in AMOUNT_ADVERBS and verb.english not in ("like", "love")
    is_amount &= not (verb.english == "do" and cursor[1].english == "more" and cursor[-2].is_a(Category.NEGATION))
    is_final |= cursor[1].is_a(Category.ADVERB) and cursor[2].is_a(Category.CONJUNCTION)
    is_final &= not (verb.english == "do" and cursor[1].english in ("as", "well")) and cursor[1].english != "how"
    is_final &= not any(word.english.endswith("than") for word in cursor.list_words(-3, 0))
    is_generic = verb.english in ("buy", "sell") and any(
        word.english == "nobody" for word in cursor.list_clause_before()
    )
    is_generic &= cursor[-1 - len(cursor.list_clause_before())].english != "because"
    if not is_final or is_generic or is_amount or _is_infinitive_relative(cursor) or has_object_gap(cursor):
        return None
    antecedent = _find_antecedent(cursor)
    match verb.english:
        case "read" | "see" if cursor[-1].is_a(Category.SUBJECT) or cursor[-1].has(Feature.PERFECT, Feature.PERSON):
            needs_object = True
        case "speak":
            needs_object = cursor[1].english != "slowly" and any(
                word.english in ("Kriolu", "English", "Portuguese", "French") for word in cursor.words_before
            )
        case "see" | "read" if cursor[1].english == "well" or cursor[-1].english in ("can", "know"):
            needs_object = False
        case "turn on" | "turn off" if cursor[-2].is_a(Category.NEGATION) and not cursor[-3].has(
            Feature.FIRST, Feature.SECOND, Feature.PERSON
        ):
            needs_object = False
        case "see" if any(word.english == "believe" for word in cursor.words_before):
            needs_object = True
        case "give back" | "show" | "mix" | "try" if cursor[-1].english != "it" and verb.lemma != "tenta":
            needs_object = True
        case "say":
            needs_object = cursor[1].english == "again" or cursor[-1].english == "how to"
        case "forget":
            needs_object = cursor[-1].is_a(Category.BOUNDARY) and cursor[1].is_a(Category.BOUNDARY)
        case _:
            has_thing_subject = _has_thing_subject(cursor)
            is_anaphoric = antecedent is not None and not has_thing_subject and cursor[1].english != "if"
            is_third_person = any(word.english in ("he", "they") for word in cursor.list_clause_before())
            is_anaphoric &= verb.lemma != "tenta" and not (
                is_third_person and verb.english in ("open", "close", "lock", "charge")
            )
            is_understood = cursor.index == 0 or cursor[-1].has(Feature.PERFECT)
            is_understood |= any(word.source == "-l" for word in cursor.words_before)
            is_anaphoric |= is_understood and not has_thing_subject and is_in_class(verb, "clause_handling_verb")
            is_intransitive = has_thing_subject and is_in_class(verb, "clause_ergative_verb")
            needs_object = (verb.english in TRANSITIVE_VERBS and not is_intransitive) or is_anaphoric
    return (1, [verb, _create_object_pronoun(verb, antecedent)]) if needs_object else None


@define_rule(Category.VERB, english=SEMANTIC_CLASSES["placing_verb"])
def _complete_placed_object(cursor: Cursor) -> Rewrite:
    """N dexa na karu -> I left it in the car; undi ki bu poi? -> where did you put it?"""
    verb, link = cursor[0], cursor[1]
    has_place = link.lemma in ("li", "la") or link.english == "at home"
    has_place |= link.is_a(Category.PREPOSITION) and link.lemma in PLACE_LINKS
    has_place &= link.lemma == "dentu di" or not cursor[2].is_a(Category.TONIC)
    end = skip_noun_phrase(cursor, 2) if link.is_a(Category.PREPOSITION) else 2
    is_placed = has_place and cursor[end].is_a(Category.BOUNDARY, Category.SUBORDINATOR, Category.CONJUNCTION)
    is_final = link.is_a(Category.BOUNDARY) and verb.lemma in ("po", "poi", "leba", "guarda", "dexa")
    is_final |= link.is_a(Category.BOUNDARY) and cursor.words[0].english in ("who", "why") and verb.english != "forget"
    if not (is_placed or is_final) or _has_thing_subject(cursor) or " " in verb.source or has_object_gap(cursor):
        return None
    is_intransitive = verb.english == "leave" and verb.lemma != "dexa"
    is_intransitive |= verb.english in ("break", "hide") and cursor[-1].english != "who"
    is_activity = verb.english in ("buy", "sell", "see") and cursor[-1].is_a(Category.MARKER, *VERBS) and is_placed
    if is_intransitive or is_activity or any(word.is_a(Category.PREPOSITION) for word in cursor.list_words(-2, 0)):
        return None
    return 1, [verb, _create_object_pronoun(verb, _find_antecedent(cursor))]


@define_rule(Category.VERB, english={"put", "have", "open", "close"})
def _complete_understood_object(cursor: Cursor) -> Rewrite:
    """N ta po na bolsa -> I will put it in the bag; si bu tene -> if you have any; ben abri -> come open it"""
    if cursor.find_previous(Category.RELATIVE, Category.QUESTION):
        return None
    if cursor[0].english == "have":
        has_place = cursor[1].lemma == "na" and cursor[skip_noun_phrase(cursor, 2)].is_a(Category.BOUNDARY)
        if cursor[-1].english == "still" and (has_place or cursor[1].is_a(Category.BOUNDARY, Category.ADVERB)):
            is_final = has_place or cursor[cursor.skip(1, Category.ADVERB)].is_a(Category.BOUNDARY)
            is_final &= cursor[1].english not in AMOUNT_ADVERBS
            return (1, [cursor[0], Word(Category.FIXED, "some")]) if is_final else None
        is_reported = cursor[-3].is_a(Category.COMPLEMENTIZER) or cursor[-3].has(Feature.CONDITIONAL)
        is_lack = cursor[-1].is_a(Category.NEGATION) and (is_reported or _find_antecedent(cursor) is not None)
        is_lack |= (
            cursor[-1].is_a(Category.NEGATION)
            and cursor[-2].is_a(Category.SUBJECT)
            and cursor[-3].is_a(Category.BOUNDARY, Category.CONJUNCTION)
        )
        is_asked = cursor[-1].is_a(Category.SUBJECT) and cursor[1].english == "?"
        is_asked |= cursor[-1].has(Feature.CONDITIONAL)
        lacks_object = (cursor[-2].has(Feature.CONDITIONAL) or is_lack or is_asked) and cursor[1].is_a(
            Category.BOUNDARY
        )
        return (1, [cursor[0], Word(Category.FIXED, "any")]) if lacks_object else None
    if cursor[0].english == "put":
        lacks_object = (
            cursor[-1].lemma != "pa"
            and cursor[1].lemma == "na"
            and cursor[skip_noun_phrase(cursor, 2)].is_a(Category.BOUNDARY, Category.SUBORDINATOR, Category.CONJUNCTION)
        )
    else:
        is_request = cursor[-1].english in ("come", "go") and is_clause_start(cursor, -1)
        lacks_object = is_request and cursor[1].is_a(Category.BOUNDARY)
        has_beneficiary = cursor[1].is_a(Category.OBJECT) and cursor[1].has(Feature.FIRST)
        is_door_request = is_request or is_clause_start(cursor) or cursor.has_question_mark
        is_door_request |= cursor[0].english == "open"
        if has_beneficiary and is_door_request and cursor[2].is_a(Category.BOUNDARY):
            return 2, [cursor[0], Word(Category.FIXED, "the door for"), replace(cursor[1], category=Category.TONIC)]
    nouns = [word for word in cursor.words_before if word.is_a(Category.NOUN, Category.DETERMINER)]
    antecedent = next(filter(_is_plural, nouns), None)
    return (1, [cursor[0], _create_object_pronoun(cursor[0], antecedent)]) if lacks_object else None


@define_rule(Category.VERB, english={"spend", "eat", "drink", "use", "pay", "take", "carry", "leave"})
def _complete_universal_object(cursor: Cursor) -> Rewrite:
    """gasta tudu di un bês -> spend it all at once; dexa tudu linpu -> leave everything clean"""
    if cursor[1].english == "all at once":
        return 1, [cursor[0], Word(Category.FIXED, "it")]
    has_result = cursor[2].is_a(Category.ADJECTIVE) and not cursor[3].is_a(Category.NOUN)
    if cursor[1].english != "all" or not has_result:
        return None
    return 2, [cursor[0], convert_word(cursor[1], Category.FIXED, "everything")]


OMITTED_OBJECT_RULES = (
    _complete_universal_object,
    _complete_understood_object,
    _complete_want,
    _complete_transitive_verb,
    _complete_placed_object,
)
