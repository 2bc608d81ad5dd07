from fastapi import Response

from slipway.documents.rendering import PdfFile


class PdfResponse(Response):
    media_type = "application/pdf"


class JpegResponse(Response):
    media_type = "image/jpeg"


def create_pdf_response(pdf_file: PdfFile) -> PdfResponse:
    headers = {
        "Content-Disposition": f'inline; filename="{pdf_file.file_name}"',
        "Cache-Control": "private, no-store",
    }
    return PdfResponse(pdf_file.content, headers=headers)
