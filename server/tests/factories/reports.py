from sqlalchemy import select

from hovtakt.reports.models import Report


async def post_report(client, target_type, target_id, **overrides):
    body = {"targetType": target_type, "targetId": str(target_id), "reason": "spam"} | overrides
    return await client.post("/reports", json=body)


async def list_report_values(db_session, column=Report.id):
    return list(await db_session.scalars(select(column)))
