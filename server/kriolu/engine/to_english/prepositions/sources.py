"""The constructions that decide the English of "di"."""

from dataclasses import replace

from kriolu.engine.to_english.inflection import get_head_noun
from kriolu.engine.to_english.prepositions.contexts import (
    NO_PREPOSITION,
    get_verb_english,
    is_counted,
    is_human_object,
    is_place,
)
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import DURATION_NOUNS, is_in_class
from kriolu.engine.to_english.words import VERBS, Category, Feature

MEASURED_NOUNS = frozenset({"warranty", "difference", "salary", "rent", "experience", "notice"})


def choose_fixed_source(chunk: Chunk) -> str | None:
    governor, target = chunk.before.head, chunk.after
    if _is_untranslated_link(chunk):
        return NO_PREPOSITION
    is_near = chunk.previous.head.english in ("near", "close") or governor.english.endswith("close")
    if is_near and governor.lemma != "fitxa":
        return "to"
    if governor.english in ("day", "time", "age") and any(word.english == "same" for word in chunk.before.words):
        return "as"
    if governor.english == "island" and target.is_a(Category.NAME):
        return "of"
    starts_period = chunk.next.has(Feature.TIME) and "ti" in (
        chunk.next.next.head.lemma,
        _find_range_end(target).head.lemma,
    )
    if (starts_period and not _is_range_start(target)) or (
        governor.english == "leave" and target.find_word(Category.QUESTION)
    ):
        return "from"
    if _is_range_start(target):
        end = _find_range_end(target)
        end.set_english("to")
        if target.is_a(Category.NOUN) and target.is_bare and target.head.english == end.next.head.english:
            target.head = target.head.add_features(Feature.BARE)
            end.next.head = end.next.head.add_features(Feature.BARE)
        return "from"
    if governor.english in DURATION_NOUNS and target.head.english in MEASURED_NOUNS:
        target.head = target.head.add_features(Feature.BARE)
        return "of"
    return None


def choose_superlative_domain(chunk: Chunk) -> str | None:
    """más altu di turma -> the tallest in the class"""
    domain = chunk.after.head
    if not _has_degree_marker(chunk.before):
        return None
    if domain.english in ("island", "street", "team", "list", "menu"):
        return "on"
    is_region = is_in_class(domain, "region_noun", "venue")
    return "in" if is_region else "at" if is_in_class(domain, "event") else None


def _is_untranslated_link(chunk: Chunk) -> bool:
    """pinta di azul -> paint blue; ideia di undi -> idea where; é di dôs anu -> is two years; riba del -> on it"""
    governor, target = chunk.before.head, chunk.after
    is_repeated = chunk.previous.is_a(Category.PREPOSITION) and chunk.previous.head.lemma.endswith(" di")
    is_color = is_in_class(chunk.next.head, "color", "color_noun") and get_verb_english(chunk).startswith(
        ("paint", "dye")
    )
    is_question = governor.english in ("idea", "notion") and target.find_word(Category.QUESTION) is not None
    is_length = governor.lemma == "e" and target.head.english in DURATION_NOUNS and is_counted(target)
    is_length |= governor.lemma == "e" and chunk.next.head.english == "about"
    is_length = is_length and not _is_range_start(target)
    return is_repeated or is_color or is_question or is_length or _is_attributive_place(chunk)


def _has_degree_marker(chunk: Chunk) -> bool:
    return (
        chunk.has(Feature.COMPARATIVE)
        or chunk.head.english.startswith(("best ", "worst "))
        or any(word.english == "more" and word.is_a(Category.DEGREE) for word in chunk.words)
    )


def _is_attributive_place(preposition: Chunk) -> bool:
    """lójas di li -> the stores here"""
    is_deictic = preposition.next.head.english in ("here", "there") and preposition.next.next.is_a(
        Category.BOUNDARY, *VERBS
    )
    is_source = get_verb_english(preposition) in ("see", "take", "take out", "remove", "move", "bring", "arrive")
    is_source |= preposition.previous.find_word(Category.NUMBER) is not None
    noun = preposition.previous
    is_local = noun.is_subject or is_in_class(noun.head, "business", "venue", "visited_professional", "room_fixture")
    is_local |= get_verb_english(preposition) in ("get used to", "be used to", "like", "love", "hate", "know")
    return is_deictic and is_local and not is_source


def _find_range_end(start: Chunk) -> Chunk:
    return start.next.next if start.next.is_a(Category.NUMBER, Category.FIXED) else start.after


def _is_range_start(start: Chunk) -> bool:
    """di dés ti vinti -> from ten to twenty"""
    end = _find_range_end(start)
    is_parallel = end.after.head.category is start.head.category or end.next.head.english in ("noon", "midnight")
    is_range = end.head.lemma in ("pa", "ti", "a") and is_parallel
    is_correlative = end.next.head.english in ("another", start.head.english) and start.is_a(Category.NOUN)
    if is_correlative and end.head.lemma == "pa":
        return True
    is_range |= end.head.lemma == "ti" and start.is_a(Category.NUMBER) and bool(end.next.find_word(Category.NUMBER))
    return is_range and (start.is_a(Category.NUMBER, Category.NAME) or start.next.is_a(Category.NUMBER))


def choose_source_preposition(governor: Chunk, target: Chunk) -> str | None:
    if governor.is_a(Category.OBJECT) and governor.before.head.english in ("tell", "ask"):
        return "about"
    is_acquired = governor.is_a(Category.PRONOUN, Category.OBJECT) and is_in_class(
        governor.before.head, "acquiring_verb"
    )
    if is_acquired and is_human_object(target):
        return "from"
    if governor.head.english == "job" and target.is_a(Category.VERB):
        return NO_PREPOSITION
    if target.is_a(Category.VERB) and (
        get_verb_english(target) in ("hurt", "ache") or is_in_class(governor.head, "caused_state")
    ):
        return "from"
    is_wearer = governor.head.has(Feature.PERSON) or governor.is_a(*VERBS, Category.OBJECT, Category.BOUNDARY)
    is_wearer |= governor.head.english == "the one"
    if is_wearer and governor.head.lemma != "e" and is_in_class(target.head, "clothing"):
        return "in"
    if target.head.english in ("color", "size") and target.find_word(Category.QUESTION):
        return NO_PREPOSITION
    if governor.head.lemma in ("e", "era") and governor.next.next is target and _is_material(target):
        target.head = target.head.add_features(Feature.BARE)
        return "made of"
    if governor.before.head.lemma == "a" and governor.before.before.is_a(Category.COPULA) and governor.is_nominal:
        governor.before.is_hidden = True
        return "from"
    end = _find_range_end(target)
    is_origin = governor.is_a(Category.COPULA, Category.BOUNDARY) and (
        is_place(target) or (target.find_word(Category.POSSESSIVE) is not None and not target.head.has(Feature.PERSON))
    )
    is_origin |= governor.is_a(Category.BOUNDARY) and (
        end.head.lemma in ("pa", "ti") or (end.is_a(Category.SUBJECT, *VERBS) and not is_human_object(target))
    )
    is_origin |= governor.is_a(Category.BOUNDARY) and is_in_class(target.head, "source_location")
    is_origin |= _names_origin(governor, target) or (end.head.lemma == "pa" and _is_location(end.next))
    if is_place(target) and (
        _has_degree_marker(governor) or (is_in_class(governor.head, "venue") and not governor.is_plural)
    ):
        return "in"
    return "from" if is_origin or (target.find_word(Category.QUESTION) and target.head.english != "what") else None


def _is_material(chunk: Chunk) -> bool:
    return chunk.head.has(Feature.MASS) or (chunk.is_bare and is_in_class(chunk.head, "material", "building_material"))


def _is_location(chunk: Chunk) -> bool:
    return is_place(chunk) or is_in_class(chunk.head, "venue", "territory", "source_location", "origin_noun")


def _names_origin(governor: Chunk, target: Chunk) -> bool:
    """vinhu di Fogo -> wine from Fogo; un ómi di kámara -> a man from city hall; kanta di strada -> from the road"""
    head = replace(governor.head, english=get_head_noun(governor.head.english))
    if not _is_location(target) or is_in_class(head, "relational", "measure", "venue", "territory", "part_noun"):
        return False
    is_introduced = governor.has(Feature.INDEFINITE) or governor.find_word(Category.NUMBER) is not None
    is_inhabitant = is_place(target) and is_in_class(head, "human_kind", "inhabitant")
    is_unattached = governor.is_a(*VERBS, Category.OBJECT, Category.PRONOUN)
    return is_introduced or is_inhabitant or is_unattached or is_in_class(head, "food", "drink")
