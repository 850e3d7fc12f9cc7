package httpapi_test

import (
	"math"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestOnlyTheExpectedOperationsAnswerWithoutAToken(t *testing.T) {
	t.Parallel()
	server, _, operations := newContractFixture(t)

	for _, operation := range operations {
		if !strings.HasPrefix(operation.path, "/auth/") && !slices.Contains([]string{"/health", "/ready", "/live"}, operation.path) {
			assert.Equal(t, http.StatusUnauthorized, operation.sendRequest(server.Client, nil).Status, operation.OperationID)
		}
	}
}

func TestEveryOperationRefusesTheTokenOfADeletedUser(t *testing.T) {
	t.Parallel()
	_, owner, operations := newContractFixture(t)
	for _, operation := range operations {
		if operation.method == http.MethodGet {
			operation.sendRequest(owner.Client, nil) // Fills the caches.
		}
	}

	owner.Delete("/me").RequireStatus(http.StatusNoContent)

	for _, operation := range operations {
		if operation.requiresToken() {
			assert.Equal(t, http.StatusUnauthorized, operation.sendRequest(owner.Client, nil).Status, operation.OperationID)
		}
	}
}

// isResourceID excludes clientId, an idempotency key that each user chooses.
func isResourceID(field string) bool {
	return strings.HasSuffix(field, "Id") && field != "clientId"
}

func TestEveryOperationAnswers404ForAnotherUsersIDs(t *testing.T) {
	t.Parallel()
	server, _, operations := newContractFixture(t)
	otherUser := server.CreateUser()

	for _, operation := range operations {
		if slices.ContainsFunc(operation.listFields(), isResourceID) {
			assert.Equal(t, http.StatusNotFound, operation.sendRequest(otherUser.Client, nil).Status, operation.OperationID)
		}
	}
}

func TestEveryJSONOperationRefusesAMalformedBody(t *testing.T) {
	t.Parallel()
	_, owner, operations := newContractFixture(t)

	for _, operation := range operations {
		for _, body := range []string{"{", "[]", "null", `"text"`, "\xff", " ", strings.Repeat("[", 20_000)} {
			if operation.bodyProperties != nil {
				assert.Equal(t, http.StatusBadRequest, operation.sendRawBody(owner.Client, body).Status, "%s body=%.20q", operation.OperationID, body)
			}
		}
	}
}

func TestEveryJSONOperationRefusesABodyAbove64KB(t *testing.T) {
	t.Parallel()
	_, owner, operations := newContractFixture(t)
	body := "{}" + strings.Repeat(" ", 64<<10-1)

	for _, operation := range operations {
		if operation.bodyProperties != nil {
			assert.Equal(t, http.StatusRequestEntityTooLarge, operation.sendRawBody(owner.Client, body).Status, operation.OperationID)
		}
	}
}

func TestEveryFieldRefusesANULCharacterByName(t *testing.T) {
	t.Parallel()
	_, owner, operations := newContractFixture(t)

	for _, operation := range operations {
		for _, field := range operation.listFields() {
			response := operation.sendRequest(owner.Client, fieldValues{field: "abc\x00def"})
			assert.Equal(t, http.StatusBadRequest, response.Status, "%s field=%s", operation.OperationID, field)
			assert.Contains(t, string(response.Body), field, operation.OperationID)
		}
	}
}

func TestNoFieldValueCausesAServerError(t *testing.T) {
	t.Parallel()
	_, owner, operations := newContractFixture(t)
	values := []any{
		nil, true, -1, 0.5, math.MaxInt64, math.MaxFloat64, []any{}, map[string]any{},
		"", " ", "%", "🦉", "O'Brien; --", strings.Repeat("a", 5000), "00000000-0000-0000-0000-000000000000",
		"0000-01-01", "9999-12-31", "0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59",
	}

	for _, operation := range operations {
		for _, field := range operation.listFields() {
			for _, value := range values {
				status := operation.sendRequest(owner.Client, fieldValues{field: value}).Status
				assert.Less(t, status, http.StatusInternalServerError, "%s %s=%.40v", operation.OperationID, field, value)
			}
		}
	}
}
