"""A minimal synchronous Socket.IO client, so that tests read frames in order without threads."""

import json
import time
from contextlib import contextmanager

import websocket

TIMEOUT_SECONDS = 30
# Engine.IO packet type, then Socket.IO packet type.
PING, PONG = "2", "3"
CONNECT, DISCONNECT, EVENT, ACKNOWLEDGEMENT = "40", "41", "42", "43"


class SocketClient:
    def __init__(self, server_url, token=None):
        address = server_url.replace("http", "ws", 1)
        self.connection = websocket.create_connection(
            f"{address}/socket.io/?EIO=4&transport=websocket",
            timeout=TIMEOUT_SECONDS,
            http_no_proxy=["*"],
        )
        self.connection.recv()
        self.connection.send(CONNECT + json.dumps({"token": token}))
        self.receive_packet(CONNECT)

    def receive_packet(self, packet_type):
        """Skip to the next packet of `packet_type`, and return its payload."""
        deadline = time.monotonic() + TIMEOUT_SECONDS
        while not (packet := self.connection.recv()).startswith(packet_type):
            if packet == PING:
                self.connection.send(PONG)
                if time.monotonic() > deadline:
                    raise TimeoutError(f"No packet of type {packet_type} in {TIMEOUT_SECONDS} s")
            elif packet in (DISCONNECT, ""):
                raise ConnectionAbortedError("The server disconnected the socket")
        return packet.removeprefix(packet_type)

    def receive_event(self, event_name):
        """Skip to the next event named `event_name`, and return its arguments."""
        while (event := json.loads(self.receive_packet(EVENT)))[0] != event_name:
            pass
        return event[1:]

    def receive_update(self) -> object:
        return self.receive_event("update")[0]

    def watch_rooms(self, room_names):
        """Return whether the server accepted `room_names`."""
        self.connection.send(EVENT + "1" + json.dumps(["watch", room_names]))
        return json.loads(self.receive_packet(ACKNOWLEDGEMENT + "1"))[0]

    def close(self):
        self.connection.shutdown()


@contextmanager
def open_socket(server_url, token=None):
    client = SocketClient(server_url, token)
    try:
        yield client
    finally:
        client.close()
