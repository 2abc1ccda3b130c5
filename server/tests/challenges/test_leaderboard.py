import pytest

from hovtakt.challenges.leaderboard import rank_distances
from tests.factories.blocks import block_user
from tests.factories.challenges import create_challenge, get_leaderboard, get_total
from tests.factories.records import mark_deleted
from tests.factories.sessions import save_session
from tests.factories.stables import create_stable, join_stable


@pytest.fixture
async def path(client, other_client, horse, other_horse):
    """A challenge with 6 km from `user` and 9 km from `other_user`, ridden before they joined."""
    await save_session(client, horse)
    await save_session(other_client, other_horse, distanceM=9000)
    return await create_challenge(client, participants=[client, other_client])


async def list_riders(client, path):
    rows = (await get_leaderboard(client, path))["riders"]
    return [(row["rank"], row["rider"]["displayName"], row["distanceM"]) for row in rows]


async def test_riders_are_ranked_by_distance(client, path):
    assert await list_riders(client, path) == [
        (1, "Sara Nyberg", 9000),
        (2, "Elin Lindqvist", 6000),
    ]


async def test_private_session_counts(client, other_client, horse, path):
    await save_session(client, horse, visibility="private", distanceM=500)

    assert await get_total(other_client, path) == 15500


@pytest.mark.parametrize(("local_date", "expected"), [("2026-12-31", 15000), ("2027-01-01", 21000)])
async def test_local_date_decides_whether_a_session_counts(
    client, horse, path, local_date, expected
):
    await save_session(client, horse, startedAt="2026-12-31T23:30:00Z", localDate=local_date)

    assert await get_total(client, path) == expected


async def test_leaving_removes_the_kilometres(client, other_client, path):
    await other_client.delete(f"{path}/participation")

    assert await get_total(client, path) == 6000


async def test_deleted_account_does_not_count(client, other_user, db_session, path):
    await mark_deleted(db_session, other_user)

    assert await get_total(client, path) == 6000


async def test_blocked_rider_has_no_row(client, user, other_user, db_session, path):
    await block_user(db_session, blocker=user, blocked=other_user)

    assert await list_riders(client, path) == [(1, "Elin Lindqvist", 6000)]


async def test_kilometres_go_to_the_stable_on_joining(client, user, horse, db_session):
    clubs = [await create_stable(db_session, name=name) for name in ["Åsgården", "Ekbacken"]]
    await join_stable(db_session, stable=clubs[0], users=[user])
    club_ids = [str(club.id) for club in clubs]
    path = await create_challenge(client, participants=[client], clubIds=club_ids)
    await join_stable(db_session, stable=clubs[1], users=[user])

    await save_session(client, horse)

    rows = (await get_leaderboard(client, path))["clubs"]
    assert [(row["club"]["name"], row["distanceM"], row["riderCount"]) for row in rows] == [
        ("Åsgården", 6000, 1),
        ("Ekbacken", 0, 0),
    ]


def test_equal_distances_share_a_rank():
    standings = rank_distances([("a", 9), ("b", 9), ("c", 4)], own_id=None)

    assert [standing.rank for standing in standings] == [1, 1, 3]


def test_own_row_follows_the_first_hundred():
    standings = rank_distances([(index, 500 - index) for index in range(150)], own_id=139)

    assert [standing.rank for standing in standings[-2:]] == [100, 140]
