from uuid import uuid4

import pytest

from hovtakt.merits.schemas import ResultInput
from tests.api_client import get_error, list_item_values
from tests.factories.blocks import block_user
from tests.factories.horses import create_horse
from tests.factories.merits import build_result_body

RESULT_ID = uuid4()


async def put_result(client, horse, result_id=RESULT_ID, **overrides):
    return await client.put(
        f"/horses/{horse.id}/results/{result_id}", json=build_result_body(**overrides)
    )


async def list_result_values(client, horse, field):
    return list_item_values(await client.get(f"/horses/{horse.id}/results"), field)


async def test_results_are_listed_newest_first(client, horse):
    for date in ["2026-05-01", "2026-09-01", "2026-07-01"]:
        await put_result(client, horse, uuid4(), date=date)

    assert await list_result_values(client, horse, "date") == [
        "2026-09-01",
        "2026-07-01",
        "2026-05-01",
    ]


async def test_second_put_replaces_the_result(client, horse):
    await put_result(client, horse)

    await put_result(client, horse, score=6.57)

    assert await list_result_values(client, horse, "score") == [6.57]


async def test_deleted_result_is_not_listed(client, horse):
    await put_result(client, horse)

    await client.delete(f"/horses/{horse.id}/results/{RESULT_ID}")

    assert await list_result_values(client, horse, "id") == []


@pytest.mark.parametrize(
    ("typed", "expected"), [(" t 3", "T3"), ("pp1", "PP1"), ("Gæðinga  A", "Gæðinga A")]
)
async def test_discipline_is_normalized(client, horse, typed, expected):
    await put_result(client, horse, discipline=typed)

    assert await list_result_values(client, horse, "discipline") == [expected]


@pytest.mark.parametrize(
    ("field", "value"), [("score", 10.01), ("score", 6.435), ("date", "2027-02-01"), ("event", " ")]
)
async def test_save_names_the_invalid_field(client, horse, field, value):
    response = await put_result(client, horse, **{field: value})

    assert list(response.json()["details"]["fields"]) == [field]


def test_every_score_with_two_decimals_is_valid():
    scores = [hundredths / 100 for hundredths in range(1001)]

    assert [ResultInput(**build_result_body(score=score)).score for score in scores] == scores


async def test_result_cannot_be_changed_through_another_horse(
    client, other_client, db_session, other_user, horse
):
    await put_result(client, horse)
    other_horse = await create_horse(db_session, owner=other_user)

    assert get_error(await put_result(other_client, other_horse)) == (404, "not_found")


async def test_results_of_a_hidden_horse_are_hidden(
    other_client, db_session, user, other_user, horse
):
    await block_user(db_session, blocker=user, blocked=other_user)

    assert get_error(await other_client.get(f"/horses/{horse.id}/results")) == (404, "not_found")
