import pytest

from tests.factories.events import build_event_body
from tests.factories.notifications import list_sent_bodies


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"startAt": "2027-01-17T09:00:00Z"}, ["Tiden har ändrats."]),
        ({"location": "Ridhuset"}, ["Platsen har ändrats."]),
        ({"lat": 59.93, "lng": 17.41}, ["Platsen har ändrats."]),
        ({"description": "Ta med fika"}, ["Informationen har uppdaterats."]),
        ({}, []),
    ],
)
async def test_participant_is_told_what_changed(
    client, other_user, gateways, event_path, changes, expected
):
    await client.put(event_path, json=build_event_body(**changes))

    assert list_sent_bodies(gateways, other_user) == expected


async def test_repeated_cancellation_notifies_once(client, other_user, gateways, event_path):
    await client.post(f"{event_path}/cancel")
    await client.post(f"{event_path}/cancel")

    assert list_sent_bodies(gateways, other_user) == ["Eventet är inställt."]


async def test_toggled_signup_notifies_the_organizer_once(other_client, user, gateways, event_path):
    await other_client.delete(f"{event_path}/signup")
    await other_client.put(f"{event_path}/signup")

    assert list_sent_bodies(gateways, user) == ["Sara Nyberg har anmält sig."]
