"""Tests that stop and kill real services under load."""
