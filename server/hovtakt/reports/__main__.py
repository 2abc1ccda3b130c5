"""`python -m hovtakt.reports` reviews reports. It needs the production server's environment."""

import asyncio
import sys

from hovtakt.context import Resources
from hovtakt.main import create_production_app
from hovtakt.reports.command import parse_arguments, run_command


async def main() -> None:
    arguments = parse_arguments(sys.argv[1:])
    resources: Resources = create_production_app().state.resources
    try:
        print(await run_command(resources, arguments))
    finally:
        await resources.engine.dispose()


asyncio.run(main())
