"""Find each verb group's subject and the form that English needs: finite, infinitive, gerund or imperative."""

from collections.abc import Sequence

from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.syntax.clause_structure import (
    Clause,
    SubjectKind,
    choose_coordinated_form,
    continues_narrative,
    find_antecedent,
    find_phrase_head,
    follows_fronted_clause,
    follows_vocative,
    has_extracted_subject,
    has_later_main_verb,
    has_postverbal_subject,
    is_addressed_command,
    is_bare_verb,
    is_clearly_finite,
    is_day_predicate,
    is_focused_adverb,
    is_gerund_subject,
    is_governed,
    is_possession_verb,
    is_time_adjunct,
    may_be_command,
    starts_clause,
)
from kriolu.engine.to_english.syntax.shared_subjects import is_thing_outcome, shares_subject
from kriolu.engine.to_english.verbs.complements import VerbForm, choose_complement_form, choose_form_after_object
from kriolu.engine.to_english.verbs.control import CONTROL_VERBS, choose_controlled_form
from kriolu.engine.to_english.word_classes import CHAINING_VERBS, RECURRING_NOUNS
from kriolu.engine.to_english.words import BOUNDARY, CLAUSE_OPENERS, VERBS, Category, Feature, Word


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
            return starts_clause(chunk.after, allow_bare_verb=chunk.is_a(Category.CONJUNCTION)) and (
                self._current.has_verb or not chunk.is_a(Category.CONJUNCTION) or chunk.previous.is_a(*CLAUSE_OPENERS)
            )
        return False

    def _open_clause(self, chunk: Chunk) -> None:
        current = self._current
        if current.subject and not current.has_verb and not current.subject.is_a(Category.TONIC):
            self._interrupted = current if follows_vocative(current.subject) else self._interrupted or current
        if chunk.is_a(Category.SUBORDINATOR, Category.COMPLEMENTIZER) or chunk.head.english in (":", ";"):
            self._interrupted = None
        self._opener_chunk = chunk
        opener = chunk.find_word(Category.QUESTION) or chunk.head
        self._current = Clause(opener)

    def _read_nominal(self, chunk: Chunk) -> None:
        current, previous = self._current, chunk.before
        if chunk.is_a(Category.SUBJECT):
            if current.opener.english == "," and chunk.head.has(Feature.FIRST, Feature.SECOND):
                self._interrupted = None
            if current.has_verb or previous.is_a(Category.PREPOSITION):
                current = self._current = Clause(previous.head if previous.is_a(Category.PREPOSITION) else BOUNDARY)
            if current.subject and chunk.previous.is_a(Category.CONJUNCTION):
                current.has_compound_subject = chunk.is_subject = True
            else:
                current.subject = current.subject_start = chunk
        elif not current.has_verb and not self._is_oblique(chunk) and not is_time_adjunct(chunk):
            if current.subject and previous.is_a(Category.CONJUNCTION):
                current.has_compound_subject = chunk.is_subject = True
            elif not (current.subject and previous.is_nominal and chunk.is_a(Category.NAME, Category.NUMBER)):
                current.subject = current.subject_start = chunk

    def _is_oblique(self, chunk: Chunk) -> bool:
        """N sta na banku y fila sta grandi: "fila" starts a clause, so "na" does not govern it"""
        opens_clause = chunk.before is self._opener_chunk and chunk.before.is_a(Category.CONJUNCTION)
        opens_clause &= is_clearly_finite(chunk.after) or is_thing_outcome(chunk.before.head, chunk.after)
        return is_governed(chunk) and not opens_clause

    def _read_verb(self, verb: Chunk) -> None:
        current, parent = self._current, self.clauses[-1] if self.clauses else None
        form = self._choose_dependent_form(verb)
        if form:
            subject = current.subject or (parent.subject if parent else None)
            self.clauses.append(Clause(current.opener, parent, verb, form, subject, None, SubjectKind.NONE))
            if current.opener.is_a(Category.PREPOSITION) and not current.has_verb:
                current.verb = verb
            return
        if follows_fronted_clause(verb, current):
            self._current, self._opener_chunk = Clause(), None
            current = self._find_missing_subject(verb, None)
        elif current.has_verb:
            current = self._current = self._start_unmarked_clause(verb)
        elif current.subject is None:
            current = self._current = self._find_missing_subject(verb, parent)
        current.verb, current.parent = verb, parent
        if parent and continues_narrative(current, parent):
            verb.before.is_hidden = True
            current.is_serial = not current.opener.is_a(Category.CONJUNCTION)
        if verb.head.has(Feature.IMPERATIVE):
            current.form, current.subject_kind, current.is_serial = VerbForm.IMPERATIVE, SubjectKind.NONE, False
        if current.subject and current.subject_kind is SubjectKind.OVERT:
            current.subject.is_subject = True
        self.clauses.append(current)

    def _choose_dependent_form(self, verb: Chunk) -> VerbForm | None:
        current, previous = self._current, verb.before
        parent = self.clauses[-1] if self.clauses else None
        has_absent_subject = previous.is_a(Category.NOUN, Category.NAME, Category.PRONOUN)
        has_absent_subject &= previous.before.head.lemma == "sen"
        if verb.head.has(Feature.GERUND) or (has_absent_subject and parent and is_bare_verb(verb)):
            return VerbForm.GERUND
        follows_infinitive_marker = previous.is_a(Category.FIXED) and previous.head.english.endswith(" to")
        if previous.head.has(Feature.TAKES_VERB) or (follows_infinitive_marker and is_bare_verb(verb)):
            return choose_complement_form(verb, previous)
        if previous.is_a(Category.PREPOSITION, Category.FIXED, *VERBS) or (
            previous.is_a(Category.ADJECTIVE) and parent
        ):
            awaits_verb = self._interrupted or (current.subject and not current.has_verb) or self._is_subject_clause()
            follows_place = previous.head.lemma == "di" and verb.previous.head.lemma in ("li", "la")
            is_main_verb = is_clearly_finite(verb) or follows_place or self._ends_relative_clause(previous)
            is_main_verb |= (
                previous.is_a(Category.ADJECTIVE) and verb.head.has(Feature.STATIVE) and bool(self._interrupted)
            )
            is_main_verb &= bool(awaits_verb) and not (
                previous.is_a(Category.PREPOSITION) and verb.previous is previous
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
            return choose_controlled_form(current, verb, parent)
        if (
            previous.is_nominal
            and previous.before.head.lemma == "pa"
            and not (self._interrupted and current.has_verb and verb.next.head.english in (".", "?", "!"))
            and (is_bare_verb(verb) or previous.before.before.head.english == "want")
            and not verb.is_a(Category.PARTICIPLE)
        ):
            previous.before.set_english("for")
            previous.before.is_hidden = previous.before.before.head.english in CONTROL_VERBS - {"wait"}
            return VerbForm.INFINITIVE if current.has_verb or not current.subject else None
        if (
            verb.is_a(Category.PARTICIPLE)
            and is_bare_verb(verb)
            and not previous.is_a(Category.SUBJECT, Category.RELATIVE)
        ):
            return (
                VerbForm.PARTICIPLE if current.has_verb or has_later_main_verb(verb) or self._follows_comma() else None
            )
        if current.has_verb and parent and not self._interrupted and not self._is_subject_clause():
            return choose_form_after_object(verb, parent.verb, is_parent_main=current.is_main)
        return None

    def _is_subject_clause(self) -> bool:
        """kel ki bu disidi sta dretu -> what you decide is fine"""
        return self._current.opener.lemma == "kel ki" and len(self.clauses) == 1

    def _ends_relative_clause(self, previous: Chunk) -> bool:
        """ramédi ki bu manda djuda-l -> the medicine that you sent helped him"""
        opener = self._current.opener
        is_relative = opener.is_a(Category.RELATIVE) or opener.english == "where" or self._is_subject_clause()
        is_relative &= (
            self._current.verb in (previous, previous.previous.previous)
            if previous.is_a(Category.FIXED)
            else previous is self._current.verb
        )
        is_last_verb = self._interrupted is not None and not any(
            chunk.is_a(*VERBS) for chunk in previous.after.iterate_forward()
        )
        is_chained = previous.head.english in CHAINING_VERBS and previous.head.lemma != "konxe"
        is_chained &= not (is_last_verb and previous.head.english in ("come", "go"))
        return is_relative and not is_chained and not previous.head.has(Feature.TAKES_VERB)

    def _follows_comma(self) -> bool:
        return bool(self.clauses) and self._current.subject is None and self._current.opener.english == ","

    def _start_unmarked_clause(self, verb: Chunk) -> Clause:
        """Return the clause of a finite verb that follows another with no conjunction between them."""
        if self._interrupted:
            clause, self._interrupted = self._interrupted, None
            is_time = clause.subject is not None and clause.subject.head.english in RECURRING_NOUNS
            if is_time and is_possession_verb(verb):
                return Clause(subject_kind=SubjectKind.EXISTENTIAL)
            is_weather = verb.head.english == "rain" or verb.head.has(Feature.IMPERSONAL)
            return Clause(subject_kind=SubjectKind.EXPLETIVE) if is_time and is_weather else clause
        if self._current.opener.is_a(Category.QUESTION) and len(self.clauses) == 1 and verb.is_a(Category.COPULA):
            return Clause(subject_kind=SubjectKind.SHARED)
        if self._is_subject_clause() and (is_clearly_finite(verb) or verb.before is self._current.verb):
            return Clause(subject_kind=SubjectKind.SHARED)
        subject = find_phrase_head(verb.before)
        parent_subject = self._current.subject
        is_serial = (
            is_bare_verb(verb) and not verb.head.has(Feature.STATIVE) and not self._current.verb.has(Feature.STATIVE)
        )
        if subject is None or (is_serial and parent_subject and parent_subject.is_a(Category.SUBJECT)):
            form = self._current.form
            return Clause(subject=parent_subject, subject_kind=SubjectKind.SHARED, form=form, is_serial=is_serial)
        return Clause(Word(Category.COMPLEMENTIZER, ""), subject=subject, subject_start=subject)

    def _find_missing_subject(self, verb: Chunk, parent: Clause | None) -> Clause:
        clause, opener, opener_chunk = self._current, self._current.opener, self._opener_chunk
        clause.subject_kind = SubjectKind.SHARED
        if opener.is_a(Category.RELATIVE) and opener_chunk and not is_focused_adverb(opener_chunk.previous):
            clause.subject = find_antecedent(opener_chunk)
        elif opener.is_a(Category.QUESTION) and opener_chunk:
            _attach_question_subject(clause, verb, opener_chunk)
        elif parent and opener_chunk and has_extracted_subject(opener, parent):
            opener_chunk.is_hidden = True
        elif self._interrupted and opener.is_a(Category.BOUNDARY) and not is_addressed_command(verb, self._interrupted):
            clause, self._interrupted = self._interrupted, None
        elif parent and is_gerund_subject(verb) and is_bare_verb(verb) and verb.after.head.lemma == "e":
            self._complete_subjectless_clause(verb, None)
        elif parent and shares_subject(opener, verb, parent):
            clause.subject, clause.has_compound_subject = parent.subject, parent.has_compound_subject
            clause.form = choose_coordinated_form(verb, parent)
        elif is_day_predicate(verb) or has_postverbal_subject(verb):
            subject = verb.previous if is_day_predicate(verb) else verb.next
            clause.subject, clause.subject_start, clause.subject_kind = subject, subject, SubjectKind.OVERT
        else:
            self._complete_subjectless_clause(verb, parent)
        return clause

    def _complete_subjectless_clause(self, verb: Chunk, parent: Clause | None) -> None:
        clause = self._current
        finite_parent = parent.parent if parent and parent.form is VerbForm.INFINITIVE else parent
        is_negated_report = (
            finite_parent
            and finite_parent.form is VerbForm.FINITE
            and finite_parent.is_main
            and verb.find_word(Category.NEGATION)
            and (clause.opener.english in ("but", "and") or verb.find_word(Category.ADVERB))
        )
        is_outcome = (
            finite_parent is not None
            and finite_parent.form is VerbForm.FINITE
            and is_bare_verb(finite_parent.verb)
            and is_thing_outcome(clause.opener, verb)
        )
        if is_possession_verb(verb) or (verb.head.has(Feature.MODAL) and verb.after.head.english == "have"):
            clause.subject_kind = SubjectKind.EXISTENTIAL
        elif (not parent or clause.opener.lemma == "ma") and may_be_command(verb) and is_gerund_subject(verb):
            clause.form, clause.subject_kind = VerbForm.GERUND, SubjectKind.NONE
            self._interrupted = Clause(subject_kind=SubjectKind.SHARED)
        elif may_be_command(verb) and clause.is_main and not (is_negated_report or is_outcome):
            clause.form, clause.subject_kind = VerbForm.IMPERATIVE, SubjectKind.NONE
        else:
            clause.subject_kind = SubjectKind.EXPLETIVE


def find_clauses(chunks: Sequence[Chunk]) -> list[Clause]:
    """Return one clause for each verb group, in order, and set `is_subject` on the subjects."""
    reader = _ClauseReader()
    for chunk in chunks:
        reader.read_chunk(chunk)
    return reader.clauses


def _attach_question_subject(clause: Clause, verb: Chunk, question: Chunk) -> None:
    """undi ki sta banku -> where is the bank; kenha ki ben -> who came"""
    is_nominal = clause.opener.has(Feature.NOMINAL) or question.is_nominal
    is_nominal |= clause.opener.english == "what time" and verb.next.head.english in ("better", "good")
    is_nominal |= clause.opener.english == "how much" and verb.head.english in ("be left", "be missing")
    is_owner = question.is_a(Category.NOUN) and verb.next.is_a(Category.NOUN) and not is_governed(question)
    is_owner &= question.head.english not in RECURRING_NOUNS
    if verb.head.english == "have" and not (is_owner or clause.opener.has(Feature.PERSON)):
        clause.subject_kind = SubjectKind.EXISTENTIAL
    elif (
        verb.after.is_nominal
        and not verb.after.is_a(Category.OBJECT)
        and (verb.is_a(Category.COPULA) or not is_nominal)
        and not (clause.opener.has(Feature.PERSON) and verb.head.lemma == "ser")
        and not (is_nominal and verb.after.head.has(Feature.POSSESSOR))
        and not (clause.opener.lemma == "kel ki" and verb.after.is_a(Category.PRONOUN))
    ):
        clause.subject, clause.subject_start, clause.subject_kind = verb.after, verb.after, SubjectKind.OVERT
    elif is_nominal and not (verb.head.lemma in ("e", "era", "foi") and verb.next.is_a(Category.BOUNDARY)):
        clause.subject = question
    else:
        clause.subject_kind = SubjectKind.EXPLETIVE
