from io import BytesIO

from PIL import Image, ImageOps

MAX_LOGO_SIZE_PIXELS = (480, 200)


def prepare_logo(image_content: bytes) -> bytes:
    """Return a small upright JPEG on white, which a PDF embeds without encoding it again."""
    with Image.open(BytesIO(image_content)) as source:
        image = ImageOps.exif_transpose(source).convert("RGBA")
    image.thumbnail(MAX_LOGO_SIZE_PIXELS)
    flattened_image = Image.new("RGB", image.size, "white")
    flattened_image.paste(image, mask=image)
    output = BytesIO()
    flattened_image.save(output, "JPEG", quality=92, subsampling=0)
    return output.getvalue()
