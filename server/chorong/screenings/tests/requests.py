"""Requests to the frame routes, as the app sends them."""

from django.core.files.uploadedfile import SimpleUploadedFile

from chorong.screenings.tests.factories import build_jpeg


def post_frame(client, path, jpeg=None, **fields):
    frame = SimpleUploadedFile("frame.jpg", jpeg or build_jpeg(), "image/jpeg")
    return client.post(path, {"frame": frame, **fields}, format="multipart")


def analyze_frame(client, test, jpeg=None, **fields):
    return post_frame(
        client, f"/tests/{test.id}/analyze", jpeg, **{"focalLengthPx": 1500, **fields}
    )


def upload_frame(client, test, jpeg=None, **fields):
    fields = {"eye": "R", "capturedAt": "2027-01-10T09:00:00Z", **fields}
    return post_frame(client, f"/tests/{test.id}/frames", jpeg, **fields)
