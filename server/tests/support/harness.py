"""Drives the application over HTTP. Background work runs only when a test asks for it."""

import itertools
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from httpx import ASGITransport, AsyncClient
from sqlalchemy import delete

from dev.billing import grant_tier
from dev.clock_stepping import move_clock
from kerbnote.core.i18n import Language, translate
from kerbnote.mail.models import QueuedMail
from kerbnote.memberships.models import (
    Membership,
    MembershipRole,
    MembershipStatus,
    VehicleAssignment,
)
from kerbnote.scanner.identity import COOKIE_NAME, create_cookie
from kerbnote.scanner.status_tokens import read_status_token
from kerbnote.tiers.entitlements import Tier

PUBLIC_URL = "https://kerbnote.test"
PASSWORD = "correct horse battery"
# A Monday.
START_TIME = datetime(2027, 1, 11, 12, 0, tzinfo=UTC)


class FrozenClock:
    def now(self):
        return START_TIME


class Client(AsyncClient):
    def __init__(self, app, address="203.0.113.1"):
        transport = ASGITransport(app, client=(address, 50000))
        super().__init__(transport=transport, base_url=PUBLIC_URL, trust_env=False)

    async def request_json(self, method, path, **options):
        """Return the body of a response that must succeed."""
        response = await self.request(method, path, **options)
        assert response.is_success, f"{method} {path}: {response.status_code} {response.text}"
        return response.json() if response.content else None

    async def get_json(self, path, **params):
        return await self.request_json("GET", path, params=params)

    async def post_json(self, path, **body):
        return await self.request_json("POST", path, json=body)

    async def patch_json(self, path, **body):
        return await self.request_json("PATCH", path, json=body)


class Account(Client):
    """A signed-in client."""

    def __init__(self, app, session):
        super().__init__(app)
        self.token = session["token"]
        self.id = UUID(session["user"]["id"])
        self.name = session["user"]["name"]
        self.email = session["user"]["email"]
        self.headers["Authorization"] = f"Bearer {self.token}"

    async def register_device(self, device_id=None, push_token=None):
        device_id = device_id or uuid4().hex
        await self.post_json(
            "/devices", deviceId=device_id, platform="ios", pushToken=push_token or uuid4().hex
        )
        return device_id

    async def create_vehicle(self, nickname="Blue hatch", **fields):
        return await self.post_json("/vehicles", nickname=nickname, **fields)

    async def list_alerts(self, **params):
        return (await self.get_json("/alerts", **params))["items"]


class Scanner(Client):
    """A passer-by's browser."""

    async def submit_alert(self, vehicle, category="headlights_on", submission_id=None):
        form = {"category": category, "submissionId": submission_id or uuid4().hex}
        return await self.post(f"/s/{vehicle['qrToken']}", data=form)


class Harness:
    def __init__(self, app):
        self.app = app
        self.runtime = app.state.runtime
        self.worker = app.state.worker
        self.settings = self.runtime.settings
        self.services = self.runtime.services
        self.clock = self.services.clock
        self.anonymous = Client(app)
        self._sequence = itertools.count(1)

    async def create_account(self, *, tier="free", name="Alex Morgan", email=None, device=True):
        email = email or f"user{next(self._sequence)}@example.com"
        session = await self.anonymous.post_json(
            "/auth/signup", name=name, email=email, password=PASSWORD
        )
        account = Account(self.app, session)
        await self._discard_confirmation_mail(email)
        if tier != "free":
            await self.set_tier(account, tier)
        if device:
            await account.register_device()
        return account

    async def _discard_confirmation_mail(self, email):
        subject = translate(Language.EN, "account.email_confirmation.subject")
        await self.execute(delete(QueuedMail).filter_by(recipient=email, subject=subject))

    async def sign_in(self, account):
        """Return a second session of `account`."""
        body = {"email": account.email, "password": PASSWORD}
        return Account(self.app, await self.anonymous.post_json("/auth/signin", **body))

    async def set_tier(self, account, tier):
        async with self.runtime.open_unit_of_work() as uow:
            await grant_tier(uow, user_id=account.id, tier=Tier(tier))

    async def add_member(self, owner, role, vehicles=(), *, tier="free", **membership_fields):
        """Create an account that is already an active recipient, driver or manager of `owner`."""
        member = await self.create_account(name="Sam Taylor", tier=tier)
        async with self.runtime.open_unit_of_work() as uow:
            membership = Membership(
                owner_id=owner.id,
                user_id=member.id,
                member_name=member.name,
                email=member.email,
                role=MembershipRole(role),
                status=MembershipStatus.ACTIVE,
                created_at=uow.now,
                accepted_at=uow.now,
                **membership_fields,
            )
            uow.session.add(membership)
            await uow.session.flush()
            uow.session.add_all(
                VehicleAssignment(
                    membership_id=membership.id,
                    vehicle_id=UUID(vehicle["id"]),
                    role=membership.role,
                    assigned_at=uow.now,
                )
                for vehicle in vehicles
            )
        member.membership_id = membership.id
        return member

    def create_scanner(self, *, address=None, has_cookie=True):
        scanner = Scanner(self.app, address or f"2001:db8:{next(self._sequence):x}::1")
        if has_cookie:
            scanner.cookies.set(COOKIE_NAME, create_cookie(self.settings)[1])
        return scanner

    async def send_alert(self, vehicle, category="headlights_on", *, scanner=None):
        """Send an alert that must succeed, attempt its pushes, and return its ID."""
        response = await (scanner or self.create_scanner()).submit_alert(vehicle, category)
        assert response.status_code == 303, response.text
        await self.worker.push_dispatcher.drain_outbox()
        status_token = response.headers["location"].rsplit("/", 1)[1]
        return str(read_status_token(self.settings, status_token))

    async def advance_clock(self, **duration):
        """Move the clock by `timedelta(**duration)`, running the jobs and deliveries on the way."""
        await move_clock(self.worker, self.clock, self.clock.now() + timedelta(**duration))

    def skip_time(self, **duration):
        """Move the clock without running anything, as during downtime."""
        self.clock.set_time(self.clock.now() + timedelta(**duration))

    async def list_pushes(self, account=None):
        """Return the payloads that the push service accepted."""
        await self.worker.push_dispatcher.drain_outbox()
        payloads = [push.payload for push in self.services.push_gateway.accepted_pushes]
        return [item for item in payloads if account is None or item.user_id == account.id]

    async def list_mail(self, recipient=None):
        await self.worker.mail_dispatcher.drain_outbox()
        messages = self.services.mailer.messages
        return [message for message in messages if recipient in (None, message.recipient)]

    async def execute(self, statement):
        """Run a SQLAlchemy statement in its own transaction."""
        async with self.runtime.open_unit_of_work() as uow:
            return await uow.session.execute(statement)
