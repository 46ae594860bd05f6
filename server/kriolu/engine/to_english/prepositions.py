"""Choose the English preposition for "na", "pa", "di" and "ku", and supply the "to" of verbs of motion."""

from collections.abc import Sequence
from enum import StrEnum, auto

from kriolu.engine.to_english.chunks import Chunk, link_chunks
from kriolu.engine.to_english.english_model import EnglishModel
from kriolu.engine.to_english.inflection import inflect_verb
from kriolu.engine.to_english.phrase_rules import DURATION_NOUNS, EVERY_NOUNS, MONTHS, WEEKDAYS
from kriolu.engine.to_english.words import CLAUSE_OPENERS, VERBS, Category, Feature, Word, read_grammar_rows

NO_PREPOSITION = "-"
MOTION_VERBS = frozenset({"go", "come", "come back", "go back", "return", "travel", "emigrate"})
ARRIVAL_VERBS = frozenset({"arrive"})
CANDIDATES = {"na": ("in", "on", "at"), "pa": ("for", "to"), "di": ("of", "from"), "ku": ("with",)}
# The share of a governor's occurrences that a preposition must follow to replace the default one.
MIN_GOVERNED_SHARE = 0.12
DURATION_PREPOSITION = Word(Category.FIXED, "for")
DURATIVE_VERBS = frozenset(
    {"work", "stay", "live", "walk", "wait", "sleep", "study", "talk", "fight", "rain", "play", "travel", "dance"}
)
REGION_NOUNS = frozenset({"world", "city", "town", "country", "class", "family"})
PATH_VERBS = MOTION_VERBS | {"walk", "take", "go down", "go up", "run", "swim", "drive", "follow", "continue"}
BARE_DESTINATIONS = frozenset({"home", "school", "work", "church", "bed", "prison", "jail", "class", "town", "college"})


class Trigger(StrEnum):
    GOVERNOR = auto()  # The word right before the preposition.
    OBJECT = auto()
    VERB = auto()  # The clause's verb, at any distance.


class PrepositionChooser:
    def __init__(self, model: EnglishModel) -> None:
        self._model = model
        self._rules: dict[tuple[str, Trigger, str], tuple[str, bool]] = {}
        for row in read_grammar_rows("prepositions.tsv", ("kriolu", "trigger", "words", "english", "article")):
            for word in row.get_list("words"):
                key = (row.get_required("kriolu"), row.get_choice("trigger", Trigger), word)
                self._rules[key] = (row.get_required("english"), row["article"] == "none")

    def choose_prepositions(self, chunks: Sequence[Chunk]) -> list[Chunk]:
        result: list[Chunk] = []
        for chunk in chunks:
            result.append(chunk)
            if chunk.is_a(Category.VERB) and _is_destination(chunk.after, chunk):
                word = Word(Category.PREPOSITION, "in", "na") if chunk.head.english in ARRIVAL_VERBS else None
                word = word or Word(Category.PREPOSITION, "for", "pa")
                result.append(Chunk([word], word))
            elif _is_bare_duration(chunk.next):
                result.append(Chunk([DURATION_PREPOSITION], DURATION_PREPOSITION))
        for chunk in link_chunks(result):
            if chunk.head.lemma == "ti" and _is_end_of_path(chunk):
                _set_preposition(chunk, "to")
            candidates = CANDIDATES.get(chunk.head.lemma, ()) if chunk.is_a(Category.PREPOSITION) else ()
            is_clausal = chunk.after.after.is_a(Category.VERB) and chunk.after.is_a(Category.SUBJECT)
            if candidates and chunk.head.english == candidates[0] and not chunk.is_hidden and not is_clausal:
                _set_preposition(chunk, self._choose_preposition(chunk, candidates))
        return result

    def _choose_preposition(self, chunk: Chunk, candidates: Sequence[str]) -> str:
        lemma, governor, target = chunk.head.lemma, chunk.before, chunk.after
        verb = _find_verb(chunk)
        is_verb_complement = not governor.is_a(Category.NOUN, Category.NAME) or lemma != "di" or _is_place(target)
        object_rule = self._rules.get((lemma, Trigger.OBJECT, _get_noun(target)))
        governor_rule = self._rules.get((lemma, Trigger.GOVERNOR, governor.head.english))
        verb_rule = self._rules.get((lemma, Trigger.VERB, verb.head.english)) if verb and is_verb_complement else None
        if (
            lemma == "pa"
            and governor.is_a(Category.PHRASE)
            and not governor_rule
            and "thank" not in governor.head.english
        ):
            return "to"
        if lemma == "na" and (
            not governor.is_a(*VERBS) or target.head.english in MONTHS | EVERY_NOUNS or target.is_a(Category.NUMBER)
        ):
            verb_rule = None
        if lemma == "di" and object_rule and not target.find_word(Category.DETERMINER, Category.POSSESSIVE):
            is_adverbial = not governor.is_a(Category.NOUN) or (verb and verb.head.english in MOTION_VERBS)
            verb_rule, object_rule = (
                (None, object_rule) if is_adverbial or object_rule[0] != "by" else (verb_rule, None)
            )
        elif lemma == "di":
            object_rule = None
        if lemma == "pa" and _is_agent_phrase(governor, verb_rule is not None) and not governor_rule:
            return "by"
        if (
            lemma == "pa"
            and verb_rule
            and governor.is_nominal
            and (governor.before.head.english == "to" or governor.before.is_nominal)
        ):
            verb_rule = None
        rule = governor_rule or verb_rule or object_rule
        if rule and rule is object_rule and rule[1]:
            target.head = target.head.add_features(Feature.BARE)
        if rule and rule[0] == "at" and target.head.english == "home" and target.find_word(Category.POSSESSIVE):
            target.set_english("house")
        return rule[0] if rule else self._choose_by_context(chunk, candidates)

    def _choose_by_context(self, chunk: Chunk, candidates: Sequence[str]) -> str:
        lemma, governor, target = chunk.head.lemma, chunk.before, chunk.after
        if lemma == "na" and target.head.english == "house" and target.possessor:
            return "at"
        if lemma == "di" and target.next.is_a(Category.NUMBER) and target.next.next.head.lemma in ("ti", "a"):
            return "from"
        if lemma == "na" and target.head.has(Feature.TIME):
            return "at" if target.is_a(Category.NUMBER) else "on"
        if lemma == "na" and target.is_a(Category.NUMBER) and ":" in target.head.english:
            return "at"
        if (
            lemma == "di"
            and chunk.previous.is_a(Category.COPULA)
            and governor.head.lemma == "e"
            and target.head.has(Feature.MASS)
        ):
            return "made of"
        if lemma == "di" and governor.has(Feature.COMPARATIVE) and target.head.english in REGION_NOUNS:
            return "in"
        if lemma == "di" and (governor.is_a(Category.COPULA, Category.BOUNDARY) or target.is_a(Category.QUESTION)):
            return "from" if _is_place(target) or target.find_word(Category.QUESTION) else "of"
        if lemma == "di" and chunk.next.head.has(Feature.PLACE) and chunk.next.is_a(Category.ADVERB):
            return "from"
        if (
            lemma == "di"
            and target.after.head.lemma in ("pa", "ti", "a")
            and target.after.after.head.category is target.head.category
        ):
            if target.is_a(Category.NUMBER, Category.NAME):
                target.after.set_english("to")
                return "from"
        if lemma == "pa" and _is_place(target):
            return "to"
        if lemma == "na" and (
            example := self._model.noun_usage.choose_preposition(candidates, target.head.english.lower())
        ):
            return example
        english = governor.head.english
        forms = [english, inflect_verb(english, "VBN")] if governor.is_a(*VERBS) else [english]
        is_infinitive_prone = lemma == "pa" and not governor.is_a(Category.ADJECTIVE)
        shares = {
            candidate: max(self._model.get_successor_share(form, candidate) for form in forms)
            for candidate in (candidates[:1] if is_infinitive_prone else candidates)
        }
        best = max(shares, key=lambda candidate: shares[candidate])
        is_governed = governor.is_a(Category.VERB, Category.PARTICIPLE, Category.ADJECTIVE, Category.NOUN)
        return (
            best if is_governed and shares[best] > max(MIN_GOVERNED_SHARE, 2 * shares[candidates[0]]) else candidates[0]
        )


def _get_noun(chunk: Chunk) -> str:
    is_home = chunk.head.lemma == "kaza" and len(chunk.words) == 1 and chunk.next.head.lemma != "di"
    if is_home and not chunk.modifiers and not chunk.possessor and not chunk.before.before.is_a(Category.NOUN):
        chunk.set_english("home")
    return chunk.head.english.lower()


def _set_preposition(chunk: Chunk, english: str) -> None:
    target = chunk.next
    is_bare = len(target.words) == 1 and not target.possessor and target.next.head.lemma != "di"
    if english in ("to", "from") and is_bare and target.head.english in BARE_DESTINATIONS:
        target.head = target.head.add_features(Feature.BARE)
    is_homeward = target.head.english == "home" and (english == "to" or chunk.before.head.english in ARRIVAL_VERBS)
    is_adverb = target.is_a(Category.ADVERB) and target.head.has(Feature.PLACE) and english != "from"
    chunk.is_hidden = english == NO_PREPOSITION or is_homeward or is_adverb
    chunk.set_english(english)


def _find_verb(chunk: Chunk) -> Chunk | None:
    other = next((other for other in chunk.iterate_backward() if other.is_a(*VERBS, *CLAUSE_OPENERS)), None)
    return other if other and other.is_a(*VERBS) else None


def _is_bare_duration(chunk: Chunk) -> bool:
    """el trabadja la dos anu -> he worked there for two years"""
    is_counted = chunk.find_word(Category.NUMBER) or (chunk.words[:1] and chunk.words[0].english in ("many", "a", "some"))
    if chunk.head.english not in DURATION_NOUNS - {"time"} or not is_counted or chunk.is_subject:
        return False
    verb = _find_verb(chunk)
    follows_governor = chunk.before.is_a(Category.PREPOSITION, Category.CONJUNCTION, Category.FIXED, Category.BOUNDARY)
    is_measure = chunk.next.head.english in ("ago", "later", "after", "before", "then") or chunk.next.head.lemma == "di"
    return verb is not None and verb.head.english in DURATIVE_VERBS and not follows_governor and not is_measure


def _is_end_of_path(preposition: Chunk) -> bool:
    verb, target = _find_verb(preposition), preposition.next
    is_time = target.has(Feature.TIME) or not target.is_a(Category.NOUN, Category.NAME)
    return verb is not None and not is_time and (verb.head.english in PATH_VERBS or verb.head.english.startswith("go "))


def _is_place(chunk: Chunk) -> bool:
    return (
        chunk.is_a(Category.NAME)
        and not chunk.head.has(Feature.PERSON)
        and (chunk.head.has(Feature.PLACE) or chunk.head.entry is not None or chunk.before.before.is_a(Category.COPULA))
    )


def _is_agent_phrase(governor: Chunk, has_goal_verb: bool) -> bool:
    is_participial = governor.head.has(Feature.PASSIVE) or governor.head.lemma.endswith("du")
    return is_participial and governor.is_a(Category.PARTICIPLE, Category.ADJECTIVE) and not has_goal_verb


def _is_destination(target: Chunk, verb: Chunk) -> bool:
    is_motion = verb.head.english in MOTION_VERBS | ARRIVAL_VERBS and not verb.head.has(Feature.IDIOMATIC)
    is_time = target.has(Feature.TIME, Feature.QUANTIFIER) or target.find_word(Category.NUMBER) is not None
    is_time |= target.head.english in WEEKDAYS | DURATION_NOUNS
    is_place = target.is_a(Category.NAME) or (target.is_a(Category.NOUN) and not target.head.has(Feature.PERSON))
    is_doctor = target.head.english in ("doctor", "dentist")
    return is_motion and verb.next is target and (is_place or is_doctor) and not is_time and not target.is_subject
