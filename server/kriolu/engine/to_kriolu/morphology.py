"""Kriolu suffixes: plural, feminine, participle and object clitics."""

import re

from kriolu.contracts import Dialect

PLURAL_RULES = (("(?<=[^sz])(?<=[aeiouáéíóúâêôãn])$", "s"), ("(?<=[rz])$", "is"), ("ês$", "ezis"))
FEMININE_RULES = (("ód$", "ada"), ("u$", "a"), ("(?<=or)$", "a"), ("ês$", "eza"), ("^bon$", "boa"))
BARLAVENTO_FEMININE_RULE = ("(?<=[bdfgjkmptvxz])$", "a")
PARTICIPLE_RULES = (("^poi$", "podu"), ("^ben$", "bindu"), ("^bai$", "badu"), ("$", "du"))
BARLAVENTO_PARTICIPLE_RULES = (
    ("^fazê$", "feit"),
    ("^dzê$", "dit"),
    ("[aá]$", "ód"),
    ("[eêií]$", "id"),
    ("[oô]$", "ost"),
)
PAST_RULES = (("^bai$", "baba"), ("^poi$", "poba"), ("$", "ba"))


def pluralize(noun: str, dialect: Dialect) -> str:
    """Mark the first word of `noun`. A Barlavento noun that ends in a consonant stays unmarked."""
    head, separator, tail = noun.partition(" ")
    if dialect is Dialect.BARLAVENTO and not head.endswith(("a", "e")):
        return noun
    return _apply_first_rule(head, PLURAL_RULES) + separator + tail


def feminize(adjective: str, dialect: Dialect) -> str:
    rules = (*FEMININE_RULES, BARLAVENTO_FEMININE_RULE) if dialect is Dialect.BARLAVENTO else FEMININE_RULES
    return adjective if " " in adjective else _apply_first_rule(adjective, rules)


def form_participle(verb: str, dialect: Dialect) -> str:
    return _apply_first_rule(verb, BARLAVENTO_PARTICIPLE_RULES if dialect is Dialect.BARLAVENTO else PARTICIPLE_RULES)


def form_past(verb: str) -> str:
    """Add the Sotavento suffix -ba."""
    return _apply_first_rule(verb, PAST_RULES)


def prepare_clitic_host(verb: str, clitic: str) -> str:
    """Barlavento turns a verb's final á into ó before -b, and "poi" loses its i."""
    if clitic == "-b":
        return re.sub("á$", "ó", verb)
    return re.sub(r"\bpoi$", "po", verb)


def join_object(verb: str, pronoun: str) -> str:
    """Join an object `pronoun`, which is a clitic if it starts with a hyphen."""
    return prepare_clitic_host(verb, pronoun) + pronoun if pronoun.startswith("-") else f"{verb} {pronoun}"


def accepts_clitic(verb: str) -> bool:
    return verb.endswith(tuple("aeiouáêíôú"))


def _apply_first_rule(word: str, rules: tuple[tuple[str, str], ...]) -> str:
    for pattern, replacement in rules:
        if re.search(pattern, word):
            return re.sub(pattern, replacement, word, count=1)
    return word
