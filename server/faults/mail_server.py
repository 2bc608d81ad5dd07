import asyncio
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.ports import find_free_port
from faults.processes import HOST


class MailServer:
    """An SMTP server that keeps its port and its received messages while it is stopped."""

    def __init__(self) -> None:
        self.port = find_free_port()
        self.messages: list[EmailMessage] = []
        self._listener: asyncio.Server | None = None
        self._connections: list[SMTP] = []

    async def start(self) -> None:
        loop = asyncio.get_running_loop()
        self._listener = await loop.create_server(self._accept_connection, HOST, self.port)

    def stop(self) -> None:
        """Refuse new connections and drop the open ones."""
        if self._listener:
            self._listener.close()
        for connection in self._connections:
            if connection.transport:
                connection.transport.close()

    def _accept_connection(self) -> SMTP:
        self._connections.append(SMTP(self, hostname="localhost"))
        return self._connections[-1]

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        assert envelope.original_content
        self.messages.append(message_from_bytes(envelope.original_content, policy=policy.default))
        return "250 OK"
