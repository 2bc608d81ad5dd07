from slipway.outbox.queueing import MessageHandler

HANDLERS: dict[str, MessageHandler] = {}
