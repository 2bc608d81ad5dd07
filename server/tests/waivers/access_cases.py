from tests.media.images import build_image
from tests.support.access import AccessCase
from tests.waivers.signing import build_person, create_device_client, read_link_token, sign_waiver


async def build_access_cases(owner, jet_ski, booking):
    booking_url = f"/bookings/{booking['id']}"
    waiver_url = f"/waivers/{(await sign_waiver(owner, booking))['id']}"
    token = await read_link_token(owner, booking)
    link_url = f"/public/waivers/{token}"
    party = {"json": {"signer": build_person()}}
    signing = {"json": await create_device_client(owner, booking).build_request()}
    template = {"json": {"text": "I accept the risks."}}
    photo = {"files": {"file": build_image()}}
    channel = {"json": {"channel": "email"}}
    reason = {"json": {"reason": "Wrong person"}}
    return [
        AccessCase("get_waiver_form", f"{booking_url}/waiver-form", "staff", True),
        AccessCase(
            "prepare_waiver_agreement", f"{booking_url}/waiver-agreement", "staff", True, party
        ),
        AccessCase("create_waiver", f"{booking_url}/waivers", "staff", True, signing),
        AccessCase("get_waiver_link", f"{booking_url}/waiver-link", "staff", True),
        AccessCase("send_waiver_link", f"{booking_url}/waiver-links", "staff", True, channel),
        AccessCase(
            "mark_waiver_link_shared", f"{booking_url}/waiver-link/mark-shared", "staff", True
        ),
        AccessCase("get_waiver", waiver_url, "staff", True),
        AccessCase("get_waiver_pdf_link", f"{waiver_url}/pdf-link", "staff", True),
        AccessCase("void_waiver", f"{waiver_url}/void", "owner", True, reason),
        AccessCase("get_waiver_template", "/waiver-template", "staff"),
        AccessCase("update_waiver_template", "/waiver-template", "owner", request=template),
        AccessCase("list_waiver_template_versions", "/waiver-template/versions", "staff"),
        AccessCase("preview_waiver_template", "/waiver-template/preview", "staff", False, template),
        AccessCase("get_waiver_page", f"/waiver/{token}", "public"),
        AccessCase("download_waiver_copy", f"/waiver-copy/{token}", "public"),
        AccessCase("get_public_waiver_form", link_url, "public"),
        AccessCase("prepare_public_agreement", f"{link_url}/agreement", "public", request=party),
        AccessCase("upload_public_id_photo", f"{link_url}/media", "public", request=photo),
        AccessCase("create_public_waiver", link_url, "public", request=signing),
    ]
