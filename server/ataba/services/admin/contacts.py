from ataba.models.accounts.user import User
from ataba.schemas.admin.partners import ContactResponse


def build_contact(user: User) -> ContactResponse:
    return ContactResponse(name=user.name, phone=user.contact_phone or user.phone, email=user.email)
