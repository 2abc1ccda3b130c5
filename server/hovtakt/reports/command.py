from argparse import ArgumentParser, Namespace
from collections.abc import Sequence
from uuid import UUID

from hovtakt.context import Resources
from hovtakt.reports import moderation
from hovtakt.reports.listing import format_reports
from hovtakt.reports.models import Report

_ACTIONS = [
    ("remove", moderation.remove_content, "delete the content, or reset the user's name and photo"),
    ("delete-author", moderation.delete_author, "delete the content and its author's account"),
    ("dismiss", moderation.dismiss_report, "close the report and keep the content"),
]


def parse_arguments(argv: Sequence[str]) -> Namespace:
    parser = ArgumentParser(prog="python -m hovtakt.reports", description="Review users' reports.")
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("list", help="print the open reports, oldest first")
    for name, action, help_text in _ACTIONS:
        command = commands.add_parser(name, help=help_text)
        command.add_argument("report_id", type=UUID)
        command.set_defaults(action=action)
    return parser.parse_args(argv)


async def run_command(resources: Resources, arguments: Namespace) -> str:
    """Return the command's output. Raise SystemExit with a message if it cannot run."""
    async with resources.open_context() as context:
        if arguments.command == "list":
            return await format_reports(context)
        report = await context.db_session.get(Report, arguments.report_id)
        if report is None:
            raise SystemExit(f"report_id must name an open report, got {arguments.report_id}")
        await arguments.action(context, report=report)
    return f"Closed report {arguments.report_id}."
