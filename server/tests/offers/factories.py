from datetime import date

import factory

from dormer.offers.models import Financing, Offer, OfferState
from tests.deals.factories import DealFactory


class OfferFactory(DealFactory):
    class Meta:
        model = Offer

    state = OfferState.DRAFT
    price = 480_000
    earnest = 5_000
    financing = Financing.CASH
    closing_date = date(2027, 4, 30)
    contingencies = factory.LazyFunction(list)


def build_offer_body(home, **values):
    return {
        "propertyId": str(home.id),
        "price": 480_000,
        "earnest": 5_000,
        "financing": "conventional",
        "closingDate": "2027-04-30",
        "contingencies": ["inspection"],
    } | values
