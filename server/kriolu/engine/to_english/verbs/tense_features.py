"""The features from which the tense classifier chooses the future or the present for a verb with "ta"."""

from collections.abc import Iterator, Sequence

from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.syntax.clause_structure import TENSE_FEATURES, Clause
from kriolu.engine.to_english.verbs.time_cues import find_finite_parent, has_time_cue, list_clause_words
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import SPECIFIERS, Category, Feature

TIME_FEATURES = (Feature.FUTURE, Feature.HABITUAL, Feature.SCHEDULED, Feature.TIME)
VERB_CLASSES = ("event_verb", "routine_verb", "feeling_verb", "promised_verb", "nonprogressive_verb", "telic_verb")
SUBJECT_PERSONS = {"I": "speaker", "we": "speaker", "you": "addressee", "he": "pronoun", "they": "pronoun"}
# The words of these categories have features of their own.
VERB_GROUP_CATEGORIES = (Category.SUBJECT, Category.MARKER, Category.NEGATION, Category.VERB)


def list_tense_features(clause: Clause, clauses: Sequence[Clause]) -> list[str]:
    person = SUBJECT_PERSONS.get(_describe_phrase(clause.subject), "noun")
    features = [
        *_iterate_verb_features(clause, person),
        *_iterate_clause_features(clause, person),
        *_iterate_sentence_features(clause, clauses, person),
    ]
    return list(dict.fromkeys(features))


def _iterate_verb_features(clause: Clause, person: str) -> Iterator[str]:
    verb, english = clause.verb, clause.verb.head.english
    yield f"verb={english.partition(' ')[0]}"
    yield f"lemma={verb.head.lemma.partition(' ')[0]}"
    yield f"lemma={verb.head.lemma} person={person}"
    yield f"category={verb.head.category} stative={verb.has(Feature.STATIVE)}"
    yield f"verb={english} person={person}"
    yield f"verb={english} negated={verb.is_negated}"
    yield f"verb={english} next={verb.next.head.english}"
    yield f"verb={english} complement={verb.next.head.category}"
    yield f"verb={english} timed={has_time_cue(clause, Feature.SCHEDULED, Feature.TIME)}"
    yield from (f"class={name} person={person}" for name in VERB_CLASSES if is_in_class(verb.head, name))


def _iterate_clause_features(clause: Clause, person: str) -> Iterator[str]:
    words = list_clause_words(clause)
    has_addressee = any(word.has(Feature.SECOND) for word in words)
    yield f"subject={_describe_phrase(clause.subject)}"
    yield f"complement={_describe_phrase(clause.verb.next)}"
    yield f"complement={_describe_phrase(clause.verb.next)} promised={is_in_class(clause.verb.head, 'promised_verb')}"
    yield f"opener={clause.opener.english} category={clause.opener.category}"
    yield f"opener={clause.opener.english} person={person}"
    yield f"inverted={clause.is_inverted} person={person}"
    yield f"addressee={has_addressee} negated={clause.verb.is_negated} person={person}"
    yield from (f"word={word.english}" for word in words if not word.is_a(*VERB_GROUP_CATEGORIES))
    for feature in TIME_FEATURES:
        if has_time_cue(clause, feature):
            yield from (f"time={feature}", f"time={feature} person={person}")


def _iterate_sentence_features(clause: Clause, clauses: Sequence[Clause], person: str) -> Iterator[str]:
    yield f"marked verbs={sum(other.verb.has(Feature.IMPERFECTIVE) for other in clauses)}"
    if parent := find_finite_parent(clause):
        yield f"opener={clause.opener.english} parent={parent.verb.head.english}"
        yield f"opener={clause.opener.english} parent tense={_describe_tense(parent)}"
    for other in clauses:
        if other is not clause:
            yield f"other opener={other.opener.english} marked={other.verb.has(Feature.IMPERFECTIVE)}"
            yield f"other tense={_describe_tense(other)} parent={other is clause.parent} person={person}"
            yield from (f"other time={feature}" for feature in TIME_FEATURES if has_time_cue(other, feature))
            if other.opener.has(Feature.IRREALIS):
                yield f"condition={other.opener.english} tense={_describe_tense(other)} person={person}"


def _describe_phrase(chunk: Chunk | None) -> str:
    """Return the English of a pronoun, the animacy and specifier of a noun, or the category of another chunk."""
    if chunk is None:
        return "none"
    if chunk.is_a(Category.NOUN):
        specifier = chunk.find_word(*SPECIFIERS)
        kind = "indefinite" if chunk.has(Feature.INDEFINITE) else specifier.category if specifier else "bare"
        return f"{kind} {'person' if chunk.head.has(Feature.PERSON) else 'thing'}"
    is_pronoun = chunk.is_a(Category.SUBJECT, Category.OBJECT, Category.TONIC, Category.PRONOUN)
    return chunk.head.english if is_pronoun else chunk.head.category


def _describe_tense(clause: Clause) -> str:
    features = [feature for feature in (*TENSE_FEATURES, Feature.STATIVE) if clause.verb.has(feature)]
    return " ".join([clause.form.name.lower(), *features])
