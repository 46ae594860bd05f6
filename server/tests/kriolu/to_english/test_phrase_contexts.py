from kriolu.engine.to_english.analysis.vocabulary import list_forms
from kriolu.engine.to_english.phrases.phrase_contexts import CONTEXTS_BY_PHRASE
from kriolu.engine.to_english.phrases.slots import add_markers_slot, strip_final_slot
from kriolu.idioms import load_idioms
from kriolu.lexicon import load_lexicon


def test_every_context_names_an_idiom_or_entry():
    words = [add_markers_slot(strip_final_slot(form)).word for form in list_forms(load_lexicon(), load_idioms())]

    assert CONTEXTS_BY_PHRASE.keys() - {(word.lemma, word.english) for word in words} == set()
