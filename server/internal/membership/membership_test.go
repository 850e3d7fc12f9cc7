package membership_test

import (
	"net/http"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/testsupport"
)

const month = 30 * 24 * time.Hour

func uploadReceipt(user *apitest.User, request api.EntitlementRequest) api.User {
	return apitest.Decode[api.User](user.Put("/me/entitlement", request))
}

func TestFirstPurchaseGrantsMembershipAndTheFirstNumber(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	user := uploadReceipt(server.CreateUser(), server.IssueReceipt("first", month))

	require.True(t, user.IsMember)
	require.Equal(t, 1, user.MemberNumber.MustGet())
}

func TestFiftyConcurrentPurchasesGetConsecutiveNumbers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	memberNumbers := testsupport.RunConcurrently(50, func(index int) int {
		return uploadReceipt(server.CreateUser(), server.IssueReceipt(strconv.Itoa(index), month)).MemberNumber.MustGet()
	})

	slices.Sort(memberNumbers)
	for index, memberNumber := range memberNumbers {
		require.Equal(t, index+1, memberNumber)
	}
}

func TestConcurrentPurchasesOfOneUserUseOneNumber(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUser()

	testsupport.RunConcurrently(10, func(index int) api.User {
		return uploadReceipt(user, server.IssueReceipt(strconv.Itoa(index), month))
	})

	require.Equal(t, 2, uploadReceipt(server.CreateUser(), server.IssueReceipt("next", month)).MemberNumber.MustGet())
}

func TestReceiptServesOnlyOneOfSeveralConcurrentAccounts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	receipt := server.IssueReceipt("shared", month)

	statuses := testsupport.RunConcurrently(10, func(int) int { return server.CreateUser().Put("/me/entitlement", receipt).Status })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 9}, testsupport.CountValues(statuses))
}

func TestRenewalReceiptCannotMoveToAnotherAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	uploadReceipt(server.CreateUser(), server.IssueReceipt("shared", month))

	server.CreateUser().Put("/me/entitlement", server.IssueReceipt("shared", 2*month)).
		RequireError(http.StatusConflict, api.ErrorCodeReceiptInUse)
}

func TestMembershipLapsesAtItsExpiryAndKeepsItsNumber(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUser()
	uploadReceipt(user, server.IssueReceipt("first", month))

	server.Clock.Advance(month)

	actual := apitest.Decode[api.User](user.Get("/me"))
	require.False(t, actual.IsMember)
	require.Equal(t, 1, actual.MemberNumber.MustGet())
}

func TestRenewalExtendsTheMembership(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUser()
	uploadReceipt(user, server.IssueReceipt("first", month))

	actual := uploadReceipt(user, server.IssueReceipt("first", 2*month))

	require.Equal(t, testsupport.StartTime.Add(2*month), actual.MembershipExpiresAt.MustGet())
}

func TestOlderReceiptDoesNotUndoARefund(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUser()
	purchase := server.IssueReceipt("first", month)
	uploadReceipt(user, purchase)
	uploadReceipt(user, server.IssueReceipt("first", 0))

	require.False(t, uploadReceipt(user, purchase).IsMember)
}

func TestExpiredSubscriptionDoesNotEndAnotherActiveOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUser()
	uploadReceipt(user, server.IssueReceipt("active", month))

	require.True(t, uploadReceipt(user, server.IssueReceipt("expired", -month)).IsMember)
}

func TestExpiredReceiptAssignsNoNumber(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	require.True(t, uploadReceipt(server.CreateUser(), server.IssueReceipt("expired", 0)).MemberNumber.IsNull())
}

func TestRestoreAfterAccountDeletionGetsANewNumber(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	deletedUser, receipt := server.CreateUser(), server.IssueReceipt("first", month)
	uploadReceipt(deletedUser, receipt)
	deletedUser.Delete("/me").RequireStatus(http.StatusNoContent)

	require.Equal(t, 2, uploadReceipt(server.CreateUser(), receipt).MemberNumber.MustGet())
}

func TestReceiptThatTheStoreDidNotIssueIsRefused(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).CreateUser().Put("/me/entitlement", api.EntitlementRequest{Receipt: "unknown"}).
		RequireError(http.StatusBadRequest, api.ErrorCodeReceiptInvalid)
}

func TestServerWithoutAVerifierGrantsNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(setup *apitest.Setup) { setup.Dependencies.ReceiptVerifier = nil })

	server.CreateUser().Put("/me/entitlement", server.IssueReceipt("first", month)).
		RequireError(http.StatusServiceUnavailable, api.ErrorCodeBillingUnavailable)
}
