"""Tests of `waywell.health`."""
