"""Deletion of a child or an account."""
