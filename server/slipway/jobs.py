"""Every scheduled job, and the handlers of the outbox's messages."""

from functools import partial
from typing import get_args

from slipway.bookings.expiry import release_all_expired_bookings
from slipway.core.rate_limits import delete_ended_windows
from slipway.core.scheduler import Job
from slipway.messages.outbox_handlers import HANDLERS as BOOKING_EMAIL_HANDLERS
from slipway.notifications.jobs import JOBS as NOTIFICATION_JOBS
from slipway.notifications.outbox_handlers import HANDLERS as PUSH_HANDLERS
from slipway.outbox.dispatcher import dispatch_messages
from slipway.outbox.models import MessageChannel
from slipway.payments.jobs import settle_pending_payments
from slipway.staff.outbox_handlers import HANDLERS as INVITATION_HANDLERS
from slipway.waivers.outbox_handlers import HANDLERS as WAIVER_LINK_HANDLERS

MESSAGE_HANDLERS = (
    BOOKING_EMAIL_HANDLERS | PUSH_HANDLERS | INVITATION_HANDLERS | WAIVER_LINK_HANDLERS
)

# One job per channel, so that a slow mail server does not delay push notifications.
OUTBOX_JOBS = [
    Job(partial(dispatch_messages, channel=channel, handlers=MESSAGE_HANDLERS), interval_seconds=1)
    for channel in get_args(MessageChannel)
]

JOBS = [
    *OUTBOX_JOBS,
    *NOTIFICATION_JOBS,
    Job(settle_pending_payments, interval_seconds=10),
    Job(release_all_expired_bookings, interval_seconds=15),
    Job(delete_ended_windows, interval_seconds=3600),
]
