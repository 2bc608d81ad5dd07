import logging
import subprocess
import sys

import pytest

from slipway.core.logs import redact_access_record
from slipway.production import create_production_app
from tests.support.card_gateway import FakeCardGateway


@pytest.fixture(autouse=True)
def production_environment(monkeypatch, tmp_path):
    environment = {
        "DATABASE_URL": "postgresql:///unused",
        "SECRET_KEY": "0123456789abcdefghijklmnopqrstuvwxyz",
        "PUBLIC_URL": "https://slipway.example.com",
        "MEDIA_DIRECTORY": str(tmp_path),
        "SMTP_HOST": "localhost",
        "SMTP_SENDER_ADDRESS": "bookings@example.com",
    }
    for name, value in environment.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY"])
def test_start_is_refused_without_a_required_setting(monkeypatch, name):
    monkeypatch.delenv(name)
    with pytest.raises(SystemExit, match=name.lower()):
        create_production_app()


@pytest.mark.parametrize("secret_key", ["short", "a" * 64])
def test_start_is_refused_with_a_weak_secret(monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)
    with pytest.raises(SystemExit, match="secret_key"):
        create_production_app()


def test_optional_services_are_absent_by_default():
    adapters = create_production_app().state.runtime.adapters
    assert (adapters.sms_sender, adapters.push_sender, adapters.card_gateway) == (None, None, None)


def test_adapter_is_loaded_from_its_import_string(monkeypatch):
    monkeypatch.setenv("CARD_GATEWAY", "tests.support.card_gateway:FakeCardGateway")
    assert isinstance(create_production_app().state.runtime.adapters.card_gateway, FakeCardGateway)


def test_production_entry_imports_no_development_code():
    script = "import sys, slipway.production; print({'dev', 'tests'} & sys.modules.keys())"
    assert subprocess.check_output([sys.executable, "-c", script], text=True) == "set()\n"


@pytest.mark.parametrize(
    ("path", "expected_path"),
    [
        ("/waiver/eyJhbGciOiJIUzI1NiJ9.eyJhIjoxfQ.c2ln", "/waiver/[redacted]"),
        ("/customers?search=Elena", "/customers?[redacted]"),
        ("/bookings/3f9966e0-7bc9-463b-97ca-b298cbb84ebe",) * 2,
    ],
)
def test_access_log_hides_tokens_and_queries(path, expected_path):
    record = logging.makeLogRecord({"msg": "%s %d", "args": (path, 200)})
    redact_access_record(record)
    assert record.getMessage() == f"{expected_path} 200"
