"""Names of windows and tires, by their snapshot keys."""

from collections.abc import Sequence

from babel.lists import format_list

from joulebook.wording.quantities import LOCALE

WINDOW_NAMES = {"fd": "front driver", "fp": "front passenger", "rd": "rear driver", "rp": "rear passenger"}
TIRE_NAMES = {"fl": "front left", "fr": "front right", "rl": "rear left", "rr": "rear right"}


def join_phrases(phrases: Sequence[str]) -> str:
    return format_list(phrases, locale=LOCALE)


def format_windows(keys: Sequence[str]) -> str:
    """Return, for example, "the front driver and rear driver windows"."""
    return _format_parts([WINDOW_NAMES[key] for key in keys], "window")


def format_tires(keys: Sequence[str]) -> str:
    """Return, for example, "the rear left tire"."""
    return _format_parts([TIRE_NAMES[key] for key in keys], "tire")


def _format_parts(names: Sequence[str], noun: str) -> str:
    if len(names) == 4:
        return f"all four {noun}s"
    return f"the {join_phrases(names)} {noun}{'' if len(names) == 1 else 's'}"
