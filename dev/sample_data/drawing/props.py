"""Objects that several scenes share. `y` is where an object stands unless named otherwise."""

from dev.sample_data.drawing.canvas import Surface
from dev.sample_data.drawing.palettes import (
    ACCESS_BLUE,
    CLAY,
    CREAM,
    GLASS,
    GOLD,
    INK,
    LEAF,
    STEEL,
    WHITE,
    WOOD,
    Palette,
    darken_colour,
    lighten_colour,
)


def draw_cloud(surface: Surface, x: float, y: float) -> None:
    surface.draw_box(x - 38, y, 76, 18, WHITE, 9)
    surface.draw_circle(x - 10, y, 16, WHITE)
    surface.draw_circle(x + 13, y + 3, 12, WHITE)


def draw_tree(surface: Surface, x: float, y: float, size: float = 44) -> None:
    crown_y = y - size * 2.5
    surface.draw_circle(
        x - size * 0.45, crown_y + size * 0.45, size * 0.75, darken_colour(LEAF, 0.2)
    )
    surface.draw_circle(x + size * 0.5, crown_y + size * 0.4, size * 0.7, darken_colour(LEAF, 0.1))
    surface.draw_circle(x, crown_y - size * 0.1, size * 0.9, LEAF)
    bark = darken_colour(WOOD, 0.35)
    surface.draw_line([(x, y), (x, crown_y + size * 0.4)], size * 0.17, bark)
    surface.draw_line([(x, y - size * 1.5), (x + size * 0.4, y - size * 2)], size * 0.11, bark)


def draw_pot_plant(surface: Surface, x: float, y: float) -> None:
    surface.draw_circle(x - 11, y - 40, 16, darken_colour(LEAF, 0.18))
    surface.draw_circle(x + 11, y - 42, 16, darken_colour(LEAF, 0.08))
    surface.draw_circle(x, y - 55, 18, LEAF)
    surface.draw_polygon([(x - 16, y - 26), (x + 16, y - 26), (x + 12, y), (x - 12, y)], CLAY)
    surface.draw_box(x - 18, y - 30, 36, 7, lighten_colour(CLAY, 0.15), 2)


def draw_window(surface: Surface, x: float, top: float, width: float, height: float) -> None:
    surface.draw_box(x, top, width, height, GLASS, 3)
    size = min(width, height)
    glint = [(0.5, 0), (0.78, 0), (0, 0.78), (0, 0.5)]
    surface.draw_polygon(
        [(x + u * size, top + v * size) for u, v in glint], lighten_colour(GLASS, 0.45)
    )


def draw_double_door(
    surface: Surface, x: float, top: float, width: float, height: float, frame: str
) -> None:
    surface.draw_box(x, top, width, height, frame)
    leaf_width = width / 2 - 6
    for leaf_x in (x + 4, x + width / 2 + 2):
        draw_window(surface, leaf_x, top + 4, leaf_width, height - 14)
    for handle_x in (x + width / 2 - 8, x + width / 2 + 8):
        surface.draw_line(
            [(handle_x, top + height * 0.5), (handle_x, top + height * 0.66)], 3, frame
        )


def draw_bench(surface: Surface, x: float, y: float) -> None:
    for leg_x in (x + 10, x + 80):
        surface.draw_line([(leg_x, y), (leg_x, y - 46)], 4, INK)
    for slat_y in (y - 50, y - 39, y - 24):
        surface.draw_box(x, slat_y, 90, 8, WOOD, 3)


def draw_pendant_lamp(surface: Surface, x: float, bottom: float, colour: str) -> None:
    surface.draw_line([(x, 0), (x, bottom - 20)], 1.5, INK)
    surface.draw_circle(x, bottom, 7, GOLD)
    surface.draw_sector((x, bottom), 22, (180, 360), colour)


def draw_painting(
    surface: Surface, x: float, top: float, width: float, height: float, colour: str
) -> None:
    surface.draw_box(x, top, width, height, darken_colour(WOOD, 0.25), 2)
    left, right, bottom = x + 5, x + width - 5, top + height - 5
    surface.draw_box(left, top + 5, width - 10, height - 10, CREAM)
    surface.draw_circle(x + width * 0.7, top + height * 0.32, height * 0.11, GOLD)
    far_peak, near_peak = (
        (x + width * 0.68, top + height * 0.55),
        (x + width * 0.34, top + height * 0.38),
    )
    surface.draw_polygon(
        [(x + width * 0.3, bottom), far_peak, (right, bottom)], lighten_colour(colour, 0.45)
    )
    surface.draw_polygon([(left, bottom), near_peak, (x + width * 0.7, bottom)], colour)


def draw_stocked_shelf(
    surface: Surface, x: float, y: float, width: float, palette: Palette
) -> None:
    colours = (palette.accent, CREAM, GOLD, lighten_colour(palette.primary, 0.3), CLAY)
    for index in range(int(width - 6) // 19):
        height = (24, 17, 28, 20)[index % 4]
        surface.draw_box(x + 7 + index * 19, y - height, 13, height + 2, colours[index % 5], 3)
    surface.draw_box(x, y, width, 5, WOOD, 2)


def draw_wheelchair_user(surface: Surface, x: float, y: float, shirt: str) -> None:
    skin = "#a86b47"
    surface.draw_line(
        [(x - 14, y - 58), (x - 10, y - 30), (x + 22, y - 30), (x + 28, y - 8)], 3, STEEL
    )
    surface.draw_line([(x, y - 38), (x + 26, y - 39), (x + 33, y - 14)], 11, "#39466b")
    surface.draw_line([(x + 33, y - 11), (x + 42, y - 10)], 7, INK)
    surface.draw_line([(x - 1, y - 42), (x + 2, y - 66)], 19, shirt)
    surface.draw_circle(x + 2, y - 89, 12, INK)
    surface.draw_circle(x + 5, y - 86, 10, skin)
    surface.draw_ring(x - 3, y - 22, 20, 4, INK)
    surface.draw_ring(x - 3, y - 22, 14, 1.5, STEEL)
    surface.draw_circle(x - 3, y - 22, 3, INK)
    surface.draw_circle(x + 26, y - 4, 4, INK)
    surface.draw_line([(x + 1, y - 66), (x - 9, y - 52), (x + 2, y - 39)], 6, skin)


def draw_cane_user(surface: Surface, x: float, y: float, coat: str) -> None:
    skin = "#f0c09a"
    surface.draw_line([(x - 11, y - 4), (x, y - 50), (x + 12, y - 4)], 9, INK)
    surface.draw_line([(x, y - 52), (x, y - 82)], 22, coat)
    surface.draw_circle(x + 2, y - 107, 12, CLAY)
    surface.draw_circle(x - 2, y - 104, 10, skin)
    surface.draw_line([(x - 20, y - 60), (x - 56, y - 2)], 3, WHITE)
    surface.draw_circle(x - 56, y - 2, 3, "#d23c3c")
    surface.draw_line(
        [(x - 2, y - 82), (x - 8, y - 67), (x - 20, y - 60)], 7, darken_colour(coat, 0.2)
    )
    surface.draw_circle(x - 21, y - 59, 4, skin)


def draw_access_sign(surface: Surface, x: float, top: float) -> None:
    surface.draw_box(x, top, 30, 30, ACCESS_BLUE, 5)
    surface.draw_circle(x + 13, top + 6.5, 2.5, WHITE)
    surface.draw_ring(x + 13, top + 20, 5.5, 1.8, WHITE)
    body = [(x + 13, top + 10), (x + 13.5, top + 17), (x + 20, top + 17), (x + 23, top + 24)]
    surface.draw_line(body, 2.4, WHITE)
