"""Decodes an uploaded image and encodes it again, upright and without metadata."""

from dataclasses import dataclass
from io import BytesIO

from PIL import ExifTags, Image

from slipway.core.errors import InvalidFieldError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 25_000_000
MAX_STORED_EDGE_PIXELS = 2000
# A narrower image would have no pixels left when it is scaled down, here or in a PDF.
MAX_ASPECT_RATIO = 100
JPEG_QUALITY = 85
# `ImageOps.exif_transpose` also rewrites the EXIF block, which fails if another tag is damaged.
TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


@dataclass(frozen=True)
class EncodedFile:
    content: bytes
    content_type: str


def build_pixel_limit_error() -> InvalidFieldError:
    message = f"image has more than max_pixel_count={MAX_PIXEL_COUNT} pixels"
    return InvalidFieldError("file", "image_too_large", message, max_pixel_count=MAX_PIXEL_COUNT)


def decode_image(content: bytes) -> Image.Image:
    """Return upright RGB or RGBA pixels that fit `MAX_STORED_EDGE_PIXELS`."""
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
        # Only the header has been read at this point.
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise build_pixel_limit_error()
        if max(source.size) > MAX_ASPECT_RATIO * min(source.size):
            message = f"image size={source.size} exceeds max_aspect_ratio={MAX_ASPECT_RATIO}"
            raise InvalidFieldError("file", "invalid_image", message)
        bounds = (MAX_STORED_EDGE_PIXELS, MAX_STORED_EDGE_PIXELS)
        source.draft("RGB", bounds)
        orientation = source.getexif().get(ExifTags.Base.Orientation, 1)
        # Converting 16-bit greyscale directly would clip nearly every value to white.
        pixels = source.point(lambda value: value / 257) if source.mode == "I;16" else source
        image = pixels.convert("RGBA" if source.has_transparency_data else "RGB")
    image.thumbnail(bounds)
    image.info.clear()
    transposition = TRANSPOSITIONS_BY_ORIENTATION.get(orientation)
    return image if transposition is None else image.transpose(transposition)


def normalize_image(content: bytes) -> EncodedFile:
    """Return a PNG if any pixel is transparent, otherwise a JPEG. Call it in a thread."""
    try:
        image = decode_image(content)
    except Image.DecompressionBombError:
        raise build_pixel_limit_error() from None
    except (IndexError, OSError, SyntaxError, ValueError):
        message = f"file is not a complete image in one of formats={ACCEPTED_FORMATS}"
        raise InvalidFieldError("file", "invalid_image", message) from None
    output = BytesIO()
    if image.mode == "RGBA" and image.getchannel("A").getextrema() != (255, 255):
        image.save(output, "PNG")
        return EncodedFile(output.getvalue(), "image/png")
    image.convert("RGB").save(output, "JPEG", quality=JPEG_QUALITY)
    return EncodedFile(output.getvalue(), "image/jpeg")
