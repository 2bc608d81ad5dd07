"""HTTP responses for the files that `npm run build:web` writes to `dist`."""

import gzip
import hashlib
from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path

from fastapi import Request, Response

BUILD_DIRECTORY = Path(__file__).parent / "dist"

MEDIA_TYPES = {
    ".css": "text/css",
    ".html": "text/html",
    ".js": "text/javascript",
    ".svg": "image/svg+xml",
    ".woff2": "font/woff2",
}

CONTENT_SECURITY_POLICY = (
    "default-src 'self'; img-src 'self' data: blob:; object-src 'none'; "
    "base-uri 'none'; form-action 'self'"
)


@dataclass(frozen=True)
class BuiltFile:
    content: bytes
    gzip_content: bytes
    etag: str


@lru_cache(maxsize=128)
def _load_file(path: Path, modified_at_ns: int) -> BuiltFile:
    """`modified_at_ns` is part of the cache key, so a rebuild needs no restart."""
    content = path.read_bytes()
    return BuiltFile(
        content=content,
        gzip_content=gzip.compress(content),
        etag=f'W/"{hashlib.sha256(content).hexdigest()[:32]}"',
    )


def create_file_response(
    request: Request, path: Path, headers: dict[str, str], status_code: int = 200
) -> Response:
    """Serve a built file from memory, compressed if the client accepts gzip."""
    file = _load_file(path, path.stat().st_mtime_ns)
    headers = {
        **headers,
        "ETag": file.etag,
        "Vary": "Accept-Encoding",
        "X-Content-Type-Options": "nosniff",
    }
    if status_code == 200 and file.etag in request.headers.get("if-none-match", ""):
        return Response(status_code=304, headers=headers)

    content = file.content
    accepts_gzip = "gzip" in request.headers.get("accept-encoding", "")
    if accepts_gzip and len(file.gzip_content) < len(content):
        content = file.gzip_content
        headers["Content-Encoding"] = "gzip"
    return Response(content, status_code, headers, MEDIA_TYPES[path.suffix])


def create_page_response(
    request: Request, page_name: str, *, is_embeddable: bool = False, status_code: int = 200
) -> Response:
    """Serve `web/{page_name}/index.html`.

    Unless `is_embeddable`, the page is private: it cannot be framed, stored or indexed.
    """
    headers = {"Referrer-Policy": "no-referrer"}
    if is_embeddable:
        headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
        headers["Cache-Control"] = "no-cache"
    else:
        headers["Content-Security-Policy"] = f"{CONTENT_SECURITY_POLICY}; frame-ancestors 'none'"
        headers["Cache-Control"] = "no-store"
        headers["X-Frame-Options"] = "DENY"
        headers["X-Robots-Tag"] = "noindex"
    path = BUILD_DIRECTORY / page_name / "index.html"
    return create_file_response(request, path, headers, status_code)
