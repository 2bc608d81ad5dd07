from sqlmodel import Field

from slipway.core.tables import BusinessRecord


class MediaFile(BusinessRecord, table=True):
    __tablename__ = "media_file"

    key: str = Field(unique=True)
    content_type: str
