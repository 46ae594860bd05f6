"""Sense choice from a word's syntactic context, such as "leave" with and without an object."""

from collections import defaultdict
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from enum import StrEnum, auto

from kriolu.contracts import Dialect
from kriolu.engine.to_kriolu.senses.vocabulary import Vocabulary
from kriolu.engine.to_kriolu.syntax.clauses import (
    find_previous_verb,
    find_subject,
    introduces_clause,
    is_time_adverbial,
    is_time_phrase,
)
from kriolu.engine.to_kriolu.syntax.phrases import BOUNDARY_PHRASE, Phrase
from kriolu.engine.to_kriolu.words import (
    GRAMMAR_DIRECTORY,
    WORD_CLASSES,
    Category,
    Inflection,
    Word,
    create_word,
    get_word,
)
from kriolu.tsv import read_rows

WORD_CLASS_PREFIX = "@"
PERSON = "@person"
NAME = "@name"
NUMBER = "@number"
THING = "@thing"
INFINITIVE = "@infinitive"
ADJECTIVE = "@adjective"


class Relation(StrEnum):
    """Selects the neighbouring word that a rule tests."""

    OBJECT = auto()
    REQUESTED_OBJECT = auto()  # The object of a command, a future or a modal, or a counted drink.
    RECIPIENT = auto()  # The person in "leave me the house" and "leave the house to me".
    SUBJECT = auto()
    INTRANSITIVE_SUBJECT = auto()  # The subject of a verb that has no object.
    ADJECTIVE = auto()  # The adjective that complements a verb.
    NEXT = auto()  # The first word of the next phrase, or of the one after an object.
    CLAUSE = auto()  # The start of a complement clause.
    NOUN = auto()  # The noun that an adjective describes.
    MODIFIER = auto()  # The word directly before a noun.
    OWNER = auto()  # A noun's possessive, genitive or verb "have".
    CONTEXT = auto()  # Any word of the sentence.
    FORM = auto()  # The word itself, as inflected.
    VERB = auto()  # The verb whose object a noun is.


@dataclass(frozen=True, slots=True)
class SenseRule:
    """Applies when the related word exists and is among `words`, or `words` is empty."""

    relation: Relation
    words: frozenset[str]
    santiago: str

    def is_applicable(self, word: Word, phrase: Phrase) -> bool:
        if self.relation is Relation.CONTEXT:
            return any(self._accepts_word(each) for other in phrase.sentence for each in other.words)
        related = RELATED_WORD_FINDERS[self.relation](word, phrase)
        return related is not None and self._accepts_word(related)

    def _accepts_word(self, related: Word) -> bool:
        is_name = related.category is Category.NAME or (
            related.is_capitalized and not related.is_person and not related.is_in("question_word")
        )
        classes = {
            PERSON: related.is_person,
            THING: related.category is Category.NOUN and not related.is_person,
            NAME: is_name,
            NUMBER: related.category is Category.NUMBER,
            ADJECTIVE: related.category is Category.ADJECTIVE,
            INFINITIVE: related.category is Category.INFINITIVE,
        }
        has_class = any(is_member and name in self.words for name, is_member in classes.items())
        is_adverbial = related.is_replacement and related.category is Category.ADVERB
        forms = (
            related.lemma,
            related.text,
            *(related.text.split()[:1] if is_adverbial and self.relation is Relation.NEXT else ()),
        )
        return not self.words or has_class or not self.words.isdisjoint(forms)


class SenseRules:
    def __init__(self, vocabulary: Vocabulary) -> None:
        self._vocabulary = vocabulary
        self._rules: dict[tuple[str, Category], list[SenseRule]] = defaultdict(list)
        columns = ("english", "category", "relation", "words", "santiago")
        for row in read_rows(GRAMMAR_DIRECTORY / "sense_rules.tsv", columns):
            words = frozenset(word for item in row.get_list("words") for word in _expand_word_class(item))
            rule = SenseRule(row.get_choice("relation", Relation), words, row.get_required("santiago"))
            self._rules[row["english"], row.get_choice("category", Category)].append(rule)

    def refine_senses(self, phrases: Sequence[Phrase], dialect: Dialect) -> None:
        """Give each word the sense of its first applicable rule, if any."""
        for phrase in phrases:
            for word in phrase.words:
                is_settled = word.is_in("irregular_comparative") or (word.is_replacement and " " not in word.lemma)
                rules = () if is_settled else self._rules.get((word.lemma, word.category), ())
                rule = next((rule for rule in rules if rule.is_applicable(word, phrase)), None)
                if rule:
                    word.sense = self._vocabulary.find_sense_by_form(word, rule.santiago, dialect)


def _expand_word_class(item: str) -> frozenset[str]:
    if item in (PERSON, THING, NAME, NUMBER, INFINITIVE, ADJECTIVE) or not item.startswith(WORD_CLASS_PREFIX):
        return frozenset({item})
    return WORD_CLASSES[item.removeprefix(WORD_CLASS_PREFIX)]


def _find_object_phrase(verb: Phrase) -> Phrase:
    """Return the direct object, which follows a recipient and may have been fronted in a question."""
    is_approximate = verb.next.head.text in ("about", "around", "almost") and is_time_phrase(verb.next.next)
    complement = verb.next.next if is_approximate else verb.next
    if complement.category is not Category.NOUN or introduces_clause(verb):
        fronted = verb.previous.previous
        is_fronted = fronted.category is Category.NOUN and (
            fronted.first.is_in("question_word")
            or fronted.first.text in ("the", "people")
            or fronted.first.text.startswith(("any", "every", "some"))
        )
        is_governed = fronted.previous.category is Category.PREPOSITION
        has_gap = verb.next.head.text in ("", ".", "?") and fronted.previous.head.text in (
            "with",
            "to",
            "for",
            "about",
            "from",
        )
        is_fronted = is_fronted and (has_gap or not is_governed) and not is_time_adverbial(fronted)
        is_fronted = is_fronted and verb.previous.head.text not in ("all", "both")
        return fronted if is_fronted and verb.previous.category is Category.NOUN else BOUNDARY_PHRASE
    if (
        complement.head.is_person
        and complement.next.category is Category.NOUN
        and not is_time_adverbial(complement.next)
    ):
        return complement.next
    return BOUNDARY_PHRASE if is_time_adverbial(complement) else complement


def _find_object(_: Word, verb: Phrase) -> Word | None:
    phrase = _find_object_phrase(verb)
    return None if phrase is BOUNDARY_PHRASE else phrase.head


def _find_requested_object(word: Word, verb: Phrase) -> Word | None:
    is_request = verb.first.category is Category.MODAL or verb.previous.category is not Category.NOUN
    is_consumed = (
        word.inflection is Inflection.PAST
        and (verb.next.first.text == "a" or verb.next.first.category is Category.NUMBER)
        and verb.next.head.is_in("drink")
    )
    return _find_object(word, verb) if is_request or is_consumed else None


def _find_recipient(_: Word, verb: Phrase) -> Word | None:
    first, second = verb.next, verb.next.next
    if first.category is not Category.NOUN:
        return None
    if second.head.text == "to" and second.category is Category.PREPOSITION and second.next.head.is_person:
        return second.next.head
    return first.head if first.head.is_person and _find_object_phrase(verb) is second else None


def _find_agent(_: Word, verb: Phrase) -> Word:
    """In "she left school to work", the infinitive's agent is the subject of the earlier verb."""
    subject = find_subject(verb)
    if subject.head.text == "it" and verb.previous.previous.category is Category.ADJECTIVE:
        return create_word("someone", Category.PRONOUN)  # "It is too hot to work."
    is_purpose = verb.previous.category is Category.INFINITIVE and subject.previous.category is Category.VERB
    is_inanimate = subject.head.category is Category.NOUN and not subject.head.is_person
    if (
        is_purpose
        and is_inanimate
        and not subject.previous.head.is_in("directive_verb")
        and subject.previous.head.lemma != "get"
    ):
        return find_subject(subject.previous).head
    return subject.head


def _find_intransitive_subject(word: Word, verb: Phrase) -> Word | None:
    is_passive = word.inflection is Inflection.PARTICIPLE and not any(each.lemma == "have" for each in verb.words)
    relative = verb.previous.previous
    is_complement = relative.is_subordinator_that and (
        relative.previous.category is not Category.NOUN
        or relative.previous.head.is_in("complement_noun", "object_pronoun")
    )
    has_gap = relative.first.is_in("relative_word") and verb.previous.category is Category.NOUN and not is_complement
    return None if is_passive or has_gap or _find_object(word, verb) else find_subject(verb).head


def _find_adjective(_: Word, verb: Phrase) -> Word | None:
    complement = verb.next
    is_participle = complement.category is Category.VERB and not complement.is_finite
    return complement.head if complement.category is Category.ADJECTIVE or is_participle else None


def _find_next_word(_: Word, phrase: Phrase) -> Word:
    has_object = phrase.category is Category.VERB and phrase.next.category is Category.NOUN
    return (phrase.next.next if has_object else phrase.next).first


def _find_clause_start(_: Word, verb: Phrase) -> Word | None:
    has_clause = introduces_clause(verb) or verb.next.is_subordinator_that
    return verb.next.first if has_clause else None


def _find_described_noun(_: Word, phrase: Phrase) -> Word:
    if phrase.category is Category.NOUN:
        return phrase.head
    return phrase.previous.head if phrase.previous.head.is_in("appliance") else find_subject(phrase).head


def _find_owner(noun: Word, phrase: Phrase) -> Word | None:
    verbs = (
        (phrase.previous.head, phrase.next.next.head) if phrase.first.text == "how many" else (phrase.previous.head,)
    )
    owners = [
        word
        for word in phrase.words[: phrase.words.index(noun)]
        if word.category in (Category.POSSESSIVE, Category.GENITIVE)
    ]
    return next(iter([*owners, *(verb for verb in verbs if verb.lemma == "have")]), None)


RELATED_WORD_FINDERS: dict[Relation, Callable[[Word, Phrase], Word | None]] = {
    Relation.OBJECT: _find_object,
    Relation.REQUESTED_OBJECT: _find_requested_object,
    Relation.RECIPIENT: _find_recipient,
    Relation.SUBJECT: _find_agent,
    Relation.INTRANSITIVE_SUBJECT: _find_intransitive_subject,
    Relation.ADJECTIVE: _find_adjective,
    Relation.NEXT: _find_next_word,
    Relation.CLAUSE: _find_clause_start,
    Relation.NOUN: _find_described_noun,
    Relation.MODIFIER: lambda noun, phrase: get_word(phrase.words, phrase.words.index(noun) - 1),
    Relation.OWNER: _find_owner,
    Relation.FORM: lambda word, _: word,
    Relation.VERB: lambda _, phrase: find_previous_verb(phrase).head,
}
