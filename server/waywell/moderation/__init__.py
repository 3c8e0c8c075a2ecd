"""The moderation queues and their shared decision mechanism."""
