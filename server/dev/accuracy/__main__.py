"""`npm run accuracy`: prints a Markdown table, and fails when a model misses a target."""

from concurrent.futures import ProcessPoolExecutor
from functools import partial

import click

from dev.accuracy.comparison import MatchCounts
from dev.accuracy.measurement import Accuracy, measure_accuracy
from dev.fakes import FakeClock
from dev.scratch_app import create_scratch_app
from dev.simulator import DEFAULT_START_AT, PROFILES, Model

COLUMNS = (
    "Model",
    "Trips found",
    "Sessions found",
    "Distance error",
    "Cost error",
    "Health error, last day",
    "Health error, worst day",
    "Capacity within margin",
)


def measure_in_scratch_database(model: Model, seed: int, day_count: int) -> Accuracy:
    clock = FakeClock(DEFAULT_START_AT)
    with create_scratch_app(clock):
        return measure_accuracy(model, day_count, seed, clock)


def format_matches(counts: MatchCounts) -> str:
    logged_suffix = "" if counts.is_exact else f" ({counts.logged_count} logged)"
    return f"{counts.found_count} of {counts.true_count}{logged_suffix}"


def format_cells(model: Model, accuracy: Accuracy) -> tuple[str, ...]:
    health_errors = accuracy.health_errors_points
    return (
        model,
        format_matches(accuracy.trips),
        format_matches(accuracy.sessions),
        f"{accuracy.distance_error_pct:+.3f}%",
        f"{accuracy.cost_error_pct:+.3f}%",
        f"{health_errors[-1]:.2f}" if health_errors else "none",
        f"{max(health_errors):.2f}" if health_errors else "none",
        f"{accuracy.covered_estimate_count} of {accuracy.estimate_count}",
    )


@click.command()
@click.option("--days", "day_count", type=click.IntRange(min=14), default=365, show_default=True)
@click.option("--seed", default=1, show_default=True, help="The first model's seed. Each further model adds 1.")
@click.option("--jobs", "job_count", type=click.IntRange(min=1), default=2, show_default=True)
def report_accuracy(day_count: int, seed: int, job_count: int) -> None:
    seeds = range(seed, seed + len(PROFILES))
    with ProcessPoolExecutor(job_count) as executor:
        accuracies = list(executor.map(partial(measure_in_scratch_database, day_count=day_count), PROFILES, seeds))
    results = dict(zip(PROFILES, accuracies, strict=True))
    for cells in (COLUMNS, ("---",) * len(COLUMNS), *(format_cells(*result) for result in results.items())):
        click.echo(f"| {' | '.join(cells)} |")
    missed_targets = [f"{name} ({model})" for model, result in results.items() for name in result.list_missed_targets()]
    if missed_targets:
        raise click.ClickException(f"Missed targets: {', '.join(missed_targets)}")


if __name__ == "__main__":
    report_accuracy(prog_name="npm run accuracy --")
