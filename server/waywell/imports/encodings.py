"""The text encodings of a CSV file.

A legacy encoding is never guessed: one byte is "è" in Windows-1252 and "č" in Windows-1250, and
nothing in the file says which was meant.
"""

from waywell.imports.records import ImportFileError

DEFAULT_ENCODING = "utf-8"
# Keyed by Python codec name.
ENCODING_LABELS = {
    DEFAULT_ENCODING: "Unicode (UTF-8 or UTF-16)",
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
    def __init__(self, row_number: int, encoding: str) -> None:
        super().__init__(
            f"Row {row_number} has letters that are not in the text encoding "
            f"“{ENCODING_LABELS[encoding]}”. Save the file as “CSV UTF-8” or as .xlsx, or choose "
            "the encoding that it has. Excel’s plain CSV is Windows-1252 in Western Europe."
        )
