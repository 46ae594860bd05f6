"""Find each verb group's subject and the form that English needs: finite, infinitive, gerund or imperative."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from enum import Enum, auto

from kriolu.engine.to_english.chunks import Chunk
from kriolu.engine.to_english.complements import VerbForm, choose_complement_form, choose_form_after_object
from kriolu.engine.to_english.phrase_rules import EVERY_NOUNS
from kriolu.engine.to_english.pronouns import is_same_person
from kriolu.engine.to_english.words import BOUNDARY, CLAUSE_OPENERS, VERBS, Category, Feature, Word

WEATHER_VERBS = frozenset({"rain", "snow", "thunder", "drizzle", "seem", "depend", "get dark", "happen"})
UNACCUSATIVE_VERBS = frozenset({"be left", "be missing", "happen", "appear", "exist", "remain", "occur"})
ASPECT_VERBS = frozenset({"kumesa", "kontinua", "fika", "bai", "ben", "bira", "odja", "djobe", "dexa"})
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
        return not is_subordinate or self.opener.has(Feature.COORDINATING)


class _ClauseReader:
    def __init__(self) -> None:
        self.clauses: list[Clause] = []
        self._current = Clause()
        self._opener_chunk: Chunk | None = None
        # A subject whose verb comes after a relative clause or an apposition.
        self._interrupted: Clause | None = None

    def read_chunk(self, chunk: Chunk) -> None:
        if chunk.find_word(Category.QUESTION) or chunk.is_a(*CLAUSE_OPENERS) or self._coordinates_clauses(chunk):
            self._open_clause(chunk)
        elif chunk.is_nominal:
            self._read_nominal(chunk)
        elif chunk.is_a(*VERBS):
            self._read_verb(chunk)

    def _coordinates_clauses(self, chunk: Chunk) -> bool:
        if chunk.head.has(Feature.SUBORDINATING) or chunk.is_a(Category.CONJUNCTION):
            return _starts_clause(chunk.after, allow_bare_verb=chunk.is_a(Category.CONJUNCTION)) and (
                self._current.has_verb or not chunk.is_a(Category.CONJUNCTION) or chunk.previous.is_a(*CLAUSE_OPENERS)
            )
        return False

    def _open_clause(self, chunk: Chunk) -> None:
        current = self._current
        if current.subject and not current.has_verb and not current.subject.is_a(Category.TONIC):
            self._interrupted = self._interrupted or current
        if chunk.is_a(Category.SUBORDINATOR, Category.COMPLEMENTIZER) or chunk.head.english in (":", ";"):
            self._interrupted = None
        self._opener_chunk = chunk
        opener = chunk.find_word(Category.QUESTION) or chunk.head
        self._current = Clause(opener.add_features(Feature.IRREALIS) if opener.lemma == "antis di" else opener)

    def _read_nominal(self, chunk: Chunk) -> None:
        current, previous = self._current, chunk.before
        if chunk.is_a(Category.SUBJECT):
            if current.has_verb or previous.is_a(Category.PREPOSITION):
                current = self._current = Clause(previous.head if previous.is_a(Category.PREPOSITION) else BOUNDARY)
            if current.subject and previous.is_a(Category.CONJUNCTION):
                current.has_compound_subject = chunk.is_subject = True
            else:
                current.subject = current.subject_start = chunk
        elif not current.has_verb and not _is_governed(chunk) and not _is_time_adjunct(chunk):
            if current.subject and previous.is_a(Category.CONJUNCTION):
                current.has_compound_subject = chunk.is_subject = True
            elif not (current.subject and previous is current.subject and chunk.is_a(Category.NAME, Category.NUMBER)):
                current.subject = current.subject_start = chunk

    def _read_verb(self, verb: Chunk) -> None:
        current, parent = self._current, self.clauses[-1] if self.clauses else None
        form = self._choose_dependent_form(verb)
        if form:
            subject = current.subject or (parent.subject if parent else None)
            self.clauses.append(Clause(current.opener, parent, verb, form, subject, None, SubjectKind.NONE))
            current.verb = verb if current.opener.is_a(Category.PREPOSITION) else current.verb
            return
        if current.has_verb:
            current = self._current = self._start_unmarked_clause(verb)
        elif current.subject is None:
            current = self._current = self._find_missing_subject(verb, parent)
        current.verb, current.parent = verb, parent
        if parent and _continues_narrative(current, parent):
            verb.before.is_hidden = True
            current.is_serial = not current.opener.is_a(Category.CONJUNCTION)
        if verb.head.has(Feature.IMPERATIVE):
            current.form, current.subject_kind = VerbForm.IMPERATIVE, SubjectKind.NONE
        if current.subject and current.subject_kind is SubjectKind.OVERT:
            current.subject.is_subject = True
        self.clauses.append(current)

    def _choose_dependent_form(self, verb: Chunk) -> VerbForm | None:
        current, previous = self._current, verb.before
        parent = self.clauses[-1] if self.clauses else None
        if verb.head.has(Feature.GERUND):
            return VerbForm.GERUND
        if previous.is_a(Category.PREPOSITION, Category.FIXED, *VERBS) or (
            previous.is_a(Category.ADJECTIVE) and parent
        ):
            awaits_verb = self._interrupted or (current.subject and not current.has_verb)
            is_main_verb = (
                awaits_verb
                and _is_clearly_finite(verb)
                and not (previous.is_a(Category.PREPOSITION) and verb.previous is previous)
            )
            if (
                not is_main_verb
                and not verb.head.has(Feature.IMPERATIVE)
                and (parent or not previous.is_a(Category.FIXED))
            ):
                return choose_complement_form(verb, previous)
        if (
            current.opener.is_a(Category.PREPOSITION)
            and not current.has_verb
            and current.opener.lemma in ("pa", "sen", "di")
        ):
            return self._read_controlled_clause(verb, parent)
        if previous.is_nominal and previous.before.head.lemma == "pa" and _is_bare(verb) and verb.is_a(Category.VERB):
            previous.before.set_english("for")
            previous.before.is_hidden = previous.before.before.head.english in CONTROL_VERBS
            return VerbForm.INFINITIVE if current.has_verb or not current.subject else None
        if verb.is_a(Category.PARTICIPLE) and _is_bare(verb) and not previous.is_a(Category.SUBJECT, Category.RELATIVE):
            return (
                VerbForm.PARTICIPLE if current.has_verb or _has_later_main_verb(verb) or self._follows_comma() else None
            )
        if current.has_verb and parent and not self._interrupted:
            return choose_form_after_object(verb, parent.verb, is_parent_main=current.is_main)
        return None

    def _follows_comma(self) -> bool:
        return bool(self.clauses) and self._current.subject is None and self._current.opener.english == ","

    def _read_controlled_clause(self, verb: Chunk, parent: Clause | None) -> VerbForm | None:
        """N ben pa N odja-bu -> I came to see you; N kre pa bu ben -> I want you to come"""
        pronoun = verb.before
        preposition = pronoun.before
        if verb.head.has(Feature.MODAL):
            preposition.set_english("so that")
            return None
        controllers = [preposition.before, *([parent.subject] if parent and parent.subject else [])]
        pronoun.is_hidden = any(is_same_person(chunk.head, pronoun.head) for chunk in controllers) or (
            parent is not None
            and parent.subject is not None
            and parent.subject.is_a(Category.NOUN, Category.NAME)
            and pronoun.head.english == ("they" if parent.subject.is_plural else "he")
        )
        if preposition.head.lemma == "sen":
            return VerbForm.GERUND
        preposition.set_english("for")
        preposition.is_hidden = pronoun.is_hidden or preposition.before.head.english in CONTROL_VERBS
        return VerbForm.INFINITIVE

    def _start_unmarked_clause(self, verb: Chunk) -> Clause:
        """Return the clause of a finite verb that follows another with no conjunction between them."""
        if self._interrupted:
            clause, self._interrupted = self._interrupted, None
            return clause
        subject = _find_phrase_head(verb.before)
        parent_subject = self._current.subject
        is_serial = (
            _is_bare(verb) and not verb.head.has(Feature.STATIVE) and not self._current.verb.has(Feature.STATIVE)
        )
        if subject is None or (is_serial and parent_subject and parent_subject.is_a(Category.SUBJECT)):
            form = self._current.form
            return Clause(subject=parent_subject, subject_kind=SubjectKind.SHARED, form=form, is_serial=is_serial)
        return Clause(Word(Category.COMPLEMENTIZER, ""), subject=subject, subject_start=subject)

    def _find_missing_subject(self, verb: Chunk, parent: Clause | None) -> Clause:
        clause, opener, opener_chunk = self._current, self._current.opener, self._opener_chunk
        clause.subject_kind = SubjectKind.SHARED
        is_existential = verb.head.english == "have" or (
            verb.head.has(Feature.MODAL) and verb.after.head.english == "have"
        )
        if opener.is_a(Category.RELATIVE) and opener_chunk:
            antecedent = opener_chunk.before
            clause.subject = antecedent.before if antecedent.head.english == "," else antecedent
        elif opener.is_a(Category.QUESTION) and opener_chunk:
            _attach_question_subject(clause, verb, opener_chunk)
        elif (
            self._interrupted and opener.is_a(Category.BOUNDARY) and not _is_addressed_command(verb, self._interrupted)
        ):
            clause, self._interrupted = self._interrupted, None
        elif parent and _shares_subject(opener, verb, parent):
            clause.subject, clause.has_compound_subject = parent.subject, parent.has_compound_subject
            clause.form = _choose_coordinated_form(verb, parent)
        elif _has_postverbal_subject(verb):
            clause.subject, clause.subject_start, clause.subject_kind = verb.next, verb.next, SubjectKind.OVERT
        elif is_existential:
            clause.subject_kind = SubjectKind.EXISTENTIAL
        elif not parent and _may_be_command(verb) and _is_gerund_subject(verb):
            clause.form, clause.subject_kind = VerbForm.GERUND, SubjectKind.NONE
            self._interrupted = Clause(subject_kind=SubjectKind.SHARED)
        elif _may_be_command(verb) and clause.is_main:
            clause.form, clause.subject_kind = VerbForm.IMPERATIVE, SubjectKind.NONE
        else:
            clause.subject_kind = SubjectKind.EXPLETIVE
        return clause


CONTROL_VERBS = frozenset({"want", "ask", "tell", "need", "say", "ask for", "order", "allow", "prefer"})


def find_clauses(chunks: Sequence[Chunk]) -> list[Clause]:
    """Return one clause for each verb group, in order, and set `is_subject` on the subjects."""
    reader = _ClauseReader()
    for chunk in chunks:
        reader.read_chunk(chunk)
    return reader.clauses


def _attach_question_subject(clause: Clause, verb: Chunk, question: Chunk) -> None:
    """undi ki sta banku -> where is the bank; kenha ki ben -> who came"""
    is_nominal = clause.opener.has(Feature.NOMINAL) or question.is_nominal
    if verb.head.english == "have" and not clause.opener.has(Feature.PERSON):
        clause.subject_kind = SubjectKind.EXISTENTIAL
    elif (
        verb.after.is_nominal
        and not verb.after.is_a(Category.OBJECT)
        and (verb.is_a(Category.COPULA) or not is_nominal)
    ):
        clause.subject, clause.subject_start, clause.subject_kind = verb.after, verb.after, SubjectKind.OVERT
    elif is_nominal:
        clause.subject = question
    else:
        clause.subject_kind = SubjectKind.EXPLETIVE


def _shares_subject(opener: Word, verb: Chunk, parent: Clause) -> bool:
    if opener.is_a(Category.CONJUNCTION):
        return not (verb.head.lemma == "e" and not parent.verb.is_a(Category.COPULA))
    is_coordinated = opener.has(Feature.COORDINATING) or (
        opener.english == "," and not parent.opener.is_a(Category.SUBORDINATOR)
    )
    is_impersonal = verb.head.english in WEATHER_VERBS or verb.head.english == "have" or verb.is_a(Category.COPULA)
    is_command = _may_be_command(verb) and not _is_bare(parent.verb)
    return is_coordinated and not is_impersonal and not is_command and parent.subject is not None


def _choose_coordinated_form(verb: Chunk, parent: Clause) -> VerbForm:
    if not _is_bare(verb) or verb.head.has(Feature.MODAL):
        return VerbForm.FINITE
    if parent.form is VerbForm.PARTICIPLE and not verb.is_a(Category.PARTICIPLE):
        return VerbForm.FINITE
    return VerbForm.BASE if parent.form is VerbForm.INFINITIVE else parent.form


def _is_bare(verb: Chunk) -> bool:
    return not verb.has(*TENSE_FEATURES) and (not verb.find_word(Category.COPULA) or verb.words[0].lemma == "ser")


def _is_clearly_finite(verb: Chunk) -> bool:
    return not _is_bare(verb) or verb.head.has(Feature.MODAL) or verb.find_word(Category.NEGATION) is not None


def _may_be_command(verb: Chunk) -> bool:
    is_impersonal = verb.head.english in WEATHER_VERBS or verb.head.has(Feature.MODAL, Feature.IMPERSONAL)
    is_impersonal |= verb.after.head.english in WEATHER_VERBS or any(
        chunk.has(Feature.PAST) for chunk in verb.iterate_backward()
    )
    return _is_bare(verb) and not verb.is_a(Category.PARTICIPLE) and not is_impersonal


def _continues_narrative(clause: Clause, parent: Clause) -> bool:
    """el toma faka el korta pon -> he took a knife and cut the bread"""
    pronoun = clause.verb.before
    if pronoun is not clause.subject or parent.subject is None or not is_same_person(pronoun.head, parent.subject.head):
        return False
    if pronoun.head.english == "I" or pronoun.previous.head.english in ("or", "nor"):
        return False
    is_unlinked = pronoun.is_a(Category.SUBJECT) and pronoun.previous.is_a(
        Category.NOUN, Category.NAME, Category.OBJECT, Category.CONJUNCTION
    )
    return (
        is_unlinked
        and parent.is_main
        and _is_bare(parent.verb)
        and _is_bare(clause.verb)
        and not parent.verb.has(Feature.STATIVE)
        and parent.verb.head.english != "tell"
    )


def _has_postverbal_subject(verb: Chunk) -> bool:
    """ta papiadu kriolu -> Kriolu is spoken; falta un dia -> a day is left"""
    is_unaccusative = verb.head.english in UNACCUSATIVE_VERBS or (
        verb.head.english in ("come", "arrive") and verb.next.has(Feature.INDEFINITE)
    )
    return (verb.is_a(Category.PARTICIPLE) or is_unaccusative) and verb.next.is_a(
        Category.NOUN, Category.NAME, Category.PRONOUN
    )


def _is_gerund_subject(verb: Chunk) -> bool:
    """papia kriolu é fásil -> speaking Kriolu is easy"""
    ends = (*CLAUSE_OPENERS, Category.SUBJECT, *VERBS)
    following = next((chunk for chunk in verb.iterate_forward() if chunk.is_a(*ends)), verb)
    return (
        following.is_a(*VERBS)
        and (following.head.lemma == "e" or following.has(Feature.IMPERFECTIVE))
        and verb.head.lemma not in ASPECT_VERBS
    )


def _is_addressed_command(verb: Chunk, interrupted: Clause) -> bool:
    """Maria, ben li -> Maria, come here"""
    follows_subject = interrupted.subject is not None and interrupted.subject.after.after is verb
    return follows_subject and (_may_be_command(verb) or verb.head.english == "have" or verb.is_a(Category.COPULA))


def _is_time_adjunct(chunk: Chunk) -> bool:
    """es anu ka txobe -> this year it did not rain"""
    is_period = chunk.head.english in EVERY_NOUNS and chunk.words[0].english in ("this", "every", "each")
    return chunk.head.has(Feature.TIME) or (is_period and not chunk.after.is_a(Category.COPULA))


def _is_governed(chunk: Chunk) -> bool:
    """Return whether `chunk` is the object of a preposition, or coordinated with one."""
    previous = chunk.before
    if previous.is_a(Category.CONJUNCTION) and previous.before.is_nominal:
        return _is_governed(previous.before) and not chunk.is_a(Category.TONIC)
    return (
        (previous.is_a(Category.PREPOSITION)
        and not previous.head.has(Feature.QUANTIFIER, Feature.SUBORDINATING))
        or (previous.head.has(Feature.SUBORDINATING) and not _starts_clause(chunk, allow_bare_verb=False))
    )


def _find_phrase_head(chunk: Chunk) -> Chunk | None:
    """Return the first noun phrase of the chain of "di" phrases that ends in `chunk`."""
    while chunk.is_nominal and chunk.before.head.lemma == "di" and chunk.before.before.is_nominal:
        chunk = chunk.before.before
    return chunk if chunk.is_nominal and not chunk.is_a(Category.OBJECT) else None


def _starts_clause(chunk: Chunk, *, allow_bare_verb: bool) -> bool:
    if chunk.is_a(Category.SUBJECT) or (allow_bare_verb and chunk.is_a(*VERBS)):
        return True
    while chunk.is_nominal and chunk.after.head.lemma == "di":
        chunk = chunk.after.after
    verb = chunk.after
    return chunk.is_nominal and verb.is_a(*VERBS) and not (verb.is_a(Category.PARTICIPLE) and _is_bare(verb))


def _has_later_main_verb(participle: Chunk) -> bool:
    for chunk in participle.iterate_forward():
        if chunk.is_a(Category.SUBORDINATOR, Category.COMPLEMENTIZER, Category.RELATIVE):
            return False
        if chunk.is_a(*VERBS) and not chunk.before.is_a(Category.PREPOSITION, Category.CONJUNCTION):
            return True
    return False
