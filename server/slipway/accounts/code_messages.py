from datetime import timedelta

from slipway.adapters.mail import Email
from slipway.core.runtime import Adapters


async def send_code_message(
    adapters: Adapters, field_name: str, address: str, code: str, lifetime: timedelta
) -> None:
    subject = f"{code} is your Slipway sign-in code"
    expiry = f"It works once and expires in {lifetime // timedelta(minutes=1)} minutes."
    if field_name == "phone" and adapters.sms_sender:
        await adapters.sms_sender.send_sms(address, f"{subject}. {expiry}")
        return
    text = f"{subject}. {expiry}\n\nIf you didn't ask for it, you can ignore this email."
    await adapters.mail_sender.send_email(Email(address, subject, text, sender_name="Slipway"))
