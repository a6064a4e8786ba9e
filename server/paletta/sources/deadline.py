"""Bounds the total time of a blocking call."""

from collections.abc import Callable
from concurrent.futures import Future
from threading import Thread
from typing import TypeVar

Result = TypeVar("Result")


def call_with_deadline(function: Callable[[], Result], deadline_seconds: float) -> Result:
    """Return `function()`, or raise TimeoutError after `deadline_seconds`.

    A socket timeout bounds one read, so it does not stop a peer that sends one byte at a time.
    The call runs in a daemon thread, which is abandoned at the deadline and never delays exit.
    """
    future: Future[Result] = Future()

    def run_function() -> None:
        try:
            future.set_result(function())
        except Exception as error:
            future.set_exception(error)

    Thread(target=run_function, daemon=True).start()
    return future.result(deadline_seconds)
