"""The stand-in for the AI provider. Its rows suit the café sample, and a blank photo is unreadable.

DEV_AI_DELAY_SECONDS makes each call that slow.
"""

import json
import os
import time
from collections.abc import Mapping
from io import BytesIO

from PIL import Image, ImageStat

from maksab.ai.outputs import build_item_row
from maksab.ai.provider import AiProvider, UnreadableDocumentError
from maksab.ai.schemas import AskRequest, DocType, InvoiceDetails, PackUnit, ScanResult, ScanRow

PROVIDER_NAME = "Sample AI"
MIN_BRIGHTNESS_DEVIATION = 4

# Config fields that the dev server and the tests set unless the environment does.
AI_SETTINGS: Mapping[str, object] = {"ai_provider_name": PROVIDER_NAME}


def build_invoice_row(name: str, quantity: str, size: str, unit: PackUnit, price: str, total: str) -> ScanRow:
    return ScanRow(name=name, quantity=quantity, pack_size=size, pack_unit=unit, price=price, line_total=total)


CANNED_RESULTS: Mapping[DocType, ScanResult] = {
    "invoice": ScanResult(
        rows=[
            build_invoice_row("ESPRESSO BEANS", "4", "1", "kg", "10.250", "41.000"),
            build_invoice_row("Fresh Milk", "24", "2", "L", "1.200", "28.800"),
            # A pack size that differs from the stored one, a doubtful match, an unparsed price and a new material.
            build_invoice_row("Sugar", "1", "10", "kg", "3.600", "3.600"),
            build_invoice_row("Halloumi cheese", "3", "850", "g", "4.900", "14.700"),
            build_invoice_row("Cardamom", "2", "250", "g", "3.?50", "7.900"),
            build_invoice_row("Vanilla syrup", "2", "750", "ml", "2.500", "5.000"),
        ],
        invoice=InvoiceDetails(supplier_name="Gulf Food Supplies", number="INV-2041", date=None, total="111.100"),
    ),
    "menu": ScanResult(
        rows=[
            build_item_row("Spanish Latte", price="2.000"),
            build_item_row("Flat White", price="١٫٧٥٠"),
            build_item_row("Karak Tea", price="0.400"),
            build_item_row("Cheesecake", price="2.600"),
            build_item_row("Iced americano", price="1.500"),
        ],
        invoice=None,
    ),
    "salesReport": ScanResult(
        rows=[
            build_item_row("SPANISH LATTE", quantity="412"),
            build_item_row("FLAT WHITE", quantity="268"),
            build_item_row("KARAK TEA", quantity="1530"),
            build_item_row("HALOUMI SANDWICH", quantity="96"),
        ],
        invoice=None,
    ),
}

ANSWER_TEMPLATES = {
    "en": "Your projected net profit this month is {projectedNetProfit} {currency}, "
    "after {monthlyFixedCost} {currency} of fixed costs.",
    "ar": "صافي ربحك المتوقع هذا الشهر {projectedNetProfit} {currency}، "
    "بعد تكاليف ثابتة قدرها {monthlyFixedCost} {currency}.",
}
MISSING_FIGURE_ANSWERS = {"en": "I do not have that figure.", "ar": "هذا الرقم غير متوفر لدي."}


class CannedProvider:
    name = PROVIDER_NAME

    def __init__(self, delay_seconds: float = 0) -> None:
        self.delay_seconds = delay_seconds

    def answer_question(self, request: AskRequest, timeout_seconds: float) -> str:
        time.sleep(self.delay_seconds)
        try:
            return ANSWER_TEMPLATES[request.language].format_map(json.loads(request.summary))
        except (ValueError, KeyError, TypeError):
            return MISSING_FIGURE_ANSWERS[request.language]

    def read_document(self, doc_type: DocType, jpeg: bytes, timeout_seconds: float) -> ScanResult:
        time.sleep(self.delay_seconds)
        if ImageStat.Stat(Image.open(BytesIO(jpeg)).convert("L")).stddev[0] < MIN_BRIGHTNESS_DEVIATION:
            raise UnreadableDocumentError
        return CANNED_RESULTS[doc_type]


def create_dev_ai_provider() -> AiProvider:
    return CannedProvider(float(os.environ.get("DEV_AI_DELAY_SECONDS", "0")))
