"""An equirectangular image that is drawn on planes around the camera.

Lengths are in centimetres. The camera is at the origin, with x east, y up and z north.
"""

import math
from itertools import pairwise

import numpy as np
from dev.sample_data.drawing.canvas import Point, Surface
from PIL import Image, ImageDraw

Vector = tuple[float, float, float]

SEGMENT_LENGTH = 8


class Panorama:
    def __init__(self, width: int, ceiling_colour: str, floor_colour: str) -> None:
        self.image = Image.new("RGB", (width, width // 2), ceiling_colour)
        self.image_draw = ImageDraw.Draw(self.image)
        self.image_draw.rectangle((0, width // 4, width, width // 2), floor_colour)

    def draw_polygon(self, vertices: np.ndarray, colour: str) -> None:
        """The polygon must not be directly above or below the camera."""
        x, y, z = vertices.T
        width, height = self.image.size
        columns = np.unwrap(np.arctan2(x, z)) / math.tau * width
        rows = (0.5 - np.arctan2(y, np.hypot(x, z)) / math.pi) * height
        for offset in (0, width):
            self.image_draw.polygon(list(zip(columns + offset, rows, strict=True)), colour)


class Plane(Surface):
    """A surface whose point (x, y) is at `origin + x * x_axis + y * y_axis`."""

    def __init__(self, panorama: Panorama, origin: Vector, x_axis: Vector, y_axis: Vector) -> None:
        self.panorama = panorama
        self.origin = np.array(origin)
        self.axes = np.array([x_axis, y_axis])

    def draw_polygon(self, points: list[Point], colour: str) -> None:
        # A straight edge is a curve in this projection.
        subdivided = [
            (
                start[0] + (end[0] - start[0]) * step / count,
                start[1] + (end[1] - start[1]) * step / count,
            )
            for start, end in pairwise([*points, points[0]])
            for count in [int(math.dist(start, end) // SEGMENT_LENGTH) + 1]
            for step in range(count)
        ]
        self.panorama.draw_polygon(self.origin + np.array(subdivided) @ self.axes, colour)
