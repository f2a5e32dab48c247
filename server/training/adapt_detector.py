"""Fine-tunes the converted MediaPipe detector on small, partly covered faces.

The original detector scores a 13 px face behind a hand lower than the clutter of a room.
"""

import argparse
from pathlib import Path

import cv2
import numpy as np
import onnx
import torch
from onnx import helper, numpy_helper
from torch import Tensor, nn
from torch.nn import functional

from chorong.frame_analysis.detection import EYES, SIZE
from training.batches import Batch
from training.mosaics import draw_mosaic_batch
from training.optimization import minimize_losses
from training.synthesis.identities import IdentityGenerator
from training.synthesis.portraits import load_portraits

# A low rate keeps what the network learned from real photographs.
LEARNING_RATE = 1e-4
FOCAL_EXPONENT = 2


class TrainableDetector(nn.Module):
    """Evaluates the ONNX graph of convert_detector with its convolutions as parameters."""

    def __init__(self, model: onnx.ModelProto) -> None:
        super().__init__()
        self._model = model
        self._constants = {
            tensor.name: torch.tensor(numpy_helper.to_array(tensor))
            for tensor in model.graph.initializer
        }
        convolutions = [node for node in model.graph.node if node.op_type == "Conv"]
        self.weights = nn.ParameterDict(
            {name: self._constants[name] for node in convolutions for name in node.input[1:]}
        )

    def forward(self, images: Tensor) -> tuple[Tensor, Tensor]:
        values = {self._model.graph.input[0].name: images, **self._constants, **self.weights}
        for node in self._model.graph.node:
            values[node.output[0]] = _evaluate_node(node, [values[n] for n in node.input if n])
        return values["logits"][:, 0], values["geometry"].permute(0, 2, 3, 1)

    def export_model(self) -> onnx.ModelProto:
        for tensor in self._model.graph.initializer:
            if tensor.name in self.weights:
                weight = self.weights[tensor.name].detach().numpy()
                tensor.CopyFrom(numpy_helper.from_array(weight, tensor.name))
        return self._model


def _evaluate_node(node: onnx.NodeProto, inputs: list[Tensor]) -> Tensor:
    attributes = {entry.name: helper.get_attribute_value(entry) for entry in node.attribute}
    match node.op_type:
        case "Conv":
            before, _, after, _ = attributes["pads"]
            padded = functional.pad(inputs[0], (0, 1, 0, 1)) if after > before else inputs[0]
            return functional.conv2d(
                padded, *inputs[1:], attributes["strides"], before, groups=attributes["group"]
            )
        case "Relu":
            return functional.relu(inputs[0])
        case "Add":
            return inputs[0] + inputs[1]
        case "MaxPool":
            return functional.max_pool2d(inputs[0], 2)
        case "Pad":
            return functional.pad(inputs[0], (0, 0, 0, 0, 0, int(inputs[1].sum())))
        case "Resize":
            return functional.interpolate(inputs[0], scale_factor=2, mode="bilinear")
        case "Identity":
            return inputs[0]
        case _:
            raise ValueError(f"Unsupported ONNX operator {node.op_type}.")


def compute_detector_losses(logits: Tensor, geometry: Tensor, batch: Batch) -> dict[str, Tensor]:
    is_face = batch["is_face"]
    face_anchor_count = is_face.sum().clamp(min=1)
    entropies = functional.binary_cross_entropy_with_logits(logits, is_face, reduction="none")
    focal_weights = (logits.sigmoid() - is_face).abs() ** FOCAL_EXPONENT
    errors = (geometry[..., : EYES.stop] - batch["geometry"]).abs().mean(-1)
    relative_errors = errors / batch["geometry"][..., SIZE.start].clamp(min=1)
    return {
        "score": (entropies * focal_weights * batch["is_labelled"]).sum() / face_anchor_count,
        "geometry": 2 * (relative_errors * is_face).sum() / face_anchor_count,
    }


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("converted_path", type=Path, help="the output of convert_detector")
    parser.add_argument("faces_directory", type=Path)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--step-count", type=int, required=True)
    parser.add_argument("--seed", type=int, default=0)
    arguments = parser.parse_args()

    cv2.setNumThreads(1)
    rng = np.random.default_rng(arguments.seed)
    identities = IdentityGenerator(load_portraits(arguments.faces_directory, "training"))
    detector = TrainableDetector(onnx.load(arguments.converted_path))
    optimizer = torch.optim.Adam(detector.parameters(), lr=LEARNING_RATE)

    def compute_losses() -> dict[str, Tensor]:
        batch = draw_mosaic_batch(rng, identities)
        return compute_detector_losses(*detector(batch["crop"]), batch)

    minimize_losses(compute_losses, [optimizer], arguments.step_count)
    onnx.save(detector.export_model(), arguments.output_directory / "face_detector.onnx")


if __name__ == "__main__":
    main()
