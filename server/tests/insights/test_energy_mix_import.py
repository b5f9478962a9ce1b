import pytest
from sqlalchemy import select

from joulebook.database import db
from joulebook.insights.energy_mix import load_yearly_mixes
from joulebook.insights.models import EnergyMix

HEADER = "month,zone,coal,gas,oil,nuclear,hydro,wind,solar,other"
ROW = "2026-08,DE,10,15.5,1,0,4,30,34.5,5"
EXPECTED_SHARES = {"coal": 10, "gas": 15.5, "oil": 1, "nuclear": 0, "hydro": 4, "wind": 30, "solar": 34.5, "other": 5}


@pytest.fixture
def import_text(app, tmp_path):
    def run_import(text, encoding="utf-8"):
        path = tmp_path / "mix.csv"
        path.write_bytes(text.encode(encoding))
        return app.test_cli_runner().invoke(args=["energy-mix", "import", str(path)])

    return run_import


def list_imported_shares():
    return db.session.scalars(select(EnergyMix.source_shares)).all()


@pytest.mark.parametrize(
    "text",
    [
        f"{HEADER}\n{ROW}\n",
        f"\ufeff{HEADER}\r\n\r\n{ROW}\r\n,,,,,,,,,\r\n",
        f"{HEADER}\n{ROW}".replace(",", ";").replace(".", ","),
        f'{HEADER.upper()}\n2026-08-01, de ,10%,"15,5",1,0,4,30,"34,5 %",5',
    ],
    ids=["plain", "bom_and_blank_rows", "semicolons_and_decimal_commas", "spreadsheet_formatting"],
)
def test_csv_dialects_give_same_figures(import_text, text):
    import_text(text)

    assert list_imported_shares() == [EXPECTED_SHARES]


@pytest.mark.parametrize(
    ("invalid_row", "expected_message"),
    [
        (ROW.replace("2026-08", "2026-13"), "line 3: month must be YYYY-MM, got '2026-13'"),
        (ROW.replace("DE", "Germany"), "line 3: zone must be"),
        (ROW.replace("15.5", "n/a"), "line 3: gas must be a percentage"),
        (ROW.replace("15.5", "55.5"), "line 3: shares must add up to 100, got 140"),
        (ROW.replace("15.5", "15,5"), "line 3: expected 10 fields, got 11"),
        (ROW.replace("15.5", "15"), "line 3: an earlier row has different shares for DE in 2026-08"),
    ],
)
def test_invalid_row_is_named_and_nothing_is_imported(import_text, invalid_row, expected_message):
    result = import_text(f"{HEADER}\n{ROW}\n{invalid_row}\n")

    assert (result.exit_code, list_imported_shares()) == (1, [])
    assert expected_message in result.output


def test_missing_column_is_named(import_text):
    assert "columns once: solar" in import_text(f"{HEADER.replace('solar', 'sun')}\n{ROW}").output


def test_other_encoding_is_refused_with_remedy(import_text):
    assert "save it as CSV UTF-8" in import_text(f"{HEADER}\n{ROW}", encoding="utf-16").output


def test_second_import_replaces_month(import_text):
    import_text(f"{HEADER}\n2026-08,DE,100,0,0,0,0,0,0,0")

    import_text(f"{HEADER}\n{ROW}")

    assert list_imported_shares() == [EXPECTED_SHARES]


def test_bundled_yearly_shares_add_up_to_100():
    assert {sum(mix.source_shares.values()) for mix in load_yearly_mixes().values()} == {100}
