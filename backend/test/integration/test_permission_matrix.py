"""Every operation of the server, called by every kind of caller."""

import pytest
from django.urls import URLResolver, get_resolver
from drf_spectacular.generators import SchemaGenerator

ACTORS = ("anonymous", "non_member", "removed_member", "co_caregiver", "owner", "linked_phone", "unlinked_phone")

OK = "success"
UNAUTHENTICATED = "401 not_authenticated"
REVOKED = "403 access_revoked"
DENIED = "403 permission_denied"
NOT_FOUND = "404 not_found"
ACCEPTED = "item accepted"
REJECTED = "item rejected"

# Each policy lists the expected outcomes in the order of ACTORS.
PUBLIC = (OK, OK, OK, OK, OK, OK, OK)
ANY_CAREGIVER = (UNAUTHENTICATED, OK, OK, OK, OK, DENIED, REVOKED)
MEMBER = (UNAUTHENTICATED, REVOKED, REVOKED, OK, OK, DENIED, REVOKED)
MEMBER_BY_NESTED_ID = (UNAUTHENTICATED, NOT_FOUND, NOT_FOUND, OK, OK, DENIED, REVOKED)

POLICY_BY_OPERATION = {
    "getHealth": PUBLIC,
    "getServerInfo": PUBLIC,
    "signUp": PUBLIC,
    "signIn": PUBLIC,
    "requestMagicLink": PUBLIC,
    "redeemMagicLink": PUBLIC,
    "claimLink": PUBLIC,
    "signOut": ANY_CAREGIVER,
    "getAccount": ANY_CAREGIVER,
    "updateAccount": ANY_CAREGIVER,
    "verifyEmail": ANY_CAREGIVER,
    "resendVerification": ANY_CAREGIVER,
    "changePassword": ANY_CAREGIVER,
    "deleteAccount": ANY_CAREGIVER,
    "listLearners": ANY_CAREGIVER,
    "createLearner": ANY_CAREGIVER,
    "joinByCode": ANY_CAREGIVER,
    "listNotifications": ANY_CAREGIVER,
    "acknowledgeNotifications": ANY_CAREGIVER,
    "registerPushToken": ANY_CAREGIVER,
    "listTimeZones": ANY_CAREGIVER,
    "suggestSymbols": ANY_CAREGIVER,
    "getLearner": MEMBER,
    "updateLearner": MEMBER,
    "listMembers": MEMBER,
    "removeMember": MEMBER,
    "createInvite": MEMBER,
    "createLink": MEMBER,
    "unlinkDevice": MEMBER,
    "uploadImage": MEMBER,
    "listRoutines": MEMBER,
    "createRoutine": MEMBER,
    "listSchedule": MEMBER,
    "listRepeatRules": MEMBER,
    "listPastRoutines": MEMBER,
    "getProgress": MEMBER,
    "getRoutine": MEMBER_BY_NESTED_ID,
    "saveRoutine": MEMBER_BY_NESTED_ID,
    "approveRoutine": MEMBER_BY_NESTED_ID,
    "archiveRoutine": MEMBER_BY_NESTED_ID,
    "generateSteps": MEMBER_BY_NESTED_ID,
    "suggestStep": MEMBER_BY_NESTED_ID,
    "getScheduleEntry": MEMBER_BY_NESTED_ID,
    "createScheduleEntry": MEMBER_BY_NESTED_ID,
    "updateScheduleEntry": MEMBER_BY_NESTED_ID,
    "cancelScheduleEntry": MEMBER_BY_NESTED_ID,
    "startScheduleEntry": MEMBER_BY_NESTED_ID,
    "refreshScheduleEntry": MEMBER_BY_NESTED_ID,
    "skipCard": MEMBER_BY_NESTED_ID,
    "stopRepeatRule": MEMBER_BY_NESTED_ID,
    "deleteLearner": (UNAUTHENTICATED, REVOKED, REVOKED, DENIED, OK, DENIED, REVOKED),
    "reportDeviceStatus": (UNAUTHENTICATED, DENIED, DENIED, DENIED, DENIED, OK, REVOKED),
    "getSync": (UNAUTHENTICATED, REVOKED, REVOKED, OK, OK, OK, REVOKED),
    "getImage": (UNAUTHENTICATED, NOT_FOUND, NOT_FOUND, OK, OK, OK, REVOKED),
    # The unlinked phone's check is rejected because it was made after the unlinking.
    "uploadCompletions": (UNAUTHENTICATED, REJECTED, REJECTED, ACCEPTED, ACCEPTED, ACCEPTED, REJECTED),
}


@pytest.fixture(scope="module")
def route_by_operation():
    """Read from the URL configuration, so that a stale openapi.yaml cannot hide an endpoint."""
    paths = SchemaGenerator().get_schema(public=True)["paths"]
    return {operation["operationId"]: (method, path) for path in paths for method, operation in paths[path].items()}


def count_url_patterns(resolver):
    return sum(count_url_patterns(item) if isinstance(item, URLResolver) else 1 for item in resolver.url_patterns)


def get_outcome(operation_id, response):
    if response.status_code >= 300:
        return f"{response.status_code} {response.json()['code']}"
    return f"item {response.json()['results'][0]['status']}" if operation_id == "uploadCompletions" else OK


def test_matrix_lists_every_operation(route_by_operation):
    assert set(POLICY_BY_OPERATION) == set(route_by_operation)


def test_magic_link_page_is_the_only_url_without_an_operation(route_by_operation):
    api_paths = {path for _, path in route_by_operation.values()}

    assert count_url_patterns(get_resolver()) == len(api_paths | {"/magic-link"})


@pytest.mark.django_db
@pytest.mark.parametrize("actor", ACTORS)
@pytest.mark.parametrize("operation_id", POLICY_BY_OPERATION)
def test_operation_enforces_its_policy(scenario, route_by_operation, operation_id, actor):
    method, path_template = route_by_operation[operation_id]

    response = getattr(scenario.clients[actor], method)(
        path_template.format(**scenario.get_path_parameters(path_template)),
        scenario.get_query() if method == "get" else scenario.build_body(operation_id),
        format="multipart" if operation_id == "uploadImage" else "json",
    )

    assert get_outcome(operation_id, response) == POLICY_BY_OPERATION[operation_id][ACTORS.index(actor)]
