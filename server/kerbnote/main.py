"""The production entry point."""

from fastapi import FastAPI

from kerbnote.app import create_app
from kerbnote.billing.stores.factory import create_stores
from kerbnote.core.clock import SystemClock
from kerbnote.core.settings import Settings
from kerbnote.mail.smtp import SmtpMailer, SmtpSettings
from kerbnote.observability.logs import configure_logging
from kerbnote.push.platform_gateway import PlatformPushGateway
from kerbnote.push.settings import ApnsSettings, FcmSettings
from kerbnote.services import Services


def create_production_app() -> FastAPI:
    configure_logging()
    settings = Settings()
    clock = SystemClock()
    services = Services(
        clock=clock,
        push_gateway=PlatformPushGateway(
            apns_settings=ApnsSettings(), fcm_settings=FcmSettings(), clock=clock
        ),
        stores=create_stores(clock),
        mailer=SmtpMailer(SmtpSettings()),
    )
    return create_app(settings, services)
