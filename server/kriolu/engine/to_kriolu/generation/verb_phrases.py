"""Generation of a verb group with its subject pronoun, markers and object clitic."""

from dataclasses import replace

from kriolu.contracts import Addressee
from kriolu.engine.rendering import OutputUnit
from kriolu.engine.to_kriolu.generation.conjugation import Conjugation, conjugate_verb
from kriolu.engine.to_kriolu.generation.copulas import EVENT_COPULA, choose_verb_sense
from kriolu.engine.to_kriolu.generation.verb_adverbs import position_adverbs
from kriolu.engine.to_kriolu.grammar import Target
from kriolu.engine.to_kriolu.morphology import accepts_clitic, prepare_clitic_host
from kriolu.engine.to_kriolu.syntax.clauses import find_subject, is_causative_infinitive, is_subject_pronoun
from kriolu.engine.to_kriolu.syntax.complements import (
    KRIOLU_PREPOSITIONS,
    find_personal_antecedent,
    has_complement,
    has_expletive_subject,
    is_clitic_object,
    list_gerund_linkers,
)
from kriolu.engine.to_kriolu.syntax.phrases import Phrase
from kriolu.engine.to_kriolu.syntax.verb_groups import FINITE_MOODS, Mood, VerbGroup, analyze_verb_group
from kriolu.engine.to_kriolu.words import (
    BOUNDARY_WORD,
    CLAUSE_SEPARATORS,
    NOMINAL_CATEGORIES,
    PAUSE_CATEGORIES,
    WORD_CLASSES,
    Category,
    Inflection,
    Sense,
    Word,
    join_source_text,
)
from kriolu.lexicon import Tag

CAUSATIVE_SERIES = frozenset({"manda txoma", "manda buska", "mandá txmá", "mandá txomá"})
PERCEPTION_VERBS = frozenset({"see", "hear", "watch", "feel"})
SERIAL_VERBS = frozenset({"bai", "ben", "bá", "torna", "torná"})
IDENTITY_COPULA_FORMS = frozenset({"é", "éra"})
# Barlavento has a long form of "go" before a pause.
PREPAUSAL_FORMS = {"bá": "bai"}


def translate_verb_phrase(phrase: Phrase, target: Target) -> list[OutputUnit]:
    group = analyze_verb_group(phrase)
    sense = choose_verb_sense(phrase, group, target)
    if phrase.next.is_subordinator_that and "so" in phrase.head.source_text.split():
        sense = _mark_result_degree(sense, target)
    if phrase.head.category is Category.MODAL:
        sense = Sense(target.grammar.modals[phrase.head.text], sense.entry_id, (Tag.STATIVE,))
        group = replace(group, modal=None)
    conjugation = conjugate_verb(sense, group, target.grammar)
    adverbs = position_adverbs(phrase, group, sense, target)
    subject = _translate_subject(phrase, group, conjugation, target)
    markers = _create_marker_unit(phrase, group, conjugation, target)
    is_suggestion = phrase.head.inflection is Inflection.BARE and phrase.previous.head.text == "we"
    is_prohibition = (group.mood is Mood.IMPERATIVE or is_suggestion) and not conjugation.markers
    return [
        *adverbs.before_subject,
        *([markers, *subject] if is_prohibition else [*subject, markers]),
        *adverbs.before_verb,
        *_translate_verb(phrase, sense, conjugation, adverbs.after_verb, target),
    ]


def _mark_result_degree(sense: Sense, target: Target) -> Sense:
    """Turn the txeu that an idiom gives "so hungry" into the tantu that a result clause needs."""
    degree = target.grammar.function_words["so much", Category.DETERMINER, "result"]
    return replace(sense, text=sense.text.replace(f" {target.grammar.markers['intensifier']}", f" {degree}"))


def _create_marker_unit(phrase: Phrase, group: VerbGroup, conjugation: Conjugation, target: Target) -> OutputUnit:
    """Return the negation, markers and modal as the gloss of the English auxiliaries."""
    names = list_gerund_linkers(phrase) if group.mood is Mood.GERUND else []
    if is_causative_infinitive(phrase) and phrase.previous.previous.head.lemma in PERCEPTION_VERBS:
        names.append("imperfective")
    if group.is_negative:
        names.insert(int("relative" in names), "negation")
    auxiliaries = [word for word in phrase.words if word is not phrase.head and word.category is not Category.ADVERB]
    return OutputUnit(
        " ".join([*(target.grammar.markers[name] for name in names), *conjugation.markers]),
        join_source_text(auxiliaries),
        group.modal.sense.entry_id if group.modal else None,
    )


def _translate_subject(phrase: Phrase, group: VerbGroup, conjugation: Conjugation, target: Target) -> list[OutputUnit]:
    if group.mood is Mood.IMPERATIVE:
        has_subject = group.is_negative or target.addressee is not Addressee.INFORMAL
        return [OutputUnit(target.get_pronoun("you").subject)] if has_subject else []
    if _is_coordinated(phrase) and group.mood in FINITE_MOODS:
        return _repeat_subject(phrase, conjugation, target)
    pronoun = phrase.previous.head
    if pronoun.text == "i" and phrase.previous.previous.head.text == "and" and not is_subject_pronoun(phrase.previous):
        return [OutputUnit(_get_subject_form("we", conjugation, target))]  # "Ana and I" needs a resumptive nu.
    if not is_subject_pronoun(phrase.previous) or (pronoun.text == "it" and _is_impersonal(phrase, conjugation)):
        return []
    is_pair = pronoun.source_text.lower() == "you two"
    subject = pronoun.create_unit(_get_subject_form(pronoun.text, conjugation, target))
    return [subject, target.create_marker("pair")] if is_pair else [subject]


def _is_coordinated(verb: Phrase) -> bool:
    """Recognize a verb after a conjunction, and "drank" in "we ate, drank and danced"."""
    is_listed = verb.previous.head.text == "," and is_subject_pronoun(verb.sentence[0])
    return is_listed or verb.previous.category is Category.CONJUNCTION


def _repeat_subject(phrase: Phrase, conjugation: Conjugation, target: Target) -> list[OutputUnit]:
    """Turn "he came and left" into "he came and he left", since a finite Kriolu verb needs its subject."""
    verb = next((each for each in phrase.list_preceding() if each.is_finite and not _is_coordinated(each)), None)
    subject = find_subject(verb).head if verb else BOUNDARY_WORD
    if subject.is_in("subject_pronoun"):
        pronoun = subject.text
    elif subject.is_person and subject.category in NOMINAL_CATEGORIES:
        pronoun = "they" if subject.is_plural or subject.is_in("lexical_plural") else "he"
    else:
        return []
    return [OutputUnit(_get_subject_form(pronoun, conjugation, target))]


def _get_subject_form(english_pronoun: str, conjugation: Conjugation, target: Target) -> str:
    forms = target.get_pronoun(english_pronoun)
    is_event_copula = conjugation.verb == EVENT_COPULA and not conjugation.markers and english_pronoun != "you"
    is_stressed = is_event_copula or (*conjugation.markers, conjugation.verb)[0] in IDENTITY_COPULA_FORMS
    return forms.stressed if is_stressed else forms.subject


def _is_impersonal(phrase: Phrase, conjugation: Conjugation) -> bool:
    """Kriolu has no counterpart of the "it" in "it is raining" and "it is expensive"."""
    verb, complement = phrase.head, phrase.next
    if verb.lemma == "be":
        is_location = complement.category in (Category.PREPOSITION, Category.ADVERB)
        is_located = is_location and complement.head.text not in ("far", "near", "close", "just", "only", "almost")
        is_identified = conjugation.verb in IDENTITY_COPULA_FORMS
        has_predicate = complement.category not in CLAUSE_SEPARATORS or complement.category is Category.SUBORDINATOR
        return has_predicate and (is_identified or conjugation.verb == EVENT_COPULA or not is_located)
    if verb.lemma.partition(" ")[0] in ("cost", "take"):
        return True
    if complement.category is Category.VERB or complement.category is Category.INFINITIVE:
        verb = complement.head if complement.category is Category.VERB else complement.next.head
    lemmas = [*verb.lemma.split(), complement.head.lemma if complement.category is Category.ADJECTIVE else ""]
    is_weather = not WORD_CLASSES["weather_adjective"].isdisjoint(lemmas)
    is_extraposed = complement.is_subordinator_that or has_expletive_subject(phrase)
    return verb.is_in("impersonal_verb") or lemmas[0] in WORD_CLASSES["impersonal_verb"] or is_weather or is_extraposed


def _translate_verb(
    phrase: Phrase, sense: Sense, conjugation: Conjugation, adverbs: list[OutputUnit], target: Target
) -> list[OutputUnit]:
    """Render the conjugated verb with the rest of its sense, which may end in a preposition."""
    tail = sense.text.split()[1:]
    preposition = tail.pop() if tail and tail[-1] in KRIOLU_PREPOSITIONS else ""
    verb = conjugation.verb
    if phrase.next.category in PAUSE_CATEGORIES:
        verb = PREPAUSAL_FORMS.get(verb, verb)
    if not is_clitic_object(phrase.next):
        if preposition and not has_complement(phrase):
            antecedent = find_personal_antecedent(phrase)
            pronoun_text = target.get_pronoun("they" if antecedent.is_plural else "he").stressed
            preposition = f"{preposition} {pronoun_text}" if antecedent.text else ""
        if adverbs:
            return [phrase.head.create_unit(" ".join([verb, *tail])), *adverbs, OutputUnit(preposition)]
        return [phrase.head.create_unit(" ".join([verb, *tail, preposition]).strip())]
    pronoun = phrase.next.head
    if preposition:
        stressed_pronoun = pronoun.create_unit(target.get_pronoun(pronoun.text).stressed)
        return [phrase.head.create_unit(" ".join([verb, *tail, preposition])), stressed_pronoun, *adverbs]
    if tail and (sense.text.split()[0] in SERIAL_VERBS or sense.text in CAUSATIVE_SERIES):
        conjugation = Conjugation((), f"{verb} {tail.pop(0)}")
    return [*_attach_object(phrase.head, conjugation, pronoun, target), OutputUnit(" ".join(tail)), *adverbs]


def _attach_object(verb: Word, conjugation: Conjugation, pronoun: Word, target: Target) -> list[OutputUnit]:
    forms = target.get_pronoun(pronoun.text)
    if conjugation.is_suffixed or not accepts_clitic(conjugation.verb) or not forms.object.startswith("-"):
        return [verb.create_unit(conjugation.verb), pronoun.create_unit(forms.stressed)]
    clitic = replace(pronoun.create_unit(forms.object), has_space_before=False)
    return [verb.create_unit(prepare_clitic_host(conjugation.verb, forms.object)), clitic]
