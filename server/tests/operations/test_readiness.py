import pytest

from hovtakt.health.service import NotReadyError, require_readiness
from hovtakt.realtime.registry import ConnectionRegistry


async def test_worker_without_a_listen_connection_is_not_ready(resources):
    with pytest.raises(NotReadyError, match="LISTEN"):
        await require_readiness(resources, ConnectionRegistry())


async def test_worker_without_a_media_directory_is_not_ready(resources):
    registry = ConnectionRegistry()
    registry.listening.set()

    with pytest.raises(NotReadyError, match="MEDIA_DIRECTORY"):
        await require_readiness(resources, registry)
