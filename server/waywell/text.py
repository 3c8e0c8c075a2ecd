"""Text normalisation shared by search, city lookup and duplicate detection."""

import re
import unicodedata

# Letters that Unicode decomposition leaves whole, and apostrophes, which join their word.
REPLACEMENTS = str.maketrans(
    {"œ": "oe", "æ": "ae", "ø": "o", "ł": "l", "đ": "d", "ð": "d", "þ": "th", "ı": "i", "ħ": "h"}
    | dict.fromkeys("'’‘ʼ`´", "")
)
# Latin, Greek and Cyrillic accents, then Hebrew and Arabic vowel points. Other scripts' marks
# are part of the spelling.
ACCENTS = re.compile("[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f]")
# Most names are ASCII, and imports normalise millions of them.
ASCII_WORD = re.compile("[a-z0-9]+")


def normalize_text(text: str) -> str:
    """Lower-case `text`, drop accents, and reduce punctuation to single spaces."""
    if text.isascii():
        return " ".join(ASCII_WORD.findall(text.lower().translate(REPLACEMENTS)))
    decomposed = unicodedata.normalize("NFKD", text.translate(REPLACEMENTS)).casefold()
    folded = unicodedata.normalize("NFC", ACCENTS.sub("", decomposed).translate(REPLACEMENTS))
    characters = (
        character if unicodedata.category(character)[0] in "LMN" else " " for character in folded
    )
    return " ".join("".join(characters).split())
