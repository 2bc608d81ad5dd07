import pytest

from slipway.core.formatting import get_regional_conventions


@pytest.mark.parametrize(
    ("country", "expected"),
    [
        ("US", ("en-US", "en-US", True)),
        ("DE", ("de-DE", "en-GB", False)),
        ("EG", ("en-GB", "en-GB", True)),
    ],
)
def test_get_regional_conventions(country, expected):
    conventions = get_regional_conventions(country)
    assert (
        conventions.number_locale,
        conventions.date_locale,
        conventions.has_meridiem,
    ) == expected
