"""Real records of every kind for generated requests to name, and a snapshot to return to."""

from urllib.parse import parse_qs, urlsplit

from sqlalchemy import text
from sqlmodel import SQLModel

from tests.media.images import upload_image
from tests.support.api import CUSTOMER, build_booking, build_card, build_edit
from tests.support.clock import TEST_DATE, get_iso_time
from tests.test_access import CASE_MODULES
from tests.waivers.signing import sign_waiver
from tests.widget.client import WidgetClient

TABLES = SQLModel.metadata.tables
FOREIGN_NAME = "Foreign Record"


async def create_records(owner, jet_ski, booking, generator):
    """Return the access cases by operation ID, and teach `generator` the records' values."""
    cases = {
        case.operation_id: case
        for module in CASE_MODULES
        for case in await module.build_access_cases(owner, jet_ski, booking)
    }
    await owner.update_business(logoKey=await upload_image(owner), lateGraceMinutes=0)
    spare_item = await owner.create_fleet_item(name="Spare")
    unpaid_booking = await owner.create_booking(spare_item, start="06:00")
    online_booking = await WidgetClient(owner, owner).create_booking(spare_item, start="16:00")
    booking = await owner.get_booking(booking)
    cases["update_booking"].request = {"json": build_edit(booking)}
    for name in ("read_online_booking", "pay_online_deposit", "release_online_booking"):
        cases[name].url = cases[name].url.replace("/token", f"/{online_booking['token']}")

    day = TEST_DATE.isoformat()
    generator.learn_values(build_booking(spare_item, start="13:00"))
    generator.learn_values(
        [
            {"date": day, "startDate": day, "endDate": day, "endsAt": get_iso_time("15:00")},
            {"bookingId": booking["id"], "bookingIds": [booking["id"], unpaid_booking["id"]]},
            {"customerId": booking["customerId"], "search": CUSTOMER["name"]},
            {"zoneId": (await owner.create_zone(name="Bay", postcodes=["10001"]))["id"]},
            {"postcode": "10001", "photoKeys": await upload_image(owner), "card": build_card()},
            {"recipientEmail": CUSTOMER["email"], "receiptEmail": CUSTOMER["email"]},
            {"occurredAt": get_iso_time("07:30"), "dateOfBirth": "2015-01-01"},
            {"waiverId": [waiver["id"] for waiver in booking["waivers"]]},
            owner.business | {"id": None},
        ]
    )
    return cases


def convert_access_case(operation, case):
    """The parts of a request that `case` states."""
    url = urlsplit(case.url)
    segments = zip(operation.path_template.split("/"), url.path.split("/"), strict=True)
    query = parse_qs(url.query) | dict(case.request.get("params", {}))
    request = {"path": {name[1:-1]: value for name, value in segments if name.startswith("{")}}
    if query:
        request["query"] = query
    if "json" in case.request and "body" in operation.schema["properties"]:
        request["body"] = case.request["json"]
    return request


async def create_foreign_records(other_owner):
    """Return an ID or key of each kind that a request's query or body can name."""
    fleet_item = await other_owner.create_fleet_item(name=FOREIGN_NAME)
    customer = CUSTOMER | {"name": FOREIGN_NAME}
    booking = await other_owner.create_booking(fleet_item, customer=customer)
    return [
        *(fleet_item["id"], booking["id"], booking["customerId"], booking["lines"][0]["id"]),
        (await other_owner.create_zone(name=FOREIGN_NAME))["id"],
        (await sign_waiver(other_owner, booking, name=FOREIGN_NAME))["id"],
        await upload_image(other_owner),
    ]


async def select_business_rows(runtime, business_id, expression):
    """The values of `expression` in each table that has rows of the business."""
    async with runtime.engine.connect() as connection:
        value_lists = []
        for name, table in TABLES.items():
            if {"id", "business_id"} <= set(table.c.keys()):
                query = f"SELECT {expression} FROM {name} record WHERE business_id = :id"
                values = await connection.scalars(text(query), {"id": business_id})
                value_lists.append(list(values))
    return [values for values in value_lists if values]


async def list_record_ids(runtime, business_id):
    return await select_business_rows(runtime, business_id, "id::text")


async def dump_business_rows(runtime, business_id):
    return str(await select_business_rows(runtime, business_id, "record::text"))


def join_stored_columns(table):
    return ", ".join(f'"{column.name}"' for column in table.c if column.computed is None)


class DatabaseSnapshot:
    def __init__(self, runtime):
        self.engine = runtime.engine

    async def __aenter__(self):
        await self._execute_for_tables("CREATE TABLE saved_{name} AS SELECT {columns} FROM {name};")
        return self

    async def __aexit__(self, *error):
        await self._execute_for_tables("DROP TABLE saved_{name};")

    async def restore(self):
        await self._execute_for_tables(
            "DELETE FROM {name};"
            "INSERT INTO {name} ({columns}) OVERRIDING SYSTEM VALUE TABLE saved_{name};"
        )

    async def _execute_for_tables(self, template):
        statements = "".join(
            template.format(name=name, columns=join_stored_columns(table))
            for name, table in TABLES.items()
        )
        async with self.engine.begin() as connection:
            await connection.execute(text(f"DO $$ BEGIN {statements} END $$"))
