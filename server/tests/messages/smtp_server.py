"""A real SMTP server on a loopback socket."""

import asyncio
from contextlib import asynccontextmanager
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP

from slipway.adapters.smtp import SmtpMailSender, SmtpSettings


class SmtpInbox:
    def __init__(self):
        self.port = None
        self.messages = []
        self.recipient_replies = {}
        self.is_available = True

    async def handle_MAIL(self, server, session, envelope, address, options):  # noqa: N802
        if not self.is_available:
            server.transport.abort()
        envelope.mail_from = address
        return "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address in self.recipient_replies:
            return self.recipient_replies[address]
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def create_sender(self, **settings):
        defaults = {"host": "127.0.0.1", "security": "none", "sender_address": "mail@example.com"}
        return SmtpMailSender(SmtpSettings(port=self.port, **defaults | settings))


@asynccontextmanager
async def run_smtp_server(implicit_tls_context=None, **smtp_options):
    inbox = SmtpInbox()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(inbox, hostname="localhost", **smtp_options),
        host="127.0.0.1",
        port=0,
        ssl=implicit_tls_context,
    )
    inbox.port = server.sockets[0].getsockname()[1]
    async with server:
        yield inbox
