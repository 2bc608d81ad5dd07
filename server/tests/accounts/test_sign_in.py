import asyncio
import re

import pytest
from sqlalchemy import select

from slipway.accounts.models import SignInCode
from slipway.accounts.sign_in import SESSION_LIFETIME
from slipway.core import context as contexts
from slipway.core.tokens import issue_token
from tests.messages.smtp_server import run_smtp_server
from tests.support.api import read_error

EMAIL = "maya@example.com"


async def post_code(client, code, email=EMAIL):
    return await client.post("/auth/sessions", json={"email": email, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


async def test_email_code_signs_in(anonymous):
    await anonymous.sign_in(email=EMAIL)
    assert (await anonymous.get_json("/auth/session"))["account"]["email"] == EMAIL


async def test_national_phone_number_signs_in_as_e164(anonymous):
    await anonymous.sign_in(phone="(202) 555-0142", country="US")
    assert (await anonymous.get_json("/auth/session"))["account"]["phone"] == "+12025550142"


async def test_code_arrives_over_smtp(anonymous, adapters):
    async with run_smtp_server() as inbox:
        adapters.mail_sender = inbox.create_sender()
        await anonymous.post_json("/auth/codes", {"email": EMAIL})
    code = re.search(r"\d{6}", inbox.messages[0]["Subject"]).group()
    assert (await post_code(anonymous, code)).status_code == 201


async def test_letter_case_and_spacing_are_ignored(anonymous):
    code = await anonymous.request_code(email=" Maya@Example.COM ")
    assert (await post_code(anonymous, f"{code[:3]} {code[3:]}")).status_code == 201


async def test_code_is_single_use(anonymous):
    code = await anonymous.request_code(email=EMAIL)
    responses = await asyncio.gather(*(post_code(anonymous, code) for _ in range(4)))
    assert sorted(response.status_code for response in responses) == [201, 401, 401, 401]


async def test_code_expires_after_ten_minutes(anonymous, clock):
    code = await anonymous.request_code(email=EMAIL)
    clock.advance(minutes=10)
    assert read_error(await post_code(anonymous, code)) == (401, "expired_code")


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 201), (5, 401)])
async def test_code_allows_five_attempts(anonymous, wrong_count, expected_status):
    code = await anonymous.request_code(email=EMAIL)
    await asyncio.gather(*(post_code(anonymous, get_wrong_code(code)) for _ in range(wrong_count)))
    assert (await post_code(anonymous, code)).status_code == expected_status


async def test_only_a_hash_of_the_code_is_stored(anonymous, runtime):
    code = await anonymous.request_code(email=EMAIL)
    async with contexts.open_context(runtime) as context:
        stored = await context.session.scalar(select(SignInCode))
    assert re.fullmatch("[0-9a-f]{64}", stored.code_hash) and stored.code_hash != code


async def test_known_and_unknown_addresses_get_the_same_response(anonymous):
    await anonymous.sign_in(email=EMAIL)
    known = await anonymous.post("/auth/codes", json={"email": EMAIL})
    unknown = await anonymous.post("/auth/codes", json={"email": "new@example.com"})
    assert (known.status_code, known.text) == (unknown.status_code, unknown.text)


async def test_codes_are_limited_per_address_across_clients(create_client):
    for index in range(5):
        await create_client(f"127.0.1.{index}").request_code(email=EMAIL)
    response = await create_client("127.0.1.9").post("/auth/codes", json={"email": EMAIL})
    assert read_error(response) == (429, "rate_limited")


async def test_address_limit_ends_with_its_window(anonymous, clock):
    for _ in range(5):
        await anonymous.request_code(email=EMAIL)
    clock.advance(minutes=15)
    assert (await anonymous.post("/auth/codes", json={"email": EMAIL})).status_code == 201


async def test_codes_are_limited_per_client_across_addresses(anonymous):
    for index in range(30):
        await anonymous.request_code(email=f"user{index}@example.com")
    response = await anonymous.post("/auth/codes", json={"email": EMAIL})
    assert read_error(response) == (429, "rate_limited")


async def test_phone_sign_in_is_refused_without_sms_sender(anonymous, adapters):
    adapters.sms_sender = None
    response = await anonymous.post("/auth/codes", json={"phone": "+12025550142"})
    assert read_error(response) == (422, "sms_unavailable")


async def test_unreachable_mail_server_is_reported(anonymous, adapters):
    async with run_smtp_server() as inbox:
        adapters.mail_sender = inbox.create_sender()
    response = await anonymous.post("/auth/codes", json={"email": EMAIL})
    assert read_error(response) == (503, "code_delivery_failed")


async def test_session_token_expires(owner, clock):
    clock.now += SESSION_LIFETIME
    assert read_error(await owner.get("/business")) == (401, "expired_token")


async def test_token_for_another_audience_is_not_a_session(owner, open_context):
    account_id = (await owner.get_json("/auth/session"))["account"]["id"]
    async with open_context() as context:
        token = issue_token(context, "invoice", account_id, SESSION_LIFETIME)
    response = await owner.get("/business", headers={"Authorization": f"Bearer {token}"})
    assert read_error(response) == (401, "invalid_token")
