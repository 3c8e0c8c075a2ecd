"""Applies the records of any reader to the database, in set-based SQL on temporary tables."""
