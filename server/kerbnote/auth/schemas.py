from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from kerbnote.accounts.schemas import Account, AccountName
from kerbnote.core.fields import CLEAN_OPTIONAL_TEXT, CLEAN_TEXT, Email
from kerbnote.core.i18n import Language
from kerbnote.core.pagination import Page
from kerbnote.core.schemas import Schema
from kerbnote.push.gateway import Platform

NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=128)]
EnteredPassword = Annotated[str, StringConstraints(min_length=1, max_length=128)]
EnteredCode = Annotated[str, StringConstraints(min_length=1, max_length=32), CLEAN_TEXT]
DeviceName = Annotated[
    Annotated[str, StringConstraints(max_length=256)] | None, CLEAN_OPTIONAL_TEXT
]


class SignUpRequest(Schema):
    name: AccountName
    email: Email
    password: NewPassword
    language: Language = Language.EN
    device_name: DeviceName = None


class SignInRequest(Schema):
    email: Email
    password: EnteredPassword
    device_name: DeviceName = None


class SessionResponse(Schema):
    token: str
    user: Account


class PasswordResetRequest(Schema):
    email: Email


class PasswordReset(Schema):
    email: Email
    code: EnteredCode
    password: NewPassword
    device_name: DeviceName = None


class PasswordChange(Schema):
    current_password: EnteredPassword
    new_password: NewPassword


class EmailChange(Schema):
    current_password: EnteredPassword
    email: Email


class EmailConfirmation(Schema):
    code: EnteredCode


class SignedInDevice(Schema):
    id: UUID = Field(description="The session's ID.")
    name: str | None
    push_platform: Platform | None = Field(description="Null if the device receives no pushes.")
    is_current: bool
    created_at: datetime
    last_used_at: datetime


class SignedInDevicePage(Page[SignedInDevice]):
    pass
