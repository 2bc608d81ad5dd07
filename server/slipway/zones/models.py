from decimal import Decimal

from sqlalchemy import Index

from slipway.core.tables import DeletableRecord, json_field


class DeliveryZone(DeletableRecord, table=True):
    __tablename__ = "delivery_zone"
    __table_args__ = (Index(None, "business_id"),)

    name: str
    fee: Decimal
    postcodes: list[str] = json_field(list[str], default_factory=list)
