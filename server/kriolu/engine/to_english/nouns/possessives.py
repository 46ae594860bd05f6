"""Supply the possessive that Kriolu omits before a body part, a spouse or a personal belonging."""

from kriolu.engine.to_english.nouns.antecedents import find_subject, get_subject_pronoun, is_animate
from kriolu.engine.to_english.nouns.noun_features import get_governor
from kriolu.engine.to_english.nouns.pronouns import get_pronoun_forms
from kriolu.engine.to_english.syntax.chunks import Chunk
from kriolu.engine.to_english.word_classes import BODY_NOUNS, is_in_class
from kriolu.engine.to_english.words import Category, Feature

# The object of these verbs is the subject's own belonging, while that of "buy" or "find" need not be.
OWNER_VERBS = frozenset({"lose", "forget", "put on", "take off", "charge", "renew", "show", "pack", "lift"})
# With these verbs, the object pronoun is not the owner: "da-m mon" is "give me your hand".
RECIPIENT_VERBS = frozenset({"give", "show", "lend"})
INDEFINITE_PERSONS = frozenset({"everyone", "everybody", "nobody", "no one", "someone", "each one"})
OWNED_OBJECTS = {
    **dict.fromkeys(("get", "receive"), ("salary", "pension")),
    **dict.fromkeys(("live", "risk"), ("life",)),
    "support": ("family",),
    "change": ("name", "password", "address"),
    "spend": ("vacation",),
    "leave": ("name", "number", "regards"),
    "in": ("shoe", "blood"),
    "send": ("blessing", "regards", "condolence"),
    "give": ("condolence", "opinion", "blessing"),
    "open": ("book", "notebook"),
    **dict.fromkeys(("neglect", "finish", "continue", "give up on"), ("study",)),
    **dict.fromkeys(("renew", "lose"), ("residence permit", "visa", "license")),
}
KIN_VERBS = frozenset(
    {"respect", "obey", "visit", "call", "help", "see", "take", "bring", "leave", "miss", "pick up", "take care of"}
)
OBJECT_CONTROL_VERBS = frozenset({"tell", "ask", "teach", "let", "help", "make", "remind", "see"})
BUTCHERED_PARTS = frozenset({"head", "skin", "tail", "bone"})
CORPSE_VERBS = frozenset({"send", "bury", "find", "transport", "identify", "bring"})


def choose_implied_possessive(chunk: Chunk) -> str:
    """laba mon -> wash your hands; el larga maridu -> she left her husband. Return "" for any other noun."""
    if chunk.before.head.english == "have" or chunk.has_complement or chunk.modifiers or chunk.head.has(Feature.BARE):
        return ""
    if chunk.head.english == "body" and chunk.before.head.english in CORPSE_VERBS:
        return "the"
    if chunk.head.english == "hand" and chunk.before.head.english == "by":
        return "the" if chunk.before.before.is_a(Category.OBJECT) and chunk.before.head.lemma != "ku" else ""
    if chunk.head.english == "health" and chunk.before.before.head.english in ("good", "bad", "harmful"):
        return "your"
    is_inner_part = chunk.head.english in ("vein", "bone", "muscle") and chunk.next.head.lemma == "na"
    is_wrong_part = chunk.head.english in BODY_NOUNS and chunk.words[-1].english == "wrong"
    if is_inner_part or is_wrong_part or _is_butchered_part(chunk):
        return "the"
    if owner := _find_asked_owner(chunk):
        return get_pronoun_forms(owner.head.english).possessive
    if chunk.head.english == "nail" and chunk.head.lemma == "pregu":
        return ""
    is_asleep = chunk.head.english == "sleep" and chunk.before.head.english == "in"
    if is_asleep or chunk.head.english in BODY_NOUNS or is_in_class(chunk.head, "inalienable_noun"):
        is_listed = chunk.before.head.lemma in ("ku", "i") or chunk.before.head.english == "and"
        is_described = chunk.find_word(Category.ADJECTIVE) and chunk.words[-1].english not in ("left", "right")
        if is_listed and not chunk.is_subject and is_described:
            return ""
        has_named_owner = chunk.before.is_a(Category.PREPOSITION) and chunk.before.before.has(Feature.PERSON)
        has_named_owner &= chunk.before.before.before.head.english not in ("carry", "hold", "take", "put")
        is_given = chunk.before.is_a(Category.OBJECT) and chunk.before.before.head.english in RECIPIENT_VERBS
        patient = chunk.previous.previous
        is_given |= patient.is_a(Category.NOUN) and patient.previous.head.lemma == "ku"
        is_given |= patient.is_a(Category.OBJECT) and patient.previous.head.english == "carry"
        has_named_owner |= (
            chunk.previous.head.english == "on"
            and patient.is_a(Category.OBJECT)
            and patient.previous.head.english in ("sting", "bite", "hit", "kiss")
        )
        owners = (Category.SUBJECT,) if is_given else (Category.SUBJECT, Category.OBJECT)
        return "the" if has_named_owner else _find_possessive(chunk, owners)
    is_conjunct = chunk.before.head.english == "and" and chunk.before.before.is_a(Category.NOUN) and not chunk.is_plural
    verb = chunk.before.before.before if is_conjunct else chunk.before
    is_belonging = is_in_class(chunk.head, "belonging", "clothing") and verb.head.english in OWNER_VERBS
    is_belonging |= chunk.head.english in OWNED_OBJECTS.get(get_governor(chunk).head.english, ())
    is_spouse = is_in_class(chunk.head, "spouse") and chunk.before.head.english not in ("get", "find", "look for", "be")
    is_owned = len(chunk.words) == 1 and not chunk.is_subject and (is_belonging or is_spouse or _is_own_relative(chunk))
    return _find_possessive(chunk, (Category.SUBJECT,)) if is_owned else ""


def _is_own_relative(chunk: Chunk) -> bool:
    """el ta mora ku fidju -> he lives with his son"""
    is_relative = is_in_class(chunk.head, "relative_noun") or chunk.head.lemma == "fidju"
    subject = find_subject(chunk) if is_relative else None
    if (
        subject is None
        or not is_animate(subject)
        or subject.has(Feature.INDEFINITE)
        or is_in_class(subject.head, "authority")
    ):
        return False
    link = chunk.before
    is_oblique = (
        link.is_a(Category.PREPOSITION) and link.head.lemma in ("ku", "pa") and not link.before.is_a(Category.COPULA)
    )
    return is_oblique or link.head.english in KIN_VERBS or link.head.english.endswith(" with")


def _is_butchered_part(chunk: Chunk) -> bool:
    """linpa pexi y tra kabésa -> clean the fish and take off the head"""
    if chunk.head.english not in BUTCHERED_PARTS or not chunk.previous.is_a(Category.VERB):
        return False
    return any(other.head.english in ("fish", "chicken", "shrimp", "tuna") for other in chunk.iterate_backward())


def _find_asked_owner(chunk: Chunk) -> Chunk | None:
    """es pidi-m pasaporti -> they asked me for my passport"""
    owner = chunk.before.before if chunk.before.head.english == "for" else chunk.before
    is_asked = owner.is_a(Category.OBJECT) and owner.before.head.english.startswith("ask")
    return owner if is_asked and is_in_class(chunk.head, "identity_document") else None


def find_subject_possessive(chunk: Chunk) -> str:
    """Return the possessive of the subject pronoun before `chunk`, or "" when that subject cannot be its owner."""
    if chunk.is_subject or chunk.has_complement or chunk.before.head.english == "have":
        return ""
    if (
        not is_in_class(chunk.head, "belonging", "clothing", "document", "owned_noun")
        or chunk.before.head.english == "on"
    ):
        return ""
    if chunk.next.head.english == "for me" or any(other.is_a(Category.OBJECT) for other in chunk.iterate_backward()):
        return ""
    subject = find_subject(chunk)
    if subject and (not subject.is_a(Category.SUBJECT) or subject.head.english == "it"):
        return ""
    return _find_possessive(chunk, (Category.SUBJECT,))


def _find_possessive(chunk: Chunk, owner_categories: tuple[Category, ...]) -> str:
    candidates = list(chunk.iterate_forward() if chunk.is_subject else chunk.iterate_backward())
    if chunk.previous.is_a(Category.OBJECT) and chunk.previous.head.english == "it":
        return "its"
    for other in candidates:
        is_addressee = other.previous.head.english in OBJECT_CONTROL_VERBS
        is_addressee &= other.next.head.lemma == "pa" or other.next.is_a(Category.VERB)
        if other.is_subject and other.head.english in INDEFINITE_PERSONS:
            return "their"
        is_other_party = other.head.english in ("we", "they") and other.is_subject and chunk.is_subject
        if other.is_a(*owner_categories) and other.head.english != "it" and not is_other_party:
            return get_pronoun_forms(other.head.english).possessive
        is_agent = (other.is_subject or is_addressee) and other.is_a(Category.NOUN, Category.NAME)
        if is_agent and not chunk.is_subject and is_animate(other):
            return get_pronoun_forms(get_subject_pronoun(other)).possessive
    if chunk.is_subject:
        owners = (other.find_word(Category.POSSESSIVE, Category.SUBJECT) for other in chunk.iterate_backward())
        owner = next(filter(None, owners), None)
        return get_pronoun_forms(owner.english).possessive if owner and owner.english != "it" else ""
    is_generic_owner = chunk.previous.head.english in ("burn", "hurt", "cut") and chunk.previous.has(
        Feature.IMPERFECTIVE
    )
    return "your" if is_generic_owner or (candidates and candidates[-1].is_a(Category.VERB)) else ""
