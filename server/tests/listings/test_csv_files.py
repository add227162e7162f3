import csv
import io
from datetime import UTC, date, datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dormer.listings.enums import Feature, PropertyStatus
from dormer.listings.feed import FeedError, ListingRecord, RejectedRow
from dormer.listings.files.columns import RESO_NAMES
from dormer.listings.files.records import parse_row
from dormer.listings.files.row import SourceRow
from dormer.listings.files.values import clean_text, parse_amount

ROW = {
    "MLS#": "A1",
    "Status": "Active",
    "Property Type": "Condo/Co-op",
    "Address": "12 Brighton Ave #3",
    "City": "Allston",
    "State": "MA",
    "ZIP": "02134",
    "Price": "450000",
    "Beds": "3",
    "Baths": "2.5",
    "Latitude": "42.3527",
    "Longitude": "-71.1279",
}


def format_csv(*rows, delimiter=","):
    output = io.StringIO()
    writer = csv.DictWriter(output, list(rows[0]), delimiter=delimiter, lineterminator="\n")
    writer.writeheader()
    writer.writerows(rows)
    return output.getvalue()


CLEAN_FILE = format_csv(ROW)
HEADER_LINE, ROW_LINE = CLEAN_FILE.splitlines(keepends=True)


@pytest.fixture
def read_row(read_rows):
    def read(changes):
        (row,) = read_rows(format_csv(ROW | changes))
        return row

    return read


def test_clean_file_gives_its_listing(read_rows):
    assert read_rows(CLEAN_FILE) == [
        ListingRecord(
            source_id="A1",
            type="condo",
            address="12 Brighton Ave #3",
            city="Allston",
            state="MA",
            zip="02134",
            lat=42.3527,
            lng=-71.1279,
            price=450_000,
            beds=3,
            baths=2.5,
            features=[],
            photos=[],
            schools=[],
            price_history=[],
        )
    ]


VARIANTS = {
    "semicolons": format_csv(ROW, delimiter=";"),
    "tabs": format_csv(ROW, delimiter="\t"),
    "upper-case header": HEADER_LINE.upper() + ROW_LINE,
    "byte-order mark": "\ufeff" + CLEAN_FILE,
    "CRLF": CLEAN_FILE.replace("\n", "\r\n"),
    "title rows": "Active listings, by price\nExported on Monday\n\n" + CLEAN_FILE,
    "disclaimer row": HEADER_LINE + '"Per MLS rules, some listings are left out"\n' + ROW_LINE,
    "blank rows": HEADER_LINE + "\n,,,,,,,,,,,\n" + ROW_LINE + "\n",
    "repeated header": CLEAN_FILE + HEADER_LINE,
    "formatted price": format_csv(ROW | {"Price": "$450,000"}),
    "decimal commas": format_csv(ROW | {"Baths": "2,5", "Latitude": "42,3527"}, delimiter=";"),
    "whole numbers as floats": format_csv(ROW | {"Beds": "3.0", "Price": "450000.0"}),
    "ZIP+4": format_csv(ROW | {"ZIP": "02134-1307"}),
    "ZIP without its zero": format_csv(ROW | {"ZIP": "2134"}),
    "ZIP with a thousands separator": format_csv(ROW | {"ZIP": "2,134"}),
    "padded cells": format_csv({name: f" {value} " for name, value in ROW.items()}),
    "full address": format_csv(ROW | {"Address": "12 Brighton Ave, #3, Allston, MA 02134"}),
    "separate unit": format_csv(ROW | {"Address": "12 Brighton Ave", "Unit": "3"}),
    "price per area": format_csv({"$/Square Feet": "310"} | ROW),
    "NUL byte": CLEAN_FILE.replace("Allston", "Alls\0ton"),
    "placeholder": format_csv(ROW | {"Sqft": "N/A"}),
    "private column": format_csv(ROW | {"OwnerPhone": "312-555-0142"}),
}


@pytest.mark.parametrize("variant", VARIANTS)
def test_variant_gives_the_listing_of_the_clean_file(read_rows, variant):
    assert read_rows(VARIANTS[variant]) == read_rows(CLEAN_FILE)


@pytest.mark.parametrize(
    ("column", "value"),
    [
        ("Price", "call us"),
        ("Price", "0"),
        ("Price", "450.000"),
        ("Price", "1e99"),
        ("Beds", "2.5"),
        ("Baths", "2808"),
        ("ZIP", "6061"),
        ("Latitude", "123"),
        ("Status", "Frozen"),
        ("Status", ""),
        ("Property Type", "Parking"),
        ("Property Type", "Castle"),
        ("List Date", "13/02/2027"),
        ("MLS#", "9.91869E+09"),
    ],
)
def test_bad_value_is_rejected_with_line_column_and_value(read_row, column, value):
    assert str(read_row({column: value})).startswith(f"line 2: column {column!r}, value {value!r}")


def test_rows_after_a_bad_one_load(read_rows):
    rows = read_rows(format_csv(ROW | {"Price": "?"}, ROW))

    assert [type(row) for row in rows] == [RejectedRow, ListingRecord]


def test_line_number_counts_the_preamble_and_line_breaks_in_cells(read_rows):
    text = "Title\n" + format_csv(ROW | {"Text": "One\nTwo"}, ROW | {"Text": "", "Price": "?"})

    assert read_rows(text)[1].location == "line 5"


def test_truncated_row_is_rejected_without_an_id(read_rows):
    rejection = read_rows(CLEAN_FILE + "A2,Active,Condo")[1]

    assert rejection == RejectedRow("line 3", "the row has 3 cells and the header has 12")


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        ("", "empty"),
        ("name,age\nAna,31\n", "known header"),
        ("Address,City,ZIP\n1 Elm St,Chicago,60614\n", "no ListPrice column"),
        (CLEAN_FILE + 'A2,"unclosed', "line 3: invalid CSV"),
        (CLEAN_FILE.encode("utf-16"), "not UTF-8"),
    ],
)
def test_unreadable_file_is_refused_with_its_cause(read_rows, content, cause):
    with pytest.raises(FeedError, match=cause):
        read_rows(content)


@pytest.mark.parametrize("status", ["Contingent", "ActiveUnderContract", "PENDING"])
def test_status_under_contract_is_pending(read_row, status):
    assert read_row({"Status": status}).status is PropertyStatus.PENDING


def test_blank_and_zero_facts_are_unknown(read_row):
    record = read_row({"Beds": "", "Baths": "", "Sqft": "0", "Latitude": "0", "Longitude": "0"})

    assert (record.beds, record.baths, record.sqft, record.lat) == (None, None, None, None)


def test_half_baths_add_to_full_baths(read_row):
    assert read_row({"Baths": "", "full_baths": "2.0", "half_baths": "1.0"}).baths == 2.5


@pytest.mark.parametrize("text", ["1070769", "1070769.0", "1,070,769"])
def test_numeric_id_survives_spreadsheet_formatting(read_row, text):
    assert read_row({"MLS#": text}).source_id == "1070769"


def test_row_without_an_id_is_identified_by_its_address(read_row):
    first = read_row({"MLS#": ""})
    second = read_row({"MLS#": "", "Address": "12 Brighton Avenue, Unit 3"})

    assert first.source_id == second.source_id


@pytest.mark.parametrize(
    "text", ["2027-02-03", "2/3/2027", "February-03-2027", "3 Feb 2027", "46421"]
)
def test_date_is_the_same_day_in_every_state(read_row, text):
    assert read_row({"List Date": text}).listed_at == datetime(2027, 2, 3, 12, tzinfo=UTC)


def test_tags_become_features(read_row):
    record = read_row({"raw_tags": '["swimming_pool", "garage_2_or_more", "shopping"]'})

    assert record.features == [Feature.GARAGE, Feature.POOL]


def test_community_pool_is_not_a_private_pool(read_row):
    assert read_row({"raw_tags": "swimming_pool, community_swimming_pool"}).features == []


def test_price_history_leaves_out_rentals(read_row):
    history = """[
        {"date": "2022-07-29", "event": "Sold", "price": 440000},
        {"date": "2020-01-05", "event": "Price change", "price": 2400, "postingIsRental": true}
    ]"""

    (event,) = read_row({"priceHistory": history}).price_history

    assert (event.occurred_on, event.price) == (date(2022, 7, 29), 440_000)


def test_photo_list_keeps_only_web_addresses(read_row):
    record = read_row({"Photos": "https://x.example/w_1,h_2/a.jpg, https://x.example/b.jpg"})
    unsafe = read_row({"Photos": '["/api/v1/me", "file:///etc/passwd", "javascript:alert(1)"]'})

    assert record.photos == ["https://x.example/w_1,h_2/a.jpg", "https://x.example/b.jpg"]
    assert unsafe.photos == []


@given(st.integers(1, 2_000_000_000), st.sampled_from(["{}", "{:,}", "${:,}", "$ {:,}.00"]))
def test_formatted_amount_parses_to_its_value(amount, template):
    assert parse_amount(template.format(amount)) == amount


@given(st.dictionaries(st.sampled_from(sorted(set(RESO_NAMES.values()))), st.text(max_size=12)))
def test_any_text_gives_a_listing_or_a_rejection(changes):
    cells = {"ListingId": "A1", "ListPrice": "1", "PostalCode": "60614"} | changes
    cells = {name: text for name, value in cells.items() if (text := clean_text(value))}

    assert isinstance(parse_row(SourceRow("line 2", cells, {})), ListingRecord | RejectedRow)
