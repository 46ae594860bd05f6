import pytest

from kriolu.contracts import Dialect
from kriolu.engine.to_kriolu.generation.conjugation import conjugate_verb
from kriolu.engine.to_kriolu.grammar import DialectGrammar
from kriolu.engine.to_kriolu.morphology import feminize, join_object, pluralize
from kriolu.engine.to_kriolu.syntax.phrases import chunk_words
from kriolu.engine.to_kriolu.syntax.verb_groups import Mood, Tense, VerbGroup, analyze_verb_group
from kriolu.engine.to_kriolu.words import Category, Sense
from kriolu.lexicon import Tag

PRESENT, PAST = VerbGroup(Mood.INDICATIVE, Tense.PRESENT), VerbGroup(Mood.INDICATIVE, Tense.PAST)
PROGRESSIVE = VerbGroup(Mood.INDICATIVE, Tense.PRESENT, is_progressive=True)
PAST_PROGRESSIVE = VerbGroup(Mood.INDICATIVE, Tense.PAST, is_progressive=True)
CONDITIONAL = VerbGroup(Mood.INDICATIVE, Tense.CONDITIONAL)
PAST_PASSIVE = VerbGroup(Mood.INDICATIVE, Tense.PAST, is_passive=True)


def format_conjugation(sense, group, dialect):
    conjugation = conjugate_verb(sense, group, DialectGrammar(dialect))
    return " ".join([*conjugation.markers, conjugation.verb])


@pytest.mark.parametrize(
    ("text", "expected_group"),
    [
        ("She sings", PRESENT),
        ("She was singing", PAST_PROGRESSIVE),
        ("She would sing", CONDITIONAL),
        ("The song was sung", PAST_PASSIVE),
        ("Nobody sang", VerbGroup(Mood.INDICATIVE, Tense.PAST, is_negative=True)),
        ("Don't sing", VerbGroup(Mood.IMPERATIVE, Tense.PRESENT, is_negative=True)),
        ("If she sings", VerbGroup(Mood.SUBJUNCTIVE, Tense.PRESENT)),
        ("She has sung", VerbGroup(Mood.INDICATIVE, Tense.PRESENT, is_perfect=True)),
    ],
)
def test_verb_group_features_are_recognized(analyze_text, text, expected_group):
    verb = next(phrase for phrase in chunk_words(analyze_text(text)) if phrase.category is Category.VERB)

    assert analyze_verb_group(verb) == expected_group


@pytest.mark.parametrize(
    ("group", "santiago", "fogo", "barlavento"),
    [
        (PRESENT, "ta kanta", "ta kanta", "ta kantá"),
        (PAST, "kanta", "kanta", "kantá"),
        (PROGRESSIVE, "sa ta kanta", "sta kanta", "ti ta kantá"),
        (PAST_PROGRESSIVE, "sa ta kantaba", "sa ta kantaba", "tava ta kantá"),
        (CONDITIONAL, "ta kantaba", "ta kantaba", "tava kantá"),
        (PAST_PASSIVE, "foi kantadu", "foi kantadu", "foi kantód"),
    ],
)
def test_dynamic_verb_takes_its_dialects_markers(group, santiago, fogo, barlavento):
    verbs = {Dialect.SANTIAGO: "kanta", Dialect.FOGO: "kanta", Dialect.BARLAVENTO: "kantá"}

    forms = [format_conjugation(Sense(verb), group, dialect) for dialect, verb in verbs.items()]

    assert forms == [santiago, fogo, barlavento]


@pytest.mark.parametrize(
    ("verb", "group", "dialect", "expected_form"),
    [
        ("sabe", PRESENT, Dialect.SANTIAGO, "sabe"),
        ("sabe", PAST, Dialect.SANTIAGO, "sabeba"),
        ("ten", PAST, Dialect.SANTIAGO, "tinha"),
        ("sabê", PAST, Dialect.BARLAVENTO, "sabia"),
        ("gostá", PRESENT, Dialect.BARLAVENTO, "ta gostá"),
    ],
)
def test_stative_verb_has_its_own_present_and_past(verb, group, dialect, expected_form):
    assert format_conjugation(Sense(verb, tags=(Tag.STATIVE,)), group, dialect) == expected_form


@pytest.mark.parametrize(
    ("noun", "expected_plural"), [("kaza", "kazas"), ("mudjer", "mudjeris"), ("fidju fémia", "fidjus fémia")]
)
def test_plural_is_marked_on_the_first_word(noun, expected_plural):
    assert pluralize(noun, Dialect.SANTIAGO) == expected_plural


@pytest.mark.parametrize(
    ("adjective", "dialect", "expected_form"),
    [("bunitu", Dialect.SANTIAGO, "bunita"), ("kansód", Dialect.BARLAVENTO, "kansada")],
)
def test_feminine_ends_in_a(adjective, dialect, expected_form):
    assert feminize(adjective, dialect) == expected_form


@pytest.mark.parametrize(
    ("verb", "pronoun", "expected_text"), [("oiá", "-b", "oió-b"), ("poi", "-l", "po-l"), ("odja", "nho", "odja nho")]
)
def test_object_pronoun_adjusts_its_verb(verb, pronoun, expected_text):
    assert join_object(verb, pronoun) == expected_text
