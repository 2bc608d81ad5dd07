from io import BytesIO

from PIL import Image

from tests.support.api import read_json


def build_image(size=(320, 200), image_format="JPEG", mode="RGB", color="teal", **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


def open_image(content):
    return Image.open(BytesIO(content))


async def upload_image(client, content=None, url="/media"):
    """Return the new media key."""
    return read_json(await client.post(url, files={"file": content or build_image()}), 201)["key"]
