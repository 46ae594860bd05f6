#!/usr/bin/env python
import sys

from django.core.management import execute_from_command_line

import config  # noqa: F401  Selects the default settings module.

if __name__ == "__main__":
    execute_from_command_line(sys.argv)
