"""Converts between features and the bit mask that SQL and numpy compare."""

from collections.abc import Iterable

from dormer.listings.enums import Feature

FEATURE_BITS = {feature: 1 << index for index, feature in enumerate(Feature)}


def encode_features(features: Iterable[Feature]) -> int:
    return sum(FEATURE_BITS[feature] for feature in set(features))


def decode_features(mask: int) -> list[Feature]:
    return [feature for feature, bit in FEATURE_BITS.items() if mask & bit]
