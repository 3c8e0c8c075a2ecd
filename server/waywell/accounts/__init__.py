"""Accounts, sign-in and needs profiles."""
