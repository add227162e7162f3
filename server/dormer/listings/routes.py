from http import HTTPStatus

from dormer.accounts.guards import get_current_user, require_buyer, require_user
from dormer.core.routing import Router
from dormer.listings import areas, reports, service
from dormer.listings.schemas import (
    ListingAreaPage,
    PropertyDetail,
    PropertyPath,
    ReportDetail,
    ReportRequest,
)

router = Router()


@router.get("/properties/<propertyId>", guard=require_user)
def get_property(path: PropertyPath) -> PropertyDetail:
    """Get a listing. Only operators see the photos and text of a hidden one."""
    return service.get_property_detail(path.property_id, get_current_user())


@router.post("/properties/<propertyId>/reports", guard=require_buyer, status=HTTPStatus.CREATED)
def report_property(path: PropertyPath, body: ReportRequest) -> ReportDetail:
    """Report an inaccuracy. Open reports from three buyers flag the listing for everyone."""
    return reports.report_property(path.property_id, get_current_user().id, body)


@router.get("/listing-areas", guard=require_user)
def list_listing_areas() -> ListingAreaPage:
    """List the cities with the most active listings."""
    return ListingAreaPage(items=areas.list_listing_areas())
