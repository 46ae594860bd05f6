from collections.abc import Sequence
from typing import Any

import regex
from rest_framework import serializers

from common.choices import DIALECT_CHOICES, LANGUAGE_CHOICES

_VISIBLE_CHARACTER = regex.compile(r"[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]")


class TextField(serializers.CharField):
    """A string that keeps its whitespace. `max_length` counts Unicode code points."""

    def __init__(self, *, max_length: int, **kwargs: Any) -> None:
        super().__init__(max_length=max_length, trim_whitespace=False, **kwargs)

    def to_internal_value(self, data: object) -> str:
        if not isinstance(data, str):
            self.fail("invalid")
        if not self.allow_blank and not _VISIBLE_CHARACTER.search(data):
            self.fail("blank")
        return data


class EnumField(serializers.ChoiceField):
    """A choice whose error lists the valid values instead of quoting the input."""

    def __init__(self, choices: Sequence[Any], **kwargs: Any) -> None:
        super().__init__(choices, **kwargs)
        message = f"Must be one of: {', '.join(self.choice_strings_to_values)}."
        self.error_messages = {**self.error_messages, "invalid_choice": message}


class DialectField(EnumField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(DIALECT_CHOICES, **kwargs)


class LanguageField(EnumField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(LANGUAGE_CHOICES, **kwargs)


def validate_data(serializer_class: type[serializers.Serializer[Any]], data: object) -> dict[str, Any]:
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
