"""Rewriting of English constructions that have a simpler equivalent which the later stages handle."""

from collections.abc import Callable, Sequence

from kriolu.engine.rendering import OutputUnit
from kriolu.engine.segmentation import TokenKind
from kriolu.engine.to_kriolu.noun_spans import find_extended_phrase_end, find_noun_phrase_end
from kriolu.engine.to_kriolu.numerals import merge_number_words, rewrite_clock_time, rewrite_date
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    Category,
    Inflection,
    Word,
    create_word,
    get_word,
    join_source_text,
    skip_adverbs,
    starts_clause,
)

Rule = Callable[[list[Word], int], None]


def apply_rules(words: Sequence[Word], rules: Sequence[Rule]) -> list[Word]:
    """Apply each rule at each index. A rule may insert, delete and move words."""
    result = list(words)
    for rule in rules:
        index = 0
        while index < len(result):
            rule(result, index)
            index += 1
    return result


def _matches_texts(words: Sequence[Word], index: int, *texts: str) -> bool:
    return all(get_word(words, index + offset).text == text for offset, text in enumerate(texts))


def _rewrite_going_to(words: list[Word], index: int) -> None:
    going_index = skip_adverbs(words, index + 1)
    if words[index].lemma == "be" and _matches_texts(words, going_index, "going", "to"):
        if words[going_index + 1].category is Category.INFINITIVE:
            modal = "would" if words[index].inflection is Inflection.PAST else "will"
            words[index] = create_word(modal, Category.MODAL, [words[index], *words[going_index : going_index + 2]])
            del words[going_index : going_index + 2]


def _rewrite_used_to(words: list[Word], index: int) -> None:
    is_passive = get_word(words, skip_adverbs(words, index - 1, -1)).lemma in ("be", "get")
    has_subject = (
        get_word(words, skip_adverbs(words, index - 1, -1)).category is not Category.NOUN
        or get_word(words, index - 1).is_person
        or not any(
            word.is_finite for word in words if word is not words[index] and word.inflection is not Inflection.BASE
        )
    )
    if (
        words[index].text == "used"
        and get_word(words, index + 1).category is Category.INFINITIVE
        and not is_passive
        and has_subject
    ):
        words[index : index + 2] = [create_word("would", Category.MODAL, words[index : index + 2])]
    elif words[index].text == "ought" and get_word(words, index + 1).text == "to":
        del words[index + 1]


def _rewrite_have_got(words: list[Word], index: int) -> None:
    got_index = skip_adverbs(words, index + 1)
    if words[index].text in ("have", "has") and get_word(words, got_index).text == "got":
        if get_word(words, got_index + 1).category is not Category.ADJECTIVE:
            del words[got_index]
    elif words[index].text == "got" and get_word(words, index + 1).category is Category.INFINITIVE:
        words[index] = create_word("have", Category.VERB, [words[index]])


def _rewrite_been_to(words: list[Word], index: int) -> None:
    following = get_word(words, index + 1)
    if words[index].text == "been" and following.text == "to" and following.category is Category.PREPOSITION:
        words[index] = create_word("go", Category.VERB, [words[index]])
        words[index].inflection = Inflection.PARTICIPLE


def _rewrite_optative(words: list[Word], index: int) -> None:
    """Turn "may God help you" into "so that God help you"."""
    has_subject = find_noun_phrase_end(words, index + 1) > index + 1 and get_word(words, index + 1).text != "i"
    is_wish = words[index].text == "may" and words[index].category is Category.MODAL and words[-1].text[0] != "?"
    if is_wish and has_subject and starts_clause(words, index):
        words[index] = create_word("so that", Category.SUBORDINATOR, [words[index]])


def _remove_comparison_verb(words: list[Word], index: int) -> None:
    """Turn "older than I am" into "older than I"."""
    end = find_noun_phrase_end(words, index + 1)
    is_elliptical = get_word(words, end).is_in("auxiliary") and get_word(words, end + 1).category in CLAUSE_SEPARATORS
    if words[index].text == "than" and end > index + 1 and is_elliptical:
        del words[end]


def _rewrite_age_modifier(words: list[Word], index: int) -> None:
    """Turn "a 5-year-old boy" into "a boy of 5 year"."""
    if words[index].category is Category.NUMBER and _matches_texts(words, index + 1, "-", "year-old"):
        end = find_noun_phrase_end(words, index + 3)
        age = [
            create_word("of", Category.PREPOSITION),
            words[index],
            create_word("year", Category.NOUN, [words[index + 2]]),
        ]
        words[index:end] = [*words[index + 3 : end], *age]


def _rewrite_bare_age(words: list[Word], index: int) -> None:
    """Turn "she is 90" into "she is 90 years old"."""
    number_index = skip_adverbs(words, index + 1)
    number, following = get_word(words, number_index), get_word(words, number_index + 1)
    is_final = following.category in CLAUSE_SEPARATORS or following.is_in("deictic_time")
    is_age = number.category is Category.NUMBER and number.text.replace("-", "").isalnum() and is_final
    if (
        words[index].lemma == "be"
        and is_age
        and get_word(words, index - 1).is_person
        and words[index - 1].text not in ("we", "they")
    ):
        words[number_index + 1 : number_index + 1] = [
            create_word("years", Category.NOUN),
            create_word("old", Category.ADJECTIVE),
        ]


def _move_infinitive_negation(words: list[Word], index: int) -> None:
    """Turn "told me not to go" into "told me to not go"."""
    previous = get_word(words, index - 1)
    is_negated = (
        words[index].category is Category.NEGATION and get_word(words, index + 1).category is Category.INFINITIVE
    )
    if is_negated and not previous.is_in("auxiliary"):
        words[index], words[index + 1] = words[index + 1], words[index]


def _rewrite_whose(words: list[Word], index: int) -> None:
    """Turn "whose phone is this" into "whose is this phone"."""
    end = find_noun_phrase_end(words, index)
    is_demonstrative = (
        get_word(words, end + 1).is_in("demonstrative") and get_word(words, end + 2).category in CLAUSE_SEPARATORS
    )
    if words[index].text == "whose" and get_word(words, end).lemma == "be" and is_demonstrative:
        words[index + 1 : end + 2] = [*words[end : end + 2], *words[index + 1 : end]]


def _separate_vocative(words: list[Word], index: int) -> None:
    """Supply the comma that messages omit in "mom can you call" and "thank you so much grandpa"."""
    word, following = words[index], get_word(words, index + 1)
    is_address = word.is_in("address_noun") and word.text == word.lemma or word.category is Category.NAME
    starts_question = (
        following.is_finite
        and get_word(words, index + 2).text in ("you", "i", "we")
        and (following.is_in("auxiliary") or following.category is Category.MODAL)
    )
    starts_clause_after = following.is_in("nominative_pronoun") or following.text in ("how", "where", "what", "please")
    if is_address and index == 0 and (starts_question or starts_clause_after):
        words.insert(index + 1, _create_comma())
    elif (
        is_address
        and get_word(words, index - 1).text in ("so much", "very much", "a lot", "you")
        and following.category in CLAUSE_SEPARATORS
    ):
        words.insert(index, _create_comma())


def _create_comma() -> Word:
    unit = OutputUnit(",", kind=TokenKind.PUNCTUATION, has_space_before=False)
    return Word(",", "", Category.PUNCTUATION, ",", copied_unit=unit)


def _rewrite_what_like(words: list[Word], index: int) -> None:
    """Turn "what is the weather like" into "how is the weather"."""
    end = find_extended_phrase_end(words, index + 2)
    if words[index].text == "what" and get_word(words, index + 1).lemma == "be" and get_word(words, end).text == "like":
        words[index] = create_word("how", Category.QUESTION_WORD, [words[index], words.pop(end)])


def _move_degree_adjective(words: list[Word], index: int) -> None:
    """Turn "how big he is" into "how he is big"."""
    end = find_noun_phrase_end(words, index + 2)
    has_adjective = words[index].text == "how" and get_word(words, index + 1).category is Category.ADJECTIVE
    if has_adjective and end > index + 2 and get_word(words, end).lemma == "be" and words[index + 1].text != "old":
        words.insert(end, words.pop(index + 1))


def _remove_anticipatory_it(words: list[Word], index: int) -> None:
    """Turn "I like it when" into "I like when"."""
    if words[index].lemma in ("like", "love", "hate") and _matches_texts(words, index + 1, "it", "when"):
        del words[index + 1]


def _rewrite_both_and(words: list[Word], index: int) -> None:
    """Give the "and" of "both rice and beans" its correlative form."""
    end = find_noun_phrase_end(words, index)
    if (
        words[index].text == "both"
        and end > index + 1
        and get_word(words, end).text == "and"
        and find_noun_phrase_end(words, end + 1) > end + 1
    ):
        words[index] = create_word("both (correlative)", Category.CONJUNCTION, [words[index]])
        words[end] = create_word("and (correlative)", Category.CONJUNCTION, [words[end]])


def _rewrite_measures(words: list[Word], index: int) -> None:
    """Rewrite "one more" as "more one", "times a day" as "times per day" and "two hours late" as "late two hours"."""
    word, following, previous = words[index], get_word(words, index + 1), get_word(words, index - 1)
    if (
        word.category is Category.NUMBER
        and following.text == "more"
        and get_word(words, index + 2).text not in ("time", "than")
    ):
        words[index : index + 2] = [following, word]
    elif (
        word.text in ("a", "an")
        and following.is_in("time_noun")
        and previous.inflection is Inflection.PLURAL
        and (get_word(words, index - 2).category is Category.NUMBER or previous.text == "times")
    ):
        words[index] = create_word("per", Category.PREPOSITION, [word])
    elif (
        word.is_in("time_noun")
        and following.text in ("late", "early")
        and (previous.category is Category.NUMBER or previous.text in ("a", "an"))
    ):
        words.insert(index - 1, words.pop(index + 1))


def _rewrite_let_us(words: list[Word], index: int) -> None:
    """Turn "let's go" into "we go", with a verb that takes no marker."""
    verb = get_word(words, skip_adverbs(words, index + 2))
    if _matches_texts(words, index, "let", "us") and starts_clause(words, index) and verb.category is Category.VERB:
        if not words[index + 1].source_text or verb.text != "know":
            verb.inflection = Inflection.BARE
            words[index : index + 2] = [create_word("we", Category.PRONOUN, words[index : index + 2])]


def _restore_subject(words: list[Word], index: int) -> None:
    """Supply the "I" that messages omit in "miss you" and "hope you are well"."""
    word, following = words[index], get_word(words, index + 1)
    is_elliptical = word.is_in("subjectless_verb") and word.text == word.lemma and word.category is Category.VERB
    follows_separator = starts_clause(words, index) and get_word(words, index - 1).category is not Category.CONJUNCTION
    if is_elliptical and follows_separator and (following.text == "you" or word.text == "hope"):
        words.insert(index, create_word("i", Category.PRONOUN))


def _rewrite_plural_you(words: list[Word], index: int) -> None:
    if words[index].text == "you" and get_word(words, index + 1).text in ("all", "guys", "both", "two"):
        if (
            find_noun_phrase_end(words, index + 1) <= index + 2
            or words[index + 1].text == "two"
            and words[0].is_in("question_word")
        ):
            words[index : index + 2] = [create_word("you all", Category.PRONOUN, words[index : index + 2])]


def _rewrite_tag_question(words: list[Word], index: int) -> None:
    """Replace ", isn't it?" by the invariant tag, and drop the echo in "yes, I do"."""
    end = len(words) - (words[-1].category is Category.PUNCTUATION)
    tail = [word for word in words[index + 1 : end] if word.category is not Category.NEGATION]
    if len(tail) != 2 or words[index].text != ",":
        return
    auxiliaries = [word.is_finite and (word.is_in("auxiliary") or word.category is Category.MODAL) for word in tail]
    previous = get_word(words, index - 1)
    if auxiliaries[0] and tail[1].is_in("subject_pronoun") and any(word.is_finite for word in words[:index]):
        words[index + 1 : end] = [create_word("is it not", Category.INTERJECTION, words[index + 1 : end])]
    elif (
        auxiliaries[1]
        and tail[0].is_in("subject_pronoun")
        and previous.text in ("yes", "no")
        and tail[1].lemma not in ("can", "have")
    ):
        previous.source_text = join_source_text([previous, *words[index + 1 : end]])
        del words[index:end]


def _move_dative_pronoun(words: list[Word], index: int) -> None:
    """Turn "give the book to me" into "give me the book", since the recipient is the clitic."""
    if words[index].category is not Category.VERB or not words[index].is_in("dative_verb"):
        return
    object_end = find_noun_phrase_end(words, index + 1)
    recipient = get_word(words, object_end + 1)
    is_pronoun = recipient.category is Category.PRONOUN and recipient.is_in("object_pronoun")
    if get_word(words, object_end).text == "to" and is_pronoun:
        words[index + 1 : object_end + 2] = [recipient, *words[index + 1 : object_end]]


def _move_floating_quantifier(words: list[Word], index: int) -> None:
    """Turn "we are all" into "we all are"."""
    is_floating = words[index].text in ("all", "both") and find_noun_phrase_end(words, index) == index + 1
    previous = get_word(words, index - 1)
    has_predicate = (
        get_word(words, index + 1).category not in CLAUSE_SEPARATORS and get_word(words, index + 1).text != "of"
    )
    if is_floating and has_predicate and (previous.lemma in ("be", "have") or previous.category is Category.MODAL):
        words[index - 1], words[index] = words[index], previous


RULES_BEFORE_INVERSION = (
    _rewrite_plural_you,
    _rewrite_measures,
    _rewrite_both_and,
    _rewrite_what_like,
    _move_degree_adjective,
    _remove_anticipatory_it,
    _separate_vocative,
    _rewrite_whose,
    _rewrite_optative,
    _rewrite_age_modifier,
    _remove_comparison_verb,
    _rewrite_tag_question,
    _restore_subject,
    rewrite_date,
    merge_number_words,
    rewrite_clock_time,
)
RULES_AFTER_INVERSION = (
    _rewrite_going_to,
    _rewrite_used_to,
    _rewrite_have_got,
    _rewrite_bare_age,
    _move_infinitive_negation,
    _rewrite_been_to,
    _rewrite_let_us,
    _move_dative_pronoun,
    _move_floating_quantifier,
)
