"""Formats reports for a terminal. Users' text goes through repr, which escapes control codes."""

from sqlalchemy import select

from hovtakt.context import Context
from hovtakt.media.schemas import PhotoVariant
from hovtakt.media.signed_urls import build_signed_url
from hovtakt.reports.content import load_content
from hovtakt.reports.models import Report


async def format_reports(context: Context) -> str:
    """Describe every open report, oldest first."""
    reports = await context.db_session.scalars(select(Report).order_by(Report.created_at))
    descriptions = [await _format_report(context, report) for report in reports]
    return "\n\n".join(descriptions) or "No open reports."


async def _format_report(context: Context, report: Report) -> str:
    content = await load_content(
        context.db_session, target_type=report.target_type, target_id=report.target_id
    )
    lines = [
        f"{report.id}  {report.created_at:%Y-%m-%d %H:%M} UTC  {report.reason}",
        f"  target:    {report.target_type} {report.target_id}",
        f"  author:    {content.author_id or '-'}",
        f"  reporter:  {report.reporter_id}",
        f"  note:      {report.note!r}",
        f"  text:      {report.reported_text!r}",
    ]
    if content.text != report.reported_text:
        lines.append(f"  edited to: {content.text!r}")
    for photo_id in content.photo_ids:
        path = build_signed_url(context, photo_id=photo_id, variant=PhotoVariant.FULL)
        lines.append(f"  photo:     {context.settings.build_public_url(path)}")
    return "\n".join(lines)
