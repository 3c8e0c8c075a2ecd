"""Flat illustrations, drawn in code."""
