from mimetypes import guess_extension
from uuid import uuid4

from sqlmodel import col

from slipway.core.context import BusinessContext
from slipway.core.errors import NotFoundError
from slipway.media.images import EncodedFile
from slipway.media.models import MediaFile


async def store_media(context: BusinessContext, file: EncodedFile) -> str:
    """Store a file for this business and return its new key."""
    key = f"{uuid4().hex}{guess_extension(file.content_type)}"
    await context.adapters.media_store.save_file(key, file.content)
    context.add_record(MediaFile, key=key, content_type=file.content_type)
    return key


async def read_media(context: BusinessContext, key: str) -> EncodedFile:
    """Raise `NotFoundError` unless `key` names a file of this business."""
    media_files = await context.list_records(MediaFile, col(MediaFile.key) == key)
    if not media_files:
        raise NotFoundError("MediaFile", key)
    content = await context.adapters.media_store.read_file(key)
    return EncodedFile(content, media_files[0].content_type)
