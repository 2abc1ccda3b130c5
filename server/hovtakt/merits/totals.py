import math
from collections.abc import Mapping
from datetime import date
from fractions import Fraction

from hovtakt.merits.schemas import AssessmentMarks, AssessmentTotals

# Per cent by trait, keyed by first year of use, newest first. An unlisted trait has no weight.
_WEIGHTS_BY_FIRST_YEAR: dict[int, dict[str, float]] = {
    2020: {
        "head": 2,
        "neck": 8,
        "back": 5.5,
        "proportions": 7,
        "legQuality": 4,
        "legStance": 2,
        "hooves": 5,
        "mane": 1.5,
        "tolt": 16,
        "trot": 9,
        "pace": 10,
        "gallop": 3,
        "canter": 4,
        "rideability": 7,
        # No published source confirms the split between these two.
        "form": 10,
        "walk": 6,
    },
    2010: {
        "head": 3,
        "neck": 10,
        "back": 3,
        "proportions": 7.5,
        "legQuality": 6,
        "legStance": 3,
        "hooves": 6,
        "mane": 1.5,
        "tolt": 15,
        "trot": 7.5,
        "pace": 10,
        "gallop": 4.5,
        "rideability": 9,
        "form": 10,
        "walk": 4,
    },
}


def get_weights(assessment_date: date) -> dict[str, float]:
    """Return the weights in use on `assessment_date`; empty before the oldest known ones."""
    for first_year, weights in _WEIGHTS_BY_FIRST_YEAR.items():
        if assessment_date.year >= first_year:
            return weights
    return {}


def calculate_totals(marks: AssessmentMarks) -> AssessmentTotals:
    weights = get_weights(marks.date)
    conformation_marks = marks.conformation_parts.model_dump()
    riding_marks = marks.riding_parts.model_dump()
    return AssessmentTotals(
        conformation_total=_calculate_weighted_mean(conformation_marks, weights),
        riding_total=_calculate_weighted_mean(riding_marks, weights),
        total=_calculate_weighted_mean(conformation_marks | riding_marks, weights),
    )


def _calculate_weighted_mean(
    marks: Mapping[str, float | None], weights: Mapping[str, float]
) -> float | None:
    """Round half up to two decimals. Return None if a weighted trait has no mark."""
    # Halves convert to fractions exactly. Float division would round 8.075 down.
    weighted_sum = weight_sum = Fraction(0)
    for trait in marks.keys() & weights.keys():
        mark = marks[trait]
        if mark is None:
            return None
        weighted_sum += Fraction(mark) * Fraction(weights[trait])
        weight_sum += Fraction(weights[trait])
    if weight_sum == 0:
        return None
    return math.floor(weighted_sum / weight_sum * 100 + Fraction(1, 2)) / 100
