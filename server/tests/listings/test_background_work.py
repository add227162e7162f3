import os
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from dormer.core.database import db
from dormer.core.services import get_services
from dormer.fit.fallback import FallbackFitScorer
from dormer.fit.scorer import NEUTRAL_VECTOR
from dormer.listings import tasks
from dormer.listings.files.file_feed import DirectoryListingFeed
from dormer.listings.models import ImportedBatch, ListingChange, ZipStatistics
from tests.fit.fake_scorer import FailingFitScorer
from tests.listings.factories import ListingRecordFactory, PropertyFactory
from tests.listings.queries import get_listing, get_statuses


def format_feed(source_ids):
    return "id,price,zip\n" + "".join(f"{source_id},400000,60614\n" for source_id in source_ids)


@pytest.fixture
def add_file(write_file, tmp_path, replace_services):
    """Put a file in the polled directory, older than the upload delay and in call order."""
    replace_services(listing_feed=DirectoryListingFeed(tmp_path))
    modification_times = iter(range(1, 100))

    def add(text, name):
        modified_at = next(modification_times)
        os.utime(write_file(text, name), (modified_at, modified_at))

    return add


def test_polled_file_is_imported_once(add_file):
    add_file(format_feed("A"), "monday.csv")

    tasks.poll_listing_feed.delay()
    tasks.poll_listing_feed.delay()

    assert db.session.scalars(select(ImportedBatch.outcome)).one().startswith("1 created")


def test_file_that_is_still_uploading_waits(add_file, write_file):
    write_file(format_feed("A"), "monday.csv")

    tasks.poll_listing_feed.delay()

    assert get_statuses() == {}


def test_refused_file_does_not_block_the_next(add_file):
    add_file(format_feed("A") + '"unclosed', "monday.csv")
    add_file(format_feed("B"), "tuesday.csv")

    tasks.poll_listing_feed.delay()

    assert get_statuses() == {"B": "active"}


def test_complete_file_retires_within_its_subdirectory(add_file):
    add_file(format_feed("Z"), "other.csv")
    add_file(format_feed("ABCD"), "mls/monday.csv")
    add_file(format_feed("ABC"), "mls/tuesday.complete.csv")

    tasks.poll_listing_feed.delay()

    assert get_statuses() == dict.fromkeys("ZABC", "active") | {"D": "offMarket"}


def test_pending_listing_is_encoded_by_the_periodic_task(app):
    PropertyFactory(source_id="A", fit_vector=None, fit_spans=None, fit_model_version=None)

    tasks.process_pending_listings.delay()

    assert get_listing("A").fit_vector is not None


def test_encoding_of_another_model_is_replaced_and_matched_again(app):
    listing = PropertyFactory(source_id="A", fit_model_version="older")

    tasks.refresh_outdated_encodings.delay()

    assert get_listing("A").fit_model_version == get_services().fit_scorer.model_version
    assert db.session.scalars(select(ListingChange.property_id)).all() == [listing.id]


def test_import_completes_with_neutral_vectors_when_the_model_fails(import_rows, replace_services):
    replace_services(fit_scorer=FallbackFitScorer(FailingFitScorer(), ThreadPoolExecutor(1)))

    import_rows(ListingRecordFactory(source_id="A", description="A private pool."))

    assert get_listing("A").fit_vector == NEUTRAL_VECTOR


def test_review_waits_until_changed_listings_are_matched(app):
    db.session.add(ZipStatistics(zip="60614", is_stale=True))
    db.session.add(ListingChange(property_id=PropertyFactory().id))
    db.session.commit()

    tasks.process_pending_listings.delay()

    assert db.session.scalar(select(ZipStatistics.is_stale))
