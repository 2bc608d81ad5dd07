from collections.abc import Collection

from sqlmodel import col

from slipway.core.context import BusinessContext
from slipway.core.errors import NotFoundError
from slipway.media.models import MediaFile


async def require_media_keys(context: BusinessContext, keys: Collection[str]) -> None:
    """Raise `NotFoundError` unless every key names an image of this business."""
    if not keys:
        return
    media_files = await context.list_records(
        MediaFile, col(MediaFile.key).in_(keys), col(MediaFile.content_type).startswith("image/")
    )
    if missing_keys := set(keys) - {media_file.key for media_file in media_files}:
        raise NotFoundError("MediaFile", min(missing_keys))
