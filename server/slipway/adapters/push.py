from collections.abc import Mapping
from typing import Protocol
from uuid import UUID


class PushSender(Protocol):
    async def send_notification(
        self, staff_id: UUID, title: str, body: str, data: Mapping[str, str]
    ) -> None:
        """Raise `DeliveryRejectedError` if the refusal is permanent."""
