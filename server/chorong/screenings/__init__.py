"""Vision tests: trials, scoring, eye-check frames and the PDF report."""
