"""One rule per criterion. Each tests no, then unknown, then yes."""

from collections.abc import Callable

from waywell.imports.acceslibre.answers import Answers
from waywell.imports.acceslibre.route import (
    ACCESSIBLE_WIDTH_CM,
    ENTRANCE,
    REVOLVING_DOORS,
    Outcome,
    check_door,
    check_interior,
    check_path,
    check_steps,
    get_door_width,
    is_listing_derived,
)
from waywell.imports.records import (
    NO,
    YES,
    Finding,
    Statement,
    build_obstacle,
    build_remark,
    build_yes,
    join_notes,
)
from waywell.places.criteria import CriterionValue

Rule = Callable[[Answers], Finding | None]

SEPARATE_ENTRANCE = "Separate accessible entrance"
HEARING_EQUIPMENT = "accueil_equipements_malentendants"


def evaluate_wheelchair_access(answers: Answers) -> Finding | None:
    approach = (check_path(answers), check_steps(answers, ENTRANCE), check_door(answers))
    interior = check_interior(answers)
    has_separate_entrance = answers.get_flag("entree_pmr")

    def list_notes(*outcomes: Outcome) -> list[str]:
        checks = (*approach, interior)
        return [check.note for check in checks if check.outcome in outcomes and check.note]

    failures = list_notes(Outcome.FAIL)
    if interior.outcome == Outcome.FAIL or (failures and not has_separate_entrance):
        return Finding(CriterionValue.NO, join_notes(*failures))
    obstacles = list_notes(Outcome.FAIL, Outcome.OBSTACLE)
    if answers.get_text("accueil_ascenseur_etage") == "non":
        obstacles.append("No lift to other floors")
    unanswered = list_notes(Outcome.UNANSWERED)
    if not obstacles and not unanswered:
        return build_yes(join_notes(*list_notes(Outcome.PASS)))
    if not answers.read_cells:
        return None
    note = join_notes(
        *obstacles,
        SEPARATE_ENTRANCE if has_separate_entrance else None,
        f"Not recorded: {', '.join(unanswered)}" if unanswered else None,
    )
    return Finding(CriterionValue.UNKNOWN, note, is_obstacle=bool(obstacles))


def evaluate_step_free_entrance(answers: Answers) -> Finding | None:
    outcome, note = check_steps(answers, ENTRANCE)
    has_separate_entrance = answers.get_flag("entree_pmr")
    if outcome == Outcome.FAIL and not has_separate_entrance:
        return Finding(CriterionValue.NO, note)
    if outcome in (Outcome.FAIL, Outcome.OBSTACLE):
        note = join_notes(note, SEPARATE_ENTRANCE if has_separate_entrance else None)
        return Finding(CriterionValue.UNKNOWN, note, is_obstacle=True)
    if answers.is_lodging and is_listing_derived(answers):
        return build_remark("Taken from a booking listing, not checked")
    return build_yes(note) if outcome == Outcome.PASS else None


def evaluate_wide_entrance(answers: Answers) -> Finding | None:
    width = get_door_width(answers)
    if width is not None and width < ACCESSIBLE_WIDTH_CM:
        if answers.get_flag("entree_pmr"):
            return build_obstacle(f"{width:g} cm. {SEPARATE_ENTRANCE}")
        return Finding(CriterionValue.NO, f"{width:g} cm")
    if note := REVOLVING_DOORS.get(answers.get_text("entree_porte_manoeuvre")):
        return build_obstacle(note)
    if is_listing_derived(answers):
        return build_remark("Width not measured")
    return None if width is None else build_yes(f"{width:g} cm")


def evaluate_automatic_door(answers: Answers) -> Finding | None:
    door_type = answers.get_text("entree_porte_type")
    if door_type == "manuelle":
        return NO
    if note := REVOLVING_DOORS.get(answers.get_text("entree_porte_manoeuvre")):
        return build_obstacle(note)
    if door_type == "automatique":
        return YES
    return build_yes("No door") if answers.get_flag("entree_porte_presence") is False else None


def evaluate_step_free_floors(answers: Answers) -> Finding | None:
    lift = answers.get_text("accueil_ascenseur_etage")
    if lift == "oui":
        is_large = answers.get_flag("accueil_ascenseur_etage_pmr")
        return YES if is_large else build_obstacle("Lift may be too small")
    return {"non": NO, "pas_etage_ouvert_public": build_yes("One public floor")}.get(lift)


def evaluate_accessible_toilet(answers: Answers) -> Finding | None:
    is_adapted = answers.get_flag("sanitaires_adaptes")
    if is_adapted is False or answers.get_flag("sanitaires_presence") is False:
        return NO
    if not is_adapted:
        return None
    if get_wheelchair_value(answers) == CriterionValue.NO:
        return build_obstacle("Adapted toilet listed, but the place is not wheelchair accessible")
    return YES


def evaluate_accessible_parking(answers: Answers) -> Finding | None:
    on_site = [answers.get_flag(f"stationnement_{name}") for name in ("presence", "pmr")]
    nearby = [answers.get_flag(f"stationnement_ext_{name}") for name in ("presence", "pmr")]
    if False in on_site and False in nearby:
        return NO
    if on_site[1]:
        return YES
    return build_yes("Nearby") if nearby[1] else None


def evaluate_accessible_bedroom(answers: Answers) -> Finding | None:
    room_count = answers.get_number("accueil_chambre_nombre_accessibles")
    if room_count == 0:
        return NO
    if room_count is None or room_count < 1:
        return None
    if get_wheelchair_value(answers) != CriterionValue.YES:
        return build_remark("Accessible room listed; route not confirmed")
    return YES


def evaluate_induction_loop(answers: Answers) -> Finding | None:
    has_equipment = answers.get_flag(f"{HEARING_EQUIPMENT}_presence")
    if has_equipment is False:
        return NO
    equipment = answers.get_list(HEARING_EQUIPMENT)
    loops = {"bim": "Fixed loop", "bmp": "Portable loop"}
    if notes := [note for code, note in loops.items() if code in equipment]:
        return build_yes(join_notes(*notes, "At reception"))
    return build_remark("Hearing equipment, no loop listed") if has_equipment else None


def evaluate_sign_language(answers: Answers) -> Finding | None:
    if answers.get_flag(f"{HEARING_EQUIPMENT}_presence") is False:
        return NO
    equipment = answers.get_list(HEARING_EQUIPMENT)
    if "lsf" in equipment:
        return build_yes("French Sign Language")
    return build_obstacle("Cued speech only") if "lpc" in equipment else None


def evaluate_captions(answers: Answers) -> Finding | None:
    return build_yes("At reception") if "sts" in answers.get_list(HEARING_EQUIPMENT) else None


def evaluate_audio_description(answers: Answers) -> Finding | None:
    is_offered = answers.get_flag("accueil_audiodescription_presence")
    if is_offered is False:
        return NO
    if {"avec_équipement_permanent", "avec_app"} & {*answers.get_list("accueil_audiodescription")}:
        return YES
    return build_remark("May be selected performances only") if is_offered else None


def evaluate_audio_beacon(answers: Answers) -> Finding | None:
    has_beacon = answers.get_flag("entree_balise_sonore")
    if has_beacon and answers.is_lodging:
        return build_remark("Taken from a booking listing, may mean voice guidance")
    return {False: NO, True: YES, None: None}[has_beacon]


def evaluate_trained_staff(answers: Answers) -> Finding | None:
    untrained = build_remark("Staff are present, but no training is recorded")
    findings = {"aucun": NO, "non-formés": untrained, "formés": YES}
    return findings.get(answers.get_text("accueil_personnels"))


def get_wheelchair_value(answers: Answers) -> CriterionValue:
    finding = evaluate_wheelchair_access(answers)
    return finding.value if finding else CriterionValue.UNKNOWN


def build_flag_rule(column: str, yes_note: str | None = None) -> Rule:
    findings = {False: NO, True: build_yes(yes_note), None: None}
    return lambda answers: findings[answers.get_flag(column)]


RULES: dict[str, Rule] = {
    "wheelchair_access": evaluate_wheelchair_access,
    "step_free_entrance": evaluate_step_free_entrance,
    "wide_entrance": evaluate_wide_entrance,
    "automatic_door": evaluate_automatic_door,
    "step_free_floors": evaluate_step_free_floors,
    "accessible_toilet": evaluate_accessible_toilet,
    "accessible_parking": evaluate_accessible_parking,
    "accessible_bedroom": evaluate_accessible_bedroom,
    "roll_in_shower": build_flag_rule("accueil_chambre_douche_plain_pied"),
    "induction_loop": evaluate_induction_loop,
    "sign_language": evaluate_sign_language,
    "captions": evaluate_captions,
    "visual_alarm": build_flag_rule("accueil_chambre_equipement_alerte"),
    "tactile_paving": build_flag_rule("cheminement_ext_bande_guidage", "Outdoor path"),
    "audio_description": evaluate_audio_description,
    "audio_beacon": evaluate_audio_beacon,
    "trained_staff": evaluate_trained_staff,
    "clear_signage": build_flag_rule("accueil_signaletique_interieure"),
    "visitor_toilet": build_flag_rule("sanitaires_presence"),
}


def build_statements(answers: Answers) -> list[Statement]:
    statements = []
    for criterion_id, evaluate in RULES.items():
        finding = evaluate(answers)
        raw_value = answers.pop_raw_value()
        if finding:
            statements.append(Statement(criterion_id, *finding, raw_value))
    return statements
