"""Rewriting of the English "left" that means "remaining"."""

from collections.abc import Sequence

from kriolu.engine.to_kriolu.analysis.noun_spans import (
    find_extended_phrase_end,
    find_noun_phrase_end,
    starts_noun_phrase,
)
from kriolu.engine.to_kriolu.rules import triggered_by
from kriolu.engine.to_kriolu.words import (
    Category,
    Inflection,
    Word,
    create_word,
    get_word,
    join_source_text,
    matches_texts,
    skip_adverbs,
)


@triggered_by("left")
def rewrite_remainder(words: list[Word], index: int) -> None:
    """Turn "there is food left" into "there is still food", and likewise after "have"."""
    start = index + 2 + (get_word(words, index + 1).text in ("only", "just", "still"))
    subject, verb = words[index], get_word(words, start - 1)
    is_possession = subject.is_in("subject_pronoun") and verb.lemma == "have" and starts_noun_phrase(words, start)
    if is_possession or (subject.category is Category.EXISTENTIAL and verb.lemma == "be"):
        end = find_extended_phrase_end(words, skip_adverbs(words, start))
        end -= words[end - 1].text == "left"
        if matches_texts(words, end, "left", "over"):
            words[end].source_text = join_source_text([words[end], words.pop(end + 1)])
        if get_word(words, end).text == "left":
            is_exhausted = any(
                word.category is Category.NEGATION or word.is_in("negative_word") for word in words[index:end]
            )
            adverb = create_word("already" if is_exhausted else "still", Category.ADVERB, [words.pop(end)])
            if (
                subject.text == "there"
                and verb.inflection is Inflection.PRESENT
                and matches_texts(words, start, "only")
                and _counts_time(words, start + 1)
            ):
                source_words = [*words[index : start + 1], adverb]
                words[index : start + 1] = [create_word("all that is left (remainder)", Category.ADVERB, source_words)]
            elif adverb.text not in (words[index + 1].text, get_word(words, index + 2).text):
                words.insert(index + 1, adverb)


def _counts_time(words: Sequence[Word], start: int) -> bool:
    return words[find_noun_phrase_end(words, start) - 1].is_in("time_noun")


@triggered_by("left")
def rewrite_remainder_question(words: list[Word], index: int) -> None:
    """Turn "is there any food left" into "is there still any food", and likewise after "do we have"."""
    if (
        words[index].lemma == "do"
        and get_word(words, index + 1).is_in("subject_pronoun")
        and get_word(words, index + 2).text == "have"
    ):
        end = find_noun_phrase_end(words, index + 3)
        if get_word(words, end).text == "left":
            words.insert(index + 2, create_word("still", Category.ADVERB, [words.pop(end)]))
    if words[index].lemma == "be" and get_word(words, index + 1).category is Category.EXISTENTIAL:
        end = find_extended_phrase_end(words, index + 2)
        end -= words[end - 1].text == "left"
        if get_word(words, end).text == "left":
            words.insert(index + 2, create_word("still", Category.ADVERB, [words.pop(end)]))
