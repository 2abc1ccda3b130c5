from tests.api_client import list_item_values
from tests.factories.live_shares import create_contact, end_share, put_share


async def test_end_erases_the_position(client, get_share, send_position):
    await send_position()

    await end_share(client)

    share = (await get_share()).json()
    assert (share["position"], share["endReason"]) == (None, "rideEnded")


async def test_position_after_the_end_is_dropped(client, get_share, send_position):
    await end_share(client)

    await send_position()

    assert (await get_share()).json()["position"] is None


async def test_ended_share_is_not_listed(client, other_client, viewer):
    await end_share(client)

    assert (await other_client.get("/live-shares")).json() == {"items": []}


async def test_repeated_end_notifies_once(client, get_pushed_titles):
    await end_share(client)
    await end_share(client)

    assert get_pushed_titles() == ["Elin Lindqvist har avslutat ritten"]


async def test_stopping_does_not_report_the_ride_as_ended(client, get_pushed_titles):
    await end_share(client, reason="stopped")

    assert get_pushed_titles() == ["Elin Lindqvist har slutat dela ritten"]


async def test_end_replaces_the_earlier_notifications(client, other_client, send_position, viewer):
    await send_position(standstillS=300)

    await end_share(client)

    titles = list_item_values(await other_client.get("/notifications"), "title")
    assert titles == ["Elin Lindqvist har avslutat ritten"]


async def test_delayed_end_does_not_end_a_later_share(client, get_share, viewer):
    await put_share(client, viewer, revision=3)

    await end_share(client, revision=2)

    assert (await get_share()).json()["endReason"] is None


async def test_start_that_arrives_after_its_end_is_ignored(client, db_session, user):
    await end_share(client, revision=2)

    response = await put_share(client, await create_contact(db_session, user), revision=1)

    assert response.json() == {"viewerIds": []}


async def test_restart_after_the_end_notifies_again(client, get_pushed_titles, viewer):
    await end_share(client, revision=2)

    await put_share(client, viewer, revision=3)

    assert get_pushed_titles()[-1] == "Elin Lindqvist delar sin ritt med dig"
