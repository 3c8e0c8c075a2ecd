"""Members who search and save places without pause while a fault happens."""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event

import httpx
from sqlalchemy import select

from tests.accounts.factories import create_auth_headers, create_user
from tests.places.factories import BRISTOL, create_place
from tests.processes import wait_until
from waywell.database import db
from waywell.saved.models import SavedItem

MEMBER_COUNT = 6
PLACE_COUNT = 600
CONNECTION_LOST = "connection lost"


class Load:
    def __init__(self, url):
        self.url = url
        self.place_ids = [create_place(name=f"Café {n}").id for n in range(PLACE_COUNT)]
        self.stop_event = Event()
        self.acknowledged_writes = []
        self.failures = []

    def run_member(self, user_id, headers):
        with httpx.Client(
            base_url=self.url, headers=headers, trust_env=False, timeout=30
        ) as client:
            for place_id in self.place_ids:
                self.send_request(client, "GET", "/places", params=BRISTOL)
                target = {"targetType": "place", "targetId": str(place_id)}
                if self.send_request(client, "POST", "/saved-items", json=target):
                    self.acknowledged_writes.append((user_id, place_id))
                if self.stop_event.wait(0.1):
                    return

    def send_request(self, client, method, path, **options):
        try:
            response = client.request(method, path, **options)
        except (httpx.NetworkError, httpx.RemoteProtocolError):
            self.failures.append(CONNECTION_LOST)
            return False
        if not response.is_success:
            self.failures.append((response.status_code, response.json()["message"]))
        return response.is_success

    def wait_for_writes(self, write_count=30):
        expected_count = len(self.acknowledged_writes) + write_count
        wait_until(lambda: len(self.acknowledged_writes) >= expected_count)

    def list_lost_writes(self):
        stored_writes = db.session.execute(select(SavedItem.user_id, SavedItem.place_id))
        return sorted(set(self.acknowledged_writes) - set(map(tuple, stored_writes)))


@contextmanager
def run_load(url):
    """Waits for successful writes both before the block and after it."""
    load = Load(url)
    users = [create_user() for _ in range(MEMBER_COUNT)]
    members = [(user.id, create_auth_headers(user)) for user in users]
    db.session.commit()
    with ThreadPoolExecutor(MEMBER_COUNT) as executor:
        futures = [executor.submit(load.run_member, *member) for member in members]
        try:
            load.wait_for_writes()
            yield load
            load.wait_for_writes()
        finally:
            load.stop_event.set()
            print(f"{len(load.acknowledged_writes)} writes, failures: {Counter(load.failures)}")
        for future in futures:
            future.result()
