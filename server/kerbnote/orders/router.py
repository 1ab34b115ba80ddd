from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kerbnote.auth.dependencies import CurrentUser
from kerbnote.billing.queries import find_payment_id
from kerbnote.codes.service import get_own_code
from kerbnote.core.dependencies import RequestUnitOfWork
from kerbnote.core.i18n import Language
from kerbnote.core.pagination import DEFAULT_PAGE_SIZE, CursorParameter, PageSize
from kerbnote.orders import presentation, service
from kerbnote.orders.allowance import compute_allowance
from kerbnote.orders.schemas import Label, LabelPreview, Order, OrderCreate, OrderOptions, OrderPage
from kerbnote.shipping.schemas import Address

router = APIRouter(tags=["orders"])


@router.get("/vehicles/{vehicle_id}/order-options")
async def get_order_options(
    vehicle_id: UUID, user: CurrentUser, uow: RequestUnitOfWork, language: Language = Language.EN
) -> OrderOptions:
    """Every template with the vehicle's code and captions in `language`, and what is left."""
    vehicle = await service.get_owned_vehicle(uow, user=user, vehicle_id=vehicle_id)
    service.require_orderable(user, vehicle)
    payment_id = await find_payment_id(uow, user_id=user.id)
    return presentation.present_options(
        uow.settings,
        code=await get_own_code(uow, vehicle_id=vehicle.id),
        language=language,
        allowance=await compute_allowance(uow, vehicle=vehicle, payment_id=payment_id),
    )


@router.get("/label-preview")
async def preview_label(
    user: CurrentUser, label: Annotated[Label, Query()] = "", language: Language = Language.EN
) -> LabelPreview:
    """Lay out `label` as it is printed. Refuses a label that an order would."""
    service.check_label(user, label)
    return presentation.present_label(language, label)


@router.post("/orders", status_code=201)
async def create_order(body: OrderCreate, user: CurrentUser, uow: RequestUnitOfWork) -> Order:
    order = await service.create_order(uow, user=user, fields=body)
    return presentation.present_order(uow.settings, order, language=user.language)


@router.get("/orders")
async def list_orders(
    user: CurrentUser,
    uow: RequestUnitOfWork,
    cursor: CursorParameter = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> OrderPage:
    orders, next_cursor = await service.list_orders(uow, user=user, cursor=cursor, limit=limit)
    items = [presentation.present_order_summary(order) for order in orders]
    return OrderPage(items=items, next_cursor=next_cursor)


@router.get("/orders/{order_id}")
async def get_order(order_id: UUID, user: CurrentUser, uow: RequestUnitOfWork) -> Order:
    order = await service.get_order(uow, user=user, order_id=order_id)
    return presentation.present_order(uow.settings, order, language=user.language)


@router.put("/orders/{order_id}/address")
async def correct_order_address(
    order_id: UUID, body: Address, user: CurrentUser, uow: RequestUnitOfWork
) -> Order:
    order = await service.correct_address(uow, user=user, order_id=order_id, address=body)
    return presentation.present_order(uow.settings, order, language=user.language)


@router.post("/orders/{order_id}/cancel")
async def cancel_order(order_id: UUID, user: CurrentUser, uow: RequestUnitOfWork) -> Order:
    order = await service.cancel_order(uow, user=user, order_id=order_id)
    return presentation.present_order(uow.settings, order, language=user.language)
