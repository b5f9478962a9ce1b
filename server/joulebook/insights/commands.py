from collections.abc import Sequence
from pathlib import Path

import click
from flask.cli import AppGroup
from sqlalchemy.dialects.postgresql import insert

from joulebook.database import db
from joulebook.insights.energy_mix import GenerationMix
from joulebook.insights.energy_mix_csv import EnergyMixFileError, parse_energy_mix_csv
from joulebook.insights.models import EnergyMix

MAX_FILE_BYTES = 5_000_000

energy_mix_commands = AppGroup("energy-mix", help="Manage the electricity generation mix.")


@energy_mix_commands.command("import")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--credit", help="The data's source, which the app shows beside the figures.")
def import_energy_mix(file: Path, credit: str | None) -> None:
    """Load monthly figures from a CSV FILE. With any invalid row, nothing is imported."""
    if file.stat().st_size > MAX_FILE_BYTES:
        raise click.ClickException(f"FILE must be at most {MAX_FILE_BYTES} bytes, got {file.stat().st_size}")
    try:
        mixes = parse_energy_mix_csv(file.read_text(encoding="utf-8-sig"), credit)
    except UnicodeDecodeError:
        raise click.ClickException("FILE is not UTF-8; save it as CSV UTF-8. Nothing was imported.") from None
    except EnergyMixFileError as error:
        raise click.ClickException(f"{error}\nNothing was imported.") from None
    _save_mixes(mixes)
    click.echo(f"Imported rows: {len(mixes)}")


def _save_mixes(mixes: Sequence[GenerationMix]) -> None:
    statement = insert(EnergyMix)
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[EnergyMix.zone, EnergyMix.first_day],
            set_={"source_shares": statement.excluded.source_shares, "credit": statement.excluded.credit},
        ),
        [
            {"zone": mix.zone, "first_day": mix.first_day, "source_shares": mix.source_shares, "credit": mix.credit}
            for mix in mixes
        ],
    )
    db.session.commit()
