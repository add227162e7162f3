"""`python -m training`: trains the lifestyle model and replaces the bundled files."""

import argparse
import gc
import logging
import multiprocessing
from concurrent.futures import ProcessPoolExecutor
from pathlib import Path
from random import Random

import torch

from dormer.fit.onnx_scorer import MODEL_DIRECTORY
from training.carriers import load_carriers
from training.concepts import Side, load_catalog
from training.corrections import train_corrections
from training.embeddings import QuantizedEmbeddings, TrainableEmbeddings
from training.examples import ExampleGenerator
from training.graph import export_model
from training.guard import train_guard
from training.network import Network
from training.optimization import configure_process, train_network
from training.shared_vectors import write_shared_vectors
from training.vocabulary import load_vocabulary

logger = logging.getLogger(__name__)

# Descriptions have fewer phrases to learn.
STEP_SHARES = {Side.NOTE: 1.0, Side.LISTING: 0.7}
# The second stage of the notes' network, as a share of its first.
CORRECTION_STEP_SHARE = 0.25


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m training", description=__doc__)
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument("--steps", type=int, default=11000, help="for the notes' network")
    parser.add_argument("--guard-steps", type=int, default=12000)
    parser.add_argument("--output-directory", type=Path, default=MODEL_DIRECTORY)
    return parser.parse_args()


def train_side(side: Side, seed: int, step_count: int) -> Network:
    """Return the trained network of side, ready for export."""
    torch.manual_seed(seed)
    catalog, vocabulary = load_catalog(), load_vocabulary()
    embeddings = TrainableEmbeddings(vocabulary)
    network = Network(embeddings)
    generator = ExampleGenerator(side, catalog, load_carriers(), Random(f"{side} {seed}"))
    train_network(network, generator, vocabulary.words, step_count)
    if side is Side.NOTE:
        train_corrections(network, seed, round(step_count * CORRECTION_STEP_SHARE))
    network.embeddings = QuantizedEmbeddings(embeddings)
    network.eval().requires_grad_(False)
    return network


def main() -> None:
    arguments = parse_arguments()
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s")
    configure_process()
    catalog, vocabulary = load_catalog(), load_vocabulary()
    phrase_count = len({phrase for group in catalog.groups for phrase in group.phrases})
    logger.info("%d phrases, %d words", phrase_count, len(vocabulary.words))

    # The garbage collector would otherwise scan every phrase again and again.
    gc.freeze()
    # A forked process inherits the loaded phrases and the configuration above.
    with ProcessPoolExecutor(len(Side), multiprocessing.get_context("fork")) as executor:
        futures = {
            side: executor.submit(train_side, side, arguments.seed, round(arguments.steps * share))
            for side, share in STEP_SHARES.items()
        }
        # Starts when the listings' network is done.
        guard_future = executor.submit(train_guard, arguments.seed, arguments.guard_steps)
        networks = {side: future.result() for side, future in futures.items()}
    export_model(networks, guard_future.result(), catalog, vocabulary, arguments.output_directory)
    write_shared_vectors(arguments.output_directory)
    logger.info("Wrote the model to %s", arguments.output_directory)


if __name__ == "__main__":
    main()
