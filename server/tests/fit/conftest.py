import pytest

from dormer.fit.onnx_scorer import OnnxFitScorer


@pytest.fixture(scope="session")
def scorer():
    return OnnxFitScorer()
