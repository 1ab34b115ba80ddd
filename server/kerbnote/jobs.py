"""Periodic jobs. Every worker runs them, so each is idempotent and safe to run concurrently."""

from collections.abc import Awaitable, Callable
from datetime import timedelta
from typing import NamedTuple

from kerbnote.alerts import emergency_mail, expiry, reminders
from kerbnote.billing import recheck
from kerbnote.core.runtime import Runtime
from kerbnote.gifts import erasure, scheduling
from kerbnote.privacy import retention


class Job(NamedTuple):
    run: Callable[[Runtime], Awaitable[None]]
    interval: timedelta


JOBS = (
    Job(expiry.expire_alerts, reminders.JOB_INTERVAL),
    Job(reminders.enqueue_reminders, reminders.JOB_INTERVAL),
    Job(emergency_mail.mail_undelivered_emergencies, emergency_mail.JOB_INTERVAL),
    Job(retention.delete_expired_data, retention.JOB_INTERVAL),
    Job(recheck.recheck_subscriptions, recheck.JOB_INTERVAL),
    Job(scheduling.schedule_gifts, scheduling.JOB_INTERVAL),
    Job(erasure.erase_remaining_gift_addresses, scheduling.JOB_INTERVAL),
)
