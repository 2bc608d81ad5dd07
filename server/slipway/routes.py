"""Every route of the API."""

from slipway.accounts.router import router as accounts_router
from slipway.assistant.router import router as assistant_router
from slipway.bookings.router import router as bookings_router
from slipway.business.router import router as business_router
from slipway.calendar.router import router as calendar_router
from slipway.changes.router import router as changes_router
from slipway.core.health import router as health_router
from slipway.customers.router import router as customers_router
from slipway.documents.router import router as documents_router
from slipway.fleet.router import router as fleet_router
from slipway.inspections.router import router as inspections_router
from slipway.media.router import router as media_router
from slipway.messages.router import router as messages_router
from slipway.notifications.router import router as notifications_router
from slipway.pages.router import router as pages_router
from slipway.payments.router import router as payments_router
from slipway.reports.router import router as reports_router
from slipway.reservations.router import router as reservations_router
from slipway.staff.router import router as staff_router
from slipway.unavailability.router import router as unavailability_router
from slipway.waivers.router import router as waivers_router
from slipway.widget.router import router as widget_router
from slipway.zones.router import router as zones_router

ROUTERS = (
    # Fixed paths such as /bookings/search must precede /bookings/{id}.
    reservations_router,
    accounts_router,
    assistant_router,
    bookings_router,
    business_router,
    calendar_router,
    changes_router,
    customers_router,
    documents_router,
    fleet_router,
    health_router,
    inspections_router,
    media_router,
    messages_router,
    notifications_router,
    pages_router,
    payments_router,
    reports_router,
    staff_router,
    unavailability_router,
    waivers_router,
    widget_router,
    zones_router,
)
