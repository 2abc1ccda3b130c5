"""Reaches sockets on every worker. PostgreSQL holds a NOTIFY back until its transaction commits."""

from collections.abc import Collection, Iterable, Iterator
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, Text, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.realtime.limits import MAX_MESSAGE_BYTES
from hovtakt.schemas import Schema

MESSAGE_CHANNEL = "socket_message"
CLOSE_CHANNEL = "socket_close"

# With the largest message, this many ids stay below the 8,000 bytes of a NOTIFY payload.
MAX_USER_IDS_PER_PAYLOAD = 100


@dataclass(frozen=True, kw_only=True)
class Delivery:
    """`message` has a `type` field, by which the app subscribes to it."""

    user_ids: Collection[UUID]
    message: Schema


async def publish_messages(db_session: AsyncSession, deliveries: Iterable[Delivery]) -> None:
    """Send each message to all open sockets of its users, in order, with one SQL statement."""
    payloads = [payload for delivery in deliveries for payload in _encode_payloads(delivery)]
    if payloads:
        payload_column = func.unnest(literal(payloads, ARRAY(Text))).column_valued()
        await db_session.execute(select(func.pg_notify(MESSAGE_CHANNEL, payload_column)))


async def close_user_sockets(db_session: AsyncSession, *, user_id: UUID) -> None:
    """Close the user's sockets as unauthorized. A device that is still signed in reconnects."""
    await db_session.execute(select(func.pg_notify(CLOSE_CHANNEL, str(user_id))))


def decode_payload(payload: str) -> tuple[list[UUID], str]:
    """Return the recipients and the JSON text of a payload on `MESSAGE_CHANNEL`."""
    header, _, text = payload.partition("\n")
    return [UUID(user_id) for user_id in header.split(",")], text


def _encode_payloads(delivery: Delivery) -> Iterator[str]:
    text = delivery.message.model_dump_json()
    byte_count = len(text.encode())
    if byte_count > MAX_MESSAGE_BYTES:
        raise ValueError(f"message must be at most {MAX_MESSAGE_BYTES} bytes, got {byte_count}")
    user_ids = [user_id.hex for user_id in set(delivery.user_ids)]
    for start_index in range(0, len(user_ids), MAX_USER_IDS_PER_PAYLOAD):
        header = ",".join(user_ids[start_index : start_index + MAX_USER_IDS_PER_PAYLOAD])
        yield f"{header}\n{text}"
