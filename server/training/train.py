"""Trains the face or the eye network on sample shards and exports it as ONNX."""

import argparse
from pathlib import Path

import cv2
import numpy as np
import onnx
import torch
from torch import nn

from training.architectures import EyeModel, FaceModel
from training.batches import SampleSet, draw_eye_batch, draw_face_batch
from training.losses import compute_eye_losses, compute_face_losses
from training.muon import Muon
from training.optimization import minimize_losses

TASKS = {
    "face": (FaceModel, draw_face_batch, compute_face_losses),
    "eye": (EyeModel, draw_eye_batch, compute_eye_losses),
}


def train_network(task: str, samples: SampleSet, step_count: int, seed: int) -> nn.Module:
    model_class, draw_batch, compute_losses = TASKS[task]
    torch.manual_seed(seed)
    rng = np.random.default_rng(seed)
    typical_landmarks = draw_batch(rng, samples)["landmarks"].median(0).values
    network = model_class(typical_landmarks).to(memory_format=torch.channels_last)
    matrices, others = [], []
    for name, weight in network.named_parameters():
        (matrices if weight.ndim > 1 and "_head." not in name else others).append(weight)
    optimizers = [Muon(matrices, lr=0.012, weight_decay=0.03), torch.optim.Adam(others, lr=0.003)]

    def compute_batch_losses() -> dict[str, torch.Tensor]:
        batch = draw_batch(rng, samples)
        return compute_losses(network(batch["crop"]), batch)

    minimize_losses(compute_batch_losses, optimizers, step_count)
    return network.to(memory_format=torch.contiguous_format).eval()


def export_network(network: nn.Module, output_path: Path) -> None:
    example = torch.zeros(1, 3, network.layout.size, network.layout.size)
    model = torch.onnx.export(network, (example,), verbose=False).model_proto
    # The exporter's metadata holds stack traces with local paths.
    for entry in [model.graph, *model.graph.node, *model.graph.value_info]:
        entry.ClearField("metadata_props")
    onnx.save(model, output_path)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("task", choices=TASKS)
    parser.add_argument("samples_directory", type=Path)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--step-count", type=int, required=True)
    parser.add_argument("--seed", type=int, default=0)
    arguments = parser.parse_args()

    cv2.setNumThreads(1)
    samples = SampleSet(arguments.samples_directory)
    network = train_network(arguments.task, samples, arguments.step_count, arguments.seed)
    export_network(network, arguments.output_directory / f"{arguments.task}_network.onnx")


if __name__ == "__main__":
    main()
