"""Outdoor scenes. Each function draws one and returns its description."""

from dataclasses import dataclass

from dev.sample_data.drawing import props
from dev.sample_data.drawing.canvas import Canvas
from dev.sample_data.drawing.palettes import (
    CREAM,
    GLASS,
    GOLD,
    INK,
    LEAF,
    PAVEMENT,
    STEEL,
    WHITE,
    Palette,
    darken_colour,
    lighten_colour,
    mix_colours,
)

GROUND_Y = 340


@dataclass(frozen=True)
class Subject:
    palette: Palette
    sign_text: str = ""
    has_steps: bool = False


def draw_street(canvas: Canvas, palette: Palette) -> None:
    props.draw_cloud(canvas, 62, 52)
    props.draw_cloud(canvas, 548, 84)
    skyline = mix_colours(palette.background, palette.primary, 0.12)
    for x, top, width in ((0, 170, 60), (50, 130, 90), (470, 150, 80), (540, 195, 60)):
        canvas.draw_box(x, top, width, GROUND_Y - top, skyline)
    canvas.draw_box(0, GROUND_Y, 600, 60, PAVEMENT)
    canvas.draw_box(0, 384, 600, 16, darken_colour(PAVEMENT, 0.14))


def draw_entrance(canvas: Canvas, subject: Subject, x: float, top: float, width: float) -> str:
    frame = darken_colour(subject.palette.primary, 0.35)
    if not subject.has_steps:
        props.draw_double_door(canvas, x, top, width, GROUND_Y - top, frame)
        return "The double doors are level with the pavement."
    props.draw_double_door(canvas, x, top, width, GROUND_Y - top - 16, frame)
    for index in range(2):
        step_x, step_y = x - 6 - index * 10, GROUND_Y - 16 + index * 12
        step_width = width + 12 + index * 20
        canvas.draw_box(step_x, step_y, step_width, 12, STEEL)
        canvas.draw_box(step_x, step_y, step_width, 4, lighten_colour(PAVEMENT, 0.5))
    return "Steps lead up to the door."


def draw_shop(canvas: Canvas, subject: Subject) -> str:
    palette = subject.palette
    draw_street(canvas, palette)
    canvas.draw_box(100, 64, 400, GROUND_Y - 64, palette.primary)
    canvas.draw_box(90, 54, 420, 14, darken_colour(palette.primary, 0.25), 3)
    canvas.draw_text(subject.sign_text, (300, 96), 28, 300, CREAM)
    canvas.draw_box(100, 150, 400, 28, darken_colour(palette.primary, 0.25))
    props.draw_window(canvas, 124, 188, 210, 116)
    props.draw_stocked_shelf(canvas, 134, 244, 190, palette)
    props.draw_stocked_shelf(canvas, 153, 292, 152, palette)
    canvas.draw_box(118, 302, 222, 8, lighten_colour(palette.primary, 0.25), 2)
    entrance = draw_entrance(canvas, subject, 360, 186, 116)
    for index in range(10):
        x, colour = 85 + index * 43, WHITE if index % 2 else palette.accent
        top_x = 100 + index * 40
        canvas.draw_polygon([(top_x, 124), (top_x + 40, 124), (x + 43, 152), (x, 152)], colour)
        canvas.draw_sector((x + 21.5, 152), 21.5, (0, 180), darken_colour(colour, 0.06))
    props.draw_pot_plant(canvas, 92, 352)
    props.draw_tree(canvas, 556, 354, 40)
    return f"A {palette.colour_name} shop front with a striped awning. {entrance}"


def draw_hotel(canvas: Canvas, subject: Subject) -> str:
    palette = subject.palette
    draw_street(canvas, palette)
    canvas.draw_box(120, 40, 360, 300, lighten_colour(palette.primary, 0.22))
    canvas.draw_polygon(
        [(132, 16), (468, 16), (492, 44), (108, 44)], darken_colour(palette.primary, 0.4)
    )
    for column in range(5):
        for row in range(2):
            x, top = 144 + column * 68, 60 + row * 68
            canvas.draw_box(x - 3, top - 3, 46, 52, CREAM, 3)
            props.draw_window(canvas, x, top, 40, 46)
            canvas.draw_box(x + 19, top, 2, 46, CREAM)
            canvas.draw_box(x - 5, top + 42, 50, 9, palette.accent, 3)
    canvas.draw_box(120, 198, 360, 142, palette.primary)
    for x in (142, 388):
        props.draw_window(canvas, x, 250, 70, 62)
    entrance = draw_entrance(canvas, subject, 250, 244, 100)
    canvas.draw_box(170, 204, 260, 34, CREAM, 6)
    canvas.draw_text(subject.sign_text, (300, 221), 20, 236, darken_colour(palette.primary, 0.3))
    for x in (56, 544):
        props.draw_tree(canvas, x, 352)
    return f"A three-storey {palette.colour_name} building with window boxes. {entrance}"


def draw_civic_building(canvas: Canvas, subject: Subject) -> str:
    palette = subject.palette
    draw_street(canvas, palette)
    stone = mix_colours(CREAM, palette.primary, 0.12)
    canvas.draw_box(104, 130, 392, 210, palette.primary)
    canvas.draw_polygon([(84, 112), (300, 34), (516, 112)], stone)
    canvas.draw_polygon([(150, 103), (300, 50), (450, 103)], lighten_colour(palette.primary, 0.4))
    canvas.draw_circle(300, 81, 13, stone)
    canvas.draw_box(92, 112, 416, 38, darken_colour(stone, 0.06))
    canvas.draw_text(subject.sign_text, (300, 131), 22, 390, darken_colour(palette.primary, 0.45))
    for x in (112, 204, 370, 462):
        canvas.draw_box(x, 150, 26, 190, stone)
        canvas.draw_box(x + 18, 150, 8, 190, darken_colour(stone, 0.08))
        for top in (150, 330):
            canvas.draw_box(x - 5, top, 36, 10, stone, 2)
    for x in (152, 410):
        banner = [(x, 166), (x + 38, 166), (x + 38, 268), (x + 19, 254), (x, 268)]
        canvas.draw_polygon(banner, palette.accent)
        canvas.draw_circle(x + 19, 200, 10, CREAM)
    canvas.draw_sector((300, 222), 50, (180, 360), GLASS)
    entrance = draw_entrance(canvas, subject, 248, 224, 104)
    props.draw_tree(canvas, 40, 352, 38)
    props.draw_tree(canvas, 562, 352, 38)
    props.draw_wheelchair_user(canvas, 176, 376, GOLD)
    return f"A {palette.colour_name} building with four columns and two banners. {entrance}"


def draw_theatre(canvas: Canvas, subject: Subject) -> str:
    palette = subject.palette
    draw_street(canvas, palette)
    canvas.draw_box(110, 76, 380, 264, palette.primary)
    canvas.draw_box(190, 48, 220, 40, palette.primary, 8)
    canvas.draw_sector((300, 126), 62, (180, 360), palette.accent)
    for start_degrees in (192, 228, 264, 300, 336):
        canvas.draw_sector((300, 126), 54, (start_degrees, start_degrees + 12), GOLD)
    canvas.draw_box(92, 126, 416, 76, darken_colour(palette.primary, 0.4), 10)
    canvas.draw_box(110, 143, 380, 42, CREAM, 4)
    canvas.draw_text(subject.sign_text, (300, 164), 26, 320, INK)
    for index in range(20):
        for y in (134.5, 193.5):
            canvas.draw_circle(110 + index * 20, y, 3.4, GOLD)
    for x in (134, 396):
        props.draw_painting(canvas, x, 222, 70, 92, palette.accent)
    entrance = draw_entrance(canvas, subject, 232, 220, 136)
    props.draw_cane_user(canvas, 540, 374, palette.accent)
    props.draw_pot_plant(canvas, 74, 352)
    return f"A {palette.colour_name} front with a sign framed by light bulbs. {entrance}"


def draw_modern_building(canvas: Canvas, subject: Subject) -> str:
    palette = subject.palette
    draw_street(canvas, palette)
    canvas.draw_box(84, 110, 432, 230, CREAM)
    canvas.draw_polygon([(66, 92), (534, 62), (534, 166), (66, 166)], palette.primary)
    canvas.draw_text(subject.sign_text, (300, 126), 28, 340, WHITE)
    canvas.draw_box(66, 166, 468, 8, palette.accent)
    for x in (98, 168, 368, 438):
        props.draw_window(canvas, x, 190, 64, 132)
    entrance = draw_entrance(canvas, subject, 242, 204, 116)
    canvas.draw_box(286, 193, 28, 7, INK, 3)
    props.draw_bench(canvas, 112, 356)
    props.draw_tree(canvas, 556, 354, 38)
    props.draw_access_sign(canvas, 385, 236)
    return f"A low glass building with a {palette.colour_name} roof and a bench. {entrance}"


def draw_station(canvas: Canvas, subject: Subject) -> str:
    palette = subject.palette
    draw_street(canvas, palette)
    canvas.draw_box(-40, 172, 560, 166, CREAM, 36)
    canvas.draw_box(-40, 280, 560, 58, palette.primary, 12)
    canvas.draw_box(0, 272, 520, 10, palette.accent)
    for x in (14, 104, 330, 420):
        props.draw_window(canvas, x, 204, 76, 56)
    props.draw_double_door(canvas, 202, 200, 106, 138, palette.accent)
    canvas.draw_box(0, 338, 600, 14, GOLD)
    for index in range(50):
        canvas.draw_circle(6 + index * 12, 345, 2.4, darken_colour(GOLD, 0.25))
    canvas.draw_box(556, 60, 10, 304, darken_colour(palette.primary, 0.3))
    canvas.draw_box(0, 44, 600, 20, darken_colour(palette.primary, 0.3))
    for x in (190, 410):
        canvas.draw_box(x, 64, 4, 26, INK)
    canvas.draw_box(150, 88, 300, 50, palette.primary, 8)
    canvas.draw_text(subject.sign_text, (300, 113), 24, 270, WHITE)
    props.draw_wheelchair_user(canvas, 130, 378, palette.accent)
    props.draw_cane_user(canvas, 440, 378, LEAF)
    return "A level platform with yellow tactile paving along its edge and a wide door to board."


def draw_park(canvas: Canvas, subject: Subject) -> str:
    canvas.draw_circle(470, 84, 36, GOLD)
    props.draw_cloud(canvas, 130, 66)
    props.draw_cloud(canvas, 420, 104)
    canvas.draw_ellipse(130, 290, 300, 110, lighten_colour(LEAF, 0.5))
    canvas.draw_ellipse(520, 300, 300, 105, lighten_colour(LEAF, 0.35))
    canvas.draw_box(0, 268, 600, 132, lighten_colour(LEAF, 0.2))
    canvas.draw_ellipse(300, 272, 110, 22, "#9fd0ec")
    canvas.draw_polygon([(0, 322), (600, 304), (600, 366), (0, 384)], "#f0e2c8")
    for x, y, size in ((190, 236, 24), (410, 240, 22), (70, 306, 58), (548, 292, 48)):
        props.draw_tree(canvas, x, y, size)
    props.draw_bench(canvas, 408, 312)
    for index in range(14):
        colour = (subject.palette.accent, WHITE, GOLD)[index % 3]
        canvas.draw_circle(250 + index * 26, 386 + index * 7 % 10 - index, 4, colour)
    props.draw_wheelchair_user(canvas, 200, 358, subject.palette.accent)
    props.draw_cane_user(canvas, 350, 350, subject.palette.primary)
    return "A wide, smooth path passes a pond, trees and a bench."
