"""The sync routes. Stored records were validated when they were pushed, so responses skip the pydantic models."""

from datetime import UTC, datetime
from uuid import uuid4

import click
import orjson
from flask import Blueprint, Response
from sqlalchemy import update

from maksab.ai.usage import read_usage
from maksab.auth.sessions import (
    authenticate_request,
    check_session,
    decode_identity,
    get_bearer_token,
    list_session_ids,
)
from maksab.billing.entitlements import read_entitlement
from maksab.context import begin_transaction, get_config
from maksab.openapi import document_operation
from maksab.parsing import parse_query, read_json_body
from maksab.schemas import format_timestamp
from maksab.sockets import notify_sessions
from maksab.sync.models import SyncGeneration
from maksab.sync.pull import read_changes
from maksab.sync.push import apply_push
from maksab.sync.schemas import MAX_PAGE_BYTES, PullQuery, PullResponse, PushRequest, PushResponse
from maksab.sync.validation import validate_push

blueprint = Blueprint("sync", __name__, cli_group=None)


@blueprint.get("/sync")
@document_operation(query=PullQuery, responses={200: PullResponse})
def pull_records() -> Response:
    """Return the records that changed after the cursor, oldest change first."""
    identity = decode_identity(get_bearer_token())
    now = datetime.now(UTC)
    # The most frequent request authenticates inside its own transaction, which saves a second one.
    with begin_transaction() as session:
        check_session(session, identity)
        page = read_changes(session, identity.account_id, parse_query(PullQuery))
        entitlement = read_entitlement(session, identity.account_id, now)
        usage = read_usage(session, identity.account_id, now)
    body = {
        "records": orjson.Fragment(page.records_json),
        "cursor": page.cursor,
        "hasMore": page.has_more,
        "isReset": page.is_reset,
        "serverTime": format_timestamp(datetime.now(UTC)),
        "entitlement": entitlement.model_dump(mode="json"),
        "usage": usage.model_dump(mode="json"),
    }
    return Response(orjson.dumps(body), mimetype="application/json")


@blueprint.put("/sync")
@document_operation(json=PushRequest, responses={200: PushResponse})
def push_records() -> Response:
    """Store each record that is newer than the server's version. Repeating a push changes nothing."""
    account_id = authenticate_request().account_id
    entries = validate_push(read_json_body(MAX_PAGE_BYTES), datetime.now(UTC))
    with begin_transaction() as session:
        outcome = apply_push(session, account_id, entries, get_config().max_records_per_account)
        session_ids = list_session_ids(session, account_id) if outcome.has_changes else []
    notify_sessions(session_ids)
    body = {"results": outcome.results, "serverTime": format_timestamp(datetime.now(UTC))}
    return Response(orjson.dumps(body), mimetype="application/json")


@blueprint.cli.command("rotate-generation")
def rotate_generation() -> None:
    """Invalidate every cursor. Run it after a database restore, before the API starts."""
    with begin_transaction() as session:
        session.execute(update(SyncGeneration).values(id=uuid4()))
    click.echo("Every device will pull all records and push its own again.")
