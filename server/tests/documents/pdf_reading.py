from io import BytesIO

from pypdf import PdfReader


def read_pdf(content):
    return PdfReader(BytesIO(content))


def extract_page_texts(content):
    """Return each page's text with all whitespace collapsed to single spaces."""
    return [" ".join(page.extract_text().split()) for page in read_pdf(content).pages]


def extract_pdf_text(content):
    return " ".join(extract_page_texts(content))
