"""Tests of the whole server. Each app has its own tests beside its code."""
