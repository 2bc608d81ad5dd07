from fastapi import APIRouter, Response, UploadFile

from slipway.accounts.dependencies import StaffContext
from slipway.core.idempotency import Idempotency
from slipway.media.storage import read_media
from slipway.media.uploads import MAX_UPLOAD_BYTES, MediaResponse, store_upload

router = APIRouter(prefix="/media", tags=["media"])

# The content of a key never changes.
MEDIA_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    "Vary": "Authorization",
    "X-Content-Type-Options": "nosniff",
}


@router.post("", status_code=201, max_body_size=MAX_UPLOAD_BYTES)
async def upload_media(
    context: StaffContext, idempotency: Idempotency, file: UploadFile
) -> MediaResponse:
    return await store_upload(context, idempotency, file)


@router.get("/{key}", response_class=Response)
async def get_media(context: StaffContext, key: str) -> Response:
    file = await read_media(context, key)
    return Response(file.content, headers=MEDIA_HEADERS, media_type=file.content_type)
