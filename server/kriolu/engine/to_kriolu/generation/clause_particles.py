"""The particles that start a Kriolu clause where English has none: ki, ma and pa."""

from itertools import takewhile

from kriolu.engine.to_kriolu.syntax.clauses import (
    find_clause_opener,
    find_previous_verb,
    introduces_clause,
    is_time_adverbial,
    is_time_phrase,
)
from kriolu.engine.to_kriolu.syntax.complements import has_complement, is_clitic_object, is_infinitive_subject
from kriolu.engine.to_kriolu.syntax.phrases import BOUNDARY_PHRASE, Phrase
from kriolu.engine.to_kriolu.words import (
    CLAUSE_SEPARATORS,
    PAUSE_CATEGORIES,
    SPECIFIER_CATEGORIES,
    WORD_CLASSES,
    Category,
    Inflection,
)
from kriolu.lexicon import Tag

DEFINITE_ANTECEDENT_STARTS = frozenset({"the", "all", "a", "an", "this", "these", "that", "those", "any", "some"})


def is_relative_pronoun(phrase: Phrase) -> bool:
    if phrase.head.text not in ("who", "whom", "which") or len(phrase.words) > 1:
        return False
    previous = phrase.previous
    if phrase.head.text == "who" and previous.head.text == "of":
        return False
    follows_comma = previous.head.text == ","
    antecedent = previous.previous if follows_comma or previous.category is Category.PREPOSITION else previous
    is_location = antecedent.head.text in ("here", "there") or antecedent.head.text.startswith(("at ", "in "))
    antecedent = antecedent.previous if is_location else antecedent
    is_embedded_question = antecedent.previous.head.is_in("interrogative_verb") and antecedent.head.is_in(
        "object_pronoun"
    )
    is_named_object = antecedent.head.category is Category.NAME and antecedent.previous.category is Category.VERB
    if is_embedded_question or (follows_comma and phrase.is_in_question and not is_named_object):
        return False
    refers_to_clause = phrase.head.text == "which" and phrase.index > 1 and previous.category is not Category.VERB
    return antecedent.category is Category.NOUN or refers_to_clause


def find_leading_particle(phrase: Phrase) -> str | None:
    """Return the name of the marker that precedes `phrase`, if it starts a clause that needs one."""
    if is_infinitive_subject(phrase):
        return None if phrase.previous.head.text == "for" else "purpose"
    if phrase.index == 0 and phrase.head.text == "who" and _asks_for_companion(phrase):
        return "attribute"
    if _follows_question_phrase(phrase):
        return "relative" if _starts_question_body(phrase) else None
    if phrase.is_finite and phrase.previous.head.lemma in ("think", "say") and phrase.sentence[0].head.ends_phrase:
        return "complementizer"
    is_told = is_clitic_object(phrase.previous) and phrase.previous.previous.head.lemma == "tell"
    if (is_told or phrase.previous.head.lemma in ("think", "say", "hope", "know")) and _is_modified_subject(phrase):
        return "complementizer"
    is_subject = phrase.index > 0 and introduces_clause(phrase.previous)
    if not is_subject or phrase.first.is_in("question_word") or is_clitic_object(phrase):
        return None
    if phrase.previous.head.lemma == "want":
        return "purpose"
    if _starts_complement_clause(phrase):
        return "complementizer"
    return "relative" if _starts_contact_clause(phrase) else None


def _is_modified_subject(phrase: Phrase) -> bool:
    """Recognize "the fish" in "I think the fish we ate was spoiled" and "I think the fish from there is good"."""
    if phrase.category is not Category.NOUN or phrase.first.category not in SPECIFIER_CATEGORIES:
        return False
    following = phrase.sentence[phrase.index + 1 :]
    clause = list(
        takewhile(lambda each: each.category not in CLAUSE_SEPARATORS or each.is_subordinator_that, following)
    )
    embedded_count = sum(each.first.is_in("subject_pronoun", "question_word") for each in clause)
    embedded_count = embedded_count or any(each.is_subordinator_that for each in clause)
    return not phrase.first.is_in("question_word") and sum(each.is_finite for each in clause) > embedded_count


def _asks_for_companion(question: Phrase) -> bool:
    """Recognize "who does the baby look like", where the ku of the Kriolu verb precedes the question word."""
    verb = question.next.next
    takes_companion = verb.category is Category.VERB and verb.head.sense.text.endswith((" ku", " k"))
    return takes_companion and question.next.category is Category.NOUN and not has_complement(verb)


def _follows_question_phrase(phrase: Phrase) -> bool:
    """Look back over the "else" of "what else", the adjective of "how big" and the "of these" of "which of these"."""
    previous = phrase.previous
    is_degree = previous.category in (Category.ADJECTIVE, Category.ADVERB) and previous.previous.head.text == "how"
    if previous.head.text in ("else", "ago") or is_degree:
        previous = previous.previous
    elif (
        previous.category is Category.NOUN
        and previous.previous.head.text in ("of", "per", "and", "or")
        and previous.previous.previous.first.is_in("question_word")
        and not previous.first.is_in("question_word")
    ):
        previous = previous.previous.previous
    is_fixed_text = previous.head.is_replacement and previous.category is not Category.NOUN
    if previous.category is Category.SUBORDINATOR or is_fixed_text:
        return False
    return previous.first.is_in("question_word") and not is_relative_pronoun(previous)


def _starts_question_body(phrase: Phrase) -> bool:
    subject_end = phrase.next.next if phrase.next.head.text in ("and", "or", "that") else phrase
    has_verb = any(each.is_finite for each in subject_end.list_following_in_clause())
    is_exclamation = phrase.previous.head.text == "what" and phrase.first.text in ("a", "an")
    return phrase.is_finite or (phrase.category is Category.NOUN and has_verb and not is_exclamation)


def _starts_complement_clause(subject: Phrase) -> bool:
    """Recognize the clause of "I think he left" and "tell her I called"."""
    previous = subject.previous
    follows_recipient = previous.category is Category.NOUN and previous.previous.head.is_in("informing_verb")
    governor = previous.previous if follows_recipient else previous
    if governor.index == 0 and governor.head.inflection is Inflection.GERUND:
        return False
    is_infinitive = subject.next.first.inflection is Inflection.BASE and not subject.head.is_in("nominative_pronoun")
    if governor.category not in (Category.VERB, Category.ADJECTIVE) or (
        governor.head.is_in("causative_verb") and is_infinitive
    ):
        return False
    if governor.head.lemma == "be":
        return governor.previous.head.is_in("proposition_noun") and not governor.first.is_inverted
    verb, _, complement = governor.head.lemma.partition(" ")
    is_attitude = verb == "be" and complement not in WORD_CLASSES["resultative_complement"]
    is_attitude = is_attitude or (complement == "like" and subject.head.is_in("subject_pronoun"))
    return is_attitude or governor.head.is_in("complement_verb", "informing_verb", "clause_taking_adjective")


def _starts_contact_clause(subject: Phrase) -> bool:
    """Recognize the relative clause of "the book you gave me"."""
    antecedent = subject.previous
    if ends_in_definite_object(antecedent) and subject.head.is_in("subject_pronoun"):
        return not find_clause_opener(antecedent).head.is_in("subjunctive_subordinator")
    is_topic = antecedent.first.text in ("the", "all") and (
        antecedent.index == 0 or is_time_phrase(antecedent) or antecedent.previous.category is Category.VERB
    )
    is_topic = is_topic or antecedent.head.text in ("everything", "anything", "nothing", "something")
    is_topic = is_topic or (
        antecedent.first.text in ("a", "an", "some", "this", "that", "these", "those")
        and subject.first.category is Category.POSSESSIVE
        and subject.next.next.category in CLAUSE_SEPARATORS
    )
    is_topic = is_topic or (
        subject.first.category is Category.POSSESSIVE
        and subject.head.is_person
        and subject.next.head.is_in("object_taking_verb", "acquisition_verb")
        and subject.next.next.category in (*PAUSE_CATEGORIES, Category.PREPOSITION)
    )
    is_dated = antecedent.first.text in ("this", "these", "some", "that", "all") and is_time_phrase(antecedent)
    if (
        subject.head.text in ("all", "both")
        or subject.head.is_in("reflexive_pronoun")
        or is_time_adverbial(subject)
        or is_dated
    ):
        return False
    if antecedent.category is not Category.NOUN or not (subject.head.is_in("subject_pronoun") or is_topic):
        return False
    if antecedent.head.category is Category.PRONOUN:
        is_indefinite = antecedent.head.text.startswith(
            ("any", "every", "some")
        ) and not antecedent.previous.head.is_in("informing_verb")
        return is_indefinite or not antecedent.head.is_in("human_pronoun", "subject_pronoun")
    is_counted = antecedent.first.category is Category.NUMBER and not is_time_phrase(antecedent)
    if is_counted and antecedent.previous.head.lemma == "have" and subject.next.first.category is Category.MODAL:
        return True
    if antecedent.head.is_plural and antecedent.first.category not in SPECIFIER_CATEGORIES:
        is_governed = antecedent.previous.category is Category.VERB or (
            antecedent.previous.category is Category.PREPOSITION and antecedent.head.is_person
        )
        is_generic = antecedent.head.is_in("generic_antecedent") and antecedent.index > 1
        is_generic &= not find_clause_opener(find_previous_verb(antecedent)).head.is_in("subjunctive_subordinator")
        is_generic &= not antecedent.previous.head.is_in("informing_verb")
        return is_generic or (is_governed and subject.next.next.category in CLAUSE_SEPARATORS)
    is_fronted_adverbial = _is_in_fronted_phrase(antecedent) and not _precedes_main_clause(subject)
    opener = next(
        each for each in (*antecedent.list_preceding(), BOUNDARY_PHRASE) if each.category in CLAUSE_SEPARATORS
    )
    ends_subordinate_clause = opener.head.is_in("subjunctive_subordinator")
    is_partitive = antecedent.previous.head.text == "of" and antecedent.previous.previous.first.text == "the"
    is_acquired = subject.next.head.is_in("object_taking_verb", "acquisition_verb")
    is_mass_object = antecedent.index > 0 and antecedent.head.has_tag(Tag.MASS) and is_acquired
    lacks_object = subject.next.next.category in (*PAUSE_CATEGORIES, Category.PREPOSITION)
    is_antecedent = (
        antecedent.first.text in DEFINITE_ANTECEDENT_STARTS or is_partitive or (is_mass_object and lacks_object)
    )
    return is_antecedent and not is_fronted_adverbial and not ends_subordinate_clause


def ends_in_definite_object(phrase: Phrase) -> bool:
    """Recognize an idiom such as "get the job", whose noun can be an antecedent."""
    is_verb_idiom = phrase.category is Category.VERB and phrase.head.is_replacement
    return is_verb_idiom and phrase.head.source_text.lower().split()[-2:-1] == ["the"]


def refers_to_previous_clause(pronoun: Phrase) -> bool:
    """Recognize the "which" of "he left, which made me sad"."""
    antecedent = pronoun.previous.previous
    return (
        pronoun.head.text == "which" and pronoun.previous.head.text == "," and antecedent.category is not Category.NOUN
    )


def _is_in_fronted_phrase(phrase: Phrase) -> bool:
    """Recognize "the month" in "at the end of the month I pay"."""
    preceding = list(phrase.list_preceding_in_clause())
    if not preceding or any(each.category is Category.VERB for each in preceding):
        return False
    first = preceding[-1]
    if first.head.text == "for" and first.previous.category is Category.INTERJECTION:
        return False
    first = first.next if first.category is Category.ADVERB and not first.head.is_replacement else first
    return first.category is Category.PREPOSITION or (first.head.is_replacement and first.category is not Category.NOUN)


def _precedes_main_clause(subject: Phrase) -> bool:
    """Recognize "you sent" in "with the money you sent we bought it"."""
    following = subject.next.next
    following = following.next if following.head.is_in("object_pronoun") and not following.next.is_finite else following
    following = following.next if following.head.text == "," else following
    is_clause = following.category is Category.NOUN and following.next.is_finite
    takes_clause = subject.next.head.is_in("complement_verb", "informing_verb", "causative_verb")
    return is_clause and not takes_clause and not is_time_phrase(subject.previous)
