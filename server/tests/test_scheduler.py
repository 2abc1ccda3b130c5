import asyncio

from hovtakt.scheduler import ScheduledJob, run_scheduler


async def test_job_runs_at_start_up_with_the_resources(resources):
    arguments = asyncio.Queue()

    with run_scheduler(resources, [ScheduledJob(arguments.put, crontab="0 0 1 1 *")]):
        assert await asyncio.wait_for(arguments.get(), 30) is resources
