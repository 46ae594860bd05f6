import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from feedback.alignment import MAX_WORD_COUNT, derive_word_corrections, split_words

texts = st.lists(st.sampled_from(["um", "N", "cre", "kre", "bai", "casa", "djunta-mon", "25", "🙏", "?"])).map(" ".join)


@pytest.mark.parametrize(
    ("raw_transcript", "ai_transcript", "final_text", "expected_corrections"),
    [
        pytest.param("um cre bai casa", "N kre bai kaza", "N kre bai kasa", {"casa": "kasa"}, id="substitution"),
        pytest.param("um cre bai", "", "N kre bai", {"um": "N", "cre": "kre"}, id="no corrected transcript"),
        pytest.param("nu junta mão", "nu junta mon", "nu djunta-mon", {"junta mão": "djunta-mon"}, id="merge"),
        pytest.param("ele cata bai", "el kata bai", "el ka ta bai", {"cata": "ka ta"}, id="split"),
        pytest.param("nha nome é Zeca", "nha nómi é seka", "nha nómi é Zeca", {"zeca": "Zeca"}, id="restored name"),
        pytest.param("Cabra bai", "Kabra bai", "Kobra bai", {"cabra": "kobra"}, id="sentence-initial capital"),
        pytest.param("bom dia", "bon dia", "Bon dia!", {}, id="case and punctuation"),
        pytest.param("um cre bai casa", "N kre bai kaza", "N kre bai kaza gosi", {}, id="added word"),
        pytest.param("um cre bai casa", "N kre bai kaza", "Txoma nha mudjer oji", {}, id="rewrite"),
        pytest.param("liga 9912345", "liga 9912345", "liga 9912346", {}, id="number"),
        pytest.param("copo d’água", "kopu d'água", "kopu d’agu", {"d'água": "d'agu"}, id="typographic apostrophe"),
        pytest.param("sim", "sin", "yá", {"sim": "yá"}, id="single word"),
        pytest.param("cafe\u0301", "kafe", "kafe\u0301", {"café": "kafé"}, id="decomposed accent"),
    ],
)
def test_only_the_words_that_the_user_edited_are_learned(
    raw_transcript, ai_transcript, final_text, expected_corrections
):
    corrections = derive_word_corrections(
        raw_transcript=raw_transcript, ai_transcript=ai_transcript, final_text=final_text
    )

    assert corrections == expected_corrections


def test_a_transcript_above_the_word_limit_is_not_aligned():
    prefix = "a " * MAX_WORD_COUNT

    assert not derive_word_corrections(raw_transcript=f"{prefix}casa", ai_transcript="", final_text=f"{prefix}kaza")


@settings(derandomize=True, deadline=None)
@given(texts, texts)
def test_corrections_map_recognized_words_to_final_words(raw_transcript, final_text):
    corrections = derive_word_corrections(raw_transcript=raw_transcript, ai_transcript="", final_text=final_text)

    for recognized_text, replacement in corrections.items():
        assert recognized_text in " ".join(split_words(raw_transcript)).lower()
        assert replacement in " ".join(split_words(final_text))


@settings(derandomize=True, deadline=None)
@given(st.text(), texts)
def test_an_unedited_transcript_yields_no_correction(raw_transcript, final_text):
    displayed_text = f"{final_text} bai"

    assert not derive_word_corrections(
        raw_transcript=raw_transcript, ai_transcript=displayed_text, final_text=displayed_text
    )
