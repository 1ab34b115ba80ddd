import json
from functools import cache

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from starlette.responses import JSONResponse
from starlette.routing import Route

CLIENT_EMAIL = "kerbnote@kerbnote-test.iam.gserviceaccount.com"
PROJECT_ID = "kerbnote-test"


@cache
def get_rsa_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def encode_private_key(private_key):
    return private_key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


class FakeGoogleOAuth:
    """Google's token endpoint. Mount `route` on the loopback server of the API under test."""

    def __init__(self, *, scope):
        self.scope = scope
        self.request_count = 0
        self.valid_tokens = set()
        self.error_status_code = None
        self.route = Route("/token", self._issue_token, methods=["POST"])

    def write_key_file(self, directory, base_url):
        path = directory / "service-account.json"
        key = {
            "type": "service_account",
            "project_id": PROJECT_ID,
            "private_key_id": "key-1",
            "private_key": encode_private_key(get_rsa_key()),
            "client_email": CLIENT_EMAIL,
            "token_uri": f"{base_url}/token",
        }
        path.write_text(json.dumps(key))
        return path

    def is_authorized(self, request):
        return request.headers.get("authorization") in {
            f"Bearer {token}" for token in self.valid_tokens
        }

    async def _issue_token(self, request):
        self.request_count += 1
        if self.error_status_code is not None:
            return JSONResponse({"error": "invalid_grant"}, self.error_status_code)
        form = await request.form()
        # Tests inject a clock, so the lifetime is checked in place of the current time.
        claims = jwt.decode(
            form["assertion"],
            jwt.Key.load(get_rsa_key().public_key(), "RS256"),
            audience="https://oauth2.googleapis.com/token",
            issuer=CLIENT_EMAIL,
            options={"verify_exp": False, "verify_iat": False},
        )
        if (
            form["grant_type"] != "urn:ietf:params:oauth:grant-type:jwt-bearer"
            or claims["scope"] != self.scope
            or not 0 < claims["exp"] - claims["iat"] <= 3600
        ):
            return JSONResponse({"error": "invalid_grant"}, 400)
        token = f"access-token-{self.request_count}"
        self.valid_tokens.add(token)
        return JSONResponse({"access_token": token, "expires_in": 3599, "token_type": "Bearer"})
