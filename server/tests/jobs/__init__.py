"""Tests of `waywell.jobs`."""
