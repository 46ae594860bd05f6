"""A clause, and the tests on its chunks that decide its subject and verb form."""

from dataclasses import dataclass, field
from enum import Enum, auto

from kriolu.engine.to_english.nouns.pronouns import is_same_person
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.verbs.complements import VerbForm
from kriolu.engine.to_english.word_classes import IMPERSONAL_VERBS, RECURRING_NOUNS, SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import BOUNDARY, CLAUSE_OPENERS, VERBS, Category, Feature, Word

UNACCUSATIVE_VERBS = frozenset({"be left", "be missing", "happen", "appear", "exist", "remain", "occur"})
ASPECT_LEMMAS = SEMANTIC_CLASSES["clause_aspect_lemma"]
OBJECT_REQUIRING_VERBS = frozenset({"have", "need", "see", "want", "find"})
TENSE_FEATURES = (Feature.IMPERFECTIVE, Feature.PROGRESSIVE, Feature.PERFECT, Feature.PAST, Feature.FUTURE)


class SubjectKind(Enum):
    OVERT = auto()
    SHARED = auto()  # The antecedent of a relative pronoun, a question word, or an earlier clause's subject.
    EXPLETIVE = auto()  # "it"
    EXISTENTIAL = auto()  # "there"
    NONE = auto()


@dataclass(slots=True, eq=False)
class Clause:
    """`parent` is the previous clause, on which a complement or a coordinated verb depends."""

    opener: Word = BOUNDARY
    parent: "Clause | None" = None
    verb: Chunk = field(default_factory=lambda: Chunk([], BOUNDARY))
    form: VerbForm = VerbForm.FINITE
    subject: Chunk | None = None
    subject_start: Chunk | None = None
    subject_kind: SubjectKind = SubjectKind.OVERT
    has_compound_subject: bool = False
    is_serial: bool = False
    is_inverted: bool = False

    @property
    def has_verb(self) -> bool:
        return bool(self.verb.words)

    @property
    def is_main(self) -> bool:
        is_subordinate = self.opener.is_a(Category.SUBORDINATOR, Category.RELATIVE, Category.COMPLEMENTIZER)
        is_subordinate |= self.opener.has(Feature.SUBORDINATING, Feature.PURPOSE)
        return not is_subordinate or self.opener.has(Feature.COORDINATING)


def is_subjectless_verb(verb: Chunk) -> bool:
    """kore dretu -> it went well; debe ser -> it must be; da-m gana -> it makes me want"""
    is_conjecture = verb.head.has(Feature.MODAL) and verb.after.head.lemma == "ser"
    is_urge = verb.head.english == "make" and verb.next.next.head.english == "want to"
    is_required = verb.head.english in ("need", "have to") and verb.next.is_a(Category.PARTICIPLE)
    return is_conjecture or is_urge or is_required or is_in_class(verb.head, "clause_subjectless_verb")


def follows_fronted_clause(verb: Chunk, clause: Clause) -> bool:
    """si bu ten ténpu txoma-m -> if you have time call me; the noun before `verb` is not its subject"""
    is_fronted = (
        clause.has_verb and clause.parent is None and clause.opener.is_a(Category.SUBORDINATOR) and not clause.is_main
    )
    needs_complement = clause.verb.is_a(Category.COPULA) or clause.verb.head.english in OBJECT_REQUIRING_VERBS
    return is_fronted and needs_complement and clause.verb.after is verb.before


def has_extracted_subject(opener: Word, parent: Clause) -> bool:
    """kel ki bu atxa ma é midjor -> what you think is best"""
    is_extraction = parent.opener.is_a(Category.RELATIVE) or parent.opener.english in ("what", "who", "which")
    is_extraction &= parent.subject_kind is SubjectKind.OVERT
    return opener.is_a(Category.COMPLEMENTIZER) and is_extraction and parent.verb.head.english in ("think", "say")


def choose_coordinated_form(verb: Chunk, parent: Clause) -> VerbForm:
    if parent.form is VerbForm.GERUND and verb.words[0].lemma == parent.verb.words[0].lemma == "ta":
        return VerbForm.GERUND
    is_ongoing = (
        parent.parent is None and parent.verb.has(Feature.PROGRESSIVE) and parent.verb.head.lemma not in ("bai", "ben")
    )
    if is_ongoing and verb.previous.head.english == "and" and len(verb.words) == 1 and not verb.has(Feature.STATIVE):
        return VerbForm.GERUND
    if not is_bare_verb(verb) or verb.head.has(Feature.MODAL):
        return VerbForm.FINITE
    if parent.form is VerbForm.INFINITIVE and verb.find_word(Category.NEGATION):
        return VerbForm.FINITE
    governor = parent.parent
    is_embedded = parent.form is VerbForm.FINITE and (not is_bare_verb(parent.verb) or verb.next.has(Feature.FIRST))
    if (parent.form is VerbForm.GERUND or is_embedded) and governor and governor.form is VerbForm.IMPERATIVE:
        return VerbForm.IMPERATIVE
    if parent.form is VerbForm.PARTICIPLE and not verb.is_a(Category.PARTICIPLE):
        return VerbForm.FINITE
    return VerbForm.BASE if parent.form is VerbForm.INFINITIVE else parent.form


def is_possession_verb(verb: Chunk) -> bool:
    """Return whether `verb` is "ten", which means "there is" without a subject."""
    is_causative = verb.head.lemma.startswith(("manda", "pasa"))
    return (verb.head.english == "have" and not is_causative) or verb.head.english.startswith("have no")


def is_bare_verb(verb: Chunk) -> bool:
    return not verb.has(*TENSE_FEATURES) and (not verb.find_word(Category.COPULA) or verb.words[0].lemma == "ser")


def is_clearly_finite(verb: Chunk) -> bool:
    is_finite_only = verb.head.has(Feature.MODAL) or verb.head.lemma in ("e", "era")
    return not is_bare_verb(verb) or is_finite_only or verb.find_word(Category.NEGATION) is not None


def may_be_command(verb: Chunk) -> bool:
    is_impersonal = verb.head.english in IMPERSONAL_VERBS or verb.head.has(Feature.MODAL, Feature.IMPERSONAL)
    is_impersonal |= (
        verb.head.lemma.startswith("e ") or verb.head.english.startswith("belong") or is_subjectless_verb(verb)
    )

    is_dated = verb.head.english == "start" and any(chunk.head.english == "ago" for chunk in verb.iterate_forward())
    is_impersonal |= is_dated or verb.words[0].lemma == "inda"
    is_impersonal |= verb.head.lemma.startswith("sta ") and not is_in_class(verb.head, "commanded_verb")
    is_impersonal |= verb.after.head.english in IMPERSONAL_VERBS and verb.after.is_a(*VERBS)
    is_impersonal |= any(chunk.has(Feature.PAST) for chunk in verb.iterate_backward())
    return is_bare_verb(verb) and not verb.is_a(Category.PARTICIPLE) and not is_impersonal


def continues_narrative(clause: Clause, parent: Clause) -> bool:
    """el toma faka el korta pon -> he took a knife and cut the bread"""
    pronoun = clause.verb.before
    if pronoun is not clause.subject or parent.subject is None or not is_same_person(pronoun.head, parent.subject.head):
        return False
    is_plan = parent.verb.has(Feature.IMPERFECTIVE) and clause.verb.has(Feature.IMPERFECTIVE)
    if is_plan and parent.is_main and not parent.verb.is_negated and not clause.verb.is_negated:
        return (pronoun.previous is parent.verb or pronoun.previous.is_a(Category.NOUN)) and not is_in_class(
            parent.verb.head, "clause_embedding_verb", "clause_reporting_word", "clause_wishing_verb"
        )
    if pronoun.previous.head.english in ("or", "nor") or (
        pronoun.head.english == "I" and not pronoun.previous.is_a(Category.NOUN)
    ):
        return False
    is_unlinked = pronoun.previous.is_a(Category.NOUN, Category.NAME, Category.OBJECT, Category.CONJUNCTION)
    is_unlinked |= pronoun.previous is parent.verb and is_in_class(parent.verb.head, "clause_intransitive_verb")
    return (
        is_unlinked
        and pronoun.is_a(Category.SUBJECT)
        and parent.is_main
        and is_bare_verb(parent.verb)
        and not parent.opener.is_a(Category.QUESTION)
        and is_bare_verb(clause.verb)
        and not parent.verb.has(Feature.STATIVE)
        and parent.verb.head.english != "tell"
    )


def has_postverbal_subject(verb: Chunk) -> bool:
    """ta papiadu kriolu -> Kriolu is spoken; falta un dia -> a day is left"""
    if verb.next.head.english == "everything" and (verb.is_a(Category.COPULA) or verb.has(Feature.PERFECT)):
        return True
    is_unaccusative = verb.head.english in UNACCUSATIVE_VERBS or (
        verb.head.english in ("come", "arrive", "fall", "be born", "die")
        and verb.next.has(Feature.INDEFINITE, Feature.QUANTIFIER)
    )
    is_unaccusative |= verb.has(Feature.PERFECT) and verb.head.english in ("start", "begin", "end", "run out")
    return (verb.is_a(Category.PARTICIPLE) or is_unaccusative) and verb.next.is_a(
        Category.NOUN, Category.NAME, Category.PRONOUN
    )


def is_gerund_subject(verb: Chunk) -> bool:
    """papia kriolu é fásil -> speaking Kriolu is easy"""
    ends = (*CLAUSE_OPENERS, Category.SUBJECT, *VERBS)
    following = next((each for each in verb.iterate_forward() if each.find_word(*ends)), verb)
    has_clitic = verb.next.is_a(Category.OBJECT)
    # The addressee is never the object of a command.
    has_addressee = has_clitic and verb.next.head.has(Feature.SECOND)
    is_trip = verb.head.lemma == "bai" and (following.head.lemma == "e" or following.head.english.startswith("be "))
    is_request = has_clitic and not has_addressee and verb.next.next is not following
    is_request &= not is_in_class(following.head, "clause_effect_verb")
    is_evaluated = following.is_a(Category.COPULA) and following.next.head.english in ("easy", "difficult", "hard")
    is_evaluated |= following.head.english.startswith("do ") and following.head.english.endswith(" good")
    is_evaluated |= (
        verb.head.english in ("hear", "see", "know", "talk to")
        and following.next.is_a(Category.OBJECT, Category.NOUN)
        and following.head.english in ("make", "fill", "calm")
    )
    return (
        following.is_a(*VERBS)
        and (following.head.lemma == "e" or is_evaluated or (following.has(Feature.IMPERFECTIVE) and not is_request))
        and (has_addressee or is_trip or verb.head.lemma not in ASPECT_LEMMAS)
    )


def is_addressed_command(verb: Chunk, interrupted: Clause) -> bool:
    """Maria, ben li -> Maria, come here"""
    follows_subject = interrupted.subject is not None and interrupted.subject.after.after is verb
    if verb.before.head.english == "," and interrupted.subject and interrupted.subject.next.is_a(Category.RELATIVE):
        return may_be_command(verb)
    return follows_subject and (
        may_be_command(verb) or verb.head.english in ("have", "snow", "rain") or verb.is_a(Category.COPULA)
    )


def follows_vocative(subject: Chunk) -> bool:
    """Mamá, dinheru ki N manda txiga? -> Mom, did the money that I sent arrive?"""
    is_addressed = subject.previous.head.english == "," and subject.previous.previous.head.has(Feature.PERSON)
    return is_addressed and not subject.head.has(Feature.PERSON)


def find_antecedent(relative: Chunk) -> Chunk:
    """ómis di Brava ki ta djuga -> men from Brava who play; a place name after "di" is not the antecedent"""
    antecedent = relative.before.before if relative.before.head.english == "," else relative.before
    is_origin = antecedent.is_a(Category.NAME) and antecedent.head.entry is not None
    return (find_phrase_head(antecedent) or antecedent) if is_origin else antecedent


def is_day_predicate(verb: Chunk) -> bool:
    """oji é feriadu -> today is a holiday"""
    follows_day = verb.previous.head.english in ("today", "tomorrow", "yesterday")
    follows_day &= not (verb.next.head.has(Feature.PERSON) and verb.next.next.is_a(Category.RELATIVE))
    return follows_day and verb.head.lemma in ("e", "era", "foi") and verb.next.is_a(Category.NOUN, Category.NAME)


def is_focused_adverb(chunk: Chunk) -> bool:
    """é li ki ta kunpradu bilheti -> it is here that a ticket is bought"""
    return chunk.is_a(Category.ADVERB) and chunk.previous.head.lemma in ("e", "foi", "era")


def is_time_adjunct(chunk: Chunk) -> bool:
    """es anu ka txobe -> this year it did not rain"""
    is_period = chunk.head.english in RECURRING_NOUNS and chunk.words[0].english in ("this", "every", "each")
    if is_period and chunk.after.head.english.startswith(("go by", "fly by")):
        return False
    is_described = chunk.after.is_a(Category.COPULA) and not chunk.after.next.next.is_a(
        Category.VERB, Category.RELATIVE
    )
    return chunk.head.has(Feature.TIME) or (is_period and not is_described)


def is_governed(chunk: Chunk) -> bool:
    """Return whether `chunk` is the object of a preposition, or coordinated with one."""
    previous = chunk.before
    if previous.head.english in ("more than", "less than") and previous.before.is_a(*CLAUSE_OPENERS):
        return False
    if previous.is_a(Category.CONJUNCTION) and previous.before.is_nominal:
        return is_governed(previous.before) and not chunk.is_a(Category.TONIC)
    if (
        previous.head.english in ("after", "before")
        and previous.before.is_a(*CLAUSE_OPENERS)
        and is_possession_verb(chunk.after)
    ):
        return True
    return (
        previous.is_a(Category.PREPOSITION) and not previous.head.has(Feature.QUANTIFIER, Feature.SUBORDINATING)
    ) or (previous.head.has(Feature.SUBORDINATING) and not starts_clause(chunk, allow_bare_verb=False))


def find_phrase_head(chunk: Chunk) -> Chunk | None:
    """Return the first noun phrase of the chain of "di" phrases that ends in `chunk`."""
    while chunk.is_nominal and chunk.before.head.lemma == "di" and chunk.before.before.is_nominal:
        chunk = chunk.before.before
    return chunk if chunk.is_nominal and not chunk.is_a(Category.OBJECT) else None


def starts_clause(chunk: Chunk, *, allow_bare_verb: bool) -> bool:
    if chunk.is_a(Category.SUBJECT) or (allow_bare_verb and chunk.is_a(*VERBS)):
        return True
    while chunk.is_nominal and chunk.after.head.lemma == "di":
        chunk = chunk.after.after
    verb = chunk.after
    return chunk.is_nominal and verb.is_a(*VERBS) and not (verb.is_a(Category.PARTICIPLE) and is_bare_verb(verb))


def has_later_main_verb(participle: Chunk) -> bool:
    for chunk in participle.iterate_forward():
        if chunk.is_a(Category.SUBORDINATOR, Category.COMPLEMENTIZER, Category.RELATIVE, Category.SUBJECT):
            return False
        if chunk.is_a(*VERBS) and not chunk.before.is_a(Category.PREPOSITION, Category.CONJUNCTION):
            return True
    return False
