from starlette.applications import Starlette
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from tests.support.google_oauth import FakeGoogleOAuth

APPLICATION_PATH = "/androidpublisher/v3/applications/app.kerbnote"


def create_line_item(product_id, expires_at, *, order_id="GPA.1000-0001", **fields):
    return {
        "productId": product_id,
        "expiryTime": expires_at.strftime("%Y-%m-%dT%H:%M:%S.000Z"),
        "latestSuccessfulOrderId": order_id,
        "autoRenewingPlan": {"autoRenewEnabled": True},
        **fields,
    }


class FakeGooglePlay:
    """The Google Play Developer API's subscription and order methods, and its token endpoint."""

    def __init__(self):
        self.oauth = FakeGoogleOAuth(scope="https://www.googleapis.com/auth/androidpublisher")
        self.purchases = {}
        self.order_states = {}
        self.error_status_code = None
        self.read_count = 0
        self.app = Starlette(
            routes=[
                self.oauth.route,
                Route(f"{APPLICATION_PATH}/orders/{{order_id}}", self._get_order),
                self._create_route("GET", "subscriptionsv2/tokens/{token}", self._get),
                self._create_route("POST", "subscriptionsv2/tokens/{token}:cancel", self._cancel),
                self._create_route(
                    "POST", "subscriptions/{product}/tokens/{token}:acknowledge", self._acknowledge
                ),
            ]
        )

    def create_environment(self, directory, base_url):
        return {
            "GOOGLE_PLAY_SERVICE_ACCOUNT_PATH": str(self.oauth.write_key_file(directory, base_url)),
            "GOOGLE_PLAY_BASE_URL": base_url,
        }

    def set_subscription(
        self,
        token,
        *,
        expires_at,
        product_id="kerbnote_premium_monthly",
        state="ACTIVE",
        order_id="GPA.1000-0001",
        account_id=None,
        **fields,
    ):
        self.purchases[token] = {
            "kind": "androidpublisher#subscriptionPurchaseV2",
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "lineItems": [create_line_item(product_id, expires_at, order_id=order_id)],
            **fields,
        }
        self.order_states.setdefault(order_id, "PROCESSED")
        if account_id is not None:
            identifiers = {"obfuscatedExternalAccountId": account_id}
            self.purchases[token]["externalAccountIdentifiers"] = identifiers

    def _create_route(self, method, path, handler):
        async def handle_request(request):
            purchase = self.purchases.get(request.path_params["token"])
            if not self.oauth.is_authorized(request):
                return JSONResponse({"error": {"code": 401}}, 401)
            if self.error_status_code or purchase is None:
                status_code = self.error_status_code or 400
                return JSONResponse({"error": {"code": status_code}}, status_code)
            return await handler(request, purchase)

        return Route(f"{APPLICATION_PATH}/purchases/{path}", handle_request, methods=[method])

    async def _get(self, request, purchase):
        self.read_count += 1
        return JSONResponse(purchase)

    async def _get_order(self, request):
        order_id = request.path_params["order_id"]
        if not self.oauth.is_authorized(request):
            return JSONResponse({"error": {"code": 401}}, 401)
        if order_id not in self.order_states:
            return JSONResponse({"error": {"code": 404}}, 404)
        return JSONResponse({"orderId": order_id, "state": self.order_states[order_id]})

    async def _acknowledge(self, request, purchase):
        purchase["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return Response(status_code=204)

    async def _cancel(self, request, purchase):
        cancellation_type = (await request.json())["cancellationContext"]["cancellationType"]
        if cancellation_type != "USER_REQUESTED_STOP_RENEWALS":
            return JSONResponse({"error": {"code": 400}}, 400)
        purchase["subscriptionState"] = "SUBSCRIPTION_STATE_CANCELED"
        # Google omits a boolean field that is false.
        purchase["lineItems"][0]["autoRenewingPlan"] = {}
        return JSONResponse({})
