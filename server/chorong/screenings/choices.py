from django.db import models


class VisionTestStatus(models.TextChoices):
    IN_PROGRESS = "inProgress"
    COMPLETED = "completed"
    ABANDONED = "abandoned"


class Eye(models.TextChoices):
    RIGHT = "R"
    LEFT = "L"


class EyeCovered(models.TextChoices):
    RIGHT = "R"
    LEFT = "L"
    NONE = "none"
    UNCLEAR = "unclear"


class Direction(models.TextChoices):
    UP = "up"
    DOWN = "down"
    LEFT = "left"
    RIGHT = "right"


class Answer(models.TextChoices):
    UP = "up"
    DOWN = "down"
    LEFT = "left"
    RIGHT = "right"
    UNSURE = "unsure"


class Outcome(models.TextChoices):
    NORMAL = "normal"
    RECHECK = "recheck"
    REFER = "refer"


class OutcomeReason(models.TextChoices):
    RIGHT_EYE_LOW = "rightEyeLow"
    LEFT_EYE_LOW = "leftEyeLow"
    GAP = "gap"
    RIGHT_EYE_BORDERLINE = "rightEyeBorderline"
    LEFT_EYE_BORDERLINE = "leftEyeBorderline"


class WarningKind(models.TextChoices):
    DROP = "drop"
    GAP = "gap"


class PrimaryWarning(models.TextChoices):
    NONE = "none"
    DROP = "drop"
    GAP = "gap"


class Symptom(models.TextChoices):
    EYE_TURN = "eyeTurn"
    WHITE_PUPIL = "whitePupil"
    SQUINTING = "squinting"
    HEAD_TILT = "headTilt"


class DistanceMethod(models.TextChoices):
    FORMULA = "formula"
    CALIBRATED = "calibrated"


class ScreenMethod(models.TextChoices):
    DEVICE = "device"
    CALIBRATED = "calibrated"
