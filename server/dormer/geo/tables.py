"""Access to the CSV files that `python -m scripts.geodata` builds."""

import csv
from collections.abc import Iterator
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_table(file_name: str) -> Iterator[dict[str, str]]:
    with (DATA_DIRECTORY / file_name).open(newline="", encoding="utf-8") as table_file:
        yield from csv.DictReader(table_file)
