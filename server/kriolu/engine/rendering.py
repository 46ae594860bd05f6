"""The last stage of both directions: join output units into a sentence with its glosses."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from enum import StrEnum

from kriolu.contracts import Gloss, TranslationResult
from kriolu.engine.segmentation import Token, TokenKind


class WordStatus(StrEnum):
    KNOWN = "known"
    GUESSED = "guessed"
    UNKNOWN = "unknown"


@dataclass(frozen=True, slots=True)
class OutputUnit:
    """One or more target words. A unit without `source_text` was added by a grammar rule and has no gloss.

    Two adjacent units are separated by a space unless one of them declines it, as a clitic or a comma does.
    """

    text: str
    source_text: str = ""
    entry_id: str | None = None
    status: WordStatus = WordStatus.KNOWN
    kind: TokenKind = TokenKind.WORD
    has_space_before: bool = True
    has_space_after: bool = True


def copy_token(tokens: Sequence[Token], index: int) -> OutputUnit:
    """Return the number, protected span or punctuation mark at `index`, with its spacing in the source."""
    token = tokens[index]
    if token.kind is TokenKind.PUNCTUATION:
        has_space_after = index + 1 == len(tokens) or tokens[index + 1].has_space_before
        return OutputUnit(
            token.text, kind=token.kind, has_space_before=token.has_space_before, has_space_after=has_space_after
        )
    # The spacing beside a punctuation mark belongs to the mark, so that reordering cannot join two words.
    follows_word = index > 0 and tokens[index - 1].kind is not TokenKind.PUNCTUATION
    return OutputUnit(token.text, kind=token.kind, has_space_before=token.has_space_before or not follows_word)


def restore_dropped_words(units: Sequence[OutputUnit], tokens: Sequence[Token]) -> Sequence[OutputUnit]:
    """Return `units`, or `tokens` with each word marked unknown if `units` has no text but punctuation."""
    if any(unit.text and unit.kind is not TokenKind.PUNCTUATION for unit in units):
        return units
    return [
        OutputUnit(token.text, token.text, status=WordStatus.UNKNOWN)
        if token.kind is TokenKind.WORD
        else copy_token(tokens, index)
        for index, token in enumerate(tokens)
    ]


def capitalize_first_word(units: Sequence[OutputUnit]) -> list[OutputUnit]:
    """Capitalize the first word, unless a number precedes it or it has an inner capital, as "iPhone" has."""
    result = list(units)
    for index, unit in enumerate(result):
        if unit.text and unit.kind in (TokenKind.WORD, TokenKind.NUMBER):
            if unit.kind is TokenKind.WORD and not any(map(str.isupper, unit.text.partition(" ")[0])):
                result[index] = replace(unit, text=unit.text[0].upper() + unit.text[1:])
            break
    return result


def render_sentence(units: Sequence[OutputUnit], *, has_addressee: bool = False) -> TranslationResult:
    visible_units = [unit for unit in units if unit.text]
    return TranslationResult(
        target_text=_join_units(capitalize_first_word(visible_units)),
        glosses=tuple(
            Gloss(unit.source_text, unit.text, unit.entry_id)
            for unit in visible_units
            if unit.source_text and unit.kind is TokenKind.WORD
        ),
        guessed_words=_list_source_words(units, WordStatus.GUESSED),
        unknown_words=_list_source_words(units, WordStatus.UNKNOWN),
        has_addressee=has_addressee,
    )


def _join_units(units: Sequence[OutputUnit]) -> str:
    return "".join(
        f" {unit.text}" if index > 0 and units[index - 1].has_space_after and unit.has_space_before else unit.text
        for index, unit in enumerate(units)
    )


def _list_source_words(units: Sequence[OutputUnit], status: WordStatus) -> tuple[str, ...]:
    return tuple(dict.fromkeys(unit.source_text for unit in units if unit.status is status))
