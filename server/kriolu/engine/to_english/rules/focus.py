"""The focus adverbs even, only, also and all."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.nouns.pronouns import is_same_person
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.spans import (
    is_clause_start,
    skip_noun_phrase,
    skip_verb_particles,
)
from kriolu.engine.to_english.word_classes import (
    CHAINING_VERBS,
    RECURRING_NOUNS,
    SEMANTIC_CLASSES,
    is_in_class,
)
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    OBJECT_PARTS,
    PREDICATE_STARTS,
    VERBS,
    Category,
    Feature,
    Word,
)
from kriolu.text import fold_text

NEGATIVE_POLARITY_FORMS = {"nothing": "anything", "nobody": "anyone"}


@define_rule(english={"nor"})
def _convert_initial_not_even(cursor: Cursor) -> Rewrite:
    """nen N ka odja-l -> I didn't even see him; nen agu N ka bebe -> I didn't even drink water"""
    follows_topic = cursor[-1].is_a(Category.TONIC) and is_same_person(cursor[-1], cursor[1])
    follows_topic |= cursor[-1].english == "still" or not (
        cursor.find_previous(*VERBS) or cursor[1].is_a(Category.SUBJECT)
    )
    if not (is_clause_start(cursor) or follows_topic) or sum(word.english == "nor" for word in cursor.words) > 1:
        return None
    end = (
        cursor.skip(2, *OBJECT_PARTS)
        if cursor[1].is_a(Category.VERB, Category.PHRASE, Category.PREPOSITION)
        else skip_noun_phrase(cursor, 1)
    )
    has_topic = end > 1 and cursor[end].is_a(Category.SUBJECT)
    verb_offset = skip_verb_particles(cursor, end + has_topic)
    if end == 1 or not cursor[end + has_topic].is_a(Category.NEGATION) or not cursor[verb_offset].is_a(*VERBS):
        return None
    even = convert_word(cursor[0], Category.ADVERB, "even")
    if cursor[1].is_a(Category.SUBJECT) or (cursor[-1].english == "that" and cursor[1].is_a(Category.TONIC)):
        return verb_offset, [*cursor.list_words(1, verb_offset), even]
    if not has_topic:
        return 1, [even]
    if is_same_person(cursor[1], cursor[end]):
        return end, [even]
    verb_end = cursor.skip(verb_offset, *VERBS, Category.OBJECT)
    verbs = cursor.list_words(verb_offset, verb_end)
    return verb_end, [*cursor.list_words(end, verb_offset), even, *verbs, *cursor.list_words(1, end)]


@define_rule(english={"nor"})
def _convert_preverbal_not_even(cursor: Cursor) -> Rewrite:
    """el nen liga -> he didn't even call"""
    verb_offset = skip_verb_particles(cursor, 1)
    follows_subject = cursor[-1].is_a(Category.SUBJECT, Category.TONIC, Category.NOUN, Category.NAME)
    is_only_negation = cursor[1].is_a(Category.NEGATION) and not cursor.find_previous(Category.NEGATION)
    follows_subject |= cursor[-1].english in (",", "that") and cursor[1].is_a(Category.NEGATION)
    is_first_verb = not any(word.is_a(*VERBS) for word in cursor.list_clause_before())
    if not (is_only_negation or (follows_subject and is_first_verb)) or not cursor[verb_offset].is_a(*VERBS):
        return None
    markers = [word for word in cursor.list_words(1, verb_offset) if word.is_a(Category.MARKER)]
    return verb_offset, [
        Word(Category.NEGATION, "not", "ka"),
        *markers,
        convert_word(cursor[0], Category.ADVERB, "even"),
    ]


@define_rule(Category.COPULA, Category.MARKER, lemmas={"ta", "sta"})
def _convert_marked_not_even(cursor: Cursor) -> Rewrite:
    """es ka ta nen obi-bu -> they don't even hear you; "ta" before "nen" may be tagged as a copula"""
    has_verb = cursor[1].english == "nor" and cursor[2].is_a(Category.VERB)
    if not has_verb or not cursor[-1].is_a(Category.NEGATION) or cursor[0].source.lower() != "ta":
        return None
    marker = replace(convert_word(cursor[0], Category.MARKER, "", Feature.IMPERFECTIVE), lemma="ta")
    return 2, [marker, convert_word(cursor[1], Category.ADVERB, "even")]


@define_rule(Category.VERB)
def _move_complement_focus(cursor: Cursor) -> Rewrite:
    """N kre so durmi -> I just want to sleep; N ka kre nen odja-l -> I don't even want to see him"""
    verb, particle = cursor[0], cursor[1]
    if not cursor[2].is_a(Category.VERB) or not (verb.english in CHAINING_VERBS or verb.lemma == "konsigi"):
        return None
    english = {"so": "just", "nen": "even"}.get(particle.lemma)
    if english is None or verb.english in ("go", "come", "leave"):
        return None
    adverb = convert_word(particle, Category.ADVERB, english, *([Feature.PREVERBAL] if english == "just" else []))
    if verb.lemma == "konsigi":
        return 2, [replace(verb, english="manage"), replace(adverb, features=frozenset())]
    return None if verb.has(Feature.MODAL) and english == "just" else (2, [adverb, verb])


@define_rule(english={"until"})
def _convert_scalar_until(cursor: Cursor) -> Rewrite:
    """até nha mai ri -> even my mother laughed; el até txora -> he even cried"""
    if fold_text(cursor[0].source) not in ("ate", "te") and not (cursor.index == 0 and cursor.has_final_mark):
        return None
    even = convert_word(cursor[0], Category.ADVERB, "even", Feature.PREVERBAL)
    is_first_verb = not any(word.is_a(*VERBS) for word in cursor.list_clause_before())
    follows_subject = cursor[-1].is_a(Category.SUBJECT, Category.TONIC, Category.NOUN, Category.NAME)
    if follows_subject and is_first_verb and cursor[1].is_a(*PREDICATE_STARTS):
        return 1, [even]
    end = skip_noun_phrase(cursor, 1)
    is_time = any(
        word.has(Feature.TIME) or word.is_a(Category.NUMBER) or word.english in RECURRING_NOUNS
        for word in cursor.list_words(1, end)
    )
    has_topic = cursor[1].is_a(Category.TONIC) and is_same_person(cursor[1], cursor[end])
    has_main_clause = any(
        word.is_a(Category.SUBJECT) or word.english == "," for word in cursor.words_after[end - 1 + has_topic :]
    )
    if not is_clause_start(cursor) or end == 1 or is_time or has_main_clause:
        return None
    if not cursor[end + has_topic].is_a(*PREDICATE_STARTS):
        return None
    return (2, [cursor[1], even]) if cursor[1].is_a(Category.SUBJECT) else (1, [replace(even, features=frozenset())])


@define_rule(Category.ADVERB, english={"also"})
def _move_negated_also(cursor: Cursor) -> Rewrite:
    """mi tanbê N ka sabe -> I don't know either"""
    clause = cursor.list_words_until(1, *CLAUSE_OPENERS, Category.CONJUNCTION)
    is_negated = cursor[1 + cursor[1].is_a(Category.SUBJECT)].is_a(Category.NEGATION)
    if not is_negated or not cursor[len(clause) + 1].is_a(Category.BOUNDARY):
        return None
    return len(clause) + 1, [*clause, convert_word(cursor[0], Category.ADVERB, "either")]


@define_rule(Category.VERB, english=SEMANTIC_CLASSES["clause_intransitive_verb"] | {"fit", "rot", "melt", "burst"})
def _move_floating_quantifier(cursor: Cursor) -> Rewrite:
    """es bai tudu (djuntu) -> they all went (together)"""
    verb, word, following = cursor.list_words(0, 3)
    is_group = any(each.has(Feature.PLURAL) or each.english.endswith("people") for each in cursor.list_clause_before())
    is_group |= verb.has(Feature.IMPERATIVE) and verb.lemma != "fla"
    is_floating = word.english in ("everything", "all together")
    is_floating |= word.english == "all" and is_in_class(following, "destination")
    if not is_floating or not is_group or following.is_a(Category.RELATIVE, Category.QUESTION):
        return None
    together = [Word(Category.ADVERB, "together")] if word.english == "all together" else []
    return 2, [convert_word(word, Category.ADVERB, "all", Feature.PREVERBAL), verb, *together]


@define_rule(english={"nor"})
def _convert_clausal_nor(cursor: Cursor) -> Rewrite:
    """N ka kume nen N ka bebe -> I didn't eat and I didn't drink"""
    follows_negation = any(word.is_a(Category.NEGATION) for word in cursor.list_clause_before())
    if not follows_negation or {cursor[1].category, cursor[2].category} != {Category.SUBJECT, Category.NEGATION}:
        return None
    return 1, [replace(cursor[0], english="and", lemma="y")]


@define_rule(Category.VERB)
def _move_object_not_even(cursor: Cursor) -> Rewrite:
    """N ka ten nen pon -> I don't even have bread"""
    end = 1 + cursor[1].is_a(Category.OBJECT)
    is_negated = cursor[-1 - cursor[-1].is_a(Category.MARKER)].is_a(Category.NEGATION)
    has_subject = any(word.is_a(Category.SUBJECT, Category.NOUN) for word in cursor.list_clause_before())
    has_object = cursor[end + 1].is_a(Category.NOUN, Category.POSSESSIVE, Category.PHRASE, Category.NAME)
    has_object |= cursor[end + 1].is_a(Category.COMPLEMENTIZER, Category.QUESTION, Category.SUBORDINATOR)
    has_object |= end == 1 and cursor[end + 1].lemma == "na"
    is_only_nor = cursor[end].english == "nor" and sum(word.english == "nor" for word in cursor.words) == 1
    if not (is_only_nor and is_negated and has_subject and has_object):
        return None
    return end + 1, [convert_word(cursor[end], Category.ADVERB, "even"), *cursor.list_words(0, end)]


@define_rule(english={"nor", "until"})
def _convert_scalar_afterthought(cursor: Cursor) -> Rewrite:
    """ningen ka ben, nen Maria -> nobody came, not even Maria; ka ten ténpu nen pa kume -> no time even to eat"""
    is_negative = cursor[0].english == "nor"
    if sum(word.english == cursor[0].english for word in cursor.words) > 1:
        return None
    if is_negative and cursor[1].lemma == "pa" and cursor[2].is_a(Category.VERB) and cursor[-1].is_a(Category.NOUN):
        return 1, [convert_word(cursor[0], Category.ADVERB, "even")]
    is_negated = any(word.is_a(Category.NEGATION) for word in cursor.words_before)
    if is_negative and is_negated and cursor[1].english == "once":
        return 1, [convert_word(cursor[0], Category.ADVERB, "not even" if cursor[-1].english == "," else "even")]
    if is_negative and is_negated and cursor[1].is_a(Category.PREPOSITION, Category.SUBORDINATOR):
        if cursor[-1].english == ",":
            return 1, [convert_word(cursor[0], Category.ADVERB, "not even")]
        if cursor[-1].is_a(Category.NOUN) and not any(word.is_a(Category.PREPOSITION) for word in cursor.words_before):
            return 1, [convert_word(cursor[0], Category.ADVERB, "even")]
    end = skip_noun_phrase(cursor, 1)
    if cursor[-1].english != "," or end == 1 or not cursor[end].is_a(Category.BOUNDARY):
        return None
    if not any(word.lemma.startswith(("tudu", "ningen", "nada")) for word in cursor.words_before):
        return None
    is_time = cursor[end - 1].has(Feature.TIME) or cursor[end - 1].english in RECURRING_NOUNS
    return None if is_time else (1, [convert_word(cursor[0], Category.ADVERB, "not even" if is_negative else "even")])


@define_rule(english={"nor"})
def _convert_not_always(cursor: Cursor) -> Rewrite:
    """nen sénpri N ta bai -> I don't always go"""
    end = skip_noun_phrase(cursor, 2)
    if cursor[1].english != "always" or not cursor[end].is_a(*PREDICATE_STARTS):
        return None
    negation = [] if cursor[end].is_a(Category.NEGATION) else [convert_word(cursor[0], Category.NEGATION, "not")]
    verb_offset = skip_verb_particles(cursor, end)
    return verb_offset, [*cursor.list_words(2, end), *negation, *cursor.list_words(end, verb_offset), cursor[1]]


@define_rule(Category.MARKER)
def _convert_cessation(cursor: Cursor) -> Rewrite:
    """dja el ka ta ben más -> he doesn't come anymore; dja ningen ka ta ben -> nobody comes anymore"""
    is_negated = cursor[1 + cursor[1].is_a(Category.SUBJECT)].is_a(Category.NEGATION)
    clause = cursor.list_words_until(1, *CLAUSE_OPENERS)
    has_anymore = any(word.english == "more" and word.is_a(Category.ADVERB) for word in clause)
    if not cursor[0].has(Feature.PERFECT):
        return None
    if cursor[1].english == "nobody" and cursor[3].has(Feature.IMPERFECTIVE, Feature.STATIVE) and not has_anymore:
        return 1 + len(clause), [*clause, convert_word(cursor[0], Category.ADVERB, "anymore")]
    return (1, []) if is_negated and has_anymore else None


@define_rule(
    Category.VERB,
    english={"spoil", "go bad", "rot", "melt", "break", "get lost", "go", "finish", "run out", "burn", "spill"},
)
def _move_mass_quantifier(cursor: Cursor) -> Rewrite:
    """pexi straga tudu -> the fish all spoiled"""
    subject = cursor[-1 - cursor[-1].is_a(Category.MARKER)]
    if subject.is_a(Category.VERB) and cursor[-3].is_a(Category.RELATIVE) and cursor[-4].is_a(Category.NOUN):
        subject = cursor[-4]
    is_mass = is_in_class(subject, "food", "money", "clause_supply_noun") or is_in_class(subject, "clause_earning_verb")
    if (
        cursor[1].english not in ("all", "everything")
        or not is_mass
        or cursor[2].is_a(*OBJECT_PARTS, Category.RELATIVE)
    ):
        return None
    return 2, [convert_word(cursor[1], Category.ADVERB, "all", Feature.PREVERBAL), cursor[0]]


@define_rule(Category.ADVERB, Category.NEGATION, english={"almost", "not"})
def _convert_near_negation(cursor: Cursor) -> Rewrite:
    """kuazi bu ka kume nada, bu ka kume kuazi nada -> you hardly ate anything; kuazi ka txobe -> it hardly rained"""
    clause = [cursor[0], *cursor.list_words_until(1, *CLAUSE_OPENERS, Category.CONJUNCTION)]
    start = cursor.skip(1, Category.SUBJECT) if cursor[0].is_a(Category.ADVERB) else 0
    end = next((index + 1 for index, word in enumerate(clause) if word.english in NEGATIVE_POLARITY_FORMS), len(clause))
    clause = clause[:end]
    almost = next((word for word in (cursor[0], *clause[-2:-1]) if word.english == "almost"), None)
    pronoun = NEGATIVE_POLARITY_FORMS.get(clause[-1].english)
    verb_offset = skip_verb_particles(cursor, start)
    verb = cursor[verb_offset]
    is_habit = cursor[verb_offset - 1].has(Feature.IMPERFECTIVE) and verb.english != "believe"
    is_graded = start > 0 and ((is_habit and start > 1) or is_in_class(verb, "clause_graded_verb"))
    if (
        not almost
        or not cursor[start].is_a(Category.NEGATION)
        or not verb.is_a(Category.VERB)
        or verb.english == "be left"
        or not (pronoun or is_graded)
    ):
        return None
    hardly = convert_word(merge_sources(almost, cursor[start]), Category.ADVERB, "hardly", Feature.PREVERBAL)
    predicate = [word for word in clause[verb_offset:] if word is not almost]
    if pronoun:
        english = "at all" if pronoun == "anything" and verb.english in ("sleep", "rest", "rain") else pronoun
        predicate[-1] = replace(convert_word(clause[-1], Category.PRONOUN, english), lemma="")
    return len(clause), [*clause[1:start], *clause[start + 1 : verb_offset], hardly, *predicate]


@define_rule(english={"nor"})
def _convert_partial_negation(cursor: Cursor) -> Rewrite:
    """nen tudu ki ta brilha -> not everything that shines"""
    if not is_clause_start(cursor) or not cursor[1].english.startswith("every"):
        return None
    return 2, [merge_sources(replace(cursor[1], english=f"not {cursor[1].english}"), cursor[0])]


FOCUS_RULES = (
    _convert_near_negation,
    _convert_scalar_afterthought,
    _convert_partial_negation,
    _convert_not_always,
    _convert_cessation,
    _convert_clausal_nor,
    _move_object_not_even,
    _convert_initial_not_even,
    _convert_preverbal_not_even,
    _convert_marked_not_even,
    _move_complement_focus,
    _convert_scalar_until,
    _move_negated_also,
)
FLOATING_QUANTIFIER_RULES = (_move_floating_quantifier, _move_mass_quantifier)
