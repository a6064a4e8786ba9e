"""The limits that apply to the import of either source."""

from datetime import timedelta

from paletta.sources.errors import ErrorCode, FetchError

MIN_MASS_REMOVAL_COUNT = 5
# A refresh parses again the strikes that ended this recently, so its cost does not grow with
# the archive.
REPARSE_PERIOD = timedelta(days=31)


def reject_mass_removal(removal_count: int, upcoming_count: int) -> None:
    """Raise FetchError when a list lacks so many strikes that the source is likely broken."""
    if removal_count >= MIN_MASS_REMOVAL_COUNT and removal_count * 2 > upcoming_count:
        detail = (
            f"list would remove {removal_count} of {upcoming_count} upcoming strikes; "
            "if that is right, run: npm run server:refresh -- --force"
        )
        raise FetchError(ErrorCode.MASS_REMOVAL, detail)
