"""The face and eye networks."""

import torch
from torch import Tensor, nn

from chorong.frame_analysis.crops import EYE_LAYOUT, FACE_LAYOUT, CropLayout
from chorong.frame_analysis.networks import FaceColumns

FINE_CHANNEL_COUNT = 32
HIDDEN_SIZE = 128
# A heatmap starts as a Gaussian around its landmark's typical position, this many IPDs wide.
PRIOR_SIGMA = 0.3
# Offsets are hundredths of an IPD while logits are units; scaling lets one learning rate fit both.
REGRESSION_SCALE = 0.1


class ResidualBlock(nn.Module):
    def __init__(self, channel_count: int) -> None:
        super().__init__()
        self.convolution = create_convolution(channel_count, channel_count, stride=1)

    def forward(self, features: Tensor) -> Tensor:
        return features + self.convolution(features)


class LandmarkLocator(nn.Module):
    """Locates each landmark as the centroid of a heatmap.

    A heatmap depends on the pixels near its landmark. Regressing the coordinates from the whole
    crop instead pulls an unusual face towards the training subjects' proportions.
    """

    def __init__(
        self,
        layout: CropLayout,
        stem_stride: int,
        channel_counts: tuple[int, int],
        typical_landmarks: Tensor,
    ) -> None:
        super().__init__()
        medium_count, coarse_count = channel_counts
        heatmap_stride = 2 * stem_stride
        coarse_size = layout.size // heatmap_stride // 4
        self.fine_encoder = nn.Sequential(
            create_convolution(3, 16, stem_stride), *create_encoder(16, FINE_CHANNEL_COUNT)
        )
        self.medium_encoder = create_encoder(FINE_CHANNEL_COUNT, medium_count)
        self.coarse_encoder = create_encoder(medium_count, coarse_count)
        self.summarizer = nn.Sequential(nn.Flatten(), create_dense(coarse_count * coarse_size**2))
        self.coarse_upsampler = create_upsampler(coarse_count, medium_count)
        self.medium_decoder = ResidualBlock(medium_count)
        self.medium_upsampler = create_upsampler(medium_count, FINE_CHANNEL_COUNT)
        self.fine_decoder = ResidualBlock(FINE_CHANNEL_COUNT)
        self.heatmap_head = nn.Conv2d(FINE_CHANNEL_COUNT, len(typical_landmarks), 1, bias=False)
        nn.init.zeros_(self.heatmap_head.weight)

        axis = torch.arange(0, layout.size, heatmap_stride)
        cell_pixels = torch.cartesian_prod(axis, axis).flip(1)
        cell_positions = (cell_pixels - torch.tensor(layout.origin_px)) / layout.ipd_px
        distances = (typical_landmarks[:, None] - cell_positions).norm(dim=2)
        self.register_buffer("cell_positions", cell_positions)
        self.register_buffer("log_priors", -((distances[None] / PRIOR_SIGMA) ** 2) / 2)

    def forward(self, crops: Tensor, pupil_count: int) -> tuple[Tensor, Tensor]:
        """Return the landmarks, and features of the crop and of its first pupil_count landmarks."""
        fine = self.fine_encoder(crops)
        medium = self.medium_encoder(fine)
        coarse = self.coarse_encoder(medium)
        medium = self.medium_decoder(medium + self.coarse_upsampler(coarse))
        fine = self.fine_decoder(fine + self.medium_upsampler(medium))
        heatmaps = (self.heatmap_head(fine).flatten(2) + self.log_priors).softmax(2)
        pupil_features = heatmaps[:, :pupil_count].detach() @ fine.flatten(2).transpose(1, 2)
        features = torch.cat([self.summarizer(coarse), pupil_features.flatten(1)], 1)
        return (heatmaps @ self.cell_positions).flatten(1), features


class FaceModel(nn.Module):
    """Outputs FaceColumns. The landmarks other than the pupils inform the IPD and the yaw."""

    layout = FACE_LAYOUT

    def __init__(self, typical_landmarks: Tensor) -> None:
        super().__init__()
        coordinate_count = typical_landmarks.numel()
        self.locator = LandmarkLocator(self.layout, 2, (64, 96), typical_landmarks)
        self.fusion = create_dense(HIDDEN_SIZE + 2 * FINE_CHANNEL_COUNT + coordinate_count)
        self.feature_head = nn.Linear(HIDDEN_SIZE, FaceColumns.SCALAR_COUNT)
        self.shape_head = nn.Linear(coordinate_count, FaceColumns.SCALAR_COUNT, bias=False)
        for parameter in [*self.feature_head.parameters(), self.shape_head.weight]:
            nn.init.zeros_(parameter)
        self.feature_head.bias.data[FaceColumns.LOG_IPD_ERROR] = -3
        # The IPD starts as the horizontal distance between the pupils.
        self.shape_head.weight.data[FaceColumns.LOG_FRONTAL_IPD, [0, 2]] = torch.tensor([-1.0, 1])

        scales = torch.ones(1, FaceColumns.SCALAR_COUNT)
        scales[0, FaceColumns.LOG_FRONTAL_IPD] = REGRESSION_SCALE
        self.register_buffer("feature_scales", scales)
        self.register_buffer("typical_coordinates", typical_landmarks.reshape(1, -1))
        # Subtracts the mean x from each x, and the mean y from each y.
        landmark_count = len(typical_landmarks)
        centering = torch.kron(torch.eye(landmark_count) - 1 / landmark_count, torch.eye(2))
        self.register_buffer("centering", centering)

    def forward(self, crops: Tensor) -> Tensor:
        coordinates, features = self.locator(crops, pupil_count=2)
        shape = (coordinates - self.typical_coordinates) @ self.centering
        fused = self.fusion(torch.cat([features, shape / REGRESSION_SCALE], 1))
        scalars = self.feature_head(fused) * self.feature_scales + self.shape_head(shape)
        return torch.cat([scalars, coordinates], 1)


class EyeModel(nn.Module):
    """Outputs EyeColumns."""

    layout = EYE_LAYOUT

    def __init__(self, typical_landmarks: Tensor) -> None:
        super().__init__()
        self.locator = LandmarkLocator(self.layout, 1, (48, 64), typical_landmarks)
        self.fusion = create_dense(HIDDEN_SIZE + FINE_CHANNEL_COUNT)
        self.covered_head = nn.Linear(HIDDEN_SIZE, 1)

    def forward(self, crops: Tensor) -> Tensor:
        coordinates, features = self.locator(crops, pupil_count=1)
        return torch.cat([self.covered_head(self.fusion(features)), coordinates], 1)


def create_convolution(input_count: int, output_count: int, stride: int) -> nn.Module:
    return nn.Sequential(
        nn.Conv2d(input_count, output_count, 3, stride, padding=1, bias=False),
        nn.BatchNorm2d(output_count),
        nn.ReLU(inplace=True),
    )


def create_encoder(input_count: int, output_count: int) -> nn.Sequential:
    return nn.Sequential(
        create_convolution(input_count, output_count, stride=2), ResidualBlock(output_count)
    )


def create_upsampler(input_count: int, output_count: int) -> nn.Module:
    return nn.Sequential(
        nn.Conv2d(input_count, output_count, 1, bias=False), nn.Upsample(scale_factor=2)
    )


def create_dense(input_count: int) -> nn.Module:
    return nn.Sequential(
        nn.Linear(input_count, HIDDEN_SIZE, bias=False), nn.BatchNorm1d(HIDDEN_SIZE), nn.ReLU()
    )
