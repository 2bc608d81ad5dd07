import pytest

from tests.assistant.parser_support import interpret_texts


@pytest.mark.parametrize("price", ["¥12,000 an hour", "12.000/h", "12000円/h", "12,000 yen"])
def test_reads_a_price_in_a_currency_without_decimals(price):
    arguments = interpret_texts(f"add a kayak at {price}", currency="JPY")
    assert arguments == interpret_texts("add a kayak at 12000/h", currency="JPY")


def test_currency_word_is_not_a_zone_name():
    [zone] = interpret_texts("add a delivery zone Onna for 3,000 yen", currency="JPY").zones
    assert (zone.name, zone.fee) == ("Onna", 3000)


@pytest.mark.parametrize("price", ["1.200", "1,200"])
def test_declines_a_price_with_an_ambiguous_separator(price):
    assert "more than one way" in interpret_texts(f"add a boat at {price}/h", currency="EUR")
