"""Stage 1: split text into sentences and tokens, and mark the spans that translation must not change."""

import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass
from enum import StrEnum

import regex

from kriolu.text import APOSTROPHES

# The tagger's run time grows steeply with token length, and no word of either language is longer.
MAX_WORD_LENGTH = 40
SENTENCE_TERMINATORS = frozenset(".!?…")
CLOSING_MARKS = frozenset("\"'”’»)]")
# In lower case, sen (hundred, without) and mt (chat spelling of mutu) are Kriolu words.
ABBREVIATIONS = "(?i:mr|mrs|ms|dr|dra|sr|sra|st|prof|jr|vs|etc|gov|inc)|Mt|Sen"
# Before a capital, the period of one of these also ends the sentence.
FINAL_ABBREVIATIONS = frozenset({"etc.", "a.m.", "p.m."})
# A name that ends otherwise is a link only if a path follows: "home.Come" is two sentences.
DOMAIN_AND_FILE_SUFFIXES = "com|org|net|gov|edu|info|io|cv|pt|br|fr|nl|uk|jpg|jpeg|png|pdf|docx|mp3|mp4"
URL_REMAINDER = r"""\S*[^\s.,;:!?)\]"'”’]"""
TOKEN_PATTERN = regex.compile(
    rf"""
    (?P<space_before>\s*)
    (?:
        (?P<protected>
            (?i:https?://|www\.){URL_REMAINDER}
          | [\w.+-]{{1,64}}@[\w-]+(?:\.[\w-]+)+
          | (?:[\w-]{{1,63}}\.){{1,4}}(?:{DOMAIN_AND_FILE_SUFFIXES}|{DOMAIN_AND_FILE_SUFFIXES.upper()})\b
            (?:(?:/|:\d|\?(?=\w+=)){URL_REMAINDER})?
          | (?:[\w-]{{2,63}}\.){{1,4}}[a-z]{{2,6}}/{URL_REMAINDER}
          | [@\#]\w+
          | (?:(?=[\p{{Extended_Pictographic}}\p{{Regional_Indicator}}]|[0-9\#*]\ufe0f?\u20e3)\X)+
          | [:;]-?[()DP](?!\w)
        )
      | (?P<number>(?:[A-Z]{{1,3}}\$|[\p{{Sc}}+])?\d+(?:[.,:/–-]\d+)*(?:[\p{{Sc}}%°º]|[\p{{L}}\d])*)
      | (?P<word>
            (?:{ABBREVIATIONS})\.(?=\s)
          | (?:\p{{Latin}}\.){{2,}}
          | \p{{Latin}}[\p{{Latin}}\p{{M}}\d]*(?:['’‘ʼ`´-][\p{{Latin}}\p{{M}}\d]+)*
        )
      | (?P<protected>[\p{{L}}\p{{M}}]+)
      | (?P<punctuation>[.!?…]+|\S)
    )
    """,
    regex.VERBOSE,
)
# Chat apps wrap names and phone numbers in bidirectional controls. Joiners matter only in emoji and other scripts.
INVISIBLE_CHARACTERS = regex.compile(r"[\u00ad\u200b\u2060\ufeff\p{Bidi_Control}]|(?<=\p{Latin})[\u200c\u200d\ufe0f]+")
LINE_BREAK = regex.compile("[\n\r\v\f\x85\u2028\u2029]")


class TokenKind(StrEnum):
    WORD = "word"
    NUMBER = "number"
    PROTECTED = "protected"
    PUNCTUATION = "punctuation"


@dataclass(frozen=True, slots=True)
class Token:
    """A word keeps its inner hyphens and apostrophes (ASCII). Every other kind is copied to the output."""

    text: str
    kind: TokenKind
    has_space_before: bool


@dataclass(frozen=True, slots=True)
class Sentence:
    leading_whitespace: str
    tokens: tuple[Token, ...]


def split_sentences(text: str) -> list[Sentence]:
    """Split `text` after sentence terminators and at line breaks. Trailing whitespace is not returned."""
    groups: list[tuple[str, list[Token]]] = []
    for whitespace, token in _scan_tokens(text):
        if not groups or LINE_BREAK.search(whitespace) or _starts_sentence(groups[-1][1], token):
            groups.append((whitespace, []))
        groups[-1][1].append(token)
    return [Sentence(whitespace, tuple(tokens)) for whitespace, tokens in groups]


def find_protected_spans(text: str) -> list[str]:
    """Return the links, addresses, numbers, emoji and non-Latin words of `text`, in order."""
    return [token.text for _, token in _scan_tokens(text) if token.kind in (TokenKind.PROTECTED, TokenKind.NUMBER)]


def _scan_tokens(text: str) -> Iterator[tuple[str, Token]]:
    for match in TOKEN_PATTERN.finditer(INVISIBLE_CHARACTERS.sub("", text)):
        kind = TokenKind(str(match.lastgroup))
        token_text = match[kind.value]
        if kind is TokenKind.WORD and len(token_text) > MAX_WORD_LENGTH:
            kind = TokenKind.PROTECTED
        if kind is TokenKind.WORD:
            token_text = unicodedata.normalize("NFC", token_text.translate(APOSTROPHES))
        yield match["space_before"], Token(token_text, kind, has_space_before=bool(match["space_before"]))


def _starts_sentence(previous_tokens: list[Token], token: Token) -> bool:
    if token.kind is TokenKind.PUNCTUATION and not token.has_space_before:
        return False
    if previous_tokens[-1].text in FINAL_ABBREVIATIONS:
        return token.text[0].isupper()
    last_token = next((each for each in reversed(previous_tokens) if each.text not in CLOSING_MARKS), None)
    return last_token is not None and set(last_token.text) <= SENTENCE_TERMINATORS
