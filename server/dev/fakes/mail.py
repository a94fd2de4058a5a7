import asyncio
import email
import email.policy
import re
from dataclasses import dataclass

from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.fakes.state import FakeState

CODE_PATTERN = re.compile(r"\b\d{6}\b")


@dataclass
class SignInCodeHandler:
    """Stores and prints the sign-in code of each message, and delivers nothing."""

    state: FakeState

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802 (aiosmtpd's hook name)
        settings = self.state.mail_settings
        await asyncio.sleep(settings.delay_seconds)
        if settings.fail:
            return "451 Requested action aborted: local error in processing"
        if code := extract_code(envelope.original_content or b""):
            for recipient in envelope.rcpt_tos:
                self.state.codes_by_email[recipient.lower()] = code
                print(f"Sign-in code for {recipient}: {code}", flush=True)
        return "250 OK"


def extract_code(raw_message: bytes) -> str | None:
    body = email.message_from_bytes(raw_message, policy=email.policy.default).get_body(["plain"])
    match = CODE_PATTERN.search(body.get_content()) if body else None
    return match[0] if match else None


async def start_smtp_server(state: FakeState, host: str, port: int) -> asyncio.Server:
    handler = SignInCodeHandler(state)
    # An explicit `hostname` avoids a blocking DNS lookup on each connection.
    return await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost", enable_SMTPUTF8=True), host, port
    )
