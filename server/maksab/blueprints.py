from flask import Blueprint, Flask, abort

from maksab.auth.schemas import CodeRequest, VerifyRequest, VerifyResponse
from maksab.openapi import document_operation
from maksab.sync.schemas import PullQuery, PullResponse, PushRequest, PushResponse

blueprint = Blueprint("api", __name__)


@blueprint.post("/auth/request-code")
@document_operation(json=CodeRequest, responses={204: None}, errors=(429,), is_public=True)
def request_code() -> None:
    abort(501)


@blueprint.post("/auth/verify")
@document_operation(json=VerifyRequest, responses={200: VerifyResponse}, errors=(429,), is_public=True)
def verify_code() -> None:
    abort(501)


@blueprint.post("/auth/sign-out")
@document_operation(responses={204: None})
def sign_out() -> None:
    abort(501)


@blueprint.get("/sync")
@document_operation(query=PullQuery, responses={200: PullResponse})
def pull_records() -> None:
    abort(501)


@blueprint.put("/sync")
@document_operation(json=PushRequest, responses={200: PushResponse})
def push_records() -> None:
    abort(501)


@blueprint.delete("/account")
@document_operation(responses={204: None})
def delete_account() -> None:
    abort(501)


def register_blueprints(app: Flask) -> None:
    app.register_blueprint(blueprint)
