from apiflask import APIFlask

from waywell.live.sockets import LiveServer


def register_live(app: APIFlask) -> None:
    app.extensions["live"] = LiveServer(app)
