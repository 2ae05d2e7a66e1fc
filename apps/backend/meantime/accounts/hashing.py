"""Hashes of passwords, and keyed digests of values that must not be stored in the clear."""

import asyncio
import base64
import hashlib
import hmac
import unicodedata

import bcrypt

from meantime.settings import Settings


async def hash_password(settings: Settings, password: str) -> str:
    salt = bcrypt.gensalt(settings.bcrypt_rounds)
    password_hash = await asyncio.to_thread(bcrypt.hashpw, _prehash_password(password), salt)
    return password_hash.decode()


async def verify_password(settings: Settings, password: str, password_hash: str | None) -> bool:
    """Take equally long with and without `password_hash`, so timing reveals no account."""
    if password_hash is None:
        await hash_password(settings, password)
        return False
    return await asyncio.to_thread(
        bcrypt.checkpw, _prehash_password(password), password_hash.encode()
    )


def compute_digest(settings: Settings, value: str) -> str:
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, value.encode(), hashlib.sha256).hexdigest()


def _prehash_password(password: str) -> bytes:
    """Fit any password into bcrypt's 72 bytes, however a keyboard composed its accents."""
    digest = hashlib.sha256(unicodedata.normalize("NFKC", password).encode()).digest()
    return base64.b64encode(digest)
