import pytest

from dormer.fit.attributes import ATTRIBUTE_INDEXES
from dormer.fit.scorer import NORMAL_WEIGHT
from tests.fit.attribute_names import ATTRIBUTE_NAMES
from tests.fit.helpers import get_evidence, get_weight

TEMPLATES = [("{}", 1), ("no {}", -1), ("don't want {}", -1)]
# Avoiding these would stand in for avoiding people, so a negation gives no weight.
UNAVOIDABLE_KEYS = {"accessible", "near_school"}
MIN_STATED_EVIDENCE = 60


def test_the_table_names_every_attribute():
    assert list(ATTRIBUTE_NAMES) == list(ATTRIBUTE_INDEXES)


@pytest.mark.parametrize(("template", "sign"), TEMPLATES)
def test_a_note_gives_every_attribute_the_right_sign(scorer, template, sign):
    weights = {
        key: get_weight(scorer, template.format(name), key) for key, name in ATTRIBUTE_NAMES.items()
    }

    signs = {key: (weight > 0) - (weight < 0) for key, weight in weights.items()}
    assert signs == {key: 0 if sign < 0 and key in UNAVOIDABLE_KEYS else sign for key in weights}


@pytest.mark.parametrize(("template", "sign"), TEMPLATES)
def test_a_description_gives_every_attribute_the_right_sign(scorer, template, sign):
    wrong_keys = [
        key
        for key, name in ATTRIBUTE_NAMES.items()
        if sign * get_evidence(scorer, template.format(name), key) < MIN_STATED_EVIDENCE
    ]

    assert wrong_keys == []


@pytest.mark.parametrize(
    ("note", "key", "sign"),
    [
        ("no pool", "private_pool", -1),
        ("no stairs", "single_level", 1),
        ("I can't climb stairs", "single_level", 1),
        ("no carpet", "hard_floors", 1),
        ("not a fixer-upper", "move_in_ready", 1),
        ("no HOA, big yard", "large_yard", 1),
        ("no basement, pool or fireplace", "fireplace", -1),
        ("we can't live without a garage", "garage", 1),
        ("our apartment has no laundry room", "laundry", 1),
        ("my place has no pantry", "pantry", 1),
        ("our house has no stairs and we love it", "single_level", 1),
        ("HOA, no way", "hoa", -1),
        ("carpet, absolutely not", "hard_floors", 1),
        ("Pool? No.", "private_pool", -1),
        ("gas, not wood fireplace", "fireplace", 1),
        ("a garage or it's a no", "garage", 1),
        ("don't want to do any exterior work", "low_maintenance", 1),
        ("under 1000 sq ft", "spacious", -1),
        ("we don't need a basement", "basement", 0),
        ("we don't golf", "golf", 0),
    ],
)
def test_negation_in_a_note_reaches_only_what_it_governs(scorer, note, key, sign):
    weight = get_weight(scorer, note, key)

    assert (weight > 0) - (weight < 0) == sign


def test_an_explicit_refusal_overrides_an_implied_need(scorer):
    assert get_weight(scorer, "We have a dog, but no big yard.", "large_yard") == -NORMAL_WEIGHT
