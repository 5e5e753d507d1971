"""python -m harness.call FUNCTION_PATH ARGUMENTS_JSON prints the function's result as JSON."""

import sys

import django
import orjson
from django.utils.module_loading import import_string

if __name__ == "__main__":
    django.setup()
    function_path, arguments_json = sys.argv[1:]
    sys.stdout.buffer.write(orjson.dumps(import_string(function_path)(**orjson.loads(arguments_json))))
