"""What the model must return. Each class becomes a strict JSON schema, and validates the response.

Limits are enforced by validators, since providers support different subsets of JSON Schema's constraints.
"""

import datetime
import re
from abc import abstractmethod
from typing import Annotated

from pydantic import AfterValidator, BaseModel, Field

from maksab.ai.schemas import MAX_ANSWER_LENGTH, DocType, InvoiceDetails, PackUnit, ScanResult, ScanRow
from maksab.records.fields import MAX_NAME_LENGTH

MAX_ROW_COUNT = 200
# Control characters other than the line feed, and the bidirectional controls that could reorder displayed text.
CONTROL_CHARACTERS = re.compile(r"[\x00-\x09\x0b-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")


def clean_line(text: str) -> str:
    return " ".join(CONTROL_CHARACTERS.sub(" ", text).split())[:MAX_NAME_LENGTH].strip()


def clean_answer(text: str) -> str:
    answer = CONTROL_CHARACTERS.sub("", text).strip()
    if not 0 < len(answer) <= MAX_ANSWER_LENGTH:
        raise ValueError(f"answer must have 1 to {MAX_ANSWER_LENGTH} characters")
    return answer


def parse_date(text: str | None) -> datetime.date | None:
    try:
        return datetime.date.fromisoformat(text or "")
    except ValueError:
        return None


Line = Annotated[str, AfterValidator(clean_line)]


class AnswerOutput(BaseModel):
    answer: Annotated[str, AfterValidator(clean_answer)]


class DocumentOutput(BaseModel):
    is_readable: bool = Field(description="False if the image is not a legible document of the requested type.")

    @abstractmethod
    def build_result(self) -> ScanResult: ...


class InvoiceLine(BaseModel):
    name: Line = Field(description="The product's name, without its pack size.")
    pack_count: Line | None = Field(description="How many packs were bought.")
    pack_size: Line | None = Field(description="The content of one pack, without its unit: 2 for a 2 L bottle.")
    pack_unit: PackUnit | None
    pack_price: Line | None = Field(description="The price of one pack.")
    line_total: Line | None


class InvoiceOutput(DocumentOutput):
    supplier_name: Line | None
    invoice_number: Line | None
    date: Line | None = Field(description="The Gregorian date as YYYY-MM-DD. Printed dates put the day first.")
    total: Line | None = Field(description="The final amount due.")
    lines: list[InvoiceLine]

    def build_result(self) -> ScanResult:
        rows = [
            ScanRow(
                name=line.name,
                quantity=line.pack_count,
                price=line.pack_price,
                pack_size=line.pack_size,
                pack_unit=line.pack_unit,
                line_total=line.line_total,
            )
            for line in self.lines
        ]
        details = InvoiceDetails(
            supplier_name=self.supplier_name, number=self.invoice_number, date=parse_date(self.date), total=self.total
        )
        return ScanResult(rows=rows, invoice=details)


def build_item_row(name: str, *, quantity: str | None = None, price: str | None = None) -> ScanRow:
    return ScanRow(name=name, quantity=quantity, price=price, pack_size=None, pack_unit=None, line_total=None)


class MenuLine(BaseModel):
    name: Line = Field(description="The product or service. Give each size its own line, with the size in the name.")
    price: Line | None


class MenuOutput(DocumentOutput):
    lines: list[MenuLine]

    def build_result(self) -> ScanResult:
        return ScanResult(rows=[build_item_row(line.name, price=line.price) for line in self.lines], invoice=None)


class SalesLine(BaseModel):
    name: Line
    units_sold: Line | None = Field(description="The quantity sold, not the revenue.")


class SalesReportOutput(DocumentOutput):
    lines: list[SalesLine]

    def build_result(self) -> ScanResult:
        rows = [build_item_row(line.name, quantity=line.units_sold) for line in self.lines]
        return ScanResult(rows=rows, invoice=None)


DOCUMENT_OUTPUTS: dict[DocType, type[DocumentOutput]] = {
    "invoice": InvoiceOutput,
    "menu": MenuOutput,
    "salesReport": SalesReportOutput,
}
