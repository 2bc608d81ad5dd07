"""Signed, expiring tokens. A token is valid only for the audience that it was issued for."""

from datetime import timedelta

import jwt

from slipway.core.context import Context
from slipway.core.errors import UnauthenticatedError

ALGORITHM = "HS256"


def load_signing_key(context: Context) -> jwt.Key:
    return jwt.Key.load(context.settings.secret_key.get_secret_value(), ALGORITHM)


def issue_token(context: Context, audience: str, subject: str, lifetime: timedelta) -> str:
    claims = {"aud": audience, "sub": subject, "exp": context.now + lifetime}
    return jwt.encode(claims, load_signing_key(context), ALGORITHM)


def read_token_subject(context: Context, audience: str, token: str) -> str:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(context),
            [ALGORITHM],
            audience=audience,
            # Expiry is compared with the injected clock below.
            options={"require": ["exp", "sub"], "verify_exp": False},
        )
    except jwt.InvalidTokenError:
        message = f"token is invalid for audience={audience}"
        raise UnauthenticatedError("invalid_token", message) from None
    if claims["exp"] <= context.now.timestamp():
        raise UnauthenticatedError("expired_token", f"token for audience={audience} has expired")
    return str(claims["sub"])
