"""Collects the routes' declared schemas into the OpenAPI document."""

from collections.abc import Callable, Mapping
from typing import cast

import flask
from pydantic import BaseModel
from spectree import Response, SecurityScheme, SpecTree
from spectree.models import SecureType, SecuritySchemeData

from maksab.schemas import ErrorResponse

View = Callable[..., BaseModel | flask.Response | tuple[BaseModel, int]]
DocumentedView = Callable[..., flask.Response]

specification = SpecTree(
    "flask",
    title="Maksab API",
    version="1.0.0",
    mode="strict",
    annotations=False,
    naming_strategy=lambda model: model.__name__,
    nested_naming_strategy=lambda _parent_name, name: name,
    validation_error_status=400,
    validation_error_model=ErrorResponse,
    security_schemes=[SecurityScheme(name="bearer", data=SecuritySchemeData(type=SecureType.HTTP, scheme="bearer"))],
)


def document_operation(
    *,
    responses: Mapping[int, type[BaseModel] | None],
    errors: tuple[int, ...] = (),
    json: type[BaseModel] | None = None,
    query: type[BaseModel] | None = None,
    form: type[BaseModel] | None = None,
    is_public: bool = False,
) -> Callable[[View], DocumentedView]:
    """Publish a view in the OpenAPI document, and serialize the model that it returns.

    `errors` lists the view's own error statuses. The view validates its input with `maksab.parsing`.
    """
    error_statuses = {*errors, 400, 413, 503} | (set() if is_public else {401})
    models = {**dict.fromkeys(error_statuses, ErrorResponse), **responses}

    def decorate_view(view: View) -> DocumentedView:
        decorator = specification.validate(
            json=json,
            query=query,
            form=form,
            resp=Response(**{f"HTTP_{status}": models[status] for status in sorted(models)}),
            security=None if is_public else {"bearer": []},
            operation_id=view.__name__,
            skip_validation=True,
        )
        return cast(DocumentedView, decorator(view))

    return decorate_view
