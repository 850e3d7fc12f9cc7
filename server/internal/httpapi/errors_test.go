package httpapi

import (
	"errors"
	"regexp"
	"strconv"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
)

func TestEveryErrorCodeHasTheStatusThatTheContractLists(t *testing.T) {
	document, err := openapi3.NewLoader().LoadFromData(api.OpenAPIDocument)
	require.NoError(t, err)
	schema := document.Components.Schemas["ErrorCode"].Value

	// The description is a list of statuses, each followed by its codes.
	expected, status := map[api.ErrorCode]int{}, 0
	for _, word := range regexp.MustCompile(`\w+`).FindAllString(schema.Description, -1) {
		if number, err := strconv.Atoi(word); err == nil {
			status = number
		} else {
			expected[api.ErrorCode(word)] = status
		}
	}

	require.Len(t, expected, len(schema.Enum))
	require.Equal(t, expected, statusByErrorCode)
}

func TestUnexpectedErrorIsReplacedByAGenericOne(t *testing.T) {
	actual := toAppError(errors.New(`relation "users" does not exist`))

	require.Equal(t, api.ErrorCodeInternalError, actual.Code)
	require.Equal(t, "internal server error", actual.Message)
}

func TestDeadlockIsReportedAsRetryable(t *testing.T) {
	actual := toAppError(&pgconn.PgError{Code: pgerrcode.DeadlockDetected})

	require.Equal(t, api.ErrorCodeServiceUnavailable, actual.Code)
}
