"""These tests read the output of `npm run build:web`."""

import re

import pytest
from starlette.requests import Request

from slipway.pages.responses import create_page_response


@pytest.fixture
def page_url(owner):
    return f"/book/{owner.business['widgetKey']}"


@pytest.fixture
async def assets(anonymous, page_url):
    page = await anonymous.get(page_url)
    urls = re.findall(r'"(/assets/[^"]+\.(?:js|css))"', page.text)
    return [await anonymous.get(url) for url in urls]


async def test_widget_javascript_and_css_total_at_most_50_kb_gzipped(assets):
    media_types = {asset.headers["content-type"].split(";")[0] for asset in assets}
    assert media_types == {"text/css", "text/javascript"}
    assert sum(asset.num_bytes_downloaded for asset in assets) <= 50_000


async def test_embed_script_is_at_most_2_kb_uncompressed(anonymous):
    response = await anonymous.get("/embed.js")
    assert response.status_code == 200
    assert len(response.content) <= 2000


async def test_hashed_assets_are_immutable(assets):
    expected = {"public, max-age=31536000, immutable"}
    assert {asset.headers["cache-control"] for asset in assets} == expected


async def test_widget_page_can_be_framed_and_sets_no_cookie(anonymous, page_url):
    headers = (await anonymous.get(page_url)).headers
    assert "default-src 'self'" in headers["content-security-policy"]
    assert "frame-ancestors" not in headers["content-security-policy"]
    assert {"x-frame-options", "set-cookie"}.isdisjoint(headers)


def test_private_page_cannot_be_framed_or_stored():
    headers = create_page_response(Request({"type": "http", "headers": []}), "widget").headers
    assert "frame-ancestors 'none'" in headers["content-security-policy"]
    assert (headers["cache-control"], headers["referrer-policy"]) == ("no-store", "no-referrer")


async def test_unchanged_page_gets_304(anonymous, page_url):
    etag = (await anonymous.get(page_url)).headers["etag"]
    assert (await anonymous.get(page_url, headers={"If-None-Match": etag})).status_code == 304


async def test_client_without_gzip_gets_plain_content(anonymous, page_url):
    response = await anonymous.get(page_url, headers={"Accept-Encoding": "identity"})
    assert "content-encoding" not in response.headers
    assert response.text.startswith("<!doctype html>")


async def test_unknown_widget_key_gets_the_page_with_404(anonymous):
    response = await anonymous.get("/book/unknown")
    assert response.status_code == 404
    assert response.headers["content-type"].startswith("text/html")


@pytest.mark.parametrize("name", ["missing.js", "..%2Fembed.js", "%00.js", "a" * 300 + ".js"])
async def test_invalid_asset_name_gets_404(anonymous, name):
    assert (await anonymous.get(f"/assets/{name}")).status_code == 404
