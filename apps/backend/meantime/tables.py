"""Imports every table, so that `metadata` describes the whole schema."""

from sqlmodel import SQLModel

from meantime.accounts import models as account_models
from meantime.billing import models as billing_models
from meantime.rate_limits import models as rate_limit_models
from meantime.records import models as record_models

__all__ = ["account_models", "billing_models", "metadata", "rate_limit_models", "record_models"]

metadata = SQLModel.metadata
