"""The production settings with the fakes, for servers whose tests do not depend on the language data."""

from config.settings.production import *
from dev.fake_selection import *

SECURE_SSL_REDIRECT = False
