import pytest

from kriolu.contracts import Dialect
from kriolu.correction.corrector import BuiltInTranscriptCorrector
from language_model.correction import RevisingTranscriptCorrector
from tests.support.chat_server import Reply, build_revision

DRAFT = "N kre bai kasa"


@pytest.fixture(scope="module")
def corrector():
    return RevisingTranscriptCorrector()


@pytest.fixture(autouse=True)
def use_constant_draft(monkeypatch):
    monkeypatch.setattr(BuiltInTranscriptCorrector, "correct", lambda *arguments: DRAFT)


def test_a_valid_revision_replaces_the_draft(corrector, chat_server):
    chat_server.reply = build_revision("N kre bai kaza")

    assert corrector.correct("um cre bai casa", Dialect.SANTIAGO, {}) == "N kre bai kaza"


@pytest.mark.parametrize(
    "reply",
    [Reply(status=500), build_revision("I want to go home"), build_revision("Nu ta kume pexi")],
    ids=["server error", "translated", "rephrased"],
)
def test_an_unusable_reply_returns_the_draft(corrector, chat_server, reply):
    chat_server.reply = reply

    assert corrector.correct("um cre bai casa", Dialect.SANTIAGO, {}) == DRAFT


def test_a_revision_cannot_undo_a_learned_correction(corrector, chat_server):
    chat_server.reply = build_revision("N kre bai kaza")

    assert corrector.correct("um cre bai casa", Dialect.SANTIAGO, {"casa": "kasa"}) == DRAFT
