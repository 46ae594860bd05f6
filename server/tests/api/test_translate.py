import json

import pytest

from dev.fakes import FakeTranslationModel
from kriolu.contracts import Addressee, Dialect, Gloss, Language, TranslationRequest, TranslationResult
from tests.support.assertions import get_error
from tests.support.factories import build_translation


def test_translate_returns_the_result_in_camel_case(api, monkeypatch):
    result = TranslationResult("kaza", (Gloss("house", "kaza", "house-noun"),), ("nason",), ("xyz",), True)
    monkeypatch.setattr(FakeTranslationModel, "translate", lambda self, request: result)

    assert api.post_json("/translate", build_translation()).json() == {
        "targetText": "kaza",
        "glosses": [{"sourceText": "house", "targetText": "kaza", "entryId": "house-noun"}],
        "guessedWords": ["nason"],
        "unknownWords": ["xyz"],
        "hasAddressee": True,
    }


@pytest.mark.parametrize(
    ("overrides", "expected_addressee"), [({}, Addressee.INFORMAL), ({"addressee": "elderMan"}, Addressee.ELDER_MAN)]
)
def test_translate_passes_the_request_to_the_model(api, monkeypatch, overrides, expected_addressee):
    requests = []
    monkeypatch.setattr(
        FakeTranslationModel, "translate", lambda self, request: requests.append(request) or TranslationResult("")
    )

    api.post_json("/translate", build_translation(text="Hi", dialect="fogo", **overrides))

    assert requests == [TranslationRequest("Hi", Language.ENGLISH, Dialect.FOGO, expected_addressee)]


@pytest.mark.parametrize("text", ["\n Hello\n\nGood night \n", "🙏" * 500], ids=["whitespace", "500 code points"])
def test_translate_passes_text_unchanged(api, text):
    assert api.post_json("/translate", build_translation(text=text)).json()["targetText"] == f"[santiago] {text}"


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("text", "", "blank"),
        ("text", " \n\t", "blank"),
        ("text", "\u200b\u00a0\ufeff", "blank"),
        pytest.param("text", "a" * 501, "max_length", id="501 characters"),
        ("text", "a\0b", "null_characters_not_allowed"),
        pytest.param("text", "a\ud83d", "surrogate_characters_not_allowed", id="unpaired surrogate"),
        ("text", 12, "invalid"),
        ("text", ["hello"], "invalid"),
        ("text", None, "null"),
        ("sourceLang", "pt", "invalid_choice"),
        ("dialect", "brava", "invalid_choice"),
        ("dialect", {"name": "fogo"}, "invalid_choice"),
        ("addressee", "king", "invalid_choice"),
    ],
)
def test_translate_rejects_an_invalid_field(api, field, value, expected_code):
    response = api.post_json("/translate", build_translation(**{field: value}))

    assert get_error(response) == (400, expected_code, field)


def test_error_detail_names_the_camel_case_field_and_its_valid_values(api):
    response = api.post_json("/translate", build_translation(sourceLang="pt"))

    assert response.json() == {
        "type": "validation_error",
        "errors": [{"code": "invalid_choice", "detail": "sourceLang: Must be one of: en, kea.", "attr": "sourceLang"}],
    }


@pytest.mark.parametrize(
    "body", [b'{"text": ', b"\xff\xfe", b"[" * 20000 + b"]" * 20000], ids=["truncated", "not UTF-8", "deeply nested"]
)
def test_malformed_json_is_a_parse_error(api, body):
    assert get_error(api.post_json("/translate", body)) == (400, "parse_error", None)


@pytest.mark.parametrize(("charset", "expected_status"), [("UTF-8", 200), ("latin-1", 415), ("zlib", 415)])
def test_the_charset_must_be_utf8(api, charset, expected_status):
    body = json.dumps(build_translation()).encode()

    response = api.generic("POST", "/translate", body, f"application/json; charset={charset}")

    assert response.status_code == expected_status


@pytest.mark.parametrize("body", [b"[]", b'"text"', b"null"])
def test_a_body_that_is_not_an_object_is_rejected(api, body):
    assert api.post_json("/translate", body).status_code == 400


def test_translate_ignores_an_invalid_token(api):
    response = api.post_json("/translate", build_translation(), headers={"Authorization": "Bearer expired"})

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("behavior", "expected_error"), [("fail", (503, "service_unavailable", None)), ("500", (500, "error", None))]
)
def test_the_fake_model_fails_on_request(api, settings, behavior, expected_error):
    settings.FAKE_BEHAVIOR = behavior

    assert get_error(api.post_json("/translate", build_translation())) == expected_error
