from datetime import timedelta

import pytest
from rest_framework_simplejwt.token_blacklist.models import BlacklistedToken

from accounts.models import SignInCode
from accounts.tasks import delete_expired_credentials
from tests.accounts.sign_in import receive_code

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(59, 1), (60, 0)])
def test_code_is_kept_while_the_hourly_limits_count_it(clock, age_minutes, expected_count):
    receive_code()
    clock.shift(timedelta(minutes=age_minutes))

    delete_expired_credentials()

    assert SignInCode.objects.count() == expected_count


@pytest.mark.parametrize(("age_days", "expected_count"), [(364, 1), (366, 0)])
def test_token_stays_blacklisted_until_it_expires(clock, user_client, age_days, expected_count):
    user_client.post("/auth/sign-out")
    clock.shift(timedelta(days=age_days))

    delete_expired_credentials()

    assert BlacklistedToken.objects.count() == expected_count
