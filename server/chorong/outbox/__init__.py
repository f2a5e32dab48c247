"""E-mail that is stored with the change that causes it, and sent in the background."""
