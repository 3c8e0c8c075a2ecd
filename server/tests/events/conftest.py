from datetime import UTC, datetime

import pytest

JANUARY_2027 = datetime(2027, 1, 15, 12, tzinfo=UTC)


@pytest.fixture
def frozen_clock(monkeypatch):
    for module_name in ("proposals", "service"):
        monkeypatch.setattr(f"waywell.events.{module_name}.get_current_time", lambda: JANUARY_2027)
