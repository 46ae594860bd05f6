"""The Kriolu markers and verb form for an analysed verb group."""

from dataclasses import dataclass, replace

from kriolu.contracts import Dialect
from kriolu.engine.to_kriolu.grammar import DialectGrammar
from kriolu.engine.to_kriolu.morphology import form_participle, form_past
from kriolu.engine.to_kriolu.syntax.verb_groups import FINITE_MOODS, Mood, Tense, VerbGroup
from kriolu.engine.to_kriolu.words import Sense
from kriolu.lexicon import Tag

PASSIVE_AUXILIARY = "ser"
STATE_AUXILIARY = "sta"
PERFECT_AUXILIARY = "ten"
EPISTEMIC_MODALS = frozenset({"must (deduction)", "might", "may"})
DYNAMIC_MODALS = frozenset({"konsigi", "konsegí"})


@dataclass(frozen=True, slots=True)
class Conjugation:
    """`markers` precede `verb`. A suffixed verb (-ba, -du) takes no clitic."""

    markers: tuple[str, ...]
    verb: str
    is_suffixed: bool = False


def conjugate_verb(sense: Sense, group: VerbGroup, grammar: DialectGrammar) -> Conjugation:
    """Conjugate the first word of `sense`, with its modal and passive auxiliary but without negation."""
    verb = sense.text.partition(" ")[0]
    if group.modal:
        modal_verb, *particles = grammar.modals[group.modal.text].split()
        modal = _conjugate_active(
            Sense(modal_verb, tags=() if modal_verb in DYNAMIC_MODALS else (Tag.STATIVE,)),
            VerbGroup(group.mood, group.tense),
            grammar,
        )
        if modal_verb == verb and modal_verb in DYNAMIC_MODALS:
            return modal  # "Could not get" says konsigi once.
        main = conjugate_verb(sense, replace(group, mood=Mood.INFINITIVE, modal=None), grammar)
        if group.is_perfect and group.modal.text in EPISTEMIC_MODALS and not (group.is_passive or group.is_progressive):
            main = conjugate_verb(sense, VerbGroup(Mood.PARTICIPLE, group.tense), grammar)
            particles.append(PERFECT_AUXILIARY)
        elif group.is_progressive and group.modal.text in EPISTEMIC_MODALS and not is_stative(sense, grammar):
            particles += [grammar.irregular_verbs[STATE_AUXILIARY].infinitive, grammar.markers["imperfective"]]
        return replace(main, markers=(*modal.markers, modal.verb, *particles, *main.markers))
    if group.is_passive or group.mood is Mood.PARTICIPLE:
        irregular = grammar.irregular_verbs.get(verb)
        participle = verb if Tag.LOAN in sense.tags else form_participle(verb, grammar.dialect)
        markers = () if group.mood is Mood.PARTICIPLE else _conjugate_passive_auxiliary(group, grammar)
        return Conjugation(markers, irregular.participle if irregular else participle, is_suffixed=True)
    return _conjugate_active(replace(sense, text=verb), group, grammar)


def is_stative(sense: Sense, grammar: DialectGrammar) -> bool:
    """In Barlavento, only the irregular verbs have a bare present tense."""
    is_irregular = sense.text.partition(" ")[0] in grammar.irregular_verbs
    return is_irregular or (Tag.STATIVE in sense.tags and grammar.dialect is not Dialect.BARLAVENTO)


def _conjugate_passive_auxiliary(group: VerbGroup, grammar: DialectGrammar) -> tuple[str, ...]:
    is_finite = group.mood in FINITE_MOODS
    if is_finite and group.is_progressive:
        return grammar.markers["progressive"], PASSIVE_AUXILIARY
    if (
        is_finite
        and not group.is_resultative
        and (group.tense is Tense.PAST or (group.is_perfect and group.tense is Tense.PRESENT))
    ):
        return (grammar.markers["past_passive"],)
    auxiliary = _conjugate_active(Sense(STATE_AUXILIARY if group.is_resultative else PASSIVE_AUXILIARY), group, grammar)
    return *auxiliary.markers, auxiliary.verb


def _conjugate_active(sense: Sense, group: VerbGroup, grammar: DialectGrammar) -> Conjugation:
    irregular = grammar.irregular_verbs.get(sense.text)
    infinitive = irregular.infinitive if irregular else sense.text
    markers = grammar.markers
    if group.mood not in FINITE_MOODS:
        return Conjugation((), infinitive)
    if group.tense is Tense.FUTURE:
        return Conjugation((markers["imperfective"],), infinitive)
    if group.tense is Tense.CONDITIONAL:
        return _conjugate_imperfect(markers["past_imperfective"], replace(sense, text=infinitive), grammar)
    if group.tense is Tense.PAST:
        return _conjugate_past(sense, group, grammar)
    if is_stative(sense, grammar):
        return Conjugation((), irregular.present if irregular else sense.text)
    if group.is_progressive and Tag.STATIVE not in sense.tags:
        return Conjugation((markers["progressive"],), infinitive)
    is_bare = (
        (group.is_perfect and Tag.STATIVE not in sense.tags) or group.is_resultative or group.mood is Mood.SUBJUNCTIVE
    )
    return Conjugation(() if is_bare else (markers["imperfective"],), infinitive)


def _conjugate_past(sense: Sense, group: VerbGroup, grammar: DialectGrammar) -> Conjugation:
    irregular = grammar.irregular_verbs.get(sense.text)
    if irregular:
        return Conjugation((), irregular.past, is_suffixed=True)
    if is_stative(sense, grammar):
        return _conjugate_imperfect("", sense, grammar)
    if Tag.STATIVE in sense.tags and not group.is_perfect:
        return _conjugate_imperfect(grammar.markers["past_imperfective"], sense, grammar)
    if group.is_progressive:
        return _conjugate_imperfect(grammar.markers["past_progressive"], sense, grammar)
    if not group.is_perfect:
        return Conjugation((), sense.text)
    if grammar.dialect is Dialect.BARLAVENTO:
        participle = form_participle(sense.text, grammar.dialect)
        return Conjugation((grammar.irregular_verbs[PERFECT_AUXILIARY].past,), participle, is_suffixed=True)
    return _conjugate_imperfect("", sense, grammar)


def _conjugate_imperfect(marker: str, sense: Sense, grammar: DialectGrammar) -> Conjugation:
    """Sotavento adds -ba to the verb, while Barlavento's marker carries the past by itself."""
    markers = (marker,) if marker else ()
    if grammar.dialect is Dialect.BARLAVENTO or Tag.LOAN in sense.tags:
        return Conjugation(markers, sense.text)
    return Conjugation(markers, form_past(sense.text), is_suffixed=True)
