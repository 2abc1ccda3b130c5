import pytest

SHOEING = {"shoeingIntervalDays": 49, "lastShoeingDate": "2026-12-08"}


@pytest.mark.parametrize(
    ("changes", "expected_due_date"),
    [
        ({}, "2027-01-26"),
        ({"lastShoeingDate": "2027-01-14"}, "2027-03-04"),
        ({"shoeingIntervalDays": 42}, "2027-01-19"),
        ({"shoeingIntervalDays": None}, None),
    ],
)
async def test_due_date_is_the_last_date_plus_the_interval(
    client, horse, changes, expected_due_date
):
    await client.patch(f"/horses/{horse.id}", json=SHOEING)

    response = await client.patch(f"/horses/{horse.id}", json=changes)

    assert response.json()["shoeingDueDate"] == expected_due_date


@pytest.mark.parametrize(
    ("field", "value"),
    [("lastShoeingDate", "2027-01-16"), ("shoeingIntervalDays", 0), ("shoeingIntervalDays", 50)],
)
async def test_update_names_the_invalid_shoeing_field(client, horse, field, value):
    response = await client.patch(f"/horses/{horse.id}", json={field: value})

    assert list(response.json()["details"]["fields"]) == [field]
