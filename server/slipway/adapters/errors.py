class DeliveryRejectedError(Exception):
    """A sender's permanent refusal of a message. The outbox retries every other exception."""
