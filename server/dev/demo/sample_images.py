"""A drawn signature and ID card for the demo's waivers."""

from io import BytesIO
from math import cos, sin

from PIL import Image, ImageDraw, ImageFont

from slipway.documents.fonts import FONT_DIRECTORY
from slipway.media.images import EncodedFile
from slipway.waivers.signature import SignaturePoint

POINTS_PER_LETTER = 12


def draw_signature(name: str) -> list[list[SignaturePoint]]:
    """One looping stroke for each word, shaped by its letters."""
    strokes, offset_x = [], 0.0
    for word in name.split():
        stroke = []
        for index in range(len(word) * POINTS_PER_LETTER):
            letter = word[index // POINTS_PER_LETTER]
            angle = index * 6.28 / POINTS_PER_LETTER
            height = 42 if letter.isupper() else 8 + ord(letter) % 5 * 4
            x = offset_x + index * 1.7 + 8 * sin(angle)
            stroke.append(SignaturePoint(x=x, y=-height * (1 - cos(angle)) / 2))
        strokes.append(stroke)
        offset_x = stroke[-1].x + 22
    return strokes


def draw_id_card(name: str) -> EncodedFile:
    image = Image.new("RGB", (640, 404), "#EAF1F8")
    draw = ImageDraw.Draw(image)
    font = ImageFont.truetype(FONT_DIRECTORY / "Inter-SemiBold.ttf", 32)
    draw.rectangle((0, 0, 640, 84), "#2F6FA8")
    draw.text((32, 22), "SAMPLE ID", "white", font)
    draw.rectangle((32, 120, 212, 360), "#C9D8E8")
    draw.circle((122, 210), 44, "#8AA6C2")
    draw.pieslice((47, 270, 197, 450), 180, 360, "#8AA6C2")
    draw.text((244, 126), name, "#1A3C5E", font)
    for top, width in ((200, 320), (250, 240), (300, 280)):
        draw.rounded_rectangle((244, top, 244 + width, top + 18), 9, "#C9D8E8")
    output = BytesIO()
    image.save(output, "JPEG", quality=85)
    return EncodedFile(output.getvalue(), "image/jpeg")
