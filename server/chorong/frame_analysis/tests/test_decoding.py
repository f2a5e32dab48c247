import struct
from contextlib import suppress

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image

from chorong.frame_analysis.decoding import (
    MAX_FRAME_BYTES,
    MAX_SCAN_COUNT,
    START_OF_SCAN,
    InvalidFrameError,
    decode_frame,
)
from chorong.frame_analysis.tests.frames import encode_image

RED = (255, 0, 0)


def build_pixels():
    """Return 32x64 pixels that are black except for a red top-left corner."""
    pixels = np.zeros((64, 32, 3), np.uint8)
    pixels[:16, :16] = RED
    return pixels


def encode_with_orientation(pixels, orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    return encode_image(pixels, exif=exif)


def get_error_code(upload):
    with pytest.raises(InvalidFrameError) as error:
        decode_frame(upload)
    return error.value.code


@pytest.mark.parametrize(("orientation", "quarter_turns"), [(1, 0), (6, 1), (3, 2), (8, 3)])
def test_decodes_to_upright_rgb(orientation, quarter_turns):
    jpeg = encode_with_orientation(np.rot90(build_pixels(), quarter_turns), orientation)

    image = decode_frame(jpeg)

    assert image.shape == (64, 32, 3)
    assert image[4, 4].tolist() == pytest.approx(RED, abs=5)


def test_converts_grayscale_to_rgb():
    assert decode_frame(encode_image(np.zeros((8, 8), np.uint8))).shape == (8, 8, 3)


@pytest.mark.parametrize("upload", [b"", b"text", encode_image(build_pixels(), "PNG")])
def test_refuses_other_formats(upload):
    assert get_error_code(upload) == "frame_not_jpeg"


def test_refuses_too_many_bytes():
    assert (
        get_error_code(encode_image(build_pixels()) + bytes(MAX_FRAME_BYTES)) == "frame_too_large"
    )


@pytest.mark.parametrize("side", [4001, 65000])
def test_refuses_too_many_pixels_from_the_header_alone(side):
    jpeg = encode_image(build_pixels())
    forged = jpeg.replace(struct.pack(">HH", 64, 32), struct.pack(">HH", side, side), 1)

    assert get_error_code(forged) == "frame_too_large"


def test_decodes_a_progressive_jpeg():
    assert decode_frame(encode_image(build_pixels(), progressive=True)).shape == (64, 32, 3)


def test_refuses_a_progressive_jpeg_with_too_many_scans():
    jpeg = encode_image(build_pixels(), progressive=True)
    last_scan = jpeg[jpeg.rindex(START_OF_SCAN) : -2]

    assert get_error_code(jpeg.replace(last_scan, last_scan * MAX_SCAN_COUNT)) == "frame_too_large"


@pytest.mark.parametrize("length", [3, 100, -20])
def test_refuses_a_truncated_jpeg(length):
    assert get_error_code(encode_image(build_pixels())[:length]) == "frame_corrupt"


@pytest.mark.filterwarnings("ignore::UserWarning")
@settings(derandomize=True, max_examples=300, deadline=None, database=None)
@given(st.dictionaries(st.integers(3, 650), st.integers(0, 255), max_size=6))
def test_damaged_bytes_raise_only_invalid_frame_error(replacements):
    jpeg = bytearray(encode_with_orientation(build_pixels(), 6))
    for index, value in replacements.items():
        jpeg[index] = value

    with suppress(InvalidFrameError):
        assert decode_frame(bytes(jpeg)).shape[2] == 3
