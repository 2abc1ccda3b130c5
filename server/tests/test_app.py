import re
from uuid import uuid4

from httpx import ASGITransport, AsyncClient

from hovtakt.app import create_api
from hovtakt.blocks.models import Block
from hovtakt.dependencies import RequestContext
from tests.api_client import get_error

PUBLIC_OPERATION_IDS = {
    "downloadPhoto",
    "getDeletionStatus",
    "getHealth",
    "listProviders",
    "previewEmailLink",
    "redeemEmailLink",
    "refreshTokens",
    "sendEmailLink",
    "signIn",
    "signInWithApple",
    "signInWithGoogle",
    "signOut",
    "signUp",
}


async def test_health_needs_no_token(anonymous_client):
    assert (await anonymous_client.get("/health")).json() == {"status": "ok"}


async def test_only_the_public_routes_accept_a_missing_token(app, anonymous_client):
    public_operation_ids = set()
    for path, operations in app.openapi()["paths"].items():
        for method, operation in operations.items():
            response = await anonymous_client.request(method, re.sub(r"{\w+}", str(uuid4()), path))
            if response.status_code != 401:
                public_operation_ids.add(operation["operationId"])

    assert public_operation_ids == PUBLIC_OPERATION_IDS


async def test_unknown_path_uses_the_error_format(anonymous_client):
    response = await anonymous_client.get("/unknown")

    assert response.json() == {"code": "not_found", "message": "Not Found", "details": {}}


async def test_malformed_json_returns_422(client):
    response = await client.patch("/me", content="{", headers={"Content-Type": "application/json"})

    assert get_error(response) == (422, "validation_failed")


async def test_body_above_5_megabytes_returns_413_with_the_limit(client):
    response = await client.patch("/me", content=bytes(5_242_881))

    assert get_error(response) == (413, "payload_too_large")
    assert response.json()["details"] == {"maxBytes": 5_242_880}


async def test_chunked_body_is_not_read_past_the_limit(client):
    sent_chunk_count = 0

    async def generate_chunks():
        nonlocal sent_chunk_count
        for _ in range(100):
            sent_chunk_count += 1
            yield bytes(1024 * 1024)

    response = await client.patch("/me", content=generate_chunks())

    assert (response.status_code, sent_chunk_count) == (413, 6)


async def test_failed_commit_returns_500(resources):
    app = create_api()
    app.state.resources = resources

    @app.post("/invalid-write")
    async def write_invalid_row(context: RequestContext):
        context.db_session.add(
            Block(blocker_id=uuid4(), blocked_id=uuid4(), created_at=context.now)
        )

    client = AsyncClient(transport=ASGITransport(app, raise_app_exceptions=False))
    response = await client.post("http://testserver/invalid-write")

    assert get_error(response) == (500, "internal_error")
