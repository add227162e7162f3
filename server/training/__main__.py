"""`python -m training`: trains the lifestyle model and replaces the bundled files."""

import argparse
import gc
import logging
import multiprocessing
from concurrent.futures import ProcessPoolExecutor
from pathlib import Path
from random import Random
from typing import cast

import torch

from dormer.fit.onnx_scorer import MODEL_DIRECTORY
from training.associations import fit_associations
from training.carriers import load_carriers
from training.concepts import Side, load_catalog
from training.corrections import correct_listing_network, correct_note_network
from training.embeddings import QuantizedEmbeddings, TrainableEmbeddings
from training.examples import ExampleGenerator
from training.graded_listings import read_descriptions
from training.graded_notes import load_training_notes
from training.graph import export_model
from training.guard import train_guard
from training.listing_encoder import ListingEncoder
from training.network import Network
from training.note_encoder import NoteEncoder
from training.optimization import configure_process, train_network
from training.shared_vectors import write_shared_vectors
from training.vocabulary import load_vocabulary

logger = logging.getLogger(__name__)

# Descriptions have fewer phrases to learn.
STEP_SHARES = {Side.NOTE: 1.0, Side.LISTING: 0.7}
# Each network's second stage, as a share of the notes' first.
CORRECTION_STEP_SHARE = 0.22
PROCESS_COUNT = 2


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m training", description=__doc__)
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument("--steps", type=int, default=11000, help="for the notes' network")
    parser.add_argument("--guard-steps", type=int, default=12000)
    parser.add_argument("--output-directory", type=Path, default=MODEL_DIRECTORY)
    return parser.parse_args()


def train_first_stage(side: Side, seed: int, note_step_count: int) -> Network:
    torch.manual_seed(seed)
    vocabulary = load_vocabulary()
    network = Network(TrainableEmbeddings(vocabulary))
    generator = ExampleGenerator(side, load_catalog(), load_carriers(), Random(f"{side} {seed}"))
    train_network(network, generator, vocabulary.words, round(note_step_count * STEP_SHARES[side]))
    return network


def train_listing_network(seed: int, note_step_count: int) -> Network:
    network = train_first_stage(Side.LISTING, seed, note_step_count)
    correct_listing_network(network, seed, round(note_step_count * CORRECTION_STEP_SHARE))
    return prepare_export(network)


def train_on_grades(
    note_network: Network, listing_network: Network, seed: int, note_step_count: int
) -> tuple[Network, ListingEncoder]:
    """Fit the associations to the first stage's readings, then the readings to the result."""
    encoder = ListingEncoder(listing_network, load_catalog(), load_vocabulary().words)
    notes = load_training_notes()
    evidence, concepts = read_descriptions(encoder, notes.descriptions)
    encoder.associations = fit_associations(notes, note_network, evidence, concepts)
    step_count = round(note_step_count * CORRECTION_STEP_SHARE)
    evidence = encoder.associations(evidence, concepts)
    correct_note_network(note_network, seed, step_count, notes, evidence)
    return prepare_export(note_network), encoder


def prepare_export(network: Network) -> Network:
    network.embeddings = QuantizedEmbeddings(cast(TrainableEmbeddings, network.embeddings))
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
    with ProcessPoolExecutor(PROCESS_COUNT, multiprocessing.get_context("fork")) as executor:
        seed, step_count = arguments.seed, arguments.steps
        note_future = executor.submit(train_first_stage, Side.NOTE, seed, step_count)
        listing_future = executor.submit(train_listing_network, seed, step_count)
        # Starts when either of those is done.
        guard_future = executor.submit(train_guard, seed, arguments.guard_steps)
        note_network, listing_encoder = executor.submit(
            train_on_grades, note_future.result(), listing_future.result(), seed, step_count
        ).result()
    note_encoder = NoteEncoder(note_network, guard_future.result(), vocabulary.words)
    export_model(note_encoder, listing_encoder, vocabulary, arguments.output_directory)
    write_shared_vectors(arguments.output_directory)
    logger.info("Wrote the model to %s", arguments.output_directory)


if __name__ == "__main__":
    main()
