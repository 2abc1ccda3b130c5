from datetime import UTC, datetime

# Thursday of ISO week 2, 13:00 in Stockholm. The clock fixture starts here.
NOW = datetime(2027, 1, 14, 12, tzinfo=UTC)


async def save_record(db_session, record):
    db_session.add(record)
    await db_session.commit()
    return record


async def mark_deleted(db_session, record):
    record.deleted_at = NOW
    await db_session.commit()
