"""English word order in direct questions: the question word first, then the auxiliary, then the subject."""

from collections.abc import Sequence

from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.syntax.clause_structure import Clause, SubjectKind, is_bare_verb
from kriolu.engine.to_english.verbs.complements import VerbForm
from kriolu.engine.to_english.word_classes import SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import BOUNDARY, VERBS, Category, Feature, Word

CLAUSE_STARTS = (Category.BOUNDARY, Category.CONJUNCTION, Category.SUBORDINATOR, Category.PHRASE)
STATEMENT_OPENERS = ("now", "then", "maybe", "from", "but", "either", "at least")
YES_NO_QUESTION_VERBS = SEMANTIC_CLASSES["yes_no_question_verb"]


def mark_inverted_clauses(words: Sequence[Word], clauses: Sequence[Clause]) -> None:
    """Set `is_inverted` on the direct questions. A sentence with no final mark can contain several."""
    marks = [word.english for word in words if word.is_a(Category.BOUNDARY) and word.english[0] in ".?!"]
    main_clauses = [clause for clause in clauses if clause.form is VerbForm.FINITE and clause.is_main]
    if not marks:
        questions = [clause for clause in main_clauses if _is_unmarked_question(clause)]
    else:
        questions = _list_marked_questions(main_clauses) if "?" in marks[-1] else _list_leading_question(main_clauses)
    for clause in questions:
        clause.is_inverted = clause.subject_kind is not SubjectKind.SHARED


def _list_leading_question(clauses: Sequence[Clause]) -> list[Clause]:
    """undi bu sta, N sa ta spera-bu. -> where are you, I am waiting for you."""
    if len(clauses) < 2 or clauses[0].parent or clauses[0].opener.english not in ("where", "why", "how", "what time"):
        return []
    has_own_subject = clauses[1].opener.english == "," and clauses[1].subject_kind is SubjectKind.OVERT
    is_generic = clauses[0].subject_kind is SubjectKind.EXISTENTIAL or clauses[0].verb.has(Feature.IMPERFECTIVE)
    return [clauses[0]] if has_own_subject and not is_generic and clauses[0].opener.is_a(Category.QUESTION) else []


def _list_marked_questions(clauses: Sequence[Clause]) -> list[Clause]:
    if direct_questions := [clause for clause in clauses if _has_fronted_question_word(clause)]:
        return direct_questions + [clause for clause in clauses if _is_follow_up_question(clause, direct_questions)]
    last_clauses = [clause for clause in clauses if _starts_after_punctuation(clause)][-1:]
    questions = [
        clause for clause in last_clauses if not any(map(_is_separate_question, clause.verb.iterate_forward()))
    ]
    if not questions:
        return []
    return questions + [clause for clause in clauses if clause.opener.english == "or" or _is_completion_check(clause)]


def _is_completion_check(clause: Clause) -> bool:
    """dja bu kaba, N pode leba pratu? -> have you finished, can I take the plate?"""
    is_addressed = clause.subject is not None and clause.subject.has(Feature.SECOND)
    return is_addressed and clause.parent is None and clause.verb.has(Feature.PERFECT) and _is_unmarked_question(clause)


def _is_follow_up_question(clause: Clause, questions: Sequence[Clause]) -> bool:
    """modi ki bu sta, inda bu sta duenti? -> how are you, are you still sick?"""
    subject = clause.subject_start
    is_affirmative = not clause.verb.find_word(Category.NEGATION)
    is_about_speaker = subject is not None and subject.head.has(Feature.FIRST)
    follows_question = any(clause.parent is question and question.opener.english != "why" for question in questions)
    return follows_question and clause.opener.english == "," and is_affirmative and not is_about_speaker


def _is_unmarked_question(clause: Clause) -> bool:
    """bu pode ben -> can you come; a message rarely states what its reader did, has or wants"""
    verb, subject = clause.verb, clause.subject
    if clause.opener.is_a(Category.QUESTION):
        is_relative = clause.opener.english == "where" and (subject or verb).previous.previous.is_a(Category.NOUN)
        return _has_fronted_question_word(clause) and not is_relative and clause.opener.lemma != "kel ki"
    if _find_final_question(clause):
        return clause.parent is None and verb.is_a(Category.COPULA)
    if subject is None or not subject.is_a(Category.SUBJECT):
        return False
    is_location = verb.is_a(Category.COPULA) and verb.next.head.lemma.partition(" ")[0] in ("na", "li", "la")
    is_inquiry = verb.head.english in YES_NO_QUESTION_VERBS or verb.has(Feature.PERFECT) or is_location
    is_inquiry &= subject.head.has(Feature.SECOND) and not (verb.head.english in ("go", "come") and is_bare_verb(verb))
    is_inquiry |= subject.head.english == "I" and verb.head.english == "can" and clause.parent is not None
    is_inquiry |= verb.head.english == "be sure" and subject.head.has(Feature.SECOND)
    is_inquiry &= subject.previous.head.english not in ("only", "even") and not verb.has(Feature.NEGATIVE)
    is_inquiry &= not subject.previous.head.english.startswith(STATEMENT_OPENERS) and not verb.is_negated
    is_comment = clause.parent is not None and (not clause.parent.is_main or clause.parent.form is VerbForm.IMPERATIVE)
    return is_inquiry and _starts_after_punctuation(clause) and not is_comment


def order_chunks(chunks: Sequence[Chunk], clauses: Sequence[Clause]) -> list[Chunk]:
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
        if clause.is_inverted or _is_embedded_question(clause):
            _front_question_word(result, clause)
    return result


def _front_question_word(chunks: list[Chunk], clause: Clause) -> None:
    start = clause.subject_start or clause.verb
    if clause.opener.is_a(Category.QUESTION):
        question = next(chunk for chunk in clause.verb.iterate_backward() if chunk.find_word(Category.QUESTION))
        preposition = question.previous
        end = next(filter(_follows_stranded_preposition, clause.verb.iterate_forward()), None)
        is_source = preposition.head.lemma == "di" and clause.verb.head.english == "come"
        if clause.verb.next.is_a(Category.PREPOSITION) and (
            is_source or (clause.verb.head.english in ("meet", "talk", "speak") and clause.verb.next.head.lemma == "na")
        ):
            end = clause.verb.next
        if (
            preposition in chunks
            and preposition.is_a(Category.PREPOSITION)
            and not preposition.previous.head.english.startswith("depend")
            and (preposition.head.lemma in ("di", "ku", "pa") or question.head.english in ("who", "what"))
        ):
            chunks.remove(preposition)
            chunks.insert(chunks.index(end) if end else len(chunks), preposition)
        return
    if final_question := _find_final_question(clause):
        chunks.remove(final_question)
        chunks.insert(chunks.index(start), final_question)


def _follows_stranded_preposition(chunk: Chunk) -> bool:
    is_time = chunk.is_a(Category.ADVERB) and chunk.head.has(Feature.TIME, Feature.PAST, Feature.FUTURE)
    starts_question = chunk.is_a(Category.CONJUNCTION) and any(each.is_a(*VERBS) for each in chunk.iterate_forward())
    return (
        starts_question
        or chunk.is_a(Category.BOUNDARY, Category.SUBORDINATOR)
        or (is_time and not chunk.previous.is_a(Category.PREPOSITION))
    )


def _is_embedded_question(clause: Clause) -> bool:
    """N sabe di kuze ki bu sa ta papia -> I know what you are talking about"""
    governor = clause.parent.verb.head if clause.parent else BOUNDARY
    is_governed = governor.is_a(Category.VERB) and is_in_class(governor, "clause_embedding_verb")
    is_question = clause.opener.is_a(Category.QUESTION) and clause.opener.lemma != "kel ki"
    return is_governed and is_question and clause.form is VerbForm.FINITE and clause.subject_kind is SubjectKind.OVERT


def _find_final_question(clause: Clause) -> Chunk | None:
    question = next((chunk for chunk in clause.verb.iterate_forward() if chunk.find_word(Category.QUESTION)), None)
    if question is None or (question.previous.head.english in ("know", "remember") and len(question.words) == 1):
        return None
    is_existential = clause.subject_kind is SubjectKind.EXISTENTIAL and question is clause.verb.next
    has_adjunct = question.next.is_a(Category.PREPOSITION) and not any(
        chunk.is_a(*VERBS) for chunk in question.iterate_forward()
    )
    return question if is_existential or has_adjunct or question.after.is_a(*CLAUSE_STARTS) else None


def _has_fronted_question_word(clause: Clause) -> bool:
    if not clause.opener.is_a(Category.QUESTION):
        return False
    question = next(chunk for chunk in clause.verb.iterate_backward() if chunk.find_word(Category.QUESTION))
    before = question.before
    if before.is_a(Category.PHRASE) and before.head.english == "look":
        return False
    return (before.before if before.is_a(Category.PREPOSITION) else before).is_a(
        *CLAUSE_STARTS
    ) or clause.parent is None


def _is_separate_question(chunk: Chunk) -> bool:
    """Return whether `chunk` starts a later clause or tag that the question mark belongs to."""
    is_tag = chunk.is_a(Category.PHRASE) and chunk.head.english != "please"
    return chunk.previous.head.english == "," and (
        is_tag or chunk.is_a(Category.QUESTION) or chunk.head.english == "and"
    )


def _starts_after_punctuation(clause: Clause) -> bool:
    start = clause.subject_start or clause.verb
    is_first = clause.parent is None and not clause.opener.is_a(Category.QUESTION)
    return is_first or (start.before.is_a(Category.BOUNDARY) and clause.subject_kind is not SubjectKind.SHARED)
