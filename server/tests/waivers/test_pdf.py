import pytest

from slipway.waivers.signature import IMAGE_SIZE
from slipway.waivers.templates import MAX_TEMPLATE_LENGTH
from tests.documents.pdf_reading import extract_pdf_text, read_pdf
from tests.waivers.signing import build_person, read_link_token, sign_waiver


async def download_copy(client, confirmation):
    response = await client.get(confirmation["copyUrl"])
    assert response.headers["content-type"] == "application/pdf"
    return response.content


async def test_pdf_holds_text_name_date_and_audit_details(device, anonymous):
    agreement = (await device.post_party()).json()
    pdf_text = extract_pdf_text(await download_copy(anonymous, await device.sign()))
    for expected_text in (
        "This agreement is between Harbor Rentals and Elena Sousa",
        "I will wear a fastened life vest",
        "Elena Sousa, born May 14, 1990",
        "July 10, 2027, 7:30 AM (America/New_York)",
        "Staff device, with Olivia Owner",
        "127.0.0.1",
        "Visa •••• 4242",
        agreement["sha256"],
    ):
        assert expected_text in pdf_text


async def test_pdf_holds_the_signature_and_the_id_photo(link, anonymous):
    pages = read_pdf(await download_copy(anonymous, await link.sign())).pages
    images = {image.image.size: image.image for page in pages for image in page.images}
    assert images.keys() == {IMAGE_SIZE, (320, 200)}
    darkest_value, _ = images[IMAGE_SIZE].convert("L").getextrema()
    assert darkest_value < 100


async def test_pdf_names_the_guardian_and_each_child(link, anonymous):
    minors = [build_person("Mia Sousa", "2016-03-02")]
    confirmation = await link.sign(minors=minors, relationship="Mother", isSignerRiding=False)
    pdf_text = extract_pdf_text(await download_copy(anonymous, confirmation))
    assert "Rider under 18 Mia Sousa, born March 2, 2016" in pdf_text
    assert "Parent or guardian Elena Sousa (Mother)" in pdf_text


@pytest.mark.parametrize("name", ["Łódź Nguyễn", "Тест", "测试用户", "<b>{{craft}}</b> & Co"])
async def test_pdf_draws_any_name_as_typed(link, anonymous, name):
    confirmation = await link.sign(signer=build_person(name))
    assert f"and {name}, for" in extract_pdf_text(await download_copy(anonymous, confirmation))


@pytest.mark.parametrize("prefix", ["", "- ", "# "])
async def test_longest_line_continues_across_pages(link, owner, anonymous, prefix):
    text = prefix + "terms " * (MAX_TEMPLATE_LENGTH // 6 - 2) + "END"
    await owner.put("/waiver-template", json={"text": text})
    assert "terms END" in extract_pdf_text(await download_copy(anonymous, await link.sign()))


async def test_stored_pdf_is_unchanged_by_later_edits(link, owner, anonymous):
    confirmation = await link.sign()
    original_content = await download_copy(anonymous, confirmation)
    await owner.put("/waiver-template", json={"text": "New terms."})
    await owner.update_business(name="Renamed Rentals")
    assert await download_copy(anonymous, confirmation) == original_content


async def test_staff_link_opens_the_pdf_for_15_minutes(staff, booking, anonymous, clock):
    waiver = await sign_waiver(staff, booking)
    pdf_url = (await staff.get_json(f"/waivers/{waiver['id']}/pdf-link"))["pdfUrl"]
    assert (await anonymous.get(pdf_url)).content.startswith(b"%PDF")
    clock.advance(minutes=15)
    assert (await anonymous.get(pdf_url)).status_code == 404


async def test_copy_token_and_link_token_are_not_interchangeable(link, owner, booking, anonymous):
    copy_token = (await link.sign())["copyUrl"].rsplit("/", 1)[1]
    link_token = await read_link_token(owner, booking)
    assert (await anonymous.get(f"/public/waivers/{copy_token}")).status_code == 404
    assert (await anonymous.get(f"/waiver-copy/{link_token}")).status_code == 404
