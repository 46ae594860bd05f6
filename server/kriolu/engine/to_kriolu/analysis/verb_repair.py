"""Rules that find the verbs which the tagger reads as nouns in commands, questions and short messages."""

from collections.abc import Sequence

from kriolu.engine.to_kriolu.analysis.noun_spans import (
    find_extended_phrase_end,
)
from kriolu.engine.to_kriolu.analysis.question_repair import is_inverted_auxiliary, restore_question_verb
from kriolu.engine.to_kriolu.analysis.tagging import set_category
from kriolu.engine.to_kriolu.analysis.verb_forms import (
    LIKELY_VERB_MARGIN,
    USUAL_VERB_MARGIN,
    can_be_verb,
    has_base_form,
    is_likely_verb,
)
from kriolu.engine.to_kriolu.rules import triggered_by
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    NOMINAL_CATEGORIES,
    OBJECT_START_CATEGORIES,
    PAST_INFLECTIONS,
    PAUSE_CATEGORIES,
    Category,
    Inflection,
    Word,
    create_word,
    ends_with_question_mark,
    find_clause_end,
    find_clause_start,
    find_earlier_verb,
    get_neighbors,
    get_word,
    has_finite_verb,
    skip_adverbs,
    starts_clause,
)


def repair_verb(words: Sequence[Word], index: int) -> None:
    """Read the noun as a verb in "we fish", "text me" and "does the boat leave"."""
    word = words[index]
    lacks_verb = get_word(words, index - 1).is_in("nominative_pronoun") and not has_finite_verb(words)
    precedes_object = (
        (index == 0 or get_word(words, index - 1).text == ",")
        and get_word(words, index + 1).is_in("article", "possessive_determiner", "demonstrative")
        and word.is_in("adjectival_verb")
    )
    if can_be_verb(word) or ((lacks_verb or precedes_object) and Category.VERB in word.readings):
        if _follows_subject_pronoun(words, index):
            _set_finite_verb(words, index)
        elif (
            _names_sensation(words, index)
            or _continues_present_verb(words, index)
            or (has_base_form(word) and _expects_base_form(words, index))
        ):
            set_category(word, Category.VERB)
    if is_inverted_auxiliary(words, index):
        restore_question_verb(words, index)


@triggered_by("last")
def move_preverbal_last(words: list[Word], index: int) -> None:
    """Turn "when did you last see him" into "when did you see him last time", so that "last" is not the verb."""
    previous, word, following = get_neighbors(words, index)
    if (
        word.text == "last"
        and previous.is_in("subject_pronoun")
        and is_likely_verb(following)
        and not following.is_in("time_noun")
    ):
        adverb = create_word("last (occasion)", Category.ADVERB, [words.pop(index)])
        words.insert(find_clause_end(words, index), adverb)


def _expects_base_form(words: Sequence[Word], index: int) -> bool:
    is_phrasal = (
        words[index].category is Category.ADJECTIVE
        and words[index].is_in("adjectival_verb")
        and get_word(words, index + 1).text in ("down", "up")
    )
    return (
        is_phrasal
        or _follows_auxiliary(words, index)
        or _starts_command(words, index)
        or _continues_command(words, index)
        or _follows_causative_object(words, index)
        or _continues_alternative(words, index)
    )


def _continues_alternative(words: Sequence[Word], index: int) -> bool:
    """Recognize "study" in "would rather play than study"."""
    return (
        get_word(words, index - 1).text == "than"
        and any(word.text == "rather" for word in words[:index])
        and is_likely_verb(words[index])
    )


def _follows_causative_object(words: Sequence[Word], index: int) -> bool:
    """Recognize "play" in "let the boy play" and "ring" in "hear the phone ring"."""
    previous, word, _ = get_neighbors(words, index)
    verb = find_earlier_verb(words, index)
    if previous.text in ("one", "ones") and verb.lemma == "let":
        return is_likely_verb(word)
    if previous.text in ("you", "him", "them", "me", "us") and verb.lemma in ("see", "hear", "watch", "help"):
        return word.is_in("serial_complement", "adjectival_verb") and word.text not in ("calm", "warm")
    if previous.category not in NOMINAL_CATEGORIES or not verb.is_in("causative_verb"):
        return False
    end = find_extended_phrase_end(words, words.index(verb) + 1)
    if end <= index or get_word(words, end).category is Category.VERB:
        return False
    return word.is_in("usual_predicate") or (verb.lemma == "let" and (end == index + 1 or is_likely_verb(word)))


def _find_subject_and_auxiliary(words: Sequence[Word], index: int) -> tuple[int, Word]:
    """Return the index of the word that may be the subject of `index`, and the word before that subject."""
    subject_index = skip_adverbs(words, index - 1, -1)
    is_quantified = get_word(words, subject_index).text in ("all", "both")
    subject_index -= is_quantified and get_word(words, subject_index - 1).text in ("we", "they")
    return subject_index, get_word(words, skip_adverbs(words, subject_index - 1, -1))


def _follows_subject_pronoun(words: Sequence[Word], index: int) -> bool:
    """Recognize "fish" in "we fish"."""
    subject_index, auxiliary = _find_subject_and_auxiliary(words, index)
    subject, word = get_word(words, subject_index), words[index]
    is_reported = subject.is_in("nominative_pronoun") and get_word(words, subject_index - 2).is_in("proposition_noun")
    is_inverted = auxiliary.lemma in ("be", "have") and not (is_reported and not ends_with_question_mark(words))
    if is_inverted or word.has_gerund_suffix or word.text == "still":
        return False
    if subject.text in ("you", "it") and auxiliary.lemma in ("hope", "think", "guess", "suppose", "bet"):
        return is_likely_verb(word) or word.text == "like"
    if subject.text == "you" and auxiliary.text in ("more", "less"):
        return True
    if subject.text in ("this", "that"):
        return (subject_index == 0 or auxiliary.text == "how long") and word.is_plural
    return subject.is_in("nominative_pronoun") or (
        subject.is_in("subject_pronoun") and starts_clause(words, subject_index)
    )


def _set_finite_verb(words: Sequence[Word], index: int) -> None:
    word = words[index]
    _, auxiliary = _find_subject_and_auxiliary(words, index)
    is_infinitive = auxiliary.lemma == "do" or auxiliary.category is Category.MODAL
    is_past = word.inflection in PAST_INFLECTIONS and word.text not in ("come", "run", "become")
    set_category(word, Category.VERB, Inflection.PAST if is_past and not is_infinitive else None)


def _names_sensation(words: Sequence[Word], index: int) -> bool:
    """Recognize the verb in "my whole body aches" and "it is wet and smells bad"."""
    previous, word, following = get_neighbors(words, index)
    if not word.is_in("sensation_verb"):
        return False
    if previous.text == "and":
        return following.category is Category.ADJECTIVE or following.text in ("of", "like")
    start = find_clause_start(words, index)
    has_subject = index > start + 1 and words[start].is_in("article", "possessive_determiner", "demonstrative")
    is_perceived = word.lemma in ("smell", "taste") or previous.is_in("body_part")
    if not (has_subject and is_perceived) or has_finite_verb(words[start : find_clause_end(words, index)]):
        return False
    is_plural = previous.is_plural or previous.is_in("lexical_plural") or get_word(words, start - 1).text == "and"
    return Category.NOUN in previous.readings and (is_plural or word.is_plural)


def _continues_present_verb(words: Sequence[Word], index: int) -> bool:
    """Recognize "cries" in "he sleeps all day and cries at night"."""
    previous, word, _ = get_neighbors(words, index)
    if not word.is_plural:
        return False
    if previous.text == "who" and get_word(words, index + 1).text != "are":
        return True
    if previous.text in ("still", "always", "never", "often"):
        return get_word(words, index - 2).text in ("and", "but", "that", "who")
    if previous.text != "and":
        return words[0].text == "whoever" and previous.text in ("first", "last", "late") and is_likely_verb(word)
    earlier_verb, conjunct = find_earlier_verb(words, index), get_word(words, index - 2)
    follows_main_verb = earlier_verb.inflection is Inflection.PRESENT and not earlier_verb.is_in("auxiliary")
    follows_adverbial = conjunct.category in (Category.ADVERB, Category.VERB) or conjunct.is_in("time_noun")
    return (
        follows_main_verb
        and (not conjunct.is_plural or get_word(words, index + 1).category is Category.NUMBER)
        and (follows_adverbial or is_likely_verb(word, USUAL_VERB_MARGIN))
    )


def _continues_command(words: Sequence[Word], index: int) -> bool:
    """Recognize "rest" in "go home and rest", where a bare singular noun could not stand."""
    previous, word, following = get_neighbors(words, index)
    verb = find_earlier_verb(words, index)
    is_command = verb.category is Category.VERB and verb.inflection is Inflection.BASE
    if previous.text == "then" and following.category in PAUSE_CATEGORIES:
        return word.is_in("serial_complement")
    if not is_command or previous.text != "and" or word.category is not Category.NOUN or word.is_in("food"):
        return False
    return word.is_in("serial_complement") and following.category is not Category.NOUN


def _follows_auxiliary(words: Sequence[Word], index: int) -> bool:
    """Recognize "text" in "will text", "do not text" and "want to text"."""
    previous, word, following = get_neighbors(words, index)
    auxiliary_index = skip_adverbs(words, index - 1, -1)
    auxiliary, governor = get_word(words, auxiliary_index), get_word(words, index - 2)
    if auxiliary.category is Category.MODAL:
        return not is_inverted_auxiliary(words, auxiliary_index)
    if auxiliary.lemma == "do":
        return get_word(words, auxiliary_index + 1).category is Category.NEGATION
    if previous.text in ("go", "come") and previous.category is Category.VERB:
        is_direction = word.text in ("home", "back", "round", "near", "close")
        has_object = following.is_in("article", "possessive_determiner", "object_pronoun") and not is_direction
        return word.is_in("serial_complement") or (has_object and not get_word(words, index + 2).is_in("time_noun"))
    if previous.text != "to":
        follows_help = previous.lemma == "help" and previous.category is Category.VERB
        return (previous.is_in("object_pronoun") and governor.lemma == "let") or (
            follows_help and word.is_in("serial_complement")
        )
    is_turn = governor.text == "turn" and get_word(words, index - 3).text in ("my", "your", "his", "her", "our")
    takes_infinitive = governor.is_in("bare_infinitive_verb") or governor.lemma in ("have", "forget", "how") or is_turn
    is_habit = governor.text == "used" and get_word(words, skip_adverbs(words, index - 3, -1)).category in (
        *NOMINAL_CATEGORIES,
        Category.PRONOUN,
    )
    has_object = following.category in OBJECT_START_CATEGORIES
    follows_object = (
        governor.category in (Category.NOUN, Category.PRONOUN) and get_word(words, index - 3).text != "from"
    )
    ends_purpose = (
        follows_object
        and (
            following.category in PAUSE_CATEGORIES
            or (following.category is Category.NOUN and find_earlier_verb(words, index).is_in("motion_verb"))
        )
        and not word.is_in("destination_noun", "bare_noun")
    )
    follows_destination = governor.category is Category.NAME and get_word(words, index - 3).text == "to"
    return (
        (takes_infinitive and (word.text == "cost" or not governor.is_in("motion_verb")))
        or follows_destination
        or is_habit
        or (has_object and is_likely_verb(word))
        or ends_purpose
    )


def _starts_command(words: Sequence[Word], index: int) -> bool:
    """Recognize "text" in "text me" and "please text"."""
    previous, word, following = get_neighbors(words, index)
    if not starts_clause(words, index) or previous.category is Category.SUBORDINATOR or word.text == "like":
        return False
    is_advice = (
        index == 0
        and word.is_in("serial_complement")
        and (following.text in ("so", "so that", "hard", "more") or following.text.endswith("ly"))
    )
    is_command = index == 0 and word.is_in("command_verb") and following.text in ("everything", "everyone")
    if is_advice or is_command or (word.text == "come" and previous.category is not Category.CONJUNCTION):
        return True
    if word.text == "put" and following.is_in("particle"):
        return previous.text == "," or previous.category is Category.BOUNDARY
    if previous.text == "please":
        return word.category is not Category.ADVERB
    starts_relative_clause = following.is_in("nominative_pronoun") or following.text in ("that", "which")
    starts_relative_clause = starts_relative_clause and not word.is_in("adjectival_verb")
    if following.category in OBJECT_START_CATEGORIES and not starts_relative_clause:
        return is_likely_verb(word) or not has_finite_verb(words[index + 1 : find_clause_end(words, index + 1)])
    if previous.category is not Category.BOUNDARY and previous.text not in ("then", "just"):
        has_particle = following.text in ("on", "at", "of", "about", "for", "!")
        is_verbless = not has_finite_verb(words[index + 1 : find_clause_end(words, index + 1)])
        return previous.text == "," and word.is_in("command_verb") and has_particle and is_verbless
    if following.category is Category.PREPOSITION and get_word(words, index + 2).is_in("object_pronoun"):
        return following.text not in ("to", "for", "from", "of") or is_likely_verb(word)
    if (following.is_in("question_word") or following.text == "if") and word.is_in(
        "question_taking_verb", "interrogative_verb"
    ):
        return True
    if following.is_in("command_adverb") or following.text == ",":
        return is_likely_verb(word, USUAL_VERB_MARGIN if following.text == "," else LIKELY_VERB_MARGIN)
    has_complement = following.category not in CLAUSE_SEPARATORS and following.text != "of"
    is_instruction = word.is_in("recipe_verb") and len(words) > index + 3
    end = find_clause_end(words, index + 1) if is_instruction else len(words)
    is_likely = is_instruction or is_likely_verb(word, USUAL_VERB_MARGIN)
    return has_complement and is_likely and not has_finite_verb(words[index + 1 : end])
