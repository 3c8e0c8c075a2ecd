"""Tests of `waywell.media`."""
