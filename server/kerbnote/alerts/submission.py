"""Passers-by's alerts, from the scanned token to the committed row.

Submissions that arrive together share one transaction, so a burst costs few statements and commits.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from kerbnote.alerts.creation import ConvertedScan, NewAlert, create_alerts
from kerbnote.alerts.enums import AlertCategory
from kerbnote.alerts.history import History, Sender, load_histories
from kerbnote.alerts.limits import REPEATED_FLAG_ALERT_COUNT, check_sending_limits
from kerbnote.core.errors import ApiError, ErrorCode
from kerbnote.core.hashing import compute_secret_digest
from kerbnote.core.runtime import Runtime, UnitOfWork
from kerbnote.scanner.identity import Visitor, identify_scanner
from kerbnote.scanner.targets import InactiveCodeError, Target, lock_targets


@dataclass(frozen=True, slots=True)
class AlertSubmission:
    qr_token: str
    category: AlertCategory
    submission_id: str
    visitor: Visitor


async def store_submissions(
    runtime: Runtime, submissions: Sequence[AlertSubmission]
) -> list[UUID | Exception]:
    """Commit the admitted alerts with their pushes. A repeated `submission_id` adds nothing.

    Each result is the alert's ID, an `InactiveCodeError`, a `RateLimitError`, or an `ApiError`
    for a muted category.
    """
    results: dict[int, UUID | Exception] = {}
    async with runtime.open_unit_of_work(runtime.pipeline_engine) as uow:
        targets = await lock_targets(uow, {submission.qr_token for submission in submissions})
        candidates: list[tuple[int, Target, Sender]] = []
        for index, submission in enumerate(submissions):
            target = targets[submission.qr_token]
            if isinstance(target, InactiveCodeError):
                results[index] = target
            else:
                candidates.append((index, target, _identify_sender(uow, submission, target)))

        # A later statement than the lock, so that it sees the previous holder's rows.
        histories = await load_histories(uow, [sender for _, _, sender in candidates])
        batch = _AdmittedBatch(uow.now)
        for (index, target, sender), history in zip(candidates, histories, strict=True):
            try:
                batch.admit_alert(submissions[index].category, target, sender, history)
                results[index] = sender.alert_id
            except ApiError as refusal:
                results[index] = refusal
        if batch.alerts:
            await create_alerts(uow, batch.alerts, batch.scans)
    return [results[index] for index in range(len(submissions))]


def _identify_sender(uow: UnitOfWork, submission: AlertSubmission, target: Target) -> Sender:
    vehicle_id, owner_id = target.vehicle_id, target.owner_id
    digest = compute_secret_digest(uow.settings, "alert_id", vehicle_id, submission.submission_id)
    identity = identify_scanner(
        uow.settings, submission.visitor, owner_id=owner_id, vehicle_id=vehicle_id
    )
    return Sender(
        **identity.to_dict(),
        alert_id=UUID(bytes=digest, version=4),
        vehicle_id=vehicle_id,
        owner_id=owner_id,
        is_emergency=submission.category is AlertCategory.EMERGENCY,
    )


class _AdmittedBatch:
    """Alerts that passed the limits. They count against the submissions after them."""

    def __init__(self, now: datetime) -> None:
        self.now = now
        self.alerts: list[NewAlert] = []
        self.scans: list[ConvertedScan] = []
        self._senders_by_vehicle: dict[UUID, list[Sender]] = {}

    def admit_alert(
        self, category: AlertCategory, target: Target, sender: Sender, history: History
    ) -> None:
        earlier_senders = self._senders_by_vehicle.setdefault(sender.vehicle_id, [])
        if history.is_duplicate or any(s.alert_id == sender.alert_id for s in earlier_senders):
            return
        if category not in target.categories:
            raise ApiError(ErrorCode.CATEGORY_MUTED, f"category={category} is muted by the owner")

        scanner_times, address_times = history.scanner_times or [], history.address_times or []
        for earlier in earlier_senders:
            if sender.is_same_scanner(earlier):
                scanner_times.append(self.now)
            if sender.is_same_address(earlier) and sender.is_emergency == earlier.is_emergency:
                address_times.append(self.now)
        check_sending_limits(scanner_times=scanner_times, address_times=address_times, now=self.now)

        earlier_senders.append(sender)
        if history.scan_id is not None:
            self.scans.append(ConvertedScan(history.scan_id, sender.scanner_hash))
        self.alerts.append(
            NewAlert(
                id=sender.alert_id,
                vehicle_id=target.vehicle_id,
                owner_id=target.owner_id,
                category=category,
                created_at=self.now,
                scanned_at=history.scanned_at,
                scanner_hash=sender.scanner_hash,
                scanner_key=sender.scanner_key,
                address_hash=sender.address_hash,
                repeated_flag=len(scanner_times) + 1 >= REPEATED_FLAG_ALERT_COUNT,
                is_hidden=history.is_blocked,
                auto_reply_preset=target.auto_reply_preset,
                auto_reply_text=target.auto_reply_text,
            )
        )
