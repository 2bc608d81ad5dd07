import asyncio
from concurrent.futures import ThreadPoolExecutor
from hashlib import sha256

from fastapi import UploadFile
from pydantic import BaseModel

from slipway.core.context import BusinessContext
from slipway.core.idempotency import IdempotentWrite
from slipway.core.schemas import ApiModel
from slipway.media.images import normalize_image
from slipway.media.storage import store_media

MAX_UPLOAD_BYTES = 10 * 1024 * 1024

# A decoded image can take 100 MB, so each process decodes one at a time.
_decoder = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image-decoder")


class MediaResponse(ApiModel):
    key: str


class UploadDigest(BaseModel):
    sha256: str


async def store_upload(
    context: BusinessContext, idempotency: IdempotentWrite, file: UploadFile
) -> MediaResponse:
    content = await file.read()

    async def write() -> MediaResponse:
        image = await asyncio.wrap_future(_decoder.submit(normalize_image, content))
        return MediaResponse(key=await store_media(context, image))

    digest = UploadDigest(sha256=sha256(content).hexdigest())
    return await idempotency.run_once(context, digest, MediaResponse, write)
