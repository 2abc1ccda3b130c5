CONFORMATION_TRAITS = [
    "head",
    "neck",
    "back",
    "proportions",
    "legQuality",
    "legStance",
    "hooves",
    "mane",
]
RIDING_TRAITS = ["tolt", "trot", "pace", "gallop", "canter", "rideability", "form", "walk"]


def build_result_body(**overrides):
    return {
        "event": "Vintertölten",
        "date": "2026-12-12",
        "discipline": "T3",
        "round": "preliminary",
        "score": 6.43,
    } | overrides


def build_assessment_body(
    conformation_marks=(7.5, 8, 8, 8, 8, 8, 9, 7),
    riding_marks=(8.5, 9.5, 9, 8.5, 8, 9, 8.5, 7.5),
    **overrides,
):
    """The marks follow the trait lists; a shorter sequence leaves the remaining traits out."""
    return {
        "date": "2016-06-01",
        "conformationParts": dict(zip(CONFORMATION_TRAITS, conformation_marks, strict=False)),
        "ridingParts": dict(zip(RIDING_TRAITS, riding_marks, strict=False)),
    } | overrides
