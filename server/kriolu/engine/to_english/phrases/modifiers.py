"""Put the adjective after an idiom's final noun before the English noun, as in "faze un pergunta difísil"."""

import re
from collections.abc import Sequence
from dataclasses import replace

from kriolu.engine.to_english.analysis.readings import Reading, get_best_word
from kriolu.engine.to_english.analysis.tagger import Edge
from kriolu.engine.to_english.inflection import choose_indefinite_article
from kriolu.engine.to_english.words import Category, Feature

FINAL_NOUN_PHRASE = re.compile(r"(.*?)\ban? (\w+)")


def absorb_adjective(edge: Edge, readings: Sequence[Sequence[Reading]]) -> Edge:
    """Return `edge` extended over the next word if that is an adjective and the English ends in "a" and a noun."""
    last_word = edge.words[-1]
    match = FINAL_NOUN_PHRASE.fullmatch(last_word.english)
    if match is None or not edge.words[0].is_a(Category.VERB):
        return edge
    adjective = get_best_word(readings, edge.end)
    if not adjective.is_a(Category.ADJECTIVE) or adjective.has(Feature.TEMPORARY) or " " in adjective.english:
        return edge
    article = choose_indefinite_article(adjective.english)
    english = f"{match[1]}{article} {adjective.english} {match[2]}"
    last_word = replace(last_word, english=english, source=f"{last_word.source} {adjective.source}".strip())
    return replace(edge, end=edge.end + 1, words=(*edge.words[:-1], last_word), last_category=Category.ADJECTIVE)
