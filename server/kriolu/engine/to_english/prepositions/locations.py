"""The constructions in which "na" has a fixed English preposition."""

from kriolu.engine.to_english.nouns.animacy_cues import ARTIFACT_CLASSES
from kriolu.engine.to_english.nouns.antecedents import is_animate
from kriolu.engine.to_english.nouns.required_articles import RANKING_ADJECTIVES
from kriolu.engine.to_english.prepositions.contexts import CALENDAR_NAMES, find_verb, get_verb_english
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import WEEKDAYS, is_in_class
from kriolu.engine.to_english.words import VERBS, Category, Feature, Word

DAY_NOUNS = frozenset({"day", "night", "morning", "weekend"})
VISITING_VERBS = frozenset({"be", "sleep", "stay", "eat", "have lunch", "have dinner", "live", "spend the night"})


def choose_fixed_location(preposition: Chunk) -> str | None:
    governor, target = preposition.before, preposition.after
    if target.head.english == "table" and _is_seated(governor):
        return "at"
    if _is_purchase(preposition) or (target.head.english == "bed" and _locates_thing(preposition)):
        return "on"
    if target.head.english == "sea" and _is_immersed(preposition):
        return "in"
    if _is_visited(preposition):
        target.set_english(target.head.english.removesuffix("'s") + "'s")
        if target.is_bare and target.is_a(Category.NOUN):
            target.words.insert(0, Word(Category.DETERMINER, "the"))
        return "at"
    if _is_described_day(target):
        return "on"
    if target.head.english in DAY_NOUNS and any(each.head.english in CALENDAR_NAMES for each in target.modifiers):
        target.head = target.head.add_features(Feature.BARE)
        return "on"
    period = target.next.next
    if (
        target.head.english == "time"
        and target.next.head.lemma == "di"
        and period.head.english in ("year", "day", "night")
    ):
        period.head = period.head.add_features(Feature.BARE)
        return "at"
    return "to" if governor.head.lemma == "txiga" and governor.head.english == "get" else None


def _is_described_day(day: Chunk) -> bool:
    """na purmeru dia -> on the first day; na un dia difísil -> on a hard day, but na un dia -> in a day"""
    if day.head.english not in DAY_NOUNS | WEEKDAYS:
        return False
    is_identified = day.words[0].english in RANKING_ADJECTIVES or day.next.is_a(Category.RELATIVE)
    is_modified = day.has(Feature.INDEFINITE) and (day.has_complement or day.words[-1].is_a(Category.ADJECTIVE))
    return is_identified or (is_modified and day.head.english in ("day", "night"))


def _is_purchase(preposition: Chunk) -> bool:
    """gasta txeu na kel rilójiu -> spend a lot on that watch"""
    verb, target = find_verb(preposition), preposition.next
    if target.head.english == "what":
        return any(chunk.head.lemma.startswith("gasta") for chunk in preposition.iterate_forward())
    if verb is None or not verb.head.lemma.startswith("gasta") or not target.is_a(Category.NOUN):
        return False
    return not is_in_class(target.head, "duration", "spending_venue", "territory")


def _locates_thing(preposition: Chunk) -> bool:
    """poi mala na kama -> put the suitcase on the bed, but poi mininu na kama -> put the child in bed"""
    governor = preposition.before
    located = governor.before if governor.is_a(*VERBS) else governor
    is_thing = is_in_class(located.head, "belonging", "clothing", "household_object", "animal_noun", "machine")
    return is_thing and get_verb_english(preposition) not in ("use", "read", "watch", "wear")


def _is_immersed(preposition: Chunk) -> bool:
    """mininus sta na mar ta nada -> the children are in the sea swimming"""
    subject = preposition.before.before.head
    is_swimmer = is_in_class(subject, "minor") or subject.english in ("fish", "turtle", "shark")
    return is_swimmer and preposition.before.is_a(Category.COPULA)


def _is_seated(verb: Chunk) -> bool:
    subject = verb.before.head
    is_human = subject.has(Feature.PERSON, Feature.FIRST, Feature.SECOND) or subject.english.startswith("all of")
    is_present = verb.is_a(Category.COPULA) or verb.head.english == "be missing"
    is_diner = verb.is_nominal and verb.head.has(Feature.PERSON)
    return verb.head.english in ("sit", "sit down", "eat") or is_diner or (is_present and is_human)


def _is_abstract(subject: Chunk) -> bool:
    is_concrete = is_animate(subject) or is_in_class(subject.head, *ARTIFACT_CLASSES, "money", "document", "event")
    return subject.is_a(Category.NOUN) and not is_concrete


def _is_visited(preposition: Chunk) -> bool:
    """durmi na vizinhu -> sleep at the neighbor's; djanta na Maria -> have dinner at Maria's"""
    host, verb = preposition.next, get_verb_english(preposition)
    if not host.is_a(Category.NOUN, Category.NAME) or host.has_complement or host.is_plural or host.is_subject:
        return False
    if verb in ("leave", "change"):
        return host.head.english in ("neighbor", "aunt", "uncle", "shoemaker", "cobbler", "tailor", "seamstress")
    if verb == "be" and _is_abstract(preposition.before.before):
        return False
    is_host = host.head.has(Feature.PERSON) and not is_in_class(host.head, "tradesperson", "role_modifier", "minor")
    is_host &= host.head.english not in ("family", "God")
    return is_host and verb in VISITING_VERBS and preposition.before.is_a(*VERBS)
