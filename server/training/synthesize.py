"""Writes shards of labelled training samples."""

import argparse
from itertools import islice
from pathlib import Path

import cv2
import numpy as np

from training.synthesis.identities import IdentityGenerator
from training.synthesis.negatives import generate_negatives
from training.synthesis.portraits import load_portraits
from training.synthesis.samples import generate_samples

SAMPLES_PER_SHARD = 10_000


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("faces_directory", type=Path)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--first-seed", type=int, default=0, help="shard n uses first_seed + n")
    parser.add_argument("--shard-count", type=int, default=40)
    parser.add_argument("--negatives", action="store_true", help="mine false positives instead")
    arguments = parser.parse_args()

    cv2.setNumThreads(1)
    identities = IdentityGenerator(load_portraits(arguments.faces_directory, "training"))
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    for seed in range(arguments.first_seed, arguments.first_seed + arguments.shard_count):
        rng = np.random.default_rng(seed)
        samples = (
            generate_negatives(rng) if arguments.negatives else generate_samples(rng, identities)
        )
        jpegs, labels = zip(*islice(samples, SAMPLES_PER_SHARD), strict=True)
        np.savez(
            arguments.output_directory / f"shard_{seed:04}.npz",
            jpeg_bytes=np.frombuffer(b"".join(jpegs), np.uint8),
            jpeg_sizes=[len(jpeg) for jpeg in jpegs],
            labels=np.array(labels),
        )
        print(f"Wrote shard {seed}", flush=True)


if __name__ == "__main__":
    main()
