import pytest
from flask import request

from waywell import create_app

PROXY_ADDRESS = "10.0.0.1"


@pytest.mark.parametrize(
    ("trusted_proxy_count", "forwarded_for", "expected_address"),
    [
        (0, "203.0.113.9", PROXY_ADDRESS),
        (1, "198.51.100.7", "198.51.100.7"),
        (1, "203.0.113.9, 198.51.100.7", "198.51.100.7"),
        (2, "203.0.113.9, 198.51.100.7, 10.0.0.2", "198.51.100.7"),
    ],
)
def test_client_cannot_forge_its_address(
    settings, trusted_proxy_count, forwarded_for, expected_address
):
    app = create_app(settings.model_copy(update={"trusted_proxy_count": trusted_proxy_count}))
    app.add_url_rule("/client-address", view_func=lambda: request.remote_addr)

    response = app.test_client().get(
        "/client-address",
        headers={"X-Forwarded-For": forwarded_for},
        environ_base={"REMOTE_ADDR": PROXY_ADDRESS},
    )

    assert response.text == expected_address
