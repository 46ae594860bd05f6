"""Supply the possessive that Kriolu omits before a body part, a spouse or a personal belonging."""

from kriolu.engine.to_english.chunks import Chunk
from kriolu.engine.to_english.pronouns import get_pronoun_forms
from kriolu.engine.to_english.semantic_classes import is_in_class
from kriolu.engine.to_english.word_classes import BODY_NOUNS
from kriolu.engine.to_english.words import Category, Feature

# The object of these verbs is the subject's own belonging, while that of "buy" or "find" need not be.
OWNER_VERBS = frozenset({"lose", "forget", "put on", "take off", "charge", "renew", "show", "pack", "lift"})
# With these verbs, the object pronoun is not the owner: "da-m mon" is "give me your hand".
RECIPIENT_VERBS = frozenset({"give", "show", "lend"})


def choose_implied_possessive(chunk: Chunk) -> str:
    """laba mon -> wash your hands; el larga maridu -> she left her husband. Return "" for any other noun."""
    if chunk.before.head.english == "have" or chunk.next.head.lemma in ("di", "ki") or chunk.modifiers:
        return ""
    if chunk.head.english in BODY_NOUNS:
        if chunk.before.head.lemma == "ku" and chunk.find_word(Category.ADJECTIVE):
            return ""
        has_named_owner = chunk.before.is_a(Category.PREPOSITION) and chunk.before.before.has(Feature.PERSON)
        is_given = chunk.before.is_a(Category.OBJECT) and chunk.before.before.head.english in RECIPIENT_VERBS
        owners = (Category.SUBJECT,) if is_given else (Category.SUBJECT, Category.OBJECT)
        return "the" if has_named_owner else _find_possessive(chunk, owners)
    is_belonging = is_in_class(chunk.head, "belonging", "clothing") and chunk.before.head.english in OWNER_VERBS
    is_spouse = is_in_class(chunk.head, "spouse") and chunk.before.head.english not in ("get", "find", "look for", "be")
    is_owned = len(chunk.words) == 1 and not chunk.is_subject and (is_belonging or is_spouse)
    return _find_possessive(chunk, (Category.SUBJECT,)) if is_owned else ""


def _find_possessive(chunk: Chunk, owner_categories: tuple[Category, ...]) -> str:
    candidates = list(chunk.iterate_forward() if chunk.is_subject else chunk.iterate_backward())
    if owner := next((other for other in candidates if other.is_a(*owner_categories)), None):
        return get_pronoun_forms(owner.head.english).possessive
    is_command = not chunk.is_subject and bool(candidates) and candidates[-1].is_a(Category.VERB)
    return "your" if is_command else ""
