"""The Kriolu words that a transcript can be corrected to, indexed by sound."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

from kriolu.contracts import Dialect
from kriolu.grouping import group_values
from kriolu.lexicon import Entry, Example, Lexicon, PartOfSpeech, Tag
from kriolu.spelling import KeyLevel, get_spelling_keys
from kriolu.text import WORD, lower_text

MAX_SIMILAR_KEYS = 12


@dataclass(frozen=True, slots=True)
class Word:
    """`santiago` is the word that the language model scores, whatever the dialect of the output."""

    santiago: str
    fogo: str
    barlavento: str
    is_verb: bool = False

    def get_form(self, dialect: Dialect) -> str:
        forms = {Dialect.SANTIAGO: self.santiago, Dialect.FOGO: self.fogo, Dialect.BARLAVENTO: self.barlavento}
        return forms[dialect]


@dataclass(frozen=True, slots=True)
class Spelling:
    """One way to write `word`: its form in a dialect, or a variant."""

    word: Word
    text: str
    spelling_key: str


class Vocabulary:
    def __init__(self, lexicon: Lexicon, sentence_pairs: Sequence[Example]) -> None:
        entries = [entry for entry in lexicon.entries if Tag.VULGAR not in entry.tags]  # Never guess a vulgar word.
        running_text = " ".join([pair.kriolu for pair in sentence_pairs] + [entry.santiago for entry in entries])
        standard_words = {text for text in WORD.findall(running_text) if text.islower()}
        pairs = list(
            dict.fromkeys(pair for entry in entries for pair in _list_spellings(entry, lexicon, standard_words))
        )
        inflected_words = sorted(standard_words - {word.santiago for word, _ in pairs})
        pairs += [(_derive_word(text, lexicon), text) for text in inflected_words]
        texts = [text for _, text in pairs]
        spellings = (Spelling(*pair, key) for pair, key in zip(pairs, get_spelling_keys(texts), strict=True))
        self._spellings = group_values(get_spelling_keys(texts, KeyLevel.SOUND), spellings)
        self._sound_keys = list(self._spellings)
        self._forms = {each: {lower_text(word.get_form(each)) for word, _ in pairs} for each in Dialect}

    def contains_form(self, text: str, dialect: Dialect) -> bool:
        return text in self._forms[dialect]

    def find_spellings(self, sound_key: str, max_edits: int) -> Iterator[tuple[Spelling, int]]:
        """Yield the spellings within `max_edits` of `sound_key`, each with its edit count."""
        if max_edits == 0:
            matches = [(sound_key, 0, 0)]
        else:
            matches = process.extract(
                sound_key, self._sound_keys, scorer=Levenshtein.distance, score_cutoff=max_edits, limit=MAX_SIMILAR_KEYS
            )
        for key, edit_count, _ in matches:
            yield from ((spelling, edit_count) for spelling in self._spellings.get(key, ()))


def _list_spellings(entry: Entry, lexicon: Lexicon, standard_words: set[str]) -> Iterator[tuple[Word, str]]:
    """A variant that is itself in `standard_words` is a synonym, not a spelling, and is left out."""
    if " " in entry.santiago:
        return
    forms = [lexicon.get_form(entry, dialect) for dialect in (Dialect.SANTIAGO, Dialect.FOGO, Dialect.BARLAVENTO)]
    word = Word(forms[0], forms[1], forms[2], is_verb=entry.pos is PartOfSpeech.VERB)
    variants = [variant for variant in entry.variants if variant not in standard_words]
    yield from ((word, text) for text in (*forms, *variants) if " " not in text)


def _derive_word(santiago: str, lexicon: Lexicon) -> Word:
    return Word(
        santiago, lexicon.convert_form(santiago, Dialect.FOGO), lexicon.convert_form(santiago, Dialect.BARLAVENTO)
    )
