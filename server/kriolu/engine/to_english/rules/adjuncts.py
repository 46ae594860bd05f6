"""Adjuncts of means, time and place whose preposition a verb or an idiom has absorbed."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.nouns.pronouns import POSSESSIVE_PRONOUNS
from kriolu.engine.to_english.prepositions.structures import RESCHEDULING_VERBS
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.word_classes import is_in_class
from kriolu.engine.to_english.words import OBJECT_PARTS, VERBS, Category, Feature, Word

TRAVEL_VERBS = {"come from": "come", "get off": "go out", "get out of": "go out"}
TRANSPORT_VERBS = frozenset({"go", "take", "come", "bring", "go back", "come back", "arrive", "travel"})


@define_rule(Category.VERB, english=TRAVEL_VERBS)
def _restore_means_of_travel(cursor: Cursor) -> Rewrite:
    """ben di karu -> come by car; sai di bóti pa piska -> go out by boat to fish"""
    is_outing = cursor[0].source.lower().startswith("sai") and cursor[2].lemma == "pa"
    if not is_in_class(cursor[1], "vehicle") or not (cursor[0].english == "come from" or is_outing):
        return None
    if cursor[2].is_a(Category.ADJECTIVE) or cursor[2].lemma == "di":
        return None
    means = convert_word(cursor[1], Category.ADVERB, f"by {cursor[1].english}")
    return 2, [replace(cursor[0], english=TRAVEL_VERBS[cursor[0].english], features=frozenset()), means]


@define_rule(Category.PREPOSITION, lemmas={"di"})
def _convert_adverbial_phrase(cursor: Cursor) -> Rewrite:
    """leba-l ospital di táksi -> by taxi; leba almosu di kaza -> from home; di kastigu -> as a punishment"""
    noun, verb = cursor[1], cursor.find_previous(*VERBS)
    if verb is None or cursor[2].is_a(Category.ADJECTIVE) or cursor[2].lemma == "di":
        return None
    is_trip = (
        is_in_class(cursor[-1], "destination") or cursor[-1].is_a(Category.NAME)
    ) and verb.english in TRANSPORT_VERBS
    is_trip |= cursor[-1].english in ("hour", "minute") and (
        verb.is_a(Category.COPULA) or verb.english in ("take", "last")
    )
    if is_trip and (is_in_class(noun, "vehicle") or noun.english in ("ambulance", "donkey", "horse")):
        english = f"by {noun.english}"
    elif noun.lemma == "kaza" and verb.english in ("take", "bring") and is_in_class(cursor[-1], "food", "meal_noun"):
        english = "from home"
    elif noun.english == "punishment" and cursor[-1].is_a(Category.NOUN):
        english = "as a punishment"
    elif noun.lemma == "sedu" and cursor[-1].is_a(Category.NOUN):
        english = "early in the morning" if cursor[-1].english == "day" else "in the morning"
    else:
        return None
    return 2, [merge_sources(replace(convert_word(cursor[0], Category.ADVERB, english), lemma=""), noun)]


@define_rule(Category.PREPOSITION, lemmas={"di"})
def _convert_adverbial_preposition(cursor: Cursor) -> Rewrite:
    """entra na igreja di kalson -> in shorts; sakudi areia di pé -> off your feet; di dentu di barku -> from inside"""
    noun, verb = cursor[1], cursor.find_previous(*VERBS)
    if noun.lemma == "dentu di":
        return 2, [replace(cursor[0], english="from", lemma=""), replace(noun, lemma="")]
    if verb is None or not cursor[-1].is_a(Category.NOUN) or cursor[2].lemma == "di":
        return None
    if is_in_class(noun, "clothing") and is_in_class(cursor[-1], "dress_code_venue"):
        return 1, [replace(cursor[0], english="in", lemma="")]
    is_removal = is_in_class(noun, "surface", "body") and verb.english in ("shake", "blow away")
    return (1, [replace(cursor[0], english="off", lemma="")]) if is_removal else None


@define_rule(Category.ADVERB, english={"at this hour", "at that hour", "at noon", "at midnight"})
def _drop_hour_preposition(cursor: Cursor) -> Rewrite:
    """ti es óra -> until this hour"""
    is_governed = cursor[-1].is_a(Category.PREPOSITION) and cursor[-1].lemma != "na"
    is_governed |= cursor[-1].english.endswith(" until")
    return (1, [replace(cursor[0], english=cursor[0].english.removeprefix("at "))]) if is_governed else None


@define_rule(Category.PREPOSITION, lemmas={"na"})
def _drop_redundant_preposition(cursor: Cursor) -> Rewrite:
    """na mês pasadu -> last month; na dia sinku -> on the fifth; na riba -> on top"""
    if cursor[1].lemma == "dia" and cursor[1].is_a(Category.ADVERB) and cursor[1].english.startswith("the "):
        return 2, [merge_sources(replace(cursor[1], english=f"on {cursor[1].english}"), cursor[0])]
    if cursor[1].english == "on" and cursor[2].is_a(Category.BOUNDARY):
        return 2, [merge_sources(convert_word(cursor[1], Category.ADVERB, "on top"), cursor[0])]
    is_relative = cursor[1].is_a(Category.ADVERB) and cursor[1].english.startswith(("last ", "next "))
    return (2, [merge_sources(cursor[1], cursor[0])]) if is_relative else None


@define_rule(Category.PREPOSITION, lemmas={"pa", "pur"})
def _convert_occasion(cursor: Cursor) -> Rewrite:
    """pa priméru bês -> for the first time"""
    if not cursor[1].is_a(Category.ADJECTIVE) or cursor[2].lemma != "bes":
        return None
    adverb = replace(convert_word(cursor[0], Category.ADVERB, f"for the {cursor[1].english} time"), lemma="")
    return 3, [merge_sources(adverb, cursor[1], cursor[2])]


@define_rule(Category.DETERMINER, lemmas={"un"})
def _convert_indefinite_period(cursor: Cursor) -> Rewrite:
    """fika ku nos un ténpu -> stay with us for a while"""
    verb = cursor.find_previous(*VERBS)
    is_lasting = verb is not None and is_in_class(verb, "durative_verb", "lasting_verb") and verb.english != "last"
    is_adjunct = not cursor[-1].is_a(Category.PREPOSITION) and not cursor[2].is_a(Category.ADJECTIVE)
    if (
        cursor[1].english in ("moment", "instant", "second")
        and cursor[-1].is_a(Category.ADVERB)
        and cursor[-1].has(Feature.PLACE)
    ):
        return 2, [merge_sources(convert_word(cursor[0], Category.ADVERB, "for a moment"), cursor[1])]
    if cursor[1].lemma != "tenpu" or not is_lasting or not is_adjunct:
        return None
    return 2, [merge_sources(convert_word(cursor[0], Category.ADVERB, "for a while"), cursor[1])]


@define_rule(Category.ADVERB, english={"long"})
def _convert_affirmative_long(cursor: Cursor) -> Rewrite:
    """spera txeu ténpu -> wait a long time"""
    is_assertion = not cursor.find_previous(Category.NEGATION) and not cursor.has_question_mark
    if not is_assertion or not cursor[-1].is_a(Category.VERB, Category.NOUN):
        return None
    return 1, [replace(cursor[0], english="a long time" if cursor[-1].is_a(Category.VERB) else "for a long time")]


@define_rule(Category.VERB, english={"ask"})
def _mark_requested_amount(cursor: Cursor) -> Rewrite:
    """pidi más -> ask for more; pidi vizinha un bokadinhu -> ask the neighbor for a bit"""
    end = cursor.skip(1, Category.OBJECT, Category.POSSESSIVE)
    end += cursor[end].has(Feature.PERSON)
    is_amount = cursor[end].english in ("more", "a bit", "a little", "a little more", "less")
    if cursor[0].lemma != "pidi" or not is_amount or not cursor[end + 1].is_a(Category.BOUNDARY):
        return None
    return end + 1, [*cursor.list_words(0, end), replace(cursor[end], english=f"for {cursor[end].english}")]


@define_rule(Category.VERB, english={"talk to", "have to", "set foot in", "pay", "pay for", "be late"})
def _replace_absorbed_preposition(cursor: Cursor) -> Rewrite:
    """papia kriolu -> speak Kriolu; ten di subriméza -> have for dessert; paga banku -> pay the bank"""
    verb, noun = cursor[0], cursor[1]
    match verb.english:
        case "talk to" if is_in_class(noun, "spoken_language"):
            return 1, [replace(verb, english="speak")]
        case "have to" if is_in_class(noun, "meal_noun") and noun.is_a(Category.NOUN) and verb.source.endswith(" di"):
            meal = convert_word(noun, Category.ADVERB, f"for {noun.english}")
            return 2, [convert_word(verb, Category.VERB, "have", Feature.STATIVE), meal]
        case "set foot in" if is_in_class(noun, "surface"):
            return 1, [replace(verb, english="set foot on")]
        case "pay for" if noun.english == "bank" or noun.has(Feature.PERSON):
            is_recipient = " " not in verb.source and not is_in_class(noun, "paid_service")
            return (1, [replace(verb, english="pay")]) if is_recipient else None
        case "pay" if noun.is_a(Category.OBJECT) and cursor[2].english.startswith("last "):
            is_overdue = any(word.english == "still" or word.has(Feature.IMPERFECTIVE) for word in cursor.words_before)
            return (2, [verb, noun, Word(Category.FIXED, "for")]) if is_overdue else None
        case "be late" if noun.english in ("a little", "a bit"):
            return 2, [merge_sources(replace(verb, english=f"be {noun.english} late"), noun)]
    return None


@define_rule(Category.ADVERB, lemmas={"pur"})
def _mark_paid_period(cursor: Cursor) -> Rewrite:
    """paga-m pur dia -> pay me by the day"""
    verb = cursor.find_previous(Category.VERB)
    is_unmeasured = cursor[-1].is_a(Category.OBJECT, Category.COPULA, Category.NEGATION)
    is_asked = any(word.english.startswith("how m") for word in cursor.words_before)
    if verb is None or verb.english not in ("pay", "charge") or not is_unmeasured or is_asked:
        return None
    return 1, [replace(cursor[0], english=f"by the {cursor[0].english.rpartition(' ')[2]}")]


@define_rule(Category.ADVERB, english={"for the evening", "for the afternoon", "for the morning"})
def _convert_rescheduled_time(cursor: Cursor) -> Rewrite:
    """mudadu pa di noti -> changed to the evening"""
    verb = cursor.find_previous(*VERBS)
    is_moved = verb is not None and verb.english in RESCHEDULING_VERBS
    return (1, [replace(cursor[0], english=cursor[0].english.replace("for", "to", 1))]) if is_moved else None


@define_rule(Category.ADJECTIVE, lemmas={"igual"})
def _convert_likeness(cursor: Cursor) -> Rewrite:
    """un telemóvel igual di meu -> a phone just like mine"""
    has_standard = cursor[1].lemma in ("di", "a", "ku") and cursor[2].is_a(*OBJECT_PARTS)
    if cursor[-1].is_a(Category.COPULA) and cursor[1].is_a(Category.POSSESSIVE, Category.TONIC, Category.NAME):
        return 1, [replace(convert_word(cursor[0], Category.PREPOSITION, "just like"), lemma="")]
    if not has_standard and cursor[-1].is_a(Category.NOUN) and cursor[0].english == "the same":
        if cursor[-2].english in ("share", "divide", "split", "treat"):
            return 1, [convert_word(cursor[0], Category.ADVERB, "equally")]
        return 1, [replace(cursor[0], english="identical")]
    if not has_standard or not cursor[-1].is_a(Category.NOUN):
        return None
    preposition = replace(convert_word(cursor[0], Category.PREPOSITION, "just like"), lemma="")
    is_possessor = cursor[1].lemma == "di" and cursor[2].is_a(Category.TONIC) and not cursor[-1].has(Feature.PERSON)
    if is_possessor and cursor[2].english in POSSESSIVE_PRONOUNS:
        possessor = convert_word(cursor[2], Category.PRONOUN, POSSESSIVE_PRONOUNS[cursor[2].english])
        return 3, [merge_sources(preposition, cursor[1]), possessor]
    return 2, [merge_sources(preposition, cursor[1])]


@define_rule(english={"than", "that"}, lemmas={"di ki"})
def _convert_preferred_state(cursor: Cursor) -> Rewrite:
    """prifiri ser póbri di ki riku -> prefer to be poor rather than rich"""
    if not cursor[1].is_a(Category.ADJECTIVE) or not any(word.english == "prefer" for word in cursor.words_before):
        return None
    return 1, [Word(Category.FIXED, "rather than", source=cursor[0].source)]


@define_rule(Category.VERB, english={"come from"})
def _convert_owned_vehicle(cursor: Cursor) -> Rewrite:
    """ben di karu di nha pai -> come in my father's car"""
    is_owned = is_in_class(cursor[1], "vehicle") and cursor[2].lemma == "di" and not cursor[3].has(Feature.PLACE)
    return (1, [replace(cursor[0], english="come in")]) if is_owned else None


@define_rule(Category.PREPOSITION, lemmas={"ti"})
def _drop_path_limit(cursor: Cursor) -> Rewrite:
    """subi ti la riba -> go all the way up there"""
    if not cursor[1].english.startswith(("up there", "down there", "over there")):
        return None
    if cursor[-1].english.endswith((" up", " down")):
        return 2, [merge_sources(replace(cursor[1], english="there"), cursor[0])]
    return 2, [merge_sources(replace(cursor[1], english=f"all the way {cursor[1].english}"), cursor[0])]


@define_rule(Category.ADVERB, lemmas={"so"})
def _convert_sole_means(cursor: Cursor) -> Rewrite:
    """so di djobe séu -> just from looking at the sky"""
    is_governed = cursor[-1].lemma.endswith(" di") or cursor[-1].english == "need"
    if cursor[1].lemma != "di" or not cursor[2].is_a(Category.VERB) or is_governed:
        return None
    means = replace(convert_word(merge_sources(cursor[0], cursor[1]), Category.FIXED, "just from"), lemma="")
    return 3, [means, cursor[2].add_features(Feature.GERUND)]


@define_rule(Category.ADJECTIVE, english={"near"})
def _merge_proximity(cursor: Cursor) -> Rewrite:
    """un lugar pértu di janéla -> a seat near the window"""
    if cursor[1].lemma != "di" or not cursor[-1].is_a(Category.NOUN):
        return None
    return 2, [merge_sources(replace(convert_word(cursor[0], Category.PREPOSITION, "near"), lemma=""), cursor[1])]


ADJUNCT_RULES = (
    _convert_owned_vehicle,
    _convert_sole_means,
    _merge_proximity,
    _drop_path_limit,
    _restore_means_of_travel,
    _convert_adverbial_phrase,
    _convert_adverbial_preposition,
    _drop_hour_preposition,
    _drop_redundant_preposition,
    _convert_occasion,
    _convert_indefinite_period,
    _convert_affirmative_long,
    _mark_requested_amount,
    _replace_absorbed_preposition,
    _mark_paid_period,
    _convert_rescheduled_time,
    _convert_likeness,
    _convert_preferred_state,
)
