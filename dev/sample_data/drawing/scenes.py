"""Renders a scene by name."""

from io import BytesIO

from dev.sample_data.drawing import exteriors, interiors
from dev.sample_data.drawing.canvas import Canvas
from dev.sample_data.drawing.exteriors import Subject

SCENES = {
    "shop": exteriors.draw_shop,
    "hotel": exteriors.draw_hotel,
    "civic": exteriors.draw_civic_building,
    "theatre": exteriors.draw_theatre,
    "modern": exteriors.draw_modern_building,
    "station": exteriors.draw_station,
    "park": exteriors.draw_park,
    "cafe": interiors.draw_cafe,
    "toilet": interiors.draw_toilet,
    "bedroom": interiors.draw_bedroom,
    "gallery": interiors.draw_gallery,
    "stage": interiors.draw_stage,
}


def render_scene(scene_name: str, subject: Subject) -> tuple[BytesIO, str]:
    """Return a JPEG file and its description."""
    canvas = Canvas(subject.palette.background)
    description = SCENES[scene_name](canvas, subject)
    return canvas.encode_jpeg(), description
