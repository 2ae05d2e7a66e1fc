"""Splits a capture into thoughts: one per item, each with the context that belongs to it."""

from meantime.sorting.splitting.splitter import Splitter, get_splitter
from meantime.sorting.splitting.thought import Thought

__all__ = ["Splitter", "Thought", "get_splitter"]
