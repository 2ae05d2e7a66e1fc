"""Accuracy measurements of the sorter and the speech recognizer."""
