"""The face and eye networks."""

import torch
from torch import Tensor, nn

from chorong.frame_analysis.crops import EYE_LAYOUT, FACE_LAYOUT
from chorong.frame_analysis.networks import EyeColumns, FaceColumns

HIDDEN_SIZE = 128
# Offsets are hundredths of an IPD while logits are units; scaling lets one learning rate fit both.
REGRESSION_SCALE = 0.1


class ResidualBlock(nn.Module):
    def __init__(self, channel_count: int) -> None:
        super().__init__()
        self.convolution = create_convolution(channel_count, channel_count, stride=1)

    def forward(self, features: Tensor) -> Tensor:
        return features + self.convolution(features)


class CropNetwork(nn.Module):
    """A convolutional regressor whose first regression_count outputs are geometric."""

    def __init__(
        self, crop_size: int, stem_stride: int, output_count: int, regression_count: int
    ) -> None:
        super().__init__()
        self.crop_size = crop_size
        final_size = crop_size // stem_stride // 8
        self.body = nn.Sequential(
            create_convolution(3, 16, stem_stride),
            create_convolution(16, 32, stride=2),
            ResidualBlock(32),
            create_convolution(32, 48, stride=2),
            ResidualBlock(48),
            create_convolution(48, 64, stride=2),
            ResidualBlock(64),
            nn.Flatten(),
            nn.Linear(64 * final_size**2, HIDDEN_SIZE, bias=False),
            nn.BatchNorm1d(HIDDEN_SIZE),
            nn.ReLU(),
        )
        self.head = nn.Linear(HIDDEN_SIZE, output_count)
        nn.init.zeros_(self.head.weight)
        scales = torch.where(torch.arange(output_count) < regression_count, REGRESSION_SCALE, 1)
        self.register_buffer("output_scales", scales[None])

    def forward(self, crops: Tensor) -> Tensor:
        return self.head(self.body(crops)) * self.output_scales


def create_convolution(input_count: int, output_count: int, stride: int) -> nn.Module:
    return nn.Sequential(
        nn.Conv2d(input_count, output_count, 3, stride, padding=1, bias=False),
        nn.BatchNorm2d(output_count),
        nn.ReLU(inplace=True),
    )


def create_face_network() -> CropNetwork:
    network = CropNetwork(FACE_LAYOUT.size, 2, FaceColumns.COUNT, FaceColumns.YAW_RADIANS)
    network.head.bias.data[FaceColumns.LOG_IPD_ERROR] = -3
    return network


def create_eye_network() -> CropNetwork:
    return CropNetwork(EYE_LAYOUT.size, 1, EyeColumns.COUNT, EyeColumns.COVERED_LOGIT)
