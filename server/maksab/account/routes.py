from flask import Blueprint, Response

from maksab.account.accounts import erase_account
from maksab.auth.sessions import authenticate_request
from maksab.openapi import document_operation

blueprint = Blueprint("account", __name__)


@blueprint.delete("/account")
@document_operation(responses={204: None})
def delete_account() -> Response:
    """Delete the account with all of its data. Its tokens then get 401 `account_deleted`."""
    erase_account(authenticate_request().account_id)
    return Response(status=204)
