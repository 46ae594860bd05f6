"""Result, concessive and elliptical clauses, and the nouns that head a free relative."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.spans import (
    is_bare_dynamic_verb,
    is_clause_start,
    lacks_subject,
    skip_noun_phrase,
    skip_verb_particles,
)
from kriolu.engine.to_english.word_classes import SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    COPULA,
    PREDICATE_STARTS,
    SPECIFIERS,
    VERBS,
    Category,
    Feature,
    Word,
)


@define_rule(Category.NOUN, english={"thing"})
def _convert_thing_relative(cursor: Cursor) -> Rewrite:
    """N ka skese kuza ki bu faze -> I didn't forget what you did"""
    is_free = cursor[-1].is_a(Category.VERB) and is_in_class(cursor[-1], "clause_embedding_verb")
    is_reported = cursor[skip_verb_particles(cursor, 3)].english in ("say", "tell", "do", "want")
    is_free |= is_reported and cursor[-1].is_a(Category.VERB, Category.PREPOSITION) and cursor[-1].english != "have"
    is_free |= cursor.index == 0 and cursor[skip_verb_particles(cursor, 3) + 1].lemma == "e"
    has_clause = cursor[1].is_a(Category.RELATIVE) and skip_noun_phrase(cursor, 2) > 2
    if not is_free or not has_clause or cursor[0].has(Feature.PLURAL):
        return None
    what = replace(convert_word(cursor[0], Category.QUESTION, "what", Feature.NOMINAL), lemma="kel ki")
    return 2, [merge_sources(what, cursor[1])]


@define_rule(Category.QUESTION, english={"where"})
def _convert_relative_where(cursor: Cursor) -> Rewrite:
    """ten un bar undi nu pode xinta? -> is there a bar where we can sit?"""
    previous = cursor[-1 - cursor[-1].is_a(Category.ADVERB)]
    has_antecedent = is_in_class(previous, "clause_place_noun") or previous.english == "address"
    has_antecedent |= (
        previous.is_a(Category.NOUN) and cursor[2].has(Feature.MODAL) and cursor[-2].lemma in ("un", "algun")
    )
    has_antecedent |= previous.is_a(Category.NOUN) and cursor.words[0].is_a(Category.QUESTION)
    has_antecedent |= previous.english.endswith(("cold", "hot", "rain"))
    if not has_antecedent or not cursor.has_question_mark or not cursor.find_previous(*VERBS):
        return None
    return 1, [convert_word(cursor[0], Category.SUBORDINATOR, "where")]


@define_rule(Category.RELATIVE)
def _convert_embedded_time_question(cursor: Cursor) -> Rewrite:
    """ka bu fla ningen ki dia ki N ta txiga -> don't tell anyone when I arrive"""
    has_noun = cursor[1].lemma in ("dia", "ora") and cursor[2].is_a(Category.RELATIVE)
    is_reported = any(word.english in ("tell", "ask", "know", "remember") for word in cursor.list_clause_before())
    if not has_noun or not is_reported:
        return None
    if cursor[1].lemma == "dia":
        return 3, [convert_word(merge_sources(*cursor.list_words(0, 3)), Category.QUESTION, "when")]
    return 1, [convert_word(cursor[0], Category.QUESTION, "what", Feature.QUANTIFIER, Feature.NOMINAL)]


@define_rule(Category.SUBORDINATOR, Category.BOUNDARY, english={"but", ","})
def _convert_negative_ellipsis(cursor: Cursor) -> Rewrite:
    """N ta kume pexi, (mas) karni nau -> I eat fish, (but) not meat"""
    *phrase, denial = cursor.list_words_until(1, Category.BOUNDARY) or [cursor[0]]
    is_fragment = bool(phrase) and not any(word.is_a(*VERBS, *CLAUSE_OPENERS, Category.CONJUNCTION) for word in phrase)
    if denial.lemma != "nau" or not is_fragment:
        return None
    has_nominal = any(word.is_a(Category.NOUN, Category.PRONOUN) for word in phrase)
    is_contrast = has_nominal and not cursor.has_question_mark and cursor.find_previous(*VERBS) is not None
    if cursor[0].english == "," and not is_contrast:
        return None
    return len(phrase) + 2, [cursor[0], replace(convert_word(denial, Category.FIXED, "not"), lemma=""), *phrase]


@define_rule(english={"even", "same"})
def _expand_concessive_adjective(cursor: Cursor) -> Rewrite:
    """mésmu duenti, N ta bai -> even though I am sick, I will go"""
    offset = 2 + (cursor[2].english == ",")
    subject, verb = cursor[offset], cursor[cursor.skip(offset + 1, Category.NEGATION)]
    if cursor.index > 0 or not cursor[1].is_a(Category.ADJECTIVE) or not subject.is_a(Category.SUBJECT):
        return None
    is_past = is_bare_dynamic_verb(verb) or verb.has(Feature.PAST)
    conjunction = convert_word(cursor[0], Category.SUBORDINATOR, "even though")
    return 1, [conjunction, replace(subject, source=""), COPULA.add_features(Feature.PAST) if is_past else COPULA]


@define_rule(Category.QUESTION, english={"why"})
def _convert_rhetorical_why(cursor: Cursor) -> Rewrite:
    """pamodi paga más? -> why pay more?"""
    verb = cursor[1]
    is_deliberate = is_in_class(verb, "clause_plan_verb", "clause_transitive_verb") or verb.english.startswith("pay")
    if cursor.index > 0 or not is_bare_dynamic_verb(verb) or not is_deliberate or "ki" in cursor[0].source.split():
        return None
    return 2, [convert_word(cursor[0], Category.FIXED, "why"), verb.add_features(Feature.IMPERATIVE)]


@define_rule(Category.QUESTION, english={"how"})
def _convert_name_question(cursor: Cursor) -> Rewrite:
    """modi ki txoma kel ómi ki ben? -> what is the name of the man who came?"""
    start = cursor.skip(1, Category.RELATIVE, Category.MARKER) + 1
    end = skip_noun_phrase(cursor, start)
    if cursor[start - 1].lemma != "txoma" or end == start or not cursor[end].is_a(Category.RELATIVE):
        return None
    question = convert_word(cursor[0], Category.FIXED, "what is the name of")
    head = cursor[start]
    if head.lemma == "algen":
        head = replace(convert_word(head, Category.NOUN, "person", Feature.PERSON, Feature.DEFINITE), lemma="")
    return start + 1, [merge_sources(question, *cursor.list_words(1, start)), head]


@define_rule(Category.QUESTION, lemmas={"kel ki"})
def _convert_identified_relative(cursor: Cursor) -> Rewrite:
    """kenha ki é kel ki sta la? -> who is the one who is there?"""
    question = cursor.find_previous(Category.QUESTION)
    if not cursor[-1].is_a(Category.COPULA) or question is None:
        return None
    if question.english != "who":
        is_identified = cursor[-2].is_a(Category.NOUN) and cursor[-3] is question
        return (
            (1, [convert_word(cursor[0], Category.PRONOUN, "that"), Word(Category.RELATIVE, "that", "ki")])
            if is_identified
            else None
        )
    return 1, [
        convert_word(cursor[0], Category.PRONOUN, "the one", Feature.PERSON),
        Word(Category.RELATIVE, "that", "ki"),
    ]


@define_rule(Category.COPULA, lemmas={"e"})
def _convert_exclusive_cleft(cursor: Cursor) -> Rewrite:
    """é so bo ki sabe -> only you know"""
    end = skip_noun_phrase(cursor, 2)
    is_person = cursor[end - 1].is_a(Category.TONIC, Category.NAME) or cursor[2].is_a(*SPECIFIERS)
    is_cleft = cursor[1].lemma == "so" and cursor[end].is_a(Category.RELATIVE) and cursor[-1].is_a(Category.BOUNDARY)
    if not is_cleft or not is_person or cursor[2].lemma == "un" or not cursor[end + 1].is_a(*PREDICATE_STARTS):
        return None
    only = replace(convert_word(merge_sources(cursor[1], cursor[0]), Category.FIXED, "only"), lemma="")
    return end + 1, [only, *cursor.list_words(2, end)]


@define_rule(Category.VERB, english={"forgive", "excuse"})
def _convert_apology_reason(cursor: Cursor) -> Rewrite:
    """diskulpa-m pamodi N txiga tardi -> I am sorry that I arrived late"""
    if not cursor[1].is_a(Category.OBJECT) or cursor[2].lemma != "pamodi" or cursor[3].english != "I":
        return None
    apology = merge_sources(convert_word(cursor[0], Category.PHRASE, "I am sorry"), cursor[1])
    return (2, [apology]) if cursor[-1].is_a(Category.BOUNDARY) else None


@define_rule(Category.PREPOSITION, english={"than", "more than", "less than"})
def _convert_comparative_clause(cursor: Cursor) -> Rewrite:
    """el ta papia más di ki el ta trabadja -> he talks more than he works"""
    end = skip_noun_phrase(cursor, 1)
    has_clause = end > 1 and cursor[end].is_a(Category.MARKER) and cursor.find_previous(*VERBS) is not None
    return (1, [convert_word(cursor[0], Category.SUBORDINATOR, cursor[0].english)]) if has_clause else None


@define_rule(Category.TONIC, english={"you"})
def _convert_generic_alone(cursor: Cursor) -> Rewrite:
    """vive bo so ka é fásil -> living alone is not easy"""
    is_evaluated = cursor[cursor.skip(2, Category.NEGATION)].lemma == "e"
    is_infinitive = is_bare_dynamic_verb(cursor.words[0]) and cursor[-1].is_a(Category.VERB, Category.NOUN)
    if cursor[1].lemma != "so" or not is_evaluated or not is_infinitive:
        return None
    return 2, [replace(convert_word(merge_sources(cursor[0], cursor[1]), Category.ADVERB, "alone"), lemma="")]


@define_rule(Category.PREPOSITION, english={"before", "until"})
def _insert_changing_subject(cursor: Cursor) -> Rewrite:
    """kume antis di fria -> eat before it gets cold"""
    is_change = cursor[1].english == "get" and is_in_class(
        cursor[cursor.skip(2, Category.DEGREE)], "clause_thing_state"
    )
    if not cursor[1].is_a(Category.VERB) or not (is_change or is_in_class(cursor[1], "clause_change_verb")):
        return None
    return 1, [
        convert_word(cursor[0], Category.SUBORDINATOR, cursor[0].english, Feature.IRREALIS),
        Word(Category.SUBJECT, "it"),
    ]


@define_rule(english={"as", "like", "badly"})
def _convert_immediate_sequence(cursor: Cursor) -> Rewrite:
    """sima txuba para, nu ta sai -> as soon as the rain stops, we will go out"""
    end = skip_noun_phrase(cursor, 1)
    is_punctual = cursor[end].english in ("stop", "arrive", "finish", "end", "leave", "wake up", "get home", "come in")
    main_clause = cursor.words_after[len(cursor.list_clause_after()) :]
    is_planned = cursor[1].is_a(Category.SUBJECT) and any(word.has(Feature.IMPERFECTIVE) for word in main_clause)
    is_planned &= not is_in_class(cursor[end], "clause_embedding_verb", "clause_reporting_word")
    is_punctual |= cursor[0].lemma == "mal" and sum(word.is_a(*VERBS) for word in cursor.words) > 1
    follows_command = is_bare_dynamic_verb(cursor.words[0]) and cursor[1].has(Feature.SECOND) and is_punctual
    if (
        (cursor.index > 0 and not follows_command)
        or end == 1
        or not (is_punctual or is_planned)
        or not is_bare_dynamic_verb(cursor[end])
    ):
        return None
    is_past = cursor[0].lemma == "mal" and not any(word.has(Feature.IMPERFECTIVE) for word in cursor.words)
    mood = [] if is_past else [Feature.IRREALIS]
    return 1, [replace(convert_word(cursor[0], Category.SUBORDINATOR, "as soon as", *mood), lemma="")]


@define_rule(Category.QUESTION, Category.PRONOUN, lemmas={"kel ki", "kenha ki"})
def _mark_subject_relative(cursor: Cursor) -> Rewrite:
    """kel ki bu fla é verdadi? -> is what you said true?; ken ki da ta resebe -> whoever gives receives"""
    if cursor[0].english == "whoever":
        is_subject = is_clause_start(cursor) and cursor[1].is_a(Category.VERB)
        is_subject &= cursor[cursor.skip(2, Category.ADVERB, Category.ADJECTIVE)].is_a(Category.MARKER)
    else:
        has_copula = any(word.is_a(Category.COPULA) for word in cursor.words_after[2:])
        is_subject = cursor.index == 0 and cursor.has_question_mark and has_copula
    return (
        (1, [replace(cursor[0], category=Category.PRONOUN, lemma=""), Word(Category.RELATIVE, "")])
        if is_subject
        else None
    )


@define_rule(Category.ADJECTIVE, english=SEMANTIC_CLASSES["clause_judging_adjective"])
def _link_judged_clause(cursor: Cursor) -> Rewrite:
    """ka é justu bu irman faze tudu -> it is not fair for your sister to do everything"""
    end = skip_noun_phrase(cursor, 1)
    is_judgment = cursor[-1].lemma in ("e", "parse") and lacks_subject(Cursor(cursor.words, cursor.index - 1))
    has_agent = cursor[end - 1].has(Feature.PERSON) and cursor[end - 1].is_a(Category.NOUN)
    if not is_judgment or not has_agent or not is_bare_dynamic_verb(cursor[end]):
        return None
    return 1, [cursor[0], Word(Category.PREPOSITION, "for", "pa")]


@define_rule(english={"when", "how much", "how long", "how"})
def _convert_free_choice(cursor: Cursor) -> Rewrite:
    """kume kantu bu kre -> eat as much as you want; fika kantu ténpu bu kre -> stay as long as you want"""
    start, governor = cursor.skip(1, Category.RELATIVE), cursor.find_previous(*VERBS)
    subject, verb, following = cursor.list_words(start, start + 3)
    is_free = subject.is_a(Category.SUBJECT) and verb.english in ("want", "need", "can")
    is_free &= following.is_a(Category.BOUNDARY) and not cursor[-1].is_a(Category.BOUNDARY)
    if not is_free or governor is None or is_in_class(governor, "clause_embedding_verb"):
        return None
    is_amount = cursor[0].source.lower().startswith(("kant", "tont")) and not cursor[-1].is_a(Category.NOUN)
    is_amount &= is_in_class(governor, "clause_consuming_verb")
    english = "as much as" if is_amount else {"how long": "as long as", "how": "however"}.get(cursor[0].english)
    return (start, [replace(convert_word(cursor[0], Category.SUBORDINATOR, english), lemma="")]) if english else None


SUBORDINATION_RULES = (
    _insert_changing_subject,
    _convert_immediate_sequence,
    _convert_generic_alone,
    _convert_comparative_clause,
    _convert_apology_reason,
    _convert_identified_relative,
    _convert_thing_relative,
    _convert_relative_where,
    _convert_embedded_time_question,
    _convert_negative_ellipsis,
    _expand_concessive_adjective,
    _convert_rhetorical_why,
    _convert_name_question,
    _convert_exclusive_cleft,
    _mark_subject_relative,
    _link_judged_clause,
    _convert_free_choice,
)
