"""English words and tokens, shared by the splitting and title stages."""
