"""Invented data for development and end-to-end tests."""
