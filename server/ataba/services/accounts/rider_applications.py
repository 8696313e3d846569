"""The form with which a rider asks an admin for approval."""

from ataba.domain.approvals import validate_application_editable
from ataba.domain.clock import get_current_time
from ataba.domain.enums import ApprovalStatus, Role, VehicleType
from ataba.domain.errors import FieldError, ReasonCode, RefusalError
from ataba.domain.text import normalize_digits
from ataba.models.accounts.user import User
from ataba.models.city import City
from ataba.models.database import db_session
from ataba.models.delivery.rider import Rider
from ataba.schemas.accounts.rider_applications import RiderApplicationInput
from ataba.services.accounts.sessions import announce_account_change
from ataba.services.accounts.users import lock_rider_profile, lock_user, validate_applicant_role
from ataba.services.core.transactions import commit_transaction, get_row


def get_rider_application(user: User) -> Rider:
    validate_applicant_role(user, Role.RIDER)
    return get_row(Rider, user.id)


def submit_rider_application(user: User, application: RiderApplicationInput) -> Rider:
    """Create the application, or replace one that is pending or declined."""
    lock_user(user)
    validate_applicant_role(user, Role.RIDER)
    rider = lock_rider_profile(user)
    if rider is not None:
        validate_application_editable(rider.status)
    city = db_session.get(City, application.city_id)
    if city is None or not city.active:
        raise RefusalError(ReasonCode.CITY_NOT_SERVED, f"cityId={application.city_id} is not an active city")

    rider = rider or Rider(user_id=user.id)
    rider.city_id = city.id
    rider.vehicle_type = application.vehicle_type
    rider.plate_number = _normalize_plate_number(application)
    rider.status = ApprovalStatus.PENDING
    rider.status_reason = None
    rider.submitted_at = get_current_time()
    db_session.add(rider)
    announce_account_change(user.id)
    commit_transaction()
    return rider


def _normalize_plate_number(application: RiderApplicationInput) -> str | None:
    if application.vehicle_type is VehicleType.BICYCLE:
        return None
    if application.plate_number is None:
        raise FieldError("plateNumber", f"plateNumber is required for vehicleType={application.vehicle_type}")
    return normalize_digits(application.plate_number)
