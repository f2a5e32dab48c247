"""Seeded synthesis of heads, covers, rooms and camera frames.

Face coordinates have their origin midway between the pupils, x to the image's right, y down,
and the frontal interpupillary distance (IPD) as their unit. Colours are RGB in [0, 1].
"""
