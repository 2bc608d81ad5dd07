from uuid import UUID

from sqlalchemy import Index

from slipway.core.tables import BusinessRecord


class WaiverTemplate(BusinessRecord, table=True):
    """One saved version. Version 1 is the default text and has no row."""

    __tablename__ = "waiver_template"
    __table_args__ = (Index(None, "business_id", "version", unique=True),)

    version: int
    text: str
    staff_id: UUID | None
