import asyncio
from collections.abc import Callable
from typing import TypeVar
from weakref import WeakKeyDictionary

InstanceT = TypeVar("InstanceT")


def cache_per_event_loop(create_instance: Callable[[], InstanceT]) -> Callable[[], InstanceT]:
    """Like functools.cache, for an object whose tasks, locks or futures are bound to the running event loop."""
    instances: WeakKeyDictionary[asyncio.AbstractEventLoop, InstanceT] = WeakKeyDictionary()

    def get_instance() -> InstanceT:
        loop = asyncio.get_running_loop()
        if loop not in instances:
            instances[loop] = create_instance()
        return instances[loop]

    return get_instance
