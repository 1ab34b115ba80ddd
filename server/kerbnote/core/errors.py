"""Domain errors. Clients map `code` to the user's words; `message` is for developers."""

from enum import StrEnum
from typing import Any, Self

from kerbnote.core.schemas import Schema


class ErrorCode(StrEnum):
    status_code: int

    def __new__(cls, value: str, status_code: int) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.status_code = status_code
        return member

    BAD_REQUEST = "bad_request", 400
    UNAUTHENTICATED = "unauthenticated", 401
    INVALID_CREDENTIALS = "invalid_credentials", 401
    PASSWORD_INCORRECT = "password_incorrect", 401
    FEATURE_LOCKED = "feature_locked", 403
    VEHICLE_LIMIT_REACHED = "vehicle_limit_reached", 403
    RECIPIENT_LIMIT_REACHED = "recipient_limit_reached", 403
    QUICK_REPLY_LIMIT_REACHED = "quick_reply_limit_reached", 403
    ROLE_FORBIDDEN = "role_forbidden", 403
    STICKER_LIMIT_REACHED = "sticker_limit_reached", 403
    NOT_FOUND = "not_found", 404
    STICKER_NOT_FOUND = "sticker_not_found", 404
    METHOD_NOT_ALLOWED = "method_not_allowed", 405
    EMAIL_TAKEN = "email_taken", 409
    QUICK_REPLY_DUPLICATE = "quick_reply_duplicate", 409
    VEHICLE_PAUSED = "vehicle_paused", 409
    TEST_ALERT_NOT_BLOCKABLE = "test_alert_not_blockable", 409
    ALREADY_INVITED = "already_invited", 409
    ALREADY_MEMBER = "already_member", 409
    INVITE_ALREADY_ACCEPTED = "invite_already_accepted", 409
    SUBSCRIPTION_IN_USE = "subscription_in_use", 409
    STICKER_TAKEN = "sticker_taken", 409
    STICKER_ALREADY_YOURS = "sticker_already_yours", 409
    STICKER_REVOKED = "sticker_revoked", 409
    SHIPMENT_LOCKED = "shipment_locked", 409
    BODY_TOO_LARGE = "body_too_large", 413
    IMPORT_TOO_LARGE = "import_too_large", 413
    VALIDATION_FAILED = "validation_failed", 422
    CODE_INVALID = "code_invalid", 422
    PUBLIC_TEXT_HAS_EMAIL = "public_text_has_email", 422
    PUBLIC_TEXT_HAS_PHONE = "public_text_has_phone", 422
    PUBLIC_TEXT_HAS_NAME = "public_text_has_name", 422
    NAME_IN_PUBLIC_TEXT = "name_in_public_text", 422
    QUIET_HOURS_INVALID = "quiet_hours_invalid", 422
    EMERGENCY_NOT_MUTABLE = "emergency_not_mutable", 422
    CATEGORY_MUTED = "category_muted", 422
    INVITE_TO_SELF = "invite_to_self", 422
    INVITE_CODE_INVALID = "invite_code_invalid", 422
    INVITE_EXPIRED = "invite_expired", 422
    RECEIPT_INVALID = "receipt_invalid", 422
    STICKER_CODE_INVALID = "sticker_code_invalid", 422
    LABEL_UNPRINTABLE = "label_unprintable", 422
    ADDRESS_INVALID = "address_invalid", 422
    IMPORT_TOO_MANY_ROWS = "import_too_many_rows", 422
    IMPORT_NOT_UTF8 = "import_not_utf8", 422
    IMPORT_NO_NICKNAME_COLUMN = "import_no_nickname_column", 422
    IMPORT_DUPLICATE_COLUMN = "import_duplicate_column", 422
    IMPORT_MALFORMED_ROW = "import_malformed_row", 422
    IMPORT_NO_ROWS = "import_no_rows", 422
    IMPORT_HAS_PROBLEMS = "import_has_problems", 422
    CODE_COUNT_OUT_OF_RANGE = "code_count_out_of_range", 422
    RATE_LIMITED = "rate_limited", 429
    INTERNAL_ERROR = "internal_error", 500
    SERVICE_UNAVAILABLE = "service_unavailable", 503
    STORE_UNAVAILABLE = "store_unavailable", 503


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    details: dict[str, Any]


class ApiError(Exception):
    def __init__(
        self, code: ErrorCode, message: str, details: dict[str, Any] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details or {}


class NotFoundError(ApiError):
    """The resource is missing, or belongs to another account."""

    def __init__(self, resource: str, resource_id: object) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{resource} id={resource_id} was not found")


class RateLimitError(ApiError):
    def __init__(self, limit_name: str, retry_after_seconds: int) -> None:
        super().__init__(
            ErrorCode.RATE_LIMITED,
            f"limit={limit_name} was reached; retry_after_seconds={retry_after_seconds}",
            {"retryAfterSeconds": retry_after_seconds},
        )
        self.retry_after_seconds = retry_after_seconds
