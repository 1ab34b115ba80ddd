from typing import Annotated

from pydantic import StringConstraints

from kerbnote.accounts.schemas import Account, AccountName
from kerbnote.core.fields import Email
from kerbnote.core.i18n import Language
from kerbnote.core.schemas import Schema

NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=128)]
EnteredPassword = Annotated[str, StringConstraints(min_length=1, max_length=128)]


class SignUpRequest(Schema):
    name: AccountName
    email: Email
    password: NewPassword
    language: Language = Language.EN


class SignInRequest(Schema):
    email: Email
    password: EnteredPassword


class SessionResponse(Schema):
    token: str
    user: Account
