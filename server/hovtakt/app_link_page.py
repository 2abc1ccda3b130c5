"""A web page that opens the app, since SMS and mail clients make only http(s) links tappable."""

from collections.abc import Mapping
from dataclasses import dataclass
from html import escape
from string import Template

from fastapi import Request
from fastapi.responses import HTMLResponse

from hovtakt.users.models import Language

_BUTTON_LABELS = {Language.SWEDISH: "Öppna Hovtakt", Language.ENGLISH: "Open Hovtakt"}

# The URL may hold a secret, so it must reach neither a cache nor another site.
_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}

_PAGE_TEMPLATE = Template("""\
<!doctype html>
<html lang="$language">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>$title · Hovtakt</title>
<style>
  body { display: grid; place-items: center; min-height: 90vh; margin: 0;
         background: #0a0a0a; color: #fff; font: 17px/24px system-ui, sans-serif; }
  main { max-width: 340px; padding: 24px; text-align: center; }
  header { color: #8fa9ff; font-weight: 900; letter-spacing: 1px; text-transform: uppercase; }
  h1 { margin: 12px 0; font-size: 32px; font-weight: 800; line-height: 38px; }
  p { margin: 0 0 32px; color: #a3a6ae; }
  a { display: block; padding: 16px; border-radius: 28px; background: #274dd3; color: #fff;
      font-weight: 700; text-decoration: none; }
</style>
<main>
  <header>Hovtakt</header>
  <h1>$title</h1>
  <p>$message</p>
  <a href="$app_url">$button_label</a>
</main>
</html>
""")


@dataclass(frozen=True, kw_only=True)
class PageText:
    title: str
    message: str


def render_app_link_page(
    request: Request, *, app_url: str, texts: Mapping[Language, PageText]
) -> HTMLResponse:
    """Link to `app_url`, in English if the browser prefers it and otherwise in Swedish."""
    prefers_english = request.headers.get("Accept-Language", "").startswith("en")
    language = Language.ENGLISH if prefers_english else Language.SWEDISH
    page = _PAGE_TEMPLATE.substitute(
        language=language,
        title=escape(texts[language].title),
        message=escape(texts[language].message),
        app_url=escape(app_url),
        button_label=_BUTTON_LABELS[language],
    )
    return HTMLResponse(page, headers=_HEADERS)
