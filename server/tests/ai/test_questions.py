from uuid import uuid4

import pytest

from maksab.ai.provider import ProviderTimeoutError
from tests.ai.support import get_counts, post_question
from tests.support import get_error


def test_answer_comes_with_new_usage(owner):
    body = post_question(owner).json

    assert (body["answer"], body["usage"]["questions"]) == ("Answer", 1)


def test_repeated_id_does_not_reach_provider_again(owner, provider):
    question_id = str(uuid4())
    post_question(owner, id=question_id)

    assert post_question(owner, id=question_id).json["answer"] == "Answer"
    assert len(provider.calls) == 1


def test_provider_timeout_is_not_charged(owner, provider):
    provider.errors = [ProviderTimeoutError()]

    assert get_error(post_question(owner)) == (504, "provider_timeout")
    assert get_counts(owner)["questions"] == 0


@pytest.mark.parametrize("config_overrides", [{"ai_response_deadline_seconds": 1e-6}])
def test_answer_after_deadline_is_not_charged(owner):
    assert get_error(post_question(owner)) == (504, "provider_timeout")
    assert get_counts(owner)["questions"] == 0


@pytest.mark.parametrize("question", ["", "  ", "س" * 1001], ids=["empty", "blank", "long"])
def test_invalid_question_is_a_field_error(owner, question):
    response = post_question(owner, question=question)

    assert (response.status_code, response.json["fields"][0]["path"]) == (400, "question")


def test_request_at_every_limit_is_accepted(owner):
    history = [{"question": "س" * 1000, "answer": "ج" * 4000}] * 3

    assert post_question(owner, question="س" * 1000, summary="م" * 16_000, history=history).status_code == 200
