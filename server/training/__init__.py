"""Frame synthesis, training and evaluation of the frame analyzer. See docs/analyzer.md."""
