from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import ColumnElement, func

from hovtakt.sessions.models import SessionType, TrainingSession
from hovtakt.text_search import SearchQuery, matches_search


@dataclass(frozen=True)
class DiaryFilters:
    query: SearchQuery = ""
    session_type: Annotated[SessionType | None, Query(alias="type")] = None
    rider_id: Annotated[UUID | None, Query(alias="riderId")] = None

    def build_conditions(self) -> list[ColumnElement[bool]]:
        # A search reads one horse's rows, so the notes need no search column or index.
        conditions = [matches_search(func.normalize_search_text(TrainingSession.notes), self.query)]
        if self.session_type:
            conditions.append(TrainingSession.type == self.session_type)
        if self.rider_id:
            conditions.append(TrainingSession.rider_id == self.rider_id)
        return conditions


DiaryFilterQuery = Annotated[DiaryFilters, Depends()]
