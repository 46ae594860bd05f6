import pytest

from kriolu.engine.to_kriolu.rules import apply_rules, triggered_by
from kriolu.engine.to_kriolu.words import Word


@pytest.mark.parametrize(
    ("word", "expected_indexes"),
    [(Word("left", lemma="leave"), [0, 1]), (Word("monday"), [0, 1]), (Word("stayed", lemma="stay"), [])],
)
def test_rule_runs_only_when_a_text_lemma_or_word_class_triggers_it(word, expected_indexes):
    indexes = []
    rule = triggered_by("leave", classes=["weekday"])(lambda _, index: indexes.append(index))

    apply_rules([Word("we"), word], [rule])

    assert indexes == expected_indexes


def test_word_inserted_by_an_earlier_rule_triggers_a_later_rule():
    @triggered_by("we")
    def append_verb(words, index):
        if words[index].text == "we":
            words.append(Word("leave"))

    @triggered_by("leave")
    def capitalize_word(words, index):
        words[index].is_capitalized = True

    words = [Word("we")]

    apply_rules(words, [append_verb, capitalize_word])

    assert all(word.is_capitalized for word in words)
