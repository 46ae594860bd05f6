import pytest

from tests.support.assertions import get_error


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_answers_without_a_database(api, method):
    assert api.generic(method, "/health").status_code == 204


@pytest.mark.parametrize("path", ["/unknown", "/translate/", "/clips/not-a-uuid"])
def test_an_unknown_path_has_the_common_error_shape(api, path):
    assert get_error(api.post(path)) == (404, "not_found", None)


def test_a_wrong_method_has_the_common_error_shape(api):
    assert get_error(api.get("/translate")) == (405, "method_not_allowed", None)


def test_a_wrong_content_type_has_the_common_error_shape(api):
    response = api.post("/translate", "text=hi", content_type="text/plain")

    assert get_error(response) == (415, "unsupported_media_type", None)


def test_an_unknown_host_has_the_common_error_shape(api):
    assert get_error(api.get("/health", headers={"Host": "other.test"})) == (400, "parse_error", None)


def test_form_fields_above_the_memory_limit_are_too_large(install, settings):
    response = install.send_feedback(finalText="a" * (settings.DATA_UPLOAD_MAX_MEMORY_SIZE + 1))

    assert get_error(response) == (413, "request_too_large", None)


def test_too_many_form_fields_are_a_parse_error(install, settings):
    fields = {f"field{index}": "" for index in range(settings.DATA_UPLOAD_MAX_NUMBER_FIELDS + 1)}

    assert get_error(install.send_feedback(**fields)) == (400, "parse_error", None)
