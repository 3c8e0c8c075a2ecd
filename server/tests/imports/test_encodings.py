import pytest

from tests.imports.files import read_items
from waywell.imports.encodings import DEFAULT_ENCODING, ENCODING_LABELS, TextEncodingError

HEADER = "name;category;lat;lon\r\n"
NAMES_BY_ENCODING = {
    "windows-1252": "Café de l’Église",
    "iso-8859-15": "Le Bœuf",
    "mac-roman": "Crème brûlée",
    "cp850": "Bäckerei Müller",
    "windows-1250": "Kavárna Černý kůň",
    "iso-8859-2": "Księgarnia Śląska",
    "windows-1257": "Kavinė Ąžuolas",
    "windows-1251": "Аптека Витоша",
    "windows-1253": "Καφενείο Ωμέγα",
    "windows-1254": "Boğaziçi Fırını",
    "windows-1255": "בית קפה",
    "windows-1256": "مقهى النيل",
    "cp874": "ร้านกาแฟ",
    "cp932": "喫茶店ソレイユ",
    "cp949": "서울 약국",
    "gb18030": "北京书店",
    "cp950": "臺北書店",
}


def format_csv(*names):
    return HEADER + "".join(f"{name};shop;1,5;2,5\r\n" for name in names)


def read_names(files, content, **options):
    return [record.name for record in read_items(files.write("survey.csv", content), **options)]


@pytest.mark.parametrize("encoding", [name for name in ENCODING_LABELS if name != DEFAULT_ENCODING])
def test_legacy_file_is_read_in_its_declared_encoding(files, encoding):
    name = NAMES_BY_ENCODING[encoding]

    assert read_names(files, format_csv(name).encode(encoding), encoding=encoding) == [name]


@pytest.mark.parametrize(("encoding", "name"), NAMES_BY_ENCODING.items())
def test_undeclared_legacy_file_is_refused_with_its_row_and_the_fix(files, encoding, name):
    with pytest.raises(
        TextEncodingError, match=r"Row 3 has letters .* Save the file as “CSV UTF-8”"
    ):
        read_names(files, format_csv("Aurora", name).encode(encoding))


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16-le", "utf-16-be"])
def test_byte_order_mark_overrides_the_declared_encoding(files, encoding):
    content = f"\ufeff{format_csv('Černý kůň')}".encode(encoding)

    assert read_names(files, content, encoding="windows-1252") == ["Černý kůň"]


def test_byte_that_the_declared_encoding_lacks_is_refused(files):
    with pytest.raises(TextEncodingError, match="Western European"):
        read_names(files, format_csv("Šťastný").encode("windows-1250"), encoding="windows-1252")


def test_utf_16_without_a_byte_order_mark_is_refused(files):
    with pytest.raises(TextEncodingError, match="Row 1 has letters"):
        read_names(files, format_csv("Aurora").encode("utf-16-le"))
