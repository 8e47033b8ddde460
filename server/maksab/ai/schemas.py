import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from maksab.records.fields import validate_not_blank
from maksab.schemas import ApiModel, Language

MAX_QUESTION_LENGTH = 1_000
MAX_ANSWER_LENGTH = 4_000
MAX_SUMMARY_LENGTH = 16_000
MAX_HISTORY_LENGTH = 3

DocType = Literal["invoice", "menu", "salesReport"]
PackUnit = Literal["g", "kg", "ml", "L", "piece"]
Question = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_QUESTION_LENGTH), AfterValidator(validate_not_blank)
]


class Usage(ApiModel):
    date: datetime.date = Field(description="Today's date in the business's country.")
    questions: int
    scans: int


class AiProviderResponse(ApiModel):
    name: str | None = Field(description="The provider's display name, or null if the server has no provider.")


class Exchange(ApiModel):
    question: Question
    answer: str = Field(max_length=MAX_ANSWER_LENGTH)


class AskRequest(ApiModel):
    id: UUID = Field(description="Chosen by the app. Repeating it returns the first outcome without a second charge.")
    question: Question
    language: Language
    summary: str = Field(max_length=MAX_SUMMARY_LENGTH, description="JSON text with the figures to answer from.")
    history: list[Exchange] = Field(default=[], max_length=MAX_HISTORY_LENGTH, description="Oldest first.")


class AskResponse(ApiModel):
    answer: str
    usage: Usage


class ScanRequest(ApiModel):
    id: UUID = Field(description="Chosen by the app. Repeating it returns the first outcome without a second charge.")
    doc_type: DocType
    image: str | None = Field(default=None, description="A JPEG, PNG or WebP file in base64. A repeat can omit it.")


class ScanRow(ApiModel):
    """One line of a document. Numbers are the printed text, which the app parses."""

    name: str
    quantity: str | None = Field(description="Packs bought on an invoice, or units sold in a sales report.")
    price: str | None = Field(description="The pack price on an invoice, or the selling price on a menu.")
    pack_size: str | None
    pack_unit: PackUnit | None
    line_total: str | None


class InvoiceDetails(ApiModel):
    supplier_name: str | None
    number: str | None
    date: datetime.date | None
    total: str | None


class ScanResult(ApiModel):
    rows: list[ScanRow]
    invoice: InvoiceDetails | None


class ScanResponse(ScanResult):
    usage: Usage


class ScanPendingResponse(ApiModel):
    status: Literal["pending"]
