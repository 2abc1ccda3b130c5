from uuid import uuid4

import pytest

from hovtakt.reports.models import Report
from tests.api_client import get_error
from tests.factories.feed import save_comment, save_post, save_result
from tests.factories.reports import list_report_values, post_report
from tests.factories.sessions import save_session


async def test_report_of_a_post_stores_its_text(client, other_client, db_session, user):
    await other_client.put(f"/users/{user.id}/follow")
    post = await save_post(client, text="Köp billigt hö")

    await post_report(other_client, "item", post["id"])

    assert await list_report_values(db_session, Report.reported_text) == ["Köp billigt hö"]


async def test_report_of_a_session_stores_its_notes(client, other_client, db_session, horse):
    training_session = await save_session(client, horse, visibility="public", notes="Halt i dag")

    await post_report(other_client, "item", training_session["id"])

    assert await list_report_values(db_session, Report.reported_text) == ["Halt i dag"]


async def test_report_of_a_result_stores_its_free_text(client, other_client, db_session, horse):
    result = await save_result(client, horse, event="Vintertölten", discipline="T1")

    await post_report(other_client, "item", result["id"])

    assert await list_report_values(db_session, Report.reported_text) == ["Vintertölten, T1"]


async def test_report_of_a_comment_stores_its_text(client, other_client, db_session, horse):
    item = await save_session(client, horse, visibility="public")
    comment_id = await save_comment(other_client, item, text="Usel sits")

    await post_report(client, "comment", comment_id)

    assert await list_report_values(db_session, Report.reported_text) == ["Usel sits"]


async def test_repeated_report_replaces_the_note(client, db_session, other_user):
    await post_report(client, "user", other_user.id, note="Första")

    await post_report(client, "user", other_user.id, note="Andra")

    assert await list_report_values(db_session, Report.note) == ["Andra"]


async def test_hidden_session_cannot_be_reported(client, other_client, horse):
    training_session = await save_session(client, horse, visibility="private")

    response = await post_report(other_client, "item", training_session["id"])

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("target_type", ["item", "comment", "user"])
async def test_unknown_target_returns_404(client, target_type):
    assert get_error(await post_report(client, target_type, uuid4())) == (404, "not_found")


async def test_report_is_deleted_with_its_target(client, other_client, db_session, horse):
    training_session = await save_session(client, horse, visibility="public")
    (await post_report(other_client, "item", training_session["id"])).raise_for_status()

    await client.delete(f"/sessions/{training_session['id']}")

    assert await list_report_values(db_session) == []


async def test_report_number_31_in_an_hour_is_refused(client, other_user):
    for _ in range(30):
        await post_report(client, "user", other_user.id)

    assert get_error(await post_report(client, "user", other_user.id)) == (429, "rate_limited")
