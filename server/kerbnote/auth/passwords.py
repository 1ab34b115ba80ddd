import asyncio
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext
from passlib.hash import bcrypt_sha256

from kerbnote.core.settings import Settings

# One thread a worker bounds the CPU that sign-ins can take from alerts.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="password-hash")


async def hash_password(settings: Settings, password: str) -> str:
    # Plain bcrypt would ignore everything past 72 bytes.
    hasher = CryptContext(["bcrypt_sha256"], bcrypt_sha256__rounds=settings.bcrypt_rounds)
    return await asyncio.get_running_loop().run_in_executor(_executor, hasher.hash, password)


async def verify_password(settings: Settings, password: str, password_hash: str | None) -> bool:
    """Take as long without a `password_hash`, so that timing does not reveal accounts."""
    if password_hash is None:
        await hash_password(settings, password)
        return False
    return await asyncio.get_running_loop().run_in_executor(
        _executor, bcrypt_sha256.verify, password, password_hash
    )
