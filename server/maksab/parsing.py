"""Validates a request's input, and refuses it with a 4xx `ApiError`."""

import json
from typing import TypeVar

from flask import request
from pydantic import BaseModel, ValidationError
from werkzeug.exceptions import RequestEntityTooLarge

from maksab.errors import ApiError, list_field_errors

Model = TypeVar("Model", bound=BaseModel)

DEFAULT_MAX_BODY_BYTES = 64 * 1024
# A parsed value takes about 25 times the bytes of "{},". A month's snapshot of 1,000 items has about 30,000 values.
MAX_JSON_VALUES = 200_000


def validate_input(model: type[Model], value: object) -> Model:
    try:
        return model.model_validate(value)
    except ValidationError as error:
        message = f"The request is not a valid {model.__name__}."
        raise ApiError(400, "invalid_request", message, fields=list_field_errors(error)) from None


def read_json_body(max_bytes: int = DEFAULT_MAX_BODY_BYTES) -> object:
    # A chunked body is cut off at the limit without an error, so one extra byte is read to detect that.
    request.max_content_length = max_bytes + 1
    body = request.get_data(cache=False)
    if len(body) > max_bytes:
        raise RequestEntityTooLarge
    # Every nested value follows one of these bytes. Those inside strings are counted too.
    if sum(map(body.count, b",[{")) > MAX_JSON_VALUES:
        raise RequestEntityTooLarge(f"The body has more than {MAX_JSON_VALUES} JSON values.")
    try:
        # Unlike faster parsers, json accepts a lone surrogate, so validation can refuse only the value that has it.
        return json.loads(body)
    except ValueError:
        raise ApiError(400, "invalid_request", "The body is not valid JSON.") from None
    except RecursionError:
        raise ApiError(400, "invalid_request", "The body is nested too deeply.") from None


def parse_json_body(model: type[Model], max_bytes: int = DEFAULT_MAX_BODY_BYTES) -> Model:
    return validate_input(model, read_json_body(max_bytes))


def parse_query(model: type[Model]) -> Model:
    return validate_input(model, request.args.to_dict())
