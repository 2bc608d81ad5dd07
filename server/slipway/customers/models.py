from datetime import datetime

from sqlalchemy import Index

from slipway.core.tables import DeletableRecord


class Customer(DeletableRecord, table=True):
    __table_args__ = (
        Index(None, "business_id", "phone"),
        Index(None, "business_id", "last_active_at"),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            postgresql_with={"fastupdate": "off"},
        ),
    )

    name: str
    phone: str
    email: str | None = None
    notes: str = ""
    search_text: str
    # When the customer was added or last booked; it orders search results.
    last_active_at: datetime
