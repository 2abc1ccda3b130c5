from uuid import uuid4

import pytest

from tests.factories.horses import add_member
from tests.factories.merits import build_assessment_body, build_result_body
from tests.factories.sessions import build_session_body
from tests.factories.users import create_user

ROLES = ["owner", "coowner", "rider", "non_member"]

# Method, path below the horse, body, and the expected status for each of ROLES.
ACTIONS = {
    "read": ("GET", "", None, (200, 200, 200, 200)),
    "list_members": ("GET", "/members", None, (200, 200, 200, 200)),
    "list_results": ("GET", "/results", None, (200, 200, 200, 200)),
    "list_assessments": ("GET", "/assessments", None, (200, 200, 200, 200)),
    "read_statistics": ("GET", "/weekly-statistics", None, (200, 200, 200, 200)),
    "rename": ("PATCH", "", {"name": "Nótt"}, (200, 200, 403, 403)),
    "change_photo": ("PATCH", "", {"photoId": str(uuid4())}, (200, 200, 403, 403)),
    "record_shoeing": ("PATCH", "", {"lastShoeingDate": "2027-01-14"}, (200, 200, 403, 403)),
    "save_result": ("PUT", "/results/{merit_id}", build_result_body(), (204, 204, 403, 403)),
    "delete_result": ("DELETE", "/results/{merit_id}", None, (204, 204, 403, 403)),
    "save_assessment": (
        "PUT",
        "/assessments/{merit_id}",
        build_assessment_body(),
        (204, 204, 403, 403),
    ),
    "delete_assessment": ("DELETE", "/assessments/{merit_id}", None, (204, 204, 403, 403)),
    "add_member": ("PUT", "/members/{new_user_id}", {"role": "rider"}, (204, 204, 403, 403)),
    "change_role": ("PUT", "/members/{member_id}", {"role": "coowner"}, (204, 204, 403, 403)),
    "remove_member": ("DELETE", "/members/{member_id}", None, (204, 204, 403, 403)),
    "demote_owner": ("PUT", "/members/{owner_id}", {"role": "rider"}, (403, 403, 403, 403)),
    "remove_owner": ("DELETE", "/members/{owner_id}", None, (403, 403, 403, 403)),
    "leave": ("DELETE", "/members/{actor_id}", None, (403, 204, 204, 403)),
    "delete": ("DELETE", "", None, (204, 403, 403, 403)),
}


@pytest.fixture
async def actor(db_session, user, other_user, horse, role):
    if role in ("coowner", "rider"):
        await add_member(db_session, horse=horse, user=other_user, role=role)
    return user if role == "owner" else other_user


@pytest.fixture
async def actor_client(create_client, actor):
    return await create_client(actor)


@pytest.fixture
async def member(db_session, horse):
    return await add_member(
        db_session, horse=horse, user=await create_user(db_session), role="rider"
    )


@pytest.fixture
async def path_ids(db_session, user, actor, member):
    return {
        "owner_id": user.id,
        "actor_id": actor.id,
        "member_id": member.user_id,
        "new_user_id": (await create_user(db_session)).id,
        "merit_id": uuid4(),
    }


@pytest.mark.parametrize("role", ROLES)
@pytest.mark.parametrize("action", ACTIONS)
async def test_action_depends_on_the_role(actor_client, horse, path_ids, action, role):
    method, path, body, expected_statuses = ACTIONS[action]

    response = await actor_client.request(
        method, f"/horses/{horse.id}{path.format(**path_ids)}", json=body
    )

    assert response.status_code == expected_statuses[ROLES.index(role)]


@pytest.mark.parametrize(
    ("role", "expected_status"),
    [("owner", 204), ("coowner", 403), ("rider", 403), ("non_member", 403)],
)
async def test_only_the_owner_can_transfer(actor_client, horse, member, expected_status):
    response = await actor_client.post(
        f"/horses/{horse.id}/transfer", json={"userId": str(member.user_id)}
    )

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("role", "expected_status"),
    [("owner", 201), ("coowner", 201), ("rider", 201), ("non_member", 403)],
)
async def test_only_members_can_log_a_session(actor_client, horse, expected_status):
    response = await actor_client.post("/sessions", json=build_session_body(horse))

    assert response.status_code == expected_status
