"""Django REST framework, tokens, throttle rates and the OpenAPI schema."""

import re
from datetime import timedelta

from django.core.exceptions import ImproperlyConfigured

from config.settings.environment import env

NUM_PROXIES = env.int("NUM_PROXIES", default=0)

# A mobile carrier puts many phones behind one IP address, so the rates per address are high.
THROTTLE_RATES = {
    "translate": "1200/min",
    "speak": "1200/min",
    "correct": "600/min",
    "installs": "120/min",
    "feedback": "600/min",
    "feedback_per_install": "300/hour",
    "messages": "60/min",
    "messages_per_install": "20/hour",
    "clips": "600/min",
    "admin_login": "10/min",
}
for _override in env.list("THROTTLE_RATES", default=[]):
    _scope, _, _rate = (part.strip() for part in _override.partition("="))
    if _scope not in THROTTLE_RATES or not re.fullmatch(r"\d+/(s|sec|second|m|min|minute|h|hour|d|day)", _rate):
        raise ImproperlyConfigured(
            f"THROTTLE_RATES has {_override!r}; expected SCOPE=COUNT/min, with a scope of {', '.join(THROTTLE_RATES)}."
        )
    THROTTLE_RATES[_scope] = _rate

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["rest_framework_simplejwt.authentication.JWTStatelessUserAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_THROTTLE_CLASSES": ["common.throttles.AddressThrottle"],
    "DEFAULT_PARSER_CLASSES": ["common.parsers.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["djangorestframework_camel_case.render.CamelCaseJSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "common.negotiation.ApiNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "drf_standardized_errors.handler.exception_handler",
    "NUM_PROXIES": NUM_PROXIES,
    # An error can quote its input, and an unpaired surrogate is encodable only as an escape.
    "UNICODE_JSON": False,
}

DRF_STANDARDIZED_ERRORS = {
    "EXCEPTION_HANDLER_CLASS": "common.error_handling.ApiExceptionHandler",
    "EXCEPTION_FORMATTER_CLASS": "common.error_handling.ApiExceptionFormatter",
}

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(hours=1),
    # The username of an install's account is its installId.
    "USER_ID_FIELD": "username",
    "USER_ID_CLAIM": "install_id",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Mantenha API",
    "DESCRIPTION": "English and Cabo Verdean Kriolu translation, speech and voice feedback.",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_SUFFIX": "",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "Language": "common.choices.LANGUAGE_CHOICES",
        "MessageKind": "feedback.models.MessageKind",
        "ErrorType": "common.schema.ERROR_TYPES",
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "drf_spectacular.hooks.postprocess_schema_enums",
    ],
}
