"""Stores the drawn picture of an event or an article."""

from typing import Any

from dev.sample_data.drawing.exteriors import Subject
from dev.sample_data.drawing.palettes import PALETTES
from dev.sample_data.drawing.scenes import render_scene

from waywell.media.service import store_photo


def store_picture(entry: dict[str, Any], owner_id: int) -> tuple[int, str] | tuple[None, None]:
    """Return the media id and the description, if `entry` names a scene."""
    if "scene" not in entry:
        return None, None
    sign_text = entry.get("sign_text", entry.get("place", ""))
    file, description = render_scene(entry["scene"], Subject(PALETTES[entry["palette"]], sign_text))
    return store_photo(file, owner_id).id, description
