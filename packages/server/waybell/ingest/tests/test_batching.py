import asyncio

import pytest

from waybell.ingest.batching import Batcher, BatchFailedError, QueueFullError


@pytest.fixture
def batches():
    return []


@pytest.fixture
def batcher(batches):
    def invert_numbers(numbers):
        batches.append(numbers)
        return [1 / number for number in numbers]

    return Batcher(invert_numbers, interval_seconds=0, full_batch_count=3, max_pending_count=4)


async def test_concurrent_submissions_share_a_batch_and_get_their_own_results(batcher, batches):
    results = await asyncio.gather(batcher.submit([1, 2]), batcher.submit([]), batcher.submit([4]))

    assert results == [[1, 0.5], [], [0.25]]
    assert batches == [[1, 2, 4]]


async def test_failure_reaches_every_submission_of_the_batch(batcher):
    results = await asyncio.gather(batcher.submit([0]), batcher.submit([1]), return_exceptions=True)

    assert [type(result) for result in results] == [BatchFailedError, BatchFailedError]


async def test_processes_next_batch_after_failure(batcher):
    with pytest.raises(BatchFailedError):
        await batcher.submit([0])

    assert await batcher.submit([2]) == [0.5]


async def test_refuses_submission_above_pending_limit(batcher):
    results = await asyncio.gather(batcher.submit([1, 1, 1]), batcher.submit([2, 2]), return_exceptions=True)

    assert results[0] == [1, 1, 1]
    assert isinstance(results[1], QueueFullError)


async def test_cancelled_submission_does_not_affect_the_others(batcher):
    cancelled_task = asyncio.create_task(batcher.submit([1]))
    other_task = asyncio.create_task(batcher.submit([2]))
    await asyncio.sleep(0)

    cancelled_task.cancel()

    assert await other_task == [0.5]
