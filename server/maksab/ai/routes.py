from flask import Blueprint

blueprint = Blueprint("ai", __name__)
