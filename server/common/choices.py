from kriolu.contracts import Dialect, Language

DIALECT_CHOICES = [(dialect.value, dialect.name.title()) for dialect in Dialect]
LANGUAGE_CHOICES = [(language.value, language.name.title()) for language in Language]
