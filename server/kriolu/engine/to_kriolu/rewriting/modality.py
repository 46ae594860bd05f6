"""Rewriting of English modal expressions whose parts Kriolu would read in another sense."""

from kriolu.engine.to_kriolu.analysis.tagging import create_verb
from kriolu.engine.to_kriolu.rules import triggered_by
from kriolu.engine.to_kriolu.words import (
    PAUSE_CATEGORIES,
    Category,
    Inflection,
    Word,
    create_word,
    find_clause_end,
    get_neighbors,
    get_word,
    matches_texts,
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


@triggered_by("might")
def _rewrite_hedged_advice(words: list[Word], index: int) -> None:
    """Turn "you might want to rest" into "you should rest"."""
    if matches_texts(words, index, "you", "might", "want", "to"):
        words[index + 1 : index + 4] = [create_word("should", Category.MODAL, words[index + 1 : index + 4])]


@triggered_by("should")
def _rewrite_inverted_condition(words: list[Word], index: int) -> None:
    """Turn the statement "you should need it, call", whose order was a question's, into "if you need it, call"."""
    modal = get_word(words, index + 1)
    is_condition = (
        modal.text == "should" and modal.is_inverted and get_word(words, find_clause_end(words, index)).text == ","
    )
    if index == 0 and is_condition and words[-1].text == ".":
        words[:2] = [create_word("if", Category.SUBORDINATOR, [modal]), words[0]]


@triggered_by("need")
def _rewrite_modal_need(words: list[Word], index: int) -> None:
    """Turn "need not worry" into "not need to worry"."""
    verb = get_word(words, index + 2)
    if matches_texts(words, index, "need", "not") and verb.category is Category.VERB:
        words[index : index + 2] = [
            words[index + 1],
            create_verb("need", [words[index]]),
            create_word("to", Category.INFINITIVE),
        ]


@triggered_by("rather")
def _rewrite_elliptical_preference(words: list[Word], index: int) -> None:
    """Turn "would rather not" into "prefer not", and "would rather you stayed" into "prefer so that you stay"."""
    if not matches_texts(words, index, "would", "rather"):
        return
    following, verb = get_word(words, index + 2), get_word(words, index + 3)
    preference = create_verb("prefer", words[index : index + 2])
    if following.text == "not" and verb.category in PAUSE_CATEGORIES:
        words[index : index + 3] = [preference, create_word("no", Category.INTERJECTION, [following])]
    elif following.is_in("subject_pronoun") and verb.category is Category.VERB:
        verb.inflection = Inflection.PRESENT
        words[index : index + 2] = [preference, create_word("so that", Category.SUBORDINATOR)]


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
    _rewrite_hedged_advice,
    _rewrite_inverted_condition,
    _rewrite_modal_need,
    _rewrite_elliptical_preference,
    _rewrite_maximal_degree,
)
