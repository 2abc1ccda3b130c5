from uuid import uuid4

from passlib.hash import bcrypt_sha256

from hovtakt.users.models import Language, User
from tests.factories.records import NOW, save_record

PASSWORD = "correct horse battery"
PASSWORD_HASH = bcrypt_sha256.using(rounds=4).hash(PASSWORD)


async def create_user(db_session, **overrides):
    defaults = {
        "email": f"{uuid4().hex}@example.com",
        "email_verified_at": NOW,
        "password_hash": PASSWORD_HASH,
        "display_name": "Karin Berg",
        "language": Language.SWEDISH,
        "time_zone": "Europe/Stockholm",
        "created_at": NOW,
    }
    return await save_record(db_session, User(**defaults | overrides))
