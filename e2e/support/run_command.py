"""Call the function of commands.py named by the first argument with the second, a JSON object; print its result."""

import json
import sys
from importlib import import_module

import django

if __name__ == "__main__":
    django.setup()
    command = getattr(import_module("e2e.support.commands"), sys.argv[1])
    print(json.dumps(command(json.loads(sys.argv[2])), default=str))
