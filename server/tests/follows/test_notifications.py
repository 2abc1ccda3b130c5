from tests.factories.feed import list_notification_titles


async def toggle_follow(client, path):
    for method in ["PUT", "DELETE", "PUT"]:
        (await client.request(method, path)).raise_for_status()


async def test_new_follower_notification_opens_their_profile(client, gateways, user, other_user):
    await client.put(f"/users/{other_user.id}/follow")

    [message] = gateways.push.get_messages(other_user.id)
    assert message.title == "Elin Lindqvist följer dig nu"
    assert message.url == f"hovtakt://riders/{user.id}"


async def test_toggling_a_rider_follow_alerts_once(client, gateways, other_user):
    await toggle_follow(client, f"/users/{other_user.id}/follow")

    assert len(gateways.push.get_messages(other_user.id)) == 1


async def test_toggling_a_rider_follow_lists_one_notification(client, other_client, other_user):
    await toggle_follow(client, f"/users/{other_user.id}/follow")

    assert await list_notification_titles(other_client) == ["Elin Lindqvist följer dig nu"]


async def test_unfollowing_withdraws_the_notification(client, other_client, other_user):
    await client.put(f"/users/{other_user.id}/follow")

    await client.delete(f"/users/{other_user.id}/follow")

    assert await list_notification_titles(other_client) == []


async def test_toggling_a_horse_follow_alerts_the_owner_once(other_client, gateways, user, horse):
    await toggle_follow(other_client, f"/horses/{horse.id}/follow")

    [message] = gateways.push.get_messages(user.id)
    assert (message.title, message.body) == ("Sara Nyberg följer nu din häst", "Hrafna")
