import pytest

from slipway.core.rate_limits import get_client_network


@pytest.mark.parametrize(
    ("address", "expected_network"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:0:1:aaaa::5", "2001:db8:0:1::/64"),
        ("unknown", "unknown"),
    ],
)
def test_ipv6_clients_are_counted_by_network(address, expected_network):
    assert get_client_network(address) == expected_network
