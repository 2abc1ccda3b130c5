from uuid import uuid4

import pytest

from tests.api_client import get_error, list_item_values
from tests.factories.merits import build_assessment_body

ASSESSMENT_ID = uuid4()


async def save_assessment(client, horse, body):
    return await client.put(f"/horses/{horse.id}/assessments/{ASSESSMENT_ID}", json=body)


async def get_saved_totals(client, horse):
    [assessment] = (await client.get(f"/horses/{horse.id}/assessments")).json()["items"]
    return get_totals(assessment)


async def calculate_totals(client, **overrides):
    response = await client.post("/assessments/totals", json=build_assessment_body(**overrides))
    return get_totals(response.json())


def get_totals(body):
    return body["conformationTotal"], body["ridingTotal"], body["total"]


@pytest.mark.parametrize(
    ("conformation_marks", "riding_marks", "published_totals"),
    [
        ([7.5, 8, 8, 8, 8, 8, 9, 7], [8.5, 9.5, 9, 8.5, 8, 9, 8.5, 7.5], (8.08, 8.72, 8.46)),
        ([7.5, 8, 7.5, 8.5, 8, 7.5, 8.5, 7.5], [8, 8, 8, 7.5, 8, 8, 8, 7.5], (8.04, 7.93, 7.97)),
    ],
)
async def test_published_assessment_gives_its_published_totals(
    client, horse, conformation_marks, riding_marks, published_totals
):
    await save_assessment(client, horse, build_assessment_body(conformation_marks, riding_marks))

    assert await get_saved_totals(client, horse) == published_totals


@pytest.mark.parametrize(
    ("date", "expected_totals"),
    [
        ("2009-12-31", (None, None, None)),
        ("2019-12-31", (8.08, 8.72, 8.46)),
        ("2020-01-01", (8.07, 8.65, 8.45)),
    ],
)
async def test_weights_follow_the_date(client, date, expected_totals):
    assert await calculate_totals(client, date=date) == expected_totals


async def test_conformation_only_assessment_has_one_total(client):
    assert await calculate_totals(client, riding_marks=[]) == (8.08, None, None)


async def test_missing_mark_leaves_its_totals_empty(client):
    assert await calculate_totals(client, conformation_marks=[8] * 7) == (None, 8.72, None)


async def test_published_total_replaces_the_computed_one(client, horse):
    await save_assessment(client, horse, build_assessment_body(publishedTotal=8.47))

    assert await get_saved_totals(client, horse) == (8.08, 8.72, 8.47)


async def test_edit_without_published_total_restores_the_computed_one(client, horse):
    await save_assessment(client, horse, build_assessment_body(publishedTotal=8.47))

    await save_assessment(client, horse, build_assessment_body())

    assert await get_saved_totals(client, horse) == (8.08, 8.72, 8.46)


@pytest.mark.parametrize("mark", [4.5, 8.25, 10.5])
async def test_mark_must_be_a_half_step_from_5_to_10(client, horse, mark):
    response = await save_assessment(client, horse, build_assessment_body([mark]))

    assert list(response.json()["details"]["fields"]) == ["conformationParts.head"]


async def test_empty_assessment_is_refused(client, horse):
    response = await save_assessment(client, horse, build_assessment_body([], []))

    assert get_error(response) == (422, "validation_failed")


async def test_deleted_assessment_is_not_listed(client, horse):
    await save_assessment(client, horse, build_assessment_body())

    await client.delete(f"/horses/{horse.id}/assessments/{ASSESSMENT_ID}")

    assert list_item_values(await client.get(f"/horses/{horse.id}/assessments"), "id") == []
