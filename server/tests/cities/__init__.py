"""Tests of `waywell.cities`."""
