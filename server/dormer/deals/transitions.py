from enum import StrEnum
from typing import Generic, TypeVar

from dormer.accounts.models import Role
from dormer.core.errors import ConflictError, ForbiddenError

State = TypeVar("State", bound=StrEnum)


class TransitionTable(Generic[State]):
    """A state machine, as rows of (state, role, next state)."""

    def __init__(self, *rows: tuple[State, Role, State]) -> None:
        self._rows = rows

    def list_next_states(self, state: State, role: Role) -> list[State]:
        return [row[2] for row in self._rows if row[:2] == (state, role)]

    def check_transition(self, state: State, role: Role, next_state: State) -> None:
        if (state, role, next_state) in self._rows:
            return
        if not any(row[1:] == (role, next_state) for row in self._rows):
            raise ForbiddenError(
                "transition_forbidden", f"The role {role} cannot set the state {next_state}"
            )
        raise build_state_conflict(state, f"The state {state} cannot change to {next_state}")


def build_state_conflict(current_state: StrEnum, detail: str) -> ConflictError:
    return ConflictError("state_conflict", detail, parameters={"state": current_state})
