"""Tests of `waywell.places`."""
