from uuid import uuid4

import pytest

from hovtakt.reports.command import parse_arguments, run_command
from tests.factories.feed import list_comment_values, save_comment, save_result
from tests.factories.media import upload_photo
from tests.factories.reports import list_report_values, post_report
from tests.factories.sessions import save_session
from tests.factories.users import create_user


async def run_reports(resources, *argv):
    return await run_command(resources, parse_arguments([str(argument) for argument in argv]))


async def resolve_first_report(resources, db_session, command):
    await run_reports(resources, command, (await list_report_values(db_session))[0])


@pytest.fixture
async def reported_session(client, other_client, horse):
    training_session = await save_session(client, horse, visibility="public", notes="Köp hö")
    await post_report(other_client, "item", training_session["id"])
    return training_session


async def test_list_says_when_there_are_no_reports(resources):
    assert await run_reports(resources, "list") == "No open reports."


async def test_list_shows_the_text_before_and_after_an_edit(resources, client, reported_session):
    await client.patch(f"/sessions/{reported_session['id']}", json={"notes": "Fin tur"})

    output = await run_reports(resources, "list")

    assert output.splitlines()[-2:] == ["  text:      'Köp hö'", "  edited to: 'Fin tur'"]


async def test_list_escapes_terminal_control_codes(resources, client, other_user):
    await post_report(client, "user", other_user.id, note="a\x1b[2J\nb")

    assert r"'a\x1b[2J\nb'" in await run_reports(resources, "list")


async def test_list_links_to_the_photos(resources, client, reported_session):
    photo = await upload_photo(client)
    await client.patch(f"/sessions/{reported_session['id']}", json={"photoIds": [photo["id"]]})

    assert photo["url"] in await run_reports(resources, "list")


async def test_remove_deletes_the_item(resources, db_session, client, reported_session):
    await resolve_first_report(resources, db_session, "remove")

    assert (await client.get(f"/sessions/{reported_session['id']}")).status_code == 404


async def test_remove_deletes_the_comment(resources, db_session, client, other_client, horse):
    item = await save_session(client, horse, visibility="public")
    await post_report(client, "comment", await save_comment(other_client, item))

    await resolve_first_report(resources, db_session, "remove")

    assert await list_comment_values(client, item, "text") == []


async def test_remove_resets_the_profile(resources, db_session, client, other_client, user):
    await client.patch("/me", json={"photoId": (await upload_photo(client))["id"]})
    await post_report(other_client, "user", user.id)

    await resolve_first_report(resources, db_session, "remove")

    account = (await client.get("/me")).json()
    assert (account["displayName"], account["photo"]) == ("En ryttare", None)


async def test_remove_closes_every_report_of_the_target(
    resources, db_session, client, other_client
):
    rider = await create_user(db_session)
    await post_report(client, "user", rider.id)
    await post_report(other_client, "user", rider.id)

    await resolve_first_report(resources, db_session, "remove")

    assert await list_report_values(db_session) == []


async def test_delete_author_deletes_the_account(resources, db_session, client, reported_session):
    await resolve_first_report(resources, db_session, "delete-author")

    assert (await client.get("/me")).status_code == 401


async def test_delete_author_refuses_a_result(resources, db_session, client, other_client, horse):
    await post_report(other_client, "item", (await save_result(client, horse))["id"])

    with pytest.raises(SystemExit, match="has no author"):
        await resolve_first_report(resources, db_session, "delete-author")


async def test_dismiss_closes_the_report_and_keeps_the_content(
    resources, db_session, client, reported_session
):
    await resolve_first_report(resources, db_session, "dismiss")

    assert await list_report_values(db_session) == []
    assert (await client.get(f"/sessions/{reported_session['id']}")).status_code == 200


async def test_unknown_report_id_exits_with_a_message(resources):
    with pytest.raises(SystemExit, match="report_id must name an open report"):
        await run_reports(resources, "remove", uuid4())
