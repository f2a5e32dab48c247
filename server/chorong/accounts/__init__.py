"""Users, sign-in by e-mailed code, and sessions."""
