"""Tests of `waywell.accounts`."""
