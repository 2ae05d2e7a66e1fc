"""Access to a self-hosted language model. See docs/language-models.md."""
