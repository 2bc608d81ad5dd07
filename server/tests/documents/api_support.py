from tests.documents.pdf_reading import extract_pdf_text


async def issue_invoice(client, booking, **body):
    return await client.post_json(f"/bookings/{booking['id']}/invoices", body or None)


async def get_documents(client, booking):
    return await client.get_json(f"/bookings/{booking['id']}/documents")


async def download_text(client, link):
    response = await client.get(link["pdfUrl"])
    assert (response.status_code, response.headers["Content-Type"]) == (200, "application/pdf")
    return extract_pdf_text(response.content)


async def read_invoice_text(client, booking):
    return await download_text(client, await issue_invoice(client, booking))


async def read_receipt_text(client, booking):
    link = await client.get_json(f"/bookings/{booking['id']}/receipt/link")
    return await download_text(client, link)


async def create_delivered_booking(owner, jet_ski):
    """Two hours at 50.00 with a 20.00 drop-off and 10% tax: 132.00."""
    zone = await owner.create_zone()
    delivery = {"kind": "dropoff", "address": "1 Ocean Dr", "zoneId": zone["id"]}
    return await owner.create_booking(jet_ski, minutes=120, delivery=delivery)
