from kerbnote.accounts.models import User
from kerbnote.core.i18n import translate
from kerbnote.core.runtime import UnitOfWork
from kerbnote.mail.outbox import enqueue_mail


def mail_user(uow: UnitOfWork, user: User, key: str, /, **params: object) -> None:
    """Queue `<key>.subject` and `<key>.text`, formatted with `params` in the user's language."""
    enqueue_mail(
        uow,
        account_id=user.id,
        recipient=user.email,
        subject=translate(user.language, f"{key}.subject", **params),
        text=translate(user.language, f"{key}.text", **params),
    )
