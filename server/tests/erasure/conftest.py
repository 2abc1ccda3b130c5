import pytest

from hovtakt.erasure.jobs import erase_deleted_accounts, erase_deleted_horses


@pytest.fixture
def run_erasure(resources):
    async def run_jobs():
        await erase_deleted_accounts(resources)
        await erase_deleted_horses(resources)

    return run_jobs
