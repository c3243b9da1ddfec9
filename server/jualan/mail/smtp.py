import asyncio

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail

from jualan.mail.messages import Message
from jualan.mail.settings import MailSettings

SMTP_TIMEOUT_SECONDS = 15


def create_mailer() -> FastMail | None:
    """Return an SMTP client, or None if MAIL_SERVER is not set."""
    settings = MailSettings()
    if not settings.mail_server or not settings.mail_from:
        return None
    return FastMail(
        ConnectionConfig(
            MAIL_SERVER=settings.mail_server,
            MAIL_PORT=settings.mail_port,
            MAIL_STARTTLS=settings.mail_security == "starttls",
            MAIL_SSL_TLS=settings.mail_security == "tls",
            MAIL_USERNAME=settings.mail_username,
            MAIL_PASSWORD=settings.mail_password,
            MAIL_FROM=settings.mail_from,
            MAIL_FROM_NAME=settings.mail_from_name,
            USE_CREDENTIALS=bool(settings.mail_username),
            TIMEOUT=SMTP_TIMEOUT_SECONDS,
        )
    )


def send_message(mailer: FastMail, message: Message) -> None:
    schema = MessageSchema(
        recipients=[NameEmail("", message.recipient)],
        subject=message.subject,
        body=message.body,
        subtype=MessageType.plain,
    )
    asyncio.run(mailer.send_message(schema))
