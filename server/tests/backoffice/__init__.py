"""Tests of `waywell.backoffice`."""
