"""Rewriting of English modal expressions whose parts Kriolu would read in another sense."""

from kriolu.engine.to_kriolu.rules import triggered_by
from kriolu.engine.to_kriolu.words import (
    Category,
    Inflection,
    Word,
    create_word,
    get_neighbors,
    get_word,
)


@triggered_by("may", "might")
def _rewrite_negated_possibility(words: list[Word], index: int) -> None:
    """Turn "she might not come" into "she maybe will not come", since ka pode means "cannot"."""
    subject, modal, negation = get_neighbors(words, index)
    verb = get_word(words, index + 2)
    is_prohibition = modal.text == "may" and subject.text == "you"
    if (
        modal.text not in ("may", "might")
        or negation.text != "not"
        or is_prohibition
        or verb.category is not Category.VERB
    ):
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


MODALITY_RULES = (
    _rewrite_negated_possibility,
    _rewrite_maximal_degree,
)
