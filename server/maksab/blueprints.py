from flask import Flask

from maksab import health
from maksab.account import deletion_page
from maksab.account import routes as account_routes
from maksab.ai import routes as ai_routes
from maksab.auth import routes as auth_routes
from maksab.billing import routes as billing_routes
from maksab.legal import routes as legal_routes
from maksab.sync import routes as sync_routes


def register_blueprints(app: Flask) -> None:
    for module in (
        health,
        auth_routes,
        sync_routes,
        account_routes,
        deletion_page,
        billing_routes,
        legal_routes,
        ai_routes,
    ):
        app.register_blueprint(module.blueprint)
