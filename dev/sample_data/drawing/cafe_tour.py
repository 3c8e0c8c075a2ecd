"""A 360° video of a café, seen from a seat in the middle of the room."""

import math
from io import BytesIO

import av
from dev.sample_data.drawing import props
from dev.sample_data.drawing.palettes import (
    CREAM,
    GLASS,
    GOLD,
    INK,
    PALETTES,
    STEEL,
    WHITE,
    WOOD,
    darken_colour,
    lighten_colour,
)
from dev.sample_data.drawing.panorama import Panorama, Plane
from PIL import Image

DESCRIPTION = (
    "You are in the middle of a bright, square room with a level wooden floor. The counter is "
    "straight ahead and has a section at sitting height. Turning right, you pass a long bench with "
    "two small tables, then the wide double doors between two windows, and then the door of the "
    "accessible toilet. The floor between them is clear."
)
PALETTE = PALETTES["forest"]
ROOM_SIZE = 600
ROOM_HEIGHT = 290
CAMERA_HEIGHT = 125
FLOOR_COLOUR = lighten_colour(WOOD, 0.35)
VIDEO_SIZE = (2880, 1440)
FRAME_RATE = 4
FRAME_COUNT = 24
# The middle of the frame, where the players start.
COUNTER_HEADING = 180


def create_wall_plane(panorama: Panorama, wall_index: int, inset: float = 0) -> Plane:
    """A plane `inset` in front of a wall, with (0, 0) at its top left. Walls count clockwise."""
    heading = math.radians(COUNTER_HEADING + 90 * wall_index)
    sine, cosine = math.sin(heading), math.cos(heading)
    half_size = ROOM_SIZE / 2
    distance = half_size - inset
    origin = (
        sine * distance - cosine * half_size,
        ROOM_HEIGHT - CAMERA_HEIGHT,
        cosine * distance + sine * half_size,
    )
    return Plane(panorama, origin, (cosine, 0, -sine), (0, -1, 0))


def create_level_plane(panorama: Panorama, wall_index: int, height: float) -> Plane:
    """A horizontal plane whose x runs along a wall and whose y runs into the room."""
    wall = create_wall_plane(panorama, wall_index)
    x_axis = wall.axes[0]
    origin = (wall.origin[0], height - CAMERA_HEIGHT, wall.origin[2])
    return Plane(panorama, origin, tuple(x_axis), (x_axis[2], 0, -x_axis[0]))


def draw_shell(panorama: Panorama) -> None:
    floor = create_level_plane(panorama, 0, 0)
    for x in range(12, ROOM_SIZE, 25):
        floor.draw_box(x, 0, 0.8, ROOM_SIZE, darken_colour(FLOOR_COLOUR, 0.1))
    for wall_index in range(4):
        wall = create_wall_plane(panorama, wall_index)
        shade = 0.04 * (wall_index % 2)
        wall.draw_box(0, 0, ROOM_SIZE, ROOM_HEIGHT, darken_colour(PALETTE.background, shade))
        wall.draw_box(0, 200, ROOM_SIZE, 90, lighten_colour(PALETTE.primary, 0.5 - shade))
        for y, height in ((0, 7), (197, 4), (280, 10)):
            wall.draw_box(0, y, ROOM_SIZE, height, WHITE)


def draw_counter_wall(panorama: Panorama) -> None:
    wall = create_wall_plane(panorama, 0)
    wall.draw_box(130, 56, 140, 100, WOOD, 4)
    wall.draw_box(135, 61, 130, 90, INK, 2)
    for index, width in enumerate((70, 54, 76, 60, 48)):
        wall.draw_box(146, 73 + index * 15, width, 4, CREAM, 2)
        wall.draw_box(238, 73 + index * 15, 16, 4, GOLD, 2)
    for y in (92, 140):
        props.draw_stocked_shelf(wall, 310, y, 180, PALETTE)
    props.draw_pot_plant(create_wall_plane(panorama, 0, 30), 70, ROOM_HEIGHT)
    front = create_wall_plane(panorama, 0, 80)
    for x, width, height in ((170, 110, 76), (280, 170, 102)):
        create_level_plane(panorama, 0, height).draw_box(
            x, 20, width, 60, lighten_colour(WOOD, 0.15)
        )
        front.draw_box(x, ROOM_HEIGHT - height, width, height, PALETTE.primary)
        front.draw_box(
            x + 10,
            ROOM_HEIGHT - height + 16,
            width - 20,
            height - 28,
            darken_colour(PALETTE.primary, 0.15),
            3,
        )
        front.draw_box(x - 2, ROOM_HEIGHT - height, width + 4, 6, WOOD, 2)
    worktop = create_wall_plane(panorama, 0, 55)
    worktop.draw_box(360, 148, 70, 40, STEEL, 5)
    worktop.draw_box(368, 164, 54, 22, INK, 2)
    worktop.draw_box(388, 175, 13, 11, WHITE, 3)
    worktop.draw_sector((222, 214), 20, (180, 360), GLASS)
    worktop.draw_box(210, 203, 24, 11, PALETTE.accent, 3)


def draw_bench_wall(panorama: Panorama) -> None:
    wall = create_wall_plane(panorama, 1)
    for x, colour in ((130, PALETTE.accent), (255, PALETTE.primary), (380, "#27446e")):
        props.draw_painting(wall, x, 80, 90, 76, colour)
    wall.draw_box(100, 186, 400, 60, PALETTE.accent, 10)
    create_level_plane(panorama, 1, 46).draw_box(
        100, 0, 400, 48, lighten_colour(PALETTE.accent, 0.2)
    )
    create_wall_plane(panorama, 1, 48).draw_box(
        100, 244, 400, 46, darken_colour(PALETTE.accent, 0.25)
    )
    centre_line = create_wall_plane(panorama, 1, 105)
    for x in (210, 390):
        create_level_plane(panorama, 1, 0).draw_circle(x, 105, 20, INK)
        centre_line.draw_box(x - 3, 218, 6, 72, INK)
        create_level_plane(panorama, 1, 71).draw_circle(x, 105, 40, darken_colour(WOOD, 0.25))
        create_level_plane(panorama, 1, 74).draw_circle(x, 105, 40, CREAM)
        centre_line.draw_box(x - 5, 206, 10, 10, PALETTE.primary, 2)


def draw_entrance_wall(panorama: Panorama) -> None:
    wall = create_wall_plane(panorama, 2)
    for x in (50, 400):
        wall.draw_box(x - 6, 64, 162, 142, PALETTE.primary, 3)
        props.draw_window(wall, x, 70, 150, 130)
        props.draw_tree(wall, x + 90, 197, 30)
    props.draw_double_door(wall, 230, 70, 140, 220, PALETTE.primary)
    create_level_plane(panorama, 2, 0).draw_box(230, 0, 140, 70, darken_colour(WOOD, 0.35))


def draw_toilet_wall(panorama: Panorama) -> None:
    wall = create_wall_plane(panorama, 3)
    wall.draw_box(174, 74, 112, 216, WHITE)
    wall.draw_box(180, 80, 100, 210, PALETTE.primary)
    props.draw_access_sign(wall, 215, 125)
    wall.draw_line([(196, 196), (264, 196)], 4, GOLD)
    props.draw_stocked_shelf(wall, 350, 170, 160, PALETTE)
    props.draw_bench(create_wall_plane(panorama, 3, 20), 385, ROOM_HEIGHT)
    props.draw_pot_plant(create_wall_plane(panorama, 3, 30), 110, ROOM_HEIGHT)


def draw_room() -> Panorama:
    panorama = Panorama(VIDEO_SIZE[0] * 2, CREAM, FLOOR_COLOUR)
    draw_shell(panorama)
    for draw_wall in (draw_counter_wall, draw_bench_wall, draw_entrance_wall, draw_toilet_wall):
        draw_wall(panorama)
    for wall_index in range(4):
        for x in (190, 410):
            props.draw_pendant_lamp(
                create_wall_plane(panorama, wall_index, 70), x, 62, PALETTE.accent
            )
    panorama.image = panorama.image.reduce(2)
    return panorama


def draw_frame(room: Image.Image, frame_index: int) -> Image.Image:
    """The room with steam rising from the coffee machine, so that playback is visible."""
    panorama = Panorama(room.width, CREAM, FLOOR_COLOUR)
    panorama.image.paste(room)
    worktop = create_wall_plane(panorama, 0, 55)
    for puff_index in range(3):
        progress = (frame_index / 12 + puff_index / 3) % 1
        worktop.draw_circle(
            395 + 5 * math.sin(progress * math.tau), 142 - 36 * progress, 6 - 4 * progress, WHITE
        )
    return panorama.image


def render_cafe_tour() -> BytesIO:
    room = draw_room().image
    file = BytesIO()
    with av.open(file, "w", format="mp4") as container:
        stream = container.add_stream("libx264", FRAME_RATE, {"preset": "ultrafast", "crf": "16"})
        stream.cctx.width, stream.cctx.height = VIDEO_SIZE
        for frame_index in range(FRAME_COUNT):
            container.mux(stream.encode(av.VideoFrame.from_image(draw_frame(room, frame_index))))
        container.mux(stream.encode(None))
    return file
