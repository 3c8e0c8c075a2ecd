"""Tests of `waywell.saved`."""
