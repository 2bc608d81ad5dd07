from sqlalchemy import event

from tests.support.api import CUSTOMER, read_error


async def test_nul_character_is_invalid_input(owner):
    response = await owner.post("/customers", json=CUSTOMER | {"notes": "a\0b"})
    assert response.status_code == 422


async def test_oversized_body_is_refused(owner):
    response = await owner.post("/customers", json=CUSTOMER | {"notes": "x" * 300_000})
    assert response.status_code == 413


async def test_unknown_route_uses_the_error_format(anonymous):
    assert read_error(await anonymous.get("/missing")) == (404, "not_found")


async def test_failed_commit_is_an_error_response(owner, runtime):
    def fail_commit(connection):
        connection.exec_driver_sql("SELECT pg_terminate_backend(pg_backend_pid())")

    event.listen(runtime.engine.sync_engine, "commit", fail_commit, once=True)
    response = await owner.post("/customers", json=CUSTOMER)
    assert read_error(response) == (503, "database_unavailable")


async def test_name_of_separator_characters_is_blank(owner):
    response = await owner.post("/customers", json=CUSTOMER | {"name": "\x1c\x1f"})
    assert read_error(response) == (422, "validation_failed")


async def test_search_ignores_a_nul_character(owner, booking):
    assert len(await owner.get_json("/bookings/search", search="Ele\0na")) == 1
