"""Reads a row's public photos, from RESO `Media` objects or a list of URLs."""

import re

from dormer.listings.files.aliases import normalize_term
from dormer.listings.files.row import SourceRow
from dormer.listings.files.values import clean_text

MAX_PHOTO_COUNT = 60
PHOTO_URL_PATTERN = re.compile(r"https?://\S{1,2000}", re.IGNORECASE)
# Commas also occur inside image URLs, so only one before a scheme separates two of them.
URL_SEPARATOR_PATTERN = re.compile(r"[\s,;|]+(?=https?://)", re.IGNORECASE)
PRIVATE_PERMISSIONS = ("private", "agentonly", "officeonly", "firmonly")
PHOTO_CATEGORIES = {"photo", "image"}


def parse_photos(row: SourceRow) -> list[str]:
    value = row.cells.get("Media")
    if value is None:
        return []
    if isinstance(value, str) and not value.startswith("["):
        urls = URL_SEPARATOR_PATTERN.split(value)
    else:
        items = [
            item if isinstance(item, dict) else {"MediaURL": item} for item in row.get_list("Media")
        ]
        photos = sorted(filter(is_public_photo, items), key=get_photo_order)
        urls = [clean_text(photo.get("MediaURL")) for photo in photos]
    return list(dict.fromkeys(filter(PHOTO_URL_PATTERN.fullmatch, urls)))[:MAX_PHOTO_COUNT]


def is_public_photo(item: dict[str, object]) -> bool:
    category = normalize_term(str(item.get("MediaCategory") or "photo"))
    permissions = normalize_term(str(item.get("Permission") or ""))
    return category in PHOTO_CATEGORIES and not any(
        permission in permissions for permission in PRIVATE_PERMISSIONS
    )


def get_photo_order(item: dict[str, object]) -> tuple[bool, float]:
    order = str(item.get("Order"))
    is_preferred = item.get("PreferredPhotoYN") is True
    return not is_preferred, float(order) if order.isdecimal() else float("inf")
