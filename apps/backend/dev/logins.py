"""The two test logins."""

from tzlocal import get_localzone_name

from dev.sample_week import build_sample_week
from meantime.accounts.hashing import hash_password
from meantime.accounts.schemas import AnonymousAccountRequest
from meantime.accounts.service import create_user, find_user_by_email
from meantime.billing.schemas import FREE_ENTITLEMENT
from meantime.billing.service import create_subscription, set_entitlement
from meantime.database import connect_session
from meantime.settings import Settings
from meantime.sync.push import apply_push

FREE_EMAIL = "free@example.com"
PRO_EMAIL = "pro@example.com"
PASSWORD = "meantime-dev"


async def seed_logins(settings: Settings) -> None:
    """Create the logins if they are missing, and restore their password, plan and sample dates."""
    password_hash = await hash_password(settings, PASSWORD)
    entitlements_by_email = {
        FREE_EMAIL: FREE_ENTITLEMENT,
        PRO_EMAIL: create_subscription("annual"),
    }
    async with connect_session(settings) as session:
        for email, entitlement in entitlements_by_email.items():
            user = await find_user_by_email(session, email) or await create_user(
                session, AnonymousAccountRequest(timezone=get_localzone_name() or "UTC")
            )
            user.email = email
            user.password_hash = password_hash
            await session.commit()

            now = user.get_local_time()
            start_of_today = now.replace(hour=0, minute=0, second=0, microsecond=0)
            await apply_push(session, user.id, build_sample_week(start_of_today))
            await set_entitlement(session, user.id, entitlement)
