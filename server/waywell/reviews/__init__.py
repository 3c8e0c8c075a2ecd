"""Reviews of places and events."""
