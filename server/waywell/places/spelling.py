"""Spelling correction against the words that places really have."""

from collections.abc import Sequence

from sqlalchemy import text

from waywell.database import db
from waywell.places.derived import MAX_SEARCH_WORD_LENGTH

MIN_CORRECTED_LENGTH = 3
MAX_CORRECTED_WORD_COUNT = 8
MIN_TRIGRAM_SIMILARITY = 0.2

# A word that occurs inside a known word is its own candidate, at distance 0. Each edit divides a
# candidate's frequency by 50, so that a typo in one place's name does not hide the common word.
CORRECTIONS = text("""
    SELECT typed, best.word
    FROM unnest(CAST(:words AS text[])) AS typed, LATERAL (
        SELECT word
        FROM (
            SELECT typed AS word, 0 AS distance, place_count
            FROM search_word WHERE word LIKE '%' || typed || '%'
            UNION ALL
            SELECT word, levenshtein_less_equal(word, typed, 2), place_count
            FROM search_word WHERE word % typed
        ) AS candidate
        WHERE distance <= CASE WHEN length(typed) > 4 THEN 2 ELSE 1 END
        ORDER BY place_count / power(50, distance) DESC, word
        LIMIT 1
    ) AS best
""")
SET_SIMILARITY = text(f"SET LOCAL pg_trgm.similarity_threshold = {MIN_TRIGRAM_SIMILARITY}")


def correct_spelling(words: Sequence[str]) -> list[str]:
    """Replace each of the normalised `words` with its most likely spelling."""
    correctable_words = [word for word in words if is_correctable(word)]
    if not 0 < len(correctable_words) <= MAX_CORRECTED_WORD_COUNT:
        return list(words)
    db.session.execute(SET_SIMILARITY)
    rows = db.session.execute(CORRECTIONS, {"words": correctable_words})
    corrections = {row.typed: row.word for row in rows}
    return [corrections.get(word, word) for word in words]


def is_correctable(word: str) -> bool:
    """A house number is never a typo of another."""
    has_digit = any(character.isdigit() for character in word)
    return MIN_CORRECTED_LENGTH <= len(word) <= MAX_SEARCH_WORD_LENGTH and not has_digit
