"""`flask listings`"""

import json
from dataclasses import asdict
from functools import partial
from pathlib import Path

import click
from flask.cli import AppGroup
from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python

from dormer.core.cli import require_database
from dormer.core.database import db
from dormer.core.services import get_now
from dormer.geo import is_geo_verified
from dormer.listings.feed import FeedError, ListingBatch, ListingRecord, RejectedRow
from dormer.listings.files.file_feed import DEFAULT_FEED_NAME, prepare_file_rows, read_file_rows
from dormer.listings.importer import RowFilter, import_batch
from dormer.listings.tasks import process_imported_listings

# Three parsers keep up with the process that reads the file and feeds PostgreSQL.
PARSER_PROCESS_COUNT = 3

commands = AppGroup("listings", help="Import and check listing files.")
file_argument = click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))


def print_rejection(row: RejectedRow) -> None:
    click.echo(f"Rejected {row}", err=True)


@commands.command("import")
@file_argument
@click.option("--feed", default=DEFAULT_FEED_NAME, show_default=True, help="The feed of FILE.")
@click.option("--complete", is_flag=True, help="Retire the feed's listings that FILE lacks.")
@click.option("--confirm-retirement", is_flag=True, help="Retire even more than a quarter.")
def import_file(file: Path, feed: str, complete: bool, confirm_retirement: bool) -> None:
    """Store and encode the listings of FILE, and queue them for matching."""
    require_database()
    read_rows = partial(prepare_file_rows, file, get_now(), PARSER_PROCESS_COUNT)
    batch = ListingBatch(feed, key=file.name, read_rows=read_rows, is_complete=complete)
    try:
        result = import_batch(batch, print_rejection, is_retirement_confirmed=confirm_retirement)
    except FeedError as error:
        raise click.ClickException(
            f"{file.name} was refused and changed nothing: {error}"
        ) from None
    db.session.commit()
    click.echo(f"{file.name}: {result}")
    process_imported_listings()
    if result.retirement_refusal:
        raise click.ClickException(f"Nothing was retired: {result.retirement_refusal}")


@commands.command("check")
@file_argument
def check_file(file: Path) -> None:
    """Print each listing of FILE as one JSON line. Needs no database."""
    try:
        for record in RowFilter(print_rejection).filter_records(read_file_rows(file)):
            click.echo(format_record(record))
    except FeedError as error:
        raise click.ClickException(f"{file.name} would be refused: {error}") from None


def format_record(record: ListingRecord) -> str:
    values = asdict(record, dict_factory=build_camel_case_dict)
    values["geoVerified"] = is_geo_verified(record.zip, record.lat, record.lng)
    return json.dumps(values, default=to_jsonable_python)


def build_camel_case_dict(items: list[tuple[str, object]]) -> dict[str, object]:
    return {to_camel(name): value for name, value in items}
