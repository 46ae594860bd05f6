"""The tense of verbs such as "put" and "come", whose base form is also a past form."""

from collections.abc import Sequence

from kriolu.engine.to_kriolu.rules import triggered_by
from kriolu.engine.to_kriolu.words import (
    Category,
    Inflection,
    Word,
    find_earlier_verb,
    get_word,
    has_finite_verb,
    skip_adverbs,
)


@triggered_by("come", "run", "become", classes=["invariant_past_verb"])
def align_invariant_tense(words: Sequence[Word], index: int) -> None:
    """Give "let" and "read" the tense of the sentence's other verbs, as in "I called and you let it ring"."""
    word = words[index]
    if word.category is not Category.VERB or word.text != word.lemma:
        return
    previous = get_word(words, skip_adverbs(words, index - 1, -1))
    earlier_verb = find_earlier_verb(words, index)
    if word.text in ("come", "run", "become"):
        is_present = earlier_verb.is_finite and earlier_verb.inflection is not Inflection.PAST
        if previous.text in ("and", "but") and is_present:
            word.inflection = Inflection.BASE
    elif word.is_in("invariant_past_verb"):
        opener = get_word(words, index - 2).text if previous.is_in("subject_pronoun") else ""
        is_reported = word.text == "put" and opener in ("where", "say", "know", "remember", "think")
        is_sequel = opener in ("and", "but", "so", "because", "when", "said") and _is_past_clause(words, earlier_verb)
        is_timeless = opener in ("when", "if", "whenever") or (word.text in ("hurt", "cost") and previous.is_plural)
        is_recalled = word.text == "put" and opener == "if" and get_word(words, index - 3).lemma in ("remember", "know")
        follows_past = earlier_verb.inflection is Inflection.PARTICIPLE or any(map(_refers_to_past, words[:index]))
        if (previous.text in ("and", "but") and not follows_past) or (index == 0 and word.text != "hurt"):
            word.inflection = Inflection.BASE
        elif is_recalled or is_reported or is_sequel or _reports_event(words, index):
            word.inflection = Inflection.PAST
        elif is_timeless and (
            words[index - 1].text == "still" or not any(_refers_to_past(each) for each in words if each is not word)
        ):
            word.inflection = Inflection.BASE


def _reports_event(words: Sequence[Word], index: int) -> bool:
    """Recognize "I cut myself" and "we cut it after he sang", where nothing suggests a habit."""
    if index != 1 + (words[0].text in ("today", "yesterday")) or words[index - 1].text not in ("i", "we", "they"):
        return False
    is_habitual = any(word.is_in("frequency_adverb") or word.text in ("every", "if", "whenever") for word in words)
    later_verbs = [word for word in words[index + 1 :] if word.is_finite and word.inflection is not Inflection.BASE]
    if later_verbs:
        return not is_habitual and later_verbs[0].inflection is Inflection.PAST
    has_definite_object = get_word(words, index + 1).is_in(
        "object_pronoun", "reflexive_pronoun", "possessive_determiner", "article"
    )
    return not is_habitual and has_definite_object and not has_finite_verb(words[index + 1 :])


def _refers_to_past(word: Word) -> bool:
    return word.inflection is Inflection.PAST or (
        word.text in ("yesterday", "ago", "last") and word.category is not Category.NOUN
    )


def _is_past_clause(words: Sequence[Word], verb: Word) -> bool:
    is_participle = verb.inflection is Inflection.PARTICIPLE
    return (find_earlier_verb(words, words.index(verb)) if is_participle else verb).inflection is Inflection.PAST
