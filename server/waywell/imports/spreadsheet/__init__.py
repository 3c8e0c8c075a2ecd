"""Reads and describes the Waywell spreadsheet format."""
