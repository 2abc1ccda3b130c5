import csv
from codecs import StreamWriter
from dataclasses import dataclass
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.data_export.queries import stream_sessions
from hovtakt.sessions.models import TrainingSession
from hovtakt.users.models import Language, User

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


@dataclass(frozen=True, kw_only=True)
class CsvLocale:
    """What a spreadsheet program expects in one language."""

    delimiter: str
    decimal_separator: str
    header: str
    type_names: dict[str, str]


CSV_LOCALES = {
    Language.SWEDISH: CsvLocale(
        delimiter=";",
        decimal_separator=",",
        header="Datum;Start;Häst;Typ;Sträcka (km);Tid (min);Skritt (min);Trav (min);Tölt (min);"
        "Galopp (min);Flygande pass (min);Anteckning",
        type_names={"ride": "Ridning", "groundwork": "Markarbete", "other": "Annat"},
    ),
    Language.ENGLISH: CsvLocale(
        delimiter=",",
        decimal_separator=".",
        header="Date,Start,Horse,Type,Distance (km),Duration (min),Walk (min),Trot (min),"
        "Tölt (min),Canter (min),Pace (min),Notes",
        type_names={"ride": "Riding", "groundwork": "Groundwork", "other": "Other"},
    ),
}


async def write_sessions_csv(db_session: AsyncSession, user: User, file: StreamWriter) -> None:
    locale = CSV_LOCALES[user.language]
    # Unquoted text could split into a formula in a program that expects the other delimiter.
    writer = csv.writer(file, delimiter=locale.delimiter, quoting=csv.QUOTE_ALL)
    writer.writerow(locale.header.split(locale.delimiter))
    async for training_session, horse_name in await stream_sessions(db_session, rider_id=user.id):
        writer.writerow(
            [
                training_session.local_date,
                f"{training_session.started_at.astimezone(ZoneInfo(user.time_zone)):%H:%M}",
                _escape_formula(horse_name),
                locale.type_names[training_session.type],
                *_format_measurements(training_session, locale),
                _escape_formula(training_session.notes),
            ]
        )


def _format_measurements(training_session: TrainingSession, locale: CsvLocale) -> list[str]:
    durations_s = [
        training_session.duration_s,
        training_session.walk_duration_s,
        training_session.trot_duration_s,
        training_session.tolt_duration_s,
        training_session.canter_duration_s,
        training_session.pace_duration_s,
    ]
    values = [training_session.distance_m / 1000, *(duration_s / 60 for duration_s in durations_s)]
    return [f"{value:.2f}".replace(".", locale.decimal_separator) for value in values]


def _escape_formula(text: str) -> str:
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text
