"""Tests of `waywell.imports`."""
