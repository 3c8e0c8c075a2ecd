"""Keyed digests, for values that must be recognised later but not stored."""

import hmac

from waywell.config import get_settings


def compute_digest(*parts: str) -> str:
    """HMAC-SHA256 of `parts` under `SECRET_KEY`. The first part names the purpose."""
    message = "\0".join(parts).encode()
    return hmac.new(get_settings().secret_key.encode(), message, "sha256").hexdigest()
