import pytest

from kriolu.contracts import Addressee, Dialect
from kriolu.engine.segmentation import split_sentences
from kriolu.engine.to_kriolu.translator import EnglishToKrioluTranslator
from kriolu.idioms import Direction, Idiom, IdiomKind
from kriolu.lexicon import load_lexicon

IDIOMS = [
    Idiom(english, kind, santiago, None, Direction.BOTH)
    for english, kind, santiago in [
        ("long for {person}", IdiomKind.STATIVE, "ten sodadi di {person}"),
        ("be famished", IdiomKind.STATIVE, "tene fómi"),
        ("walk {person} over", IdiomKind.VERB, "bai leba {person}"),
        ("wish {person} rain", IdiomKind.VERB, "dizeja {person} txuba"),
        ("mind {possessive} step", IdiomKind.VERB, "djobe {possessive} kaminhu"),
        ("be dying to {verb}", IdiomKind.STATIVE, "sta dodu pa {verb}"),
        ("have zero to say", IdiomKind.STATIVE, "ka ten nada pa fla"),
        ("{number} sharp", IdiomKind.ADVERB, "{number} óra sertu"),
        ("where did {subject} get to", IdiomKind.CLAUSE, "undi ki {subject} bai"),
        ("bless your house", IdiomKind.CLAUSE, "Deus djuda-bu ku bu kaza"),
        ("it is a pity", IdiomKind.CLAUSE, "é péna"),
        ("go hungry", IdiomKind.VERB, "pasa fómi"),
        ("fetch {person} back", IdiomKind.VERB, "bai buska {person}"),
    ]
] + [Idiom("eat bread", IdiomKind.VERB, "ganha vida", None, Direction.TO_ENGLISH)]


@pytest.fixture(scope="module")
def translate_with_idioms():
    translator = EnglishToKrioluTranslator(load_lexicon(), IDIOMS)

    def translate(text, dialect=Dialect.SANTIAGO, addressee=Addressee.INFORMAL):
        return translator.translate_sentence(split_sentences(text)[0].tokens, dialect, addressee).target_text

    return translate


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("I long for you", "N ten sodadi di bo"),
        ("He walked me over", "El bai leba-m"),
        ("I wished my sister rain", "N dizeja nha irman txuba"),
        ("She minded her step", "El djobe se kaminhu"),
        ("We are dying to sleep", "Nu sta dodu pa durmi"),
        ("Come at 6 sharp", "Ben 6 óra sertu"),
        ("Where did they get to?", "Undi ki es bai?"),
    ],
)
def test_each_slot_is_translated_in_place(translate_with_idioms, text, expected_text):
    assert translate_with_idioms(text) == expected_text


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("Are you famished?", "Bu tene fómi?"),
        ("I am not famished", "N ka tene fómi"),
        ("I am very famished", "N tene txeu fómi"),
        ("I longed for him", "N tinha sodadi di el"),
        ("I had zero to say", "N ka tinha nada pa fla"),
    ],
)
def test_verb_idiom_takes_the_grammar_of_its_clause(translate_with_idioms, text, expected_text):
    assert translate_with_idioms(text) == expected_text


def test_person_slot_rejects_a_thing(translate_with_idioms):
    assert "sodadi" not in translate_with_idioms("I long for a car")


def test_idiom_of_the_other_direction_is_ignored(translate_with_idioms):
    assert translate_with_idioms("I eat bread") == "N ta kume pon"


def test_fixed_clause_takes_the_addressee(translate_with_idioms):
    assert translate_with_idioms("Bless your house", addressee=Addressee.ELDER_MAN) == "Deus djuda nho ku kaza di nho"


def test_idiom_without_a_barlavento_form_is_converted(translate_with_idioms):
    assert translate_with_idioms("Where did we get to?", Dialect.BARLAVENTO) == "Ondê k no bá?"


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("She fetched back my sister", "El bai buska nha irman"),
        ("That is a pity", "É péna"),
        ("We went very hungry", "Nu pasa txeu fómi"),
    ],
)
def test_idiom_matches_its_variants(translate_with_idioms, text, expected_text):
    assert translate_with_idioms(text) == expected_text


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("How much sugar did you put in the cake?", "Kantu asúkar ki bu poi na bolu?"),
        ("My name was called first.", "Nha nómi foi txomadu priméru."),
        ("She doesn't want to leave her mother alone.", "El ka kre dexa se mai so."),
        ("It seems like a good idea.", "Parse un bon ideia."),
        ("Don't run inside the house.", "Ka bu kore dentu di kaza."),
    ],
)
def test_idiom_yields_to_the_literal_reading(translate_text, text, expected_text):
    assert translate_text(text).target_text == expected_text


def test_destination_stays_a_noun_in_barlavento(translate_text):
    assert translate_text("I went back home", Dialect.BARLAVENTO).target_text == "N voltá pa kaza"


@pytest.mark.parametrize(
    ("text", "expected_form"),
    [
        ("The plate I put on the table is yours.", "poi na méza"),
        ("Put on your helmet.", "Poi bu kapaseti"),
        ("They are coming in August.", "ben na agostu"),
        ("He plays at all the parties.", "na tudu fésta"),
        ("It sold out in an hour.", "na un óra"),
        ("My daughter cuts my hair.", "nha kabélu"),
        ("Don't leave her alone.", "dexa-l so"),
        ("We helped them in the kitchen.", "na kuzinha"),
        ("The truck did not come by this week.", "pasa es simana"),
    ],
)
def test_guard_selects_the_literal_or_idiomatic_reading(translate_text, text, expected_form):
    assert expected_form in translate_text(text).target_text
