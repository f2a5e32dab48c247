"""Converts MediaPipe's full-range face detector from TFLite to ONNX, with unchanged weights.

The TFLite graph accepts only 192x192 pixels. The network is fully convolutional, so without its
final reshapes it runs on any multiple of 32, and a frame needs no overlapping tiles.
"""

import argparse
from pathlib import Path

import numpy as np
import onnx
import tflite
from onnx import TensorProto, helper, numpy_helper

from training.synthesis.canvas import Array

ELEMENT_TYPES = {
    tflite.TensorType.FLOAT16: np.float16,
    tflite.TensorType.FLOAT32: np.float32,
    tflite.TensorType.INT32: np.int32,
}
OUTPUT_NAMES_BY_CHANNEL_COUNT = {1: "logits", 16: "geometry"}


class DetectorConverter:
    def __init__(self, flatbuffer: bytes) -> None:
        self._model = tflite.Model.GetRootAsModel(flatbuffer)
        self._graph = self._model.Subgraphs(0)
        self._dequantized: dict[int, Array] = {}
        self._initializers: list[TensorProto] = []

    def convert_model(self) -> onnx.ModelProto:
        operators = [self._graph.Operators(i) for i in range(self._graph.OperatorsLength())]
        nodes = [node for operator in operators if (node := self._convert_operator(operator))]
        image = _describe_tensor(str(self._graph.Inputs(0)), 3, size=192)
        outputs = [
            _describe_tensor(name, channel_count, size=48)
            for channel_count, name in OUTPUT_NAMES_BY_CHANNEL_COUNT.items()
        ]
        graph = helper.make_graph(nodes, "face_detector", [image], outputs, self._initializers)
        return helper.make_model(graph, opset_imports=[helper.make_opsetid("", 13)])

    def _convert_operator(self, operator: tflite.Operator) -> onnx.NodeProto | None:
        kind = tflite.opcode2name(self._model.OperatorCodes(operator.OpcodeIndex()).BuiltinCode())
        inputs, output = operator.InputsAsNumpy().tolist(), operator.Outputs(0)
        source, targets = str(inputs[0]), [str(output)]
        match kind:
            case "DEQUANTIZE":
                self._dequantized[output] = self._read_constant(inputs[0]).astype(np.float32)
                return None
            case "CONV_2D" | "DEPTHWISE_CONV_2D":
                return self._convert_convolution(inputs, output, is_depthwise=kind != "CONV_2D")
            case "RELU" | "ADD":
                return helper.make_node(kind.title(), [str(index) for index in inputs], targets)
            case "MAX_POOL_2D":
                return helper.make_node(
                    "MaxPool", [source], targets, kernel_shape=[2, 2], strides=[2, 2]
                )
            case "PAD":
                padding = self._read_constant(inputs[1])[[0, 3, 1, 2]].T.ravel().astype(np.int64)
                return helper.make_node("Pad", [source, self._add_constant(padding)], targets)
            case "RESIZE_BILINEAR":
                scales = self._add_constant(np.array([1, 1, 2, 2], np.float32))
                return helper.make_node(
                    "Resize",
                    [source, "", scales],
                    targets,
                    mode="linear",
                    coordinate_transformation_mode="half_pixel",
                )
            case "RESHAPE":
                name = OUTPUT_NAMES_BY_CHANNEL_COUNT[self._graph.Tensors(inputs[0]).Shape(3)]
                return helper.make_node("Identity", [source], [name])
            case _:
                raise ValueError(f"Unsupported TFLite operator {kind}.")

    def _convert_convolution(
        self, inputs: list[int], output: int, *, is_depthwise: bool
    ) -> onnx.NodeProto:
        weights = self._dequantized[inputs[1]].transpose(
            (3, 0, 1, 2) if is_depthwise else (0, 3, 1, 2)
        )
        kernel_size = weights.shape[2]
        stride = self._graph.Tensors(inputs[0]).Shape(1) // self._graph.Tensors(output).Shape(1)
        # TFLite's SAME padding puts an odd pixel at the bottom and the right.
        padding = kernel_size - stride
        before, after = padding // 2, padding - padding // 2
        return helper.make_node(
            "Conv",
            [
                str(inputs[0]),
                self._add_constant(weights),
                self._add_constant(self._dequantized[inputs[2]]),
            ],
            [str(output)],
            kernel_shape=[kernel_size, kernel_size],
            strides=[stride, stride],
            pads=[before, before, after, after],
            group=len(weights) if is_depthwise else 1,
        )

    def _read_constant(self, tensor_index: int) -> Array:
        tensor = self._graph.Tensors(tensor_index)
        data = self._model.Buffers(tensor.Buffer()).DataAsNumpy()
        return data.view(ELEMENT_TYPES[tensor.Type()]).reshape(tensor.ShapeAsNumpy())

    def _add_constant(self, value: Array) -> str:
        name = f"constant_{len(self._initializers)}"
        self._initializers.append(numpy_helper.from_array(value, name))
        return name


def _describe_tensor(name: str, channel_count: int, size: int) -> onnx.ValueInfoProto:
    return helper.make_tensor_value_info(name, TensorProto.FLOAT, [1, channel_count, size, size])


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("tflite_path", type=Path)
    parser.add_argument("output_directory", type=Path)
    arguments = parser.parse_args()
    model = DetectorConverter(arguments.tflite_path.read_bytes()).convert_model()
    onnx.save(model, arguments.output_directory / "face_detector.onnx")


if __name__ == "__main__":
    main()
