from tests.support.access import AccessCase


async def build_access_cases(owner, jet_ski, booking):
    url = f"/bookings/{booking['id']}"
    invoice = await owner.post_json(f"{url}/invoices")
    logo_url = f"/public/businesses/{owner.business['id']}/logo"
    return [
        AccessCase("get_booking_documents", f"{url}/documents", "staff", True),
        AccessCase("issue_invoice", f"{url}/invoices", "staff", True),
        AccessCase("get_invoice_link", f"/invoices/{invoice['id']}/link", "staff", True),
        AccessCase("get_receipt_link", f"{url}/receipt/link", "staff", True),
        AccessCase("get_sample_invoice", "/business/sample-invoice", "staff"),
        AccessCase("get_sample_invoice_link", "/business/sample-invoice/link", "staff"),
        AccessCase("download_document", invoice["pdfUrl"], "public"),
        AccessCase("get_business_logo", logo_url, "public"),
    ]
