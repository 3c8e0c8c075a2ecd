"""Drawing surfaces. Every shape is a polygon, so a surface can project it anywhere."""

import math
from abc import ABC, abstractmethod
from functools import cache
from io import BytesIO
from itertools import pairwise
from pathlib import Path

from PIL import Image, ImageDraw, ImageFont

import waywell

Point = tuple[float, float]

FONT_PATH = Path(waywell.__file__).parent / "static/fonts/PretendardStdVariable.woff2"


def list_arc_points(
    centre: Point, radii: Point, start_degrees: int, end_degrees: int
) -> list[Point]:
    angles = (math.radians(degrees) for degrees in range(start_degrees, end_degrees + 1, 6))
    return [
        (centre[0] + radii[0] * math.cos(a), centre[1] + radii[1] * math.sin(a)) for a in angles
    ]


class Surface(ABC):
    """x runs right and y runs down."""

    @abstractmethod
    def draw_polygon(self, points: list[Point], colour: str) -> None: ...

    def draw_box(
        self, x: float, y: float, width: float, height: float, colour: str, radius: float = 0
    ) -> None:
        left, top, right, bottom = x + radius, y + radius, x + width - radius, y + height - radius
        corners = [(right, bottom), (left, bottom), (left, top), (right, top)]
        if radius:
            corners = [
                point
                for index, corner in enumerate(corners)
                for point in list_arc_points(corner, (radius, radius), 90 * index, 90 * index + 90)
            ]
        self.draw_polygon(corners, colour)

    def draw_ellipse(
        self, x: float, y: float, x_radius: float, y_radius: float, colour: str
    ) -> None:
        self.draw_polygon(list_arc_points((x, y), (x_radius, y_radius), 0, 360), colour)

    def draw_circle(self, x: float, y: float, radius: float, colour: str) -> None:
        self.draw_ellipse(x, y, radius, radius, colour)

    def draw_sector(
        self, centre: Point, radius: float, degrees: tuple[int, int], colour: str
    ) -> None:
        self.draw_polygon([centre, *list_arc_points(centre, (radius, radius), *degrees)], colour)

    def draw_line(self, points: list[Point], width: float, colour: str) -> None:
        for start, end in pairwise(points):
            degrees = round(math.degrees(math.atan2(end[1] - start[1], end[0] - start[0])))
            radii = (width / 2, width / 2)
            start_cap = list_arc_points(start, radii, degrees + 90, degrees + 270)
            self.draw_polygon(
                start_cap + list_arc_points(end, radii, degrees - 90, degrees + 90), colour
            )

    def draw_ring(self, x: float, y: float, radius: float, width: float, colour: str) -> None:
        outer = list_arc_points((x, y), (radius + width / 2,) * 2, 0, 360)
        inner = list_arc_points((x, y), (radius - width / 2,) * 2, 0, 360)
        self.draw_polygon(outer + inner[::-1], colour)


@cache
def load_font(pixel_size: int) -> ImageFont.FreeTypeFont:
    font = ImageFont.truetype(FONT_PATH, pixel_size)
    font.set_variation_by_axes([700])
    return font


class Canvas(Surface):
    """600 by 400 units, drawn at double the output size and reduced to smooth the edges."""

    SCALE = 4

    def __init__(self, background: str) -> None:
        self.image = Image.new("RGB", (600 * self.SCALE, 400 * self.SCALE), background)
        self.image_draw = ImageDraw.Draw(self.image)

    def draw_polygon(self, points: list[Point], colour: str) -> None:
        self.image_draw.polygon([(x * self.SCALE, y * self.SCALE) for x, y in points], colour)

    def draw_text(self, text: str, centre: Point, size: int, max_width: float, colour: str) -> None:
        pixel_size = size * self.SCALE
        overflow = max(1, load_font(pixel_size).getlength(text) / (max_width * self.SCALE))
        position = (centre[0] * self.SCALE, centre[1] * self.SCALE)
        self.image_draw.text(position, text, colour, load_font(int(pixel_size / overflow)), "mm")

    def encode_jpeg(self) -> BytesIO:
        file = BytesIO()
        self.image.reduce(2).save(file, "JPEG", quality=95, subsampling=0)
        return file
