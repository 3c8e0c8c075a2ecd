"""Tests of `waywell.moderation`."""
