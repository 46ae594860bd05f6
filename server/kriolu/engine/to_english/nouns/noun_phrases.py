"""Generate the English text of noun phrases, adjective phrases and pronouns."""

from collections.abc import Sequence
from dataclasses import replace

from kriolu.engine.rendering import OutputUnit, WordStatus
from kriolu.engine.to_english.english_model import EnglishModel
from kriolu.engine.to_english.inflection import (
    choose_indefinite_article,
    compare_adjective,
    derive_adverb,
    pluralize_noun,
)
from kriolu.engine.to_english.nouns.articles import choose_determiner
from kriolu.engine.to_english.nouns.pronouns import get_pronoun_forms
from kriolu.engine.to_english.nouns.required_articles import RANKING_ADJECTIVES, is_superlative
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import CLAUSE_OPENERS, PERSONAL_PRONOUNS, SPECIFIERS, VERBS, Category, Feature, Word

MASS_QUANTIFIERS = {
    "many": "a lot of",
    "few": "little",
    "so many": "so much",
    "too many": "too much",
    "these": "this",
    "those": "that",
}
PLURAL_QUANTIFIERS = {"this": "these", "that": "those", "how much": "how many", "less": "fewer", "a": "some"}
NEVER_COUNTED_NOUNS = SEMANTIC_CLASSES["never_counted"]
DEFINITE_SPECIFIERS = frozenset({"the", "these", "those", "my", "your", "his", "her", "our", "their"})
TIME_GOVERNORS = frozenset({"need", "want", "spend", "take", "for", "after", "ask for"})
ATTRIBUTIVE_FORMS = {"alive": "live", "asleep": "sleeping", "afraid": "frightened", "the same": "identical"}
SUPERLATIVES = {"better": "best", "worse": "worst", "bigger": "largest", "smaller": "smallest"}
LINKING_VERBS = frozenset(
    {"be", "get", "become", "seem", "look", "feel", "stay", "keep", "smell", "taste", "sound", "turn", "remain"}
    | {"leave", "find", "make", "arrive", "come", "go", "die", "be born", "wake up", "live", "have"}
    | {"come out", "turn out", "come back", "go back", "go out"}
)


def generate_phrase(chunk: Chunk, model: EnglishModel) -> list[OutputUnit]:
    """Return the units of any chunk other than a verb group."""
    head = chunk.head
    if chunk.is_hidden:
        return []
    if chunk.is_a(*PERSONAL_PRONOUNS):
        is_subject = chunk.is_subject or head.has(Feature.SLOT_SUBJECT)
        is_subject &= not (chunk.previous.head.english == "or" and chunk.next.head.english == "?")
        return [head.create_unit(head.english if is_subject else get_pronoun_forms(head.english).object)]
    if chunk.is_a(Category.NOUN, Category.NAME):
        return _generate_noun_phrase(chunk, model)
    if chunk.is_a(*SPECIFIERS):
        return _generate_specifiers(chunk)
    if chunk.is_a(Category.ADJECTIVE) and chunk.previous.is_a(Category.VERB) and len(chunk.words) == 1:
        is_manner = chunk.previous.head.english not in LINKING_VERBS and not chunk.previous.head.has(Feature.IDIOMATIC)
        return [head.create_unit(derive_adverb(head.english) if is_manner else head.english)]
    if _is_definite_adjective(chunk) or _is_ranked_weekday(chunk):
        return [OutputUnit("the"), head.create_unit()]
    if len(chunk.words) > 1:
        is_highest = (
            chunk.words[0].english == "more" and chunk.next.head.lemma == "di" and chunk.before.is_a(Category.COPULA)
        )
        return [
            OutputUnit("the" if is_highest else ""),
            *_generate_modifiers(chunk.words, is_superlative=is_highest),
        ]
    return [head.create_unit()]


def _is_definite_adjective(chunk: Chunk) -> bool:
    """el é mésmu -> it is the same; el é purmeru di turma -> he is the first of the class"""
    english = chunk.head.english
    is_predicate = chunk.is_a(Category.ADJECTIVE) and len(chunk.words) == 1 and chunk.before.is_a(Category.COPULA)
    is_ranked = english in RANKING_ADJECTIVES and chunk.next.is_a(Category.PREPOSITION, Category.FIXED, *VERBS)
    is_standard = english in RANKING_ADJECTIVES and chunk.previous.head.english == "than"
    if is_standard or (is_predicate and (english == "same" or is_ranked)):
        return True
    return english in ("last", "past", "first", "next") and chunk.next.find_word(Category.NUMBER) is not None


def _is_ranked_weekday(ordinal: Chunk) -> bool:
    """pa purmeru sábadu di junhu -> for the first Saturday of June"""
    is_ordinal = ordinal.is_a(Category.ADVERB) and ordinal.head.english in RANKING_ADJECTIVES
    return is_ordinal and ordinal.next.is_a(Category.NAME) and ordinal.next.has_complement


def _generate_noun_phrase(chunk: Chunk, model: EnglishModel) -> list[OutputUnit]:
    nouns = [word for word in chunk.words if word.is_a(Category.NOUN, Category.NAME)]
    adjectives = [word for word in chunk.words if word.is_a(Category.ADJECTIVE, Category.DEGREE, Category.CONJUNCTION)]
    units = [OutputUnit("little")] if chunk.head.has(Feature.DIMINUTIVE) else []
    if is_superlative(chunk) and not chunk.find_word(Category.DEGREE):
        adjectives = [_get_superlative(word) for word in adjectives]
    adjectives = [replace(word, english=ATTRIBUTIVE_FORMS.get(word.english, word.english)) for word in adjectives]
    units += _generate_modifiers(_order_adjectives(chunk, adjectives), is_superlative=is_superlative(chunk))
    units += [unit for modifier in chunk.modifiers for unit in _generate_compound_modifier(modifier)]
    if chunk.modifiers and units[-1].text == "room" and is_in_class(chunk.head, "room_part"):
        units[-1] = replace(units[-1], text="bedroom")
    units += [chunk.head.create_unit(_inflect_head(chunk)), *(noun.create_unit() for noun in nouns[1:])]
    if chunk.possessor:
        quantifiers = [word.create_unit("all of") for word in chunk.words if word.english == "all"]
        specifiers = quantifiers + _generate_possessor(chunk.possessor, model)
    elif chunk.is_bare:
        specifiers = [OutputUnit(choose_determiner(chunk, model))]
    else:
        specifiers = _generate_specifiers(chunk)
    if units[0].text == "so" and specifiers[-1].text in ("a", "some", "the", "") and len(units) > 2:
        return _generate_such_phrase(chunk, units, specifiers[-1])
    if specifiers[-1].text in ("a", "half a"):
        article = choose_indefinite_article(units[0].text)
        specifiers[-1] = replace(specifiers[-1], text=specifiers[-1].text.removesuffix("a") + article)
    return specifiers + units


def _generate_such_phrase(chunk: Chunk, units: list[OutputUnit], specifier: OutputUnit) -> list[OutputUnit]:
    """un vista bunitu si -> such a beautiful view"""
    degree, *rest = units
    is_countable = specifier.text == "a" or not (chunk.is_plural or chunk.head.has(Feature.MASS))
    article = choose_indefinite_article(rest[0].text) if is_countable else ""
    return [replace(degree, text="such"), replace(specifier, text=article), *rest]


def _get_superlative(adjective: Word) -> Word:
    return replace(adjective, english=SUPERLATIVES.get(adjective.english, adjective.english))


def _inflect_head(chunk: Chunk) -> str:
    head = chunk.head
    is_inflectable = head.status is not WordStatus.UNKNOWN and (chunk.is_a(Category.NOUN) or head.entry)
    is_plural = chunk.is_plural and is_inflectable
    return pluralize_noun(head.english) if is_plural else head.english


def _order_adjectives(chunk: Chunk, adjectives: list[Word]) -> list[Word]:
    """The adjective nearest to the noun in Kriolu stays nearest in English, but colors and origins come last."""
    if chunk.find_word(Category.DEGREE, Category.CONJUNCTION) or chunk.head not in chunk.words:
        return adjectives
    prenominal_count = sum(word.is_a(Category.ADJECTIVE) for word in chunk.words[: chunk.words.index(chunk.head)])
    ordered = adjectives[:prenominal_count] + adjectives[prenominal_count:][::-1]
    return sorted(ordered, key=lambda word: (word.english.istitle(), is_in_class(word, "color")))


def _generate_modifiers(words: Sequence[Word], *, is_superlative: bool) -> list[OutputUnit]:
    units: list[OutputUnit] = []
    for index, word in enumerate(words):
        degree = words[index - 1] if index else None
        if degree and degree.english in ("more", "even more") and not word.is_a(Category.DEGREE):
            comparative = compare_adjective(word.english, is_superlative=is_superlative and degree.english == "more")
            unit = word.create_unit(degree.english.removesuffix("more") + comparative)
            units[-1] = replace(unit, source_text=f"{degree.source} {word.source}")
        elif (
            word.english == "very"
            and words[index + 1 : index + 2]
            and words[index + 1].english in ("more", "better", "less")
        ):
            units.append(word.create_unit("much"))
        else:
            units.append(word.create_unit())
    return units


def _generate_compound_modifier(modifier: Chunk) -> list[OutputUnit]:
    inner_units = [unit for inner in modifier.modifiers for unit in _generate_compound_modifier(inner)]
    return [*inner_units, *(word.create_unit() for word in modifier.words)]


def _generate_possessor(possessor: Chunk, model: EnglishModel) -> list[OutputUnit]:
    possessor.is_subject = True
    *units, last_unit = _generate_noun_phrase(possessor, model)
    ends_with_plural = possessor.is_plural and last_unit.text.endswith("s")
    return [*units, last_unit, OutputUnit("'" if ends_with_plural else "'s", has_space_before=False)]


def _generate_specifiers(chunk: Chunk) -> list[OutputUnit]:
    specifiers = [word for word in chunk.words if word.is_a(*SPECIFIERS, Category.QUESTION)]
    has_possessive = chunk.find_word(Category.POSSESSIVE) is not None
    units = [OutputUnit("the")] if specifiers[0].english == "same" else []
    for word in specifiers:
        if word.is_a(Category.POSSESSIVE):
            units.append(word.create_unit(get_pronoun_forms(word.english).possessive))
        elif word.english == "other" and not chunk.is_plural and (not units or units[-1].text == "a"):
            is_uncountable = chunk.head.has(Feature.MASS) and not is_in_class(chunk.head, "drink")
            units = [word.create_unit("other" if is_uncountable else "another")]
        elif (
            units
            and units[-1].text in DEFINITE_SPECIFIERS
            and word.is_a(Category.NUMBER)
            and word.english.startswith("a ")
        ):
            units.append(word.create_unit(word.english.removeprefix("a ")))
        elif not (has_possessive and word.english == "the"):
            units.append(word.create_unit(_inflect_specifier(word, chunk)))
    return units


def _inflect_specifier(word: Word, chunk: Chunk) -> str:
    english = word.english
    if (
        english == "all"
        and (len(chunk.words) == 2 or (chunk.words[1:2] == [chunk.head] and chunk.head.has(Feature.MASS)))
        and chunk.is_a(Category.NOUN)
        and not (chunk.is_subject and chunk.is_plural and _is_general_statement(chunk.after))
    ):
        is_summed_up = chunk.before.is_a(Category.COPULA) and chunk.head.english in ("lie", "joke", "nonsense")
        return "all" if is_summed_up and chunk.next.is_a(Category.BOUNDARY) else "all the"
    if english == "a" and (chunk.next.head.lemma == "di" and not chunk.is_a(Category.NOUN, Category.NUMBER)):
        return "one"
    if english == "a" and (_is_someday(chunk) or _is_counted_one(chunk)):
        return "one"
    if english == "any" and word.source.lower().startswith("nen ") and not chunk.is_plural:
        return "any" if chunk.head.has(Feature.MASS) else "a single"
    is_duration = chunk.head.english == "time" and len(chunk.words) == 2 and chunk.before.head.english in TIME_GOVERNORS
    if english == "a" and (is_duration or chunk.head.english.rpartition(" ")[2] in NEVER_COUNTED_NOUNS):
        is_described = chunk.head.english == "help" and chunk.find_word(Category.ADJECTIVE) is not None
        return "a" if is_described or chunk.head.has(Feature.DIMINUTIVE) else "some"
    is_uncounted_name = chunk.head.english == "fish" or (chunk.is_a(Category.NAME) and not chunk.is_plural)
    if chunk.head.english in ("clothes", "pajamas"):
        return PLURAL_QUANTIFIERS.get(english, "a lot of" if english == "many" else english)
    if (chunk.head.has(Feature.MASS) and not chunk.is_plural) or (is_uncounted_name and english == "many"):
        return MASS_QUANTIFIERS.get(english, english)
    if english in ("any", "some") and not is_in_class(chunk.head, "dish") and _is_indefinite_singular(word, chunk):
        return "a"
    return PLURAL_QUANTIFIERS.get(english, english) if chunk.is_plural and not chunk.has(Feature.SCALE) else english


def _is_someday(chunk: Chunk) -> bool:
    """un dia N ta bai -> one day I will go"""
    is_fronted = chunk.previous.is_a(Category.BOUNDARY, Category.CONJUNCTION, Category.COMPLEMENTIZER)
    return chunk.head.english == "day" and len(chunk.words) == 2 and is_fronted and not chunk.is_subject


def _is_counted_one(chunk: Chunk) -> bool:
    """so un bóka ta funsiona -> only one burner works; di un kaza pa otu -> from one house to another"""
    is_contrasted = chunk.next.is_a(Category.PREPOSITION) and chunk.next.next.head.english == "another"
    is_exclusive = chunk.previous.head.english == "only" and chunk.previous.previous.is_a(*CLAUSE_OPENERS)
    is_exclusive &= chunk.after.is_a(Category.RELATIVE, *VERBS)
    is_exclusive |= chunk.head.english == "side" or (
        chunk.previous.head.english == "only" and chunk.before.is_a(Category.PREPOSITION)
    )
    return len(chunk.words) == 2 and not chunk.head.has(Feature.MASS) and (is_contrasted or is_exclusive)


def _is_general_statement(verb: Chunk) -> bool:
    return verb.has(Feature.IMPERFECTIVE, Feature.MODAL) or verb.head.lemma in ("e", "ten")


def _is_indefinite_singular(determiner: Word, chunk: Chunk) -> bool:
    """ten algun farmásia? -> is there a pharmacy?"""
    is_countable = (
        chunk.is_a(Category.NOUN) and not chunk.is_plural and not is_in_class(chunk.head, "uncountable_amount")
    )
    return determiner.lemma == "algun" and is_countable and chunk.words[1].english != "other"
