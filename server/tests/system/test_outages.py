import pytest

from dev.deployment import HOST, find_free_port, run_web_server, run_worker, wait_until
from tests.support.assertions import get_error
from tests.support.factories import build_correction, build_credentials, build_message, build_speech, build_translation
from tests.system.clients import Phone

UNAVAILABLE = (503, "service_unavailable", None)


@pytest.fixture(scope="module")
def server_without_postgresql(fakes_environment):
    with run_web_server({**fakes_environment, "DATABASE_URL": f"postgres://{HOST}:{find_free_port()}/none"}) as server:
        yield server


@pytest.fixture(scope="module")
def server_without_redis(fakes_environment):
    with run_web_server({**fakes_environment, "REDIS_URL": f"redis://{HOST}:{find_free_port()}/0"}) as server:
        yield server


@pytest.mark.parametrize("server_fixture", ["server_without_postgresql", "server_without_redis"])
@pytest.mark.parametrize(("path", "body"), [("/translate", build_translation()), ("/speak", build_speech())])
def test_translation_and_speech_survive_an_outage(request, server_fixture, path, body):
    assert Phone(request.getfixturevalue(server_fixture).url).post_json(path, body).status_code == 200


@pytest.mark.parametrize(
    "send_request",
    [
        pytest.param(lambda phone: phone.post_json("/installs", build_credentials()), id="installs"),
        pytest.param(lambda phone: phone.post_json("/correct", build_correction()), id="correct"),
        pytest.param(lambda phone: phone.post_json("/messages", build_message()), id="messages"),
        pytest.param(Phone.send_feedback, id="feedback"),
        pytest.param(Phone.request_deletion, id="clips"),
    ],
)
def test_without_postgresql_other_endpoints_are_retryable(phone, server_without_postgresql, send_request):
    phone.server_url = server_without_postgresql.url

    assert get_error(send_request(phone)) == UNAVAILABLE


@pytest.mark.parametrize("path", ["/installs", "/admin/login/"])
def test_without_redis_credential_checks_do_not_run_unthrottled(server_without_redis, path):
    csrf_token = "a" * 32
    headers = {"Cookie": f"csrftoken={csrf_token}", "X-CSRFToken": csrf_token}
    headers["Origin"] = server_without_redis.url.replace("http", "https")

    response = Phone(server_without_redis.url).post_json(path, build_credentials(), headers=headers)

    assert get_error(response) == UNAVAILABLE


def test_work_accepted_without_the_broker_is_done_after_it_returns(environment, server, server_without_redis, database):
    uploader, deleter = Phone(server.url).register(), Phone(server.url).register()
    uploader.server_url = deleter.server_url = server_without_redis.url
    responses = [uploader.send_feedback(), uploader.post_json("/messages", build_message()), deleter.request_deletion()]
    assert [response.status_code for response in responses] == [201, 201, 202]

    with run_worker(environment):
        deleter.wait_for_deletion()
        wait_until(lambda: database.count_processed_feedback(uploader))
        wait_until(lambda: not database.execute("SELECT id FROM feedback_message WHERE processed_at IS NULL"))


def test_the_server_reconnects_after_postgresql_closes_its_connections(phone, database):
    database.execute(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
        "WHERE datname = current_database() AND pid <> pg_backend_pid()"
    )

    wait_until(lambda: phone.send_feedback().status_code == 201)
