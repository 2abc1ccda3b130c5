from collections.abc import Callable, Coroutine, Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from apscheduler.triggers.cron import CronTrigger

from hovtakt.context import Resources


@dataclass(frozen=True)
class ScheduledJob:
    """`crontab` is in UTC."""

    run: Callable[[Resources], Coroutine[None, None, None]]
    crontab: str


@contextmanager
def run_scheduler(resources: Resources, jobs: Iterable[ScheduledJob]) -> Iterator[None]:
    """Run each job at once, to catch up after downtime, and then on its schedule."""
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in jobs:
        scheduler.add_job(
            job.run,
            CronTrigger.from_crontab(job.crontab, timezone=UTC),
            args=[resources],
            next_run_time=datetime.now(UTC),
            # The default skips a run that starts more than a second late.
            misfire_grace_time=None,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
