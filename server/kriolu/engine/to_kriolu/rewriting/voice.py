"""Rewriting of passives and causatives that Kriolu says with a plain active verb."""

from kriolu.engine.to_kriolu.analysis.noun_spans import starts_noun_phrase
from kriolu.engine.to_kriolu.analysis.tagging import create_verb
from kriolu.engine.to_kriolu.rules import triggered_by
from kriolu.engine.to_kriolu.words import (
    WORD_CLASSES,
    Category,
    Inflection,
    Word,
    create_word,
    find_clause_end,
    get_neighbors,
    get_word,
    matches_texts,
    replace_verb,
)

OBJECT_PRONOUNS_BY_SUBJECT = {"i": "me", "you": "you", "he": "him", "she": "her", "we": "us", "they": "them"}


@triggered_by(classes=["recipient_verb"])
def _rewrite_recipient_passive(words: list[Word], index: int) -> None:
    """Turn "I was told to wait" into "they told me to wait", since a Kriolu recipient is never a passive subject."""
    subject, auxiliary, verb = get_neighbors(words, index)
    is_passive = auxiliary.text in ("was", "were") and verb.inflection is Inflection.PARTICIPLE
    if not is_passive or subject.text not in OBJECT_PRONOUNS_BY_SUBJECT or not verb.is_in("recipient_verb"):
        return
    has_clause = get_word(words, index + 2).category in (Category.INFINITIVE, Category.SUBORDINATOR, Category.NEGATION)
    has_theme = has_clause or starts_noun_phrase(words, index + 2)
    has_agent = any(word.text == "by" for word in words[index : find_clause_end(words, index)])
    if has_theme and not has_agent:
        verb.inflection = Inflection.PAST
        recipient = create_word(OBJECT_PRONOUNS_BY_SUBJECT[subject.text], Category.PRONOUN, [subject])
        words[index - 1 : index + 2] = [create_word("they", Category.PRONOUN, [auxiliary]), verb, recipient]


@triggered_by("have", "get")
def _rewrite_causative(words: list[Word], index: int) -> None:
    """Turn "had him wash it" into "asked him to wash it", and "got him to come" into "convinced him to come"."""
    verb = words[index]
    if verb.lemma not in ("have", "get") or get_word(words, index + 1).text not in ("me", "him", "her", "us", "them"):
        return
    complement = get_word(words, index + 2)
    if verb.lemma == "get" and complement.category is Category.INFINITIVE:
        replace_verb(words, index, "convince", verb.inflection)
    elif verb.lemma == "have" and complement.category is Category.VERB and complement.inflection is Inflection.BASE:
        replace_verb(words, index, "ask", verb.inflection)
        words.insert(index + 2, create_word("to", Category.INFINITIVE))


@triggered_by("name")
def _rewrite_naming(words: list[Word], index: int) -> None:
    """Turn "name her Maria" into "put her name of Maria"."""
    verb, recipient, name = words[index], get_word(words, index + 1), get_word(words, index + 2)
    is_naming = verb.lemma == "name" and verb.category is Category.VERB
    if is_naming and recipient.text in ("him", "her", "it") and name.is_capitalized:
        replace_verb(words, index, "put", verb.inflection)
        recipient.category = Category.PRONOUN
        words[index + 2 : index + 2] = [create_word("name", Category.NOUN), create_word("of", Category.PREPOSITION)]


@triggered_by("got")
def _rewrite_get_passive(words: list[Word], index: int) -> None:
    """Turn "got robbed" into "was robbed"."""
    verb, participle = words[index], get_word(words, index + 1)
    if verb.text == "got" and participle.text in WORD_CLASSES["undergone_participle"]:
        words[index : index + 2] = [create_verb("was", [verb]), create_verb(participle.text, [participle])]
        words[index + 1].inflection = Inflection.PARTICIPLE


@triggered_by("who")
def _rewrite_pseudo_cleft(words: list[Word], index: int) -> None:
    """Turn "she was the one who called" into "it was her who called"."""
    subject, copula = words[index], get_word(words, index + 1)
    is_cleft = copula.lemma == "be" and matches_texts(words, index + 2, "the", "one", "who")
    if is_cleft and subject.text in OBJECT_PRONOUNS_BY_SUBJECT:
        focus = create_word(OBJECT_PRONOUNS_BY_SUBJECT[subject.text], Category.PRONOUN, [subject])
        words[index : index + 4] = [create_word("it", Category.PRONOUN), copula, focus]


VOICE_RULES = (
    _rewrite_get_passive,
    _rewrite_pseudo_cleft,
    _rewrite_naming,
    _rewrite_recipient_passive,
    _rewrite_causative,
)
