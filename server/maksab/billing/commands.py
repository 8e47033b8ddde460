"""The operator's commands. A grant is independent of purchases, so neither command changes what a store sold."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

import click
from flask.cli import with_appcontext
from sqlalchemy.orm import Session

from maksab.account.accounts import find_account_id
from maksab.auth.schemas import normalize_email
from maksab.billing.entitlements import lock_entitlement, read_entitlement
from maksab.context import begin_transaction
from maksab.schemas import format_timestamp
from maksab.sockets import notify_account

MAX_GRANT_DAYS = 3650


def require_account_id(session: Session, email: str) -> UUID:
    try:
        account_id = find_account_id(session, normalize_email(email))
    except ValueError as error:
        raise click.BadParameter(str(error), param_hint="EMAIL") from error
    if account_id is None:
        raise click.ClickException(f"No account has the address {email}. Its owner must sign in once first.")
    return account_id


@click.command("grant-subscription")
@click.argument("email")
@click.option("--days", "day_count", required=True, type=click.IntRange(1, MAX_GRANT_DAYS), help="Days to add.")
@with_appcontext
def grant_subscription(email: str, day_count: int) -> None:
    """Add days of the paid tier to the account of EMAIL, after any that it already has."""
    now = datetime.now(UTC)
    with begin_transaction() as session:
        account_id = require_account_id(session, email)
        row = lock_entitlement(session, account_id)
        granted_until = max(filter(None, (now, row.expires_at, row.granted_until))) + timedelta(days=day_count)
        row.granted_until = granted_until
    notify_account(account_id)
    click.echo(f"The account has the paid tier until {format_timestamp(granted_until)}.")


@click.command("revoke-subscription")
@click.argument("email")
@with_appcontext
def revoke_subscription(email: str) -> None:
    """End the granted days of the account of EMAIL. A store subscription continues."""
    now = datetime.now(UTC)
    with begin_transaction() as session:
        account_id = require_account_id(session, email)
        row = lock_entitlement(session, account_id)
        if row.granted_until is None or row.granted_until <= now:
            raise click.ClickException(f"The account of {email} has no active grant.")
        row.granted_until = now
        entitlement = read_entitlement(session, account_id, now)
    notify_account(account_id)
    if entitlement.tier == "pro":
        click.echo(f"The grant has ended. The store subscription continues until {entitlement.expires_at}.")
    else:
        click.echo("The grant has ended. The account is on the free tier.")
