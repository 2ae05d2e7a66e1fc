"""Speech to text. Audio is held only for the duration of a request."""
