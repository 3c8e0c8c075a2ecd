"""Imports and exports places as files."""
