"""Moves links, phone numbers, tags and remarks in brackets out of a title."""

import re

from meantime.sorting.language.tokens import LINK_PATTERN

PHONE_NUMBER_PATTERN = (
    r"(?<![\w#$£€/.-])\+?\(?\d(?:[ ().-]{0,2}\d){6,14}(?: ?(?:ext\.?|x) ?\d{1,5})?(?![\w/])"
)
DETAIL = re.compile(
    rf"(?:\b(?:at|on|via|from|see|tel|link|here)\b:? |[-:,] ?)?"
    rf"(?P<contact>{LINK_PATTERN}|{PHONE_NUMBER_PATTERN})"
    rf"|(?<!\S)(?P<tag>#[A-Za-z]\w+)"
    rf"|(?<!\w)\((?P<remark>[^()]{{2,200}})\)"
)
YEAR_RANGE = re.compile(r"(?:19|20)\d\d[ -]+(?:19|20)\d\d")
MIN_REMAINING_WORD_COUNT = 2


def extract_details(text: str) -> tuple[str, list[str]]:
    """Return `text` without its details, and the details. A title keeps at least two words."""
    details: list[str] = []

    def remove_detail(match: re.Match[str]) -> str:
        detail = match["contact"] or match["tag"] or match["remark"]
        is_object_of_verb = match["contact"] == match[0] and len(text[: match.start()].split()) == 1
        if YEAR_RANGE.fullmatch(detail) or (is_object_of_verb and "://" not in detail):
            return match[0]
        details.append(detail)
        return " "

    remaining_words = DETAIL.sub(remove_detail, text).split()
    has_remark_only = bool(remaining_words) and all(f"({detail})" in text for detail in details)
    if len(remaining_words) < MIN_REMAINING_WORD_COUNT and not has_remark_only:
        return text, []
    return " ".join(remaining_words).replace(" ,", ",").strip(" ,-:"), details
