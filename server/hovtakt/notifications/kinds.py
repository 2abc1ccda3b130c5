from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum

from hovtakt.users.models import Language

# These keep a notification within one socket message, whatever its characters.
MAX_TITLE_LENGTH = 160
MAX_BODY_LENGTH = 300

# A value that differs by language, such as a date, is a mapping from `Language` to its text.
TemplateParams = Mapping[str, object]


class NotificationCategory(StrEnum):
    """What one toggle in the app's settings turns off."""

    PLAN = "plan"
    SHOEING = "shoeing"
    HORSES = "horses"
    FOLLOWERS = "followers"
    ENGAGEMENT = "engagement"
    EVENTS = "events"
    LIVE_RIDES = "liveRides"
    TREAT_CACHES = "treatCaches"


@dataclass(frozen=True, kw_only=True)
class NotificationText:
    title: str
    body: str = ""


@dataclass(frozen=True, kw_only=True)
class NotificationKind:
    """Declared by the domain that sends it. `url` and the texts are `str.format` templates."""

    category: NotificationCategory
    url: str
    sv: NotificationText
    en: NotificationText

    def render_url(self, params: TemplateParams) -> str:
        return self.url.format_map(params)

    def render_text(self, language: Language, params: TemplateParams) -> NotificationText:
        template = {Language.SWEDISH: self.sv, Language.ENGLISH: self.en}[language]
        values = {
            name: value[language] if isinstance(value, Mapping) else value
            for name, value in params.items()
        }
        return NotificationText(
            title=_truncate_text(template.title.format_map(values), MAX_TITLE_LENGTH),
            body=_truncate_text(template.body.format_map(values), MAX_BODY_LENGTH),
        )


def _truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else f"{text[: max_length - 1]}…"
