"""The API's conventions: errors, parsing, pagination, permissions and logging."""
