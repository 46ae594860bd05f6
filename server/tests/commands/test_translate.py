from dev.deployment import HOST, find_free_port
from tests.support.commands import run_management_command


def test_translate_writes_one_line_for_each_line_without_postgresql_or_redis():
    variables = {
        "DJANGO_SETTINGS_MODULE": "dev.settings_fakes",
        "DATABASE_URL": f"postgres://{HOST}:{find_free_port()}/none",
        "REDIS_URL": f"redis://{HOST}:{find_free_port()}/0",
    }

    result = run_management_command(
        "translate", "--source-lang=kea", "--dialect=fogo", variables=variables, input_text="\ufeffÓia\r\n\nBon dia"
    )

    assert (result.stdout, result.stderr) == ("[fogo] Óia\n\n[fogo] Bon dia\n", "")
