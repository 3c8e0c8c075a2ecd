"""Sample suggestions: one of each kind waiting, and two decided ones for the sample member."""

from dev.sample_data.accounts import SampleAccounts

from waywell.cities.service import search_cities
from waywell.corrections.queue import approve_correction, reject_correction
from waywell.corrections.schemas import (
    ClosureReport,
    CorrectionApproval,
    PlaceSuggestion,
    ValueSuggestion,
)
from waywell.corrections.service import report_closure, suggest_place, suggest_value
from waywell.places.criteria import CriterionValue
from waywell.places.models import Category, Place


def create_corrections(places: dict[str, Place], accounts: SampleAccounts) -> None:
    member, moderator = accounts.member, accounts.moderator
    large_print = ValueSuggestion(
        place_id=places["The Ropewalk"].id,
        criterion_id="large_print",
        value=CriterionValue.YES,
        note="Ask at the bar for the large-print menu.",
    )
    approve_correction(
        suggest_value(member, large_print).id,
        moderator,
        CorrectionApproval(is_certified_confirmed=True),
    )

    shutters = ClosureReport(place_id=places["Corner Deli"].id, note="The shutters were down.")
    reject_correction(
        report_closure(member, shutters).id, moderator, "It was only closed for a holiday."
    )

    broken_loop = ValueSuggestion(
        place_id=places["The Linden Café"].id,
        criterion_id="induction_loop",
        value=CriterionValue.NO,
        note="The loop at the counter has been out of order since the refit.",
    )
    suggest_value(accounts.reviewers[0], broken_loop)

    bookshop = PlaceSuggestion(
        name="Lantern Books",
        category=Category.SHOP,
        address="12 Lantern Row",
        city_id=search_cities("Bristol")[0].id,
        note="Opened last month, with a level entrance.",
    )
    suggest_place(member, bookshop)

    empty_unit = ClosureReport(
        place_id=places["Nonna Pia"].id, note="The unit is empty and has a To Let sign."
    )
    report_closure(accounts.reviewers[1], empty_unit)
