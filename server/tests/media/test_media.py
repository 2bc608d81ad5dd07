from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageOps

from slipway.media.images import decode_image
from slipway.media.uploads import MAX_UPLOAD_BYTES
from tests.media.images import build_image, open_image, upload_image
from tests.support.api import read_error


async def upload_and_download(client, content):
    return await client.get(f"/media/{await upload_image(client, content)}")


async def test_staff_reads_an_image_that_the_owner_uploaded(owner, staff):
    response = await staff.get(f"/media/{await upload_image(owner)}")
    assert response.headers["content-type"] == "image/jpeg"
    assert response.headers["cache-control"].startswith("private")
    assert open_image(response.content).size == (320, 200)


async def test_rotated_photo_is_stored_upright_without_metadata(owner):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "SecretCamera"
    content = build_image(exif=exif, comment="SecretComment", xmp=b"SecretXmp")
    response = await upload_and_download(owner, content)
    assert open_image(response.content).size == (200, 320)
    assert b"Secret" not in response.content


@pytest.mark.parametrize("orientation", range(1, 9))
def test_each_orientation_gives_the_pixels_that_a_viewer_shows(orientation):
    exif, output = Image.Exif(), BytesIO()
    exif[ExifTags.Base.Orientation] = orientation
    Image.frombytes("RGB", (3, 2), bytes(range(18))).save(output, "PNG", exif=exif)
    expected_image = ImageOps.exif_transpose(open_image(output.getvalue()))
    assert decode_image(output.getvalue()).tobytes() == expected_image.tobytes()


async def test_rotated_photo_with_a_damaged_tag_is_accepted(owner):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Cam"
    # Renumbers the text tag Make as XResolution, which must be a rational.
    content = build_image(exif=exif.tobytes().replace(b"\x01\x0f", b"\x01\x1a"))
    assert open_image((await upload_and_download(owner, content)).content).size == (200, 320)


async def test_large_photo_is_scaled_down(owner):
    response = await upload_and_download(owner, build_image((4000, 3000)))
    assert open_image(response.content).size == (2000, 1500)


async def test_transparent_png_keeps_its_transparency(owner):
    content = build_image(image_format="PNG", mode="RGBA", color=(10, 20, 30, 0))
    response = await upload_and_download(owner, content)
    assert response.headers["content-type"] == "image/png"
    assert open_image(response.content).getpixel((0, 0))[3] == 0


@pytest.mark.parametrize(
    ("image_format", "mode", "color"),
    [
        ("PNG", "RGBA", (128, 128, 128, 255)),
        ("PNG", "I;16", 128 * 257),
        ("JPEG", "CMYK", (127, 127, 127, 0)),
        ("WEBP", "RGB", (128, 128, 128)),
    ],
)
async def test_opaque_image_becomes_a_jpeg_of_the_same_colour(owner, image_format, mode, color):
    response = await upload_and_download(owner, build_image((32, 32), image_format, mode, color))
    assert response.headers["content-type"] == "image/jpeg"
    assert open_image(response.content).getpixel((5, 5)) == pytest.approx((128,) * 3, abs=3)


@pytest.mark.parametrize(
    "content",
    [b"", b"%PDF-1.7", b"<svg xmlns='http://www.w3.org/2000/svg'/>", build_image()[:700]],
    ids=["empty", "pdf", "svg", "truncated"],
)
async def test_non_image_is_refused(owner, content):
    response = await owner.post("/media", files={"file": ("photo.jpg", content, "image/jpeg")})
    assert read_error(response) == (422, "invalid_image")


async def test_image_over_the_pixel_limit_is_refused(owner):
    content = build_image((5001, 5000), "PNG", "1", 0)
    response = await owner.post("/media", files={"file": content})
    assert read_error(response) == (422, "image_too_large")


async def test_file_over_the_byte_limit_is_refused(owner):
    response = await owner.post("/media", files={"file": bytes(MAX_UPLOAD_BYTES + 1)})
    assert response.status_code == 413


async def test_retried_upload_returns_the_first_key(owner):
    request = {"files": {"file": build_image()}, "headers": {"Idempotency-Key": "upload-1"}}
    first_response = await owner.post("/media", **request)
    assert (await owner.post("/media", **request)).json() == first_response.json()


async def test_upload_refuses_an_image_too_narrow_to_scale(owner):
    content = BytesIO()
    Image.new("RGB", (60_000, 1)).save(content, "PNG")
    response = await owner.post("/media", files={"file": content.getvalue()})
    assert read_error(response) == (422, "invalid_image")
