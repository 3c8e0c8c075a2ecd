"""Receives the notifications of `publish_update` on a dedicated PostgreSQL connection."""

import logging
import threading
import time
from collections.abc import Callable

import psycopg

from waywell.live.publish import NOTIFICATION_CHANNEL, LiveUpdate

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_SECONDS = 30


class NotificationListener:
    """NOTIFY has no replay, so `on_listening` is called after every connection."""

    def __init__(
        self,
        database_url: str,
        on_update: Callable[[LiveUpdate], None],
        on_listening: Callable[[], None],
    ) -> None:
        self.database_url = database_url
        self.on_update = on_update
        self.on_listening = on_listening
        self.start_lock = threading.Lock()

    def start(self) -> None:
        """Start once. Commands and workers never accept a socket, so they never listen."""
        if self.start_lock.acquire(blocking=False):
            threading.Thread(target=self.listen_forever, daemon=True).start()

    def listen_forever(self) -> None:
        while True:
            try:
                self.listen()
            except Exception as error:
                logger.error("Live updates interrupted: %s", type(error).__name__)
            time.sleep(RECONNECT_DELAY_SECONDS)

    def listen(self) -> None:
        with psycopg.connect(
            self.database_url,
            autocommit=True,
            connect_timeout=5,
            keepalives_idle=KEEPALIVE_SECONDS,
            keepalives_interval=5,
            keepalives_count=3,
        ) as connection:
            connection.execute(f"LISTEN {NOTIFICATION_CHANNEL}")
            self.on_listening()
            for notification in connection.notifies():
                self.on_update(LiveUpdate.model_validate_json(notification.payload))
