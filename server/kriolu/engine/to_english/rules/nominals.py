"""Demonstratives, reflexives, titles and coordination in noun phrases."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.nouns.antecedents import is_female
from kriolu.engine.to_english.nouns.pronouns import get_reflexive_form, is_same_person
from kriolu.engine.to_english.rules.determiners import DETERMINER_RULES
from kriolu.engine.to_english.rules.pro_forms import PRO_FORM_RULES
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.titles import TITLE_RULES
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    PERSONAL_PRONOUNS,
    PREDICATE_STARTS,
    VERBS,
    Category,
    Feature,
    Word,
)

# Unmodified "kel" points at something in conversation, and only refers back in longer prose.
MAX_CONVERSATION_LENGTH = 14
MODIFIED_NOUN_PARTS = (Category.NOUN, Category.ADJECTIVE, Category.NUMBER, Category.NAME)
DEMONSTRATIVES = {("li", False): "this", ("li", True): "these", ("la", False): "that", ("la", True): "those"}
GOSSIP_VERBS = frozenset({"talk", "say", "think", "comment", "gossip"})
SINGULAR_OCCASIONS = frozenset({"birthday", "vacation"})
# With these verbs, a possessive and "kabésa" is the literal head.
BODY_VERBS = frozenset({"hurt", "wash", "hit", "raise", "lift", "shake", "turn", "lower", "cover", "scratch", "put"})


@define_rule(Category.DETERMINER, lemmas={"kel", "kes", "es"})
def _merge_demonstrative(cursor: Cursor) -> Rewrite:
    """kel kaza li -> this house"""
    end = cursor.skip(1 + (cursor[1].english == "same"), *MODIFIED_NOUN_PARTS)
    if cursor[end].lemma == "di" and cursor[end + 1].is_a(Category.NOUN) and cursor[end + 2].lemma in ("li", "la"):
        end += 2
    english = DEMONSTRATIVES.get((cursor[end].lemma, cursor[0].has(Feature.PLURAL)))
    if end == 1 or not english:
        return None
    return end + 1, [merge_sources(replace(cursor[0], english=english), cursor[end]), *cursor.list_words(1, end)]


def _follows_barlavento_verb(cursor: Cursor) -> bool:
    """N troká kes lensol -> I changed the sheets, where the verb has the final stress of Barlavento"""
    return cursor[-1].is_a(Category.VERB) and cursor[-1].source.endswith(("á", "ê", "í")) and len(cursor[-1].source) > 3


@define_rule(Category.DETERMINER, english={"the"})
def _convert_deictic_article(cursor: Cursor) -> Rewrite:
    """da-m kel saku -> give me that bag"""
    following = cursor[cursor.skip(1, *MODIFIED_NOUN_PARTS)]
    is_kind = cursor[1].english in ("kind", "type") and following.lemma == "di"
    is_modified = (following.lemma in ("ki", "di") and not is_kind) or following.is_a(Category.DEGREE, Category.SUBJECT)
    is_plural_article = cursor[0].has(Feature.PLURAL) and (
        cursor[1].has(Feature.PERSON) or _follows_barlavento_verb(cursor)
    )
    is_modified |= is_plural_article or following.english == "where"
    is_cleft = (
        cursor[-1].is_a(Category.PREPOSITION)
        and cursor[-2].is_a(Category.COPULA)
        and cursor[-3].is_a(Category.BOUNDARY)
    )
    is_modified &= not (is_cleft and following.lemma == "ki")
    if cursor[-1].english == "since" and cursor[1].english in ("day", "night", "time") and following.lemma != "ki":
        is_modified = following.lemma == "di"
    elif cursor[-1].is_a(Category.PREPOSITION) and cursor[-2].is_a(Category.BOUNDARY):
        is_modified &= not following.is_a(Category.SUBJECT)
    is_personal = any(word.has(Feature.FIRST, Feature.SECOND) or word.english == "?" for word in cursor.words)
    is_prose = len(cursor.words) > MAX_CONVERSATION_LENGTH and (not is_personal or cursor[0].has(Feature.PLURAL))
    if is_prose or is_modified or not cursor[1].is_a(Category.NOUN):
        return None
    return 1, [replace(cursor[0], english=DEMONSTRATIVES["la", cursor[0].has(Feature.PLURAL)])]


@define_rule(Category.PRONOUN, lemmas={"kel"})
def _convert_free_relative(cursor: Cursor) -> Rewrite:
    """kel ki N fla -> what I said; kel ki sabe -> the one who knows"""
    if not cursor[1].is_a(Category.RELATIVE):
        return None
    if cursor[2].is_a(Category.SUBJECT):
        return 2, [convert_word(cursor[0], Category.QUESTION, "what")]
    return 1, [replace(cursor[0], english="the one")]


@define_rule(Category.SUBJECT, Category.TONIC, english={"they"})
def _convert_singular_demonstrative(cursor: Cursor) -> Rewrite:
    """es é nha amigu Pedru -> this is my friend Pedru"""
    predicate = cursor.list_words_until(2, Category.BOUNDARY, Category.PREPOSITION)
    is_singular = any(word.has(Feature.INDEFINITE) or word.is_a(Category.NAME) for word in predicate)
    is_plural = any(word.has(Feature.PLURAL) or word.is_a(Category.CONJUNCTION) for word in predicate)
    if cursor[1].lemma != "e" or not is_singular or is_plural:
        return None
    return 1, [convert_word(cursor[0], Category.PRONOUN, "this")]


@define_rule(Category.POSSESSIVE)
def _convert_reflexive(cursor: Cursor) -> Rewrite:
    """el mata se kabésa -> he killed himself"""
    if cursor[1].lemma != "kabesa" or cursor[2].is_a(*PREDICATE_STARTS) or cursor[-1].lemma in ("na", "ki"):
        return None
    verb, subject = cursor.find_previous(*VERBS), cursor.find_previous(Category.SUBJECT) or cursor[0]
    if verb is None or verb.english in BODY_VERBS or not is_same_person(subject, cursor[0]):
        return None
    return 2, [merge_sources(convert_word(cursor[0], Category.PRONOUN, get_reflexive_form(cursor[0])), cursor[1])]


@define_rule(*PERSONAL_PRONOUNS)
def _convert_emphatic_pronoun(cursor: Cursor) -> Rewrite:
    """mi própi -> myself; bai bo sô -> go alone"""
    pronoun, starts_clause = cursor[0], cursor[-1].is_a(*CLAUSE_OPENERS)
    if cursor[1].english.endswith(("self", "selves")) and not cursor[1].lemma:
        return None
    if cursor[1].lemma in ("me", "propi", "mesmu") or cursor[1].source.lower() in ("mésmu", "mesmu"):
        person = next((word for word in cursor.list_clause_before() if word.has(Feature.PERSON)), None)
        has_female_subject = person is not None and is_female(person) and not cursor.find_previous(Category.SUBJECT)
        english = "herself" if pronoun.english == "he" and has_female_subject else get_reflexive_form(pronoun)
        reflexive = convert_word(cursor[1], Category.ADVERB, english)
        return 2, [pronoun, reflexive] if starts_clause or cursor[-1].is_a(Category.CONJUNCTION) else [reflexive]
    is_adjunct = not starts_clause and not pronoun.is_a(Category.OBJECT) and not cursor[2].is_a(*PREDICATE_STARTS)
    if cursor[1].lemma == "so" and is_adjunct and not cursor[-1].is_a(Category.PREPOSITION):
        return 2, [merge_sources(convert_word(pronoun, Category.ADVERB, "alone"), cursor[1])]
    return None


@define_rule(Category.ADVERB, lemmas={"so"})
def _convert_final_only(cursor: Cursor) -> Rewrite:
    """el mora sô -> he lives alone"""
    is_final = cursor[-1].is_a(*VERBS) and cursor[1].is_a(Category.BOUNDARY)
    return (1, [convert_word(cursor[0], Category.ADVERB, "alone")]) if is_final else None


@define_rule(lemmas={"ki"})
def _convert_exclamation(cursor: Cursor) -> Rewrite:
    """ki kaza bunitu! -> what a beautiful house!; ki sabi! -> how nice!"""
    end = cursor.skip(1, Category.NOUN, Category.ADJECTIVE, Category.DEGREE)
    has_clause = cursor[end].is_a(Category.RELATIVE) and cursor.words[-1].english.startswith("!")
    is_delimited = cursor[-1].is_a(Category.BOUNDARY, Category.PHRASE) and (
        has_clause or cursor[end].is_a(Category.BOUNDARY)
    )
    if end == 1 or not is_delimited or cursor.has_question_mark:
        return None
    noun = next((word for word in cursor.list_words(1, end) if word.is_a(Category.NOUN)), None)
    opener = convert_word(cursor[0], Category.FIXED, "what" if noun else "how")
    article = Word(Category.DETERMINER, "a", features=frozenset({Feature.INDEFINITE}))
    is_countable = noun and (noun.english in ("pity", "shame") or not noun.has(Feature.MASS, Feature.PLURAL))
    return 1, [opener, article] if is_countable else [opener]


def _names_inhabitants(cursor: Cursor) -> bool:
    """algen di li ta papia rápidu -> people from here talk fast, but algen di banku ta txoma-bu -> someone"""
    marker_offset = 2 if cursor[1].english == "from here" else 3
    has_origin = cursor[1].english == "from here" or cursor[1].lemma == "di"
    is_single_event = any(word.is_a(Category.OBJECT) or word.english == "tomorrow" for word in cursor.words_after)
    return has_origin and cursor[marker_offset].lemma == "ta" and not is_single_event


@define_rule(Category.PRONOUN, lemmas={"algen"})
def _convert_counted_person(cursor: Cursor) -> Rewrite:
    """milharis di algen -> thousands of people; vida di algen -> someone's life"""
    word, head = cursor[0], cursor[-2] if cursor[-1].lemma == "di" else None
    if cursor[1].is_a(Category.NOUN) and cursor[1].has(Feature.PERSON) and cursor[-1].english in ("like", "hate"):
        return 2, [merge_sources(cursor[1].add_features(Feature.PLURAL, Feature.BARE), word)]
    is_generic = cursor[1].lemma == "ta" and (
        cursor[-1].is_a(Category.RELATIVE, Category.QUESTION)
        or cursor[-1].lemma == "sima"
        or cursor[2].english in GOSSIP_VERBS
    )
    is_general = cursor[2].has(Feature.PAST) or is_in_class(cursor[2], "generic_activity_verb")
    is_generic |= cursor[1].lemma == "ta" and is_general and not cursor.has_question_mark
    is_group = cursor[1].english in ("old", "young", "poor", "rich") and cursor[1].is_a(Category.ADJECTIVE)
    has_generic_context = cursor[-1].lemma in ("di", "pa", "so") or cursor[-1].english.endswith(" of")
    is_generic |= is_group and (has_generic_context or cursor[2].lemma in ("ta", "ka"))
    is_generic |= (cursor[1].lemma == "di" and cursor[-1].english == "than") or _names_inhabitants(cursor)
    if head and head.english in ("life", "thing", "business") and cursor[1].is_a(*CLAUSE_OPENERS):
        return 1, [convert_word(word, Category.NAME, "other people", Feature.PERSON)]
    if is_generic or (head and (head.has(Feature.PLURAL) or is_in_class(head, "collection"))):
        return 1, [convert_word(word, Category.NOUN, "person", Feature.PERSON, Feature.PLURAL)]
    is_possessor = head is not None and head.is_a(Category.NOUN) and not cursor[1].is_a(Category.RELATIVE)
    return (1, [replace(word, category=Category.NAME)]) if is_possessor else None


@define_rule(Category.PREPOSITION, lemmas={"di"})
def _keep_name_particle(cursor: Cursor) -> Rewrite:
    """Chã de Alecrim"""
    are_names = all(cursor[offset].is_a(Category.NAME) and not cursor[offset].entry for offset in (-1, 1))
    if cursor[0].source != "de" or not are_names or cursor[1].has(Feature.PLACE):
        return None
    return 1, [convert_word(cursor[0], Category.NAME, "de")]


@define_rule(Category.PRONOUN, english={"this", "that"})
def _add_pro_form(cursor: Cursor) -> Rewrite:
    """un lánpada sima kel-li -> a bulb like this one"""
    noun = cursor.find_previous(Category.NOUN)
    has_antecedent = (
        noun is not None and not noun.has(Feature.PERSON, Feature.MASS) and not is_in_class(noun, "duration")
    )
    is_contrast = cursor[-1].english in ("like", "than", "not") or (
        cursor[-1].english == "," and cursor[1].is_a(Category.VERB)
    )
    is_contrast |= (
        cursor[-1].english == ","
        and cursor[1].is_a(*PREDICATE_STARTS)
        and (cursor[0].english == "this" or cursor.words[0].english == "this")
    )
    has_alternative = any(word.english == "other" for word in cursor.words_before)
    is_contrast |= cursor[-1].english == "but" and cursor.words[0].english == "this"
    is_contrast |= cursor[-1].lemma == "na" and any(word.lemma == "na" for word in cursor.words_before[:-1])
    is_contrast |= cursor[-1].english in ("leave", "take", "bring", "buy") and cursor[0].english == "this"
    is_pro_form = (has_antecedent and is_contrast) or (has_alternative and cursor[0].english == "this")
    return (1, [replace(cursor[0], english=f"{cursor[0].english} one")]) if is_pro_form else None


@define_rule(Category.POSSESSIVE, Category.NOUN)
def _singularize_occasion(cursor: Cursor) -> Rewrite:
    """nhas anu -> my birthday; nhas féria -> my vacation"""
    if SINGULAR_OCCASIONS.isdisjoint((cursor[0].english, cursor[1].english)):
        return None
    return 1, [replace(cursor[0], features=cursor[0].features - {Feature.PLURAL, Feature.PLURAL_HEAD})]


@define_rule(Category.PRONOUN, lemmas={"kel", "kes"})
def _convert_headless_possession(cursor: Cursor) -> Rewrite:
    """kel di Djon -> Djon's; kel di Fogo -> the one from Fogo"""
    if cursor[1].lemma != "di":
        return None
    is_owner = cursor[2].is_a(Category.NAME) and not cursor[2].entry and not cursor[2].has(Feature.PLACE)
    if is_owner and not cursor[3].is_a(Category.NAME) and not cursor[2].copied_unit:
        owner = convert_word(cursor[0], Category.PRONOUN, f"{cursor[2].english}'s")
        return 3, [merge_sources(owner, cursor[1], cursor[2])]
    is_owner = cursor[2].is_a(Category.POSSESSIVE) and cursor[3].has(Feature.PERSON)
    if is_owner and not cursor[3].has(Feature.PLURAL) and not cursor[4].is_a(Category.NAME, Category.RELATIVE):
        genitive = replace(cursor[3], english=f"{cursor[3].english}'s", entry=None).add_features(Feature.MASS)
        return 4, [cursor[2], merge_sources(genitive, cursor[0], cursor[1])]
    pro_form = "ones" if cursor[0].has(Feature.PLURAL) else "one"
    is_kind = cursor[2].is_a(Category.NOUN) and is_in_class(cursor[2], "material", "drink", "food")
    if is_kind and not cursor[3].is_a(Category.ADJECTIVE) and cursor[3].lemma != "di":
        return 3, [
            merge_sources(replace(cursor[0], english=f"the {cursor[2].english} {pro_form}"), cursor[1], cursor[2])
        ]
    return 1, [replace(cursor[0], english=f"the {pro_form}")]


NOMINAL_RULES = (
    *DETERMINER_RULES,
    *PRO_FORM_RULES,
    _convert_headless_possession,
    _singularize_occasion,
    _add_pro_form,
    _convert_counted_person,
    _keep_name_particle,
    _merge_demonstrative,
    _convert_deictic_article,
    _convert_free_relative,
    _convert_singular_demonstrative,
    _convert_reflexive,
    _convert_emphatic_pronoun,
    _convert_final_only,
    *TITLE_RULES,
    _convert_exclamation,
)
