"""The text encodings of a CSV file."""

from collections import deque
from pathlib import Path

from charset_normalizer.utils import identify_sig_or_bom

from waywell.imports.records import ImportFileError

AUTOMATIC_ENCODING = "auto"
MAX_BYTE_ORDER_MARK_LENGTH = 4
# Keyed by Python codec name.
ENCODING_LABELS = {
    AUTOMATIC_ENCODING: "Automatic",
    "windows-1252": "Western European (Windows-1252)",
    "iso-8859-15": "Western European (ISO 8859-15)",
    "mac-roman": "Western European (Mac Roman)",
    "cp850": "Western European (MS-DOS)",
    "windows-1250": "Central European (Windows-1250)",
    "iso-8859-2": "Central European (ISO 8859-2)",
    "windows-1257": "Baltic (Windows-1257)",
    "windows-1251": "Cyrillic (Windows-1251)",
    "windows-1253": "Greek (Windows-1253)",
    "windows-1254": "Turkish (Windows-1254)",
    "windows-1255": "Hebrew (Windows-1255)",
    "windows-1256": "Arabic (Windows-1256)",
    "cp874": "Thai (Windows-874)",
    "cp932": "Japanese (Shift-JIS)",
    "cp949": "Korean (EUC-KR)",
    "gb18030": "Simplified Chinese (GB 18030)",
    "cp950": "Traditional Chinese (Big5)",
}


class TextEncodingError(ImportFileError):
    def __init__(self, row_number: int | None) -> None:
        super().__init__(
            f"Row {row_number} has letters that we cannot read, because we cannot tell the file’s "
            "text encoding. Save the file as “CSV UTF-8” or as .xlsx, or choose its encoding."
        )


def find_unicode_encoding(path: Path) -> str | None:
    """Return the encoding of a byte order mark, or "utf-8" if the whole file is valid UTF-8."""
    with path.open("rb") as binary_file:
        marked_encoding, _ = identify_sig_or_bom(binary_file.read(MAX_BYTE_ORDER_MARK_LENGTH))
    if marked_encoding:
        return marked_encoding
    try:
        with path.open(encoding="utf-8") as file:
            deque(file, maxlen=0)
    except UnicodeDecodeError:
        return None
    return "utf-8"
