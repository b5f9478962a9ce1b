"""Limits the samples of a long session to what a chart can draw."""

from collections.abc import Sequence
from math import ceil

from joulebook.logbook.series import ChargeSample

MAX_SAMPLE_COUNT = 600


def thin_samples(samples: Sequence[ChargeSample]) -> Sequence[ChargeSample]:
    """Keep each bucket's lowest and highest power, so that pauses and peaks stay, and both ends of each gap."""
    if len(samples) <= MAX_SAMPLE_COUNT:
        return samples

    def get_power_kw(index: int) -> float:
        return samples[index].power_kw or 0

    indexes = range(len(samples))
    kept_indexes = {indexes[0], indexes[-1]}
    bucket_size = ceil(len(samples) / (MAX_SAMPLE_COUNT // 2))
    for start_index in indexes[::bucket_size]:
        bucket = indexes[start_index : start_index + bucket_size]
        kept_indexes.update((min(bucket, key=get_power_kw), max(reversed(bucket), key=get_power_kw)))
    for index in indexes[1:]:
        if samples[index].is_after_gap:
            kept_indexes.update((index - 1, index))
    return [samples[index] for index in sorted(kept_indexes)]
