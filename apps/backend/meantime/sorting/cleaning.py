"""Makes pasted text identical to the same text typed cleanly."""

import html
import re
import unicodedata

PLAIN_CHARACTERS = str.maketrans(
    {
        "\N{LEFT SINGLE QUOTATION MARK}": "'",
        "\N{RIGHT SINGLE QUOTATION MARK}": "'",
        "\N{MODIFIER LETTER APOSTROPHE}": "'",
        "\N{ACUTE ACCENT}": "'",
        "\N{LEFT DOUBLE QUOTATION MARK}": '"',
        "\N{RIGHT DOUBLE QUOTATION MARK}": '"',
        "\N{DOUBLE LOW-9 QUOTATION MARK}": '"',
        "\N{HYPHEN}": "-",
        "\N{NON-BREAKING HYPHEN}": "-",
        "\N{EN DASH}": "-",
        "\N{MINUS SIGN}": "-",
        "\N{EM DASH}": " - ",
        "\N{HORIZONTAL ELLIPSIS}": "...",
        "\N{BYTE ORDER MARK}": "",
        "\N{ZERO WIDTH SPACE}": "",
        "\N{WORD JOINER}": "",
        "\N{SOFT HYPHEN}": "",
        "\N{LEFT-TO-RIGHT MARK}": "",
        "\N{RIGHT-TO-LEFT MARK}": "",
        "\N{OBJECT REPLACEMENT CHARACTER}": "",
        "\t": "    ",
    }
)
FULL_WIDTH_CHARACTERS = re.compile("[\uff01-\uff5e]+")
HTML_ENTITY = re.compile(r"&(?:amp|lt|gt|quot|nbsp|apos|#39);")
TERMINAL_COLOR_CODE = re.compile(r"\x1b\[[\d;]*m")
MARKDOWN_EMPHASIS = re.compile(r"(\*\*|__)(\S[^*_\n]{0,200})\1")
INNER_SPACES = re.compile(r"(?<=\S) {2,}")
UNPRINTABLE_CATEGORIES = ("Cc", "Cs", "Zs")


def clean_text(text: str) -> str:
    """Return `text` with plain punctuation, plain spaces and LF line ends. Indentation stays."""
    text = TERMINAL_COLOR_CODE.sub("", text)
    text = HTML_ENTITY.sub(lambda match: html.unescape(match[0]), text)
    text = FULL_WIDTH_CHARACTERS.sub(lambda match: unicodedata.normalize("NFKC", match[0]), text)
    text = unicodedata.normalize("NFC", text).translate(PLAIN_CHARACTERS)
    text = MARKDOWN_EMPHASIS.sub(r"\2", text)
    return "\n".join(_clean_line(line) for line in text.splitlines()).strip("\n")


def _clean_line(line: str) -> str:
    printable_line = "".join(
        " " if unicodedata.category(character) in UNPRINTABLE_CATEGORIES else character
        for character in line
    )
    return INNER_SPACES.sub(" ", printable_line).rstrip()
