import json
from datetime import datetime

import pytest
import time_machine


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(datetime.fromisoformat("2027-01-10T09:00:00Z"), tick=False) as traveller:
        yield traveller


@pytest.fixture
def verify():
    """`verify(device, **fields)` submits the fake store's evidence of a monthly purchase without a trial."""

    def submit_evidence(device, **fields):
        purchase = {"id": "p1", "plan": "monthly", "trialEndsAt": None, "expiresAt": "2027-02-10T09:00:00Z", **fields}
        return device.request("POST", "/billing/verify", json={"store": "appStore", "token": json.dumps(purchase)})

    return submit_evidence
