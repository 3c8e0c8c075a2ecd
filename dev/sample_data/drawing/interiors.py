"""Indoor scenes. Each function draws one and returns its description."""

from dev.sample_data.drawing import props
from dev.sample_data.drawing.canvas import Canvas
from dev.sample_data.drawing.exteriors import Subject
from dev.sample_data.drawing.palettes import (
    ACCESS_BLUE,
    CREAM,
    GLASS,
    GOLD,
    INK,
    STEEL,
    WHITE,
    WOOD,
    darken_colour,
    lighten_colour,
)

FLOOR_Y = 310


def draw_floor(canvas: Canvas, colour: str) -> None:
    canvas.draw_box(0, FLOOR_Y, 600, 90, colour)
    for y in (330, 356, 386):
        canvas.draw_box(0, y, 600, 1.5, darken_colour(colour, 0.07))
    canvas.draw_box(0, FLOOR_Y - 8, 600, 8, WHITE)


def draw_cafe(canvas: Canvas, subject: Subject) -> str:
    palette = subject.palette
    draw_floor(canvas, lighten_colour(WOOD, 0.4))
    canvas.draw_box(34, 84, 172, 152, WHITE, 5)
    for x in (40, 123):
        props.draw_window(canvas, x, 90, 77, 140)
    for y in (130, 180):
        props.draw_stocked_shelf(canvas, 410, y, 160, palette)
    canvas.draw_box(470, 196, 72, 42, STEEL, 6)
    canvas.draw_box(480, 214, 52, 22, INK, 3)
    canvas.draw_box(498, 224, 14, 12, WHITE, 3)
    for x, top, width in ((420, 236, 160), (320, 266, 104)):
        canvas.draw_box(x, top, width, 336 - top, palette.primary)
        canvas.draw_box(x - 6, top, width + 12, 9, WOOD, 3)
    canvas.draw_sector((370, 266), 22, (180, 360), GLASS)
    canvas.draw_box(357, 254, 26, 12, palette.accent, 3)
    for x in (260, 350):
        props.draw_pendant_lamp(canvas, x, 96, palette.accent)
    canvas.draw_line([(190, 306), (190, 362)], 6, INK)
    canvas.draw_line([(172, 364), (208, 364)], 5, INK)
    canvas.draw_box(140, 300, 100, 8, darken_colour(WOOD, 0.15), 4)
    canvas.draw_box(162, 287, 14, 13, palette.accent, 3)
    props.draw_wheelchair_user(canvas, 108, 366, palette.primary)
    props.draw_pot_plant(canvas, 280, 322)
    return "Inside, the floor is level and part of the counter is at sitting height."


def draw_toilet(canvas: Canvas, subject: Subject) -> str:
    tile_colour = lighten_colour(subject.palette.primary, 0.72)
    for column in range(15):
        for row in range(4):
            canvas.draw_box(column * 40 + 1, 143 + row * 40, 38, 38, tile_colour, 2)
    draw_floor(canvas, lighten_colour(STEEL, 0.5))
    canvas.draw_box(196, 190, 88, 74, WHITE, 10)
    canvas.draw_box(218, 284, 44, 56, darken_colour(WHITE, 0.06), 8)
    canvas.draw_sector((240, 270), 44, (0, 180), WHITE)
    canvas.draw_box(192, 262, 96, 11, subject.palette.primary, 5)
    for x, direction in ((170, -1), (310, 1)):
        canvas.draw_line([(x, 130), (x, 204)], 8, ACCESS_BLUE)
        rail = [(x, 230), (x + direction * 34, 244), (x + direction * 34, 262), (x, 254)]
        canvas.draw_line(rail, 8, ACCESS_BLUE)
    canvas.draw_box(424, 90, 92, 124, WHITE, 6)
    props.draw_window(canvas, 430, 96, 80, 112)
    canvas.draw_line([(470, 240), (470, 224), (482, 224)], 6, STEEL)
    canvas.draw_box(418, 238, 104, 26, WHITE, 12)
    canvas.draw_line([(92, 0), (92, 322)], 2.5, "#d23c3c")
    for y in (230, 322):
        canvas.draw_ring(92, y + 7, 7, 3, "#d23c3c")
    props.draw_access_sign(canvas, 225, 84)
    return "A toilet with blue grab rails on both sides, a low basin and a red alarm cord."


def draw_bedroom(canvas: Canvas, subject: Subject) -> str:
    palette = subject.palette
    draw_floor(canvas, lighten_colour(WOOD, 0.4))
    props.draw_window(canvas, 420, 76, 130, 170)
    for x in (402, 538):
        canvas.draw_box(x, 66, 32, 214, palette.accent, 6)
    canvas.draw_line([(394, 66), (578, 66)], 5, INK)
    props.draw_painting(canvas, 160, 76, 120, 80, palette.primary)
    canvas.draw_box(110, 186, 220, 110, darken_colour(WOOD, 0.15), 14)
    for x in (128, 226):
        canvas.draw_box(x, 220, 86, 38, WHITE, 14)
    for x in (108, 320):
        canvas.draw_box(x, 330, 12, 24, darken_colour(WOOD, 0.4), 3)
    canvas.draw_box(96, 250, 248, 86, WHITE, 14)
    canvas.draw_box(96, 274, 248, 62, palette.primary, 10)
    canvas.draw_box(96, 292, 248, 14, palette.accent)
    canvas.draw_box(28, 270, 56, 56, WOOD, 4)
    canvas.draw_line([(56, 268), (56, 240)], 4, INK)
    canvas.draw_polygon([(44, 214), (68, 214), (76, 244), (36, 244)], GOLD)
    canvas.draw_ellipse(470, 360, 96, 22, lighten_colour(WOOD, 0.6))
    return "A double bed with clear floor beside it, wide enough to turn a wheelchair."


def draw_gallery(canvas: Canvas, subject: Subject) -> str:
    palette = subject.palette
    draw_floor(canvas, lighten_colour(WOOD, 0.45))
    canvas.draw_box(0, 26, 600, 4, INK)
    for x, top, width, height, colour in (
        (46, 120, 100, 120, palette.accent),
        (196, 96, 208, 144, palette.primary),
        (454, 120, 100, 120, "#3f7f86"),
    ):
        centre_x = x + width / 2
        beam = [(centre_x - 8, 44), (centre_x + 8, 44), (x + width + 16, 262), (x - 16, 262)]
        canvas.draw_polygon(beam, lighten_colour(palette.background, 0.55))
        canvas.draw_box(centre_x - 9, 28, 18, 18, INK, 4)
        props.draw_painting(canvas, x, top, width, height, colour)
        canvas.draw_box(centre_x - 18, 250, 36, 14, WHITE, 2)
    props.draw_bench(canvas, 400, 356)
    props.draw_wheelchair_user(canvas, 160, 368, palette.accent)
    return "A gallery with a level floor, pictures hung low and a bench with a back."


def draw_stage(canvas: Canvas, subject: Subject) -> str:
    palette = subject.palette
    canvas.draw_box(0, 0, 600, 400, darken_colour(palette.primary, 0.55))
    canvas.draw_polygon([(280, 40), (320, 40), (400, 290), (200, 290)], palette.primary)
    canvas.draw_box(0, 280, 600, 36, darken_colour(WOOD, 0.15))
    canvas.draw_ellipse(300, 294, 104, 12, lighten_colour(GOLD, 0.4))
    props.draw_wheelchair_user(canvas, 286, 296, GOLD)
    canvas.draw_line([(344, 296), (344, 232), (312, 214)], 3, CREAM)
    for index in range(4):
        fold_colour = darken_colour("#c23b45", 0.16 * (index % 2))
        for x in (index * 28 - 4, 572 - index * 28):
            canvas.draw_box(x, -20, 32, 312 - index * 6, fold_colour, 14)
    for index in range(8):
        canvas.draw_sector((index * 80 + 20, 0), 46, (0, 180), "#a52e3a")
    canvas.draw_box(180, 70, 240, 38, INK, 5)
    canvas.draw_text("Good evening, everyone!", (300, 89), 18, 216, GOLD)
    for index in range(9):
        canvas.draw_box(index * 70 - 10, 342, 60, 80, palette.accent, 16)
    return "A performer on a lit stage, with captions on a screen above."
