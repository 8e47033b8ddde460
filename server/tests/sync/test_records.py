import json
from datetime import UTC, datetime

import pytest

from dev.database import SERVER_DIRECTORY
from maksab.sync.repository import ValidRecord
from maksab.sync.validation import validate_push
from tests.support import UPDATED_AT, build_material, build_record

CASE_PATHS = sorted((SERVER_DIRECTORY.parent / "dev" / "cases").glob("*.business.json"))
RECORD_TYPES_BY_SECTION = {
    "materials": "material",
    "priceHistory": "priceHistory",
    "items": "item",
    "components": "component",
    "channels": "channel",
    "channelPrices": "channelPrice",
    "salesEstimates": "salesEstimate",
    "fixedCosts": "fixedCost",
    "monthRecords": "monthRecord",
    "channelIncomes": "channelIncome",
    "saleLines": "saleLine",
    "purchaseLines": "purchaseLine",
}
FIELDS_MISSING_FROM_CASES = {
    "item": {"iconName": None},
    "component": {"sortIndex": 0},
    "monthRecord": {"incomeTotal": "0", "purchasesTotal": "0", "closedAt": UPDATED_AT, "snapshot": None},
}
OTHER_RECORDS = [
    build_record("aiConsent", "consent", {"granted": True, "grantedAt": UPDATED_AT, "providerName": "Sample AI"}),
    build_record(
        "suggestionDismissal",
        "price:latte:app",
        {"kind": "price", "targetIds": ["latte", "app"], "suggestedPrice": "2"},
    ),
]


def load_case_records(path):
    case = json.loads(path.read_text(encoding="utf-8"))
    entities = [("business", case["business"])] + [
        (record_type, entity) for section, record_type in RECORD_TYPES_BY_SECTION.items() for entity in case[section]
    ]
    return [
        build_record(record_type, entity.pop("id"), {**FIELDS_MISSING_FROM_CASES.get(record_type, {}), **entity})
        for record_type, entity in entities
    ]


EXAMPLES = {record["type"]: record for record in load_case_records(CASE_PATHS[0]) + OTHER_RECORDS}


def build_example(record_type, **fields):
    example = EXAMPLES[record_type]
    return {**example, "payload": {**example["payload"], **fields}}


def validate(record):
    return validate_push({"records": [record]}, datetime.now(UTC))[0]


@pytest.mark.parametrize("path", CASE_PATHS, ids=lambda path: path.name)
def test_sample_business_syncs_unchanged(device, path):
    records = load_case_records(path) + OTHER_RECORDS

    device.push(*records)

    assert device.pull()["records"] == records


@pytest.mark.parametrize(
    ("record_type", "fields"),
    [
        ("material", {"name": "🌾" * 120}),
        ("material", {"packPrice": "999999999999.999999"}),
        ("material", {"packPrice": "0"}),
        ("material", {"packSize": "0.000001"}),
        ("item", {"wastePct": "90", "batchYield": "1"}),
        ("item", {"kind": "service", "commissionPerJob": "1", "jobCommissionPct": "99.999999"}),
        ("business", {"vatRate": "100"}),
        ("component", {"refId": "no-such-material"}),
    ],
)
def test_value_at_its_limit_is_valid(record_type, fields):
    assert isinstance(validate(build_example(record_type, **fields)), ValidRecord)


@pytest.mark.parametrize(
    ("record_type", "field_name", "value"),
    [
        ("material", "name", ""),
        ("material", "name", "  "),
        ("material", "name", "ن" * 121),
        ("material", "packSize", "0.000"),
        ("material", "packUnit", "lb"),
        ("material", "gramsPerMl", "0"),
        ("material", "packPrice", 2.5),
        ("material", "packPrice", float("nan")),
        ("material", "packPrice", "-1"),
        ("material", "packPrice", "1e3"),
        ("material", "packPrice", "١"),
        ("material", "packPrice", "1\n"),
        ("material", "packPrice", "1000000000000"),
        ("material", "packPrice", "0.0000001"),
        ("material", "unknownField", "1"),
        ("item", "wastePct", "90.000001"),
        ("item", "batchYield", "0.5"),
        ("item", "jobCommissionPct", "100"),
        ("item", "archived", 0),
        ("component", "quantity", "0"),
        ("component", "sortIndex", "1"),
        ("channel", "commissionPct", "100"),
        ("channel", "usageFactor", "0"),
        ("business", "vatRate", "100.1"),
        ("business", "currency", "USD"),
        ("saleLine", "monthId", "2026-13"),
        ("priceHistory", "changedAt", "2026-02-30T00:00:00.000Z"),
    ],
)
def test_invalid_field_is_named_in_the_rejection(record_type, field_name, value):
    rejection = validate(build_example(record_type, **{field_name: value}))

    assert [field.path for field in rejection.fields] == [f"payload.{field_name}"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("id", ""),
        ("id", "a" * 256),
        ("updatedAt", "2025-01-01T10:00:00Z"),
        ("updatedAt", "0000-01-01T10:00:00.000Z"),
        ("deviceId", "جهاز"),
        ("isDeleted", "false"),
        ("payload", None),
    ],
)
def test_invalid_sync_field_is_named_in_the_rejection(field_name, value):
    rejection = validate(build_material(**{field_name: value}))

    assert [field.path for field in rejection.fields] == [field_name]


def test_nullable_field_must_be_present():
    record = build_material()
    del record["payload"]["packPrice"]

    assert validate(record).fields[0].path == "payload.packPrice"


def test_only_a_service_has_a_job_commission():
    assert validate(build_example("item", kind="product", commissionPerJob="0.5")).code == "invalid_record"


def test_purchase_without_a_material_has_no_packs():
    assert validate(build_example("purchaseLine", materialId=None, packs="2")).code == "invalid_record"


@pytest.mark.parametrize(
    "record_type",
    [
        "business",
        "channelPrice",
        "salesEstimate",
        "monthRecord",
        "channelIncome",
        "saleLine",
        "aiConsent",
        "suggestionDismissal",
    ],
)
def test_derived_id_must_match_the_payload(record_type):
    rejection = validate({**EXAMPLES[record_type], "id": "other"})

    assert f"id must be {EXAMPLES[record_type]['id']!r}" in rejection.fields[0].message


@pytest.mark.parametrize(
    "record",
    [
        build_material("bad", name="a\x00b"),
        build_material("bad", name="\\\x00"),
        build_material("bad", name="cut \ud83d"),
        build_material("\ud83d"),
        build_material("bad", type=["material"]),
        build_material("bad", payload={"count": 10**30}),
        {},
    ],
)
def test_record_that_postgresql_cannot_store_is_rejected_alone(device, record):
    results = device.push(record, build_material())

    assert [result["status"] for result in results] == ["rejected", "accepted"]


def test_list_is_validated_only_up_to_its_first_invalid_element():
    rejection = validate(build_example("suggestionDismissal", targetIds=["a", 1, 2]))

    assert [field.path for field in rejection.fields] == ["payload.targetIds.1"]
