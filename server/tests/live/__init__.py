"""Tests of `waywell.live`."""
