"""Reads of sessions. `service` holds the writes."""

from functools import partial
from uuid import UUID

from hovtakt.context import Context
from hovtakt.errors import NotFoundError
from hovtakt.horses.service import require_visible_horse
from hovtakt.pagination import Page, PageRequest, fetch_page
from hovtakt.sessions import queries
from hovtakt.sessions.diary_filters import DiaryFilters
from hovtakt.sessions.schemas import SessionDetail, SessionSummary
from hovtakt.sessions.serializers import serialize_session_detail, serialize_session_summary
from hovtakt.users.models import User
from hovtakt.users.service import require_visible_user


async def get_session(context: Context, *, user: User, session_id: UUID) -> SessionDetail:
    row = await queries.find_session_detail(
        context.db_session, viewer_id=user.id, session_id=session_id
    )
    if row is None:
        raise NotFoundError("session", session_id)
    training_session, route_preview = row
    companions = await queries.list_companions(
        context.db_session, viewer_id=user.id, session_id=session_id
    )
    return serialize_session_detail(context, training_session, route_preview, companions)


async def list_horse_sessions(
    context: Context, *, user: User, horse_id: UUID, filters: DiaryFilters, page: PageRequest
) -> Page[SessionSummary]:
    await require_visible_horse(context, user=user, horse_id=horse_id)
    statement = queries.select_horse_sessions(viewer_id=user.id, horse_id=horse_id)
    return await _fetch_diary_page(context, statement.where(*filters.build_conditions()), page)


async def list_rider_sessions(
    context: Context, *, user: User, rider_id: UUID, page: PageRequest
) -> Page[SessionSummary]:
    await require_visible_user(context, user=user, user_id=rider_id)
    statement = queries.select_rider_sessions(viewer_id=user.id, rider_id=rider_id)
    return await _fetch_diary_page(context, statement, page)


async def _fetch_diary_page(
    context: Context, statement: queries.SummarySelect, page: PageRequest
) -> Page[SessionSummary]:
    return await fetch_page(
        context.db_session,
        statement,
        keyset=queries.DIARY_KEYSET,
        page=page,
        serialize=partial(serialize_session_summary, context),
    )
