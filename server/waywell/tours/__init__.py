"""360° video tours."""
