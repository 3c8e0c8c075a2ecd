"""One blueprint per section of the back office."""
