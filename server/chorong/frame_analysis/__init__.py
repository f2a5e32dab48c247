"""Measures the interpupillary distance and detects the covered eye in a camera frame."""
