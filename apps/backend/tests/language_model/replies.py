"""Builds replies of the language model for the stub to return."""


def build_item_reply(**overrides):
    return {
        "title": "Email the landlord",
        "notes": None,
        "kind": "task",
        "priority": 2,
        "energy": "low",
        "estimated_minutes": 10,
        "date_phrase": None,
        "is_appointment": False,
        "category": None,
        "place": None,
        "parent_number": None,
        "steps": [{"text": "Write the email", "minutes": 10}],
    } | overrides
