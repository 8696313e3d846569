"""Sign-in with a one-time code."""

import hmac
import math
import secrets
from datetime import datetime, timedelta

import structlog
from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from ataba.domain.clock import get_current_time
from ataba.domain.enums import SignInChannel
from ataba.domain.errors import ReasonCode, RefusalError
from ataba.domain.text import normalize_email, normalize_phone
from ataba.models.accounts.sign_in import SignInChallenge
from ataba.models.accounts.user import User
from ataba.models.database import db_session
from ataba.schemas.accounts.sign_in import (
    CodeRequest,
    CodeRequestResponse,
    CodeVerification,
    SessionResponse,
    SignInIdentity,
)
from ataba.services.accounts.sessions import create_session
from ataba.services.accounts.users import build_user_response
from ataba.services.core.capabilities import get_code_senders
from ataba.services.core.hashing import compute_keyed_hash
from ataba.services.core.transactions import commit_transaction

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5
LOCKOUT_DURATION = timedelta(minutes=15)
RESEND_INTERVAL = timedelta(seconds=30)
REQUEST_WINDOW = timedelta(hours=1)
MAX_REQUESTS_PER_WINDOW = 10
SEND_RETRY_INTERVAL = timedelta(seconds=45)

logger = structlog.get_logger()


def request_code(code_request: CodeRequest) -> CodeRequestResponse:
    channel, recipient = _normalize_identity(code_request)
    if channel not in get_code_senders():
        raise RefusalError(
            ReasonCode.CHANNEL_UNAVAILABLE, f"no code sender is configured for channel={channel}"
        )
    now = get_current_time()
    # One statement inserts or locks the row, so a concurrent sign-in cannot delete it in between.
    challenge = db_session.scalars(
        insert(SignInChallenge)
        .values(recipient=recipient, channel=channel, requested_at=now)
        .on_conflict_do_update(index_elements=["recipient"], set_={"channel": channel})
        .returning(SignInChallenge)
    ).one()
    _validate_not_locked(challenge, now)
    _count_request(challenge, now)
    challenge.language = code_request.language
    _send_new_code(challenge)
    return CodeRequestResponse(recipient=recipient, resend_after_seconds=RESEND_INTERVAL.seconds)


def verify_code(verification: CodeVerification) -> SessionResponse:
    _, recipient = _normalize_identity(verification)
    now = get_current_time()
    # The row lock serializes attempts, so at most MAX_FAILED_ATTEMPTS codes are ever compared.
    challenge = db_session.get(SignInChallenge, recipient, with_for_update=True)
    if challenge is not None:
        _validate_not_locked(challenge, now)
    if challenge is None or challenge.code_hash is None or now >= challenge.requested_at + CODE_LIFETIME:
        raise RefusalError(ReasonCode.CODE_EXPIRED, "recipient has no valid code")
    if not hmac.compare_digest(challenge.code_hash, _hash_code(recipient, verification.code)):
        _count_failed_attempt(challenge, now)
        commit_transaction()
        _validate_not_locked(challenge, now)
        remaining_attempt_count = MAX_FAILED_ATTEMPTS - challenge.failed_attempt_count
        raise RefusalError(
            ReasonCode.CODE_INCORRECT,
            "code does not match",
            {"remainingAttemptCount": remaining_attempt_count},
        )
    user = _find_or_create_user(challenge)
    db_session.delete(challenge)
    response = SessionResponse(token=create_session(user), user=build_user_response(user))
    commit_transaction()
    return response


def retry_unsent_codes() -> None:
    now = get_current_time()
    statement = (
        select(SignInChallenge)
        .where(SignInChallenge.retry_at <= now, SignInChallenge.requested_at > now - CODE_LIFETIME)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while challenge := db_session.scalar(statement):
        _send_new_code(challenge)


def _normalize_identity(identity: SignInIdentity) -> tuple[SignInChannel, str]:
    if identity.phone is not None:
        return SignInChannel.PHONE, normalize_phone(identity.phone, identity.country)
    return SignInChannel.EMAIL, normalize_email(identity.email or "")


def _hash_code(recipient: str, code: str) -> str:
    return compute_keyed_hash(f"{recipient}:{code}")


def _build_retry_refusal(code: ReasonCode, delay: timedelta) -> RefusalError:
    seconds = math.ceil(delay.total_seconds())
    return RefusalError(code, f"retry after {seconds} seconds", {"retryAfterSeconds": seconds})


def _validate_not_locked(challenge: SignInChallenge, now: datetime) -> None:
    if challenge.locked_until is not None and now < challenge.locked_until:
        raise _build_retry_refusal(ReasonCode.SIGN_IN_LOCKED, challenge.locked_until - now)


def _count_request(challenge: SignInChallenge, now: datetime) -> None:
    resend_at = challenge.requested_at + RESEND_INTERVAL
    if challenge.request_count > 0 and now < resend_at:
        raise _build_retry_refusal(ReasonCode.RESEND_TOO_SOON, resend_at - now)
    window_ends_at = challenge.request_window_started_at + REQUEST_WINDOW
    if now >= window_ends_at:
        challenge.request_window_started_at = now
        challenge.request_count = 0
    if challenge.request_count >= MAX_REQUESTS_PER_WINDOW:
        raise _build_retry_refusal(ReasonCode.RATE_LIMITED, window_ends_at - now)
    challenge.request_count += 1
    challenge.requested_at = now


def _count_failed_attempt(challenge: SignInChallenge, now: datetime) -> None:
    challenge.failed_attempt_count += 1
    if challenge.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
        challenge.locked_until = now + LOCKOUT_DURATION
        challenge.failed_attempt_count = 0
        challenge.code_hash = None
        challenge.retry_at = None


def _send_new_code(challenge: SignInChallenge) -> None:
    """Commit the hash of a new code, then send the code while holding no database connection."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    challenge.code_hash = _hash_code(challenge.recipient, code)
    challenge.retry_at = get_current_time() + SEND_RETRY_INTERVAL
    commit_transaction()
    try:
        get_code_senders()[challenge.channel].send_code(challenge.recipient, code, challenge.language)
    except Exception as error:
        # Only the type is logged: a sender's error message may quote the recipient or the code.
        logger.warning("code_send_failed", channel=challenge.channel, error_type=type(error).__name__)
        return
    db_session.execute(
        update(SignInChallenge)
        .filter_by(recipient=challenge.recipient, code_hash=challenge.code_hash)
        .values(retry_at=None)
    )
    commit_transaction()


def _find_or_create_user(challenge: SignInChallenge) -> User:
    phone = challenge.recipient if challenge.channel is SignInChannel.PHONE else None
    email = challenge.recipient if challenge.channel is SignInChannel.EMAIL else None
    user = db_session.scalar(select(User).where(User.phone == phone if phone else User.email == email))
    if user is None:
        user = User(phone=phone, contact_phone=phone, email=email, language=challenge.language)
        db_session.add(user)
        db_session.flush()
    return user
