from flask import Blueprint

blueprint = Blueprint("legal", __name__, template_folder="templates")
