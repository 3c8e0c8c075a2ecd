"""Checks the route from the street to the main area: path, entrance steps, door and interior."""

from enum import Enum, auto
from typing import NamedTuple

from waywell.imports.acceslibre.answers import Answers

MIN_PLAUSIBLE_WIDTH_CM = 40
IMPASSABLE_WIDTH_CM = 70
ACCESSIBLE_WIDTH_CM = 80
REVOLVING_DOORS = {"tourniquet": "Turnstile", "tambour": "Revolving door"}


class Outcome(Enum):
    PASS = auto()
    FAIL = auto()
    # Both mean "indeterminate". Only an obstacle contradicts another source's "yes".
    OBSTACLE = auto()
    UNANSWERED = auto()


class Check(NamedTuple):
    outcome: Outcome
    note: str | None = None


class Segment(NamedTuple):
    location: str
    prefix: str
    ramp_column: str
    step_count_column: str


PASSED = Check(Outcome.PASS)
PATH = Segment(
    "on the path", "cheminement_ext", "cheminement_ext_rampe", "cheminement_ext_nombre_marches"
)
ENTRANCE = Segment("at the entrance", "entree", "entree_marches_rampe", "entree_marches")
INTERIOR = Segment(
    "inside",
    "accueil_cheminement",
    "accueil_cheminement_rampe",
    "accueil_cheminement_nombre_marches",
)


def check_steps(answers: Answers, segment: Segment) -> Check:
    is_level = answers.get_flag(f"{segment.prefix}_plain_pied")
    if is_level is None:
        return Check(Outcome.UNANSWERED, f"steps {segment.location}")
    if is_level:
        return PASSED
    ramp = answers.get_text(segment.ramp_column)
    has_lift = answers.get_flag(f"{segment.prefix}_ascenseur")
    steps = f"{describe_steps(answers.get_number(segment.step_count_column))} {segment.location}"
    if ramp == "aucune" and has_lift is False:
        return Check(Outcome.FAIL, f"{steps}, with no ramp or lift")
    if ramp == "fixe":
        return Check(Outcome.PASS, f"Fixed ramp {segment.location}")
    if answers.get_flag(f"{segment.prefix}_ascenseur_pmr"):
        return Check(Outcome.PASS, f"Wheelchair-sized lift {segment.location}")
    if ramp == "amovible":
        return Check(Outcome.OBSTACLE, f"{steps}. Portable ramp, ask staff")
    if has_lift:
        return Check(Outcome.OBSTACLE, f"{steps}. Lift may be too small")
    return Check(Outcome.OBSTACLE, f"{steps}, and no ramp or lift is recorded")


def describe_steps(step_count: float | None) -> str:
    if step_count is None or step_count < 1:
        return "Steps"
    return "1 step" if step_count == 1 else f"{step_count:g} steps"


def check_path(answers: Answers) -> Check:
    has_path = answers.get_flag("cheminement_ext_presence")
    if has_path is False:
        return PASSED
    steps = check_steps(answers, PATH)
    if steps.outcome in (Outcome.FAIL, Outcome.OBSTACLE):
        return steps
    is_firm = answers.get_flag("cheminement_ext_terrain_stable")
    narrows = answers.get_flag("cheminement_ext_retrecissement")
    slopes = answers.get_flag("cheminement_ext_pente_presence")
    slope = answers.get_text("cheminement_ext_pente_degre_difficulte")
    obstacles = {
        "Loose or uneven ground on the path": is_firm is False,
        "The path narrows": narrows,
        "Steep slope on the path": slopes is not False and slope == "importante",
        "The path tilts sideways": answers.get_text("cheminement_ext_devers") == "important",
    }
    if notes := [note for note, is_present in obstacles.items() if is_present]:
        return Check(Outcome.OBSTACLE, ". ".join(notes))
    is_gentle = slopes is False or slope == "légère"
    if has_path and steps.outcome == Outcome.PASS and is_firm and narrows is False and is_gentle:
        return steps
    return Check(Outcome.UNANSWERED, "the path from the street")


def get_door_width(answers: Answers) -> float | None:
    width = answers.get_number("entree_largeur_mini")
    return width if width is not None and width >= MIN_PLAUSIBLE_WIDTH_CM else None


def check_door(answers: Answers) -> Check:
    width = get_door_width(answers)
    if width is not None and width < IMPASSABLE_WIDTH_CM:
        return Check(Outcome.FAIL, f"The door is {width:g} cm wide")
    if note := REVOLVING_DOORS.get(answers.get_text("entree_porte_manoeuvre")):
        return Check(Outcome.OBSTACLE, note)
    if width is None:
        has_no_door = answers.get_flag("entree_porte_presence") is False
        return PASSED if has_no_door else Check(Outcome.UNANSWERED, "door width")
    if width < ACCESSIBLE_WIDTH_CM:
        return Check(Outcome.OBSTACLE, f"The door is {width:g} cm wide")
    return PASSED


def check_interior(answers: Answers) -> Check:
    steps = check_steps(answers, INTERIOR)
    if steps.outcome in (Outcome.FAIL, Outcome.OBSTACLE):
        return steps
    narrows = answers.get_flag("accueil_retrecissement")
    if narrows:
        return Check(Outcome.OBSTACLE, "Narrow passage inside")
    if steps.outcome == Outcome.PASS and narrows is False:
        return steps
    return Check(Outcome.UNANSWERED, "the route inside")


def is_listing_derived(answers: Answers) -> bool:
    """Acceslibre turns a listing site's "wheelchair accessible" flag into a width of 80 cm."""
    return (
        get_door_width(answers) == ACCESSIBLE_WIDTH_CM
        and answers.get_flag("cheminement_ext_presence") is None
    )
