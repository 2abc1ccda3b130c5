from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from hovtakt.context import Context
from hovtakt.database import lock_id
from hovtakt.engagement.comments import require_visible_comment
from hovtakt.feed.service import require_visible_item
from hovtakt.rate_limits.service import RateLimit, consume_attempt
from hovtakt.reports.content import load_content
from hovtakt.reports.models import Report, ReportTargetType
from hovtakt.reports.schemas import ReportCreate
from hovtakt.users.models import User
from hovtakt.users.service import require_visible_user

_REPORT_LIMIT = RateLimit(name="report", max_attempt_count=30, window=timedelta(hours=1))


async def create_report(context: Context, *, user: User, body: ReportCreate) -> None:
    await consume_attempt(context, limit=_REPORT_LIMIT, subject=str(user.id))
    await lock_id(context.db_session, body.target_id)
    await _require_visible_target(context, user, body)
    content = await load_content(
        context.db_session, target_type=body.target_type, target_id=body.target_id
    )
    await context.db_session.execute(
        insert(Report)
        .values(
            **dict(body),
            **{f"{body.target_type}_id": body.target_id},
            reporter_id=user.id,
            reported_text=content.text,
            created_at=context.now,
        )
        .on_conflict_do_update(
            index_elements=[Report.reporter_id, Report.target_type, Report.target_id],
            set_={"reason": body.reason, "note": body.note},
        )
    )


async def _require_visible_target(context: Context, user: User, body: ReportCreate) -> None:
    match body.target_type:
        case ReportTargetType.ITEM:
            await require_visible_item(context, user=user, item_id=body.target_id)
        case ReportTargetType.COMMENT:
            await require_visible_comment(context, user=user, comment_id=body.target_id)
        case ReportTargetType.USER:
            await require_visible_user(context, user=user, user_id=body.target_id)
