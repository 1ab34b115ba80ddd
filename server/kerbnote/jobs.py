"""Periodic jobs. Every worker runs them, so each is idempotent and safe to run concurrently."""

from collections.abc import Awaitable, Callable
from datetime import timedelta
from typing import NamedTuple

from kerbnote.alerts import expiry, reminders
from kerbnote.billing import recheck
from kerbnote.core.runtime import Runtime


class Job(NamedTuple):
    run: Callable[[Runtime], Awaitable[None]]
    interval: timedelta


JOBS = (
    Job(expiry.expire_alerts, reminders.JOB_INTERVAL),
    Job(reminders.enqueue_reminders, reminders.JOB_INTERVAL),
    Job(recheck.recheck_subscriptions, recheck.JOB_INTERVAL),
)
