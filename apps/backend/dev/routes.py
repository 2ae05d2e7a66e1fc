"""Routes that only the dev entry serves."""

from fastapi import APIRouter

from dev.fakes import PrintingMailer
from meantime.accounts.dependencies import CurrentUser
from meantime.billing.schemas import FREE_ENTITLEMENT, Entitlement, SubscriptionPlan
from meantime.billing.service import create_subscription, load_billing_status, set_entitlement
from meantime.dependencies import SessionDep
from meantime.mail.contract import Mail
from meantime.schema_types import Instant, Schema


class EntitlementRequest(Schema):
    pro: bool
    plan: SubscriptionPlan | None = None
    expires_at: Instant | None = None


def create_dev_router(mailer: PrintingMailer) -> APIRouter:
    router = APIRouter(prefix="/dev", tags=["dev"])

    @router.get("/mail")
    async def list_mails(to: str | None = None) -> list[Mail]:
        """Return the mails sent since the server started, oldest first."""
        return [mail for mail in mailer.sent_mails if to is None or mail.to == to.strip().lower()]

    @router.post("/entitlement")
    async def replace_entitlement(
        body: EntitlementRequest, user: CurrentUser, session: SessionDep
    ) -> Entitlement:
        entitlement = FREE_ENTITLEMENT
        if body.pro:
            entitlement = create_subscription(body.plan or "monthly")
            entitlement.expires_at = body.expires_at or entitlement.expires_at
        await set_entitlement(session, user.id, entitlement)
        _, stored_entitlement = await load_billing_status(session, user)
        return stored_entitlement

    return router
