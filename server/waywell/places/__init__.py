"""Places, their criteria, search and editing."""
