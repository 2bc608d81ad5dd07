"""Walks every route as an anonymous caller, as staff and as another business.

Each feature lists its routes in `tests/<feature>/access_cases.py`.
"""

from importlib import import_module
from pathlib import Path

import pytest
from fastapi.routing import iter_route_contexts

CASE_MODULES = [
    import_module(f"tests.{path.parent.name}.access_cases")
    for path in sorted(Path(__file__).parent.glob("*/access_cases.py"))
]


@pytest.fixture
def methods(app):
    routes = [route for route in iter_route_contexts(app.routes) if route.name != "openapi"]
    return {route.name: min(route.methods) for route in routes}


@pytest.fixture
async def cases(owner, jet_ski, booking):
    return [
        case
        for module in CASE_MODULES
        for case in await module.build_access_cases(owner, jet_ski, booking)
    ]


@pytest.fixture
def send_cases(methods):
    async def send_requests(client, selected_cases):
        return {
            case.operation_id: await client.request(
                methods[case.operation_id], case.url, **case.request
            )
            for case in selected_cases
        }

    return send_requests


def find_unexpected(responses, expected_status):
    return {
        operation_id: (response.status_code, response.text)
        for operation_id, response in responses.items()
        if response.status_code != expected_status
    }


async def test_every_route_has_an_access_case(methods, cases):
    assert {case.operation_id for case in cases} == methods.keys()


async def test_anonymous_caller_gets_401_on_every_private_route(anonymous, cases, send_cases):
    responses = await send_cases(anonymous, [case for case in cases if case.role != "public"])
    assert find_unexpected(responses, 401) == {}


async def test_account_without_business_gets_403_on_member_routes(anonymous, cases, send_cases):
    await anonymous.sign_in()
    selected_cases = [case for case in cases if case.role in ("staff", "owner")]
    assert find_unexpected(await send_cases(anonymous, selected_cases), 403) == {}


async def test_staff_gets_403_on_every_owner_route(staff, cases, send_cases):
    responses = await send_cases(staff, [case for case in cases if case.role == "owner"])
    assert find_unexpected(responses, 403) == {}


async def test_staff_is_admitted_to_every_staff_route(staff, cases, send_cases):
    responses = await send_cases(staff, [case for case in cases if case.role == "staff"])
    refused = [name for name, response in responses.items() if "owner_required" in response.text]
    assert refused == []


async def test_other_business_gets_404_for_every_named_record(other_owner, cases, send_cases):
    responses = await send_cases(other_owner, [case for case in cases if case.names_record])
    assert find_unexpected(responses, 404) == {}


async def test_other_business_sees_no_record_in_any_list(
    owner, other_owner, jet_ski, booking, cases, methods, send_cases
):
    selected_cases = [
        case
        for case in cases
        if case.role != "public" and not case.names_record and methods[case.operation_id] == "GET"
    ]
    markers = [owner.business["id"], jet_ski["id"], booking["id"], booking["customer"]["name"]]
    responses = await send_cases(other_owner, selected_cases)
    leaks = [
        name
        for name, response in responses.items()
        if any(marker in response.text for marker in markers)
    ]
    assert leaks == []
