import re

from tests.api_client import create_api_client
from tests.factories.users import PASSWORD

EMAIL = "rider@example.com"
ACCOUNT_DEFAULTS = {"language": "sv", "timeZone": "Europe/Stockholm"}


async def sign_in(client, *, email=EMAIL, password=PASSWORD):
    return await client.post("/auth/sign-in", json={"email": email, "password": password})


async def request_link(client, *, email=EMAIL, purpose="signIn", language="sv"):
    body = {"email": email, "purpose": purpose, "language": language}
    return await client.post("/auth/email-link", json=body)


def get_latest_code(gateways):
    return re.search(r"code=(\w+)", gateways.mailer.mails[0].text)[1]


async def request_code(client, gateways, **options):
    (await request_link(client, **options)).raise_for_status()
    return get_latest_code(gateways)


async def redeem_code(client, code):
    return await client.post("/auth/email-link/redeem", json={"code": code, **ACCOUNT_DEFAULTS})


async def sign_in_by_link(client, gateways, **options):
    return await redeem_code(client, await request_code(client, gateways, **options))


def create_client_from_response(app, response):
    return create_api_client(app, response.raise_for_status().json()["accessToken"])
