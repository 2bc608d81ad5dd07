from typing import Protocol


class SmsSender(Protocol):
    async def send_sms(self, phone: str, text: str) -> None:
        """`phone` is in E.164 format. Raise `DeliveryRejectedError` if the refusal is permanent."""
