"""Determiners and pro-forms whose English differs from their parts: "whole", "every", "something"."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.nouns.pronouns import get_pronoun_forms
from kriolu.engine.to_english.rules.countability import COUNTABILITY_RULES
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import CLAUSE_OPENERS, PREDICATE_STARTS, SPECIFIERS, VERBS, Category, Feature, Word

THING_PRONOUNS = {"a": "something", "some": "something", "any": "anything", "all": "everything"}
TELLING_VERBS = frozenset({"tell", "give", "show", "explain", "send", "say", "teach"})
KIN_NAMES = frozenset({"mom", "dad", "grandma", "grandpa", "auntie", "grandmother", "grandfather"})
DEFINITE_ARTICLE = Word(Category.DETERMINER, "the", features=frozenset({Feature.DEFINITE}))


@define_rule(Category.DETERMINER, english=THING_PRONOUNS)
def _convert_thing_pronoun(cursor: Cursor) -> Rewrite:
    """da-m un kuza frésku -> give me something cold; tudu kuza -> everything"""
    determiner, noun = cursor[0], cursor[1]
    if noun.english != "thing" or (determiner.has(Feature.PLURAL) and determiner.english != "all"):
        return None
    end = cursor.skip(2, Category.DEGREE, Category.ADJECTIVE)
    is_complete = end > 2 if determiner.lemma != "kualker" and determiner.english != "all" else end == 2
    is_predicate = cursor[-1].is_a(Category.COPULA, Category.FIXED) and determiner.english in ("a", "all")
    if not is_complete or is_predicate:
        return None
    return 2, [merge_sources(convert_word(determiner, Category.PRONOUN, THING_PRONOUNS[determiner.english]), noun)]


@define_rule(Category.DETERMINER, Category.ADVERB, english={"all"})
def _convert_all(cursor: Cursor) -> Rewrite:
    """el ta kume tudu ménus pexi -> he eats everything except fish; konta mamá tudu -> tell Mom everything"""
    is_excepted = cursor[1].lemma == "menus" and cursor[-1].is_a(*VERBS)
    recipient_offset = -2 if cursor[-2].is_a(Category.POSSESSIVE) else -1
    is_told = cursor[recipient_offset - 1].english in TELLING_VERBS and cursor[1].is_a(*CLAUSE_OPENERS)
    is_told &= cursor[-1].has(Feature.PERSON) and not cursor[-1].has(Feature.PLURAL)
    is_ordered = cursor[-1].is_a(Category.VERB) and cursor[-2].is_a(Category.BOUNDARY)
    is_ordered &= cursor[1].is_a(Category.SUBJECT, Category.CONJUNCTION)
    has_predicate = cursor[1].is_a(Category.ADJECTIVE) and cursor[-1].english in ("want", "have", "need")
    is_pronoun = is_excepted or is_told or is_ordered or (has_predicate and not cursor[2].is_a(Category.NOUN))
    return (1, [convert_word(cursor[0], Category.PRONOUN, "everything")]) if is_pronoun else None


@define_rule(Category.PRONOUN, english={"everything"})
def _convert_all_after_object(cursor: Cursor) -> Rewrite:
    """konvida-s tudu -> invite them all; gasta-l tudu -> spend it all"""
    is_group = cursor[-1].is_a(Category.OBJECT) and cursor[0].lemma == "tudu"
    is_group &= cursor[-1].has(Feature.PLURAL) or cursor[-2].english in ("spend", "eat", "drink", "lose", "use")
    is_monotransitive = is_in_class(cursor[-2], "human_patient_verb", "thing_patient_verb", "monotransitive_verb")
    return (1, [convert_word(cursor[0], Category.ADVERB, "all")]) if is_group and is_monotransitive else None


@define_rule(Category.POSSESSIVE, Category.DETERMINER)
def _convert_postnominal_all(cursor: Cursor) -> Rewrite:
    """bu família tudu -> your whole family; nha amigus tudu -> all my friends"""
    specifier, noun, quantifier = cursor.list_words(0, 3)
    if not noun.is_a(Category.NOUN) or quantifier.english != "all" or not quantifier.is_a(Category.ADVERB):
        return None
    if specifier.has(Feature.INDEFINITE, Feature.QUANTIFIER) or cursor[3].is_a(Category.ADJECTIVE, Category.PARTICIPLE):
        return None
    if (
        noun.has(Feature.PLURAL, Feature.MASS)
        or is_in_class(noun, "never_counted")
        or specifier.has(Feature.PLURAL_HEAD)
    ):
        return 3, [convert_word(quantifier, Category.DETERMINER, "all"), specifier, noun]
    return 3, [specifier, convert_word(quantifier, Category.ADJECTIVE, "whole"), noun]


@define_rule(Category.NOUN)
def _convert_all_after_bare_noun(cursor: Cursor) -> Rewrite:
    """linpa kuzinha tudu -> clean the whole kitchen; gasta dinheru tudu -> spend all the money"""
    end = cursor.skip(1, Category.ADJECTIVE) if cursor[0].has(Feature.MASS) else 1
    noun, quantifier = cursor[0], cursor[end]
    if quantifier.english != "all" or not quantifier.is_a(Category.ADVERB) or noun.has(Feature.PERSON):
        return None
    if not cursor[-1].is_a(Category.VERB, Category.PREPOSITION) or cursor[end + 1].is_a(Category.ADJECTIVE, *VERBS):
        return None
    if is_in_class(noun, "undivided_noun", "venue", "building") and not noun.has(Feature.PLURAL, Feature.MASS):
        return 2, [DEFINITE_ARTICLE, convert_word(quantifier, Category.ADJECTIVE, "whole"), noun]
    return end + 1, [convert_word(quantifier, Category.DETERMINER, "all"), *cursor.list_words(0, end)]


@define_rule(Category.VERB)
def _insert_whole_in_idiom(cursor: Cursor) -> Rewrite:
    """pasa tardi interu -> spend the whole afternoon"""
    if cursor[1].english != "whole" or " the " not in cursor[0].english or cursor[2].is_a(Category.NOUN):
        return None
    return 2, [merge_sources(replace(cursor[0], english=cursor[0].english.replace(" the ", " the whole ")), cursor[1])]


@define_rule(Category.DETERMINER, english={"other"})
def _add_article_to_other(cursor: Cursor) -> Rewrite:
    """otu ladu di monti -> the other side of the hill"""
    is_one_of_two = cursor[1].english in ("side", "end", "half", "hand", "arm", "leg", "foot", "eye", "ear")
    is_one_of_two |= (
        cursor[1].english in ("table", "room") and cursor[-1].lemma == "na" and cursor[-2].has(Feature.PERSON)
    )
    is_one_of_two |= cursor[-2].english == "where" and cursor[1].is_a(Category.NOUN) and cursor[2].lemma != "di"
    return (1, [DEFINITE_ARTICLE, cursor[0]]) if is_one_of_two and not cursor[-1].is_a(*SPECIFIERS) else None


@define_rule(Category.NUMBER)
def _order_ranked_count(cursor: Cursor) -> Rewrite:
    """três últimu resibu -> the last three receipts"""
    number, rank = cursor[0], cursor[1]
    if (
        rank.english not in ("first", "last", "next")
        or not number.has(Feature.PLURAL)
        or not cursor[2].is_a(Category.NOUN)
    ):
        return None
    count = merge_sources(replace(number, english=f"{rank.english} {number.english}"), rank)
    return 2, [count] if cursor[-1].is_a(*SPECIFIERS) else [DEFINITE_ARTICLE, count]


@define_rule(Category.NOUN, english={"home"})
def _convert_specific_home(cursor: Cursor) -> Rewrite:
    """kaza undi N nase -> the house where I was born"""
    is_specific = cursor[1].english == "where" or cursor[-1].english == "keep"
    is_specific |= cursor[-1].lemma == "pa" and cursor[-2].english.endswith(("list", "save", "save up", "loan"))
    return (1, [replace(cursor[0], english="house")]) if is_specific else None


@define_rule(Category.DETERMINER, english={"all"})
def _mark_number_after_all(cursor: Cursor) -> Rewrite:
    """tudu nha karton -> all my cards; tudu nha vida -> all my life; ten tudu direitu -> have every right"""
    specifier, noun = cursor[1], cursor[2]
    if cursor[-1].english == "have" and specifier.english in ("reason", "right", "chance", "opportunity"):
        return 1, [convert_word(cursor[0], Category.DETERMINER, "every")]
    if specifier.english in ("a", "weight", "strength", "effort", "responsibility", "blame", "salary", "pension"):
        return 1, [replace(cursor[0], features=cursor[0].features - {Feature.PLURAL})]
    if not specifier.is_a(Category.POSSESSIVE, Category.DETERMINER) or not noun.is_a(Category.NOUN):
        return None
    if noun.has(Feature.PLURAL) or specifier.has(Feature.PLURAL_HEAD) or specifier.lemma == "kes":
        return None
    is_whole = noun.has(Feature.MASS) or is_in_class(noun, "never_counted", "undivided_noun")
    if is_whole or specifier.lemma == "kel":
        return 1, [replace(cursor[0], features=cursor[0].features - {Feature.PLURAL})]
    return 3, [cursor[0], specifier, noun.add_features(Feature.PLURAL)]


@define_rule(Category.PRONOUN, english={"none", "any"})
def _convert_dual_pronoun(cursor: Cursor) -> Rewrite:
    """N ka kre ninhun di kes dôs -> I don't want either of the two"""
    if cursor[1].lemma != "di" or cursor[3].english != "two":
        return None
    is_negated = any(word.is_a(Category.NEGATION) for word in cursor.list_clause_before())
    return (1, [convert_word(cursor[0], Category.PRONOUN, "either")]) if is_negated else None


@define_rule(Category.POSSESSIVE, english={"we", "you"})
def _convert_counted_pronoun(cursor: Cursor) -> Rewrite:
    """entri nhos kuatu -> between the four of you"""
    pronoun, number = cursor[0], cursor[1]
    is_headless = not cursor[2].is_a(Category.NOUN, Category.NAME, Category.ADJECTIVE, Category.NUMBER)
    if pronoun.lemma not in ("nos", "nhos") or not number.is_a(Category.NUMBER) or not is_headless:
        return None
    english = f"the {number.english} of {get_pronoun_forms(pronoun.english).object}"
    end = 3 if cursor[2].is_a(Category.SUBJECT) and cursor[2].english == pronoun.english else 2
    return end, [
        merge_sources(convert_word(pronoun, Category.PRONOUN, english, Feature.PLURAL), *cursor.list_words(1, end))
    ]


@define_rule(Category.NOUN, english={"the two of us", "the two of you", "the three of us"})
def _merge_repeated_subject(cursor: Cursor) -> Rewrite:
    """nos dôs nu ta bai -> the two of us are going"""
    if not cursor[-1].is_a(*CLAUSE_OPENERS) or not cursor[1].is_a(Category.SUBJECT, *PREDICATE_STARTS):
        return None
    end = cursor.skip(1, Category.SUBJECT)
    pronoun = convert_word(cursor[0], Category.PRONOUN, cursor[0].english, Feature.PLURAL)
    return end, [merge_sources(pronoun, *cursor.list_words(1, end))]


@define_rule(Category.ADJECTIVE)
def _convert_ordinal_subject(cursor: Cursor) -> Rewrite:
    """tirseru é di grasa -> the third one is free"""
    is_subject = cursor[-1].is_a(*CLAUSE_OPENERS, Category.CONJUNCTION) and cursor[1].is_a(Category.COPULA)
    if not is_subject or cursor[0].english not in ("first", "second", "third", "fourth", "last"):
        return None
    return 1, [DEFINITE_ARTICLE, cursor[0]]


@define_rule(Category.PREPOSITION, lemmas={"di"})
def _convert_compared_possession(cursor: Cursor) -> Rewrite:
    """se vos é igual a di se pai -> his voice is the same as his father's; ka é di Maria -> is not Maria's"""
    owner_offset = cursor.skip(1, Category.POSSESSIVE)
    owner = cursor[owner_offset]
    is_compared = cursor[-1].english.rpartition(" ")[2] in ("than", "like", "as") or (
        cursor[-1].english == "to" and cursor[-2].is_a(Category.ADJECTIVE)
    )
    is_compared |= cursor[-1].lemma in ("e", "era") and cursor[-2].is_a(Category.NEGATION)
    is_compared |= cursor[-1].lemma in ("e", "era") and cursor[-2].english in (",", "that")
    is_compared |= cursor[-1].english in ("use", "prefer", "borrow", "wear", "bring")
    is_compared |= cursor[-1].lemma in ("na", "ku", "pa") or (cursor[-1].lemma == "so" and cursor[-2].english == ",")
    is_owner = owner.has(Feature.PERSON) and not owner.has(Feature.PLURAL) and owner.is_a(Category.NOUN, Category.NAME)
    following = cursor[owner_offset + 1]
    is_subject = cursor[-1].english in (",", "but", "and") and following.is_a(*PREDICATE_STARTS)
    is_subject &= cursor.find_previous(Category.POSSESSIVE) is not None
    if not is_owner or not (is_subject or (is_compared and following.is_a(*CLAUSE_OPENERS))):
        return None
    is_common_noun = owner_offset == 1 and owner.is_a(Category.NOUN) and owner.english.lower() not in KIN_NAMES
    english = f"the {owner.english}'s" if is_common_noun else f"{owner.english}'s"
    genitive = merge_sources(replace(owner, english=english, entry=None), cursor[0])
    # Feature.MASS keeps the final "s" from making the verb plural.
    return owner_offset + 1, [*cursor.list_words(1, owner_offset), genitive.add_features(Feature.MASS)]


@define_rule(Category.ADVERB, lemmas={"li"})
def _absorb_demonstrative_adverb(cursor: Cursor) -> Rewrite:
    """pasa es pumada li -> apply this cream, where an idiom has already taken the demonstrative"""
    has_demonstrative = cursor[-1].english.split()[-2:-1] in (["this"], ["these"])
    is_before_verb = cursor[1].is_a(*PREDICATE_STARTS)
    return (1, [convert_word(cursor[0], Category.ADVERB, "")]) if has_demonstrative and not is_before_verb else None


@define_rule(Category.PRONOUN, english={"the same"})
def _add_same_thing(cursor: Cursor) -> Rewrite:
    """N kre mésmu kuza ki el ta kume -> I want the same thing that he eats"""
    has_clause = cursor[1].is_a(Category.RELATIVE) and cursor[2].is_a(Category.SUBJECT, *PREDICATE_STARTS)
    is_argument = cursor[-1 - cursor[-1].is_a(Category.ADVERB)].is_a(Category.VERB, Category.OBJECT)
    is_argument |= cursor[1].is_a(Category.VERB)
    has_noun = cursor[0].source.lower().endswith("kuza") and is_argument
    return (1, [replace(cursor[0], english="the same thing")]) if has_clause or has_noun else None


@define_rule(Category.NOUN, Category.PRONOUN, english={"rest", "others"})
def _convert_definite_others(cursor: Cursor) -> Rewrite:
    """spera kes otu -> wait for the others; tudu kes otu -> all the others"""
    if not cursor[0].source.lower().startswith("kes"):
        return None
    needs_article = cursor[0].is_a(Category.PRONOUN) and not cursor[-1].is_a(*SPECIFIERS)
    return 1, [replace(cursor[0], english="the others" if needs_article else "others")]


DETERMINER_RULES = (
    _convert_thing_pronoun,
    _convert_all,
    _convert_all_after_object,
    _convert_postnominal_all,
    _convert_all_after_bare_noun,
    _insert_whole_in_idiom,
    _add_article_to_other,
    _order_ranked_count,
    *COUNTABILITY_RULES,
    _convert_specific_home,
    _mark_number_after_all,
    _convert_dual_pronoun,
    _convert_counted_pronoun,
    _merge_repeated_subject,
    _convert_ordinal_subject,
    _convert_compared_possession,
    _absorb_demonstrative_adverb,
    _add_same_thing,
    _convert_definite_others,
)
