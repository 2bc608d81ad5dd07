import re

from fastapi import APIRouter, HTTPException, Request, Response

from slipway.pages.responses import BUILD_DIRECTORY, MEDIA_TYPES, create_file_response

router = APIRouter(include_in_schema=False)

ASSET_NAME_PATTERN = re.compile(r"[\w.-]{1,128}", re.ASCII)


@router.get("/assets/{file_name}")
async def get_asset(request: Request, file_name: str) -> Response:
    """Asset names contain a hash of their content, so they never need revalidation."""
    path = BUILD_DIRECTORY / "assets" / file_name
    is_valid_name = ASSET_NAME_PATTERN.fullmatch(file_name) and path.suffix in MEDIA_TYPES
    if not is_valid_name or not path.is_file():
        raise HTTPException(404)
    headers = {"Cache-Control": "public, max-age=31536000, immutable"}
    return create_file_response(request, path, headers)


@router.get("/embed.js")
async def get_embed_script(request: Request) -> Response:
    headers = {
        "Cache-Control": "public, max-age=3600",
        "Cross-Origin-Resource-Policy": "cross-origin",
    }
    return create_file_response(request, BUILD_DIRECTORY / "embed.js", headers)
