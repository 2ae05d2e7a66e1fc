"""Why a recording was not transcribed. No message contains audio or transcript content."""


class InvalidAudioError(Exception):
    """The upload is not a readable m4a, webm or WAV recording."""


class AudioTooLongError(Exception):
    """The recording exceeds `MAX_AUDIO_SECONDS` by more than the tolerance."""


class TranscriberOverloadedError(Exception):
    """Every slot is in use; the same recording may succeed later."""


class RecognitionError(Exception):
    """The recognizer process or the speech server failed."""
