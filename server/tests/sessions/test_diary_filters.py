import pytest

from hovtakt.horses.models import HorseRole
from tests.factories.horses import add_member
from tests.factories.sessions import save_session


async def list_notes(client, horse, **params):
    response = await client.get(f"/horses/{horse.id}/sessions", params=params)
    return [item["notes"] for item in response.json()["items"]]


@pytest.mark.parametrize("query", ["tölt", "TOLT", "  thordis   fin "])
async def test_search_ignores_case_accents_and_word_order(client, horse, query):
    await save_session(client, horse, notes="Fin tölt med Þórdís")
    await save_session(client, horse, notes="Fin skritt")

    assert await list_notes(client, horse, q=query) == ["Fin tölt med Þórdís"]


async def test_search_treats_wildcards_as_text(client, horse):
    await save_session(client, horse, notes="50% tölt")
    await save_session(client, horse, notes="50 minuter")

    assert await list_notes(client, horse, q="50%") == ["50% tölt"]


async def test_search_does_not_find_hidden_sessions(client, other_client, horse):
    await save_session(client, horse, notes="Halt", visibility="private")

    assert await list_notes(other_client, horse, q="halt") == []


async def test_type_filter_lists_only_that_type(client, horse):
    await save_session(client, horse, notes="Tömkörning", type="groundwork")
    await save_session(client, horse, notes="Uteritt")

    assert await list_notes(client, horse, type="groundwork") == ["Tömkörning"]


async def test_rider_filter_lists_only_that_rider(
    client, other_client, db_session, other_user, horse
):
    await add_member(db_session, horse=horse, user=other_user, role=HorseRole.RIDER)
    await save_session(client, horse, notes="Ägaren")
    await save_session(other_client, horse, notes="Medryttaren")

    assert await list_notes(client, horse, riderId=str(other_user.id)) == ["Medryttaren"]
