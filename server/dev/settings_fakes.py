"""Development settings with the fakes of dev/fakes.py."""

from dev.settings import *

# isort: split
from dev.fake_selection import *
