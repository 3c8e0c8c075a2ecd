"""Tests of `waywell.tours`."""
