import gzip
from pathlib import Path

import pytest
from django.core.management import CommandError, call_command

from dev.fakes import FakeTranslationModel
from kriolu.contracts import TranslationResult

CORPUS = 'id\tkriolu\tenglish\n1\t"Kafé sta kenti\t"The coffee is hot\n'


@pytest.fixture(autouse=True)
def use_lookup_model(monkeypatch, tmp_path):
    translations = {'"The coffee is hot': '"kafe sta kenti', '"Kafé sta kenti': '"The coffee is hot'}
    monkeypatch.setattr(
        FakeTranslationModel, "translate", lambda self, request: TranslationResult(translations[request.text])
    )
    monkeypatch.chdir(tmp_path)


def evaluate(capsys, *arguments):
    call_command("evaluate", *arguments)
    return {line.split()[0]: float(line.split()[2]) for line in capsys.readouterr().out.splitlines()}


@pytest.mark.parametrize(("name", "encode"), [("pairs.tsv", bytes), ("pairs.tsv.gz", gzip.compress)])
def test_evaluate_scores_each_direction_of_an_unquoted_file(capsys, name, encode):
    Path(name).write_bytes(encode(CORPUS.encode()))

    scores = evaluate(capsys, name)

    assert 0 < scores["en->kea"] < scores["kea->en"] == 100


def test_fold_ignores_case_and_accents(capsys):
    Path("pairs.tsv").write_bytes(CORPUS.encode())

    assert evaluate(capsys, "pairs.tsv", "--fold") == {"en->kea": 100, "kea->en": 100}


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("english\tcreole\nhi\toi\n", "no 'kriolu' column"),
        ("english\tkriolu\nhi\toi\nbye\n", "line 3 has an empty 'kriolu' cell"),
        ("english\tkriolu\n", "no sentence pairs"),
    ],
)
def test_an_invalid_file_is_reported_with_its_cause(content, expected_message):
    Path("pairs.tsv").write_text(content)

    with pytest.raises(CommandError, match=expected_message):
        call_command("evaluate", "pairs.tsv")


def test_a_missing_file_is_reported_by_name():
    with pytest.raises(CommandError, match=r"Cannot read missing\.tsv"):
        call_command("evaluate", "missing.tsv")
