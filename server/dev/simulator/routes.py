"""Polylines for simulated drives. Geometry uses local east/north kilometers, stored as complex numbers."""

import cmath
import math
from bisect import bisect_left
from collections.abc import Sequence
from itertools import accumulate, pairwise
from random import Random

Position = tuple[float, float]
"""Latitude and longitude in degrees."""

KM_PER_DEGREE = 111.195
DETOUR_FACTOR = 1.25
SEGMENT_KM = 0.1
MIN_SEGMENT_COUNT = 8
MAX_SEGMENT_COUNT = 600
JUNCTION_PROBABILITY = 0.06


def compute_offset(origin: Position, target: Position) -> complex:
    longitude_scale = math.cos(math.radians((origin[0] + target[0]) / 2))
    return complex((target[1] - origin[1]) * longitude_scale, target[0] - origin[0]) * KM_PER_DEGREE


def apply_offset(origin: Position, offset_km: complex) -> Position:
    latitude = origin[0] + offset_km.imag / KM_PER_DEGREE
    longitude_scale = math.cos(math.radians((origin[0] + latitude) / 2))
    return latitude, origin[1] + offset_km.real / KM_PER_DEGREE / longitude_scale


class Route:
    def __init__(self, positions: Sequence[Position]) -> None:
        if len(positions) < 2:
            raise ValueError(f"route needs at least 2 positions, got {len(positions)}")
        self.positions = positions
        self._distances_km = [0.0, *accumulate(abs(compute_offset(*segment)) for segment in pairwise(positions))]
        self.length_km = self._distances_km[-1]

    def interpolate_position(self, fraction: float) -> Position:
        distance_km = min(fraction, 1) * self.length_km
        index = max(1, bisect_left(self._distances_km, distance_km))
        start, end = self.positions[index - 1], self.positions[index]
        segment_km = self._distances_km[index] - self._distances_km[index - 1]
        weight = (distance_km - self._distances_km[index - 1]) / segment_km if segment_km else 0
        return start[0] + (end[0] - start[0]) * weight, start[1] + (end[1] - start[1]) * weight


def generate_route(random: Random, origin: Position, km: float | None, destination: Position | None) -> Route:
    """Generate a winding route of about `km`, which ends at `destination` when one is given."""
    if destination is None:
        if km is None:
            raise ValueError("drive needs km, to or route")
        direction = cmath.rect(1, random.uniform(0, math.tau))
        offsets = [offset * direction for offset in _generate_offsets(random, km, arc_radians=0)]
        return Route([apply_offset(origin, offset) for offset in offsets])

    target = compute_offset(origin, destination)
    km = abs(target) * DETOUR_FACTOR if km is None else km
    if km <= 0 or km < abs(target):
        raise ValueError(f"km must be positive and at least the straight distance {abs(target):.2f}, got {km}")
    # A linear approximation of the arc angle at which a curve of length km has the chord `target`.
    arc_radians = math.tau * max(0, 1 - abs(target) * DETOUR_FACTOR / km)
    offsets = _generate_offsets(random, km, arc_radians)
    rotation = cmath.rect(1, cmath.phase(target) - cmath.phase(offsets[-1]))
    residual_per_segment = (target - offsets[-1] * rotation) / (len(offsets) - 1)
    fitted_offsets = (offset * rotation + residual_per_segment * index for index, offset in enumerate(offsets))
    return Route([apply_offset(origin, offset) for offset in fitted_offsets])


def _generate_offsets(random: Random, km: float, arc_radians: float) -> list[complex]:
    segment_count = min(MAX_SEGMENT_COUNT, max(MIN_SEGMENT_COUNT, round(km / SEGMENT_KM)))
    offsets = [0j]
    road_heading = bend = 0.0
    for index in range(segment_count):
        if random.random() < JUNCTION_PROBABILITY:
            road_heading = random.uniform(-1.1, 1.1)
        bend = 0.85 * bend + random.gauss(0, 0.1)
        heading = road_heading + bend + arc_radians * index / segment_count
        offsets.append(offsets[-1] + cmath.rect(km / segment_count, heading))
    return offsets
