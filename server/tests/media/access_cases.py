from tests.media.images import build_image, upload_image
from tests.support.access import AccessCase


async def build_access_cases(owner, jet_ski, booking):
    return [
        AccessCase("upload_media", "/media", "staff", request={"files": {"file": build_image()}}),
        AccessCase("get_media", f"/media/{await upload_image(owner)}", "staff", True),
    ]
