import pytest

from waywell.text import normalize_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Café de l’Église", "cafe de leglise"),
        ("CAFE DE L'EGLISE", "cafe de leglise"),
        ("Œuvre – Straße", "oeuvre strasse"),
        ("Łódź", "lodz"),
        ("Аптека «Марешки»", "аптека марешки"),
        ("ΚΑΦΈΣ", "καφεσ"),
        ("दिल्ली", "दिल्ली"),
        ("100% _off_", "100 off"),
    ],
)
def test_normalize_text(text, expected):
    assert normalize_text(text) == expected
