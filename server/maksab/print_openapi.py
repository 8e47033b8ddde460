"""Prints the OpenAPI document. Needs no settings, database or Redis."""

import json

from flask import Flask

from maksab.blueprints import register_blueprints
from maksab.openapi import specification


def print_openapi() -> None:
    app = Flask("maksab")
    register_blueprints(app)
    with app.app_context():
        print(json.dumps(specification.spec, indent=2))


if __name__ == "__main__":
    print_openapi()
