"""The colour schemes of the illustrations."""

from dataclasses import dataclass

from PIL import ImageColor

WHITE = "#ffffff"
CREAM = "#fff8ec"
INK = "#2b2f3a"
GLASS = "#cfe7f5"
PAVEMENT = "#cfd0d6"
STEEL = "#8d94a3"
WOOD = "#c8935f"
CLAY = "#b5644a"
LEAF = "#69a85c"
GOLD = "#f4c04e"
ACCESS_BLUE = "#0a50bd"


@dataclass(frozen=True)
class Palette:
    # The name of `primary`, for descriptions.
    colour_name: str
    background: str
    primary: str
    accent: str


PALETTES = {
    "forest": Palette("dark green", "#f3dfc6", "#2f5d50", "#e2694f"),
    "navy": Palette("navy blue", "#dcebf7", "#27446e", "#f0a93c"),
    "butter": Palette("mustard yellow", "#fdf0d5", "#c98a1e", "#3f7f86"),
    "plum": Palette("plum", "#f1e4f0", "#63355f", "#ee8f5a"),
    "rose": Palette("rose pink", "#fbe9e4", "#b85c6e", "#4f8a7b"),
    "brick": Palette("brick red", "#f8e8d4", "#a4472f", "#35606f"),
    "teal": Palette("teal", "#dff1ec", "#1f7480", "#f08a5d"),
    "stone": Palette("sandstone", "#dfeaf6", "#a88a5f", "#b6403a"),
}


def mix_colours(first: str, second: str, second_share: float) -> str:
    channel_pairs = zip(ImageColor.getrgb(first), ImageColor.getrgb(second), strict=True)
    return "#" + "".join(f"{round(a + (b - a) * second_share):02x}" for a, b in channel_pairs)


def lighten_colour(colour: str, amount: float) -> str:
    return mix_colours(colour, WHITE, amount)


def darken_colour(colour: str, amount: float) -> str:
    return mix_colours(colour, "#101018", amount)
