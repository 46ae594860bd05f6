"""Generate the English text of each verb group."""

import re
from collections.abc import Sequence
from dataclasses import replace

from kriolu.engine.rendering import OutputUnit, WordStatus
from kriolu.engine.to_english.inflection import inflect_verb
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.syntax.clause_structure import Clause, SubjectKind, is_possession_verb
from kriolu.engine.to_english.verbs.clause_tests import is_state
from kriolu.engine.to_english.verbs.complements import VerbForm
from kriolu.engine.to_english.verbs.conjugation import (
    Agreement,
    Conjugation,
    conjugate_verb,
    get_nonfinite_phrase,
    inflect_finite_verb,
)
from kriolu.engine.to_english.verbs.control import CONTROL_VERBS
from kriolu.engine.to_english.verbs.mood_cues import is_unreal_result
from kriolu.engine.to_english.verbs.particles import CAUSED_STATES, adjust_object_preposition, move_particle
from kriolu.engine.to_english.verbs.tense_choice import choose_tense
from kriolu.engine.to_english.verbs.time_cues import list_clause_words
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import VERBS, Category, Feature, Word

DUMMY_SUBJECTS = {SubjectKind.EXPLETIVE: "it", SubjectKind.EXISTENTIAL: "there"}
# "come get" is English only in its base form.
MOTION_SERIAL = re.compile(
    r"^(come|go) (?=(?:pick|get|see|visit|fetch|lie|sit|have|take|buy|look|eat|meet|play|help|watch)\b)"
)
PASSIVE_PHRASES = {"operate": "operate on", "let know": "notify"}
APPROXIMATORS = frozenset({"more than", "less than", "fewer than", "about", "around", "over"})
FINITE_AUXILIARIES = {"is": "be", "are": "be", "am": "be", "do": "do", "does": "do", "has": "have", "have": "have"}


def get_agreement(subject: Chunk | None, *, is_compound: bool = False) -> Agreement:
    if subject is None:
        return Agreement.THIRD_SINGULAR
    is_amount = subject.find_word(Category.NUMBER) is not None and is_in_class(
        subject.head, "money", "unit", "duration"
    )
    is_amount |= subject.is_a(Category.NUMBER) and subject.next.next.head.lemma == "pa"
    if is_amount and subject.next.head.lemma in ("e", "era"):
        return Agreement.THIRD_SINGULAR
    whole = subject.possessor or (subject.next.next if subject.next.head.lemma == "di" else subject)
    if (
        is_compound
        or (subject.head.english in ("half", "rest", "majority") and whole.is_plural)
        or subject.is_plural
        or subject.head.english in ("you", "both")
        or subject.head.english.endswith(" people")
        or _is_coordinated_entry(subject)
    ):
        return Agreement.OTHER
    is_speaker = subject.head.english == "I" and not subject.next.is_a(Category.RELATIVE)
    return Agreement.FIRST_SINGULAR if is_speaker else Agreement.THIRD_SINGULAR


def _get_clause_agreement(clause: Clause) -> Agreement:
    """nen el nen se irmon ka kre -> neither he nor his brother wants; the verb agrees with the last alternative"""
    last = clause.verb.before
    has_speaker = clause.subject is not None and clause.subject.head.has(Feature.FIRST)
    is_alternative = last.before.head.english in ("nor", "or") and not has_speaker
    if clause.has_compound_subject and is_alternative and last.is_a(Category.NOUN, Category.NAME, Category.PRONOUN):
        return get_agreement(last)
    return get_agreement(clause.subject, is_compound=clause.has_compound_subject)


def _is_coordinated_entry(subject: Chunk) -> bool:
    """agu ku lus sta karu -> water and electricity are expensive"""
    is_pair = " and " in subject.head.english and subject.is_a(Category.NOUN) and not is_in_class(subject.head, "food")
    return is_pair and subject.next.is_a(*VERBS)


def generate_verb_group(clause: Clause, clauses: Sequence[Clause]) -> None:
    """Fill the verb's units. The subject's units must be filled already, since a question's auxiliary joins them."""
    verb = clause.verb
    conjugation = _conjugate_clause(clause, clauses)
    rest = verb.head.english if verb.head.status is WordStatus.UNKNOWN else conjugation.rest
    grammar_words = [word for word in verb.words if word.is_a(Category.MARKER, Category.NEGATION, Category.COPULA)]
    auxiliary = OutputUnit(conjugation.auxiliary, " ".join(word.source for word in grammar_words).strip())
    if not rest:
        auxiliary = replace(
            verb.head.create_unit(conjugation.auxiliary), source_text=auxiliary.source_text or verb.head.source
        )
    subject = [OutputUnit(DUMMY_SUBJECTS[clause.subject_kind])] if clause.subject_kind in DUMMY_SUBJECTS else []
    adverbs = [
        word.create_unit("ever" if _follows_superlative(word, clause) else None)
        for word in verb.words
        if _is_rendered_adverb(word, clause)
    ]
    main_verb = verb.head.create_unit(move_particle(verb, adjust_object_preposition(clause, rest)))
    conjunction = [OutputUnit("and")] if clause.is_serial else []
    if (
        clause.is_inverted
        and "n't" in auxiliary.text
        and verb.next.is_a(Category.BOUNDARY)
        and [unit.text for unit in adverbs] == ["still"]
    ):
        main_verb, adverbs = replace(main_verb, text=f"{main_verb.text} yet"), []
    elif clause.is_inverted and "n't" in auxiliary.text and [unit.text for unit in adverbs] == ["still"]:
        adverbs = _postpone_yet(verb, adverbs)
    if clause.is_inverted and clause.subject_start:
        clause.subject_start.units.insert(0, auxiliary)
        verb.units = [*adverbs, main_verb]
    elif clause.is_inverted:
        verb.units = [auxiliary, *subject, *adverbs, main_verb]
    elif auxiliary.text.endswith(" not") and any(unit.text == "still" for unit in adverbs):
        verb.units = [
            *conjunction,
            *subject,
            replace(auxiliary, text=auxiliary.text.replace(" not", f" {' '.join(unit.text for unit in adverbs)} not")),
            main_verb,
        ]
    elif "n't" in auxiliary.text and any(unit.text in ("still", "also", "really", "just") for unit in adverbs):
        inner = [unit for unit in adverbs if unit.text == "even"]
        outer = [unit for unit in adverbs if unit.text != "even"]
        verb.units = [*conjunction, *subject, *outer, auxiliary, *inner, main_verb]
    else:
        verb.units = [*conjunction, *subject, auxiliary, *adverbs, main_verb]


def _postpone_yet(verb: Chunk, adverbs: list[OutputUnit]) -> list[OutputUnit]:
    """inda bu ka sta prontu? -> aren't you ready yet?; return the adverbs that stay before the verb"""
    if not verb.next.next.is_a(Category.BOUNDARY) or verb.next.is_a(*VERBS) or not verb.next.units:
        return adverbs
    verb.next.units.append(replace(adverbs[0], text="yet"))
    return []


def agree_idiom_with_subject(subject: Chunk) -> None:
    """Make the verb beside the subject slot of a clause idiom agree with the words in that slot."""
    agreement = get_agreement(subject)
    for neighbor, index in ((subject.previous, -1), (subject.next, 0)):
        words = neighbor.head.english.split()
        if neighbor.is_a(Category.PHRASE, Category.FIXED) and words and words[index] in FINITE_AUXILIARIES:
            words[index] = inflect_finite_verb(FINITE_AUXILIARIES[words[index]], agreement, is_past=False)
            neighbor.set_english(" ".join(words))
            return


def _conjugate_clause(clause: Clause, clauses: Sequence[Clause]) -> Conjugation:
    verb = clause.verb
    is_negative = verb.is_negated
    is_passive = verb.head.has(Feature.PASSIVE)
    phrase = verb.head.english.replace("have", "be", 1) if _is_existential(clause) else verb.head.english
    if phrase in CAUSED_STATES and verb.next.is_nominal and not verb.next.is_subject:
        phrase = phrase.replace("get", "make", 1)
    if phrase == "be late" and verb.before.before.head.english == "make":
        return Conjugation("", "late")
    if _shares_copula(clause):
        return Conjugation("", inflect_verb(phrase, "VBN"))
    if is_passive:
        phrase = PASSIVE_PHRASES.get(phrase, phrase)
    if (
        clause.form is VerbForm.FINITE
        and not _shares_negated_auxiliary(clause)
        and not _shares_inverted_auxiliary(clause)
    ):
        phrase = MOTION_SERIAL.sub(r"\1 to ", phrase)
        agreement = _get_clause_agreement(clause)
        if clause.subject_kind is SubjectKind.EXISTENTIAL:
            pivot = verb.after.after if verb.after.head.english in APPROXIMATORS else verb.after
            if clause.opener.is_a(Category.QUESTION) and clause.opener.english not in ("why", "where", "when"):
                pivot = next((chunk for chunk in verb.iterate_backward() if chunk.find_word(Category.QUESTION)), pivot)
            agreement = get_agreement(pivot if pivot.is_nominal or pivot.is_a(Category.QUESTION) else None)
        tense = choose_tense(clause, clauses)
        is_subjunctive = (
            clause.opener.has(Feature.CONDITIONAL) and phrase == "be" and tense.is_past and clause.parent is None
        )
        is_subjunctive |= phrase == "be" and tense.is_past and clause.opener.english in ("as if", "as though")
        agreement = Agreement.OTHER if is_subjunctive else agreement
        return conjugate_verb(
            phrase, tense, agreement, is_passive=is_passive, is_negative=is_negative, is_inverted=clause.is_inverted
        )
    return _conjugate_nonfinite_verb(clause, phrase, is_negative=is_negative)


def _conjugate_nonfinite_verb(clause: Clause, phrase: str, *, is_negative: bool) -> Conjugation:
    verb = clause.verb
    base = get_nonfinite_phrase(phrase, is_passive=verb.head.has(Feature.PASSIVE))
    negation = "not" if is_negative else ""
    match clause.form:
        case VerbForm.IMPERATIVE:
            return Conjugation("don't" if is_negative and verb.previous.head.english != "let's" else negation, base)
        case VerbForm.BASE if _is_unrealized(verb):
            return Conjugation(negation, f"have {inflect_verb(base, 'VBN')}")
        case VerbForm.BASE if verb.has(Feature.PROGRESSIVE) and verb.before.head.has(Feature.MODAL):
            return Conjugation(negation, base if is_state(clause) else f"be {inflect_verb(base, 'VBG')}")
        case VerbForm.INFINITIVE:
            is_avoidance = (
                is_negative
                and clause.opener.lemma == "pa"
                and clause.parent
                and clause.parent.verb.head.english not in CONTROL_VERBS | {"be careful"}
            )
            is_avoidance = is_avoidance and not is_in_class(verb.before.before.head, "clause_reason_noun")
            return Conjugation(
                "so as not to" if is_avoidance and verb.before.is_hidden else f"{negation} to".strip(), base
            )
        case VerbForm.GERUND:
            return Conjugation(negation, inflect_verb(MOTION_SERIAL.sub(r"\1 to ", base), "VBG"))
        case VerbForm.PARTICIPLE if is_in_class(verb.head, "posture_verb"):
            return Conjugation(negation, inflect_verb(phrase, "VBG"))
        case VerbForm.PARTICIPLE if not verb.before.head.has(Feature.MODAL):
            return Conjugation(negation, base.removeprefix("be "))
    return Conjugation(negation, base)


def _shares_negated_auxiliary(clause: Clause) -> bool:
    """el ka ta kume nen ta bebe -> he doesn't eat or drink"""
    parent = clause.parent
    is_coordinated = clause.opener.lemma == "nen" and clause.subject_kind is SubjectKind.SHARED
    is_parent_negated = parent is not None and parent.verb.is_negated
    return is_coordinated and is_parent_negated and not clause.verb.find_word(Category.NEGATION, Category.COPULA)


def _shares_inverted_auxiliary(clause: Clause) -> bool:
    """bu kume y bebe? -> did you eat and drink?"""
    parent = clause.parent
    if parent is None or not parent.is_inverted or clause.subject_kind is not SubjectKind.SHARED:
        return False
    has_other_auxiliary = parent.verb.has(Feature.PROGRESSIVE, Feature.PERFECT, Feature.STATIVE, Feature.PASSIVE)
    return clause.opener.english in ("and", "or") and len(clause.verb.words) == 1 and not has_other_auxiliary


def _shares_copula(clause: Clause) -> bool:
    """ropa sta labadu y lizadu -> the clothes are washed and ironed"""
    verb = clause.verb
    is_coordinated = (
        verb.is_a(Category.PARTICIPLE) and len(verb.words) == 1 and verb.previous.is_a(Category.CONJUNCTION)
    )
    return is_coordinated and verb.previous.previous.find_word(Category.COPULA) is not None and not clause.is_inverted


def _is_unrealized(verb: Chunk) -> bool:
    """N debeba bai -> I should have gone; N podeba bai, mas ... -> I could have gone, but ..."""
    modal = verb.before
    if verb.head.english == "have" and verb.next.is_a(Category.PARTICIPLE, Category.ADJECTIVE):
        return False
    if verb.has(Feature.PROGRESSIVE, Feature.TEMPORARY) and not verb.has(Feature.PAST):
        return False
    if modal.before.words and modal.before.words[0].english in ("no", "nobody", "no one"):
        return False
    has_contrast = any(chunk.head.english == "but" for chunk in verb.iterate_forward())
    has_contrast |= verb.head.has(Feature.PAST) or any(
        chunk.head.english in ("earlier", "before") for chunk in verb.iterate_forward()
    )
    if modal.head.source.lower().startswith("devia") and not verb.head.has(Feature.PAST):
        return has_contrast or any(chunk.has(Feature.PAST) for chunk in verb.iterate_forward())
    is_forgone = modal.head.english == "can" and has_contrast and not modal.is_negated
    is_past_event = verb.has(Feature.PAST) or is_in_class(verb.head, "involuntary_verb")
    if modal.head.english == "must" and is_past_event and modal.head.lemma == "debe":
        return True
    return modal.head.has(Feature.PAST) and (modal.head.english == "should" or is_forgone)


def _is_existential(clause: Clause) -> bool:
    parent = clause.parent
    follows_modal = parent is not None and parent.verb.head.has(Feature.MODAL) and clause.form is VerbForm.BASE
    subject_kind = parent.subject_kind if parent and follows_modal else clause.subject_kind
    return subject_kind is SubjectKind.EXISTENTIAL and is_possession_verb(clause.verb)


def _is_rendered_adverb(word: Word, clause: Clause) -> bool:
    """The perfect tense alone translates "dja" before a dynamic verb."""
    if word.is_a(Category.MARKER) and word.has(Feature.PERFECT):
        is_redundant = any(each.english in ("finally", "again") for each in list_clause_words(clause))
        is_redundant |= is_unreal_result(clause) or is_in_class(clause.verb.head, "vanishing_verb")
        return bool(word.english) and not (clause.verb.is_negated or clause.is_inverted or is_redundant)
    return word.is_a(Category.ADVERB)


def _follows_superlative(word: Word, clause: Clause) -> bool:
    """midjor filmi ki dja N odja -> the best film that I have ever seen"""
    if word.english != "already" or not clause.opener.is_a(Category.RELATIVE):
        return False
    earlier_words = (each for chunk in clause.verb.iterate_backward() for each in chunk.words)
    return any(each.has(Feature.COMPARATIVE) or each.english in ("more", "most") for each in earlier_words)
