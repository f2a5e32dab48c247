"""Change events that open apps receive over a WebSocket."""
