"""The public pages under /web."""
