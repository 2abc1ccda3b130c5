"""Requests that overlap a deletion. The client raises any exception that would become a 500."""

import asyncio
from uuid import UUID

import pytest
from sqlalchemy import text

from hovtakt.awards.service import set_award_shared
from hovtakt.blocks.service import block_user
from hovtakt.engagement.comments import remove_comment
from hovtakt.erasure.service import delete_account
from hovtakt.feed.removal import remove_item
from tests.factories.challenges import create_challenge
from tests.factories.events import create_event
from tests.factories.feed import like_item, post_comment, save_comment, save_post
from tests.factories.horses import add_member
from tests.factories.reports import post_report
from tests.factories.sessions import save_session

LOCK_WAIT_TIMEOUT_S = 60
SELECT_LOCK_WAITER = text(
    "SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@pytest.fixture
def send_during(resources):
    """Keep the transaction of `change` open until `request` waits for one of its locks."""

    async def send_request(request, change, **arguments):
        async with resources.open_context() as context, asyncio.timeout(LOCK_WAIT_TIMEOUT_S):
            await change(context, **arguments)
            task = asyncio.create_task(request)
            while not task.done() and not await context.db_session.scalar(SELECT_LOCK_WAITER):
                continue
        return await task

    return send_request


@pytest.mark.parametrize("send_reaction", [like_item, post_comment])
async def test_reaction_during_removal_of_the_item_is_a_404(
    client, other_client, send_during, send_reaction
):
    item = await save_post(client)

    response = await send_during(
        send_reaction(other_client, item), remove_item, item_id=UUID(item["id"])
    )

    assert response.status_code == 404


async def test_report_during_removal_of_the_item_is_a_404(client, other_client, send_during):
    item_id = UUID((await save_post(client))["id"])

    response = await send_during(
        post_report(other_client, "item", item_id), remove_item, item_id=item_id
    )

    assert response.status_code == 404


async def test_report_during_deletion_of_the_comment_is_a_404(client, other_client, send_during):
    comment_id = UUID(await save_comment(other_client, await save_post(client)))

    response = await send_during(
        post_report(client, "comment", comment_id), remove_comment, comment_id=comment_id
    )

    assert response.status_code == 404


async def test_horse_follow_during_a_block_by_its_owner_is_a_404(
    other_client, user, other_user, horse, send_during
):
    response = await send_during(
        other_client.put(f"/horses/{horse.id}/follow"),
        block_user,
        user=user,
        blocked_id=other_user.id,
    )

    assert response.status_code == 404


async def test_transfer_during_deletion_of_the_recipient_is_a_404(
    db_session, client, other_user, horse, send_during
):
    await add_member(db_session, horse=horse, user=other_user, role="coowner")

    response = await send_during(
        client.post(f"/horses/{horse.id}/transfer", json={"userId": str(other_user.id)}),
        delete_account,
        user_id=other_user.id,
    )

    assert response.status_code == 404


async def test_signup_during_deletion_of_the_organizer_is_a_404(
    client, other_client, user, send_during
):
    event_path = await create_event(client)

    response = await send_during(
        other_client.put(f"{event_path}/signup"), delete_account, user_id=user.id
    )

    assert response.status_code == 404


async def test_joining_during_deletion_of_the_organizer_is_a_404(
    client, other_client, user, send_during
):
    challenge_path = await create_challenge(client)

    response = await send_during(
        other_client.put(f"{challenge_path}/participation"), delete_account, user_id=user.id
    )

    assert response.status_code == 404


async def test_like_during_unsharing_of_the_award_is_a_404(client, user, horse, send_during):
    await save_session(client, horse)
    [award] = (await client.get(f"/users/{user.id}/awards")).json()["reached"]
    await client.put(f"/awards/{award['id']}/share")

    response = await send_during(
        like_item(client, award),
        set_award_shared,
        user=user,
        award_id=UUID(award["id"]),
        is_shared=False,
    )

    assert response.status_code == 404
