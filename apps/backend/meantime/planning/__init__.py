"""The daily plan: choosing items, giving them time blocks, and storing one plan per date."""
