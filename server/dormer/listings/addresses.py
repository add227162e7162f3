"""Recognizes one home under the different spellings of its street address."""

import hashlib
import re

WORD_PATTERN = re.compile(r"[a-z0-9]+(?:/[0-9]+)?")
UNIT_DESIGNATORS = {"apartment", "apt", "no", "ste", "suite", "unit"}
# From USPS Publication 28, for the words that feeds spell both ways.
ABBREVIATIONS = {
    "av": "ave",
    "avenue": "ave",
    "boulevard": "blvd",
    "circle": "cir",
    "court": "ct",
    "drive": "dr",
    "east": "e",
    "highway": "hwy",
    "lane": "ln",
    "north": "n",
    "northeast": "ne",
    "northwest": "nw",
    "parkway": "pkwy",
    "place": "pl",
    "road": "rd",
    "south": "s",
    "southeast": "se",
    "southwest": "sw",
    "square": "sq",
    "street": "st",
    "terrace": "ter",
    "trail": "trl",
    "west": "w",
}
# A house number, but not the `0` or `000` that feeds give to unaddressed lots.
HOUSE_NUMBER_PATTERN = re.compile(r"0*[1-9]")


def build_address_key(address: str | None, zip_code: str) -> bytes | None:
    """Return a digest of the street, unit and ZIP, or `None` if they identify no single home.

    A digest keeps a withheld address out of the database.
    """
    if not address or not zip_code or not HOUSE_NUMBER_PATTERN.match(address):
        return None
    words = [
        ABBREVIATIONS.get(word, word)
        for word in WORD_PATTERN.findall(address.lower().replace(".", ""))
        if word not in UNIT_DESIGNATORS
    ]
    return hashlib.blake2b(" ".join([*words, zip_code]).encode(), digest_size=16).digest()


def format_address(address: str | None, city: str) -> str:
    """Return the name of a home for a notification."""
    return address or f"A home in {city}"
