"""Pairs recomputed trips or sessions with their stored rows by time overlap, so that ids and edits survive."""

from collections.abc import Sequence
from typing import NamedTuple

from joulebook.logbook.signals import UnixTime

# Stored times are rounded to microseconds.
TIME_TOLERANCE_SECONDS = 1e-5


class Span(NamedTuple):
    start_at: UnixTime
    end_at: UnixTime


class Match(NamedTuple):
    """Indexes into the stored spans."""

    # The row that the new span replaces.
    kept_index: int | None
    # Every row that it overlaps, best pair first. Two or more mean a merge; one without kept_index, a split.
    overlapping_indexes: list[int]


def match_spans(
    new_spans: Sequence[Span], stored_spans: Sequence[Span], preferred_indexes: Sequence[int] = ()
) -> list[Match]:
    """Return a Match per new span. A stored span is kept at most once.

    Preferred spans are paired first, then those with the same start, then by decreasing overlap.
    """
    pairs = [
        (stored_index not in preferred_indexes, not _is_same_start(new, stored), -overlap, new_index, stored_index)
        for new_index, new in enumerate(new_spans)
        for stored_index, stored in enumerate(stored_spans)
        if (overlap := _compute_overlap(new, stored)) is not None
    ]
    matches = [Match(None, []) for _ in new_spans]
    kept_indexes = set()
    for *_, new_index, stored_index in sorted(pairs):
        match = matches[new_index]
        match.overlapping_indexes.append(stored_index)
        if match.kept_index is None and stored_index not in kept_indexes:
            matches[new_index] = match._replace(kept_index=stored_index)
            kept_indexes.add(stored_index)
    return matches


def _is_same_start(new_span: Span, stored_span: Span) -> bool:
    return abs(new_span.start_at - stored_span.start_at) < TIME_TOLERANCE_SECONDS


def _compute_overlap(new_span: Span, stored_span: Span) -> float | None:
    """Return None for spans that are apart, or that only touch while both have a duration."""
    overlap = min(new_span.end_at, stored_span.end_at) - max(new_span.start_at, stored_span.start_at)
    has_instant = any(span.end_at - span.start_at < TIME_TOLERANCE_SECONDS for span in (new_span, stored_span))
    return max(overlap, 0) if overlap > (-TIME_TOLERANCE_SECONDS if has_instant else TIME_TOLERANCE_SECONDS) else None
