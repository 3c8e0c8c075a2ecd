"""Keeps `rating_summary` equal to the aggregates of the visible reviews."""

from collections.abc import Iterable

from sqlalchemy import select, text

from waywell.database import db
from waywell.reviews.models import VISIBLE_STATUSES, RatingSummary
from waywell.targets import Target, TargetType

# The no-op update locks existing rows.
LOCK_SUMMARIES = """
    INSERT INTO rating_summary ({column})
    SELECT unnest(CAST(:target_ids AS bigint[]))
    ON CONFLICT ({column}) DO UPDATE SET rating_count = rating_summary.rating_count
"""
RECOMPUTE_SUMMARIES = """
    UPDATE rating_summary AS summary
    SET (rating_count, rating_avg, accessibility_rating_avg, rating_distribution) = (
            SELECT count(*), round(avg(rating), 2), round(avg(access_rating), 2), ARRAY[
                count(*) FILTER (WHERE rating = 1), count(*) FILTER (WHERE rating = 2),
                count(*) FILTER (WHERE rating = 3), count(*) FILTER (WHERE rating = 4),
                count(*) FILTER (WHERE rating = 5)
            ]
            FROM review
            WHERE review.{column} = summary.{column} AND status = ANY(:visible_statuses)
        ),
        experienced_counts = (
            SELECT coalesce(jsonb_object_agg(criterion_id, reviewer_count), jsonb_build_object())
            FROM (
                SELECT criterion_id, count(*) AS reviewer_count
                FROM review, unnest(criteria_experienced) AS criterion_id
                WHERE review.{column} = summary.{column} AND status = ANY(:visible_statuses)
                GROUP BY criterion_id
            ) AS counts
        )
    WHERE summary.{column} = ANY(:target_ids)
"""


def refresh_rating_summaries(target_type: TargetType, target_ids: Iterable[int]) -> None:
    """Recompute the summaries of `target_ids`. Call it after any write to their reviews.

    Locking is a separate statement so that the recomputation takes its snapshot after every
    concurrent writer has committed.
    """
    db.session.flush()
    parameters = {
        "target_ids": sorted(set(target_ids)),
        "visible_statuses": [status.value for status in VISIBLE_STATUSES],
    }
    for statement in (LOCK_SUMMARIES, RECOMPUTE_SUMMARIES):
        db.session.execute(text(statement.format(column=target_type.column_name)), parameters)


def get_rating_summary(target: Target) -> RatingSummary:
    """The stored summary, or a transient empty one."""
    summary = db.session.scalar(
        select(RatingSummary)
        .where(RatingSummary.match_target(target))
        .execution_options(populate_existing=True)
    )
    return summary or RatingSummary(
        rating_count=0, rating_distribution=[0, 0, 0, 0, 0], experienced_counts={}
    )
