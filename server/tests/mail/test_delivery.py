import os
import sys
from concurrent.futures import ThreadPoolExecutor
from string import Formatter
from unittest.mock import patch

import pytest
from sqlmodel import SQLModel, select

from jualan.account.passwords import RESET_CODE_LIFETIME
from jualan.database import open_read_session
from jualan.mail.messages import TEMPLATES
from jualan.mail.models import OutgoingMail
from jualan.mail.service import FIRST_RETRY_DELAY
from jualan.mail.tasks import prune_mail, send_due_mail
from tests.support.access import advance_clock, create_invite
from tests.support.factories import read_json
from tests.support.mail import (
    build_mail_environment,
    deliver_mail,
    extract_code,
    get_body,
    request_reset,
    run_smtp_server,
)
from tests.support.processes import find_free_port, is_listening, run_process, wait_until

MALAY_RESET_SUBJECT = "Tetapkan semula kata laluan Jualan anda"


def dump_database():
    with open_read_session() as session:
        tables = SQLModel.metadata.sorted_tables
        return str([session.connection().execute(table.select()).all() for table in tables])


def test_mail_follows_user_language(owner):
    owner.patch("/account", json={"language": "ms"})
    request_reset(owner)

    assert deliver_mail()[0]["Subject"] == MALAY_RESET_SUBJECT


def test_reset_request_language_applies_to_one_mail(owner):
    request_reset(owner, language="ms")

    assert deliver_mail()[0]["Subject"] == MALAY_RESET_SUBJECT
    assert read_json(owner.get("/auth/profile"))["user"]["language"] == "en"


def test_invite_follows_language_of_recipient_or_else_inviter(owner, other_owner):
    owner.patch("/account", json={"language": "ms"})
    create_invite(owner, email=other_owner.email)
    create_invite(owner, email="hafiz@example.com")

    assert [message["Subject"] for message in deliver_mail()] == [
        "Join Kedai Demo on Jualan",
        "Sertai Kedai Demo di Jualan",
    ]


@pytest.mark.parametrize("template", TEMPLATES.values(), ids=TEMPLATES.keys())
def test_languages_have_same_placeholders(template):
    def get_placeholders(language):
        return {name for _, name, _, _ in Formatter().parse("".join(template[language]))}

    assert get_placeholders("ms") == get_placeholders("en")


def test_business_name_stays_text_in_subject(owner):
    read_json(owner.patch("/business", json={"name": "美味 {code}\nBcc: a@example.com"}))
    create_invite(owner, email="hafiz@example.com")

    [message] = deliver_mail()

    assert message["Subject"] == "Join 美味 {code} Bcc: a@example.com on Jualan"


def test_database_holds_no_readable_code(owner):
    request_reset(owner)
    create_invite(owner, email="hafiz@example.com")
    dump = dump_database()

    codes = [extract_code(get_body(message)) for message in deliver_mail()]

    assert len(codes) == 2
    assert not any(code in dump or code.replace(" ", "") in dump for code in codes)


def test_concurrent_runs_send_each_mail_once(owner):
    recipients = [f"staff{index}@example.com" for index in range(8)]
    for recipient in recipients:
        create_invite(owner, email=recipient)

    with run_smtp_server() as inbox, ThreadPoolExecutor() as executor:
        list(executor.map(lambda _: send_due_mail(), range(4)))

    assert sorted(message["To"] for message in inbox.messages) == recipients


def test_sent_mail_is_not_retried(owner):
    request_reset(owner)
    deliver_mail()

    with advance_clock(FIRST_RETRY_DELAY):
        assert deliver_mail() == []


@pytest.mark.parametrize("overrides", [{}, {"MAIL_SERVER": ""}], ids=["unreachable", "not_set"])
def test_mail_is_retried_after_delay_without_smtp_server(owner, overrides):
    request_reset(owner)
    with patch.dict(os.environ, build_mail_environment(find_free_port()) | overrides):
        send_due_mail()

    assert deliver_mail() == []
    with advance_clock(FIRST_RETRY_DELAY):
        assert len(deliver_mail()) == 1


def test_refused_mail_does_not_block_later_mail(owner, staff):
    request_reset(owner)
    request_reset(staff)

    with run_smtp_server() as inbox:
        inbox.refused_recipients.add(owner.email)
        send_due_mail()

    assert [message["To"] for message in inbox.messages] == [staff.email]
    with advance_clock(FIRST_RETRY_DELAY):
        assert [message["To"] for message in deliver_mail()] == [owner.email]


def test_default_security_refuses_unencrypted_server(owner):
    request_reset(owner)

    with run_smtp_server() as inbox, patch.dict(os.environ, MAIL_SECURITY=""):
        send_due_mail()

    assert inbox.messages == []


def test_expired_mail_is_not_sent(owner):
    request_reset(owner)

    with advance_clock(RESET_CODE_LIFETIME):
        assert deliver_mail() == []


def test_prune_deletes_only_expired_mail(owner, staff):
    request_reset(owner)

    with advance_clock(RESET_CODE_LIFETIME):
        request_reset(staff)
        prune_mail()

    with open_read_session() as session:
        assert session.exec(select(OutgoingMail.user_id)).all() == [staff.user_id]


def test_development_server_saves_readable_file(owner, tmp_path):
    invite = create_invite(owner, email="hafiz@example.com")
    port = find_free_port()
    command = [sys.executable, "-m", "dev.mail_server", f"--port={port}", f"--directory={tmp_path}"]

    with (
        run_process(command, PYTHONPATH=".."),
        patch.dict(os.environ, build_mail_environment(port)),
    ):
        wait_until(lambda: is_listening(port))
        send_due_mail()

    [path] = tmp_path.glob("*-hafiz@example.com.txt")
    assert extract_code(path.read_text()).replace(" ", "") == invite["code"]
