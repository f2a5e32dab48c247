from hashlib import sha256

from chorong.frame_analysis.networks import MODEL_DIRECTORY


def test_model_files_match_their_checksums():
    lines = (MODEL_DIRECTORY / "SHA256SUMS").read_text().splitlines()
    expected = {name: checksum for checksum, name in map(str.split, lines)}

    actual = {
        path.name: sha256(path.read_bytes()).hexdigest() for path in MODEL_DIRECTORY.glob("*.onnx")
    }

    assert actual == expected
