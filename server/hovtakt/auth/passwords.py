from anyio import to_thread
from passlib.context import CryptContext

# Plain bcrypt ignores everything after 72 bytes.
_crypt_context = CryptContext(schemes=["bcrypt_sha256"])


async def hash_password(password: str) -> str:
    return await to_thread.run_sync(_crypt_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Without a `password_hash`, passlib verifies a dummy one, so timing reveals no account."""
    return await to_thread.run_sync(_crypt_context.verify, password, password_hash)
