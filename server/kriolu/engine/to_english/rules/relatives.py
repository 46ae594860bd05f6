"""Free relatives, embedded questions, and the uses of ki that are not an English relative pronoun."""

from dataclasses import replace
from itertools import pairwise

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.spans import (
    follows_embedding_verb,
    skip_noun_phrase,
    skip_verb_particles,
)
from kriolu.engine.to_english.word_classes import SEMANTIC_CLASSES, is_in_class
from kriolu.engine.to_english.words import (
    CLAUSE_OPENERS,
    PREDICATE_STARTS,
    VERBS,
    Category,
    Feature,
    Word,
)


@define_rule(Category.PHRASE, english={"thank you for everything"})
def _convert_thanked_relative(cursor: Cursor) -> Rewrite:
    """obrigadu pa tudu kel ki bu faze -> thank you for everything that you did"""
    if cursor[1].english == "someone":
        thanks = replace(cursor[0], english="thank you to")
        return 2, [thanks, convert_word(cursor[1], Category.PRONOUN, "everyone", Feature.PERSON)]
    is_free_relative = cursor[1].is_a(Category.QUESTION) and cursor[1].english == "what"
    return (2, [cursor[0], convert_word(cursor[1], Category.RELATIVE, "that")]) if is_free_relative else None


@define_rule(Category.PRONOUN, lemmas={"kel"})
def _convert_inanimate_relative(cursor: Cursor) -> Rewrite:
    """skese kel ki kontise -> forget what happened"""
    is_event = is_in_class(cursor[skip_verb_particles(cursor, 2)], "clause_event_verb")
    subject_end = skip_noun_phrase(cursor, 2)
    verb_index = skip_verb_particles(cursor, subject_end)
    is_agent = subject_end == 2 and cursor[verb_index + 1].is_a(Category.NOUN)
    is_event |= cursor[verb_index].english in ("say", "think", "do", "happen") and not is_agent
    is_event |= cursor[2].english == "have" and cursor[3].is_a(Category.BOUNDARY)
    if not cursor[1].is_a(Category.RELATIVE) or not (is_event or cursor[-1].lemma == "tudu"):
        return None
    what = replace(convert_word(cursor[0], Category.QUESTION, "what", Feature.NOMINAL), lemma="kel ki")
    return 2, [merge_sources(what, cursor[1])]


@define_rule(Category.QUESTION, english={"who"})
def _convert_free_who(cursor: Cursor) -> Rewrite:
    """da-l pa kenha ki meste -> give it to whoever needs it"""
    is_complement = cursor[-1].is_a(Category.VERB, Category.PREPOSITION) and cursor.find_previous(*VERBS) is not None
    is_complement |= cursor[-1].lemma == "so" and cursor[-2].is_a(Category.VERB)
    is_beneficiary = cursor[-1].lemma == "pa" and cursor[-2].is_a(Category.NOUN, Category.ADJECTIVE, Category.COPULA)
    is_beneficiary &= cursor[1].is_a(Category.RELATIVE) and cursor[2].is_a(*PREDICATE_STARTS)
    is_beneficiary &= not cursor[-2].is_a(Category.COPULA) or not cursor.has_question_mark
    verb_offset = skip_verb_particles(cursor, 2)
    is_subject = (cursor[-1].english == "," or (cursor.index == 1 and cursor[-1].is_a(Category.ADVERB))) and cursor[
        verb_offset
    ].is_a(Category.VERB)
    is_subject &= cursor[verb_offset + 1].is_a(Category.MARKER) and not cursor.has_question_mark
    if is_subject and cursor[1].is_a(Category.RELATIVE):
        return 2, [convert_word(cursor[0], Category.PRONOUN, "whoever"), replace(cursor[1], english="")]
    if not is_beneficiary and (not is_complement or follows_embedding_verb(cursor) or cursor.has_question_mark):
        return None
    return (1, [replace(cursor[0], english="whoever")]) if cursor[1].is_a(Category.RELATIVE) else None


@define_rule(Category.QUESTION, Category.PREPOSITION)
def _convert_free_where(cursor: Cursor) -> Rewrite:
    """N ta bai pa undi ki bu bai -> I will go wherever you go"""
    start = int(cursor[0].lemma in ("pa", "na"))
    if cursor[start].english != "where" or follows_embedding_verb(cursor) or cursor.has_question_mark:
        return None
    end = cursor.skip(start + 1, Category.RELATIVE)
    is_unmarked = cursor[end].is_a(Category.SUBJECT) and cursor[end + 1].english in ("go", "want", "pass", "arrive")
    is_general = any(word.has(Feature.IMPERFECTIVE, Feature.MODAL) for word in cursor.words)
    is_general |= cursor.index == 0 and cursor[end + 2].english == ","
    if not is_unmarked or not is_general or cursor[end + 1].has(Feature.PAST) or cursor[-1].is_a(Category.NOUN):
        return None
    return end, [convert_word(cursor[start], Category.SUBORDINATOR, "wherever", Feature.IRREALIS)]


@define_rule(Category.PREPOSITION, lemmas={"pa"})
def _convert_relative_beneficiary(cursor: Cursor) -> Rewrite:
    """ómi ki N ta trabadja pa el sta li -> the man that I work for is here"""
    start = -len(cursor.list_clause_before())
    is_relative = cursor[start - 1].is_a(Category.RELATIVE) and cursor[start].is_a(Category.SUBJECT)
    if not is_relative or cursor[1].english != "he":
        return None
    if not cursor[start - 2].has(Feature.PERSON) or not is_in_class(cursor[-1], "clause_service_verb"):
        lacks_main_verb = not any(word.is_a(*VERBS) for word in cursor.words_before[:start])
        is_beneficiary = lacks_main_verb and cursor[2].is_a(Category.COPULA) and cursor[2].lemma != "ser"
        beneficiary = convert_word(merge_sources(cursor[0], cursor[1]), Category.ADVERB, "for him")
        return (2, [replace(beneficiary, lemma="")]) if is_beneficiary else None
    return 2, [replace(convert_word(merge_sources(cursor[0], cursor[1]), Category.ADVERB, "for"), lemma="")]


@define_rule(Category.TONIC, english={"they"})
def _drop_plural_resumptive(cursor: Cursor) -> Rewrite:
    """kes amigu ki el ta anda ku es -> the friends that he walks with"""
    clause = cursor.list_clause_before()
    start = -len(clause)
    is_relative = cursor[start - 1].is_a(Category.RELATIVE) and cursor[start].is_a(Category.SUBJECT)
    has_plural_antecedent = any(word.has(Feature.PLURAL) for word in cursor.list_words(start - 4, start - 1))
    is_oblique = cursor[-1].lemma.rpartition(" ")[2] in ("ku", "na", "di") or cursor[-1].english.endswith(" with")
    is_single_clause = sum(word.is_a(*VERBS) and not word.has(Feature.MODAL) for word in clause) == 1
    is_resumptive = is_relative and has_plural_antecedent and is_oblique and is_single_clause
    return (1, [convert_word(cursor[0], Category.FIXED, "")]) if is_resumptive else None


@define_rule(Category.VERB, english=SEMANTIC_CLASSES["clause_embedding_verb"])
def _front_embedded_question_word(cursor: Cursor) -> Rewrite:
    """bai odja é kenha -> go see who it is; sabe es bolsa é di kenha -> know whose this bag is"""
    start = 1 + cursor[1].is_a(Category.OBJECT)
    end = skip_noun_phrase(cursor, start)
    copula, question, following = cursor.list_words(end, end + 3)
    if not (copula.is_a(Category.COPULA) and question.is_a(Category.QUESTION) and following.is_a(Category.BOUNDARY)):
        return None
    return end + 2, [*cursor.list_words(0, start), question, *cursor.list_words(start, end + 1)]


@define_rule(Category.PREPOSITION, lemmas={"ku"})
def _convert_barlavento_relative(cursor: Cursor) -> Rewrite:
    """terren k vovô txá -> the land that Grandpa left; N ka sabê k dia k ... -> I don't know what day ..."""
    end = skip_noun_phrase(cursor, 1)
    if cursor[0].source.lower() != "k" or end == 1:
        return None
    if cursor[-1].english in ("know", "ask") and cursor[1].is_a(Category.NOUN) and cursor[end].is_a(Category.RELATIVE):
        what = convert_word(cursor[0], Category.QUESTION, "what", Feature.QUANTIFIER, Feature.NOMINAL)
        return 1, [replace(what, lemma="ki")]
    verb_offset = skip_verb_particles(cursor, end)
    has_gap = cursor[verb_offset].is_a(Category.VERB) and cursor[verb_offset + 1].is_a(Category.BOUNDARY)
    is_relative = cursor[-1].is_a(Category.NOUN) and cursor.find_previous(*VERBS, Category.QUESTION) is not None
    relative = replace(convert_word(cursor[0], Category.RELATIVE, "that"), lemma="ki")
    return (1, [relative]) if has_gap and is_relative else None


@define_rule(Category.QUESTION, lemmas={"kel ki"})
def _convert_agent_relative(cursor: Cursor) -> Rewrite:
    """kel ki txiga purmeru ta ganha -> whoever arrives first wins; kel ki sta li é nha pai -> the one who is here"""
    verb = cursor[skip_verb_particles(cursor, cursor.skip(1, Category.ADVERB))]
    if cursor.index == 0 and is_in_class(verb, "clause_agent_verb") and cursor[2].lemma != "onti":
        return 1, [convert_word(cursor[0], Category.PRONOUN, "whoever"), Word(Category.RELATIVE, "")]
    copula, specifier, noun = Cursor(cursor.words, len(cursor.words) - 1).list_words(-3, 0)
    is_identified = cursor.index == 0 and "e" in (copula.lemma, specifier.lemma) and noun.has(Feature.PERSON)
    is_identified &= specifier.lemma != "un"
    is_identified |= cursor.index == 0 and is_in_class(verb, "clause_agent_verb")
    if not verb.is_a(*VERBS) or not (is_identified or cursor[-1].source == "ser"):
        return None
    return 1, [
        convert_word(cursor[0], Category.PRONOUN, "the one", Feature.PERSON),
        Word(Category.RELATIVE, "that", "ki"),
    ]


@define_rule(english={"only", "first", "last", "few", "little"})
def _convert_ranked_antecedent(cursor: Cursor) -> Rewrite:
    """úniku ki ka ben -> the only one that didn't come"""
    is_subject = cursor[1].is_a(Category.RELATIVE) and cursor[0].lemma != "so"
    is_subject &= cursor[-1].is_a(Category.BOUNDARY, Category.CONJUNCTION) or cursor[-1].english == "always"
    if not is_subject and not (
        cursor[0].lemma == "uniku" and cursor[-1].lemma == "e" and cursor[1].lemma in ("na", "di")
    ):
        return None
    english = "the little" if cursor[0].lemma == "poku" else f"the {cursor[0].english} one"
    return 1, [replace(convert_word(cursor[0], Category.PRONOUN, english), lemma="")]


@define_rule(Category.RELATIVE)
def _drop_resumptive_object(cursor: Cursor) -> Rewrite:
    """rapas ki bu odja-l -> the boy that you saw; mininu ki N da-l livru -> the child that I gave the book to"""
    verb_offset = skip_verb_particles(cursor, 2)
    pronoun = cursor[verb_offset + 1]
    has_antecedent = cursor[-1].is_a(Category.NOUN) and cursor[-1].has(Feature.PERSON) and cursor[-2].lemma != "tantu"
    is_resumptive = pronoun.is_a(Category.OBJECT) and pronoun.english == (
        "they" if cursor[-1].has(Feature.PLURAL) else "he"
    )
    if not has_antecedent or not cursor[1].is_a(Category.SUBJECT) or not is_resumptive:
        return None
    if any(word.english in ("tell", "say", "promise") for word in cursor.list_clause_before()):
        return None
    end = skip_noun_phrase(cursor, verb_offset + 2)
    theme = cursor.list_words(verb_offset + 2, end)
    if theme and cursor[verb_offset].english not in ("give", "send", "lend", "sell", "show"):
        return None
    return end, [*cursor.list_words(0, verb_offset + 1), *theme, *([Word(Category.ADVERB, "to")] if theme else [])]


@define_rule(Category.PREPOSITION, lemmas={"ku", "pa"})
def _convert_infinitive_relative(cursor: Cursor) -> Rewrite:
    """N ka ten ku kenha papia -> I don't have anyone to talk with"""
    start = cursor.skip(2, Category.RELATIVE)
    if cursor[-1].english != "have" or cursor[1].english != "who" or not cursor[start].is_a(Category.VERB):
        return None
    predicate = cursor.list_words_until(start, *CLAUSE_OPENERS)
    return start + len(predicate), [
        convert_word(cursor[1], Category.PRONOUN, "anyone"),
        Word(Category.PREPOSITION, "for", "pa"),
        *predicate,
        convert_word(cursor[0], Category.FIXED, cursor[0].english),
    ]


@define_rule(Category.QUESTION, english={"what"})
def _convert_meal_question(cursor: Cursor) -> Rewrite:
    """kuzé ki bu djanta? -> what did you eat for dinner?"""
    end = cursor.skip(1, Category.RELATIVE, Category.SUBJECT, Category.MARKER)
    end += cursor[end].english in ("want", "go")
    if cursor[end].english not in ("have dinner", "have lunch", "have breakfast"):
        return None
    meal = Word(Category.FIXED, cursor[end].english.replace("have", "for"))
    return end + 1, [*cursor.list_words(0, end), replace(cursor[end], english="eat"), meal]


@define_rule(Category.VERB, english={"give", "send", "lend", "sell"})
def _strand_recipient_preposition(cursor: Cursor) -> Rewrite:
    """ómi ki bu bende karu -> the man that you sold the car to"""
    is_relative = cursor[-1].is_a(Category.SUBJECT) and cursor[-2].is_a(Category.RELATIVE)
    has_recipient_gap = is_relative and cursor[-3].is_a(Category.NOUN) and cursor[-3].has(Feature.PERSON)
    has_recipient_gap |= is_relative and cursor.index == 3 and cursor[-3].english == "who"
    end = skip_noun_phrase(cursor, 1)
    has_theme = cursor[end - 1].is_a(Category.NOUN) and not cursor[end - 1].has(Feature.PERSON, Feature.TIME)
    if not has_recipient_gap or not has_theme or cursor[end].is_a(Category.PREPOSITION):
        return None
    return end, [*cursor.list_words(0, end), Word(Category.ADVERB, "to")]


@define_rule(Category.TONIC, english={"he"})
def _drop_infinitive_resumptive(cursor: Cursor) -> Rewrite:
    """N ka ten ningen pa N papia ku el -> I don't have anyone to talk with"""
    has_antecedent = any(
        word.english in ("nobody", "someone", "anyone") and link.lemma in ("pa", "li", "la")
        for word, link in pairwise(cursor.words_before)
    )
    has_antecedent &= any(word.lemma == "pa" for word in cursor.words_before) and cursor.words[0].english != "he"
    is_resumptive = (
        has_antecedent and cursor[-1].english.endswith(("with", " to")) and cursor[1].is_a(Category.BOUNDARY)
    )
    return (1, [convert_word(cursor[0], Category.FIXED, "")]) if is_resumptive else None


@define_rule(english={"whoever", "who"})
def _convert_existential_who(cursor: Cursor) -> Rewrite:
    """ka ten kenha ki ta djuda-m -> there is nobody who helps me"""
    end = cursor.skip(1, Category.RELATIVE)
    if cursor[-1].english != "have" or not cursor[end].is_a(*PREDICATE_STARTS):
        return None
    if cursor[-2].is_a(Category.NEGATION):
        antecedent = convert_word(cursor[0], Category.PRONOUN, "nobody", Feature.PERSON, Feature.NEGATIVE)
    else:
        antecedent = convert_word(cursor[0], Category.NOUN, "person", Feature.PERSON, Feature.PLURAL)
    return end, [replace(antecedent, lemma=""), Word(Category.RELATIVE, "that", "ki")]


@define_rule(Category.RELATIVE)
def _convert_place_relative(cursor: Cursor) -> Rewrite:
    """un kau ki ningen ka konxe-m -> a place where nobody knows me; loja ki N ta kunpra pon -> the store where"""
    if not is_in_class(cursor[-1], "clause_place_noun") or cursor[-2].is_a(Category.QUESTION):
        return None
    subject_end = skip_noun_phrase(cursor, 1)
    verb_offset = skip_verb_particles(cursor, subject_end)
    verb, following = cursor[verb_offset], cursor[verb_offset + 1]
    has_object = following.is_a(Category.OBJECT) and verb.english in ("know", "see", "meet", "find", "bother")
    has_object |= (
        following.is_a(Category.NOUN, Category.POSSESSIVE)
        and verb.english in ("buy", "eat", "drink", "leave", "put", "spend")
        and not following.has(Feature.TIME)
    )
    has_resumptive = any(word.is_a(Category.TONIC) for word in cursor.list_clause_after())
    if subject_end == 1 or has_resumptive or not (has_object or is_in_class(verb, "clause_located_verb")):
        return None
    category = Category.SUBORDINATOR if cursor.find_previous(*VERBS) else Category.QUESTION
    return 1, [convert_word(cursor[0], category, "where")]


RELATIVE_RULES = (
    _strand_recipient_preposition,
    _drop_infinitive_resumptive,
    _convert_meal_question,
    _convert_infinitive_relative,
    _convert_agent_relative,
    _convert_ranked_antecedent,
    _convert_barlavento_relative,
    _convert_thanked_relative,
    _convert_inanimate_relative,
    _convert_existential_who,
    _convert_free_who,
    _convert_free_where,
    _convert_place_relative,
    _drop_plural_resumptive,
    _convert_relative_beneficiary,
    _drop_resumptive_object,
    _front_embedded_question_word,
)
