"""The reading of the contracted 's and 'd."""

from collections.abc import Sequence

from kriolu.engine.to_kriolu.analysis.noun_spans import determines_noun
from kriolu.engine.to_kriolu.analysis.tagging import set_category
from kriolu.engine.to_kriolu.analysis.verb_forms import has_base_form
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    OBJECT_START_CATEGORIES,
    PAST_INFLECTIONS,
    SPECIFIER_CATEGORIES,
    WORD_CLASSES,
    Category,
    Inflection,
    Word,
    get_word,
    has_finite_verb,
    skip_adverbs,
)


def resolve_clitic(words: Sequence[Word], index: int) -> None:
    """Resolve 's as a genitive, "is" or "has", and 'd as "would" or "had"."""
    word = words[index]
    if word.source_text or word.text not in ("'s", "is", "would"):
        return
    verb_index = index + 1 if get_word(words, index + 1).text == "left" else skip_adverbs(words, index + 1)
    following = get_word(words, verb_index)
    is_participle = following.category is Category.VERB and following.inflection in PAST_INFLECTIONS
    complement = get_word(words, verb_index + 1)
    is_counted = complement.category is Category.NUMBER and not get_word(words, verb_index + 2).is_in("time_noun")
    has_object = complement.category in OBJECT_START_CATEGORIES or complement.is_in("destination_noun") or is_counted
    is_progressive = (
        following.has_gerund_suffix
        and Category.VERB in following.readings
        and not any(each.is_finite or each.category is Category.PREPOSITION for each in words[:index])
        and not has_finite_verb(words[index:])
    )
    precedes_base_form = (
        following.is_in("subject_pronoun") and Category.VERB in complement.readings and has_base_form(complement)
    )
    if (
        get_word(words, index - 1).is_in("question_word")
        and precedes_base_form
        and complement.category is Category.VERB
        and complement.text != "like"
    ):
        _set_auxiliary(word, "did" if word.text == "would" else "does")
    elif word.text == "would" and following.text == "no":
        _set_auxiliary(word, "had")
    elif word.text == "would":
        if Category.VERB in following.readings and not has_base_form(following) and following.text != "better":
            _set_auxiliary(word, "had")
            set_category(following, Category.VERB, Inflection.PARTICIPLE)
    elif following.text == "left" and get_word(words, index - 1).text == "what":
        _set_auxiliary(word, "is")
        set_category(following, Category.VERB, Inflection.PARTICIPLE)
    elif following.text in WORD_CLASSES["perfect_participle"] or (is_participle and has_object):
        _set_auxiliary(word, "has")
    elif is_progressive or not _is_genitive(words, index):
        _set_auxiliary(word, "is")


def _is_genitive(words: Sequence[Word], index: int) -> bool:
    """A genitive precedes its noun, or lacks one at a pause and in "at Ana's with the kids"."""
    modifier = get_word(words, index - 2)
    start = index - 2 - (modifier.category in SPECIFIER_CATEGORIES or modifier.is_in("title"))
    is_place = get_word(words, start).text in ("at", "to", "by") or get_word(words, index - 1).text == "year"
    is_double = get_word(words, start).text == "of" and get_word(words, start - 1).is_in("person_noun")
    is_predicate = get_word(words, start).lemma == "be" and get_word(words, start).is_finite and start > 1
    return (
        is_place
        or is_double
        or is_predicate
        or determines_noun(words, index)
        or get_word(words, index + 1).category in CLAUSE_SEPARATORS
    )


def _set_auxiliary(word: Word, text: str) -> None:
    word.text = text
    set_category(word, Category.VERB)
