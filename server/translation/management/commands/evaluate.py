import csv
from itertools import permutations
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from common.implementations import get_translation_model
from kriolu.contracts import Dialect, Language
from translation.evaluation import compute_chrf, read_parallel_corpus, translate_sentences


class Command(BaseCommand):
    help = "Print chrF++ in both directions for a TSV file with 'english' and 'kriolu' columns."
    requires_system_checks = ()

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path, help="an unquoted TSV file, gzipped if named *.gz")
        parser.add_argument("--dialect", choices=[dialect.value for dialect in Dialect], default=Dialect.SANTIAGO)
        parser.add_argument("--fold", action="store_true", help="ignore case, accents and the form of apostrophes")

    def handle(self, *, file: Path, dialect: str, fold: bool, **options: Any) -> None:
        try:
            corpus = read_parallel_corpus(file)
        except (OSError, EOFError, ValueError, csv.Error) as error:
            raise CommandError(f"Cannot read {file}: {error}") from error
        model = get_translation_model()
        for source_lang, target_lang in permutations(Language):
            hypotheses = translate_sentences(
                model, corpus[source_lang], source_lang=source_lang, dialect=Dialect(dialect)
            )
            score = compute_chrf(hypotheses, corpus[target_lang], should_fold=fold)
            self.stdout.write(f"{source_lang}->{target_lang}\tchrF++ {score:.2f}\t{len(hypotheses)} sentences")
