"""A client of the chat-completions API of llama.cpp, Ollama and vLLM."""

import asyncio
import json
import re
from collections.abc import Mapping

import httpx
from django.conf import settings

MAX_RESPONSE_BYTES = 256 * 1024
MAX_COMPLETION_TOKENS = 1024
RESPONSE_FORMAT = {
    "type": "json_schema",
    "json_schema": {
        "name": "revision",
        "schema": {
            "type": "object",
            "properties": {"text": {"type": "string"}},
            "required": ["text"],
            "additionalProperties": False,
        },
    },
}
# Some servers emit a reasoning block or a code fence despite the response format.
_WRAPPED_CONTENT = re.compile(r"(?:<think>.*?</think>\s*)?(?:```(?:json)?)?(?P<json>.*?)(?:```)?", re.DOTALL)


class LanguageModelError(Exception):
    """The reply is missing or unusable. The message never quotes the reply or the user's text."""


class ChatClient:
    def __init__(self) -> None:
        self._ssl_context = httpx.create_ssl_context()

    def request_text(self, *, instructions: str, data: Mapping[str, object]) -> str:
        """Return the `text` property of the model's JSON reply. The user's text belongs in `data` only."""
        body = {
            "model": settings.LANGUAGE_MODEL_NAME,
            "messages": [
                {"role": "system", "content": instructions},
                {"role": "user", "content": json.dumps(data, ensure_ascii=False)},
            ],
            "response_format": RESPONSE_FORMAT,
            "temperature": 0,
            "max_tokens": MAX_COMPLETION_TOKENS,
        }
        try:
            return _parse_text(asyncio.run(self._post(body)))
        except (httpx.HTTPError, TimeoutError) as error:
            raise LanguageModelError(f"the request failed with {type(error).__name__}") from error

    async def _post(self, body: Mapping[str, object]) -> bytes:
        api_key = settings.LANGUAGE_MODEL_API_KEY
        headers = {"Authorization": f"Bearer {api_key}"} if api_key else {}
        url = f"{settings.LANGUAGE_MODEL_URL}/chat/completions"
        # httpx's own timeout applies to each read, so it would not bound a response that arrives slowly.
        async with (
            asyncio.timeout(settings.LANGUAGE_MODEL_TIMEOUT_SECONDS),
            httpx.AsyncClient(verify=self._ssl_context, timeout=None, trust_env=False) as client,  # noqa: S113
            client.stream("POST", url, json=body, headers=headers) as response,
        ):
            if response.status_code != httpx.codes.OK:
                raise LanguageModelError(f"the server answered with status {response.status_code}")
            content = b""
            async for chunk in response.aiter_bytes():
                content += chunk
                if len(content) > MAX_RESPONSE_BYTES:
                    raise LanguageModelError(f"the response exceeds {MAX_RESPONSE_BYTES} bytes")
            return content


def _parse_text(response_body: bytes) -> str:
    match _parse_json(response_body):
        # A truncated completion also has status 200.
        case {"choices": [{"finish_reason": "stop", "message": {"content": str(content)}}, *_]}:
            wrapped_content = _WRAPPED_CONTENT.fullmatch(content.strip())
            match wrapped_content and _parse_json(wrapped_content["json"]):
                case {"text": str(text)}:
                    return text
    raise LanguageModelError("the response has no finished completion with a 'text' property")


def _parse_json(document: str | bytes) -> object:
    try:
        return json.loads(document)
    except (ValueError, RecursionError) as error:
        raise LanguageModelError("the response is not valid JSON") from error
