from uuid import UUID


def build_demo_id(prefix: str, index: int) -> UUID:
    """The app picks colours by id. These keep theirs, and consecutive ones get different ones."""
    return UUID(f"{prefix}-0000-4000-8000-{index:012}")
