"""The context of a third-person pronoun as classifier features."""

from collections.abc import Sequence

from kriolu.engine.to_english.classifiers import ARGUMENT_CLASSIFIER
from kriolu.engine.to_english.nouns.antecedents import find_clause_subject, has_third_person_possessive, is_person
from kriolu.engine.to_english.nouns.noun_features import describe_chunk, find_predicate
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import list_classes
from kriolu.engine.to_english.words import PERSONAL_PRONOUNS, VERBS, Category, Feature

# Log odds, in tenths. Each threshold that a score exceeds is one feature.
SCORE_THRESHOLDS = range(0, 61, 10)


def list_argument_features(argument: Chunk) -> list[str]:
    """Describe the position that `argument` fills in its clause, without `argument` itself."""
    verb = main_verb = find_predicate(argument)
    while argument.is_subject and main_verb.after.is_a(*VERBS):
        main_verb = main_verb.after
    role = _describe_role(argument)
    complement = verb.after if argument.is_subject else argument.after
    has_second_object = not argument.is_subject and argument.next.is_a(Category.NOUN) and not argument.next.is_subject
    frame = f"{role} ditransitive" if has_second_object else role
    english, second_complement = verb.head.english, complement.after.head
    oblique_classes = list_classes(second_complement.english) if complement.is_a(Category.PREPOSITION) else ()
    return [
        frame,
        f"{frame} verb={english}",
        f"{frame} main_verb={main_verb.head.english} passive={main_verb.has(Feature.PASSIVE)}",
        f"{frame} lemma={main_verb.head.lemma}",
        f"{role} first_word={english.partition(' ')[0]}",
        f"{role} next={describe_chunk(complement)}",
        f"{role} complement={complement.head.english}",
        f"{role} second={second_complement.english}",
        f"{role} verb={english} next={describe_chunk(complement)}",
        f"{role} verb={english} complement={complement.head.english}",
        f"{role} verb={english} second={second_complement.english}",
        *(f"subject={argument.is_subject} verb_class={name}" for name in list_classes(main_verb.head.english)),
        *(f"subject={argument.is_subject} complement_class={name}" for name in list_classes(complement.head.english)),
        *(f"subject={argument.is_subject} oblique_class={name}" for name in oblique_classes),
    ]


def list_pronoun_features(pronoun: Chunk, rule_label: str, antecedents: Sequence[Chunk]) -> list[str]:
    verb, role = find_predicate(pronoun), _describe_role(pronoun)
    complement = verb.after if pronoun.is_subject else pronoun.after
    earlier = list(pronoun.iterate_backward())
    are_persons = {other.head.has(Feature.PERSON) for other in earlier if other.is_a(Category.NOUN, Category.NAME)}
    antecedent_kind = _describe_antecedent(antecedents[0]) if antecedents else "none"
    score_features = _list_score_features(pronoun)
    return [
        f"rule={rule_label}",
        f"rule={rule_label} role={role} antecedent={antecedent_kind}",
        f"role={role}",
        f"antecedent={antecedent_kind}",
        f"role={role} verb={verb.head.english}",
        f"role={role} lemma={verb.head.lemma}",
        f"role={role} next={describe_chunk(complement)}",
        f"role={role} complement={complement.head.english}",
        f"role={role} verb={verb.head.english} complement={complement.head.english}",
        f"role={role} second_complement={complement.after.head.english}",
        f"role={role} person_complement={complement.head.has(Feature.PERSON)} {complement.head.category}",
        f"role={role} previous={describe_chunk(pronoun.previous)}",
        f"role={role} command={not any(other.is_subject for other in earlier)}",
        f"subject={pronoun.is_subject} earlier_person={True in are_persons} earlier_thing={False in are_persons}",
        *score_features,
        *(f"subject={pronoun.is_subject} {feature}" for feature in score_features),
        *_list_chain_features(pronoun),
    ]


def _list_chain_features(pronoun: Chunk) -> list[str]:
    """Describe the nearest third-person pronoun on each side. The earlier one is already resolved."""
    features = []
    if later := next(filter(_is_singular_pronoun, pronoun.iterate_forward()), None):
        features.append(f"subject={pronoun.is_subject} later_subject={later.is_subject}")
        features += [f"later_{feature}" for feature in _list_score_features(later)]
    if earlier := next(filter(_is_singular_pronoun, pronoun.iterate_backward()), None):
        is_disjoint = not pronoun.is_subject and earlier is find_clause_subject(pronoun)
        feature = f"earlier_it={earlier.head.english == 'it'} disjoint={is_disjoint}"
        features += [feature, f"{feature} subject={pronoun.is_subject} earlier_subject={earlier.is_subject}"]
    return features


def _list_score_features(pronoun: Chunk) -> list[str]:
    """Return how strongly the position of `pronoun` selects a person or a thing, as threshold features."""
    scores = ARGUMENT_CLASSIFIER.score_labels(list_argument_features(pronoun))
    label, margin = max(scores, key=scores.__getitem__), abs(scores["person"] - scores["thing"])
    return [f"{label}>{threshold}" for threshold in SCORE_THRESHOLDS if margin > threshold]


def _is_singular_pronoun(chunk: Chunk) -> bool:
    return chunk.is_a(*PERSONAL_PRONOUNS) and chunk.head.english in ("he", "she", "it") and bool(chunk.head.source)


def _describe_role(argument: Chunk) -> str:
    if argument.is_subject:
        return "subject"
    return "object" if argument.before.is_a(*VERBS) else argument.before.head.english


def _describe_antecedent(antecedent: Chunk) -> str:
    kind = "person" if is_person(antecedent) else "owned" if has_third_person_possessive(antecedent) else "thing"
    form = "pronoun" if antecedent.is_a(*PERSONAL_PRONOUNS) else "subject" if antecedent.is_subject else "object"
    return f"{kind} {form}"
