from datetime import timedelta

import pytest
from django.contrib.auth.models import User
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import Install
from tests.support.assertions import dump_database, get_error
from tests.support.factories import SECRET, build_credentials, build_message


def test_the_same_credentials_get_a_new_token_for_the_same_install(api, install):
    body = api.post_json("/installs", install.credentials).json()

    assert AccessToken(body["accessToken"])["install_id"] == install.install_id
    assert (body["expiresIn"], Install.objects.count()) == (3600, 1)


def test_an_install_id_with_another_secret_gets_no_token(api, install):
    response = api.post_json("/installs", {**install.credentials, "secret": "x" * 32})

    assert get_error(response) == (403, "secret_mismatch", None)


@pytest.mark.parametrize(
    ("field", "value", "expected_code"), [("secret", "short", "min_length"), ("installId", "admin", "invalid")]
)
def test_registration_rejects_an_invalid_field(api, field, value, expected_code):
    assert get_error(api.post_json("/installs", build_credentials(**{field: value}))) == (400, expected_code, field)


def test_the_secret_is_not_stored(install):
    assert SECRET not in dump_database()


def test_an_install_account_cannot_log_in_with_a_password(install):
    assert not User.objects.get(username=install.install_id).has_usable_password()


@pytest.mark.parametrize("path", ["/feedback", "/messages"])
def test_uploads_require_a_token(api, path):
    assert get_error(api.post_json(path, {})) == (401, "not_authenticated", None)


@pytest.mark.parametrize("path", ["/messages", "/correct"])
def test_an_expired_token_is_refused(api, install, path):
    token = AccessToken(install.access_token)
    token.set_exp(lifetime=-timedelta(seconds=1))

    response = api.post_json(path, build_message(), headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == (401, "token_not_valid", None)


def test_a_token_of_an_unregistered_install_prompts_registration(install):
    Install.objects.all().delete()

    assert get_error(install.send_message()) == (401, "token_not_valid", None)


def test_a_deactivated_install_cannot_upload(install):
    User.objects.update(is_active=False)

    assert get_error(install.send_message()) == (403, "install_blocked", None)
