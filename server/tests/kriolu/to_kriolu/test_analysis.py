import pytest

from kriolu.engine.to_kriolu.analysis.noun_spans import find_noun_phrase_end
from kriolu.engine.to_kriolu.analysis.numerals import parse_number_words
from kriolu.engine.to_kriolu.words import Category, Inflection


def find_word(words, text):
    return next(word for word in words if word.text == text)


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("I can’t", "i can not"),
        ("i dont wanna", "i do not want to"),
        ("She's gonna", "she is going to"),
        ("He's been here", "he has been here"),
        ("They'd left", "they had left"),
        ("Ana's sleeping", "ana is sleeping"),
        ("ill send it", "i will send it"),
        ("i feel ill today", "i feel ill today"),
        ("its so hot", "it is so hot"),
        ("on your right", "on your right"),
        ("my parents' house", "my parents 's house"),
    ],
)
def test_contractions_are_expanded(analyze_text, text, expected_text):
    assert " ".join(word.text for word in analyze_text(text)) == expected_text


@pytest.mark.parametrize(
    ("typo", "expected_text"), [("tomorow", "tomorrow"), ("hosue", "house"), ("teh", "the"), ("sooo", "so")]
)
def test_typo_is_corrected(analyze_text, typo, expected_text):
    assert analyze_text(typo)[0].text == expected_text


@pytest.mark.parametrize("text", ["Tati", "katxupa", "fjord", "ninetieth"])
def test_names_kriolu_and_rare_words_are_not_corrected(analyze_text, text):
    assert analyze_text(text)[0].text == text.lower()


@pytest.mark.parametrize(
    ("text", "word_text", "expected_category"),
    [
        ("Turn left at the church", "turn", Category.VERB),
        ("Text me later", "text", Category.VERB),
        ("Does the boat leave at six?", "leave", Category.VERB),
        ("Call before the plane lands", "lands", Category.VERB),
        ("The government cut taxes.", "cut", Category.VERB),
        ("Two bus tickets.", "tickets", Category.NOUN),
        ("I hope you like the gift", "like", Category.VERB),
        ("They give me work", "work", Category.NOUN),
        ("I saw her sister", "her", Category.POSSESSIVE),
        ("I saw her yesterday", "her", Category.PRONOUN),
        ("I know that she left", "that", Category.SUBORDINATOR),
        ("I like that song", "that", Category.DETERMINER),
        ("Is there a bank?", "there", Category.EXISTENTIAL),
        ("We live there", "there", Category.ADVERB),
        ("The door is closed", "closed", Category.ADJECTIVE),
        ("We get up early", "early", Category.ADVERB),
        ("I met John Grant", "grant", Category.NAME),
        ("I called Grandma", "grandma", Category.NOUN),
    ],
)
def test_category_follows_context(analyze_text, text, word_text, expected_category):
    assert find_word(analyze_text(text), word_text).category is expected_category


@pytest.mark.parametrize(
    ("text", "word_text", "expected_inflection"),
    [
        ("She cut the bread", "cut", Inflection.PAST),
        ("Has the boat left?", "left", Inflection.PARTICIPLE),
        ("Is the baby sleeping?", "sleeping", Inflection.GERUND),
    ],
)
def test_inflection_follows_context(analyze_text, text, word_text, expected_inflection):
    assert find_word(analyze_text(text), word_text).inflection is expected_inflection


@pytest.mark.parametrize(
    ("text", "expected_length"),
    [("my sister's very old car broke", 6), ("the bus stop is here", 3), ("all the children came", 3), ("go now", 0)],
)
def test_noun_phrase_ends_at_its_head(analyze_text, text, expected_length):
    assert find_noun_phrase_end(analyze_text(text), 0) == expected_length


@pytest.mark.parametrize(
    ("text", "expected_value"), [("twenty-five", 25), ("hundred", 100), ("two-thousand-three-hundred-one", 2301)]
)
def test_number_words_are_parsed(text, expected_value):
    assert parse_number_words(text) == expected_value
