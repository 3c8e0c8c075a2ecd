"""Reads the CSV export of Acceslibre, the French accessibility register."""
