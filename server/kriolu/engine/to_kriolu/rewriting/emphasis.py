"""Rewriting of English emphasis and contrast into the forms that Kriolu uses."""

from kriolu.engine.to_kriolu.analysis.noun_spans import find_extended_phrase_end, find_noun_phrase_end
from kriolu.engine.to_kriolu.rules import triggered_by
from kriolu.engine.to_kriolu.words import (
    PAUSE_CATEGORIES,
    Category,
    Word,
    create_word,
    find_clause_start,
    find_earlier_verb,
    get_neighbors,
    get_word,
    has_finite_verb,
    join_source_text,
    matches_texts,
    starts_clause,
)

INDEPENDENT_POSSESSIVES = {"my": "mine", "your": "yours", "her": "hers", "our": "ours", "their": "theirs"}


@triggered_by("brand", "really")
def _rewrite_attributive_degree(words: list[Word], index: int) -> None:
    """Make one adjective of "brand new", and turn "a really cold beer" into "a very cold beer"."""
    previous, word, following = get_neighbors(words, index)
    is_counted = previous.text in ("a", "an") or previous.category is Category.NUMBER
    if matches_texts(words, index, "brand", "new"):
        words[index : index + 2] = [create_word("brand new (unused)", Category.ADJECTIVE, [word, following])]
    elif word.text == "really" and is_counted and following.category is Category.ADJECTIVE:
        words[index] = create_word("very", Category.ADVERB, [word])


@triggered_by("such")
def _postpose_such(words: list[Word], index: int) -> None:
    """Turn "such good fish" into "good fish so"."""
    if words[index].text != "such" or get_word(words, index + 1).category is not Category.ADJECTIVE:
        return
    end = find_noun_phrase_end(words, index)
    if get_word(words, end).category in PAUSE_CATEGORIES:
        words[index:end] = [*words[index + 1 : end], create_word("so", Category.ADVERB, [words[index]])]


@triggered_by("single")
def _rewrite_negated_single(words: list[Word], index: int) -> None:
    """Read the "a single" of "he did not say a single word" as "not even one"."""
    if not matches_texts(words, index, "a", "single") or get_word(words, index + 2).is_in("single_compound_noun"):
        return
    if any(word.text in ("not", "never", "without") for word in words[find_clause_start(words, index) : index]):
        words[index : index + 2] = [create_word("a single (negated)", Category.DETERMINER, words[index : index + 2])]


@triggered_by("alone")
def _remove_all_before_alone(words: list[Word], index: int) -> None:
    """Turn "she lives all alone" into "she lives alone"."""
    if matches_texts(words, index, "all", "alone"):
        words[index].source_text = join_source_text([words.pop(index), words[index]])


@triggered_by("own")
def _rewrite_independent_own(words: list[Word], index: int) -> None:
    """Turn "this boat is my own" into "this boat is mine", and "I brought my own" into "I brought mine"."""
    previous, word, following = get_neighbors(words, index)
    is_complement = previous.category is Category.VERB and get_word(words, index + 2).category in PAUSE_CATEGORIES
    if is_complement and word.text in INDEPENDENT_POSSESSIVES and following.text == "own":
        words[index : index + 2] = [
            create_word(INDEPENDENT_POSSESSIVES[word.text], Category.PRONOUN, [word, following])
        ]


@triggered_by("fastest", "hardest", "earliest", "loudest", "quickest")
def _remove_article_before_adverb(words: list[Word], index: int) -> None:
    """Turn "who runs the fastest" into "who runs fastest"."""
    word, following = words[index], get_word(words, index + 1)
    is_final = get_word(words, index + 2).category in PAUSE_CATEGORIES
    if word.text != "the" or not following.is_in("flat_adverb") or not is_final:
        return
    verb = find_earlier_verb(words, index)
    if verb.is_in("intransitive_verb", "locative_verb") and not verb.is_in("linking_verb"):
        following.source_text = join_source_text([words.pop(index), following])


@triggered_by("but")
def _move_contrastive_negation(words: list[Word], index: int) -> None:
    """Turn "I eat fish but not meat" into "I eat fish but meat no"."""
    if not matches_texts(words, index, "but", "not") or not has_finite_verb(words[:index]):
        return
    end = find_extended_phrase_end(words, index + 2)
    if end > index + 2 and words[end - 1].category is Category.NOUN and get_word(words, end).text in ("", ".", "!"):
        negation = create_word("not (contrast)", Category.ADVERB, [words[index + 1]])
        words[index + 1 : end] = [*words[index + 2 : end], negation]


@triggered_by("even")
def _negate_verb_after_not_even(words: list[Word], index: int) -> None:
    """Turn "not even his mother knew" into "not even his mother not knew", since Kriolu negates the verb too."""
    if matches_texts(words, index, "not", "even") and starts_clause(words, index):
        end = find_extended_phrase_end(words, index + 2)
        if end > index + 2 and get_word(words, end).is_finite:
            words.insert(end + words[end].is_finite_auxiliary, create_word("not", Category.NEGATION))


@triggered_by("far")
def _rewrite_distant_so_far(words: list[Word], index: int) -> None:
    """Turn "so far from home" into "very far from home", which avoids the adverb of time "so far"."""
    is_distance = matches_texts(words, index, "so", "far", "from")
    if is_distance and all(word.text != "that" for word in words[index:]):
        words[index] = create_word("very", Category.ADVERB, [words[index]])


EMPHASIS_RULES = (
    _rewrite_attributive_degree,
    _postpose_such,
    _rewrite_negated_single,
    _remove_all_before_alone,
    _rewrite_independent_own,
    _remove_article_before_adverb,
    _move_contrastive_negation,
    _negate_verb_after_not_even,
    _rewrite_distant_so_far,
)
