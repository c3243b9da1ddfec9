"""An SMTP server that prints each mail and saves it as a text file instead of delivering it.

python -m dev.mail_server --port 1025 --directory mail
"""

import argparse
import asyncio
import re
import time
from contextlib import suppress
from email import message_from_bytes, policy
from pathlib import Path

from aiosmtpd.smtp import SMTP, Envelope, Session

HOST = "127.0.0.1"


def format_mail(content: bytes) -> str:
    message = message_from_bytes(content, policy=policy.default)
    headers = [f"{name}: {message[name]}" for name in ("From", "To", "Subject", "Date")]
    body = message.get_body(("plain",))
    return "\n".join([*headers, "", body.get_content() if body else ""])


class MailDirectoryHandler:
    """Saves each mail as `<nanoseconds>-<recipient>.txt`, so that names sort by arrival."""

    def __init__(self, output_directory: Path) -> None:
        self.output_directory = output_directory

    async def save_mail(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:
        text = format_mail(envelope.original_content or b"")
        recipient = re.sub(r"[^\w@.+-]", "_", envelope.rcpt_tos[0])
        path = self.output_directory / f"{time.time_ns()}-{recipient}.txt"
        self.output_directory.mkdir(parents=True, exist_ok=True)
        # The rename is atomic, so a reader never sees a partial file.
        temporary_path = path.with_suffix(".tmp")
        temporary_path.write_text(text, encoding="utf-8")
        temporary_path.rename(path)
        print(text, flush=True)
        return "250 OK"

    # aiosmtpd finds its hooks by name.
    handle_DATA = save_mail  # noqa: N815


async def serve_mail(port: int, output_directory: Path) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    handler = MailDirectoryHandler(output_directory)
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost", enable_SMTPUTF8=True), HOST, port
    )
    await server.serve_forever()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, required=True)
    parser.add_argument("--directory", type=Path, required=True)
    arguments = parser.parse_args()
    with suppress(KeyboardInterrupt):
        asyncio.run(serve_mail(arguments.port, arguments.directory))


if __name__ == "__main__":
    main()
