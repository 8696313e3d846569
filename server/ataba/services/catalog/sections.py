"""The sections of the operator's catalog."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from ataba.domain.catalog.limits import MAX_SECTION_COUNT
from ataba.domain.clock import get_current_time
from ataba.domain.errors import FieldError, NotFoundError, ReasonCode, RefusalError, validate_below_limit
from ataba.models.accounts.user import User
from ataba.models.catalog.item import Item, MenuSection
from ataba.models.catalog.store import Store
from ataba.models.database import db_session
from ataba.schemas.own_store.catalog import OwnSectionPage, OwnSectionResponse, SectionInput
from ataba.services.catalog.ownership import get_owned_store, lock_owned_catalog, mark_catalog_changed
from ataba.services.core.transactions import commit_transaction


def list_sections(store_id: UUID) -> Sequence[MenuSection]:
    return db_session.scalars(
        select(MenuSection)
        .where(MenuSection.store_id == store_id, MenuSection.archived_at.is_(None))
        .order_by(MenuSection.sort, MenuSection.id)
    ).all()


def get_section(store: Store, section_id: UUID) -> MenuSection:
    section = db_session.get(MenuSection, section_id)
    if section is None or section.store_id != store.id or section.archived_at is not None:
        raise NotFoundError("MenuSection", section_id)
    return section


def list_own_sections(user: User) -> OwnSectionPage:
    return OwnSectionPage(items=_build_responses(list_sections(get_owned_store(user).id)))


def create_section(user: User, section_input: SectionInput) -> OwnSectionResponse:
    store = lock_owned_catalog(user)
    sections = list_sections(store.id)
    validate_below_limit(len(sections), MAX_SECTION_COUNT, "sections per store")
    next_sort = sections[-1].sort + 1 if sections else 0
    section = MenuSection(store_id=store.id, sort=next_sort, **section_input.model_dump())
    db_session.add(section)
    mark_catalog_changed(store.id)
    commit_transaction()
    return OwnSectionResponse.model_validate(section)


def rename_section(user: User, section_id: UUID, section_input: SectionInput) -> OwnSectionResponse:
    section = get_section(lock_owned_catalog(user), section_id)
    section.name_en, section.name_ar = section_input.name_en, section_input.name_ar
    (response,) = _build_responses([section])
    mark_catalog_changed(section.store_id)
    commit_transaction()
    return response


def reorder_sections(user: User, section_ids: Sequence[UUID]) -> None:
    store = lock_owned_catalog(user)
    sections_by_id = {section.id: section for section in list_sections(store.id)}
    if sorted(section_ids) != sorted(sections_by_id):
        raise FieldError(
            "sectionIds", f"sectionIds must list each of the {len(sections_by_id)} sections once"
        )
    for index, section_id in enumerate(section_ids):
        sections_by_id[section_id].sort = index
    mark_catalog_changed(store.id)
    commit_transaction()


def archive_section(user: User, section_id: UUID) -> None:
    section = get_section(lock_owned_catalog(user), section_id)
    if _count_items([section]):
        raise RefusalError(ReasonCode.SECTION_NOT_EMPTY, f"section {section_id} still has items")
    section.archived_at = get_current_time()
    mark_catalog_changed(section.store_id)
    commit_transaction()


def _count_items(sections: Sequence[MenuSection]) -> dict[UUID, int]:
    """Return the item count of each section that has items."""
    rows = db_session.execute(
        select(Item.section_id, func.count())
        .where(Item.section_id.in_([section.id for section in sections]), Item.archived_at.is_(None))
        .group_by(Item.section_id)
    )
    return dict(rows.all())


def _build_responses(sections: Sequence[MenuSection]) -> list[OwnSectionResponse]:
    item_counts = _count_items(sections)
    return [
        OwnSectionResponse(
            id=section.id,
            name_en=section.name_en,
            name_ar=section.name_ar,
            item_count=item_counts.get(section.id, 0),
        )
        for section in sections
    ]
