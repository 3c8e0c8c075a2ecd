"""Reads the files under content/."""

import tomllib
from pathlib import Path
from typing import Any

CONTENT_DIRECTORY = Path(__file__).parent / "content"


def read_content(file_stem: str) -> dict[str, Any]:
    with (CONTENT_DIRECTORY / f"{file_stem}.toml").open("rb") as file:
        return tomllib.load(file)
