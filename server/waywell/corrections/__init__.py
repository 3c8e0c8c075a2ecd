"""Members' suggestions about places, and their moderation queue."""
