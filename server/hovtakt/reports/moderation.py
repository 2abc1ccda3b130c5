"""The operator's actions on a report. None of them checks a permission."""

from uuid import UUID

from sqlalchemy import delete

from hovtakt.context import Context
from hovtakt.engagement.comments import remove_comment
from hovtakt.erasure.service import delete_account
from hovtakt.feed.removal import remove_item
from hovtakt.notifications.models import Notification
from hovtakt.notifications.sending import UNNAMED_ACTOR
from hovtakt.reports.content import load_content
from hovtakt.reports.models import Report, ReportTargetType
from hovtakt.users.models import User


async def dismiss_report(context: Context, *, report: Report) -> None:
    await context.db_session.delete(report)


async def remove_content(context: Context, *, report: Report) -> None:
    """Remove the report's target, and with it every report of that target."""
    await context.db_session.execute(
        delete(Report).filter_by(target_type=report.target_type, target_id=report.target_id)
    )
    match report.target_type:
        case ReportTargetType.ITEM:
            await remove_item(context, item_id=report.target_id)
        case ReportTargetType.COMMENT:
            await remove_comment(context, comment_id=report.target_id)
        case ReportTargetType.USER:
            await _reset_profile(context, report.target_id)


async def delete_author(context: Context, *, report: Report) -> None:
    """Remove the report's target and delete its author's account."""
    content = await load_content(
        context.db_session, target_type=report.target_type, target_id=report.target_id
    )
    if content.author_id is None:
        raise SystemExit(f"item {report.target_id} belongs to a horse and has no author")
    await remove_content(context, report=report)
    await delete_account(context, user_id=content.author_id)


async def _reset_profile(context: Context, user_id: UUID) -> None:
    user = await context.db_session.get_one(User, user_id)
    user.display_name = UNNAMED_ACTOR[user.language]
    user.photo_id = None
    # The stored texts of notifications contain the name.
    await context.db_session.execute(delete(Notification).filter_by(actor_id=user_id))
