"""Object pronouns that name the owner or the source of the theme."""

from dataclasses import replace

from kriolu.engine.to_english.cursor import Cursor
from kriolu.engine.to_english.nouns.pronouns import is_same_person
from kriolu.engine.to_english.rules.rewriting import Rewrite, convert_word, define_rule, merge_sources
from kriolu.engine.to_english.rules.spans import (
    skip_noun_phrase,
)
from kriolu.engine.to_english.word_classes import (
    BODY_NOUNS,
    DURATION_NOUNS,
    SEMANTIC_CLASSES,
    is_in_class,
)
from kriolu.engine.to_english.words import (
    SPECIFIERS,
    Category,
    Feature,
    Word,
)


def create_oblique(preposition: str, pronoun: Word) -> list[Word]:
    return [Word(Category.FIXED, preposition), replace(pronoun, category=Category.TONIC).add_features(Feature.PERSON)]


@define_rule(Category.VERB, english=SEMANTIC_CLASSES["clause_depriving_verb"])
def _convert_deprived_owner(cursor: Cursor) -> Rewrite:
    """furta-m (nha) kartera -> steal my wallet; tra-m un denti -> pull out one of my teeth"""
    owner, following = cursor[1], cursor[2]
    if cursor[0].english in ("rob", "steal") and owner.is_a(Category.NAME) and following.is_a(Category.NOUN):
        theme = following.add_features(Feature.DEFINITE)
        return 3, [replace(cursor[0], english="steal"), theme, Word(Category.FIXED, "from"), owner]
    if cursor[0].english in ("rob", "steal") and owner.is_a(Category.POSSESSIVE) and following.has(Feature.PERSON):
        theme = cursor[3]
        if theme.is_a(Category.NOUN) and not theme.has(Feature.PERSON, Feature.TIME):
            link = Word(Category.PREPOSITION, "of", "di")
            return 4, [replace(cursor[0], english="steal"), theme, link, owner, following]
    if not owner.is_a(Category.OBJECT) or (cursor[0].lemma == "leba" and not following.is_a(Category.POSSESSIVE)):
        return None
    is_request = cursor[-1].is_a(Category.BOUNDARY) and owner.has(Feature.FIRST) and cursor[0].lemma == "tra"
    if is_request and cursor[cursor.skip(2, *SPECIFIERS)].english not in BODY_NOUNS:
        return None
    if cursor[0].english == "hide" and is_in_class(following, "clause_secret_noun"):
        return None
    has_possessive = following.is_a(Category.POSSESSIVE) and is_same_person(owner, following)
    if following.lemma == "un" and cursor[3].english in BODY_NOUNS:
        body_parts = [replace(owner, category=Category.POSSESSIVE), cursor[3].add_features(Feature.PLURAL)]
        return 4, [cursor[0], convert_word(following, Category.FIXED, "one of"), *body_parts]
    is_partitive = cursor[0].english == "kill" or cursor[3].english in BODY_NOUNS
    if is_partitive and following.is_a(Category.NUMBER) and cursor[3].is_a(Category.NOUN):
        possessions = [replace(owner, category=Category.POSSESSIVE), cursor[3].add_features(Feature.PLURAL)]
        return 4, [cursor[0], following, Word(Category.FIXED, "of"), *possessions]
    if (
        not (has_possessive or following.is_a(Category.NOUN))
        or following.has(Feature.TIME)
        or following.english == "home"
    ):
        return None
    return 2 + has_possessive, [cursor[0], replace(owner, category=Category.POSSESSIVE)]


@define_rule(Category.OBJECT)
def _move_body_part_owner(cursor: Cursor) -> Rewrite:
    """poi-l agu na kabésa -> put water on his head; ranka-l bolsa di mon -> snatch the bag from his hand"""
    is_removal = cursor[-1].lemma in ("tra", "toma") or cursor[-1].english in ("snatch", "pull out")
    if not is_removal and cursor[-1].lemma not in ("po", "poi", "bota", "pasa", "fitxa"):
        return None
    theme_parts = (*SPECIFIERS, Category.NOUN, Category.PRONOUN, Category.ADJECTIVE)
    end = cursor.skip(1, *theme_parts) if is_removal else skip_noun_phrase(cursor, 1)
    is_owned = cursor[end + 1].english in BODY_NOUNS or cursor[end + 1].english == "phone"
    if end == 1 or cursor[end].lemma != ("di" if is_removal else "na") or not is_owned:
        return None
    link = convert_word(cursor[end], Category.FIXED, "from") if is_removal else cursor[end]
    if cursor[-1].english == "put on":
        link = convert_word(link, Category.FIXED, "on")
    return end + 1, [*cursor.list_words(1, end), link, replace(cursor[0], category=Category.POSSESSIVE)]


@define_rule(Category.VERB, english=SEMANTIC_CLASSES["clause_source_verb"])
def _move_source(cursor: Cursor) -> Rewrite:
    """furta-nu três galinha -> steal three chickens from us"""
    end = skip_noun_phrase(cursor, 2)
    is_secret = cursor[0].english == "hide" and is_in_class(cursor[2], "clause_secret_noun")
    is_theme = (is_secret or cursor[2].is_a(*SPECIFIERS, Category.PRONOUN)) and (
        cursor[end - 1].english not in DURATION_NOUNS or cursor[0].lemma == "diskonta"
    )
    if not cursor[1].is_a(Category.OBJECT) or not is_theme or cursor[0].lemma == "leba":
        return None
    is_command = cursor[-1].is_a(Category.BOUNDARY)
    is_discount = cursor[0].lemma == "diskonta" and (is_command or cursor[-1].has(Feature.MODAL))
    verb = replace(cursor[0], english={"rob": "steal", "dock": "deduct"}.get(cursor[0].english, cursor[0].english))
    if cursor[1].has(Feature.FIRST) and is_discount:
        return end, [verb, *cursor.list_words(2, end), *create_oblique("for", cursor[1])]
    if cursor[1].has(Feature.FIRST) and cursor[0].lemma == "toma" and is_command:
        return None
    if cursor[end].is_a(Category.RELATIVE) or cursor[end - 1].english in ("picture", "photo"):
        return None
    if cursor[0].lemma == "diskonta" and cursor[end].lemma == "na" and cursor[end + 1].is_a(Category.NOUN):
        source = [convert_word(cursor[end], Category.FIXED, "from"), replace(cursor[1], category=Category.POSSESSIVE)]
        return end + 1, [verb, *cursor.list_words(2, end), *source]
    return end, [verb, *cursor.list_words(2, end), *create_oblique("from", cursor[1])]


@define_rule(Category.VERB, lemmas={"fika", "entra"})
def _convert_lodged_object(cursor: Cursor) -> Rewrite:
    """spinha fika-m na garganta -> a bone got stuck in my throat"""
    if not cursor[1].is_a(Category.OBJECT) or cursor[2].lemma != "na" or cursor[3].english not in BODY_NOUNS:
        return None
    verb = replace(cursor[0], english="get stuck" if cursor[0].lemma == "fika" else "get", lemma="")
    return 3, [verb, cursor[2], replace(cursor[1], category=Category.POSSESSIVE)]


@define_rule(Category.VERB, english={"run out", "die", "break down", "itch", "fall", "come in", "start"})
def _drop_affected_pronoun(cursor: Cursor) -> Rewrite:
    """kanéta kai-m -> the pen fell"""
    if cursor[0].english == "start" and (not cursor[-1].is_a(Category.NOUN) or cursor[-1].has(Feature.PERSON)):
        return None
    return (2, [merge_sources(cursor[0], cursor[1])]) if cursor[1].is_a(Category.OBJECT) else None


@define_rule(Category.VERB, english={"hide", "steal"})
def _convert_deprived_person(cursor: Cursor) -> Rewrite:
    """nada pa sukundi-u -> nothing to hide from you"""
    is_person = cursor[1].is_a(Category.OBJECT) and cursor[1].has(Feature.FIRST, Feature.SECOND)
    has_fronted_object = any(word.english in ("nothing", "something", "what", "thing") for word in cursor.words_before)
    if not is_person or not has_fronted_object or not cursor[2].is_a(Category.BOUNDARY):
        return None
    return 2, [cursor[0], Word(Category.FIXED, "from"), replace(cursor[1], category=Category.TONIC)]


OWNER_RULES = (
    _move_body_part_owner,
    _convert_deprived_owner,
    _move_source,
    _convert_lodged_object,
    _drop_affected_pronoun,
    _convert_deprived_person,
)
