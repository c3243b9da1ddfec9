"""The mail queue. A request only inserts a row, so neither SMTP nor Redis can fail it."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, delete, select

from jualan.encryption import encrypt_secret
from jualan.mail.messages import Message
from jualan.mail.models import OutgoingMail
from jualan.periods import get_current_time

FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_BACKOFF_EXPONENT = 4


def queue_mail(session: Session, user_id: UUID, message: Message, expires_at: datetime) -> UUID:
    """Queue `message` and return its id. It is discarded if still unsent at `expires_at`."""
    mail = OutgoingMail(
        user_id=user_id,
        encrypted_message=encrypt_secret(message.model_dump_json()),
        next_attempt_at=get_current_time(),
        expires_at=expires_at,
    )
    session.add(mail)
    return mail.id


def claim_due_mail(session: Session) -> OutgoingMail | None:
    """Return a due mail with its retry already scheduled, so that a crash cannot lose it."""
    now = get_current_time()
    mail = session.exec(
        select(OutgoingMail)
        .where(OutgoingMail.next_attempt_at <= now, OutgoingMail.expires_at > now)
        .order_by(col(OutgoingMail.next_attempt_at))
        .limit(1)
        .with_for_update(skip_locked=True)
    ).first()
    if mail:
        backoff_exponent = min(mail.attempt_count, MAX_BACKOFF_EXPONENT)
        mail.next_attempt_at = now + FIRST_RETRY_DELAY * 2**backoff_exponent
        mail.attempt_count += 1
    return mail


def delete_mail(session: Session, mail_id: UUID) -> None:
    session.exec(delete(OutgoingMail).where(col(OutgoingMail.id) == mail_id))
