"""The extent of a noun phrase in a list of tagged words."""

from collections.abc import Sequence

from kriolu.engine.to_kriolu.words import (
    NOMINAL_CATEGORIES,
    PAST_INFLECTIONS,
    SPECIFIER_CATEGORIES,
    VERBAL_CATEGORIES,
    Category,
    Inflection,
    Word,
    find_earlier_verb,
    get_word,
    skip_adverbs,
)

STACKING_DETERMINERS = frozenset({"other", "more", "few", "many", "most", "least", "less"})


def find_noun_phrase_end(words: Sequence[Word], start: int) -> int:
    """Return the index after the noun phrase at `start`, with its genitives, or `start` if none begins there."""
    word = get_word(words, start)
    is_pronoun = word.category in (Category.PRONOUN, Category.EXISTENTIAL)
    end = start + 1 if is_pronoun else _find_simple_phrase_end(words, start)
    if word.text in ("what time", "which one"):
        return start + 1
    while end > start and get_word(words, end).category is Category.GENITIVE:
        end = _find_simple_phrase_end(words, end + 1)
    return next((index + 1 for index in range(start, end) if words[index].ends_phrase), end)


def starts_noun_phrase(words: Sequence[Word], index: int) -> bool:
    return find_noun_phrase_end(words, index) > index


def determines_noun(words: Sequence[Word], index: int) -> bool:
    """Return whether a noun follows the word at `index`, with no determiner of its own."""
    end = find_noun_phrase_end(words, index + 1)
    following = get_word(words, index + 1)
    has_determiner = following.category is Category.POSSESSIVE or following.is_in("article")
    return (
        end > index + 1 and words[end - 1].category in (*NOMINAL_CATEGORIES, Category.GENITIVE) and not has_determiner
    )


def find_extended_phrase_end(words: Sequence[Word], start: int) -> int:
    """Like `find_noun_phrase_end`, but include coordinated phrases and complements with "of"."""
    end = find_noun_phrase_end(words, start)
    while end > start and get_word(words, end).text in ("of", "and", "per"):
        next_end = find_noun_phrase_end(words, end + 1)
        starts_new_clause = words[end].text == "and" and get_word(words, end + 1).is_in(
            "nominative_pronoun", "question_word"
        )
        if next_end == end + 1 or starts_new_clause:
            break
        end = next_end
    return end


def _find_simple_phrase_end(words: Sequence[Word], start: int) -> int:
    specifiers_end = _skip_specifiers(words, start)
    modifiers_end = specifiers_end
    head_end = None
    while True:
        modifiers_end = _skip_modifiers(words, modifiers_end)
        if get_word(words, modifiers_end).category not in NOMINAL_CATEGORIES:
            break
        head_end = modifiers_end = _skip_nouns(words, modifiers_end)
        if not _continues_proper_name(words, head_end):
            break
    if head_end:
        return head_end
    has_article = specifiers_end > start and (
        words[start].is_in("article") or words[start].category is Category.POSSESSIVE
    )
    if has_article or (modifiers_end > start and words[modifiers_end - 1].text == "one"):
        return modifiers_end
    while get_word(words, specifiers_end).category is Category.NUMBER:
        specifiers_end += 1
    return specifiers_end


def _skip_specifiers(words: Sequence[Word], start: int) -> int:
    index = start
    while get_word(words, index).category in SPECIFIER_CATEGORIES:
        word = words[index]
        follows_predeterminer = index == start or words[index - 1].text in ("all", "both", "half", "such")
        is_stacked = word.text in STACKING_DETERMINERS and words[start].text not in ("this", "that")
        if not follows_predeterminer and not is_stacked:
            break
        index += 1
    return index


def _skip_modifiers(words: Sequence[Word], start: int) -> int:
    index = start
    while _is_modifier(words, index, start):
        index += 1
    return index


def _is_modifier(words: Sequence[Word], index: int, start: int) -> bool:
    previous, word, following = (get_word(words, index + offset) for offset in (-1, 0, 1))
    follows_adjective = index > start and previous.category is Category.ADJECTIVE
    if word.category is Category.NUMBER:
        return not (index == start + 1 and _is_predicative(words, start))
    if word.text == "even" and word.category is Category.ADVERB:
        return False
    if word.text == "only":
        return previous.category in SPECIFIER_CATEGORIES
    if word.category is Category.ADJECTIVE:
        if following.is_in("weekday") and word.is_in("brief_state", "temporary_adjective") and word.text != "good":
            return previous.category in SPECIFIER_CATEGORIES
        return not (follows_adjective and _starts_time_adverbial(words, index))
    if word.text == "," and following.text == "and":
        return follows_adjective and get_word(words, index + 2).category is Category.ADJECTIVE
    is_degree = word.is_in("degree_adverb") or (word.category is Category.ADVERB and word.text.endswith("ly"))
    joins_adjectives = word.text in ("and", "or", ",") and (
        follows_adjective or (index > start and previous.text == ",")
    )
    return following.category is Category.ADJECTIVE and (is_degree or joins_adjectives)


def _is_predicative(words: Sequence[Word], index: int) -> bool:
    """Recognize the adjective in "got divorced two years ago", which follows its verb directly."""
    is_adjective = words[index].category is Category.ADJECTIVE and not words[index].is_in("prenominal_adjective")
    return is_adjective and get_word(words, index - 1).category in (Category.VERB, Category.ADVERB)


def _skip_nouns(words: Sequence[Word], index: int) -> int:
    index += 1
    while get_word(words, index).category in NOMINAL_CATEGORIES:
        previous, word = words[index - 1], words[index]
        is_new_phrase = previous.is_plural and find_earlier_verb(words, index).is_in("dative_verb")
        is_second_object = previous.category is Category.NAME and get_word(words, index - 2).is_in("dative_verb")
        if is_new_phrase or word.is_in("weekday") or (is_second_object and word.category is Category.NOUN):
            break
        index += 1
    return index


def _continues_proper_name(words: Sequence[Word], index: int) -> bool:
    """Recognize a capitalized adjective inside a name, as in "Fogo Natural Park"."""
    word = get_word(words, index)
    following = get_word(words, index + 1)
    return word.category is Category.ADJECTIVE and word.is_capitalized and following.category is Category.NOUN


def _starts_time_adverbial(words: Sequence[Word], index: int) -> bool:
    following = get_word(words, index + 1)
    return words[index].text in ("last", "next") and following.is_in("time_noun", "weekday")


def find_modified_phrase_end(words: Sequence[Word], start: int) -> int:
    """Like `find_extended_phrase_end`, but include prepositional phrases, "here" and relative clauses."""
    end = find_extended_phrase_end(words, start)
    if end == start or words[start].is_in("subject_pronoun") or words[start].text == "there":
        return end
    while True:
        word = get_word(words, end)
        if word.text in ("here", "there", "over there"):
            end += 1
        elif word.category is Category.PREPOSITION and get_word(words, end + 1).text in ("here", "there"):
            end += 2
        elif word.text == "with" and get_word(words, end + 1).text.endswith("than"):
            end += 1
        elif (word.category is Category.PREPOSITION or word.text == "to") and starts_noun_phrase(words, end + 1):
            end = find_extended_phrase_end(words, end + 1)
        elif (clause_end := find_relative_clause_end(words, end)) > end:
            end = clause_end
        else:
            return end


def find_relative_clause_end(words: Sequence[Word], start: int) -> int:
    """Return the index after the verb and object of a relative clause at `start`, or `start` if none begins there."""
    first = get_word(words, start)
    has_marker = first.text in ("that", "who", "which")
    if not (has_marker or first.is_in("subject_pronoun") or first.category in (Category.POSSESSIVE, Category.NAME)):
        return start
    subject_end = find_noun_phrase_end(words, start + has_marker)
    verb_index = skip_adverbs(words, subject_end)
    if get_word(words, verb_index).category not in VERBAL_CATEGORIES:
        return start
    while words[verb_index].is_in("auxiliary", "modal"):
        next_index = skip_adverbs(words, verb_index + 1)
        following = get_word(words, next_index)
        if following.category is not Category.VERB or following.inflection is Inflection.PRESENT:
            break
        verb_index = next_index
    end = verb_index + 1
    if subject_end == start + has_marker or get_word(words, end).is_in("object_pronoun"):
        end = find_noun_phrase_end(words, end)
    preposition_index = find_noun_phrase_end(words, end)
    is_stranded = get_word(words, preposition_index).text in ("from", "with", "about", "of", "for")
    if is_stranded and get_word(words, preposition_index + 1).inflection in PAST_INFLECTIONS:
        return preposition_index + 1
    return end + get_word(words, end).is_in("deictic_time")
