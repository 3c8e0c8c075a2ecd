from apiflask import APIBlueprint

from waywell.accounts.access import get_current_user, require_member, require_moderator
from waywell.corrections import queue, service
from waywell.corrections.schemas import (
    ClosureReport,
    CorrectionApproval,
    CorrectionDetail,
    CorrectionPage,
    PendingCorrectionPage,
    PlaceSuggestion,
    ValueSuggestion,
)
from waywell.moderation.schemas import Rejection
from waywell.pagination import PageQuery

blueprint = APIBlueprint("corrections", __name__)


@blueprint.post("/corrections/values")
@require_member
@blueprint.input(ValueSuggestion, arg_name="suggestion")
@blueprint.output(CorrectionDetail, status_code=201)
@blueprint.doc(operation_id="suggestValue", security="bearer")
def suggest_value(suggestion: ValueSuggestion) -> CorrectionDetail:
    return CorrectionDetail.model_validate(service.suggest_value(get_current_user(), suggestion))


@blueprint.post("/corrections/closures")
@require_member
@blueprint.input(ClosureReport, arg_name="report")
@blueprint.output(CorrectionDetail, status_code=201)
@blueprint.doc(operation_id="reportClosure", security="bearer")
def report_closure(report: ClosureReport) -> CorrectionDetail:
    return CorrectionDetail.model_validate(service.report_closure(get_current_user(), report))


@blueprint.post("/corrections/places")
@require_member
@blueprint.input(PlaceSuggestion, arg_name="suggestion")
@blueprint.output(CorrectionDetail, status_code=201)
@blueprint.doc(operation_id="suggestPlace", security="bearer")
def suggest_place(suggestion: PlaceSuggestion) -> CorrectionDetail:
    return CorrectionDetail.model_validate(service.suggest_place(get_current_user(), suggestion))


@blueprint.get("/corrections/mine")
@require_member
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(CorrectionPage)
@blueprint.doc(operation_id="listMyCorrections", security="bearer")
def list_my_corrections(query: PageQuery) -> CorrectionPage:
    return service.list_own_corrections(get_current_user(), query)


@blueprint.get("/moderation/corrections")
@require_moderator
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(PendingCorrectionPage)
@blueprint.doc(operation_id="listPendingCorrections", security="bearer")
def list_pending_corrections(query: PageQuery) -> PendingCorrectionPage:
    return queue.list_pending_corrections(query)


@blueprint.post("/moderation/corrections/<id:correction_id>/approve")
@require_moderator
@blueprint.input(CorrectionApproval, arg_name="approval")
@blueprint.output(CorrectionDetail)
@blueprint.doc(operation_id="approveCorrection", security="bearer")
def approve_correction(correction_id: int, approval: CorrectionApproval) -> CorrectionDetail:
    correction = queue.approve_correction(correction_id, get_current_user(), approval)
    return CorrectionDetail.model_validate(correction)


@blueprint.post("/moderation/corrections/<id:correction_id>/reject")
@require_moderator
@blueprint.input(Rejection, arg_name="rejection")
@blueprint.output(CorrectionDetail)
@blueprint.doc(operation_id="rejectCorrection", security="bearer")
def reject_correction(correction_id: int, rejection: Rejection) -> CorrectionDetail:
    correction = queue.reject_correction(correction_id, get_current_user(), rejection.reason)
    return CorrectionDetail.model_validate(correction)
