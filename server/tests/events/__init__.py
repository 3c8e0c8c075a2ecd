"""Tests of `waywell.events`."""
