"""Chooses the city that a position is "near": the highest population / max(km, 1)².

The closest city is often a district, which few people would recognise.
"""

from collections import defaultdict
from collections.abc import Iterable, Sequence

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import select

from waywell.cities.models import City
from waywell.database import db
from waywell.geography import (
    build_box_condition,
    compute_bounding_box,
    compute_unit_vector,
    convert_meters_to_squared_chord,
)

MAX_DISTANCE_METERS = 50_000
MAX_SQUARED_CHORD = convert_meters_to_squared_chord(MAX_DISTANCE_METERS)
MIN_SQUARED_CHORD = convert_meters_to_squared_chord(1000)
# Positions are grouped into cells that share one list of candidate cities.
CELL_DEGREES = 0.25
CELL_RADIUS_METERS = 20_000

Position = tuple[float, float]


class NearCityIndex:
    """Cities in memory, sorted by latitude. Lookups run no SQL."""

    def __init__(self, cities: Iterable[tuple[float, float, int, str]]) -> None:
        """Each of `cities` is (lat, lon, population, name)."""
        rows = sorted(cities)
        self.lats = np.array([lat for lat, _, _, _ in rows])
        self.vectors = build_vectors([(lat, lon) for lat, lon, _, _ in rows])
        # GeoNames gives 0 for an unknown population.
        self.populations = np.array([max(population, 1) for _, _, population, _ in rows])
        self.names = np.array([name for _, _, _, name in rows], dtype=object)

    def find_names(self, positions: Sequence[Position]) -> list[str | None]:
        """Name the near city of each (lat, lon), or None if there is none within 50 km."""
        indexes_by_cell: defaultdict[Position, list[int]] = defaultdict(list)
        for index, (lat, lon) in enumerate(positions):
            indexes_by_cell[round(lat / CELL_DEGREES), round(lon / CELL_DEGREES)].append(index)
        vectors = build_vectors(positions)
        names = np.full(len(positions), None, dtype=object)
        for (row, column), indexes in indexes_by_cell.items():
            candidates = self.find_candidates(row * CELL_DEGREES, column * CELL_DEGREES)
            names[indexes] = self.choose_names(vectors[indexes], candidates)
        return list(names)

    def find_larger_city_name(
        self, lat: float, lon: float, population: int, name: str
    ) -> str | None:
        """Like `find_names`, among cities above `population` that are not called `name`."""
        candidates = self.find_candidates(lat, lon)
        is_eligible = (self.populations[candidates] > population) & (self.names[candidates] != name)
        return self.choose_names(build_vectors([(lat, lon)]), candidates[is_eligible])[0]

    def find_candidates(self, lat: float, lon: float) -> NDArray[np.intp]:
        """The indexes of the cities in range of any point of the cell centred on (lat, lon)."""
        radius_meters = MAX_DISTANCE_METERS + CELL_RADIUS_METERS
        box = compute_bounding_box(lat, lon, radius_meters)
        start, end = np.searchsorted(self.lats, (box.south, box.north))
        squared_chords = 2 - 2 * (self.vectors[start:end] @ compute_unit_vector(lat, lon))
        is_in_range = squared_chords <= convert_meters_to_squared_chord(radius_meters)
        return np.flatnonzero(is_in_range) + int(start)

    def choose_names(
        self, vectors: NDArray[np.float64], candidates: NDArray[np.intp]
    ) -> list[str | None]:
        if len(candidates) == 0:
            return [None] * len(vectors)
        # einsum, unlike the @ operator, does not start BLAS threads for these small matrices.
        squared_chords = 2 - 2 * np.einsum("pa,ca->pc", vectors, self.vectors[candidates])
        weights = self.populations[candidates] / np.maximum(squared_chords, MIN_SQUARED_CHORD)
        weights[squared_chords > MAX_SQUARED_CHORD] = 0
        best_names = self.names[candidates[weights.argmax(axis=1)]]
        best_names[~weights.any(axis=1)] = None
        return list(best_names)


def build_vectors(positions: Sequence[Position]) -> NDArray[np.float64]:
    return np.array([compute_unit_vector(lat, lon) for lat, lon in positions]).reshape(-1, 3)


def load_near_city_index(around: Position | None = None) -> NearCityIndex:
    """Read every city, or only those in range of the position `around`."""
    statement = select(City.lat, City.lon, City.population, City.name)
    if around:
        box = compute_bounding_box(*around, MAX_DISTANCE_METERS)
        statement = statement.where(build_box_condition(City.lat, City.lon, box))
    return NearCityIndex((*row,) for row in db.session.execute(statement))
