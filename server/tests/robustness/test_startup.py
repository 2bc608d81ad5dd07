import pytest

from slipway import production
from slipway.production import create_production_app
from tests.core.test_production import production_environment  # noqa: F401 (an autouse fixture)


def test_start_is_refused_without_the_media_directory(monkeypatch, tmp_path):
    monkeypatch.setenv("MEDIA_DIRECTORY", str(tmp_path / "unmounted"))
    with pytest.raises(SystemExit, match="media_directory"):
        create_production_app()


def test_start_is_refused_without_the_built_web_pages(monkeypatch, tmp_path):
    monkeypatch.setattr(production, "BUILD_DIRECTORY", tmp_path)
    with pytest.raises(SystemExit, match="npm run build:web"):
        create_production_app()


def test_empty_setting_counts_as_absent(monkeypatch):
    monkeypatch.setenv("CARD_GATEWAY", "")
    assert create_production_app().state.runtime.adapters.card_gateway is None
