"""The catalogue of accessibility criteria."""

from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum


class CriterionGroup(StrEnum):
    MOBILITY = "mobility"
    HEARING = "hearing"
    SIGHT = "sight"
    COGNITIVE = "cognitive"
    INVISIBLE = "invisible"


class CriterionValue(StrEnum):
    YES = "yes"
    NO = "no"
    UNKNOWN = "unknown"


@dataclass(frozen=True)
class CriterionDefinition:
    bit_index: int
    id: str
    group: CriterionGroup
    label: str
    description: str


# Stored masks depend on `bit_index` (0 to 62): never renumber or reuse one.
CRITERIA = (
    CriterionDefinition(
        0,
        "wheelchair_access",
        CriterionGroup.MOBILITY,
        "Wheelchair access",
        "You can wheel from the street to the main area with no step and no portable ramp.",
    ),
    CriterionDefinition(
        1,
        "step_free_entrance",
        CriterionGroup.MOBILITY,
        "Step-free entrance",
        "The way in is level, or has a built-in ramp or a lift that fits a wheelchair.",
    ),
    CriterionDefinition(
        2,
        "wide_entrance",
        CriterionGroup.MOBILITY,
        "Wide entrance",
        "The door is 80 cm wide or more.",
    ),
    CriterionDefinition(
        3,
        "automatic_door",
        CriterionGroup.MOBILITY,
        "Automatic door or no door",
        "You do not have to push or pull a door. A revolving door does not count.",
    ),
    CriterionDefinition(
        4,
        "step_free_floors",
        CriterionGroup.MOBILITY,
        "All floors without stairs",
        "There is one floor, or a lift that fits a wheelchair reaches every public floor.",
    ),
    CriterionDefinition(
        5,
        "accessible_toilet",
        CriterionGroup.MOBILITY,
        "Wheelchair-accessible toilet",
        "There is an adapted toilet, and you do not need your own key.",
    ),
    CriterionDefinition(
        6,
        "adult_changing_table",
        CriterionGroup.MOBILITY,
        "Adult changing table",
        "There is a changing table for adults. There may be no hoist.",
    ),
    CriterionDefinition(
        7,
        "accessible_parking",
        CriterionGroup.MOBILITY,
        "Accessible parking",
        "There is a reserved space on site or no more than 200 m away.",
    ),
    CriterionDefinition(
        8,
        "accessible_bedroom",
        CriterionGroup.MOBILITY,
        "Wheelchair-accessible bedroom",
        "At least one guest room can be reached and used in a wheelchair.",
    ),
    CriterionDefinition(
        9,
        "roll_in_shower",
        CriterionGroup.MOBILITY,
        "Roll-in shower",
        "An accessible room has a shower whose edge is lower than 2 cm.",
    ),
    CriterionDefinition(
        10,
        "induction_loop",
        CriterionGroup.HEARING,
        "Induction loop",
        "There is a hearing loop, built in or portable.",
    ),
    CriterionDefinition(
        11,
        "sign_language",
        CriterionGroup.HEARING,
        "Sign language",
        "Staff can serve you in a sign language. The note says which.",
    ),
    CriterionDefinition(
        12,
        "captions",
        CriterionGroup.HEARING,
        "Captions or live transcription",
        "What is said is also shown in writing.",
    ),
    CriterionDefinition(
        13,
        "visual_alarm",
        CriterionGroup.HEARING,
        "Flashing or vibrating alarm",
        "Alarms flash or vibrate as well as making a sound.",
    ),
    CriterionDefinition(
        14,
        "visual_announcements",
        CriterionGroup.HEARING,
        "Announcements on screens",
        "Screens show live travel or service updates.",
    ),
    CriterionDefinition(
        15,
        "tactile_paving",
        CriterionGroup.SIGHT,
        "Tactile paving",
        "You can find or follow markings on the ground with a cane.",
    ),
    CriterionDefinition(
        16,
        "braille_information",
        CriterionGroup.SIGHT,
        "Braille",
        "There are signs or documents in braille.",
    ),
    CriterionDefinition(
        17,
        "large_print",
        CriterionGroup.SIGHT,
        "Large print",
        "You can get menus or documents in large print.",
    ),
    CriterionDefinition(
        18,
        "audio_description",
        CriterionGroup.SIGHT,
        "Audio description",
        "Audio description equipment is always on hand.",
    ),
    CriterionDefinition(
        19,
        "audio_beacon",
        CriterionGroup.SIGHT,
        "Audio beacon at the entrance",
        "A sound guides you to the entrance.",
    ),
    CriterionDefinition(
        20,
        "assistance_dogs",
        CriterionGroup.SIGHT,
        "Assistance dogs welcome",
        "Guide dogs and other assistance dogs are let in.",
    ),
    CriterionDefinition(
        21,
        "trained_staff",
        CriterionGroup.COGNITIVE,
        "Disability-aware staff",
        "Staff have been trained or briefed on disability.",
    ),
    CriterionDefinition(
        22,
        "clear_signage",
        CriterionGroup.COGNITIVE,
        "Clear signs",
        "Signs inside are easy to read and follow.",
    ),
    CriterionDefinition(
        23,
        "easy_read_information",
        CriterionGroup.COGNITIVE,
        "Easy-read information",
        "The main information comes in simple words with pictures.",
    ),
    CriterionDefinition(
        24,
        "quiet_hours",
        CriterionGroup.COGNITIVE,
        "Quiet hours",
        "There are regular times with less noise and softer light.",
    ),
    CriterionDefinition(
        25,
        "quiet_room",
        CriterionGroup.COGNITIVE,
        "Quiet space",
        "There is a calm room or corner to retreat to.",
    ),
    CriterionDefinition(
        26,
        "visitor_toilet",
        CriterionGroup.INVISIBLE,
        "Toilet for visitors",
        "Visitors can use a toilet on site.",
    ),
    CriterionDefinition(
        27,
        "rest_seating",
        CriterionGroup.INVISIBLE,
        "Somewhere to sit",
        "There are seats for resting or waiting.",
    ),
    CriterionDefinition(
        28,
        "priority_queue",
        CriterionGroup.INVISIBLE,
        "No need to stand in line",
        "If you cannot queue, you are served first or can wait sitting down.",
    ),
    CriterionDefinition(
        29,
        "gluten_free_food",
        CriterionGroup.INVISIBLE,
        "Gluten-free food",
        "Gluten-free food is always on the menu.",
    ),
    CriterionDefinition(
        30,
        "air_conditioning",
        CriterionGroup.INVISIBLE,
        "Air conditioning",
        "The public areas are kept cool.",
    ),
    CriterionDefinition(
        31,
        "no_flashing_lights",
        CriterionGroup.INVISIBLE,
        "No flashing lights",
        "Strobes and flashing effects are not normally used.",
    ),
)
CRITERIA_BY_ID = {criterion.id: criterion for criterion in CRITERIA}
CRITERION_BITS = {criterion.id: 1 << criterion.bit_index for criterion in CRITERIA}


def build_criteria_mask(criterion_ids: Iterable[str]) -> int:
    return sum(CRITERION_BITS[criterion_id] for criterion_id in set(criterion_ids))


def list_criterion_ids(criteria_mask: int) -> list[str]:
    """The ids whose bits are set in `criteria_mask`, in catalogue order."""
    if not criteria_mask:
        return []
    return [criterion_id for criterion_id, bit in CRITERION_BITS.items() if criteria_mask & bit]
