"""Saved places and events."""
