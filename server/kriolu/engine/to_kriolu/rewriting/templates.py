"""Adaptation of fixed Kriolu text, from idioms and phrases, to the dialect and the addressee."""

import re
from collections.abc import Mapping

from kriolu.contracts import Addressee, Dialect
from kriolu.engine.to_kriolu.grammar import KRIOLU_PRONOUN_ROLES, DialectGrammar, PronounForms, Target
from kriolu.engine.to_kriolu.morphology import accepts_clitic, join_object
from kriolu.engine.to_kriolu.words import Category
from kriolu.lexicon import Entry, Lexicon, PartOfSpeech

TEMPLATE_WORD = re.compile(r"\{\w+\}|\bsa ta\b|(?P<word>[^\W\d_]+)(?P<clitic>-(?:m|bu|l|nu|nhos|s)\b)?")
VERB_CONTEXT_WORDS = frozenset(
    {"n", "bu", "nu", "el", "ta", "ka", "pa", "bai", "ben", "torna", "kre", "pode", "manda", "{subject}"}
)
PREVERBAL_WORDS = frozenset({"ta", "sa", "ka", "dja", "é", "éra", "sta", "staba", "tinha", "{verb}"})
# These are verbs too, but in a template they are nearly always grammar words or nouns.
NON_VERBS = frozenset({"ta", "ka", "na", "pa", "ma", "di", "ku", "ki", "la", "li", "se", "sa"})
HOUSE = "kaza"  # Also the verb "marry".
DESTINATION_GOVERNORS = frozenset({"pa", "bai", "ben"})


class TemplateAdapter:
    def __init__(self, lexicon: Lexicon, grammars: Mapping[Dialect, DialectGrammar]) -> None:
        self._lexicon = lexicon
        verb_entries = [entry for entry in lexicon.entries if entry.pos is PartOfSpeech.VERB]
        written_forms = (form for entry in verb_entries for form in (entry.santiago, entry.barlavento) if form)
        self._verbs = frozenset(form.split()[0] for form in written_forms) - NON_VERBS
        homographs = {entry.santiago for entry in lexicon.entries if entry.pos is not PartOfSpeech.VERB}
        self._unambiguous_verbs = self._verbs - homographs
        self._closed_class_forms = {
            dialect: _map_closed_class_forms(grammars[Dialect.SANTIAGO], grammar)
            for dialect, grammar in grammars.items()
        }
        self._proper_nouns = frozenset(
            entry.santiago.split()[0]
            for entry in lexicon.entries
            if entry.pos is PartOfSpeech.NOUN
            if entry.santiago[0].isupper()
        ) | {"N", "Deus"}

    def is_verb(self, kriolu_word: str) -> bool:
        return kriolu_word in self._verbs or (kriolu_word.endswith(("á", "ê")) and len(kriolu_word) > 3)

    def get_entry_form(self, entry: Entry, dialect: Dialect) -> str:
        """Return the entry's form. A phrase that has none written needs its grammar words converted too."""
        if entry.pos is PartOfSpeech.PHRASE and not entry.get_written_form(dialect):
            return self.convert_dialect(entry.santiago, dialect, is_verb=False)
        return self._lexicon.get_form(entry, dialect)

    def convert_dialect(self, santiago_text: str, dialect: Dialect, *, is_verb: bool) -> str:
        """Convert word by word. With `is_verb`, the first word is a verb."""
        if dialect is Dialect.SANTIAGO:
            return santiago_text
        forms = self._closed_class_forms[dialect]

        def convert_word(match: re.Match[str]) -> str:
            word, clitic = match["word"], match["clitic"]
            if not word or word == "N":
                return forms.get(match[0], match[0])
            previous_words = santiago_text[: match.start()].lower().split()
            has_verb_context = (
                previous_words[-1] in VERB_CONTEXT_WORDS and word in self._verbs if previous_words else is_verb
            )
            if word == HOUSE and previous_words and previous_words[-1] in DESTINATION_GOVERNORS:
                has_verb_context = False
            form = forms.get(word.lower()) or self._lexicon.convert_form(
                word, dialect, is_verb=bool(clitic) or has_verb_context or word in self._unambiguous_verbs
            )
            return join_object(form, forms[clitic]) if clitic else form

        return TEMPLATE_WORD.sub(convert_word, santiago_text)

    def prepare_clause(self, text: str, target: Target, *, is_command: bool) -> str:
        """Remove the sentence case and final punctuation, and name a polite or plural addressee in a command."""
        text = text.rstrip(".?!… ")
        first_word = re.split("[ ,-]", text)[0]
        if first_word not in self._proper_nouns:
            text = text[:1].lower() + text[1:]
        if is_command and target.addressee is not Addressee.INFORMAL and self.is_verb(first_word.lower()):
            return f"{target.get_pronoun('you').subject} {text}"
        return text

    def convert_addressee(self, text: str, target: Target) -> str:
        """Replace the informal second-person forms in `text` by those of the addressee."""
        informal, forms = target.grammar.pronouns[Addressee.INFORMAL], target.get_pronoun("you")

        def convert_clitic(match: re.Match[str]) -> str:
            return join_object(re.sub("ó$", "á", match[1]), forms.object)

        def convert_subject_or_possessive(match: re.Match[str]) -> str:
            word = match[1]
            if word in PREVERBAL_WORDS or (
                self.is_verb(word.partition("-")[0]) and not self._follows_preposition(match)
            ):
                return f"{forms.subject} {word}"
            return f"{word} {forms.possessive}" if " " in forms.possessive else f"{forms.possessive} {word}"

        text = re.sub(rf"(\w+){informal.object}\b", convert_clitic, text)
        text = re.sub(rf"\b{informal.subject} ([\w{{}}-]+)", convert_subject_or_possessive, text)
        return re.sub(rf"\b{informal.stressed}\b", forms.stressed, text)

    def attach_object(self, text: str, forms: PronounForms) -> str | None:
        """Return `text` with the object clitic on its last word, or None if that word is no verb."""
        verb = text.rpartition(" ")[2]
        if not (self.is_verb(verb) and accepts_clitic(verb) and forms.object.startswith("-")):
            return None
        return text.removesuffix(verb) + join_object(verb, forms.object)

    def _follows_preposition(self, match: re.Match[str]) -> bool:
        return match.string[: match.start()].endswith((" na ", " di ", " ku "))


def _map_closed_class_forms(santiago: DialectGrammar, grammar: DialectGrammar) -> dict[str, str]:
    """Map each Santiago grammar word to the form of `grammar`. The first table row that has the word wins."""
    pairs = [
        (getattr(forms, role), getattr(grammar.pronouns[person], role))
        for person, forms in santiago.pronouns.items()
        if person not in (Addressee.ELDER_MAN, Addressee.ELDER_WOMAN)
        for role in KRIOLU_PRONOUN_ROLES
    ]
    pairs += [(verb.present, grammar.irregular_verbs[name].present) for name, verb in santiago.irregular_verbs.items()]
    pairs += [(verb.past, grammar.irregular_verbs[name].past) for name, verb in santiago.irregular_verbs.items()]
    pairs += [(form, grammar.markers[name]) for name, form in santiago.markers.items()]
    function_words = ((form, grammar.function_words[key]) for key, form in santiago.function_words.items())
    pairs += [(source, form) for source, form in function_words if form.split()[1:] != [source]]  # Not kaza, pa kaza.
    return {source: form for source, form in reversed(pairs) if source and form}


def intensify_verb(text: str, grammar: DialectGrammar) -> str:
    """Add "very" to a verb and its complement: ten txeu medu, sta mutu priokupadu, sta ku txeu fómi."""
    words = text.split()
    irregular = grammar.irregular_verbs.get(words[0])
    has_attribute_marker = words[1:2] == [grammar.markers["attribute"]]
    is_copula = (irregular is not None and words[0] != "ten") or words[0] == grammar.markers["change_of_state"]
    is_copular = is_copula and len(words) > 1 and not has_attribute_marker
    degree = grammar.function_words["very", Category.ADVERB, ""] if is_copular else grammar.markers["intensifier"]
    words.insert(1 + has_attribute_marker, degree)
    return " ".join(words)
