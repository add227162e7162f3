"""`python -m training.evaluation`: prints the bundled model's quality on each split."""

from dormer.fit.onnx_scorer import OnnxFitScorer
from training.evaluation.metrics import SPLITS, measure_quality

if __name__ == "__main__":
    scorer = OnnxFitScorer()
    for split in SPLITS:
        quality = measure_quality(scorer, split)
        print(f"{split}: nDCG@5 {quality.ndcg:.3f}, pairwise {quality.pairwise_accuracy:.3f}")
