"""The moderators' pages under /backoffice."""
