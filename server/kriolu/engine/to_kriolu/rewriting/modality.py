"""Rewriting of English modal expressions whose parts Kriolu would read in another sense."""

from kriolu.engine.to_kriolu.rules import triggered_by
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    Category,
    Inflection,
    Word,
    create_word,
    get_neighbors,
    get_word,
    matches_texts,
)


@triggered_by("may", "might")
def _rewrite_negated_possibility(words: list[Word], index: int) -> None:
    """Turn "she might not come" into "she maybe will not come", since ka pode means "cannot"."""
    subject, modal, negation = get_neighbors(words, index)
    verb = get_word(words, index + 2)
    is_generic = subject.is_plural and subject.category is Category.NOUN and index == 1
    is_prohibition = modal.text == "may" and (subject.text == "you" or is_generic)
    is_negated = modal.text in ("may", "might") and negation.text == "not"
    if not is_negated or is_prohibition or verb.category is not Category.VERB:
        return
    adverb = create_word("maybe", Category.ADVERB, [modal])
    if verb.is_in("stative_verb", "auxiliary") and get_word(words, index + 3).text != "able":
        verb.inflection = Inflection.PRESENT
        words[index] = adverb
    elif verb.lemma != "be":
        words[index : index + 1] = [adverb, create_word("will", Category.MODAL)]


@triggered_by("can", "could", "want", "like")
def _rewrite_maximal_degree(words: list[Word], index: int) -> None:
    """Turn "as fast as you can" into "more fast that you can", and "as many as you want" into "how many you want"."""
    degree, subject, verb = get_word(words, index + 1), get_word(words, index + 3), get_word(words, index + 4)
    if words[index].text != "as" or get_word(words, index + 2).text != "as" or not subject.is_in("subject_pronoun"):
        return
    if degree.text in ("many", "much") and verb.lemma in ("want", "like", "need"):
        words[index : index + 3] = [create_word("how many", Category.DETERMINER, words[index : index + 3])]
    elif degree.is_in("flat_adverb") and degree.text != "long" and verb.text in ("can", "could"):
        words[index] = create_word("more", Category.DETERMINER, [words[index]])
        words[index + 2] = create_word("that (degree)", Category.SUBORDINATOR, [words[index + 2]])


@triggered_by("ought")
def _rewrite_ought_to(words: list[Word], index: int) -> None:
    """Turn "ought to rest" into "should rest"."""
    if matches_texts(words, index, "ought", "to"):
        words[index : index + 2] = [create_word("should", Category.MODAL, words[index : index + 2])]


@triggered_by("better")
def _rewrite_had_better(words: list[Word], index: int) -> None:
    """Turn "had better rest" into "should rest"."""
    verb = get_word(words, index + 2 + (get_word(words, index + 2).category is Category.NEGATION))
    is_advice = words[index].text in ("had", "would") and get_word(words, index + 1).text == "better"
    if is_advice and verb.category is Category.VERB:
        words[index : index + 2] = [create_word("should", Category.MODAL, words[index : index + 2])]


@triggered_by("might", "may")
def _rewrite_possible_ability(words: list[Word], index: int) -> None:
    """Turn "might not be able to come" into "maybe can not come", since Kriolu says both modals as pode."""
    be_index = index + 1 + (get_word(words, index + 1).category is Category.NEGATION)
    if words[index].text in ("might", "may") and matches_texts(words, be_index, "be", "able", "to"):
        modal = create_word("can", Category.MODAL, words[be_index : be_index + 3])
        del words[be_index : be_index + 3]
        words[index : index + 1] = [create_word("maybe", Category.ADVERB, [words[index]]), modal]


@triggered_by("should", "could")
def _remove_stranded_have(words: list[Word], index: int) -> None:
    """Turn "more than I should have" into "more than I should"."""
    is_stranded = get_word(words, index + 1).text == "have" and get_word(words, index + 2).category in CLAUSE_SEPARATORS
    is_compared = get_word(words, index - 2).text.endswith(("than", "as"))
    if words[index].text in ("should", "could") and is_stranded and is_compared:
        del words[index + 1]


MODALITY_RULES = (
    _rewrite_negated_possibility,
    _rewrite_maximal_degree,
    _rewrite_ought_to,
    _rewrite_had_better,
    _rewrite_possible_ability,
    _remove_stranded_have,
)
