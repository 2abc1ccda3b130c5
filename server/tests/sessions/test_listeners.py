import pytest

from hovtakt.sessions.listeners import DELETED_LISTENERS, EDITED_LISTENERS, SAVED_LISTENERS
from tests.factories.sessions import save_ride


@pytest.fixture
def received_notes(listeners):
    """Registers a listener that collects the notes of each session it is called with."""
    notes = []

    async def record_notes(context, training_session):
        notes.append(training_session.notes)

    listeners.append(record_notes)
    yield notes
    listeners.remove(record_notes)


@pytest.mark.parametrize("listeners", [SAVED_LISTENERS])
async def test_repeated_post_calls_a_listener_once(client, horse, received_notes):
    ride = await save_ride(client, horse, notes="Sparad")

    await save_ride(client, horse, id=ride["id"])

    assert received_notes == ["Sparad"]


@pytest.mark.parametrize("listeners", [EDITED_LISTENERS])
async def test_edit_calls_a_listener_with_the_new_values(client, ride_path, received_notes):
    await client.patch(ride_path, json={"notes": "Ändrad"})

    assert received_notes == ["Ändrad"]


@pytest.mark.parametrize("listeners", [DELETED_LISTENERS])
async def test_repeated_delete_calls_a_listener_once(client, ride_path, received_notes):
    await client.delete(ride_path)
    await client.delete(ride_path)

    assert len(received_notes) == 1
