import pytest

from dormer.core.database import db
from dormer.listings.feed import ListingBatch
from dormer.listings.files.file_feed import read_file_rows
from dormer.listings.importer import import_batch
from dormer.listings.tasks import process_imported_listings


@pytest.fixture
def import_rows(app):
    """Import rows as one batch, then encode, review and match them."""

    def run_import(*rows, feed_name="default", is_complete=False, **options):
        batch = ListingBatch(feed_name, "key", lambda: rows, is_complete)
        result = import_batch(batch, lambda rejection: None, **options)
        process_imported_listings()
        db.session.expire_all()
        return result

    return run_import


@pytest.fixture
def write_file(tmp_path):
    def write(text, name="listings.csv"):
        path = tmp_path / name
        path.parent.mkdir(exist_ok=True)
        path.write_bytes(text if isinstance(text, bytes) else text.encode())
        return path

    return write


@pytest.fixture
def read_rows(write_file):
    return lambda text, name="listings.csv": list(read_file_rows(write_file(text, name)))


@pytest.fixture
def run_command(app):
    def run(*arguments):
        result = app.test_cli_runner().invoke(args=["listings", *map(str, arguments)])
        db.session.rollback()
        return result

    return run
