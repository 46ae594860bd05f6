"""Objects that English requires, reorders or turns into possessives."""

from dataclasses import replace
from itertools import pairwise

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.pronouns import is_same_person
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.semantic_classes import SEMANTIC_CLASSES
from kriolu.engine.to_english.word_classes import BODY_NOUNS, DURATION_NOUNS, RECURRING_NOUNS
from kriolu.engine.to_english.words import (
    BOUNDARY,
    CLAUSE_OPENERS,
    OBJECT_PARTS,
    PREDICATE_STARTS,
    SPECIFIERS,
    VERBS,
    Category,
    Feature,
    Word,
)

TRANSITIVE_VERBS = frozenset(
    {"like", "love", "do", "solve", "fix", "believe", "find", "make", "bring", "deserve", "use", "need", "buy", "send"}
)
# The object pronoun of these verbs owns the noun after it.
DEPRIVING_VERBS = frozenset(
    {
        "steal",
        "rob",
        "break",
        "cut",
        "measure",
        "tear",
        "spoil",
        "damage",
        "hide",
        "lose",
        "pull out",
        "pull",
        "extract",
        "remove",
    }
)
# The verbs that take no indirect object without a preposition in English.
INDIRECT_OBJECT_PREPOSITIONS = {
    **dict.fromkeys(SEMANTIC_CLASSES["recipient_verb"], "to"),
    **dict.fromkeys(SEMANTIC_CLASSES["beneficiary_verb"], "for"),
}


@define_rule(Category.VERB, english={"want"})
def _complete_want(cursor: Cursor) -> Rewrite:
    """N kre ki bu ben -> I want you to come; si bu ka kre -> if you don't want to"""
    if cursor[1].is_a(Category.RELATIVE, Category.COMPLEMENTIZER) and cursor[2].is_a(Category.SUBJECT):
        return 2, [cursor[0], replace(convert_word(cursor[1], Category.PREPOSITION, "for"), lemma="pa")]
    has_fronted_object = any(word.is_a(Category.QUESTION, Category.RELATIVE) for word in cursor.words_before)
    is_final = cursor[1].is_a(Category.BOUNDARY) and not has_fronted_object and not cursor[-2].has(Feature.CONDITIONAL)
    return (1, [cursor[0], Word(Category.FIXED, "to")]) if is_final else None


@define_rule(Category.VERB, lemmas={"pidi"})
def _convert_request(cursor: Cursor) -> Rewrite:
    """pidi-m dinheru -> ask me for money; pidi más -> ask for more"""
    has_gap = cursor[1].is_a(Category.BOUNDARY) and cursor.find_previous(Category.RELATIVE, Category.QUESTION)
    if (cursor[1].english == "more" or has_gap) and cursor[0].english == "ask":
        return 1, [replace(cursor[0], english="ask for")]
    end = cursor.skip(1, Category.POSSESSIVE) + 1
    is_person = cursor[end - 1].is_a(Category.OBJECT, Category.NAME) or cursor[end - 1].has(Feature.PERSON)
    if not is_person or not cursor[end].is_a(Category.NOUN, Category.PRONOUN, *SPECIFIERS):
        return None
    return end, [replace(cursor[0], english="ask"), *cursor.list_words(1, end), Word(Category.FIXED, "for")]


@define_rule(Category.VERB, english=TRANSITIVE_VERBS)
def _complete_transitive_verb(cursor: Cursor) -> Rewrite:
    """N gosta (txeu) -> I like it (a lot)"""
    is_amount = cursor[1].english in ("a lot", "more", "so much") and cursor[0].english not in ("like", "love")
    has_fronted_object = (
        is_amount
        or cursor[-1 - cursor[-1].is_a(Category.SUBJECT)].lemma in ("pa", "di", "a")
        or any(
            word.is_a(Category.QUESTION)
            or (word.is_a(Category.RELATIVE) and not previous.is_a(Category.ADJECTIVE, Category.VERB))
            for previous, word in pairwise([BOUNDARY, *cursor.words_before])
        )
    )
    is_final = cursor[cursor.skip(1, Category.ADVERB)].is_a(Category.BOUNDARY, Category.SUBORDINATOR)
    return (1, [cursor[0], Word(Category.FIXED, "it")]) if is_final and not has_fronted_object else None


@define_rule(Category.VERB)
def _move_adverb_after_object(cursor: Cursor) -> Rewrite:
    """gosta txeu di pexi -> like fish a lot"""
    verb, adverb = cursor[0], cursor[1]
    if not adverb.is_a(Category.ADVERB) or adverb.has(Feature.PREVERBAL) or adverb.lemma.endswith(" di"):
        return None
    start = 3 if verb.lemma.endswith(f" {cursor[2].lemma}") and cursor[2].is_a(Category.PREPOSITION) else 2
    end = cursor.skip(start, *OBJECT_PARTS)
    is_whole_object = cursor[end].lemma not in ("di", "ki") and not cursor[end].is_a(*PREDICATE_STARTS)
    is_whole_object &= not any(word.english in RECURRING_NOUNS for word in cursor.list_words(start, end))
    if end == start or not is_whole_object or cursor[start].is_a(Category.NUMBER):
        return start, [verb, adverb]
    return end, [verb, *cursor.list_words(start, end), adverb]


@define_rule(Category.VERB, lemmas={"odja", "konxe"})
def _complete_reciprocal(cursor: Cursor) -> Rewrite:
    """nu ta odja manhan -> we will see each other tomorrow; nu konxe na festa -> we met at the party"""
    subject, following = cursor.find_previous(Category.SUBJECT), cursor[1]
    is_relativized = cursor.find_previous(Category.RELATIVE) and cursor[-3].english not in RECURRING_NOUNS
    has_object = is_relativized or not following.is_a(Category.BOUNDARY, Category.ADVERB, Category.PREPOSITION)
    if subject is None or not subject.has(Feature.PLURAL) or has_object:
        return None
    if cursor[0].lemma == "konxe" and cursor[-1] is subject and not following.has(Feature.DURATION):
        return 1, [convert_word(cursor[0], Category.VERB, "meet")]
    return (1, [cursor[0], Word(Category.PRONOUN, "each other")]) if subject.has(Feature.FIRST) else None


@define_rule(Category.VERB, english=DEPRIVING_VERBS)
def _convert_deprived_owner(cursor: Cursor) -> Rewrite:
    """furta-m (nha) kartera -> steal my wallet; tra-m un denti -> pull out one of my teeth"""
    owner, following = cursor[1], cursor[2]
    has_possessive = following.is_a(Category.POSSESSIVE) and is_same_person(owner, following)
    if owner.is_a(Category.OBJECT) and following.lemma == "un" and cursor[3].english in BODY_NOUNS:
        body_parts = [replace(owner, category=Category.POSSESSIVE), cursor[3].add_features(Feature.PLURAL)]
        return 4, [cursor[0], convert_word(following, Category.FIXED, "one of"), *body_parts]
    if not owner.is_a(Category.OBJECT) or not (has_possessive or following.is_a(Category.NOUN)):
        return None
    return 2 + has_possessive, [cursor[0], replace(owner, category=Category.POSSESSIVE)]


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


@define_rule(Category.VERB)
def _move_beneficiary(cursor: Cursor) -> Rewrite:
    """kenta-m kumida -> heat the food for me; splika-m kel-li -> explain this to me"""
    verb, pronoun = cursor[0], cursor[1]
    preposition = INDIRECT_OBJECT_PREPOSITIONS.get(verb.english)
    end = cursor.skip(2, *OBJECT_PARTS, Category.DEGREE)
    head = cursor[cursor.skip(2, *SPECIFIERS)]
    is_object = head.is_a(Category.NOUN, Category.PRONOUN) and head.english not in BODY_NOUNS | DURATION_NOUNS
    if (
        not preposition
        or not pronoun.is_a(Category.OBJECT)
        or not is_object
        or cursor[end].is_a(*PREDICATE_STARTS, Category.RELATIVE)
    ):
        return None
    if cursor[end].lemma == "di":
        end = cursor.skip(end + 1, *OBJECT_PARTS)
    recipient = [
        Word(Category.FIXED, preposition),
        replace(pronoun, category=Category.TONIC).add_features(Feature.PERSON),
    ]
    return end, [verb, *cursor.list_words(2, end), *recipient]


@define_rule(Category.VERB, lemmas={"konxe"})
def _convert_acquaintance(cursor: Cursor) -> Rewrite:
    """N nunka ka konxe-l -> I have never met him; Ana ku Rui konxe na skola -> Ana and Rui met at school"""
    clause = cursor.list_clause_before()
    is_event = any(word.english == "never" for word in clause) or (
        cursor[1].lemma == "na" and cursor[-1].is_a(Category.NOUN, Category.NAME)
    )
    is_event |= any(word.has(Feature.PAST) and word.is_a(Category.ADVERB) for word in cursor.words)
    head = cursor[cursor.skip(1, *SPECIFIERS)]
    is_person = head.is_a(Category.OBJECT) or head.has(Feature.PERSON)
    is_event |= (
        is_person
        and cursor[cursor.skip(1, *OBJECT_PARTS)].lemma == "na"
        and not any(word.is_a(Category.NEGATION) for word in clause)
    )
    governor = cursor[-1 - (cursor[-2].lemma == "pa")]
    is_infinitive = governor.is_a(Category.VERB, Category.PREPOSITION) and not governor.has(Feature.MODAL)
    is_place = head.is_a(Category.NOUN, Category.NAME) and not head.has(Feature.PERSON) and head.entry is not None
    english = "see" if is_place else "meet"
    return (1, [convert_word(cursor[0], Category.VERB, english)]) if is_event or is_infinitive else None


@define_rule(Category.VERB, lemmas={"falta"})
def _convert_lacking_person(cursor: Cursor) -> Rewrite:
    """falta-m dos dia -> I have two days left"""
    end = cursor.skip(2, *OBJECT_PARTS)
    if (
        not cursor[1].is_a(Category.OBJECT)
        or end == 2
        or cursor[-1].is_a(Category.NOUN, Category.SUBJECT, Category.MARKER, Category.NEGATION)
    ):
        return None
    subject = replace(cursor[1], category=Category.SUBJECT)
    verb = convert_word(
        cursor[0], Category.VERB, "have" if cursor[2].is_a(Category.NUMBER) else "need", Feature.STATIVE
    )
    return end, [
        subject,
        verb,
        *cursor.list_words(2, end),
        *([Word(Category.FIXED, "left")] if verb.english == "have" else []),
    ]


@define_rule(Category.DETERMINER, lemmas={"txeu"})
def _convert_stranded_quantifier(cursor: Cursor) -> Rewrite:
    """el ta papia txeu mas ... -> he talks a lot but ..."""
    is_stranded = cursor[1].is_a(*CLAUSE_OPENERS, Category.CONJUNCTION) and cursor[-1].is_a(*VERBS)
    return (1, [convert_word(cursor[0], Category.ADVERB, "a lot")]) if is_stranded else None


@define_rule(Category.OBJECT)
def _convert_double_pronoun(cursor: Cursor) -> Rewrite:
    """da-m el -> give it to me"""
    theme = {"he": "it", "they": "them"}.get(cursor[1].english)
    is_final = cursor[2].is_a(Category.BOUNDARY, Category.ADVERB) and not cursor[3].is_a(*PREDICATE_STARTS)
    if (
        not theme
        or not cursor[1].is_a(Category.TONIC, Category.SUBJECT)
        or not is_final
        or cursor[2].lemma in ("so", "me")
    ):
        return None
    recipient = replace(cursor[0], category=Category.TONIC).add_features(Feature.PERSON)
    return 2, [replace(cursor[1], category=Category.OBJECT, english=theme), Word(Category.FIXED, "to"), recipient]


@define_rule(english={"more"})
def _move_preverbal_superlative(cursor: Cursor) -> Rewrite:
    """kuza ki N más gosta -> the thing that I like most"""
    end = cursor.skip(1, Category.MARKER)
    if not cursor[end].is_a(Category.VERB) or not cursor[-1].is_a(Category.SUBJECT, Category.RELATIVE):
        return None
    return end + 1, [*cursor.list_words(1, end + 1), convert_word(cursor[0], Category.ADVERB, "most")]


@define_rule(Category.NOUN)
def _move_topic_object(cursor: Cursor) -> Rewrite:
    """dinheru N ka ten -> I don't have money"""
    end = cursor.skip(2, Category.NEGATION, Category.MARKER)
    is_topic = cursor.index == 0 and not cursor[0].has(Feature.PERSON) and cursor[0].english not in RECURRING_NOUNS
    lacks_object = cursor[end].english in TRANSITIVE_VERBS | {"have", "want", "eat", "drink"} and cursor[
        cursor.skip(end + 1, Category.ADVERB)
    ].is_a(Category.BOUNDARY)
    if not is_topic or not cursor[1].is_a(Category.SUBJECT) or not lacks_object:
        return None
    return end + 1, [*cursor.list_words(1, end + 1), cursor[0]]


@define_rule(Category.VERB, english={"run out", "die", "break down"})
def _drop_affected_pronoun(cursor: Cursor) -> Rewrite:
    """gas kaba-nu -> the gas ran out"""
    return (2, [merge_sources(cursor[0], cursor[1])]) if cursor[1].is_a(Category.OBJECT) else None


@define_rule(Category.VERB, english={"hide", "steal"})
def _convert_deprived_person(cursor: Cursor) -> Rewrite:
    """nada pa sukundi-u -> nothing to hide from you"""
    is_person = cursor[1].is_a(Category.OBJECT) and cursor[1].has(Feature.FIRST, Feature.SECOND)
    has_fronted_object = any(word.english in ("nothing", "something", "what", "thing") for word in cursor.words_before)
    if not is_person or not has_fronted_object or not cursor[2].is_a(Category.BOUNDARY):
        return None
    return 2, [cursor[0], Word(Category.FIXED, "from"), replace(cursor[1], category=Category.TONIC)]


OBJECT_RULES = (
    _move_topic_object,
    _complete_want,
    _convert_request,
    _complete_reciprocal,
    _convert_deprived_owner,
    _drop_affected_pronoun,
    _convert_deprived_person,
    _convert_reminder,
    _move_beneficiary,
    _convert_acquaintance,
    _convert_lacking_person,
    _convert_stranded_quantifier,
    _convert_double_pronoun,
    _move_preverbal_superlative,
    _complete_transitive_verb,
    _move_adverb_after_object,
)
