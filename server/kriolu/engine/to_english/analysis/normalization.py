"""Split tokens into source words: clitics and elided words are separated from their hosts."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass

from kriolu.engine.rendering import OutputUnit, copy_token
from kriolu.engine.segmentation import Token, TokenKind
from kriolu.text import fold_text

ELIDED_WORDS = {"d": "di", "n": "na", "t": "ta", "p": "pa", "s": "si", "m": "ma", "dj": "dja"}
ELIDED_WORDS |= dict.fromkeys("ckq", "k")
SUBJECT_ELISION_HOSTS = frozenset({"mi", "ami", "dja", "ja", "ki", "si", "se", "pa", "ma", "undi", "modi", "kantu"})
# After these subjects, an elided "n'" is the Santo Antão negation: "bo n'ta oiá".
NEGATED_SUBJECTS = frozenset({"n", "bo", "el", "no", "bzot", "es"})
# An elided "n" or "m" is the subject before these words or a verb, and "na" or "ma" elsewhere.
PREDICATE_WORD = re.compile("t[aá]|ka|st?a|tita|tava|[eé]ra|foi|tinha|tevi|podia|sabia|nunka|so")
# After "n'", these verbs are more often nouns: "n'kaza" is "na kaza".
LOCATION_HOMOGRAPHS = frozenset({"kaza", "kuzinha", "porta", "pórta", "téra", "tera", "konta", "obra", "óbra"})
# These are split before look-up, so that "ki" can end a phrase such as "óra ki".
RELATIVE_CONTRACTIONS = frozenset({"kin", "kim"})
# These are split before look-up, so that "di" or "na" can end an idiom such as "ten medu di".
PREPOSITION_CONTRACTIONS = frozenset({"del", "nel", "dun", "nun", "dkel", "dkes", "nkel", "nkes"})
JOINED_RELATIVE = re.compile("(ken|kenha|undi|modi|pamodi|kuz[eêé]|kantu|[oó]ras?|sima|ti)ki")
CLITIC = re.compile("m|n|me|mi|bu|bo|be?|u|le?|el|nu|nos?|nus|s|z|es|nhos|nhu|nha|bzot|bos[eê]", re.IGNORECASE)
JOINED_CLITIC = re.compile(r"(\w*?[aeiouáêéíóô])(me?|n|bu|bo|be?|u|l|nu|no|nos|nhos|s)")
# These verbs with a clitic are more frequent than the words that share their spelling key.
UNAMBIGUOUS_JOINED_CLITIC = re.compile(
    r"(?:d|\w{3,})[aá]m|(?:d|txom|mand|diskulp)an|danu|poi[mn]|po[lu]|lel|(?:mand|busk|odj|abensu)au|kreu"
)
# These variants are replaced before look-up, so that they match every phrase of the standard form.
STANDARD_FORMS = {"gosin": "gosi", "gósin": "gósi", "prumeru": "primeru", "teni": "tene", "kusé": "kuzé"}
SHORT_VERBS = frozenset({"da", "dá", "po", "pô", "le", "lê"})
# Only a verb takes this suffix.
PAST_SUFFIX = "ba"
# Removing their diacritics would change the sound of these letters.
FOREIGN_LETTERS = str.maketrans({"ç": "s", "ñ": "nh"})
# Chat text omits the cedilla of "praça" and keeps the x of "exame", which sounds like z.
PORTUGUESE_SIBILANT = re.compile(r"(?<=\w)c(?=[aou]\w{0,3}$)|(?<=^e)x(?=[aeiou])")
# Rural Santiago speech has -ji for the suffix -jen: "lavaji" is "lavajen".
DENASALIZED_SUFFIX = re.compile("(?<=..[aiu]j)i$")
PORTUGUESE_NASAL = re.compile("(?<=[eéi])m$|m(?=[bp])")
PORTUGUESE_K = re.compile(r"c(?=[aouáóôúlr])|qu(?=[iéêí]|e\w)|q(?=u)")
# Barlavento has i where Santiago has dj or lh: "oreia", "joei".
BARLAVENTO_GLIDE = re.compile(r"(?<=\w[aeou])i(?=[aeouáê]?$|[aeouó]\w)")
RAISED_VOWELS = {"o": "u", "e": "i"}
BARLAVENTO_ENDINGS = {"ód": "adu", "od": "adu", "ãu": "on"}
# Barlavento rounds a verb's final á before the clitic -b, as in "oió-b", and writes "masã" for "masan".
FULL_ENDINGS = {"ó": "á", "ã": "an"}
# The rounded á of "oió-b" may lack its accent, but the o of "po" and its compounds belongs to the verb.
ROUNDED_VERB_VOWEL = re.compile("(?:ó|(?<!^p)(?<!onp)(?<!isp)(?<!rop)o)$")
PART_SEPARATOR = re.compile("['-]")
# Elsewhere than after a number, these are chat spellings of grammar words.
UNIT_SYMBOLS = frozenset({"cm", "mm", "m", "l"})
NAME_LINKS = frozenset({"da", "das", "do", "dos"})
NAME_PREPOSITIONS = frozenset({"na", "pa", "di", "de", "d", "ku", "ti", "até", "desdi", "desde"})


@dataclass(frozen=True, slots=True)
class SourceWord:
    """`form` is the lower-case text to look up, with a leading hyphen for a clitic."""

    text: str
    form: str
    copied_unit: OutputUnit | None = None
    is_capitalized: bool = False
    is_initial: bool = False


def split_source_words(tokens: Sequence[Token], is_known: Callable[[str], bool]) -> list[SourceWord]:
    """A word with a hyphen or apostrophe stays whole when `is_known` accepts it."""
    is_case_meaningful = any(token.kind is TokenKind.WORD and not token.text.isupper() for token in tokens)
    words: list[SourceWord] = []
    is_initial = True
    for index, token in enumerate(tokens):
        is_copied = _is_unit_symbol(tokens, index) or _is_size(tokens, index) or _is_name_link(tokens, index)
        if token.kind is TokenKind.WORD and not is_copied:
            follows_subject = bool(words) and words[-1].form in NEGATED_SUBJECTS and words[-1].is_initial
            is_name = is_case_meaningful and not is_initial and token.text.istitle()
            is_whole = is_name or _is_final_adjective(tokens, index)
            for text, form in _split_word(token.text, is_known, follows_subject=follows_subject, is_whole=is_whole):
                words.append(SourceWord(text, form, None, is_case_meaningful and text[0].isupper(), is_initial))
                is_initial = False
        elif not _is_elision_mark(tokens, index):
            words.append(SourceWord(token.text, token.text, copy_token(tokens, index)))
            is_initial = token.text in ':"“«–—' or (is_initial and token.kind is not TokenKind.NUMBER)
    return words


def list_spellings(form: str) -> list[str]:
    """Return `form` and its respelling, if it ends in -ji for -jen or has a letter that may stand for s."""
    if form.endswith("ji") and DENASALIZED_SUFFIX.search(form):
        return [form, DENASALIZED_SUFFIX.sub("en", form)]
    respelling = PORTUGUESE_SIBILANT.sub("s", form, count=1) if "c" in form or "x" in form else form
    return [form] if respelling == form else [form, respelling]


def list_santiago_spellings(form: str) -> list[str]:
    """Return the spellings that a Barlavento content word may have in Santiago: "bark" is "barku"."""
    ending = BARLAVENTO_ENDINGS.get(form[-2:])
    stems = dict.fromkeys([form, form.replace("ó", "a"), *(BARLAVENTO_GLIDE.sub(each, form) for each in ("dj", "lh"))])
    spellings = [stem + vowel for stem in stems for vowel in (("",) if stem[-1] in "aeiouáéêóã" else ("u", "i"))]
    spellings += [stem[:-2] + ending for stem in stems] if ending else []
    return [spelling for spelling in spellings if spelling != form]


def raise_final_vowel(form: str) -> str:
    """Return `form` with the final vowel that ALUPEC has for a Portuguese o or e: "dreto" is "dretu"."""
    return form[:-1] + RAISED_VOWELS.get(form[-1], form[-1]) if len(form) > 3 else form


def fold_typed_form(text: str) -> str:
    """Return the sense tables' key for `text`, with the Santiago form of a Barlavento ending."""
    return fold_text(text[:-1] + FULL_ENDINGS.get(text[-1], text[-1])) if text else text


def get_host_form(form: str, clitic: str) -> str:
    """Return the look-up form of the verb `form` before `clitic`: the host of "txmob" is "txmá"."""
    return ROUNDED_VERB_VOWEL.sub("á", form) if clitic.startswith("b") else form


def _is_unit_symbol(tokens: Sequence[Token], index: int) -> bool:
    """The "m" of "5 m di tela" is a unit, while that of "as 5 m ta bai" is the subject."""
    if tokens[index].text not in UNIT_SYMBOLS or index == 0 or tokens[index - 1].kind is not TokenKind.NUMBER:
        return False
    next_words = [token.text for token in tokens[index + 1 : index + 2] if token.kind is TokenKind.WORD]
    return tokens[index].text != "m" or next_words in ([], ["di"], ["de"])


def _is_size(tokens: Sequence[Token], index: int) -> bool:
    """The "M" of "tamanhu M" is a size, since no predicate follows it."""
    is_final = all(token.kind is not TokenKind.WORD for token in tokens[index + 1 : index + 2])
    return tokens[index].text == "M" and is_final and tokens[index - 1].text.islower()


def _is_final_adjective(tokens: Sequence[Token], index: int) -> bool:
    """The "nun" of "el sta nun" is "naked", not "na un", since no word follows it."""
    return tokens[index].text == "nun" and all(token.kind is not TokenKind.WORD for token in tokens[index + 1 :])


def _is_name_link(tokens: Sequence[Token], index: int) -> bool:
    """The "da" of "na Ribeira da Cruz" is part of a Portuguese name, while that of "Ana da Rui un livru" is a verb."""
    if tokens[index].text not in NAME_LINKS or not 1 < index < len(tokens) - 1:
        return False
    is_inside_name = tokens[index - 1].text.istitle() and tokens[index + 1].text.istitle()
    return is_inside_name and tokens[index - 2].text.lower() in NAME_PREPOSITIONS


def _is_elision_mark(tokens: Sequence[Token], index: int) -> bool:
    """Return whether the token is an apostrophe for a dropped final vowel, as in "d' noti"."""
    if index == 0 or tokens[index].text not in "'’" or tokens[index].has_space_before:
        return False
    is_quote_open = any(token.text in "'‘’" and token.has_space_before for token in tokens[1:index])
    return tokens[index - 1].kind is TokenKind.WORD and not is_quote_open and tokens[0].text not in "'‘’"


def _split_word(
    text: str, is_known: Callable[[str], bool], *, follows_subject: bool = False, is_whole: bool = False
) -> list[tuple[str, str]]:
    form = text.lower().translate(FOREIGN_LETTERS)
    form = STANDARD_FORMS.get(form, form)
    if is_whole:
        return [(text, form)]
    if parts := _split_contraction(text, form):
        return parts
    separator = PART_SEPARATOR.search(text)
    if separator is None:
        return _split_joined_clitic(text, form, is_known) or [(text, _respell_consonants(form, is_known))]
    head, rest = text[: separator.start()], text[separator.end() :]
    head_form = head.lower().translate(FOREIGN_LETTERS)
    head_form = head_form if head_form in ELIDED_WORDS else _respell_consonants(head_form, is_known)
    if head_form in ELIDED_WORDS and (rest[0].islower() or separator[0] == "'" or rest == "N"):
        host = PART_SEPARATOR.split(rest.lower())[0]
        may_be_compound = separator[0] == "-" and head_form not in ("n", "m")  # As is "t-shirt".
        if len(host) > 3 and not is_known(host) and (may_be_compound or is_known(form)):
            return [(text, form)]
        full_form = _restore_elided_word(head_form, host, is_known, is_negation=follows_subject and separator[0] == "'")
        return [(head, full_form), *_split_word(rest, is_known)]
    if head_form in SUBJECT_ELISION_HOSTS:
        return [(head, head_form), *_split_word(rest, is_known)]
    if CLITIC.fullmatch(rest) and (separator[0] == "-" or is_known(head_form)):
        return [(head, get_host_form(head_form, rest.lower())), (f"-{rest}", f"-{rest.lower()}")]
    if is_known(form) or not all(is_known(part) or CLITIC.fullmatch(part) for part in PART_SEPARATOR.split(form)):
        return [(text, form)]
    return [(head, head_form), *_split_word(rest, is_known)]


def _split_contraction(text: str, form: str) -> list[tuple[str, str]]:
    if text in RELATIVE_CONTRACTIONS:
        return [(text[:-1], "ki"), (text[-1], "n")]
    if text in PREPOSITION_CONTRACTIONS:
        return [(text[0], ELIDED_WORDS[text[0]]), (text[1:], text[1:])]
    joined = JOINED_RELATIVE.fullmatch(form)
    return [(text[:-2], joined[1]), (text[-2:], "ki")] if joined else []


def _split_joined_clitic(text: str, form: str, is_known: Callable[[str], bool]) -> list[tuple[str, str]]:
    """Split a verb from its clitic if `form` is no other word, so that idioms see both: "fazem" is "faze-m"."""
    match = JOINED_CLITIC.fullmatch(form)
    if match is None or len(text) != len(form) or (is_known(form) and not UNAMBIGUOUS_JOINED_CLITIC.fullmatch(form)):
        return []
    host, clitic = _respell_consonants(get_host_form(match[1], match[2]), is_known), match[2]
    is_verb = (len(host) > 2 or host in SHORT_VERBS) and _is_verb(host, is_known)
    return [(text[: -len(clitic)], host), (text[-len(clitic) :], f"-{clitic}")] if is_verb else []


def _is_verb(form: str, is_known: Callable[[str], bool]) -> bool:
    return is_known(form.removesuffix(PAST_SUFFIX) + PAST_SUFFIX) or is_known(form + PAST_SUFFIX)


def _respell_consonants(form: str, is_known: Callable[[str], bool]) -> str:
    """Return the ALUPEC spelling of a known word with a Portuguese c, qu, tch or -m, unless its c may be a ç."""
    respelling = PORTUGUESE_K.sub("k", PORTUGUESE_NASAL.sub("n", form.replace("tch", "tx")))
    if respelling == form or not is_known(respelling) or any(map(is_known, list_spellings(form)[1:])):
        return form
    return respelling


def _restore_elided_word(elided_form: str, host: str, is_known: Callable[[str], bool], *, is_negation: bool) -> str:
    """Return the full form of `elided_form`. An "n" negates "é", and any predicate if `is_negation`."""
    is_predicate = PREDICATE_WORD.fullmatch(host) or (host not in LOCATION_HOMOGRAPHS and _is_verb(host, is_known))
    if elided_form == "n" and ((is_negation and is_predicate) or host == "é"):
        return "ka"
    return "n" if elided_form in ("n", "m") and is_predicate else ELIDED_WORDS[elided_form]
