from django.apps import apps


def get_error(response):
    """Return the status, code and field of a response with exactly one error."""
    (error,) = response.json()["errors"]
    return response.status_code, error["code"], error["attr"]


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]


def dump_database():
    """Return every value of every table as one string."""
    return repr([list(model.objects.values()) for model in apps.get_models(include_auto_created=True)])
