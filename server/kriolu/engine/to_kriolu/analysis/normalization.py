"""Turn tokens into words, with contractions and chat spellings expanded and uninformative capitals removed."""

from collections.abc import Sequence

from kriolu.engine.rendering import copy_token
from kriolu.engine.segmentation import Token, TokenKind
from kriolu.engine.to_kriolu.grammar import FUNCTION_WORD_CATEGORIES, PRONOUN_PERSONS
from kriolu.engine.to_kriolu.words import GRAMMAR_DIRECTORY, WORD_CLASSES, Category, Word
from kriolu.tsv import read_rows

CONTRACTIONS = {
    row["written"]: row.get_required("expansion").split()
    for row in read_rows(GRAMMAR_DIRECTORY / "contractions.tsv", ("written", "expansion"))
}
CLITIC_EXPANSIONS = {"n't": "not", "'re": "are", "'m": "am", "'ll": "will", "'ve": "have", "'d": "would", "'s": "'s"}
COPIED_CATEGORIES = {
    TokenKind.NUMBER: Category.NUMBER,
    TokenKind.PROTECTED: Category.LITERAL,
    TokenKind.PUNCTUATION: Category.PUNCTUATION,
}
APOSTROPHES = ("'", "’")


def split_words(tokens: Sequence[Token]) -> list[Word]:
    is_caseless = _has_uninformative_capitals(tokens)
    words: list[Word] = []
    for index, token in enumerate(tokens):
        if _is_plural_genitive(tokens, index):
            words.append(Word("'s"))
        elif token.kind is not TokenKind.WORD:
            category = COPIED_CATEGORIES[token.kind]
            words.append(Word(token.text, token.text, category, token.text, copied_unit=copy_token(tokens, index)))
        else:
            is_initial = len(token.text) == 1 and token.text.isupper() and not is_caseless and index > 0
            parts = [token.text.lower()] if is_initial else expand_contraction(token.text.lower())
            words.append(Word(parts[0], token.text, is_capitalized=token.text[0].isupper() and not is_caseless))
            words.extend(Word(part) for part in parts[1:])
    return words


def expand_contraction(text: str) -> list[str]:
    """Split lower-case `text` into full words. An 's that may be a genitive stays for the tagger."""
    if text in CONTRACTIONS:
        return CONTRACTIONS[text]
    for clitic, expansion in CLITIC_EXPANSIONS.items():
        host = text.removesuffix(clitic)
        if host and host != text:
            is_copula = clitic == "'s" and host in WORD_CLASSES["contraction_host"]
            return [*expand_contraction(host), "is" if is_copula else expansion]
    return [text]


def _has_uninformative_capitals(tokens: Sequence[Token]) -> bool:
    """Return whether the sentence is in capitals or in title case, so that a capital does not mark a name."""
    texts = [token.text for token in tokens if token.kind is TokenKind.WORD]
    if not all(text[0].isupper() for text in texts):
        return False
    closed_class_words = FUNCTION_WORD_CATEGORIES.keys() | PRONOUN_PERSONS.keys() | {"is", "are"}
    return all(map(str.isupper, texts)) or any(text.lower() in closed_class_words - {"i"} for text in texts[1:])


def _is_plural_genitive(tokens: Sequence[Token], index: int) -> bool:
    """Tell the apostrophe of "my parents' house" from a closing quotation mark."""
    token = tokens[index]
    if token.text not in APOSTROPHES or token.has_space_before or not 0 < index < len(tokens) - 1:
        return False
    has_opening_mark = any(each.text in ("'", "‘") for each in tokens[: index - 1])
    return (
        tokens[index - 1].text.lower().endswith("s")
        and tokens[index + 1].kind is TokenKind.WORD
        and not has_opening_mark
    )
