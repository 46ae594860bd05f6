"""The sense and position of "txeu", "más", "tantu" and "dimás"."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.spans import skip_noun_phrase
from kriolu.engine.to_english.word_classes import RECURRING_NOUNS, SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import OBJECT_PARTS, VERBS, Category, Feature

ADJECTIVE_DEGREES = {"a lot": "very", "too much": "too", "so much": "so"}
NOUN_QUANTIFIERS = {"a lot": "a lot of", "too much": "too much", "so much": "so much"}


@define_rule(english={"more"})
def _convert_greater_amount(cursor: Cursor) -> Rewrite:
    """más txeu anu -> many more years; kal ki bu gosta más (txeu)? -> which do you like the most?"""
    end = 2 if cursor[1].lemma == "txeu" else 1
    word = merge_sources(cursor[0], *cursor.list_words(1, end))
    if end == 2 and cursor[2].is_a(Category.NOUN):
        english = "much more" if cursor[2].has(Feature.MASS) else "many more"
        return 2, [convert_word(word, Category.DETERMINER, english, Feature.QUANTIFIER, Feature.PLURAL)]
    is_selection = any(
        each.english in ("which", "who", "where")
        or each.lemma == "kel ki"
        or (each.lemma in ("kel", "kes") and following.is_a(Category.RELATIVE))
        for each, following in zip(cursor.words_before, cursor.words[1:], strict=False)
    )
    is_selection |= any(each.english == "what" for each in cursor.words_before) and (
        cursor[end].lemma == "e" or cursor[-1].english == "like"
    )
    is_selection |= cursor[-1].english == "need" and any(each.english == "when" for each in cursor.list_words(-4, -2))
    is_selection &= not any(each.english in ("two", "both", "or") for each in cursor.words)
    is_negated = cursor.find_previous(Category.NEGATION) is not None
    is_final = cursor[end].is_a(Category.BOUNDARY, Category.COPULA) or cursor[end].lemma == "na"
    is_final &= cursor[-1].is_a(Category.VERB, Category.OBJECT)
    if (
        is_selection
        and is_final
        and not is_negated
        and (end == 2 or cursor[-1].english in ("like", "love", "hurt", "need", "want"))
    ):
        return end, [convert_word(word, Category.ADVERB, "the most")]
    return (2, [convert_word(word, Category.ADVERB, "more")]) if end == 2 else None


@define_rule(lemmas={"txeu", "mutu"})
def _merge_stacked_amounts(cursor: Cursor) -> Rewrite:
    """txeu dimás -> too much; txeu más grandi -> much bigger; dura mutu más -> last much longer"""
    following = cursor[1]
    if following.english == "too much" and cursor[0].is_a(Category.ADVERB):
        return 2, [replace(following, source=f"{cursor[0].source} {following.source}")]
    if following.english != "more":
        return None
    if following.is_a(Category.ADVERB) and is_in_class(cursor[-1], "lasting_verb"):
        return 2, [merge_sources(convert_word(cursor[0], Category.ADVERB, "much longer"), following)]
    return (1, [convert_word(cursor[0], Category.DEGREE, "very")]) if following.is_a(Category.DEGREE) else None


@define_rule(english={"more", "prefer"})
def _convert_more_people(cursor: Cursor) -> Rewrite:
    """más algen di ki -> more people than; ten más algen? -> is there anyone else?"""
    if cursor[1].lemma != "algen":
        return None
    if cursor[0].english == "prefer":
        verb = replace(cursor[0], english="want", lemma="kre").add_features(Feature.STATIVE)
        pronoun = replace(cursor[1], english="anyone else" if cursor.has_question_mark else "someone else", lemma="")
        return (2, [verb, pronoun]) if "kre " in cursor[0].source and cursor[2].is_a(Category.BOUNDARY) else None
    if cursor[2].lemma not in ("ki", "di ki"):
        is_additional = cursor[1].is_a(Category.PRONOUN) and not cursor[-1].is_a(Category.NUMBER, Category.DEGREE)
        is_open = cursor.has_question_mark or any(word.has(Feature.CONDITIONAL) for word in cursor.words_before)
        pronoun = replace(merge_sources(cursor[1], cursor[0]), english="anyone else", lemma="")
        return (2, [pronoun]) if is_additional and is_open else None
    quantifier = convert_word(cursor[0], Category.DETERMINER, "more", Feature.QUANTIFIER, Feature.PLURAL)
    return 2, [quantifier, convert_word(cursor[1], Category.NOUN, "person", Feature.PERSON)]


@define_rule(lemmas={"poku"})
def _convert_insufficient_amount(cursor: Cursor) -> Rewrite:
    """poku dimás -> too little; dinheru é poku -> the money is not enough"""
    if cursor[1].english == "too much":
        return 2, [merge_sources(convert_word(cursor[0], Category.ADVERB, "too little"), cursor[1])]
    is_predicate = cursor[-1].lemma == "e" and cursor[1].is_a(Category.BOUNDARY, Category.PREPOSITION)
    is_affirmative = cursor[0].english == "little" and not cursor.find_previous(Category.NEGATION)
    return (1, [replace(cursor[0], english="not enough")]) if is_predicate and is_affirmative else None


@define_rule(Category.ADVERB, english={"too much"})
def _convert_leading_excess(cursor: Cursor) -> Rewrite:
    """labanta dimás dipresa -> get up too fast; an idiom with "too" absorbs it"""
    if " too " in cursor[-1].english:
        return 1, []
    is_graded = cursor[1].is_a(Category.ADJECTIVE, Category.ADVERB) and is_in_class(cursor[1], "gradable_ending")
    return (1, [convert_word(cursor[0], Category.DEGREE, "too")]) if is_graded else None


@define_rule(Category.DETERMINER, english={"many"})
def _convert_quantifier_before_time(cursor: Cursor) -> Rewrite:
    """dixi txeu es dias -> go down a lot these days; sua txeu di noti -> sweat a lot at night"""
    if not cursor[-1].is_a(Category.VERB, Category.OBJECT):
        return None
    adverb = convert_word(cursor[0], Category.ADVERB, "a lot")
    if cursor[0].source.endswith(" di") and cursor[1].english == "night":
        return 2, [adverb, convert_word(cursor[1], Category.ADVERB, "at night")]
    return (1, [adverb]) if cursor[1].english == "this" or cursor[2].english == "whole" else None


@define_rule(Category.VERB, Category.FIXED)
def _grade_idiom(cursor: Cursor) -> Rewrite:
    """pasa faxi dimás -> go by too fast; magrese txeu -> lose a lot of weight"""
    idiom, amount = cursor[0], cursor[1]
    if amount.english not in ADJECTIVE_DEGREES or not amount.is_a(Category.ADVERB):
        return None
    parts = idiom.english.replace(" some ", " ").split()
    start = 1 if idiom.is_a(Category.VERB) else 0
    for index, part in enumerate(parts[start:], start):
        is_specified = index > 0 and parts[index - 1] in ("a", "the", "too", "very", "so", "of", "in", "good")
        if part in SEMANTIC_CLASSES["gradable_ending"] and index == len(parts) - 1:
            degree = ADJECTIVE_DEGREES[amount.english]
        elif part in SEMANTIC_CLASSES["idiom_mass_noun"] and (index == 1 or part == "weight"):
            degree = NOUN_QUANTIFIERS[amount.english]
        else:
            continue
        if not is_specified:
            english = " ".join([*parts[:index], degree, *parts[index:]])
            return 2, [merge_sources(replace(idiom, english=english), amount)]
    return None


@define_rule(Category.ADVERB, english={"too much"})
def _convert_emphatic_excess(cursor: Cursor) -> Rewrite:
    """el ta parse ku se pai dimás -> he looks like his father so much"""
    verb = cursor.find_previous(*VERBS)
    if verb is None or not is_in_class(verb, "resemblance_verb"):
        return None
    return 1, [replace(cursor[0], english="very well" if verb.english == "suit" else "so much")]


@define_rule(Category.VERB)
def _move_amount_before_long_object(cursor: Cursor) -> Rewrite:
    """gosta txeu di prézenti ki bu manda -> really like the gift that you sent"""
    if cursor[1].english != "a lot" or not is_in_class(cursor[0], "degree_verb"):
        return None
    start = 3 if cursor[2].lemma == "di" else 2
    end = cursor.skip(start, *OBJECT_PARTS)
    if not (end > start and cursor[end].lemma in ("di", "ki")) and not cursor[start].is_a(Category.QUESTION):
        return None
    verb = merge_sources(cursor[0], *cursor.list_words(2, start))
    return start, [convert_word(cursor[1], Category.ADVERB, "really", Feature.PREVERBAL), verb]


@define_rule(Category.DETERMINER, english={"more"})
def _convert_negated_more(cursor: Cursor) -> Rewrite:
    """ka ten más pon -> there isn't any more bread"""
    is_negated = any(word.is_a(Category.NEGATION) for word in cursor.list_clause_before())
    is_compared = any(word.english == "than" or word.lemma == "ki" for word in cursor.words_after)
    is_object = cursor[-1].is_a(Category.VERB) and cursor[1].is_a(Category.NOUN) and cursor[-2].lemma != "di"
    if not is_negated or not is_object or is_compared:
        return None
    noun = (
        cursor[1].add_features(Feature.MASS)
        if is_in_class(cursor[1], "material", "building_material") and not cursor[1].has(Feature.PLURAL)
        else cursor[1]
    )
    return 2, [replace(cursor[0], english="any more"), noun]


@define_rule(english={"more", "a little more"})
def _convert_longer(cursor: Cursor) -> Rewrite:
    """fika más un bokadinhu -> stay a little longer; fika más ténpu -> stay longer"""
    verb = cursor[-2] if cursor[-1].has(Feature.PLACE) else cursor[-1]
    if not is_in_class(verb, "lasting_verb"):
        return None
    end = 1 + (cursor[1].lemma == "tenpu")
    if end == 1 and (not cursor[0].is_a(Category.ADVERB) or cursor.find_previous(Category.NEGATION)):
        return None
    english = cursor[0].english.replace("more", "longer")
    return end, [convert_word(merge_sources(*cursor.list_words(0, end)), Category.ADVERB, english)]


@define_rule(Category.ADVERB, english={"more"})
def _postpose_anymore(cursor: Cursor) -> Rewrite:
    """N ka ta aguenta más es friu -> I can't stand this cold anymore"""
    end = skip_noun_phrase(cursor, 1)
    is_negated = any(word.is_a(Category.NEGATION) for word in cursor.list_words(-4, -1))
    is_object = cursor[1].is_a(Category.POSSESSIVE) or cursor[1].has(Feature.DEFINITE) or cursor[1].english == "this"
    is_exhausted = is_negated and cursor[-1].is_a(Category.NOUN) and cursor[-2].lemma == "ten"
    if is_exhausted and cursor[1].is_a(Category.BOUNDARY):
        return 1, [replace(cursor[0], english="anymore")]
    if not is_negated or not cursor[-1].is_a(Category.VERB, Category.OBJECT):
        return None
    if cursor[1].is_a(Category.PREPOSITION) and cursor[1].lemma not in ("di", "di ki", "ki"):
        is_amount = cursor[-1].english in ("pay", "spend", "give", "charge")
        return 1, [replace(cursor[0], english="any more" if is_amount else "anymore")]
    if not is_object or cursor[2].english in RECURRING_NOUNS:
        return None
    end = skip_noun_phrase(cursor, end + 1) if cursor[end].is_a(Category.CONJUNCTION) else end
    return (end, [*cursor.list_words(1, end), cursor[0]]) if cursor[end].is_a(Category.BOUNDARY) else None


@define_rule(english={"so much"})
def _convert_equal_amount(cursor: Cursor) -> Rewrite:
    """ganha tantu sima bo -> earn as much as you"""
    if cursor[1].lemma not in ("sima", "komu", "kantu"):
        return None
    category = Category.PREPOSITION if cursor[1].is_a(Category.PREPOSITION) else Category.SUBORDINATOR
    return 2, [replace(cursor[0], english="as much"), replace(cursor[1], category=category, english="as", lemma="")]


@define_rule(Category.DETERMINER, lemmas={"un"})
def _convert_such(cursor: Cursor) -> Rewrite:
    """un bóbra grandi asi -> such a big pumpkin"""
    is_described = cursor[1].is_a(Category.NOUN) and cursor[2].is_a(Category.ADJECTIVE)
    if not is_described or cursor[3].english != "like this" or not cursor.find_previous(Category.NEGATION):
        return None
    return 4, [convert_word(cursor[3], Category.FIXED, "such"), *cursor.list_words(0, 3)]


@define_rule(english={"most", "percent", "each one", "a lot"})
def _adjust_partitive(cursor: Cursor) -> Rewrite:
    """maioria di nha kolégas -> most of my colleagues; dés pur sentu di juru -> ten percent interest"""
    word, following = cursor[0], cursor[1]
    match word.english:
        case "most" if word.is_a(Category.DETERMINER) and following.is_a(Category.POSSESSIVE, Category.TONIC):
            return 1, [replace(word, english="most of")]
        case "percent" if following.lemma == "di" and cursor[2].english in ("interest", "discount", "battery", "tax"):
            return 3, [word, convert_word(cursor[2], Category.FIXED, cursor[2].english)]
        case "a lot" if (
            following.lemma == "di" and cursor[2].has(Feature.PLURAL) and cursor[-1].is_a(Category.BOUNDARY)
        ):
            return 1, [convert_word(word, Category.PRONOUN, "many", Feature.PLURAL)]
        case "each one" if is_in_class(cursor[-1], "money") or cursor[-1].is_a(Category.NUMBER):
            return 1, [convert_word(word, Category.ADVERB, "each")]
    return None


@define_rule(english={"a lot", "very", "so", "so many", "so much"})
def _convert_small_amount(cursor: Cursor) -> Rewrite:
    """mutu poku leti -> very little milk; tantu poku dia -> so few days"""
    if not cursor[1].is_a(Category.DETERMINER) or cursor[1].english != "few":
        return None
    degree = "so" if cursor[0].english.startswith("so") else "very"
    quantifier = merge_sources(cursor[0], cursor[1])
    if cursor[2].has(Feature.MASS):
        return 2, [convert_word(quantifier, Category.DETERMINER, f"{degree} little", Feature.QUANTIFIER)]
    return 2, [replace(cursor[1], english=f"{degree} few", source=quantifier.source)]


AMOUNT_RULES = (
    _convert_greater_amount,
    _merge_stacked_amounts,
    _convert_more_people,
    _convert_small_amount,
    _convert_insufficient_amount,
    _convert_leading_excess,
    _convert_quantifier_before_time,
    _grade_idiom,
    _convert_emphatic_excess,
    _move_amount_before_long_object,
    _convert_negated_more,
    _convert_longer,
    _postpose_anymore,
    _convert_equal_amount,
    _convert_such,
    _adjust_partitive,
)
