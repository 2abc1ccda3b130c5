"""The first day of the week and of the month of a `TrainingSession`, by the rider's local date."""

from sqlalchemy import Date, DateTime, cast, func

from hovtakt.sessions.models import TrainingSession

_LOCAL_MIDNIGHT = cast(TrainingSession.local_date, DateTime)

SESSION_WEEK_START = cast(func.date_trunc("week", _LOCAL_MIDNIGHT), Date)
SESSION_MONTH_START = cast(func.date_trunc("month", _LOCAL_MIDNIGHT), Date)
