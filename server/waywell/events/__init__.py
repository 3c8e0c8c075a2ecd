"""Events that members propose and moderators approve."""
