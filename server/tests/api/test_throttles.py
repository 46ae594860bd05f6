from concurrent.futures import ThreadPoolExecutor
from unittest.mock import patch

import pytest
from redis import Connection

from common.throttles import AddressThrottle
from tests.support.assertions import get_error
from tests.support.factories import build_translation


@pytest.fixture(autouse=True)
def lower_rates(settings):
    scopes = ("translate", "admin_login", "messages_per_install")
    settings.THROTTLE_RATES = {**settings.THROTTLE_RATES, **dict.fromkeys(scopes, "1/min")}


def translate(api, **options):
    return api.post_json("/translate", build_translation(), **options)


def test_a_request_above_the_rate_is_told_when_to_retry(api):
    translate(api)

    response = translate(api)

    assert (get_error(response), response["Retry-After"]) == ((429, "throttled", None), "45")


def test_concurrent_requests_are_all_counted(api, settings):
    settings.THROTTLE_RATES = {"translate": "10/min"}
    api.get("/health")

    with ThreadPoolExecutor(8) as executor:
        status_codes = list(executor.map(lambda _: translate(api).status_code, range(40)))

    assert status_codes.count(200) == 10


def test_a_request_in_a_new_thread_reuses_the_redis_connection(api):
    translate(api)

    with patch.object(Connection, "_connect") as connect, ThreadPoolExecutor(1) as executor:
        status_code = executor.submit(translate, api).result().status_code

    assert (status_code, connect.call_count) == (429, 0)


def test_the_count_restarts_in_the_next_window(api, monkeypatch):
    translate(api)
    monkeypatch.setattr(AddressThrottle, "timer", staticmethod(lambda: 60))

    assert translate(api).status_code == 200


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
def test_clients_are_counted_by_ipv4_address_or_ipv6_network(api, first_address, second_address, expected_status):
    translate(api, REMOTE_ADDR=first_address)

    assert translate(api, REMOTE_ADDR=second_address).status_code == expected_status


@pytest.mark.parametrize(("forwarded_for", "expected_status"), [("192.0.2.9, 192.0.2.1", 429), ("192.0.2.2", 200)])
def test_behind_a_proxy_only_the_address_that_it_appended_counts(api, settings, forwarded_for, expected_status):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}
    translate(api, headers={"X-Forwarded-For": "192.0.2.1"})

    assert translate(api, headers={"X-Forwarded-For": forwarded_for}).status_code == expected_status


def test_an_install_does_not_use_up_the_rate_of_others_at_its_address(install, create_install):
    status_codes = [client.send_message().status_code for client in (install, install, create_install())]

    assert status_codes == [201, 429, 201]


def test_admin_login_attempts_are_throttled(api, admin_user):
    credentials = {"username": admin_user.username, "password": "password"}

    assert [api.post("/admin/login/", credentials).status_code for _ in range(2)] == [302, 429]
