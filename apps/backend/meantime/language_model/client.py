"""A client for a self-hosted server that speaks the OpenAI chat protocol."""

import asyncio
import json
from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import TypeVar

import openai
from openai.types.shared_params import ResponseFormatJSONSchema
from pydantic import BaseModel, Field, ValidationError

ReplyT = TypeVar("ReplyT", bound=BaseModel)

# The retry samples differently, because greedy decoding would repeat the malformed reply.
ATTEMPT_TEMPERATURES = (0.0, 0.4)
MAX_REPLY_TOKENS = 8_192
# Without a key the openai package would send OPENAI_API_KEY from the environment.
PLACEHOLDER_API_KEY = "none"


class LanguageModelError(Exception):
    """The model gave no usable reply. The message contains no user text and no reply text."""


class _Message(BaseModel):
    content: str


class _Choice(BaseModel):
    message: _Message
    finish_reason: str | None = None


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


@dataclass(frozen=True, kw_only=True)
class LanguageModelClient:
    base_url: str
    model: str
    api_key: str | None = field(default=None, repr=False)
    timeout_seconds: float
    """The limit for one `request_json` call, its retry included."""

    async def request_json(
        self, system_prompt: str, user_data: Mapping[str, object], reply_type: type[ReplyT]
    ) -> ReplyT:
        """Send `user_data` as JSON and return the reply, or raise `LanguageModelError`.

        A reply that is truncated or fails the validation of `reply_type` is requested once more.
        The server constrains decoding with the schema but does not show it to the model, so
        `system_prompt` must describe the fields.
        """
        try:
            async with asyncio.timeout(self.timeout_seconds):
                return await self._request_valid_reply(system_prompt, user_data, reply_type)
        except TimeoutError:
            message = f"The language model did not reply within {self.timeout_seconds:g} seconds."
        except openai.APIStatusError as error:
            message = f"The language model server answered with status {error.status_code}."
        except openai.APIConnectionError:
            message = "The language model server is unreachable."
        # Raised outside the handlers: a chained error can quote the user's text in the logs.
        raise LanguageModelError(message)

    async def _request_valid_reply(
        self, system_prompt: str, user_data: Mapping[str, object], reply_type: type[ReplyT]
    ) -> ReplyT:
        async with openai.AsyncOpenAI(
            base_url=self.base_url,
            api_key=self.api_key or PLACEHOLDER_API_KEY,
            max_retries=0,
            timeout=None,
        ) as client:
            for temperature in ATTEMPT_TEMPERATURES:
                response = await client.chat.completions.with_raw_response.create(
                    model=self.model,
                    messages=[
                        {"role": "system", "content": system_prompt},
                        {"role": "user", "content": json.dumps(user_data, ensure_ascii=False)},
                    ],
                    response_format=_build_response_format(reply_type),
                    temperature=temperature,
                    max_tokens=MAX_REPLY_TOKENS,
                )
                reply = _parse_reply(response.content, reply_type)
                if reply is not None:
                    return reply
        raise LanguageModelError("The language model's reply was malformed or truncated twice.")


def _build_response_format(reply_type: type[BaseModel]) -> ResponseFormatJSONSchema:
    strict_schema = openai.pydantic_function_tool(reply_type)["function"]["parameters"]
    return {
        "type": "json_schema",
        "json_schema": {"name": reply_type.__name__, "schema": strict_schema, "strict": True},
    }


def _parse_reply(response_body: bytes, reply_type: type[ReplyT]) -> ReplyT | None:
    """Return `None` for a malformed or truncated reply."""
    try:
        choice = _Completion.model_validate_json(response_body).choices[0]
        if choice.finish_reason == "length":
            return None
        return reply_type.model_validate_json(choice.message.content)
    except ValidationError:
        return None
