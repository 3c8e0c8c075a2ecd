import pytest

from tests.imports.files import read_items
from waywell.imports.encodings import AUTOMATIC_ENCODING, ENCODING_LABELS, TextEncodingError

HEADER = "name;category;lat;lon\r\n"
PARIS, PRAGUE, SOFIA = "48.85;2.35", "50.08;14.42", "42.7;23.3"
# A name, and a position in a country that uses the encoding.
PLACES_BY_ENCODING = {
    "windows-1252": ("Café de l’Église", PARIS),
    "iso-8859-15": ("Le Bœuf", PARIS),
    "mac-roman": ("Café Brûlé", PARIS),
    "cp850": ("Bäckerei Schön", "52.52;13.4"),
    "windows-1250": ("Kavárna Čech", PRAGUE),
    "iso-8859-2": ("Księgarnia Śląska", "52.23;21.01"),
    "windows-1257": ("Kavinė Ąžuolas", "54.69;25.28"),
    "windows-1251": ("Аптека Витоша", SOFIA),
    "windows-1253": ("Καφενείο Ωμέγα", "37.98;23.73"),
    "windows-1254": ("Boğaziçi Fırını", "39.93;32.86"),
    "windows-1255": ("בית קפה", "32.08;34.78"),
    "windows-1256": ("مقهى النيل", "30.04;31.24"),
    "cp874": ("ร้านกาแฟ", "13.75;100.5"),
    "cp932": ("喫茶店ソレイユ", "35.68;139.69"),
    "cp949": ("서울 약국", "37.57;126.98"),
    "gb18030": ("北京书店", "39.9;116.4"),
    "cp950": ("臺北書店", "25.03;121.56"),
}
AUTOMATIC_CODE_PAGES = ["windows-1252", "windows-1251"]


def format_csv(*places):
    return HEADER + "".join(f"{name};shop;{position}\r\n" for name, position in places)


def read_names(files, content, **options):
    return [record.name for record in read_items(files.write("survey.csv", content), **options)]


@pytest.mark.parametrize(
    "encoding", [name for name in ENCODING_LABELS if name != AUTOMATIC_ENCODING]
)
def test_legacy_file_is_read_in_its_declared_encoding(files, encoding):
    place = PLACES_BY_ENCODING[encoding]

    assert read_names(files, format_csv(place).encode(encoding), encoding=encoding) == [place[0]]


@pytest.mark.parametrize("encoding", AUTOMATIC_CODE_PAGES)
def test_western_and_cyrillic_windows_files_need_no_option(files, encoding):
    place = PLACES_BY_ENCODING[encoding]

    assert read_names(files, format_csv(place).encode(encoding)) == [place[0]]


@pytest.mark.parametrize("encoding", sorted(PLACES_BY_ENCODING.keys() - AUTOMATIC_CODE_PAGES))
def test_other_undeclared_encoding_is_refused_with_its_row_and_the_fix(files, encoding):
    content = format_csv(("Aurora", PARIS), PLACES_BY_ENCODING[encoding]).encode(encoding)

    with pytest.raises(TextEncodingError, match=r"Row 3 has letters .* “CSV UTF-8”"):
        read_names(files, content)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(
            format_csv(("Café", PARIS), ("Pec č", PRAGUE)).encode("cp1250"), id="later row"
        ),
        pytest.param(format_csv(("Аптека", PARIS)).encode("cp1251"), id="Cyrillic in France"),
        pytest.param(format_csv(("Café", SOFIA)).encode("cp1252"), id="Western in Bulgaria"),
        pytest.param(format_csv(("Café", PARIS)).encode() + b"Th\xe9;shop;1;2", id="partly UTF-8"),
        pytest.param(format_csv(("Aurora", PARIS)).encode("utf-16-le"), id="unmarked UTF-16"),
    ],
)
def test_text_that_does_not_fit_the_code_page_is_refused(files, content):
    with pytest.raises(TextEncodingError):
        read_names(files, content)


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_unicode_file_ignores_the_declared_encoding(files, encoding):
    content = format_csv(("Černý kůň", PRAGUE)).encode(encoding)

    assert read_names(files, content, encoding="windows-1252") == ["Černý kůň"]


def test_byte_that_the_declared_encoding_lacks_is_refused(files):
    with pytest.raises(TextEncodingError, match="Row 2"):
        read_names(files, format_csv(("Šťastný", PRAGUE)).encode("cp1250"), encoding="windows-1252")
