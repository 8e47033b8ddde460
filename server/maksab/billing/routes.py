from flask import Blueprint

blueprint = Blueprint("billing", __name__, cli_group=None)
