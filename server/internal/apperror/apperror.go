// Package apperror defines the errors that clients may see. Any other error is logged in full and
// reaches the client as a generic failure.
package apperror

import (
	"errors"
	"fmt"
	"time"

	"witmark/server/api"
)

// ErrUnknownUser means that the authenticated user has no users row: the account was deleted.
var ErrUnknownUser = New(api.ErrorCodeUnauthorized, "the account of this token does not exist")

// Error is a refusal or failure with a code from the contract.
type Error struct {
	Code api.ErrorCode
	// Message is sent to the client.
	Message string
	// RetryAfter is set for api.ErrorCodeRateLimited.
	RetryAfter time.Duration
	// Cause is logged, and never sent to the client.
	Cause error
}

func (e *Error) Error() string {
	if e.Cause == nil {
		return e.Message
	}
	return e.Message + ": " + e.Cause.Error()
}

func (e *Error) Unwrap() error {
	return e.Cause
}

// New returns an error with code and a formatted message.
func New(code api.ErrorCode, format string, args ...any) error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewInvalidField returns an invalid_request error that names field.
func NewInvalidField(field, format string, args ...any) error {
	return New(api.ErrorCodeInvalidRequest, "%s: %s", field, fmt.Sprintf(format, args...))
}

// NewRateLimited returns a rate_limited error for the rule called ruleName.
func NewRateLimited(ruleName string, retryAfter time.Duration) error {
	return &Error{Code: api.ErrorCodeRateLimited, Message: "rate limit " + ruleName + " exceeded", RetryAfter: retryAfter}
}

// NewUnavailable returns a service_unavailable error for a dependency that failed with cause.
func NewUnavailable(dependency string, cause error) error {
	return &Error{Code: api.ErrorCodeServiceUnavailable, Message: dependency + " is unavailable", Cause: cause}
}

// GetCode returns the code of err: empty for nil, and internal_error for an error without a code.
func GetCode(err error) api.ErrorCode {
	if err == nil {
		return ""
	}
	if appErr, ok := errors.AsType[*Error](err); ok {
		return appErr.Code
	}
	return api.ErrorCodeInternalError
}
