from typing import Protocol

from maksab.ai.schemas import AskRequest, DocType, ScanResult


class ProviderError(Exception):
    """The provider gave no usable response. The message holds no user data, so it can be logged."""


class TransientProviderError(ProviderError):
    """A failure that a later call may not have."""


class ProviderTimeoutError(TransientProviderError):
    pass


class UnreadableDocumentError(Exception):
    """The image is damaged, or shows no legible document of the requested type."""


class AiProvider(Protocol):
    """Answers questions and reads documents. Both methods raise ProviderError."""

    @property
    def name(self) -> str: ...

    def answer_question(self, request: AskRequest, timeout_seconds: float) -> str: ...

    def read_document(self, doc_type: DocType, jpeg: bytes, timeout_seconds: float) -> ScanResult:
        """Return at least one row, or raise UnreadableDocumentError."""
        ...
