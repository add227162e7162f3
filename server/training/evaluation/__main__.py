"""`python -m training.evaluation [FILE...]`: prints the bundled model's measured quality."""

import argparse
from pathlib import Path

from dormer.fit.onnx_scorer import OnnxFitScorer
from training.evaluation.cases import SPLITS, load_cases, load_split
from training.evaluation.fair_housing import FAIR_HOUSING_SPLITS, count_outcomes
from training.evaluation.metrics import measure_quality


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m training.evaluation", description=__doc__)
    parser.add_argument("paths", nargs="*", type=Path, help="default: the project's own sets")
    paths = parser.parse_args().paths
    cases_by_name = {path.name: load_cases(path) for path in paths}
    scorer = OnnxFitScorer()
    for name, cases in (cases_by_name or {split: load_split(split) for split in SPLITS}).items():
        quality = measure_quality(scorer, cases)
        print(f"{name}: nDCG@5 {quality.ndcg:.3f}, pairwise {quality.pairwise_accuracy:.3f}")
    if not paths:
        for split in FAIR_HOUSING_SPLITS:
            for kind, counts in count_outcomes(scorer, split).items():
                print(f"{split} {kind}: {dict(counts)}")


if __name__ == "__main__":
    main()
