import json

import pytest
from django.db import connection

from dev.fakes import FakeTranscriptCorrector
from feedback.models import ReviewStatus, WordCorrection
from tests.support.factories import build_correction


@pytest.fixture(autouse=True)
def echo_word_corrections(monkeypatch):
    monkeypatch.setattr(FakeTranscriptCorrector, "correct", lambda self, raw, dialect, learned: json.dumps(learned))


def get_applied_corrections(client, **overrides):
    return json.loads(client.post_json("/correct", build_correction(**overrides)).json()["aiTranscript"])


def approve_all():
    WordCorrection.objects.update(status=ReviewStatus.APPROVED)


@pytest.mark.parametrize("raw_transcript", ["nha casa", "Nha CASA!"])
def test_a_fix_applies_to_its_own_install(install, raw_transcript):
    install.send_feedback()

    assert get_applied_corrections(install, rawTranscript=raw_transcript) == {"casa": "kasa"}


@pytest.mark.parametrize("status", [ReviewStatus.PENDING, ReviewStatus.REJECTED])
def test_an_unapproved_fix_applies_to_nobody_else(api, install, create_install, status):
    install.send_feedback()
    WordCorrection.objects.update(status=status)

    assert get_applied_corrections(api) == get_applied_corrections(create_install()) == {}


def test_an_approved_fix_applies_without_a_token(api, install):
    install.send_feedback()
    approve_all()

    assert get_applied_corrections(api) == {"casa": "kasa"}


@pytest.mark.parametrize("overrides", [{"dialect": "fogo"}, {"rawTranscript": "bom dia"}])
def test_a_fix_applies_only_to_its_dialect_and_words(install, overrides):
    install.send_feedback()

    assert get_applied_corrections(install, **overrides) == {}


def test_the_latest_fix_wins_even_if_it_was_uploaded_first(install):
    install.send_feedback(finalText="N kre bai káza", createdAt="2026-06-01T10:00:00Z")
    install.send_feedback(finalText="N kre bai kasa", createdAt="2026-05-01T10:00:00Z")

    assert get_applied_corrections(install) == {"casa": "káza"}


def test_an_own_fix_overrides_an_approved_one(install, create_install):
    create_install().send_feedback()
    approve_all()
    install.send_feedback(finalText="N kre bai káza")

    assert get_applied_corrections(install) == {"casa": "káza"}


def test_the_approved_fix_of_most_installs_wins(api, install, create_install):
    for _ in range(2):
        create_install().send_feedback()
    for _ in range(3):
        install.send_feedback(finalText="N kre bai káza")
    approve_all()

    assert get_applied_corrections(api) == {"casa": "kasa"}


@pytest.mark.parametrize("overrides", [{"lang": "en"}, {"verdict": "correct"}])
def test_only_kriolu_fixes_yield_corrections(install, overrides):
    install.send_feedback(**overrides)

    assert not WordCorrection.objects.exists()


def test_the_corrector_runs_without_holding_a_database_connection(install, monkeypatch):
    monkeypatch.setattr(FakeTranscriptCorrector, "correct", lambda *arguments: repr(connection.connection))

    assert install.post_json("/correct", build_correction()).json() == {"aiTranscript": "None"}
