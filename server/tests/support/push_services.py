"""Loopback twins of APNs and FCM that refuse what the documented protocols refuse."""

import asyncio
import json
import re
from datetime import UTC, datetime
from uuid import UUID

import jwt
from cryptography.hazmat.primitives.asymmetric import ec
from starlette.applications import Starlette
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from kerbnote.alerts.enums import AlertCategory
from kerbnote.push.gateway import PushDevice, PushPayload, PushSound
from kerbnote.push.settings import ApnsSettings
from tests.support.google_oauth import PROJECT_ID, FakeGoogleOAuth, encode_private_key

START_TIME = datetime(2027, 1, 4, 12, tzinfo=UTC)
USER_ID = "00000000-0000-4000-8000-000000000001"
ALERT_ID = "00000000-0000-4000-8000-000000000002"
PUSH_TOKEN = "ab" * 32
SLOW_PUSH_TOKEN = "cd" * 32
MAX_PAYLOAD_BYTES = 4096


def create_device(platform, *, push_token=PUSH_TOKEN, allows_critical_alerts=False):
    return PushDevice("device-1", platform, push_token, allows_critical_alerts)


def create_payload(**overrides):
    fields = {
        "user_id": UUID(USER_ID),
        "title": "Headlights on · Blue hatch",
        "body": "Someone noticed that your lights are still on.",
        "sound": PushSound.DEFAULT,
        "badge_count": 2,
        "collapse_id": f"{ALERT_ID}:0",
        "alert_id": UUID(ALERT_ID),
        "category": AlertCategory.HEADLIGHTS_ON,
    }
    return PushPayload(**fields | overrides)


class FakePushService:
    """Answers with `error_response` when set, and holds SLOW_PUSH_TOKEN until `release` is set."""

    def __init__(self):
        self.requests = []
        self.messages = []
        self.error_response = None
        self.release = asyncio.Event()
        self.held_requests = asyncio.Queue()

    async def accept(self, request, push_token, response):
        self.requests.append(request)
        if push_token == SLOW_PUSH_TOKEN:
            self.held_requests.put_nowait(request)
            await self.release.wait()
        if self.error_response is not None:
            return self.error_response
        self.messages.append(await request.json())
        return response

    def count_connections(self):
        return len({request.client for request in self.requests})


def create_apns_error(status_code, reason):
    return JSONResponse({"reason": reason}, status_code)


class FakeApns(FakePushService):
    def __init__(self, clock):
        super().__init__()
        self.clock = clock
        self.signing_key = ec.generate_private_key(ec.SECP256R1())
        self.app = Starlette(routes=[Route("/3/device/{token}", self._send, methods=["POST"])])

    def create_settings(self, directory, base_url):
        key_path = directory / "AuthKey.p8"
        key_path.write_text(encode_private_key(self.signing_key))
        return ApnsSettings(
            key_path=key_path,
            key_id="KEY1234567",
            team_id="TEAM123456",
            bundle_id="app.kerbnote",
            base_url=base_url,
        )

    def count_provider_tokens(self):
        return len({request.headers["authorization"] for request in self.requests})

    async def _send(self, request):
        if request.scope["http_version"] != "2":
            return Response(status_code=505)
        if reason := self._check_provider_token(request.headers.get("authorization", "")):
            return create_apns_error(403, reason)
        headers, push_token = request.headers, request.path_params["token"]
        checks = {
            "BadDeviceToken": re.fullmatch(r"[0-9a-f]{64,200}", push_token),
            "BadTopic": headers.get("apns-topic") == "app.kerbnote",
            "InvalidPushType": headers.get("apns-push-type") == "alert",
            "BadPriority": headers.get("apns-priority") in ("1", "5", "10"),
            "BadExpirationDate": headers.get("apns-expiration", "0").isdecimal(),
            "BadCollapseId": len(headers.get("apns-collapse-id", "").encode()) <= 64,
        }
        for reason, is_valid in checks.items():
            if not is_valid:
                return create_apns_error(400, reason)
        if len(await request.body()) > MAX_PAYLOAD_BYTES:
            return create_apns_error(413, "PayloadTooLarge")
        return await self.accept(request, push_token, Response())

    def _check_provider_token(self, authorization):
        scheme, _, token = authorization.partition(" ")
        if scheme != "bearer":
            return "MissingProviderToken"
        try:
            decoded = jwt.decode_complete(
                token,
                jwt.Key.load(self.signing_key.public_key(), "ES256"),
                algorithms=["ES256"],
                issuer="TEAM123456",
                options={"verify_iat": False},
            )
        except jwt.InvalidTokenError:
            return "InvalidProviderToken"
        if decoded["header"].get("kid") != "KEY1234567":
            return "InvalidProviderToken"
        if self.clock.now().timestamp() - decoded["payload"]["iat"] > 3600:
            return "ExpiredProviderToken"
        return None


def create_fcm_error(status_code, status, error_code=None, headers=None):
    detail = {"@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError"}
    details = [detail | {"errorCode": error_code}] if error_code else []
    error = {"code": status_code, "message": "Refused.", "status": status, "details": details}
    return JSONResponse({"error": error}, status_code, headers)


class FakeFcm(FakePushService):
    def __init__(self):
        super().__init__()
        self.oauth = FakeGoogleOAuth(scope="https://www.googleapis.com/auth/firebase.messaging")
        send_route = Route(f"/v1/projects/{PROJECT_ID}/messages:send", self._send, methods=["POST"])
        self.app = Starlette(routes=[self.oauth.route, send_route])

    async def _send(self, request):
        if not self.oauth.is_authorized(request):
            return create_fcm_error(401, "UNAUTHENTICATED")
        message = (await request.json())["message"]
        data = message["data"]
        is_valid = (
            request.headers["content-type"] == "application/json"
            and all(isinstance(value, str) for value in data.values())
            and not any(re.match(r"from$|message_type$|google|gcm", key) for key in data)
            and len(json.dumps(data, ensure_ascii=False).encode()) <= MAX_PAYLOAD_BYTES
            and message["android"]["priority"] in ("NORMAL", "HIGH")
            and re.fullmatch(r"\d+s", message["android"]["ttl"])
        )
        if not is_valid:
            return create_fcm_error(400, "INVALID_ARGUMENT", "INVALID_ARGUMENT")
        response = JSONResponse({"name": f"projects/{PROJECT_ID}/messages/1"})
        return await self.accept(request, message["token"], response)
