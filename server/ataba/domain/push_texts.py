"""The wording of push notifications, and which party is told of which order status."""

from typing import NamedTuple

from ataba.domain.enums import Language, OrderKind, OrderStatus
from ataba.domain.orders.transitions import Actor
from ataba.domain.text import select_translation


class PushText(NamedTuple):
    en: str
    ar: str

    def render_text(self, language: Language, **values: object) -> str:
        return select_translation(language, self.en, self.ar).format(**values)


ORDER_TITLE = PushText("Order {number}", "الطلب {number}")
OFFER_TITLE = PushText("New offer", "عرض توصيل جديد")
OFFER_BODY = PushText("Earn {pay}. Open Ataba to accept.", "اكسب {pay}. افتح عتبة لقبول العرض.")
MISSED_OFFERS_TITLE = PushText("You’re off duty", "أنت خارج الدوام")
MISSED_OFFERS_BODY = PushText(
    "You missed several offers in a row. Go online to get more.",
    "فاتتك عدة عروض متتالية. ابدأ الدوام لتصلك عروض جديدة.",
)
REPLACEMENT_BODY = PushText(
    "An item ran out. Review the store’s replacement.", "نفد أحد الأصناف. راجع البديل الذي اقترحه المتجر."
)
UNASSIGNMENT_BODY = PushText("This job is no longer assigned to you.", "لم تعد هذه المهمة مسندة إليك.")

_CANCELLED = PushText("This order was cancelled.", "تم إلغاء هذا الطلب.")

ORDER_BODIES: dict[OrderKind, dict[OrderStatus, dict[Actor, PushText]]] = {
    OrderKind.GOODS: {
        OrderStatus.SCHEDULED: {
            Actor.STORE_OPERATOR: PushText("You have a new scheduled order.", "لديك طلب مجدول جديد."),
        },
        OrderStatus.PLACED: {
            Actor.CUSTOMER: PushText("We sent your order to the store.", "أرسلنا طلبك إلى المتجر."),
            Actor.STORE_OPERATOR: PushText("A new order is waiting for you.", "طلب جديد بانتظار ردك."),
        },
        OrderStatus.ACCEPTED: {
            Actor.CUSTOMER: PushText("The store accepted your order.", "قبِل المتجر طلبك.")
        },
        OrderStatus.PREPARING: {
            Actor.CUSTOMER: PushText("Your order is being prepared.", "طلبك قيد التحضير.")
        },
        OrderStatus.READY: {
            Actor.CUSTOMER: PushText("Your order is ready for the rider.", "طلبك جاهز وبانتظار المندوب."),
            Actor.RIDER: PushText("The order is ready for pickup.", "الطلب جاهز للاستلام."),
        },
        OrderStatus.PICKED_UP: {
            Actor.CUSTOMER: PushText("Your order is on the way.", "طلبك في الطريق إليك.")
        },
        OrderStatus.DELIVERED: {Actor.CUSTOMER: PushText("Your order has arrived.", "وصل طلبك.")},
        OrderStatus.REJECTED: {
            Actor.CUSTOMER: PushText("The store couldn’t take your order.", "تعذّر على المتجر قبول طلبك."),
            Actor.STORE_OPERATOR: PushText(
                "This order wasn’t answered in time.", "انتهت مهلة الرد على هذا الطلب."
            ),
        },
        OrderStatus.CANCELLED: dict.fromkeys((Actor.CUSTOMER, Actor.STORE_OPERATOR, Actor.RIDER), _CANCELLED),
    },
    OrderKind.PARCEL: {
        OrderStatus.PLACED: {
            Actor.CUSTOMER: PushText("We’re finding a rider for your parcel.", "نبحث عن مندوب لتوصيل الطرد."),
        },
        OrderStatus.ACCEPTED: {
            Actor.CUSTOMER: PushText(
                "A rider is coming for your parcel.", "المندوب في الطريق لاستلام الطرد."
            ),
        },
        OrderStatus.PICKED_UP: {
            Actor.CUSTOMER: PushText("Your parcel is on the way.", "الطرد في الطريق إلى المستلم."),
        },
        OrderStatus.DELIVERED: {Actor.CUSTOMER: PushText("Your parcel was delivered.", "تم تسليم الطرد.")},
        OrderStatus.CANCELLED: dict.fromkeys((Actor.CUSTOMER, Actor.RIDER), _CANCELLED),
    },
}
