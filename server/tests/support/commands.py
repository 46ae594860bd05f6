import os
import subprocess
import sys

from config.settings.environment import BASE_DIR


def run_python(*arguments, variables, input_text=None, working_directory=BASE_DIR):
    return subprocess.run(
        [sys.executable, *arguments],
        env={**os.environ, **variables},
        cwd=working_directory,
        input=input_text,
        capture_output=True,
        text=True,
        check=False,
    )


def run_management_command(*arguments, **options):
    return run_python(BASE_DIR / "manage.py", *arguments, **options)
