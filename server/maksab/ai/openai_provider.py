"""A provider that speaks the OpenAI-compatible Chat Completions protocol."""

from typing import TypeVar

import openai
from openai.types.chat import ChatCompletionMessageParam
from pydantic import BaseModel, ValidationError

from maksab.ai.outputs import DOCUMENT_OUTPUTS, MAX_ROW_COUNT, AnswerOutput
from maksab.ai.prompts import build_question_messages, build_scan_messages
from maksab.ai.provider import (
    AiProvider,
    ProviderError,
    ProviderTimeoutError,
    TransientProviderError,
    UnreadableDocumentError,
)
from maksab.ai.schemas import AskRequest, DocType, ScanResult
from maksab.ai.settings import AiSettings

Output = TypeVar("Output", bound=BaseModel)

MAX_ANSWER_TOKENS = 2_000
MAX_DOCUMENT_TOKENS = 16_000


class OpenAiCompatibleProvider:
    def __init__(self, settings: AiSettings) -> None:
        self.name = settings.ai_provider_name
        self.model = settings.ai_model
        # The scan task does its own retrying, and a question has no time for it.
        self.client = openai.OpenAI(
            base_url=settings.ai_base_url, api_key=settings.ai_api_key.get_secret_value(), max_retries=0
        )

    def answer_question(self, request: AskRequest, timeout_seconds: float) -> str:
        messages = build_question_messages(request)
        return self.request_output(AnswerOutput, messages, MAX_ANSWER_TOKENS, timeout_seconds).answer

    def read_document(self, doc_type: DocType, jpeg: bytes, timeout_seconds: float) -> ScanResult:
        messages = build_scan_messages(doc_type, jpeg)
        output = self.request_output(DOCUMENT_OUTPUTS[doc_type], messages, MAX_DOCUMENT_TOKENS, timeout_seconds)
        result = output.build_result()
        if not output.is_readable or not result.rows:
            raise UnreadableDocumentError
        if len(result.rows) > MAX_ROW_COUNT:
            raise ProviderError(f"The output has {len(result.rows)} rows; the limit is {MAX_ROW_COUNT}.")
        return result

    def request_output(
        self,
        output_type: type[Output],
        messages: list[ChatCompletionMessageParam],
        max_tokens: int,
        timeout_seconds: float,
    ) -> Output:
        try:
            completion = self.client.chat.completions.parse(
                model=self.model,
                messages=messages,
                response_format=output_type,
                max_completion_tokens=max_tokens,
                timeout=timeout_seconds,
            )
            output = completion.choices[0].message.parsed
        except openai.APITimeoutError as error:
            raise ProviderTimeoutError(f"No response within {timeout_seconds:.1f} s.") from error
        except (openai.APIConnectionError, openai.RateLimitError, openai.InternalServerError) as error:
            raise TransientProviderError(f"The call raised {type(error).__name__}.") from error
        except ValidationError as error:
            raise TransientProviderError(f"The output is not a valid {output_type.__name__}.") from error
        except openai.OpenAIError as error:
            raise ProviderError(f"The call raised {type(error).__name__}.") from error
        # The client does not validate a 200 response, so a body that is not a completion fails where it is first used.
        except (AttributeError, IndexError, TypeError) as error:
            raise ProviderError("The response is not a chat completion.") from error
        if output is None:
            raise ProviderError("The model refused, or returned no content.")
        return output


def create_ai_provider(settings: AiSettings) -> AiProvider | None:
    """Return the configured provider, or None if there is none."""
    return OpenAiCompatibleProvider(settings) if settings.ai_base_url else None
