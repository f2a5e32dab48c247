"""Benchmark scenes, the Haar baseline, and the figures that compare it with the analyzer."""
