"""Districts, clinics and slots, and the import of Korea's public hospital files."""
