import pytest

from tests.imports.files import ACCESLIBRE_ROW, find_statement, read_items
from waywell.imports.records import SkippedRecord, SkipReason

LEVEL_ROUTE = {
    "cheminement_ext_presence": "False",
    "entree_plain_pied": "True",
    "entree_largeur_mini": "90.0",
    "accueil_cheminement_plain_pied": "True",
    "accueil_retrecissement": "False",
}
STEPS = {
    "entree_plain_pied": "False",
    "entree_marches_rampe": "aucune",
    "entree_ascenseur": "False",
}
LISTING = {"entree_plain_pied": "True", "entree_largeur_mini": "80"}
HEARING = "accueil_equipements_malentendants"
SIGNING = {f"{HEARING}_presence": "True", HEARING: '["lsf"]'}


def read_record(files, cells):
    (record,) = read_items(files.write_csv(ACCESLIBRE_ROW | cells))
    return record


def test_blank_answers_leave_every_criterion_unknown(files):
    assert read_record(files, dict.fromkeys(LEVEL_ROUTE | SIGNING, "")).statements == []


@pytest.mark.parametrize(
    ("cells", "criterion_id", "expected"),
    [
        (LEVEL_ROUTE, "wheelchair_access", "yes"),
        (LEVEL_ROUTE | STEPS, "wheelchair_access", "no"),
        (LEVEL_ROUTE | STEPS | {"entree_pmr": "True"}, "wheelchair_access", "unknown"),
        (LEVEL_ROUTE | STEPS | {"entree_marches_rampe": "fixe"}, "wheelchair_access", "yes"),
        (LEVEL_ROUTE | {"entree_largeur_mini": "65"}, "wheelchair_access", "no"),
        (LEVEL_ROUTE | {"entree_largeur_mini": "75"}, "wheelchair_access", "unknown"),
        (LEVEL_ROUTE | {"entree_largeur_mini": "1"}, "wide_entrance", "unknown"),
        (LEVEL_ROUTE | {"entree_porte_manoeuvre": "tambour"}, "wheelchair_access", "unknown"),
        (LEVEL_ROUTE | {"cheminement_ext_presence": "True"}, "wheelchair_access", "unknown"),
        (LEVEL_ROUTE | {"accueil_ascenseur_etage": "non"}, "wheelchair_access", "unknown"),
        (LEVEL_ROUTE | {"accueil_chambre_nombre_accessibles": "2"}, "accessible_bedroom", "yes"),
        ({"accueil_chambre_nombre_accessibles": "2"}, "accessible_bedroom", "unknown"),
        (LISTING | {"activite": "Librairie"}, "step_free_entrance", "yes"),
        (LISTING | {"activite": "Librairie"}, "wide_entrance", "unknown"),
        (LISTING | {"activite": "Librairie"}, "wheelchair_access", "unknown"),
        (LISTING | {"activite": "Hôtel"}, "step_free_entrance", "unknown"),
        (SIGNING, "induction_loop", "unknown"),
        (SIGNING, "sign_language", "yes"),
        (SIGNING | {HEARING: '["bim"]'}, "induction_loop", "yes"),
        ({"sanitaires_adaptes": "Vrai"}, "accessible_toilet", "yes"),
        (STEPS | {"sanitaires_adaptes": "True"}, "accessible_toilet", "unknown"),
        ({"stationnement_pmr": "False"}, "accessible_parking", "unknown"),
        ({"stationnement_pmr": "0", "stationnement_ext_pmr": "0"}, "accessible_parking", "no"),
        ({"entree_balise_sonore": "True", "activite": "Hôtel"}, "audio_beacon", "unknown"),
        ({"accueil_personnels": "non-formés"}, "trained_staff", "unknown"),
        ({"accueil_personnels": "formés"}, "trained_staff", "yes"),
    ],
)
def test_answers_give_the_mapped_value(files, cells, criterion_id, expected):
    assert find_statement(read_record(files, cells), criterion_id)[0] == expected


def test_portable_ramp_is_unknown_with_a_note(files):
    record = read_record(files, LEVEL_ROUTE | STEPS | {"entree_marches_rampe": "amovible"})
    expected = ("unknown", "Steps at the entrance. Portable ramp, ask staff")
    assert find_statement(record, "wheelchair_access") == expected


def test_export_artefacts_are_removed(files):
    cells = {"name": "'+2Foot", "postal_code": "1000.0", "numero": "17.0", "voie": "Rue Haute"}
    record = read_record(files, cells)
    assert (record.name, record.postal_code, record.address) == ("+2Foot", "01000", "17 Rue Haute")


def test_activity_is_compared_without_case_accents_or_apostrophes(files):
    record = read_record(files, {"activite": "PARC D’ATTRACTION"})
    assert (record.category, record.subcategory) == ("outing", "Theme park")


def test_school_is_skipped(files):
    expected = SkippedRecord(SkipReason.UNMAPPED, "Collège")
    assert read_record(files, {"activite": "Collège"}) == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [("3 gîtes du Bourg", "lodging"), ("Hôtel de Ville", "service"), ("Chez Paul", "service")],
)
def test_blank_activity_takes_its_category_from_the_name(files, name, expected):
    assert read_record(files, {"activite": "", "name": name}).category == expected


@pytest.mark.parametrize("ramp", ["Aucune", "aucune.", "ａｕｃｕｎｅ"])
def test_spelling_of_a_keyword_does_not_change_its_meaning(files, ramp):
    record = read_record(files, STEPS | {"entree_marches_rampe": ramp})
    assert find_statement(record, "step_free_entrance")[0] == "no"


def test_keyword_with_decomposed_accents_is_recognised(files):
    cells = {
        "accueil_audiodescription_presence": "True",
        "accueil_audiodescription": '["avec_e\u0301quipement_permanent"]',
    }
    assert find_statement(read_record(files, cells), "audio_description")[0] == "yes"


def test_headings_written_as_words_are_recognised(files):
    record = read_record(files, {"Entrée plain pied": "True"})
    assert find_statement(record, "step_free_entrance")[0] == "yes"
