from sqlalchemy.exc import OperationalError

from waywell.database import db


def test_health_is_ok_when_the_database_answers(client):
    response = client.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})


def test_health_is_unavailable_when_the_database_is_unreachable(client, monkeypatch):
    def refuse_connection():
        raise OperationalError("connect", None, ConnectionRefusedError())

    monkeypatch.setattr(db.engine, "raw_connection", refuse_connection)

    assert client.get("/health").status_code == 503
