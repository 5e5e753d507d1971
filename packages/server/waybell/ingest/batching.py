"""Runs the database work of concurrent requests as one batch."""

import asyncio
import logging
from collections.abc import Callable, Sequence
from contextlib import suppress
from dataclasses import dataclass
from functools import partial
from typing import Generic, TypeVar

from asgiref.sync import sync_to_async
from django.db import close_old_connections, connection

logger = logging.getLogger(__name__)

Item = TypeVar("Item")
Result = TypeVar("Result")


class QueueFullError(Exception):
    """More items are waiting than max_pending_count allows."""


class BatchFailedError(Exception):
    """The batch raised an exception, which has been logged."""


async def run_in_database_thread(function: Callable[[], Result]) -> Result:
    """Ingest requests have no thread of their own, and send no request_finished signal to release a connection."""

    def run_and_release_connection() -> Result:
        try:
            return function()
        finally:
            if not connection.in_atomic_block:
                close_old_connections()

    return await sync_to_async(run_and_release_connection)()


@dataclass(slots=True)
class _Submission(Generic[Item, Result]):
    items: Sequence[Item]
    results: asyncio.Future[Sequence[Result]]


class Batcher(Generic[Item, Result]):
    """Collects the items that the requests of one event loop submit, and processes them together.

    process_batch runs in a thread and returns one result for each item. A request that arrives
    alone is processed at once. While requests overlap, a batch starts every interval_seconds, or
    as soon as full_batch_count items are waiting.
    """

    def __init__(
        self,
        process_batch: Callable[[list[Item]], Sequence[Result]],
        *,
        interval_seconds: float,
        full_batch_count: int,
        max_pending_count: int,
    ) -> None:
        self._process_batch = process_batch
        self._interval_seconds = interval_seconds
        self._full_batch_count = full_batch_count
        self._max_pending_count = max_pending_count
        self._submissions: list[_Submission[Item, Result]] = []
        self._pending_count = 0
        self._is_batch_full = asyncio.Event()
        self._worker: asyncio.Task[None] | None = None

    async def submit(self, items: Sequence[Item]) -> Sequence[Result]:
        if self._pending_count + len(items) > self._max_pending_count:
            raise QueueFullError(f"{self._pending_count} items are already waiting.")
        results: asyncio.Future[Sequence[Result]] = asyncio.get_running_loop().create_future()
        self._submissions.append(_Submission(items, results))
        self._pending_count += len(items)
        if self._pending_count >= self._full_batch_count:
            self._is_batch_full.set()
        if self._worker is None or self._worker.done():
            self._worker = asyncio.create_task(self._run_batches())
        # The shield keeps a client's disconnect from cancelling the future.
        return await asyncio.shield(results)

    async def _run_batches(self) -> None:
        while self._submissions:
            next_start_time = asyncio.get_running_loop().time() + self._interval_seconds
            submissions = self._take_submissions()
            await self._run_batch(submissions)
            if len(submissions) > 1 or self._submissions:
                with suppress(TimeoutError):
                    async with asyncio.timeout_at(next_start_time):
                        await self._is_batch_full.wait()

    def _take_submissions(self) -> list[_Submission[Item, Result]]:
        submissions, self._submissions = self._submissions, []
        self._pending_count = 0
        self._is_batch_full.clear()
        return submissions

    async def _run_batch(self, submissions: list[_Submission[Item, Result]]) -> None:
        items = [item for submission in submissions for item in submission.items]
        try:
            results = await run_in_database_thread(partial(self._process_batch, items))
        except Exception:
            logger.exception("A batch of %d items failed.", len(items))
            for submission in submissions:
                submission.results.set_exception(BatchFailedError())
            return
        start_index = 0
        for submission in submissions:
            end_index = start_index + len(submission.items)
            submission.results.set_result(results[start_index:end_index])
            start_index = end_index
