from typing import IO

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import Executable
from sqlalchemy.ext.asyncio import AsyncSession

from hovtakt.data_export.queries import FETCH_ROW_COUNT


async def write_json_rows(db_session: AsyncSession, statement: Executable, file: IO[bytes]) -> None:
    """Write the rows of `statement` as a JSON array with one object a line."""
    result = await db_session.stream(statement, execution_options={"yield_per": FETCH_ROW_COUNT})
    field_names = list(map(to_camel, result.keys()))
    separator = b"\n"
    file.write(b"[")
    async for row in result:
        file.write(separator + to_json(dict(zip(field_names, row, strict=True))))
        separator = b",\n"
    file.write(b"\n]\n")
