import time
from collections.abc import Callable

POLL_INTERVAL_SECONDS = 0.05


def wait_until(is_done: Callable[[], object], description: str, timeout_seconds: float = 120) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not is_done():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Timed out after {timeout_seconds} s waiting for {description}")
        time.sleep(POLL_INTERVAL_SECONDS)
