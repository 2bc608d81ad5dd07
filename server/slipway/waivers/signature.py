"""Draws the strokes of a signature pad as an image."""

from collections.abc import Iterator
from io import BytesIO
from itertools import chain, pairwise
from math import dist
from typing import Annotated

from PIL import Image, ImageDraw
from pydantic import AfterValidator, BaseModel, Field
from pydantic_core import PydanticCustomError

from slipway.media.images import EncodedFile

MAX_POINT_COUNT = 5000
# In pad coordinates. A tap or a smudge is shorter.
MIN_INK_LENGTH = 20
IMAGE_SIZE = (720, 280)
MARGIN = 16
PEN_WIDTH = 5
MAX_ENLARGEMENT = 3
# Pillow draws without antialiasing, so the image is drawn larger and then reduced.
SUPERSAMPLING_FACTOR = 2
INK_COLOR = "#1A3C5E"

Position = tuple[float, float]
Coordinate = Annotated[float, Field(ge=-10_000, le=10_000)]


class SignaturePoint(BaseModel):
    x: Coordinate
    y: Coordinate


def list_positions(strokes: list[list[SignaturePoint]]) -> list[list[Position]]:
    return [[(point.x, point.y) for point in stroke] for stroke in strokes if stroke]


def validate_strokes(strokes: list[list[SignaturePoint]]) -> list[list[SignaturePoint]]:
    if sum(map(len, strokes)) > MAX_POINT_COUNT:
        message = "signature has more than max_point_count={limit} points"
        raise PydanticCustomError("signature_too_long", message, {"limit": MAX_POINT_COUNT})
    segments = chain.from_iterable(map(pairwise, list_positions(strokes)))
    if sum(dist(start, end) for start, end in segments) < MIN_INK_LENGTH:
        message = "signature is shorter than min_ink_length={limit}"
        raise PydanticCustomError("empty_signature", message, {"limit": MIN_INK_LENGTH})
    return strokes


Strokes = Annotated[list[list[SignaturePoint]], AfterValidator(validate_strokes)]


def fit_strokes(strokes: list[list[Position]]) -> list[list[Position]]:
    """Scale and centre the strokes on the supersampled image."""
    xs, ys = zip(*chain.from_iterable(strokes), strict=True)
    width, height = IMAGE_SIZE
    scale = min(
        MAX_ENLARGEMENT,
        (width - 2 * MARGIN) / max(max(xs) - min(xs), 1),
        (height - 2 * MARGIN) / max(max(ys) - min(ys), 1),
    )
    center_x, center_y = (min(xs) + max(xs)) / 2, (min(ys) + max(ys)) / 2
    return [
        [
            (
                ((x - center_x) * scale + width / 2) * SUPERSAMPLING_FACTOR,
                ((y - center_y) * scale + height / 2) * SUPERSAMPLING_FACTOR,
            )
            for x, y in stroke
        ]
        for stroke in strokes
    ]


def smooth_stroke(stroke: list[Position]) -> Iterator[Position]:
    """One round of Chaikin's corner cutting, which keeps both end points."""
    yield stroke[0]
    for (start_x, start_y), (end_x, end_y) in pairwise(stroke):
        for ratio in (0.25, 0.75):
            yield start_x + (end_x - start_x) * ratio, start_y + (end_y - start_y) * ratio
    yield stroke[-1]


def render_signature(strokes: Strokes) -> EncodedFile:
    """Return a PNG of ink on white. Call it in a thread."""
    width, height = IMAGE_SIZE
    mask = Image.new("L", (width * SUPERSAMPLING_FACTOR, height * SUPERSAMPLING_FACTOR))
    draw = ImageDraw.Draw(mask)
    pen_width = PEN_WIDTH * SUPERSAMPLING_FACTOR
    for stroke in fit_strokes(list_positions(strokes)):
        positions = list(smooth_stroke(list(smooth_stroke(stroke))))
        draw.line(positions, fill=255, width=pen_width)
        for position in positions:
            draw.circle(position, pen_width / 2 - 0.5, fill=255)
    image = Image.new("RGB", IMAGE_SIZE, "white")
    image.paste(INK_COLOR, mask=mask.reduce(SUPERSAMPLING_FACTOR))
    output = BytesIO()
    image.save(output, "PNG")
    return EncodedFile(output.getvalue(), "image/png")
