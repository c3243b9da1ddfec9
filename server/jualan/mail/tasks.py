import logging
from datetime import timedelta

from aiosmtplib import SMTPException
from fastapi_mail.errors import ConnectionErrors
from sqlmodel import col, delete

from jualan.database import begin_transaction
from jualan.encryption import decrypt_secret
from jualan.jobs import schedule_task
from jualan.mail.messages import Message
from jualan.mail.models import OutgoingMail
from jualan.mail.service import claim_due_mail, delete_mail
from jualan.mail.smtp import create_mailer, send_message
from jualan.periods import get_current_time

logger = logging.getLogger(__name__)

MAX_MAIL_COUNT_PER_RUN = 50


@schedule_task(timedelta(seconds=3))
def send_due_mail() -> None:
    mailer = create_mailer()
    for _ in range(MAX_MAIL_COUNT_PER_RUN):
        with begin_transaction() as session:
            mail = claim_due_mail(session)
        if mail is None:
            return
        if mailer is None:
            logger.warning("Mail %s was not sent: MAIL_SERVER is not set", mail.id)
            return
        message = Message.model_validate_json(decrypt_secret(mail.encrypted_message))
        try:
            send_message(mailer, message)
        except ConnectionErrors as error:
            logger.warning("Mail %s was not sent: %s", mail.id, error)
            return
        except SMTPException as error:
            # The server's reply may quote the recipient, so only the error's type is logged.
            logger.warning("Mail %s was not sent: %s", mail.id, type(error).__name__)
            continue
        with begin_transaction() as session:
            delete_mail(session, mail.id)


@schedule_task(timedelta(hours=1))
def prune_mail() -> None:
    with begin_transaction() as session:
        session.exec(delete(OutgoingMail).where(col(OutgoingMail.expires_at) <= get_current_time()))
