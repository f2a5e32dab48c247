"""Validates an uploaded JPEG and decodes it to upright RGB pixels."""

import struct
from io import BytesIO
from typing import Literal

import numpy as np
from numpy.typing import NDArray
from PIL import ImageOps
from PIL.Image import DecompressionBombError
from PIL.JpegImagePlugin import JpegImageFile

MAX_FRAME_BYTES = 8 * 1024 * 1024
MAX_FRAME_PIXELS = 16_000_000
# Each scan of a progressive JPEG is a pass over all pixels; encoders write about ten.
MAX_SCAN_COUNT = 100
JPEG_SIGNATURE = b"\xff\xd8\xff"
START_OF_SCAN = b"\xff\xda"

InvalidFrameCode = Literal["frame_too_large", "frame_not_jpeg", "frame_corrupt"]


class InvalidFrameError(ValueError):
    """The upload is not an acceptable JPEG. str(error) is the detail."""

    def __init__(self, code: InvalidFrameCode, detail: str) -> None:
        super().__init__(detail)
        self.code: str = code


def decode_frame(jpeg: bytes) -> NDArray[np.uint8]:
    """Return RGB pixels of shape (height, width, 3), with the EXIF orientation applied.

    The byte and pixel limits are checked from the header, before any pixel is decoded.
    """
    if len(jpeg) > MAX_FRAME_BYTES:
        detail = f"frame has {len(jpeg)} bytes; the limit is {MAX_FRAME_BYTES}."
        raise InvalidFrameError("frame_too_large", detail)
    if not jpeg.startswith(JPEG_SIGNATURE):
        raise InvalidFrameError("frame_not_jpeg", "frame must be a JPEG image.")
    try:
        with JpegImageFile(BytesIO(jpeg)) as image:
            _check_pixel_count(image.width, image.height)
            if "progressive" in image.info:
                _check_scan_count(jpeg.count(START_OF_SCAN))
            ImageOps.exif_transpose(image, in_place=True)
            return np.asarray(image if image.mode == "RGB" else image.convert("RGB"))
    except InvalidFrameError:
        raise
    except DecompressionBombError as error:
        detail = f"frame has more than the limit of {MAX_FRAME_PIXELS} pixels."
        raise InvalidFrameError("frame_too_large", detail) from error
    # Pillow reports a malformed header, scan or EXIF block with any of these types.
    except (OSError, SyntaxError, ValueError, TypeError, LookupError, struct.error) as error:
        raise InvalidFrameError("frame_corrupt", "frame is a corrupt or truncated JPEG.") from error


def _check_pixel_count(width: int, height: int) -> None:
    if width * height > MAX_FRAME_PIXELS:
        detail = f"frame has {width}x{height} pixels; the limit is {MAX_FRAME_PIXELS}."
        raise InvalidFrameError("frame_too_large", detail)


def _check_scan_count(scan_count: int) -> None:
    if scan_count > MAX_SCAN_COUNT:
        detail = f"frame has {scan_count} progressive scans; the limit is {MAX_SCAN_COUNT}."
        raise InvalidFrameError("frame_too_large", detail)
