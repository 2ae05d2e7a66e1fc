"""Grants or revokes Pro: `python -m meantime.billing.command --help`."""

import argparse
import asyncio
from datetime import UTC, date, datetime, time, timedelta
from typing import get_args
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from meantime.accounts.models import UserRow
from meantime.accounts.service import find_user_by_email
from meantime.billing.schemas import FREE_ENTITLEMENT, Entitlement, SubscriptionPlan
from meantime.billing.service import create_subscription, set_entitlement
from meantime.database import UNAVAILABLE_ERRORS, connect_session
from meantime.settings import DatabaseSettings, load_settings


def main() -> None:
    arguments = _parse_arguments()
    entitlement = FREE_ENTITLEMENT
    if arguments.action == "grant":
        entitlement = create_subscription(arguments.plan)
        if arguments.until is not None:
            next_day = arguments.until + timedelta(days=1)
            entitlement.expires_at = datetime.combine(next_day, time.min, UTC)
    try:
        asyncio.run(_apply_entitlement(arguments.account, entitlement))
    except UNAVAILABLE_ERRORS:
        raise SystemExit("The database at DATABASE_URL is unavailable.") from None
    print(entitlement.model_dump_json(by_alias=True))


def _parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description="Grant or revoke an account's Pro entitlement.")
    parser.add_argument("action", choices=["grant", "revoke"])
    parser.add_argument("account", help="the account's email or user id")
    parser.add_argument("--plan", choices=get_args(SubscriptionPlan), default="monthly")
    parser.add_argument(
        "--until",
        type=date.fromisoformat,
        metavar="YYYY-MM-DD",
        help="the last day of Pro, in UTC (default: one plan period from now)",
    )
    return parser.parse_args()


async def _apply_entitlement(account: str, entitlement: Entitlement) -> None:
    async with connect_session(load_settings(DatabaseSettings)) as session:
        user = await _find_user(session, account.strip().lower())
        if user is None:
            raise SystemExit(f"No account has the email or user id {account!r}.")
        await set_entitlement(session, user.id, entitlement)


async def _find_user(session: AsyncSession, account: str) -> UserRow | None:
    try:
        user_id = UUID(account)
    except ValueError:
        return await find_user_by_email(session, account)
    return await session.get(UserRow, user_id)


if __name__ == "__main__":
    main()
