"""Tests of `waywell.reviews`."""
