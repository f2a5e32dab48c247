"""An SMTP server on loopback that prints each mail and saves it to a Maildir."""

import os
import signal
import sys
from email import message_from_bytes, policy
from email.message import Message
from pathlib import Path

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox

DEFAULT_MAIL_DIRECTORY = Path(__file__).resolve().parents[2] / ".dev" / "mail"
MAIL_DIRECTORY = Path(os.environ.get("MAIL_DIRECTORY", DEFAULT_MAIL_DIRECTORY))


def decode_mail(message: Message) -> dict[str, str]:
    mail = message_from_bytes(message.as_bytes(), policy=policy.default)
    body = mail.get_body(["plain"])
    return {
        "to": mail["To"],
        "subject": mail["Subject"],
        "body": body.get_content() if body else "",
    }


class PrintingMailbox(Mailbox):
    def handle_message(self, message: Message) -> None:
        super().handle_message(message)
        sys.stdout.write("To: {to}\nSubject: {subject}\n\n{body}\n".format(**decode_mail(message)))


if __name__ == "__main__":
    MAIL_DIRECTORY.parent.mkdir(parents=True, exist_ok=True)
    Controller(PrintingMailbox(MAIL_DIRECTORY), hostname="127.0.0.1", port=int(sys.argv[1])).start()
    signal.signal(signal.SIGINT, signal.SIG_DFL)
    signal.pause()
