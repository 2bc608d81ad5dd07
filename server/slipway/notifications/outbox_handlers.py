from slipway.notifications.push import PUSH_MESSAGE_KIND, send_push_message
from slipway.outbox.queueing import MessageHandler

HANDLERS: dict[str, MessageHandler] = {PUSH_MESSAGE_KIND: send_push_message}
