"""Rewriting of English constructions that have a simpler equivalent which the later stages handle."""

from collections.abc import Callable, Sequence

from kriolu.engine.to_kriolu.noun_spans import find_noun_phrase_end
from kriolu.engine.to_kriolu.numerals import merge_number_words, rewrite_date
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
    if words[index].text == "you" and get_word(words, index + 1).text in ("all", "guys", "both"):
        if find_noun_phrase_end(words, index + 1) <= index + 2:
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
    _rewrite_tag_question,
    _restore_subject,
    rewrite_date,
    merge_number_words,
)
RULES_AFTER_INVERSION = (
    _rewrite_going_to,
    _rewrite_used_to,
    _rewrite_have_got,
    _rewrite_let_us,
    _move_dative_pronoun,
    _move_floating_quantifier,
)
