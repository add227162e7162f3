"""`python -m training`: trains the lifestyle model and replaces the bundled files."""

import argparse
import logging
from pathlib import Path
from random import Random

import torch

from dormer.fit.onnx_scorer import MODEL_DIRECTORY
from training.carriers import load_carriers
from training.concepts import Side, load_catalog
from training.examples import ExampleGenerator
from training.graph import export_model
from training.network import Network
from training.optimization import configure_thread, train_network
from training.shared_vectors import write_shared_vectors
from training.vocabulary import build_vocabulary

logger = logging.getLogger(__name__)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m training", description=__doc__)
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument("--steps", type=int, default=5500)
    parser.add_argument("--output-directory", type=Path, default=MODEL_DIRECTORY)
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s")
    configure_thread()
    torch.manual_seed(arguments.seed)

    catalog = load_catalog()
    carriers = load_carriers()
    background = catalog.background
    all_background = background[Side.NOTE] + background[Side.LISTING]
    vocabulary = build_vocabulary(catalog, carriers, all_background)
    detector_count = len(catalog.detectors)
    phrase_count = len({phrase for group in catalog.groups for phrase in group.phrases})
    logger.info(
        "%d phrases, %d words, %d detectors", phrase_count, len(vocabulary.words), detector_count
    )

    generators = {
        side: ExampleGenerator(
            side, catalog, carriers, background[side], Random(f"{side} {arguments.seed}")
        )
        for side in Side
    }
    network = Network(vocabulary, detector_count)
    train_network(network, generators, vocabulary.words, detector_count, arguments.steps)
    export_model(network, catalog, vocabulary, arguments.output_directory)
    write_shared_vectors(arguments.output_directory)
    logger.info("Wrote the model to %s", arguments.output_directory)


if __name__ == "__main__":
    main()
