"""Turns a template into a response with the public pages' security headers."""

import gzip
from functools import partial

from jinja2 import Environment, PackageLoader, StrictUndefined
from starlette.requests import Request
from starlette.responses import HTMLResponse

from kerbnote.core.i18n import Language, get_locale, translate
from kerbnote.scanner.assets import build_stylesheet, load_script
from kerbnote.scanner.language import add_selected_language, resolve_language
from kerbnote.scanner.themes import ColorScheme
from kerbnote.vehicles.models import DEFAULT_THEME_ID

PRIVACY_HEADERS = {
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}

# `img-src data:` admits the empty icon that prevents a request for /favicon.ico.
_CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src {style}; script-src {script}; connect-src 'self'; "
    "img-src data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)

_environment = Environment(
    loader=PackageLoader("kerbnote.scanner"),
    autoescape=True,
    auto_reload=False,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
_environment.globals["language_names"] = {
    language: str(get_locale(language).language_name).capitalize() for language in Language
}


def render_html(
    template_name: str,
    *,
    language: Language,
    theme_id: int,
    color_scheme: ColorScheme | None,
    **context: object,
) -> str:
    return _environment.get_template(template_name).render(
        language=language,
        t=partial(translate, language),
        stylesheet=build_stylesheet(theme_id, color_scheme),
        **context,
    )


def render_page(
    request: Request,
    template_name: str,
    *,
    status_code: int = 200,
    theme_id: int = DEFAULT_THEME_ID,
    script_name: str | None = None,
    **context: object,
) -> HTMLResponse:
    """Render a template that extends `base.html`, in the language of `request`."""
    script = load_script(script_name) if script_name else None
    html = render_html(
        template_name,
        language=resolve_language(request),
        theme_id=theme_id,
        color_scheme=None,
        script=script,
        is_preview=False,
        build_url=partial(add_selected_language, request),
        **context,
    )
    policy = _CONTENT_SECURITY_POLICY.format(
        style=build_stylesheet(theme_id, None).csp_source,
        script=script.csp_source if script else "'none'",
    )
    headers = {**PRIVACY_HEADERS, "Content-Security-Policy": policy, "Vary": "Accept-Encoding"}
    body = html.encode()
    # Compressed here because a middleware would add its cost to every API request.
    if "gzip" in request.headers.get("accept-encoding", ""):
        body = gzip.compress(body, compresslevel=6)
        headers["Content-Encoding"] = "gzip"
    return HTMLResponse(body, status_code, headers)
