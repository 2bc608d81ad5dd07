from tests.assistant.api_support import send_message
from tests.support.access import AccessCase


async def build_access_cases(owner, jet_ski, booking):
    url = "/assistant/messages"
    message_url = f"{url}/{(await send_message(owner, 'add a kayak at 20/h'))['id']}"
    return [
        AccessCase("list_assistant_messages", url, "staff"),
        AccessCase("create_assistant_message", url, "staff", request={"json": {"text": "help"}}),
        AccessCase("delete_assistant_messages", url, "staff"),
        AccessCase("apply_proposal", f"{message_url}/apply", "owner", True),
        AccessCase("discard_proposal", f"{message_url}/discard", "staff", True),
    ]
