import pytest

from kriolu.engine.to_kriolu.rewriting.clause_rewrites import CLAUSE_RULES
from kriolu.engine.to_kriolu.rewriting.ellipses import ELLIPSIS_RULES
from kriolu.engine.to_kriolu.rewriting.modality import MODALITY_RULES
from kriolu.engine.to_kriolu.rewriting.nominal_rewrites import NOMINAL_RULES
from kriolu.engine.to_kriolu.rewriting.periphrases import PERIPHRASIS_RULES
from kriolu.engine.to_kriolu.rewriting.speech_acts import SPEECH_ACT_RULES
from kriolu.engine.to_kriolu.rewriting.voice import VOICE_RULES
from kriolu.engine.to_kriolu.rewriting.word_order import undo_inversion
from kriolu.engine.to_kriolu.rules import apply_rules


@pytest.fixture
def rewrite_text(analyze_text):
    def apply_to_text(text, rules):
        words = analyze_text(text)
        apply_rules(words, rules)
        return " ".join(word.text for word in words)

    return apply_to_text


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("Where does your sister live", "where your sister does live"),
        ("Isn't the road to the port open", "the road to the port is not open"),
        ("Who are you going with", "with who you are going"),
        ("Who is that man", "who is that man"),
        ("Do your homework", "do your homework"),
    ],
)
def test_questions_take_declarative_order(rewrite_text, text, expected_text):
    assert rewrite_text(text, [undo_inversion]) == expected_text


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("I am going to sing", "i will sing"),
        ("I am going to the port", "i am going to the port"),
        ("We used to sing", "we would sing"),
        ("I've got a car", "i have a car"),
        ("You'd better sleep", "you should sleep"),
        ("Give the key to me", "give me the key"),
    ],
)
def test_verb_periphrases_are_simplified(rewrite_text, text, expected_text):
    assert rewrite_text(text, (*MODALITY_RULES, *PERIPHRASIS_RULES)) == expected_text


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("just landed", "i just landed"),
        ("mom can you call", "mom , can you call"),
        ("Yes, I do", "yes"),
        ("He is older than I am", "he is older than i"),
    ],
)
def test_elliptical_clauses_become_regular(rewrite_text, text, expected_text):
    assert rewrite_text(text, ELLIPSIS_RULES) == expected_text


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [("on May 5", "on 5 of may"), ("two more towels", "more two towels"), ("a 5-year-old boy", "a boy of 5 year")],
)
def test_dates_and_measures_take_kriolu_order(rewrite_text, text, expected_text):
    assert rewrite_text(text, NOMINAL_RULES) == expected_text


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("the man whose boat sank", "the man who his boat sank"),
        ("My head hurts", "my head hurts me"),
        ("Call so I can hear you", "call so that i can hear you"),
        ("We painted the wall yellow", "we painted the wall of yellow"),
    ],
)
def test_idiomatic_clauses_become_regular(rewrite_text, text, expected_text):
    assert rewrite_text(text, CLAUSE_RULES) == expected_text


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [("Let's sing", "we sing"), ("Have a nice weekend", "good weekend"), ("Still no water", "there is still no water")],
)
def test_speech_acts_become_plain_clauses(rewrite_text, text, expected_text):
    assert rewrite_text(text, SPEECH_ACT_RULES) == expected_text


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [("I was told to wait", "they told me to wait"), ("We got him to come", "we convince him to come")],
)
def test_recipient_passives_and_causatives_become_active(rewrite_text, text, expected_text):
    assert rewrite_text(text, VOICE_RULES) == expected_text
