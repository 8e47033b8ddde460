"""Renders the public HTML pages, which extend templates/layout.html."""

from flask import Response, render_template, request

from maksab.schemas import Language

CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"


def get_page_language() -> Language:
    """Return the language of `?lang=`, else the browser's, else Arabic."""
    requested_language = request.args.get("lang") or request.accept_languages.best_match(["ar", "en"])
    return "en" if requested_language == "en" else "ar"


def render_page(template_name: str, status: int = 200, **context: object) -> Response:
    html = render_template(template_name, language=get_page_language(), **context)
    return Response(html, status, {"Content-Security-Policy": CONTENT_SECURITY_POLICY}, mimetype="text/html")
