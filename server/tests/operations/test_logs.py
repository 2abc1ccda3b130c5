import json
import logging

import pytest
from sqlalchemy.exc import IntegrityError

from hovtakt.logs.formatter import RedactingJsonFormatter
from tests.factories.media import upload_photo
from tests.factories.treat_caches import create_cache
from tests.factories.users import PASSWORD, create_user
from tests.operations.production import build_environment, run_production_server, sign_in


async def test_request_is_logged_as_json_with_its_route_template(caplog, client, horse):
    caplog.set_level(logging.INFO, "hovtakt.requests")

    await client.get(f"/horses/{horse.id}")

    [line] = [json.loads(RedactingJsonFormatter().format(record)) for record in caplog.records]
    assert (line["method"], line["route"], line["status"]) == ("GET", "/horses/{id}", 200)


async def test_exception_is_logged_without_the_rejected_value(db_session, user):
    with pytest.raises(IntegrityError) as error:
        await create_user(db_session, email=user.email)

    record = logging.makeLogRecord({"exc_info": (error.type, error.value, error.tb)})
    line = RedactingJsonFormatter().format(record)

    assert "rider@example.com" in logging.Formatter().format(record)
    assert "UniqueViolationError" in line
    assert "rider@example.com" not in line


async def test_production_log_has_no_secret_or_coordinate(
    database_url, open_socket, tmp_path, user
):
    log_path = tmp_path / "server.log"
    with log_path.open("w") as log_file:
        environment = build_environment(database_url, tmp_path)
        async with run_production_server(environment, stdout=log_file) as client:
            access_token = await sign_in(client, user)
            photo_url = (await upload_photo(client))["url"]
            await client.get(photo_url)
            await client.get("/open/email-link", params={"code": "single-use-code"})
            await create_cache(client, lat=59.934567)
            socket = await open_socket(str(client.base_url))
            await socket.exchange_message("authenticate", accessToken=access_token)

    log_text = log_path.read_text()
    secrets = [access_token, photo_url[-64:], "single-use-code", PASSWORD]
    personal_values = [user.email, "59.934567", "127.0.0.1"]
    assert '"route": "/caches"' in log_text
    assert [value for value in secrets + personal_values if value in log_text] == []
