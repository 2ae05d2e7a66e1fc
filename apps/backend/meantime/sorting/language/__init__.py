"""English words, phrases and tokens, shared by the sorter's stages."""
