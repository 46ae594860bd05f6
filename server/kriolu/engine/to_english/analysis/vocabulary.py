"""Every Kriolu form that the translator knows, from the grammar tables, the lexicon and the idioms."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, replace
from functools import cache

from kriolu.contracts import Dialect
from kriolu.engine.to_english.english_model import get_phrase_frequency
from kriolu.engine.to_english.inflection import get_head_noun
from kriolu.engine.to_english.verbs.conjugation import MODAL_PAST_FORMS
from kriolu.engine.to_english.words import Category, Feature, Word, read_grammar_rows
from kriolu.idioms import Direction, Idiom, IdiomKind
from kriolu.lexicon import Entry, Lexicon, PartOfSpeech, Tag
from kriolu.text import fold_text, lower_text

FUNCTION_WORD_COLUMNS = ("category", "english", "forms", "barlavento", "features", "weight")
FINAL_MARKS = ".!?…"
ALWAYS_CAPITALIZED = re.compile(r"\b(?:i|god|english)\b")
LAST_WORD_CAPITALIZED = re.compile(r"[A-ZÀ-Ý][^ -]*$")
PROPER_FIRST_WORD = re.compile(r"(?:I|God|Cabo|Cape|Kriolu|English|Merry)\b")
QUESTION_START = re.compile(r"(?:how|what|where|who|why|which|is|are|do|does|did|can|may|could|would)\b(?! a | not )")
# The grammar produces comparatives, such as "older", from "más" and the adjective.
COMPARATIVE_FORM = re.compile(r"más \w+")
# An entry such as "torna abri" for "reopen" is a paraphrase, whose words give more natural English one by one.
PARAPHRASE_FORM = re.compile(r"(?:torna|ka|xeiu di|mutu|poku|fásil di|ki|bira|tudu) .+|.+ dimás")
MIN_PARAPHRASED_ZIPF = 3.8
MODIFIER_AND_VERB_POS = (PartOfSpeech.ADJECTIVE, PartOfSpeech.ADVERB, PartOfSpeech.VERB)
PARAPHRASE_PENALTY = 3.0
BRITISH_SPELLING = re.compile(r"(?<=\w\w)(?:our|is(?=e$|ation$)|tre$|ence$|mme$)|^petrol\b")
AMERICAN_SPELLINGS = {"our": "or", "is": "iz", "tre": "ter", "ence": "ense", "mme": "m", "petrol": "gas"}
DERIVED_FORM_PENALTY = 1.0
VARIANT_PENALTY = 2.0
# Many speakers say and type a verb's final -e as -i: "sabi", "fazi".
RAISED_VOWEL_PENALTY = 0.8
MISSING_PREPOSITION_PENALTY = 1.5
SENSE_RANK_PENALTY = 1.8
LATER_POS_PENALTY = 0.6
TAG_PENALTIES = {Tag.VULGAR: 6.0, Tag.SLANG: 1.0}
GOVERNED_PREPOSITIONS = frozenset({"di", "ku", "na", "pa", "d'", "k", "ma", "a"})
LIGHT_VERB_LEMMAS = frozenset({"ten", "tene", "sta", "da", "faze", "bai", "ben", "fika", "leba"})
CATEGORIES_BY_POS = {
    PartOfSpeech.NOUN: Category.NOUN,
    PartOfSpeech.VERB: Category.VERB,
    PartOfSpeech.ADJECTIVE: Category.ADJECTIVE,
    PartOfSpeech.ADVERB: Category.ADVERB,
    PartOfSpeech.PRONOUN: Category.PRONOUN,
    PartOfSpeech.PREPOSITION: Category.PREPOSITION,
    PartOfSpeech.CONJUNCTION: Category.SUBORDINATOR,
    PartOfSpeech.INTERJECTION: Category.PHRASE,
    PartOfSpeech.PHRASE: Category.PHRASE,
}
CATEGORIES_BY_IDIOM_KIND = {
    IdiomKind.VERB: Category.VERB,
    IdiomKind.STATIVE: Category.VERB,
    IdiomKind.NOUN: Category.NOUN,
    IdiomKind.ADJECTIVE: Category.ADJECTIVE,
    IdiomKind.ADVERB: Category.ADVERB,
    IdiomKind.PREPOSITION: Category.PREPOSITION,
    IdiomKind.CONJUNCTION: Category.SUBORDINATOR,
    IdiomKind.CLAUSE: Category.PHRASE,
}
FEATURES_BY_TAG = {
    Tag.STATIVE: Feature.STATIVE,
    Tag.PERSON: Feature.PERSON,
    Tag.FEMALE: Feature.FEMALE,
    Tag.MASS: Feature.MASS,
}
ADVERB_FEATURES = {
    Feature.PLACE: re.compile(r"^on the (?:corner|right|left|roof|outskirts)$|^downtown$|street$|^up ahead$"),
    Feature.FUTURE: re.compile(r"^next |tomorrow|tonight|later|soon|^in a (?:while|moment|minute)|one day|right away"),
    Feature.PAST: re.compile(r"^last |yesterday|\bago$|the other day|back then"),
    Feature.HABITUAL: re.compile(r"^every |^all the time|sometimes|often|usually|rarely|daily|a (?:day|week)$"),
    Feature.SCHEDULED: re.compile(r"^this (?:morning|afternoon|evening|week|weekend|month|year|time)$"),
}
SUBORDINATOR_FEATURES = {
    **dict.fromkeys(("unless", "as long as", "in case", "provided that"), (Feature.IRREALIS, Feature.CONDITIONAL)),
    **dict.fromkeys(
        ("until", "before", "once", "whenever", "as soon as", "every time", "so that"), (Feature.IRREALIS,)
    ),
    **dict.fromkeys(("so", "yet", "that is why", "otherwise", "or else"), (Feature.COORDINATING,)),
}
# The grammar produces reflexive pronouns from "kabésa", which can be a literal head, and "there is" from "ten".
GRAMMAR_HEADWORD = re.compile(
    r"\w+sel(?:f|ves)|there (?:is|are|was|were|be)|one|the|every|this|that|these|those|a lot of|lots of|much|my|your"
)


@dataclass(frozen=True, slots=True)
class Form:
    """A lower-case spelling of `word`. `dialect` is None when it may occur in every dialect."""

    text: str
    word: Word
    dialect: Dialect | None = None
    penalty: float = 0.0
    is_grammar_word: bool = False

    @property
    def is_phrase(self) -> bool:
        return " " in self.text or "{" in self.text + self.word.english

    @property
    def has_several_parts(self) -> bool:
        """A hyphenated form is both a word and a phrase, since people also type it with a space."""
        return self.is_phrase or "-" in self.text[1:] or "'" in self.text[:-1]


def list_forms(lexicon: Lexicon, idioms: Iterable[Idiom]) -> list[Form]:
    grammar_forms = [*_read_function_words(lexicon), *_read_names(lexicon)]
    closed_classes = {
        form.word.english: form.word
        for form in grammar_forms
        if form.word.is_a(Category.DETERMINER, Category.NUMBER, Category.POSSESSIVE)
    }
    forms = grammar_forms
    for entry in lexicon.entries:
        word = _create_entry_word(entry, lexicon)
        closed_word = closed_classes.get(entry.english)
        if entry.pos is PartOfSpeech.ADVERB:
            word = word.add_features(*_list_adverb_features(word))
        elif closed_word and word.is_a(Category.ADJECTIVE) and not closed_word.has(Feature.ORDINAL):
            word = replace(word, category=closed_word.category, features=closed_word.features)
        if not GRAMMAR_HEADWORD.fullmatch(entry.english) and not _has_american_spelling(entry, lexicon):
            forms.extend(_list_entry_forms(entry, word, lexicon))
    for idiom in idioms:
        if idiom.direction is not Direction.TO_KRIOLU:
            forms.extend(_list_idiom_forms(idiom, lexicon))
    grammar_texts = {fold_text(form.text) for form in forms if form.is_grammar_word and " " in form.text}
    return [
        form
        for form in forms
        if form.is_grammar_word or " " not in form.text or fold_text(form.text) not in grammar_texts
    ]


def list_grammar_words() -> frozenset[str]:
    """Return the folded Santiago forms of the single grammar words other than lexical verbs and adjectives."""
    rows = read_grammar_rows("function_words.tsv", FUNCTION_WORD_COLUMNS)
    forms = (form for row in rows if row["category"] not in ("verb", "adjective") for form in row.get_list("forms"))
    return frozenset(fold_text(form).lstrip("-") for form in forms) - {"bai", "ben", "monti"}


def _read_function_words(lexicon: Lexicon) -> Iterator[Form]:
    for row in read_grammar_rows("function_words.tsv", FUNCTION_WORD_COLUMNS):
        common_forms, barlavento_forms = row.get_list("forms"), row.get_list("barlavento")
        lemma = fold_text((common_forms or barlavento_forms)[0])
        senses = lexicon.find_senses(row["english"])
        word = Word(
            category=row.get_choice("category", Category),
            english=row["english"],
            lemma=lemma,
            features=frozenset(row.get_choices("features", Feature)),
            entry=next((entry for entry in senses if fold_text(entry.santiago) == lemma), None),
            score=float(row["weight"] or 0),
        )
        common_dialect = Dialect.SANTIAGO if word.has(Feature.SOTAVENTO) else None
        yield from (Form(lower_text(text), word, common_dialect, is_grammar_word=True) for text in common_forms)
        yield from (Form(lower_text(text), word, Dialect.BARLAVENTO, is_grammar_word=True) for text in barlavento_forms)


def _read_names(lexicon: Lexicon) -> Iterator[Form]:
    for row in read_grammar_rows("names.tsv", ("forms", "english", "features")):
        english = row.get_required("english")
        entry = next((entry for entry in lexicon.find_senses(english) if entry.english == english), None)
        word = Word(Category.NAME, english, features=frozenset(row.get_choices("features", Feature)), entry=entry)
        yield from (Form(lower_text(text), word) for text in row.get_list("forms"))


def _create_entry_word(entry: Entry, lexicon: Lexicon) -> Word:
    senses = lexicon.find_senses(entry.english)
    rank = 0 if senses[0] is entry else [sense.id for sense in senses if sense.pos is entry.pos].index(entry.id)
    penalty = SENSE_RANK_PENALTY * min(rank, 1.5) + LATER_POS_PENALTY * (senses[0].pos is not entry.pos)
    penalty += PARAPHRASE_PENALTY * _is_paraphrase(entry)
    features: frozenset[Feature] = frozenset()
    if entry.tags:
        penalty += sum(TAG_PENALTIES.get(tag, 0) for tag in entry.tags)
        features = frozenset(FEATURES_BY_TAG[tag] for tag in entry.tags if tag in FEATURES_BY_TAG)
    category = CATEGORIES_BY_POS[entry.pos]
    if category is Category.VERB and entry.english in MODAL_PAST_FORMS:
        features |= {Feature.MODAL, Feature.STATIVE}
    if category is Category.SUBORDINATOR:
        features = features.union(SUBORDINATOR_FEATURES.get(entry.english, ()))
    if category is Category.NOUN and LAST_WORD_CAPITALIZED.search(entry.english) and Feature.PERSON not in features:
        category = Category.NAME
    english = entry.english.replace("one's", "{possessive}")
    word = Word(category, english, fold_text(entry.santiago), _intern_features(features), entry, -penalty)
    return _convert_phrase(word) if entry.pos is PartOfSpeech.PHRASE else word


@cache
def _intern_features(features: frozenset[Feature]) -> frozenset[Feature]:
    """Return the first equal set, so that the words share a few dozen sets rather than hold one each."""
    return features


def _has_american_spelling(entry: Entry, lexicon: Lexicon) -> bool:
    """Return whether `entry` is the British spelling of another entry, since the output is American English."""
    american = BRITISH_SPELLING.sub(lambda match: AMERICAN_SPELLINGS[match[0]], entry.english)
    return american != entry.english and any(
        sense.santiago == entry.santiago for sense in lexicon.find_senses(american)
    )


def _is_paraphrase(entry: Entry) -> bool:
    if " " not in entry.santiago or " " in entry.english or entry.pos not in MODIFIER_AND_VERB_POS:
        return False
    if entry.pos is PartOfSpeech.ADJECTIVE and get_phrase_frequency(entry.english) < MIN_PARAPHRASED_ZIPF:
        return True
    return PARAPHRASE_FORM.fullmatch(entry.santiago) is not None


def _convert_phrase(word: Word) -> Word:
    """Remove a phrase's own sentence case and final mark, since the source sentence supplies both."""
    english = _capitalize_proper_words(word.english.rstrip(FINAL_MARKS))
    if not PROPER_FIRST_WORD.match(english):
        english = english[:1].lower() + english[1:]
    is_question = word.english.endswith("?") or QUESTION_START.match(english)
    return replace(word, english=english).add_features(*([Feature.INTERROGATIVE] if is_question else []))


def _capitalize_proper_words(english: str) -> str:
    return ALWAYS_CAPITALIZED.sub(lambda match: match[0].capitalize(), english)


def _list_adverb_features(word: Word) -> list[Feature]:
    if not word.is_a(Category.ADVERB):
        return []
    return [feature for feature, pattern in ADVERB_FEATURES.items() if pattern.search(word.english)]


def _list_entry_forms(entry: Entry, word: Word, lexicon: Lexicon) -> list[Form]:
    barlavento, fogo = lexicon.get_form(entry, Dialect.BARLAVENTO), lexicon.get_form(entry, Dialect.FOGO)
    forms = [Form(lower_text(entry.santiago), word, None if barlavento == entry.santiago else Dialect.SANTIAGO)]
    if barlavento != entry.santiago:
        forms.append(
            Form(lower_text(barlavento), word, Dialect.BARLAVENTO, 0 if entry.barlavento else DERIVED_FORM_PENALTY)
        )
    if fogo != entry.santiago:
        forms.append(Form(lower_text(fogo), word, Dialect.FOGO, 0 if entry.fogo else DERIVED_FORM_PENALTY))
    if entry.variants:
        forms.extend(Form(lower_text(variant), word, penalty=VARIANT_PENALTY) for variant in entry.variants)
    match word.category:
        case Category.ADJECTIVE | Category.NOUN:
            return [form for form in forms if not COMPARATIVE_FORM.fullmatch(form.text)]
        case Category.VERB:
            return [*forms, *_list_verb_variants(forms, word)]
        case Category.PHRASE:
            return [replace(form, text=form.text.rstrip(FINAL_MARKS)) for form in forms]
    return forms


def _list_verb_variants(forms: Iterable[Form], word: Word) -> Iterator[Form]:
    for form in forms:
        verb, _, rest = form.text.partition(" ")
        if verb.endswith("e") and not rest:
            yield Form(f"{verb[:-1]}i", word, form.dialect, form.penalty + RAISED_VOWEL_PENALTY)
        if rest in GOVERNED_PREPOSITIONS and word.lemma.partition(" ")[0] not in LIGHT_VERB_LEMMAS:
            yield Form(verb, word, form.dialect, form.penalty + MISSING_PREPOSITION_PENALTY)


def _list_idiom_forms(idiom: Idiom, lexicon: Lexicon) -> Iterator[Form]:
    category = CATEGORIES_BY_IDIOM_KIND[idiom.kind]
    features = {Feature.IDIOMATIC, Feature.STATIVE} if idiom.kind is IdiomKind.STATIVE else {Feature.IDIOMATIC}
    if category is Category.NOUN:
        features |= _list_head_noun_features(idiom.english, lexicon)
    english = _capitalize_proper_words(idiom.english)
    word = Word(category, english, fold_text(idiom.santiago), _intern_features(frozenset(features)))
    word = _convert_phrase(word) if category is Category.PHRASE else word
    word = word.add_features(*SUBORDINATOR_FEATURES.get(idiom.english, ()), *_list_adverb_features(word))
    barlavento = idiom.barlavento or lexicon.convert_form(
        idiom.santiago, Dialect.BARLAVENTO, is_verb=category is Category.VERB
    )
    yield Form(lower_text(idiom.santiago), word)
    if barlavento != idiom.santiago:
        yield Form(lower_text(barlavento), word, Dialect.BARLAVENTO)


def _list_head_noun_features(english: str, lexicon: Lexicon) -> set[Feature]:
    """A "dock worker" is a person, as a "worker" is."""
    senses = lexicon.find_senses(get_head_noun(english))
    tags = next((entry.tags for entry in senses if entry.pos is PartOfSpeech.NOUN), ())
    return {FEATURES_BY_TAG[tag] for tag in tags if tag in FEATURES_BY_TAG}
