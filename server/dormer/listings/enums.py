from enum import StrEnum


class PropertyType(StrEnum):
    HOUSE = "house"
    CONDO = "condo"
    TOWNHOUSE = "townhouse"
    MULTI_FAMILY = "multiFamily"
    MANUFACTURED = "manufactured"
    LAND = "land"


class PropertyStatus(StrEnum):
    ACTIVE = "active"
    PENDING = "pending"
    SOLD = "sold"
    OFF_MARKET = "offMarket"
    HIDDEN = "hidden"


ON_MARKET_STATUSES = (PropertyStatus.ACTIVE, PropertyStatus.PENDING)


class Feature(StrEnum):
    # A member's position is its bit in stored masks, so new members go last.
    GARAGE = "garage"
    YARD = "yard"
    POOL = "pool"
    FIREPLACE = "fireplace"
    CENTRAL_AIR = "centralAir"
    BASEMENT = "basement"
    OUTDOOR_SPACE = "outdoorSpace"
    IN_UNIT_LAUNDRY = "inUnitLaundry"
    HARDWOOD_FLOORS = "hardwoodFloors"
    SINGLE_STORY = "singleStory"
    ELEVATOR = "elevator"
    WATERFRONT = "waterfront"
    VIEW = "view"
    PETS_ALLOWED = "petsAllowed"
    ACCESSIBLE = "accessible"
    EV_CHARGING = "evCharging"
    SOLAR = "solar"
    HOME_OFFICE = "homeOffice"
    PORCH = "porch"
    FENCED_YARD = "fencedYard"
    UPDATED_KITCHEN = "updatedKitchen"
    OPEN_FLOOR_PLAN = "openFloorPlan"
    WALK_IN_CLOSET = "walkInCloset"
    HOT_TUB = "hotTub"


class PriceEventKind(StrEnum):
    LISTED = "listed"
    PRICE_CHANGE = "priceChange"
    SOLD = "sold"


class ReportReason(StrEnum):
    WRONG_PRICE = "wrongPrice"
    SOLD = "sold"
    WRONG_PHOTOS = "wrongPhotos"
    WRONG_LOCATION = "wrongLocation"
    OTHER = "other"


class SuspicionReason(StrEnum):
    PRICE_OUTLIER = "priceOutlier"
    DUPLICATE_ADDRESS = "duplicateAddress"
    OUTSIDE_ZIP = "outsideZip"


class ModerationAction(StrEnum):
    HIDE = "hide"
    CLEAR = "clear"
    RESTORE = "restore"
