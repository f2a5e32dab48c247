"""Clinic search, slot management and appointments."""
