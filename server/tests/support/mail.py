"""A real SMTP server, and the mail that reaches it."""

import os
import re
from contextlib import contextmanager
from email import message_from_bytes, policy
from unittest.mock import patch

from aiosmtpd.controller import Controller

from jualan.mail.tasks import send_due_mail
from tests.support.processes import find_free_port


class Inbox:
    def __init__(self):
        self.messages = []
        self.refused_recipients = set()

    async def store_message(self, _server, _session, envelope):
        if self.refused_recipients.intersection(envelope.rcpt_tos):
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    handle_DATA = store_message  # noqa: N815


def build_mail_environment(port):
    return {
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": str(port),
        "MAIL_SECURITY": "none",
        "MAIL_USERNAME": "",
        "MAIL_FROM": "jualan@example.com",
    }


@contextmanager
def run_smtp_server():
    """Yield the inbox of an SMTP server, which this process and its new children send to."""
    inbox = Inbox()
    controller = Controller(inbox, hostname="127.0.0.1", port=find_free_port(), ready_timeout=60)
    controller.start()
    try:
        with patch.dict(os.environ, build_mail_environment(controller.port)):
            yield inbox
    finally:
        controller.stop()


def deliver_mail():
    """Run the mail task and return the messages that it sent."""
    with run_smtp_server() as inbox:
        send_due_mail()
    return inbox.messages


def get_body(message):
    return message.get_body(("plain",)).get_content()


def extract_code(text):
    return re.search(r"^[A-Z0-9]{4} [A-Z0-9]{4}$", text, re.MULTILINE)[0]


def request_reset(account, **overrides):
    return account.client.post("/auth/forgot-password", json={"email": account.email, **overrides})


def request_reset_code(account):
    request_reset(account).raise_for_status()
    return extract_code(get_body(deliver_mail()[-1]))
