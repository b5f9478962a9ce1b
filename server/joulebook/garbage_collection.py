import gc

ALLOCATION_THRESHOLD = 20_000


def tune_garbage_collection() -> None:
    """Call this when a process has loaded its modules and data."""
    # Otherwise each full collection traverses all of them, and stalls a request or a batch.
    gc.freeze()
    # A response or a batch allocates thousands of containers. The default of 700 would collect many times in each.
    gc.set_threshold(ALLOCATION_THRESHOLD)
