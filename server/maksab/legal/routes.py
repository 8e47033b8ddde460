from flask import Blueprint, Response

from maksab.context import get_config, get_services
from maksab.pages import get_page_language, render_page

blueprint = Blueprint("legal", __name__, template_folder="templates")


def render_legal_page(name: str) -> Response:
    config = get_config()
    ai_provider = get_services().ai_provider
    return render_page(
        f"{name}.{get_page_language()}.html",
        operator_name=config.operator_name,
        operator_email=config.operator_email,
        ai_provider_name=ai_provider.name if ai_provider else None,
    )


@blueprint.get("/privacy")
def show_privacy_policy() -> Response:
    return render_legal_page("privacy")


@blueprint.get("/terms")
def show_terms() -> Response:
    return render_legal_page("terms")
