"""Tests of `waywell.corrections`."""
