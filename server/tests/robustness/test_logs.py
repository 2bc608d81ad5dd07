import logging
import sys

import pytest
from pydantic import TypeAdapter, ValidationError

from slipway.core.logs import redact_access_record, redact_record

RECORD_ID = "12345678-1234-1234-1234-123456789012"
WAIVER_TOKEN = "Ab3_" * 10


def format_record(**attributes):
    record = logging.makeLogRecord(attributes)
    redact_record(record)
    return logging.Formatter().format(record)


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("number=4242424242424242", "number=[redacted]"),
        ("card 4242 4242 4242 4242 refused", "card [redacted] refused"),
        ("Bearer eyJhbGciOiJIUzI1NiJ9.eyJhIjoxfQ.c2ln", "Bearer [redacted]"),
        (f"POST /public/waivers/{WAIVER_TOKEN}/media", "POST /public/waivers/[redacted]/media"),
        (f"message_id={RECORD_ID} at 2027-07-10 14:00",) * 2,
    ],
)
def test_message_hides_tokens_and_card_numbers(text, expected_text):
    assert format_record(msg="%s", args=(text,)) == expected_text


def test_traceback_hides_the_value_that_failed_validation():
    security_code = "".join(["9", "8", "7x"])
    try:
        TypeAdapter(int).validate_python(security_code)
    except ValidationError:
        text = format_record(msg="failed", exc_info=sys.exc_info())
    assert "Traceback" in text
    assert security_code not in text


def test_access_log_keeps_long_route_names():
    record = logging.makeLogRecord({"msg": "%s", "args": ("/unavailability-periods/preview",)})
    redact_access_record(record)
    assert record.getMessage() == "/unavailability-periods/preview"
