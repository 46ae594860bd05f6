"""Object pronouns that name a recipient or a beneficiary."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.omitted_objects import AMOUNT_ADVERBS, create_theme_pronoun, lacks_theme
from kriolu.engine.to_english.rules.owners import OWNER_RULES, create_oblique
from kriolu.engine.to_english.rules.rewriting import Rewrite, define_rule, merge_sources
from kriolu.engine.to_english.rules.spans import skip_noun_phrase
from kriolu.engine.to_english.word_classes import (
    BODY_NOUNS,
    DURATION_NOUNS,
    RECURRING_NOUNS,
    SEMANTIC_CLASSES,
    is_in_class,
)
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    OBJECT_PARTS,
    PREDICATE_STARTS,
    SPECIFIERS,
    Category,
    Feature,
    Word,
)

# The verbs that take no indirect object without a preposition in English.
INDIRECT_OBJECT_PREPOSITIONS = {
    **dict.fromkeys(SEMANTIC_CLASSES["recipient_verb"], "to"),
    **dict.fromkeys(SEMANTIC_CLASSES["beneficiary_verb"], "for"),
}
NOUN_RECIPIENT_PREPOSITIONS = {
    **dict.fromkeys(SEMANTIC_CLASSES["recipient_verb"] | {"give back"}, "to"),
    **dict.fromkeys(("hide", "steal"), "from"),
}
CREATION_VERBS = frozenset({"buy", "make", "do", "write", "save"})


@define_rule(Category.VERB, english={"give", "take", "bring"})
def _mark_purpose_recipient(cursor: Cursor) -> Rewrite:
    """N kunpra flor pa leva nha mai -> I bought flowers to take to my mother"""
    link, end = -1 - cursor[-1].is_a(Category.SUBJECT), skip_noun_phrase(cursor, 1)
    theme = cursor[link - 1 - cursor[link - 1].is_a(Category.ADJECTIVE)]
    is_recipient = cursor[1].is_a(Category.POSSESSIVE) and cursor[end - 1].has(Feature.PERSON)
    if cursor[link].lemma != "pa" or not is_recipient or not cursor[end].is_a(Category.BOUNDARY):
        return None
    is_theme = theme.is_a(Category.NOUN) and not theme.has(Feature.PERSON, Feature.TIME)
    if cursor[0].english != "give":
        is_theme &= is_in_class(theme, "food", "fruit", "drink", "clothing", "gift_noun")
    subjects = [word.english for word in cursor.words_before if word.is_a(Category.SUBJECT)]
    is_controlled = link == -1 or subjects[-2:] == [cursor[-1].english] * 2
    return (1, [cursor[0], Word(Category.FIXED, "to")]) if is_theme and is_controlled else None


@define_rule(Category.VERB, english={"give", "send", "show", "introduce"})
def _front_pronoun_theme(cursor: Cursor) -> Rewrite:
    """da mininus el -> give it to the children; pa N da nha xéfi -> so that I can give it to my boss"""
    end = skip_noun_phrase(cursor, 1)
    recipient = cursor.list_words(1, end)
    if not recipient or recipient[0].is_a(Category.OBJECT):
        return None
    is_person = recipient[-1].has(Feature.PERSON) or recipient[-1].is_a(Category.TONIC, Category.NAME)
    is_person |= recipient[-1].english == "nobody"
    has_theme = cursor[end].is_a(Category.TONIC) and cursor[end].english in ("he", "they")
    is_implied = cursor[0].english == "give" and cursor[1].is_a(Category.POSSESSIVE)
    is_implied &= cursor.find_previous(Category.RELATIVE, Category.QUESTION) is None
    if (
        not is_person
        or not (has_theme or is_implied)
        or not cursor[end + has_theme].is_a(Category.BOUNDARY, Category.SUBORDINATOR)
    ):
        return None
    theme = Word(Category.OBJECT, "it")
    if has_theme:
        is_thing = cursor[end].english == "he" and cursor[0].english != "introduce"
        theme = replace(cursor[end], category=Category.OBJECT, english="it" if is_thing else cursor[end].english)
    return end + has_theme, [cursor[0], theme, Word(Category.FIXED, "to"), *recipient]


@define_rule(Category.VERB, english=NOUN_RECIPIENT_PREPOSITIONS)
def _move_noun_recipient(cursor: Cursor) -> Rewrite:
    """splika nha fidju kel-li -> explain this to my son; sukundi nha pai nota -> hide the grade from my father"""
    start = cursor.skip(1, *SPECIFIERS) + 1
    end = skip_noun_phrase(cursor, start)
    is_person = cursor[start - 1].has(Feature.PERSON) or cursor[start - 1].english == "family"
    is_theme = cursor[start].is_a(*SPECIFIERS, Category.PRONOUN, Category.NOUN) and not cursor[end - 1].has(
        Feature.TIME
    )
    if not is_person or not is_theme or cursor[end - 1].english in RECURRING_NOUNS:
        return None
    if cursor[start - 1].is_a(Category.OBJECT) or cursor[end].is_a(*PREDICATE_STARTS, Category.RELATIVE):
        return None
    preposition = Word(Category.FIXED, NOUN_RECIPIENT_PREPOSITIONS[cursor[0].english])
    return end, [cursor[0], *cursor.list_words(start, end), preposition, *cursor.list_words(1, start)]


@define_rule(Category.VERB, english={"give", "show", "lend", "send", "sell", "give back"})
def _mark_recipient_after_theme(cursor: Cursor) -> Rewrite:
    """da-l mamá -> give it to Mom"""
    end = skip_noun_phrase(cursor, 2)
    is_third_person = cursor[1].is_a(Category.OBJECT) and cursor[1].english in ("he", "they")
    if not is_third_person or not cursor[end].is_a(Category.BOUNDARY, Category.SUBORDINATOR):
        return None
    has_possessor = any(word.lemma == "di" for word in cursor.list_words(2, end))
    has_possessor &= not cursor[cursor.skip(2, *SPECIFIERS)].has(Feature.PERSON)
    theme_starts = (Category.POSSESSIVE,) if cursor[0].english == "show" else (Category.NUMBER, Category.DETERMINER)
    if end == 2 or not cursor[end - 1].has(Feature.PERSON) or has_possessor or cursor[2].is_a(*theme_starts):
        return None
    theme = replace(cursor[1], english="it") if cursor[1].english == "he" else cursor[1]
    return 2, [cursor[0], theme, Word(Category.FIXED, "to")]


@define_rule(Category.OBJECT)
def _convert_double_pronoun(cursor: Cursor) -> Rewrite:
    """da-m el -> give it to me"""
    theme = {"he": "it", "they": "them"}.get(cursor[1].english)
    is_final = cursor[2].is_a(Category.BOUNDARY, Category.ADVERB) and not cursor[3].is_a(*PREDICATE_STARTS)
    is_final |= cursor[2].is_a(
        Category.DEGREE, Category.ADJECTIVE, Category.PREPOSITION, Category.SUBORDINATOR, Category.CONJUNCTION
    )
    if (
        not theme
        or not cursor[1].is_a(Category.TONIC, Category.SUBJECT)
        or not is_final
        or cursor[2].lemma in ("so", "me")
    ):
        return None
    is_beneficiary = is_in_class(cursor[-1], "beneficiary_verb") or cursor[-1].english in CREATION_VERBS
    oblique = create_oblique("for" if is_beneficiary else "to", cursor[0])
    return 2, [replace(cursor[1], category=Category.OBJECT, english=theme), *oblique]


@define_rule(Category.VERB, english={"put", "put on", "add"})
def _move_application_target(cursor: Cursor) -> Rewrite:
    """po-l jélu -> put ice on it; poi mininu txapéu -> put a hat on the child"""
    target, end = cursor[1], skip_noun_phrase(cursor, 2)
    is_clothing = is_in_class(cursor[end - 1], "clothing") or cursor[end - 1].english in ("diaper", "hat", "cap")
    is_person = target.is_a(Category.NOUN, Category.NAME) and target.has(Feature.PERSON)
    is_applied = is_clothing or is_in_class(cursor[end - 1], "clause_applied_noun", "seasoning", "topical_remedy")
    if end == 2 or not is_applied or not (target.is_a(Category.OBJECT, Category.TONIC) or is_person):
        return None
    if not cursor[end].is_a(*CLAUSE_OPENERS, Category.CONJUNCTION, Category.PREPOSITION) or cursor[end].lemma == "na":
        return None
    is_added = is_in_class(cursor[end - 1], "seasoning", "drink") and cursor[end - 1].english != "oil"
    verb, preposition = ("add", "to") if is_added else ("put", "on")
    if is_person:
        oblique = [Word(Category.FIXED, preposition), target.add_features(Feature.DEFINITE)]
    else:
        is_thing = target.english == "he" and not is_clothing and not is_in_class(cursor[end - 1], "cosmetic")
        oblique = create_oblique(preposition, replace(target, english="it") if is_thing else target)
    return end, [replace(cursor[0], english=verb), *cursor.list_words(2, end), *oblique]


@define_rule(Category.VERB, english={"explain", "give", "give back", "buy", "describe", "lend", "send", "bring"})
def _complete_missing_theme(cursor: Cursor) -> Rewrite:
    """splika-m otu bês -> explain it to me again; ka bu da mininus -> don't give it to the children"""
    verb, recipient = cursor[0], cursor[1]
    is_giving = verb.english.startswith("give")
    is_pronoun = recipient.is_a(Category.OBJECT, Category.TONIC) and (
        recipient.has(Feature.FIRST, Feature.SECOND) or (verb.english == "give" and recipient.english == "he")
    )
    is_noun = is_giving and recipient.is_a(Category.NOUN) and recipient.has(Feature.PERSON)
    if not is_pronoun and not is_noun:
        return None
    if verb.lemma == "intrega" and recipient.english == "he":
        is_found = any(word.english == "find" for word in cursor.words_before)
        return 1, [replace(verb, english="return" if is_found else "deliver")]
    oblique = create_oblique("for" if verb.english == "buy" else "to", recipient)
    if is_noun:
        oblique[1] = recipient.add_features(Feature.DEFINITE)
    if not lacks_theme(cursor):
        return None
    return None if cursor[2].english in AMOUNT_ADVERBS else (2, [verb, create_theme_pronoun(cursor), *oblique])


@define_rule(Category.OBJECT)
def _move_beneficiary(cursor: Cursor) -> Rewrite:
    """kenta-m kumida -> heat the food for me; splika-m kel-li -> explain this to me"""
    verb, pronoun = cursor[-1], cursor[0]
    end = cursor.skip(1, *OBJECT_PARTS, Category.DEGREE)
    head = cursor[cursor.skip(1, *SPECIFIERS)]
    is_object = head.is_a(Category.NOUN, Category.PRONOUN) and head.english not in BODY_NOUNS | DURATION_NOUNS
    if not verb.is_a(Category.VERB) or not is_object or cursor[end].is_a(*PREDICATE_STARTS, Category.RELATIVE):
        return None
    has_source = verb.lemma == "tra" and cursor[end].english == "out of"
    if cursor[end].lemma == "di" or has_source:
        end = cursor.skip(end + 1, *OBJECT_PARTS)
    is_errand = verb.lemma == "leba" and head.has(Feature.PERSON) and pronoun.has(Feature.FIRST, Feature.SECOND)
    if is_errand and cursor[end].lemma == "pa":
        end = skip_noun_phrase(cursor, end + 1)
    preposition = "for" if has_source or is_errand else INDIRECT_OBJECT_PREPOSITIONS.get(verb.english)
    if not preposition and not _is_benefactive(verb, cursor.list_words(1, end), head):
        return None
    return end, [*cursor.list_words(1, end), *create_oblique(preposition or "for", pronoun)]


def _is_benefactive(verb: Word, theme: list[Word], head: Word) -> bool:
    """Return whether English cannot put an indirect object between `verb` and `theme`."""
    if head.has(Feature.PERSON, Feature.TIME) or head.english in RECURRING_NOUNS or head.is_a(Category.PRONOUN):
        return False
    if verb.english == "pay":
        return head.english.endswith(("bill", "ticket", "fare"))
    if verb.english == "leave":
        return is_in_class(theme[-1], "state")
    is_simple = " " not in verb.english or is_in_class(verb, "clause_separable_verb")
    return is_simple and not is_in_class(verb, "clause_ditransitive_verb", "person_object_verb")


@define_rule(Category.VERB, Category.COPULA, lemmas={"sta", "parse"})
def _move_experiencer(cursor: Cursor) -> Rewrite:
    """kalsa sta-m pertadu -> the pants are tight on me; ta parse-m pikinoti -> it seems small to me"""
    end = cursor.skip(2, Category.DEGREE)
    if not cursor[1].is_a(Category.OBJECT) or not cursor[end].is_a(Category.ADJECTIVE):
        return None
    oblique = create_oblique("on" if cursor[0].lemma == "sta" else "to", cursor[1])
    return end + 1, [cursor[0], *cursor.list_words(2, end + 1), *oblique]


@define_rule(Category.VERB, english={"say hello to"})
def _move_greeting_sender(cursor: Cursor) -> Rewrite:
    """da-m mantenha pa bu mai -> say hello to your mother for me"""
    if not cursor[1].is_a(Category.OBJECT) or not cursor[1].has(Feature.FIRST) or cursor[2].lemma != "pa":
        return None
    recipient = cursor.list_words_until(3, *CLAUSE_OPENERS)
    return 3 + len(recipient), [merge_sources(cursor[0], cursor[2]), *recipient, *create_oblique("for", cursor[1])]


@define_rule(Category.VERB, english={"do"})
def _move_affected_person(cursor: Cursor) -> Rewrite:
    """el faze-m kel-la -> he did that to me"""
    is_demonstrative = cursor[2].is_a(Category.PRONOUN) and cursor[2].english in ("this", "that")
    is_statement = any(word.is_a(Category.SUBJECT, Category.NOUN) for word in cursor.list_clause_before())
    is_statement &= not cursor[-1].has(Feature.MODAL, Feature.IMPERFECTIVE)
    if not cursor[1].is_a(Category.OBJECT, Category.TONIC) or not is_demonstrative or not is_statement:
        return None
    return 3, [cursor[0], cursor[2], *create_oblique("to", cursor[1])]


@define_rule(Category.VERB, english={"finish", "pass", "go by", "take", "take out", "knock", "hit"})
def _convert_involved_person(cursor: Cursor) -> Rewrite:
    """dór pasa-m -> the pain went away; fotu ki bu tra-nu -> the photo that you took of us; konko-m na pórta"""
    verb, pronoun = cursor[0], cursor[1]
    if not pronoun.is_a(Category.OBJECT):
        return None
    if cursor[2].lemma == "na" and cursor[3].english == "door" and verb.english in ("knock", "hit"):
        return 3, [replace(verb, english="knock"), cursor[2], replace(pronoun, category=Category.POSSESSIVE)]
    theme = cursor.find_previous(Category.NOUN)
    if theme is None or cursor[2].is_a(*OBJECT_PARTS):
        return None
    has_agent = any(
        word.is_a(Category.SUBJECT) and word.has(Feature.FIRST, Feature.SECOND) for word in cursor.list_clause_before()
    )
    if verb.lemma == "pasa" and not has_agent and is_in_class(theme, "illness", "symptom_noun", "emotion"):
        return 2, [merge_sources(replace(verb, english="go away"), pronoun)]
    is_participant = pronoun.has(Feature.FIRST, Feature.SECOND)
    if verb.lemma == "kaba" and not has_agent and not theme.has(Feature.PERSON) and is_participant:
        return 2, [merge_sources(replace(verb, english="run out"), pronoun)]
    is_portrait = verb.lemma == "tra" and theme.english in ("photo", "picture") and is_participant
    return (2, [verb, *create_oblique("of", pronoun)]) if is_portrait else None


@define_rule(Category.VERB, english={"explain", "describe", "say", "suggest", "confess", "recommend", "lend"})
def _mark_listener(cursor: Cursor) -> Rewrite:
    """splika prufesor kuze ki kontise -> explain to the teacher what happened"""
    if cursor[1].is_a(Category.OBJECT) and cursor[1].has(Feature.FIRST) and cursor[2].is_a(Category.BOUNDARY):
        has_gap = cursor.find_previous(Category.RELATIVE, Category.QUESTION) is not None
        return (2, [cursor[0], *create_oblique("to", cursor[1])]) if has_gap else None
    end = skip_noun_phrase(cursor, 1)
    is_person = cursor[end - 1].is_a(Category.NOUN, Category.NAME) and cursor[end - 1].has(Feature.PERSON)
    is_person |= cursor[1].english in ("everyone", "someone", "nobody", "anyone")
    if cursor[1].is_a(Category.OBJECT, Category.TONIC) and cursor[0].english != "lend" and _starts_content(cursor[2]):
        return 2, [cursor[0], *create_oblique("to", cursor[1])]
    is_sole_object = cursor[0].english in ("explain", "lend") and cursor[end].is_a(Category.BOUNDARY, Category.RELATIVE)
    is_recipient = is_person and (is_sole_object or (cursor[0].english != "lend" and _starts_content(cursor[end])))
    return (1, [cursor[0], Word(Category.FIXED, "to")]) if is_recipient else None


def _starts_content(word: Word) -> bool:
    return word.is_a(Category.QUESTION, Category.COMPLEMENTIZER) or word.english.startswith("how")


DATIVE_RULES = (
    _mark_listener,
    _convert_involved_person,
    _move_affected_person,
    _move_greeting_sender,
    _move_experiencer,
    _mark_purpose_recipient,
    _front_pronoun_theme,
    _move_noun_recipient,
    _mark_recipient_after_theme,
    *OWNER_RULES,
    _move_application_target,
    _complete_missing_theme,
    _move_beneficiary,
    _convert_double_pronoun,
)
