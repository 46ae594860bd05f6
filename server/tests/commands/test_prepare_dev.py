import pytest

from dev.deployment import HOST, find_free_port
from tests.support.commands import run_management_command


@pytest.mark.parametrize(
    ("name", "scheme", "service"), [("DATABASE_URL", "postgres", "PostgreSQL"), ("REDIS_URL", "redis", "Redis")]
)
def test_an_unreachable_service_is_named_in_one_line(name, scheme, service):
    variables = {"DJANGO_SETTINGS_MODULE": "dev.settings", name: f"{scheme}://{HOST}:{find_free_port()}/1"}

    result = run_management_command("prepare_dev", variables=variables)

    (line,) = result.stderr.splitlines()
    assert result.returncode == 1
    assert f"{service} is unreachable" in line
