"""Tests of `waywell.articles`."""
