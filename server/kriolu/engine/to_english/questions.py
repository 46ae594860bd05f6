"""English word order in direct questions: the question word first, then the auxiliary, then the subject."""

from collections.abc import Sequence

from kriolu.engine.to_english.chunks import Chunk
from kriolu.engine.to_english.clause_structure import Clause, SubjectKind
from kriolu.engine.to_english.complements import VerbForm
from kriolu.engine.to_english.words import Category, Word

CLAUSE_STARTS = (Category.BOUNDARY, Category.CONJUNCTION, Category.SUBORDINATOR, Category.PHRASE)


def is_question(words: Sequence[Word]) -> bool:
    """A sentence with no final mark is a question when it starts with a question word."""
    marks = [word.english for word in words if word.is_a(Category.BOUNDARY) and word.english[0] in ".?!"]
    if marks:
        return "?" in marks[-1]
    return bool(words) and words[0].is_a(Category.QUESTION)


def mark_inverted_clause(clauses: Sequence[Clause]) -> Clause | None:
    finite_clauses = [clause for clause in clauses if clause.form is VerbForm.FINITE and clause.is_main]
    direct_questions = [clause for clause in finite_clauses if _has_fronted_question_word(clause)]
    yes_no_questions = [clause for clause in finite_clauses if _starts_after_punctuation(clause)]
    clause = direct_questions[0] if direct_questions else yes_no_questions[-1] if yes_no_questions else None
    if clause is None or clause.subject_kind is SubjectKind.SHARED:
        return None
    if not direct_questions and any(_is_separate_question(chunk) for chunk in clause.verb.iterate_forward()):
        return None
    clause.is_inverted = True
    return clause


def order_chunks(chunks: Sequence[Chunk], clauses: Sequence[Clause], inverted: Clause | None) -> list[Chunk]:
    """Move a subject that follows its verb before it, and a question word that stays in place to the front."""
    result = list(chunks)
    for clause in clauses:
        subject, verb = clause.subject_start, clause.verb
        if subject and result.index(subject) > result.index(verb):
            last = subject
            while last.next.head.lemma == "di" and last.next.next.is_nominal:
                last = last.next.next
            result.remove(verb)
            result.insert(result.index(last) + 1, verb)
        if subject and clause.has_compound_subject and subject.head.english == "I" and subject.next.next is verb.before:
            index = result.index(subject)
            result[index], result[index + 2] = result[index + 2], result[index]
    if inverted:
        _front_question_word(result, inverted)
    return result


def _front_question_word(chunks: list[Chunk], clause: Clause) -> None:
    start = clause.subject_start or clause.verb
    if clause.opener.is_a(Category.QUESTION):
        question = next(chunk for chunk in clause.verb.iterate_backward() if chunk.find_word(Category.QUESTION))
        preposition = question.previous
        end = next((chunk for chunk in clause.verb.iterate_forward() if chunk.is_a(Category.BOUNDARY)), None)
        if preposition.is_a(Category.PREPOSITION) and preposition.head.lemma in ("di", "ku", "pa"):
            chunks.remove(preposition)
            chunks.insert(chunks.index(end) if end else len(chunks), preposition)
        return
    final_question = next(
        (chunk for chunk in clause.verb.iterate_forward() if chunk.find_word(Category.QUESTION)), None
    )
    if final_question and final_question.after.is_a(Category.BOUNDARY):
        chunks.remove(final_question)
        chunks.insert(chunks.index(start), final_question)


def _has_fronted_question_word(clause: Clause) -> bool:
    if not clause.opener.is_a(Category.QUESTION):
        return False
    question = next(chunk for chunk in clause.verb.iterate_backward() if chunk.find_word(Category.QUESTION))
    before = question.before
    return (before.before if before.is_a(Category.PREPOSITION) else before).is_a(
        *CLAUSE_STARTS
    ) or clause.parent is None


def _is_separate_question(chunk: Chunk) -> bool:
    """Return whether `chunk` starts a later clause or tag that the question mark belongs to."""
    is_tag = chunk.is_a(Category.PHRASE) and chunk.head.english != "please"
    return chunk.previous.head.english == "," and (is_tag or chunk.is_a(Category.QUESTION, Category.CONJUNCTION))


def _starts_after_punctuation(clause: Clause) -> bool:
    start = clause.subject_start or clause.verb
    is_first = clause.parent is None and not clause.opener.is_a(Category.QUESTION)
    return is_first or (start.before.is_a(Category.BOUNDARY) and clause.subject_kind is not SubjectKind.SHARED)
