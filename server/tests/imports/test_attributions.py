from waywell.imports.attributions import build_attribution
from waywell.places.models import FactSource


def test_credit_of_a_spreadsheet_omits_its_file_extension():
    attribution = build_attribution(FactSource.SPREADSHEET, "spreadsheet:Council survey.CSV")

    assert attribution.text == "Council survey"
