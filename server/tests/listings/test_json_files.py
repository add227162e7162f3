import json

import pytest

from dormer.listings.enums import Feature, PropertyStatus, PropertyType
from dormer.listings.feed import FeedError, NextPageNotice, RejectedRow

LISTING = {
    "ListingKey": "K1",
    "StandardStatus": "Active",
    "PropertyType": "Residential",
    "PropertySubType": "SingleFamilyResidence",
    "StreetNumber": "2140",
    "StreetDirPrefix": "N",
    "StreetName": "Seminary",
    "StreetSuffix": "Ave",
    "City": "CHICAGO",
    "StateOrProvince": "IL",
    "PostalCode": "60614",
    "ListPrice": 450000.0,
}
RESPONSE = json.dumps({"value": [LISTING]})


@pytest.fixture
def read_json(read_rows):
    return lambda text: read_rows(text, "listings.json")


@pytest.fixture
def read_listing(read_json):
    def read(**changes):
        (row,) = read_json(json.dumps({"value": [LISTING | changes]}))
        return row

    return read


def test_street_parts_become_one_address(read_listing):
    record = read_listing(UnitNumber="2B")

    assert (record.address, record.city) == ("2140 N Seminary Ave #2B", "Chicago")


@pytest.mark.parametrize("text", [json.dumps([LISTING]), "\ufeff" + RESPONSE])
def test_bare_array_and_byte_order_mark_give_the_same_listing(read_json, text):
    assert read_json(text) == read_json(RESPONSE)


def test_next_link_marks_the_file_as_one_page(read_json):
    text = json.dumps({"value": [LISTING], "@odata.nextLink": "https://mls.example/?page=2"})

    assert read_json(text)[-1] == NextPageNotice()


@pytest.mark.parametrize("text", ["", RESPONSE[:-10], "<html>", b'{"value": ["\xff"]}'])
def test_invalid_json_is_refused(read_json, text):
    with pytest.raises(FeedError, match="invalid JSON"):
        read_json(text)


def test_local_codes_resolve(read_listing):
    record = read_listing(
        StandardStatus="A", PropertySubType="TWNHS", City="CHI", StateOrProvince=None
    )

    assert (record.status, record.type) == (PropertyStatus.ACTIVE, PropertyType.TOWNHOUSE)
    assert (record.city, record.state) == ("Chicago", "IL")


def test_lease_is_rejected(read_listing):
    assert "is not a home for sale" in read_listing(PropertyType="Residential Lease").reason


def test_partial_baths_are_not_counted_twice(read_listing):
    record = read_listing(
        BathroomsFull=2, BathroomsHalf=1, BathroomsPartial=1, BathroomsTotalInteger=3
    )

    assert record.baths == 2.5


def test_areas_convert_to_square_feet(read_listing):
    record = read_listing(LivingArea=100, LivingAreaUnits="Square Meters", LotSizeAcres=1.125)

    assert (record.sqft, record.lot_sqft) == (1076, 49_005)


def test_association_fees_add_up_to_a_monthly_amount(read_listing):
    record = read_listing(
        AssociationFee=300,
        AssociationFeeFrequency="Quarterly",
        AssociationFee2=240,
        AssociationFee2Frequency="Annually",
    )

    assert record.hoa_monthly == 120


def test_lookups_and_flags_become_features(read_listing):
    record = read_listing(
        Cooling=["Central Air"], FireplacesTotal=1, Basement=["None"], PoolFeatures=["Community"]
    )

    assert record.features == [Feature.CENTRAL_AIR, Feature.FIREPLACE]


def test_photos_are_public_and_in_order(read_listing):
    record = read_listing(
        Media=[
            {"MediaURL": "https://mls.example/b.jpg", "Order": "10"},
            {"MediaURL": "https://mls.example/a.jpg", "Order": "2"},
            {"MediaURL": "https://mls.example/safe.jpg", "Order": 0, "Permission": ["Agent Only"]},
            {"MediaURL": "https://mls.example/deed.pdf", "Order": 1, "MediaCategory": "Document"},
        ]
    )

    assert record.photos == ["https://mls.example/a.jpg", "https://mls.example/b.jpg"]


def test_private_fields_are_dropped(read_listing):
    assert read_listing(PrivateRemarks="Lockbox 1234", OwnerName="Pat Doe") == read_listing()


def test_withheld_display_consent_hides_the_listing(read_listing):
    assert read_listing(InternetEntireListingDisplayYN=False).status is PropertyStatus.HIDDEN


def test_withheld_address_consent_is_read(read_listing):
    assert read_listing(InternetAddressDisplayYN=False).is_address_withheld


def test_characters_that_postgresql_refuses_are_removed(read_listing):
    assert read_listing(PublicRemarks="Sunny\0 <b>deck</b>").description == "Sunny <b>deck</b>"


def test_withheld_address_is_never_turned_into_an_id(read_listing):
    row = read_listing(ListingKey=None, InternetAddressDisplayYN=False)

    assert isinstance(row, RejectedRow)
