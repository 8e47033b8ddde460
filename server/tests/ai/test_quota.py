from collections import Counter
from datetime import UTC, datetime
from uuid import uuid4

import pytest
import time_machine

from maksab.ai.provider import ProviderError
from tests.ai.support import get_counts, post_question, post_scan, push_consent
from tests.support import build_business, get_error, run_concurrently

for_each_call = pytest.mark.parametrize("post", [post_question, post_scan])


def use_quota(post, device):
    assert [post(device).status_code for _ in range(10)] == [200] * 10


@for_each_call
def test_eleventh_call_does_not_reach_provider(owner, provider, post):
    use_quota(post, owner)

    assert get_error(post(owner)) == (429, "quota_exceeded")
    assert len(provider.calls) == 10


@for_each_call
def test_twenty_concurrent_calls_yield_exactly_ten_answers(owner, provider, post):
    statuses = run_concurrently(lambda _: post(owner).status_code, range(20))

    assert Counter(statuses) == {200: 10, 429: 10}
    assert len(provider.calls) == 10


@for_each_call
def test_concurrent_repeats_of_one_id_are_charged_once(owner, provider, post):
    job_id = str(uuid4())

    statuses = run_concurrently(lambda _: post(owner, id=job_id).status_code, range(5))

    assert statuses == [200] * 5
    assert sum(get_counts(owner).values()) == 1


@for_each_call
def test_repeat_of_tenth_call_still_returns_its_result(owner, post):
    job_ids = [str(uuid4()) for _ in range(10)]
    responses = [post(owner, id=job_id) for job_id in job_ids]

    assert post(owner, id=job_ids[-1]).json == responses[-1].json


def test_questions_and_scans_have_separate_quotas(owner):
    use_quota(post_question, owner)

    post_scan(owner)

    assert get_counts(owner) == {"questions": 10, "scans": 1}


def test_accounts_have_separate_quotas(owner, subscribe):
    other_owner = subscribe("other@example.com")
    push_consent(other_owner)
    use_quota(post_question, owner)

    assert post_question(other_owner).json["usage"]["questions"] == 1


@for_each_call
def test_provider_failure_is_not_charged(owner, provider, post):
    provider.errors = [ProviderError()]

    assert get_error(post(owner)) == (502, "provider_failed")
    assert get_counts(owner) == {"questions": 0, "scans": 0}


@for_each_call
def test_thirty_failed_attempts_end_the_day(owner, provider, post):
    provider.errors = [ProviderError()] * 30
    assert [post(owner).status_code for _ in range(30)] == [502] * 30

    assert get_error(post(owner)) == (429, "attempt_limit_exceeded")


class TestReset:
    @pytest.fixture(autouse=True)
    def clock(self):
        with time_machine.travel(datetime(2027, 1, 10, 19, 30, tzinfo=UTC), tick=False) as traveller:
            yield traveller

    @pytest.mark.parametrize(("country", "expected_seconds"), [("BH", 5400), ("AE", 1800)])
    def test_refusal_counts_seconds_to_local_midnight(self, owner, country, expected_seconds):
        owner.push(build_business(country))
        use_quota(post_question, owner)

        assert post_question(owner).json["retryAfterSeconds"] == expected_seconds

    @pytest.mark.parametrize(("country", "expected_status"), [("BH", 429), ("AE", 200)])
    def test_quota_resets_at_local_midnight(self, owner, clock, country, expected_status):
        owner.push(build_business(country))
        use_quota(post_question, owner)

        clock.move_to(datetime(2027, 1, 10, 20, 0, tzinfo=UTC))

        assert post_question(owner).status_code == expected_status
