"""The Waywell server."""

from waywell.application import create_app

__all__ = ["create_app"]
