"""The built-in `TranscriptCorrector`: the most probable Kriolu word sequence that sounds like the transcript."""

import re
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass

from kriolu.contracts import Dialect
from kriolu.correction.candidates import Candidate, CandidateFinder
from kriolu.correction.names import is_name
from kriolu.correction.vocabulary import Vocabulary
from kriolu.engine.segmentation import Token, TokenKind, split_sentences
from kriolu.lexicon import load_lexicon
from kriolu.ngrams import SENTENCE_BOUNDARY, BigramModel, split_words
from kriolu.sentence_pairs import load_sentence_pairs
from kriolu.text import OBJECT_CLITICS, WORD

ALUPEC_SPELLING = re.compile(r"k|tx|dj|\bN\b")
PORTUGUESE_SPELLING = re.compile(r"[cçqõ]|ss|rr|ão|[aeiou]m\b|m[pb]|\bh")
CLITIC = re.compile(rf"-({OBJECT_CLITICS})\b")
MAX_MERGED_WORDS = 2
MAX_CORRECTION_WORDS = 6
# Lower than the cost of any other reading, so that a user's fix always wins.
WORD_CORRECTION_COST = -100.0


@dataclass(frozen=True, slots=True)
class Hypothesis:
    cost: float
    text: str


class BuiltInTranscriptCorrector:
    def __init__(self) -> None:
        # First, so that the vocabulary reuses the memory in which the bigrams are counted.
        self._language_model = BigramModel(_mark_clitics(pair.kriolu) for pair in load_sentence_pairs())
        self._candidate_finder = CandidateFinder(Vocabulary(load_lexicon(), load_sentence_pairs()))

    def correct(self, raw_transcript: str, dialect: Dialect, word_corrections: Mapping[str, str]) -> str:
        sentences = split_sentences(raw_transcript)
        corrected_text = "".join(
            sentence.leading_whitespace + self._correct_sentence(sentence.tokens, dialect, word_corrections)
            for sentence in sentences
        )
        return corrected_text or raw_transcript

    def _correct_sentence(self, tokens: Sequence[Token], dialect: Dialect, word_corrections: Mapping[str, str]) -> str:
        """Run a Viterbi search. `hypotheses[index]` maps a last word to the best text for `tokens[:index]`."""
        is_kriolu = self._is_spelled_as_kriolu(tokens, dialect)
        hypotheses: list[dict[str, Hypothesis]] = [{SENTENCE_BOUNDARY: Hypothesis(0, "")}, *({} for _ in tokens)]
        for start, token in enumerate(tokens):
            separator = " " if token.has_space_before and start > 0 else ""
            readings = [
                *self._list_readings(tokens, start, dialect, is_kriolu=is_kriolu),
                *_list_word_corrections(tokens, start, word_corrections),
            ]
            for end, candidate in readings:
                words = split_words(_mark_clitics(candidate.santiago_text))
                for previous_word, previous in hypotheses[start].items():
                    cost = previous.cost + candidate.cost - self._language_model.score_words([previous_word, *words])
                    last_word = words[-1] if words else SENTENCE_BOUNDARY
                    if last_word not in hypotheses[end] or cost < hypotheses[end][last_word].cost:
                        hypotheses[end][last_word] = Hypothesis(cost, previous.text + separator + candidate.text)
        _, text = min(
            (hypothesis.cost - self._language_model.score_bigram(last_word, SENTENCE_BOUNDARY), hypothesis.text)
            for last_word, hypothesis in hypotheses[-1].items()
        )
        return text if is_kriolu or tokens[0].kind is not TokenKind.WORD else text[:1].upper() + text[1:]

    def _is_spelled_as_kriolu(self, tokens: Sequence[Token], dialect: Dialect) -> bool:
        text = " ".join(token.text for token in tokens if token.kind is TokenKind.WORD)
        words = [word.lower() for index, word in enumerate(WORD.findall(text)) if not is_name(word, index)]
        unknown_words = [word for word in words if not self._candidate_finder.is_known_word(word, dialect)]
        has_portuguese_word = any(
            PORTUGUESE_SPELLING.search(word) or self._candidate_finder.is_recognized_function_word(word)
            for word in unknown_words
        )
        return not has_portuguese_word and (not unknown_words or bool(ALUPEC_SPELLING.search(text)))

    def _list_readings(
        self, tokens: Sequence[Token], start: int, dialect: Dialect, *, is_kriolu: bool
    ) -> Iterator[tuple[int, Candidate]]:
        """Yield each reading that starts at `tokens[start]`, with the index of the token after it."""
        token = tokens[start]
        if is_kriolu or token.kind is not TokenKind.WORD or is_name(token.text, start):
            yield start + 1, Candidate(token.text, token.text, cost=0)
            return
        for end, recognized in _list_word_spans(tokens, start, MAX_MERGED_WORDS):
            yield from ((end, candidate) for candidate in self._candidate_finder.find_candidates(recognized, dialect))


def _mark_clitics(text: str) -> str:
    """Give object pronouns their own words in the language model: the -bu of txoma-bu is not the bu of bu mai."""
    return CLITIC.sub(r" clitic\1", text)


def _list_word_spans(tokens: Sequence[Token], start: int, max_word_count: int) -> Iterator[tuple[int, str]]:
    """Yield the end index and lower-case text of each run of words that starts at `tokens[start]`."""
    for end in range(start + 1, min(start + max_word_count, len(tokens)) + 1):
        if tokens[end - 1].kind is not TokenKind.WORD:
            return
        yield end, " ".join(token.text.lower() for token in tokens[start:end])


def _list_word_corrections(
    tokens: Sequence[Token], start: int, word_corrections: Mapping[str, str]
) -> Iterator[tuple[int, Candidate]]:
    for end, recognized in _list_word_spans(tokens, start, MAX_CORRECTION_WORDS):
        if replacement := word_corrections.get(recognized):
            yield end, Candidate(replacement, replacement, WORD_CORRECTION_COST * (end - start))
