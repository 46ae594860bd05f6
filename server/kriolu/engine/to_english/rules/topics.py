"""Phrases that Kriolu puts before the clause as its topic, and English inside it."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.spans import lacks_subject, skip_noun_phrase, skip_verb_particles
from kriolu.engine.to_english.word_classes import RECURRING_NOUNS, is_in_class
from kriolu.engine.to_english.words import Category, Feature


@define_rule(Category.NOUN, Category.DETERMINER, Category.POSSESSIVE, Category.PRONOUN)
def _convert_topicalized_cleft(cursor: Cursor) -> Rewrite:
    """es bolu é nha mai ki faze -> my mother made this cake"""
    if cursor.index > 0:
        return None
    topic_end = skip_noun_phrase(cursor, 0)
    end = skip_noun_phrase(cursor, topic_end + 1)
    topic, agent = cursor.list_words(0, topic_end), cursor.list_words(topic_end + 1, end)
    if cursor[topic_end].lemma not in ("e", "foi") or not agent or not cursor[end].is_a(Category.RELATIVE):
        return None
    is_agent = agent[-1].is_a(Category.TONIC, Category.NAME) or (
        agent[0].is_a(Category.POSSESSIVE) and agent[-1].has(Feature.PERSON)
    )
    is_thing = any(word.is_a(Category.NOUN) and word.english not in RECURRING_NOUNS for word in topic) and not any(
        word.has(Feature.PERSON) for word in topic
    )
    verb_end = skip_verb_particles(cursor, end + 1) + 1
    clitic_end = cursor.skip(verb_end, Category.OBJECT)
    *particles, verb = cursor.list_words(end + 1, verb_end)
    is_transitive = verb.is_a(Category.VERB) and not is_in_class(verb, "clause_intransitive_verb")
    if not is_agent or not is_thing or not is_transitive or not cursor[clitic_end].is_a(Category.BOUNDARY):
        return None
    if verb.lemma == "ten" and (idiom := {"kulpa": "be to blame", "razon": "be right"}.get(topic[-1].lemma)):
        verb, topic = replace(merge_sources(verb, *topic), english=idiom, lemma=""), []
    recipient = [word for word in cursor.list_words(verb_end, clitic_end) if word.has(Feature.FIRST, Feature.SECOND)]
    verb = replace(verb, english="make") if verb.english == "do" and topic[-1].lemma != "trabadju" else verb
    return clitic_end, [*agent, *particles, verb, *recipient, *topic]


@define_rule(Category.COPULA)
def _front_universal_subject(cursor: Cursor) -> Rewrite:
    """sta tudu fitxadu -> everything is closed"""
    end = cursor.skip(2, Category.ADJECTIVE, Category.DEGREE)
    is_subject = cursor[1].lemma == "tudu" and end > 2 and not cursor[end].is_a(Category.NOUN)
    if not is_subject or not lacks_subject(cursor) or cursor[-1].is_a(Category.MARKER, Category.NEGATION):
        return None
    return 2, [convert_word(cursor[1], Category.PRONOUN, "everything"), cursor[0]]


TOPIC_RULES = (
    _convert_topicalized_cleft,
    _front_universal_subject,
)
