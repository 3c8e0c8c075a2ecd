from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from waywell.database import db


def send_concurrently(app, send_request, arguments):
    """Call `send_request(client, argument)` in one thread per argument, all released at once."""
    db.session.commit()
    barrier = Barrier(len(arguments))

    def send(argument):
        client = app.test_client()
        barrier.wait()
        return send_request(client, argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(send, arguments))
