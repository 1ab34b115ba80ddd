import jwt
from cryptography.hazmat.primitives.asymmetric import ec
from starlette.applications import Starlette
from starlette.responses import JSONResponse, PlainTextResponse
from starlette.routing import Route

from tests.support.google_oauth import encode_private_key

KEY_ID = "2X9R4HXF34"
ISSUER_ID = "57246542-96fe-1a63-e053-0824d011072a"


def to_milliseconds(time):
    return int(time.timestamp() * 1000)


class FakeAppStore:
    """Get All Subscription Statuses, served under /Production and /Sandbox."""

    def __init__(self):
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.bundle_id = "app.kerbnote"
        self.subscriptions = {}
        self.error_responses = {}
        path = "/{environment}/inApps/v1/subscriptions/{transaction_id}"
        self.app = Starlette(routes=[Route(path, self._get_statuses)])

    def create_environment(self, directory, base_url):
        key_path = directory / "SubscriptionKey.p8"
        key_path.write_text(encode_private_key(self.private_key))
        return {
            "APP_STORE_KEY_PATH": str(key_path),
            "APP_STORE_KEY_ID": KEY_ID,
            "APP_STORE_ISSUER_ID": ISSUER_ID,
            "APP_STORE_BASE_URL": f"{base_url}/Production",
            "APP_STORE_SANDBOX_BASE_URL": f"{base_url}/Sandbox",
        }

    def set_subscription(
        self,
        original_transaction_id,
        *,
        expires_at,
        product_id="kerbnote_premium_monthly",
        status=1,
        transaction_id="2000000000000001",
        account_id=None,
        environment="Production",
        **renewal_fields,
    ):
        transaction = {
            "transactionId": transaction_id,
            "originalTransactionId": original_transaction_id,
            "bundleId": self.bundle_id,
            "productId": product_id,
            "expiresDate": to_milliseconds(expires_at),
            "environment": environment,
        }
        if account_id is not None:
            transaction["appAccountToken"] = account_id
        renewal = {"autoRenewStatus": 1, "autoRenewProductId": product_id, **renewal_fields}
        signing_key = jwt.Key.load(self.private_key, "ES256")
        self.subscriptions[environment, original_transaction_id] = {
            "originalTransactionId": original_transaction_id,
            "status": status,
            "signedTransactionInfo": jwt.encode(transaction, signing_key),
            "signedRenewalInfo": jwt.encode(renewal, signing_key),
        }

    def _is_authorized(self, request):
        token = request.headers["authorization"].removeprefix("Bearer ")
        claims = jwt.decode(
            token,
            jwt.Key.load(self.private_key.public_key(), "ES256"),
            audience="appstoreconnect-v1",
            issuer=ISSUER_ID,
            options={"verify_exp": False, "verify_iat": False},
        )
        return (
            jwt.get_unverified_header(token) == {"alg": "ES256", "kid": KEY_ID, "typ": "JWT"}
            and claims["bid"] == "app.kerbnote"
            and 0 < claims["exp"] - claims["iat"] <= 3600
        )

    async def _get_statuses(self, request):
        environment = request.path_params["environment"]
        if not self._is_authorized(request):
            return PlainTextResponse("Unauthenticated", 401)
        if environment in self.error_responses:
            return self.error_responses[environment]
        item = self.subscriptions.get((environment, request.path_params["transaction_id"]))
        if item is None:
            return JSONResponse({"errorCode": 4040010, "errorMessage": "Not found."}, 404)
        group = {"subscriptionGroupIdentifier": "21000001", "lastTransactions": [item]}
        return JSONResponse(
            {"environment": environment, "bundleId": self.bundle_id, "data": [group]}
        )
