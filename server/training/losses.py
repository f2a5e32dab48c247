"""The named loss terms of each network; training minimizes their sum."""

import torch
from torch import Tensor
from torch.nn.functional import binary_cross_entropy_with_logits

from chorong.frame_analysis.networks import EyeColumns, FaceColumns
from training.batches import Batch
from training.synthesis.portraits import PUPILS


def compute_face_losses(outputs: Tensor, batch: Batch) -> dict[str, Tensor]:
    is_face = batch["is_face"]
    landmarks = outputs[:, FaceColumns.LANDMARKS].reshape_as(batch["landmarks"])
    landmark_errors = (landmarks - batch["landmarks"]).abs().mean(2)
    ipd_errors = (outputs[:, FaceColumns.LOG_FRONTAL_IPD] - batch["log_frontal_ipd"]).abs()
    yaw_errors = (outputs[:, FaceColumns.YAW_RADIANS] - batch["yaw_radians"]).abs()
    # The negative log-likelihood of a Laplace distribution calibrates the expected IPD error.
    log_scales = outputs[:, FaceColumns.LOG_IPD_ERROR]
    calibration = ipd_errors.detach() * torch.exp(-log_scales) + log_scales
    covered_losses = binary_cross_entropy_with_logits(
        outputs[:, FaceColumns.COVERED_LOGITS], batch["coverage"], reduction="none"
    ).mean(1)
    return {
        "pupils": 20 * (landmark_errors[:, PUPILS].mean(1) * is_face).mean(),
        "landmarks": 30 * (landmark_errors.mean(1) * is_face).mean(),
        "ipd": 30 * (ipd_errors * is_face).mean(),
        "yaw": 3 * (yaw_errors * is_face).mean(),
        "calibration": 0.2 * (calibration * is_face).mean(),
        "covered": 3 * (covered_losses * is_face).mean(),
        "face": binary_cross_entropy_with_logits(outputs[:, FaceColumns.FACE_LOGIT], is_face),
    }


def compute_eye_losses(outputs: Tensor, batch: Batch) -> dict[str, Tensor]:
    is_visible = batch["coverage"] == 0
    pupil_errors = (outputs[:, EyeColumns.PUPIL] - batch["landmarks"][:, 0]).abs().mean(1)
    logits = outputs[:, EyeColumns.COVERED_LOGIT]
    return {
        "pupil": 10 * (pupil_errors * is_visible).mean(),
        "covered": binary_cross_entropy_with_logits(logits, batch["coverage"]),
    }
