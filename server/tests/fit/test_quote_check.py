from dormer.fit.quote_check import WINDOW_RADIUS, QuoteCheck

STEMS = ["other", "train", "station", "subway"]
OTHER, TRAIN, STATION, SUBWAY = range(len(STEMS))
CHECK = QuoteCheck({"transit": ["train station", "subway"]}, STEMS)


def test_a_single_keyword_confirms_the_quote():
    assert CHECK.has_keywords("transit", [OTHER, SUBWAY], focus_index=1)


def test_a_pair_of_keywords_may_have_a_word_between_them():
    assert CHECK.has_keywords("transit", [TRAIN, OTHER, STATION], focus_index=2)


def test_half_of_a_pair_does_not_confirm_the_quote():
    assert not CHECK.has_keywords("transit", [OTHER, STATION], focus_index=1)


def test_a_keyword_outside_the_window_does_not_confirm_the_quote():
    token_ids = [*[OTHER] * (WINDOW_RADIUS + 1), SUBWAY]

    assert not CHECK.has_keywords("transit", token_ids, focus_index=0)
