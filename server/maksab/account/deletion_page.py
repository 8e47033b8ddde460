"""The web page that deletes an account without the app, as Google Play requires.

It sets no cookie and the emailed code is the only credential, so its forms need no CSRF token.
"""

from flask import Blueprint, Response, request

from maksab.account.accounts import erase_account, find_account_id
from maksab.auth.codes import consume_code, delete_code_state, send_code
from maksab.auth.rate_limits import limit_code_checks, limit_code_requests
from maksab.auth.schemas import CodeRequest, VerifyRequest
from maksab.context import begin_transaction
from maksab.errors import convert_to_api_error
from maksab.pages import get_page_language, render_page
from maksab.parsing import validate_input

blueprint = Blueprint("deletion_page", __name__, template_folder="templates", url_prefix="/account/delete")

TEMPLATE_NAME = "delete_account.html"


@blueprint.get("")
@blueprint.get("/confirm")
def show_email_form() -> Response:
    return render_page(TEMPLATE_NAME, step="email")


@blueprint.post("")
@limit_code_requests
def request_deletion_code() -> Response:
    form = validate_input(CodeRequest, request.form.to_dict())
    send_code(form.email, "delete_account", get_page_language())
    return render_page(TEMPLATE_NAME, step="code", email=form.email)


@blueprint.post("/confirm")
@limit_code_checks
def confirm_deletion() -> Response:
    form = validate_input(VerifyRequest, request.form.to_dict())
    consume_code(form.email, "delete_account", form.code)
    with begin_transaction() as session:
        account_id = find_account_id(session, form.email)
        delete_code_state(session, form.email)
    if account_id is None:
        return render_page(TEMPLATE_NAME, step="no_account", email=form.email)
    erase_account(account_id)
    return render_page(TEMPLATE_NAME, step="deleted", email=form.email)


@blueprint.errorhandler(Exception)
def show_error(error: Exception) -> Response:
    api_error = convert_to_api_error(error)
    if api_error.status == 413:
        return render_page(TEMPLATE_NAME, api_error.status, step="email", error=api_error.body)
    can_retry_code = request.endpoint == "deletion_page.confirm_deletion" and api_error.body.code != "code_expired"
    return render_page(
        TEMPLATE_NAME,
        api_error.status,
        step="code" if can_retry_code else "email",
        email=request.form.get("email", ""),
        error=api_error.body,
    )
