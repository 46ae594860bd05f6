import pytest

from tests.support.commands import run_management_command, run_python

PRODUCTION = {"DJANGO_SETTINGS_MODULE": "config.settings.production"}


@pytest.fixture(scope="module")
def web_module_names():
    result = run_python("-c", "import config.asgi, sys; print(*sys.modules)", variables=PRODUCTION)
    assert result.returncode == 0, result.stderr
    return set(result.stdout.split())


@pytest.mark.parametrize("name", ["SECRET_KEY", "ALLOWED_HOSTS", "DATABASE_URL", "REDIS_URL"])
def test_production_refuses_to_start_without_a_required_variable(name):
    result = run_python("-c", "import config.asgi", variables={**PRODUCTION, name: ""})

    assert f"ImproperlyConfigured: Set the {name} environment variable" in result.stderr


@pytest.mark.parametrize("override", ["translation=10/min", "translate=10", "translate"])
def test_production_refuses_to_start_with_an_invalid_throttle_rate(override):
    result = run_python("-c", "import config.settings.production", variables={"THROTTLE_RATES": override})

    assert f"ImproperlyConfigured: THROTTLE_RATES has '{override}'" in result.stderr


def test_the_deployment_checks_are_clean():
    result = run_management_command("check", "--deploy", "--fail-level", "WARNING", variables=PRODUCTION)

    assert result.returncode == 0, result.stderr


def test_the_web_process_loads_its_views_and_language_data_at_start_up(web_module_names):
    assert {"translation.views", "kriolu.engine.model", "kriolu.correction.corrector"} <= web_module_names


def test_the_web_process_imports_no_development_code(web_module_names):
    assert not {"dev", "tests", "corsheaders"} & web_module_names


def test_the_worker_loads_no_language_data():
    script = "import django, sys; django.setup(); import config.urls, feedback.tasks; print(*sys.modules)"

    module_names = run_python("-c", script, variables=PRODUCTION).stdout.split()

    assert "feedback.tasks" in module_names
    assert "kriolu.lexicon" not in module_names
