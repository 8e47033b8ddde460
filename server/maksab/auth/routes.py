from datetime import UTC, datetime

from flask import Blueprint, Response

from maksab.account.accounts import get_or_create_account_id
from maksab.auth.codes import consume_code, send_code
from maksab.auth.rate_limits import limit_code_checks, limit_code_requests
from maksab.auth.schemas import CodeRequest, VerifyRequest, VerifyResponse
from maksab.auth.sessions import authenticate_request, create_session_token, delete_session
from maksab.context import begin_transaction
from maksab.openapi import document_operation
from maksab.parsing import parse_json_body
from maksab.sockets import disconnect_sessions

blueprint = Blueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/request-code")
@document_operation(json=CodeRequest, responses={204: None}, errors=(429,), is_public=True)
@limit_code_requests
def request_code() -> Response:
    """Email a one-time sign-in code."""
    body = parse_json_body(CodeRequest)
    send_code(body.email, "sign_in", body.language)
    return Response(status=204)


@blueprint.post("/verify")
@document_operation(json=VerifyRequest, responses={200: VerifyResponse}, errors=(429,), is_public=True)
@limit_code_checks
def verify_code() -> VerifyResponse:
    """Exchange a code for a session token. The first sign-in creates the account."""
    body = parse_json_body(VerifyRequest)
    consume_code(body.email, "sign_in", body.code)
    now = datetime.now(UTC)
    with begin_transaction() as session:
        account_id = get_or_create_account_id(session, body.email, now)
        token = create_session_token(session, account_id, now)
    return VerifyResponse(token=token, account_id=account_id)


@blueprint.post("/sign-out")
@document_operation(responses={204: None})
def sign_out() -> Response:
    """Revoke this token and disconnect its sockets."""
    identity = authenticate_request()
    with begin_transaction() as session:
        delete_session(session, identity)
    disconnect_sessions([identity.session_id])
    return Response(status=204)
