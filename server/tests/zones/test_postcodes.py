import pytest

from slipway.zones.postcodes import normalize_postcode


@pytest.mark.parametrize("postcode", ["904-0411", " 904 0411", "〒９０４ー０４１１"])
def test_normalize_postcode_ignores_character_width_and_punctuation(postcode):
    assert normalize_postcode(postcode, "JP") == "9040411"
