import sys
from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from common.implementations import get_translation_model
from kriolu.contracts import Addressee, Dialect, Language, TranslationRequest


class Command(BaseCommand):
    help = "Write one translated line to stdout for each line of stdin."
    requires_system_checks = ()

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--source-lang", choices=[language.value for language in Language], required=True)
        parser.add_argument("--dialect", choices=[dialect.value for dialect in Dialect], default=Dialect.SANTIAGO)
        parser.add_argument("--addressee", choices=[value.value for value in Addressee], default=Addressee.INFORMAL)

    def handle(self, *, source_lang: str, dialect: str, addressee: str, **options: Any) -> None:
        model = get_translation_model()
        for line in sys.stdin:
            text = line.removeprefix("\ufeff").rstrip("\r\n")
            request = TranslationRequest(text, Language(source_lang), Dialect(dialect), Addressee(addressee))
            self.stdout.write(model.translate(request).target_text if text.strip() else text)
            self.stdout.flush()
