package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"net/http"
	"runtime/debug"
	"strconv"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"witmark/server/api"
	"witmark/server/internal/apperror"
	"witmark/server/internal/postgres"
)

const (
	// statusClientClosedRequest follows nginx, and keeps disconnects out of the 5xx metrics.
	statusClientClosedRequest = 499
	userLookupTimeout         = time.Second
)

var statusByErrorCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:     http.StatusBadRequest,
	api.ErrorCodeInvalidName:        http.StatusBadRequest,
	api.ErrorCodePhotoInvalid:       http.StatusBadRequest,
	api.ErrorCodeReceiptInvalid:     http.StatusBadRequest,
	api.ErrorCodeUnauthorized:       http.StatusUnauthorized,
	api.ErrorCodeEmailCodeInvalid:   http.StatusUnauthorized,
	api.ErrorCodeEmailCodeExpired:   http.StatusUnauthorized,
	api.ErrorCodeAppleTokenInvalid:  http.StatusUnauthorized,
	api.ErrorCodeAccountDeleted:     http.StatusUnauthorized,
	api.ErrorCodeDailyLimitReached:  http.StatusForbidden,
	api.ErrorCodeGuildOwnerRequired: http.StatusForbidden,
	api.ErrorCodeNotFound:           http.StatusNotFound,
	api.ErrorCodeGuildCodeNotFound:  http.StatusNotFound,
	api.ErrorCodeDisplayNameTaken:   http.StatusConflict,
	api.ErrorCodeQuestionNotDue:     http.StatusConflict,
	api.ErrorCodeStaleAttempt:       http.StatusConflict,
	api.ErrorCodeStaleGrade:         http.StatusConflict,
	api.ErrorCodeQuestionRevised:    http.StatusConflict,
	api.ErrorCodeAlreadyReported:    http.StatusConflict,
	api.ErrorCodeReceiptInUse:       http.StatusConflict,
	api.ErrorCodeGuildFull:          http.StatusConflict,
	api.ErrorCodeGuildLimitReached:  http.StatusConflict,
	api.ErrorCodePayloadTooLarge:    http.StatusRequestEntityTooLarge,
	api.ErrorCodeRateLimited:        http.StatusTooManyRequests,
	api.ErrorCodeInternalError:      http.StatusInternalServerError,
	api.ErrorCodeServiceUnavailable: http.StatusServiceUnavailable,
	api.ErrorCodeBillingUnavailable: http.StatusServiceUnavailable,
}

// abortWithError ends the request. writeErrors sends the response, and logRequests logs err.
func abortWithError(c *gin.Context, err error) {
	_ = c.Error(err)
	c.Abort()
}

func abortWithPanic(c *gin.Context, recovered any) {
	abortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

// abortWithBodyError replaces the decoder's message, which names Go types.
func abortWithBodyError(c *gin.Context, err error) {
	field := "body"
	if typeErr, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		field = typeErr.Field
	}
	abortWithError(c, apperror.NewInvalidField(field, "does not match the schema"))
}

// abortWithParameterError keeps only the first clause of err, which names the parameter.
func abortWithParameterError(c *gin.Context, err error, _ int) {
	summary, _, _ := strings.Cut(err.Error(), ":")
	abortWithError(c, apperror.New(api.ErrorCodeInvalidRequest, "%s", summary))
}

// writeErrors sends the error of an aborted request as an api.ErrorBody.
func writeErrors(database postgres.Querier) gin.HandlerFunc {
	return func(c *gin.Context) {
		c.Next()
		if len(c.Errors) == 0 || c.Writer.Written() {
			return
		}
		if c.Request.Context().Err() != nil {
			c.Status(statusClientClosedRequest)
			return
		}
		appErr := toAppError(c.Errors.Last().Err)
		// Whatever a deleted user's request failed on, such as a foreign key, the answer is 401.
		if appErr.Code != api.ErrorCodeServiceUnavailable && isFromDeletedUser(c, database) {
			appErr = toAppError(apperror.ErrUnknownUser)
		}
		if appErr.RetryAfter > 0 {
			c.Header("Retry-After", strconv.Itoa(int(math.Ceil(appErr.RetryAfter.Seconds()))))
		}
		c.JSON(statusByErrorCode[appErr.Code], api.ErrorBody{Code: appErr.Code, Message: appErr.Message})
	}
}

func toAppError(err error) *apperror.Error {
	if appErr, ok := errors.AsType[*apperror.Error](err); ok {
		return appErr
	}
	if postgres.IsUnavailable(err) {
		return &apperror.Error{Code: api.ErrorCodeServiceUnavailable, Message: "the database is unavailable"}
	}
	return &apperror.Error{Code: api.ErrorCodeInternalError, Message: "internal server error"}
}

func isFromDeletedUser(c *gin.Context, database postgres.Querier) bool {
	if _, isAuthenticated := c.Get(userIDKey); !isAuthenticated {
		return false
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), userLookupTimeout)
	defer cancel()
	return errors.Is(postgres.RequireUser(ctx, database, getUserID(c)), apperror.ErrUnknownUser)
}
