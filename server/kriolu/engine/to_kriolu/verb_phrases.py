"""Generation of a verb group with its subject pronoun, adverbs and object clitic."""

from dataclasses import replace

from kriolu.contracts import Addressee
from kriolu.engine.rendering import OutputUnit
from kriolu.engine.to_kriolu.clauses import find_previous_verb, is_personal_pronoun, is_subject_pronoun, is_time_phrase
from kriolu.engine.to_kriolu.conjugation import Conjugation, conjugate_verb, is_stative
from kriolu.engine.to_kriolu.copulas import IDENTITY_COPULA, choose_verb_sense
from kriolu.engine.to_kriolu.grammar import Target
from kriolu.engine.to_kriolu.morphology import accepts_clitic, prepare_clitic_host
from kriolu.engine.to_kriolu.phrases import Phrase
from kriolu.engine.to_kriolu.verb_groups import Mood, Tense, VerbGroup, analyze_verb_group
from kriolu.engine.to_kriolu.words import CLAUSE_SEPARATORS, WORD_CLASSES, Category, Sense, Word, join_source_text
from kriolu.lexicon import Tag

KRIOLU_PREPOSITIONS = frozenset({"di", "de", "d'", "ku", "k", "ma", "na", "pa", "sobri", "sobr", "ki", "a", "kontra"})
SERIAL_VERBS = frozenset({"bai", "ben", "bá", "torna", "torná"})
IDENTITY_COPULA_FORMS = frozenset({"é", "éra"})


def translate_verb_phrase(phrase: Phrase, target: Target) -> list[OutputUnit]:
    group = analyze_verb_group(phrase)
    sense = choose_verb_sense(phrase, target)
    if phrase.head.category is Category.MODAL:
        sense = Sense(target.grammar.modals.get(phrase.head.text, ""), sense.entry_id, (Tag.STATIVE,))
        group = replace(group, modal=None)
    conjugation = conjugate_verb(sense, group, target.grammar)
    fronted, preverbal, postverbal = _place_adverbs(phrase, group, sense, target)
    negation = [target.grammar.markers["negation"]] if group.is_negative else []
    auxiliary_source = join_source_text(
        [word for word in phrase.words if word is not phrase.head and word.category is not Category.ADVERB]
    )
    subject = _translate_subject(phrase, group, conjugation, target)
    markers = [*_list_linkers(phrase, group, target), *conjugation.markers]
    if group.mood is Mood.IMPERATIVE:
        opening = [
            *fronted,
            *preverbal,
            OutputUnit(" ".join(negation), auxiliary_source),
            *subject,
            OutputUnit(" ".join(markers)),
        ]
    else:
        modal_entry_id = group.modal.sense.entry_id if group.modal else None
        opening = [
            *fronted,
            *subject,
            *preverbal,
            OutputUnit(" ".join([*negation, *markers]), auxiliary_source, modal_entry_id),
        ]
    return [*opening, *_translate_verb(phrase, sense, conjugation, postverbal, target)]


def is_clitic_object(phrase: Phrase) -> bool:
    """Return whether the pronoun is the object of the previous phrase, which then renders it."""
    verb = phrase.previous
    if verb.category is not Category.VERB or not is_personal_pronoun(phrase) or is_subject_pronoun(phrase):
        return False
    return phrase.head.is_in("object_pronoun") and verb.head.lemma != "be" and not is_infinitive_subject(phrase)


def is_infinitive_subject(phrase: Phrase) -> bool:
    """Recognize "you" in "I want you to come" and in "for you to come"."""
    governor = phrase.previous
    is_governed = governor.head.text == "for" or (
        governor.category is Category.VERB and governor.head.is_in("directive_verb")
    )
    return (
        phrase.category is Category.NOUN
        and phrase.next.category is Category.INFINITIVE
        and is_governed
        and (phrase.head.is_person or phrase.head.text == "it")
        and not phrase.head.text.startswith(("some", "any"))
    )


def absorbs_preposition(verb: Phrase) -> bool:
    """Return whether the verb's own preposition replaces the English one after it, as in "depend on"."""
    preposition = verb.next
    if verb.category is not Category.VERB or preposition.category is not Category.PREPOSITION:
        return False
    is_governed = preposition.head.text in ("on", "of", "to", "with", "about", "in", "from") and not is_time_phrase(
        preposition.next
    )
    is_direct = verb.head.is_in("stative_verb")
    return (
        is_governed
        and not is_direct
        and verb.head.sense.text.split(" ")[-1] in KRIOLU_PREPOSITIONS
        and not analyze_verb_group(verb).is_passive
    )


def _translate_subject(phrase: Phrase, group: VerbGroup, conjugation: Conjugation, target: Target) -> list[OutputUnit]:
    if group.mood is Mood.IMPERATIVE:
        has_subject = group.is_negative or target.addressee is not Addressee.INFORMAL
        return [OutputUnit(target.get_pronoun("you").subject)] if has_subject else []
    if not is_subject_pronoun(phrase.previous):
        return []
    pronoun = phrase.previous.head
    if pronoun.text == "it" and _is_impersonal(phrase, conjugation):
        return []
    forms = target.get_pronoun(pronoun.text)
    first_verb_word = (*conjugation.markers, conjugation.verb)[0]
    return [pronoun.create_unit(forms.stressed if first_verb_word in IDENTITY_COPULA_FORMS else forms.subject)]


def _is_impersonal(phrase: Phrase, conjugation: Conjugation) -> bool:
    """Kriolu has no counterpart of the "it" in "it is raining" and "it is expensive"."""
    if phrase.head.lemma == "be":
        is_located = phrase.next.category in (
            Category.PREPOSITION,
            Category.ADVERB,
            *CLAUSE_SEPARATORS,
        ) and phrase.next.head.text not in ("far", "near", "close")
        return not is_located or (
            conjugation.verb in IDENTITY_COPULA_FORMS and phrase.next.category not in CLAUSE_SEPARATORS
        )
    is_becoming = phrase.next.head.is_in("weather_adjective") and phrase.next.category is Category.ADJECTIVE
    is_extraposed = phrase.next.head.text == "that" and phrase.next.category is Category.SUBORDINATOR
    is_weather_idiom = phrase.head.is_replacement and phrase.head.lemma.split()[-1] in WORD_CLASSES["weather_adjective"]
    return (
        phrase.head.lemma.partition(" ")[0] in WORD_CLASSES["impersonal_verb"]
        or phrase.head.is_in("impersonal_verb")
        or is_weather_idiom
        or is_becoming
        or is_extraposed
    )


def _list_linkers(phrase: Phrase, group: VerbGroup, target: Target) -> list[str]:
    """Return the words that link an -ing form to what precedes it."""
    if group.mood is not Mood.GERUND:
        return []
    previous, markers = phrase.previous, target.grammar.markers
    if previous.category is Category.CONJUNCTION:
        previous_verb = find_previous_verb(phrase)
        is_progressive = previous_verb.category is Category.VERB and analyze_verb_group(previous_verb).is_progressive
        return [markers["imperfective"]] if is_progressive else []
    if previous.category is Category.VERB:
        if (
            previous.head.is_in("genitive_infinitive_verb")
            and previous.head.sense.text.split(" ")[-1] not in KRIOLU_PREPOSITIONS
        ):
            return [markers["genitive"]]
        return [markers["imperfective"]] if previous.head.is_in("continuative_verb") else []
    if previous.head.text == "," and not any(each.is_finite for each in phrase.list_preceding()):
        return []
    is_reduced_relative = previous.head.category is Category.NOUN and not is_time_phrase(previous)
    if is_reduced_relative and not find_previous_verb(phrase).head.is_in("depictive_verb"):
        return [markers["relative"], markers["imperfective"]]
    is_adjunct = previous.category in (Category.NOUN, Category.ADVERB, Category.ADJECTIVE) or previous.head.text in (
        ",",
        "while",
        "when",
    )
    return [markers["imperfective"]] if is_adjunct else []


def _place_adverbs(
    phrase: Phrase, group: VerbGroup, sense: Sense, target: Target
) -> tuple[list[OutputUnit], list[OutputUnit], list[OutputUnit]]:
    """Return the adverbs that precede the subject pronoun, those that follow it, and those after the verb."""
    adverbs = [word for word in phrase.words if word.category is Category.ADVERB]
    fronted = [_translate_adverb(word, group, target) for word in adverbs if word.is_in("fronted_adverb")]
    preverbal = [
        word.create_unit()
        for word in adverbs
        if word.is_in("preverbal_adverb") and not _marks_recent_past(word, group, sense)
    ]
    postverbal = [
        word.create_unit()
        for word in adverbs
        if not word.is_in("fronted_adverb") and not word.is_in("preverbal_adverb")
    ]
    recent_past = [
        word.create_unit(target.grammar.markers["recent_past"])
        for word in adverbs
        if _marks_recent_past(word, group, sense)
    ]
    if not fronted and not recent_past and _takes_perfect_marker(phrase, group, sense, target):
        fronted = [target.create_marker("perfect")]
    return [*fronted, *preverbal], recent_past, postverbal


def _marks_recent_past(adverb: Word, group: VerbGroup, sense: Sense) -> bool:
    is_completed = (group.is_perfect or group.tense is Tense.PAST) and Tag.STATIVE not in sense.tags
    return (
        adverb.text == "just" and is_completed and not (group.is_passive or group.is_progressive or group.is_negative)
    )


def _translate_adverb(adverb: Word, group: VerbGroup, target: Target) -> OutputUnit:
    if adverb.text == "ever" and not group.is_negative:
        return adverb.create_unit(target.grammar.markers["perfect"])
    return target.translate_in_context(adverb, ["negative"] if group.is_negative else [])


def _takes_perfect_marker(phrase: Phrase, group: VerbGroup, sense: Sense, target: Target) -> bool:
    if phrase.next.head.text == "already" or any(
        each.head.text == "already" for each in phrase.list_following_in_clause()
    ):
        return False
    is_asked_yet = not group.is_negative and any(each.head.text == "yet" for each in phrase.list_following_in_clause())
    is_completed = (
        group.is_perfect and group.tense is Tense.PRESENT and group.mood is Mood.INDICATIVE and not group.modal
    )
    is_state = group.is_progressive or is_stative(sense, target.grammar) or sense.text == IDENTITY_COPULA
    return is_asked_yet or (is_completed and not group.is_negative and (not is_state or group.is_passive))


def _translate_verb(
    phrase: Phrase, sense: Sense, conjugation: Conjugation, adverbs: list[OutputUnit], target: Target
) -> list[OutputUnit]:
    """Render the verb, then its clitic, adverbs, the rest of a multi-word sense and its preposition."""
    tail = sense.text.split()[1:]
    preposition = tail.pop() if tail and tail[-1] in KRIOLU_PREPOSITIONS else ""
    verb = conjugation.verb
    if target.is_barlavento and verb == "bá" and phrase.next.category in (Category.BOUNDARY, Category.PUNCTUATION):
        verb = "bai"
    if not is_clitic_object(phrase.next):
        preposition = preposition if _has_complement(phrase) else ""
        if adverbs:
            return [phrase.head.create_unit(" ".join([verb, *tail])), *adverbs, OutputUnit(preposition)]
        return [phrase.head.create_unit(" ".join([verb, *tail, preposition]).strip())]
    pronoun = phrase.next.head
    forms = target.get_pronoun(pronoun.text)
    if preposition:
        return [
            phrase.head.create_unit(" ".join([verb, *tail, preposition])),
            pronoun.create_unit(forms.stressed),
            *adverbs,
        ]
    is_suffixed = conjugation.is_suffixed
    if tail and sense.text.split()[0] in SERIAL_VERBS:
        verb, tail, is_suffixed = f"{verb} {tail[0]}", tail[1:], False
    if is_suffixed or not accepts_clitic(verb) or not forms.object.startswith("-"):
        return [
            phrase.head.create_unit(verb),
            pronoun.create_unit(forms.stressed),
            OutputUnit(" ".join(tail)),
            *adverbs,
        ]
    clitic = replace(pronoun.create_unit(forms.object), has_space_before=False)
    return [
        phrase.head.create_unit(prepare_clitic_host(verb, forms.object)),
        clitic,
        OutputUnit(" ".join(tail)),
        *adverbs,
    ]


def _has_complement(phrase: Phrase) -> bool:
    complement = phrase.next
    if complement.category is Category.NOUN:
        is_adverbial = is_time_phrase(complement) and complement.first.is_in("deictic_time")
        is_quantity = len(complement.words) == 1 and complement.head.text in ("much", "so much", "more", "too much")
        return not (is_adverbial or is_quantity or is_subject_pronoun(complement) or is_infinitive_subject(complement))
    if complement.category is Category.VERB:
        return not complement.is_finite
    is_place = complement.category is Category.ADVERB and complement.head.text in ("here", "there")
    return (
        complement.category in (Category.INFINITIVE, Category.LITERAL, Category.ADJECTIVE)
        and not complement.head.copied_unit
        or is_place
        or absorbs_preposition(phrase)
    )
