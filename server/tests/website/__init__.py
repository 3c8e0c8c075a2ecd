"""Tests of `waywell.website`."""
