package httpapi

import (
	"cmp"
	"errors"
	"net/http"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"witmark/server/api"
	"witmark/server/internal/apperror"
)

const (
	maxJSONBodyBytes  = 64 << 10
	maxImageBodyBytes = 5 << 20
)

var validationOptions = &openapi3filter.Options{
	// authenticateRequests has checked the token, before any of the body was read.
	AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
	// Otherwise the body is decoded again, ignoring case, and "CHOSENINDEX" bypasses validation.
	KeepValidatedValue: true,
	SchemaValidationOptions: []openapi3.SchemaValidationOption{
		openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
			"uuid": openapi3.NewCallbackValidator(uuid.Validate),
			"date-time": openapi3.NewCallbackValidator(func(value string) error {
				return new(time.Time).UnmarshalText([]byte(value))
			}),
		}),
	},
}

// validateRequests refuses a request that is too large, violates its operation's schema, or holds
// text that PostgreSQL cannot store.
func validateRequests(routes contractRoutes) gin.HandlerFunc {
	return func(c *gin.Context) {
		if route := routes.findRoute(c); route != nil {
			if err := validateRequest(c, route); err != nil {
				abortWithError(c, err)
			}
		}
	}
}

func validateRequest(c *gin.Context, route *routers.Route) error {
	maxBodyBytes := int64(maxJSONBodyBytes)
	if acceptsImage(route.Operation) {
		maxBodyBytes = maxImageBodyBytes
	}
	if c.Request.Body != http.NoBody {
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
	}
	pathParameters := make(map[string]string, len(c.Params))
	for _, parameter := range c.Params {
		if err := validateText(parameter.Key, parameter.Value); err != nil {
			return err
		}
		pathParameters[parameter.Key] = parameter.Value
	}
	for name, values := range c.Request.URL.Query() {
		if err := validateText(name, strings.Join(values, ",")); err != nil {
			return err
		}
	}
	if err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request: c.Request, PathParams: pathParameters, Route: route, Options: validationOptions,
	}); err != nil {
		return convertValidationError(err)
	}
	if body, ok := c.Request.Body.(interface{ ValidatedValue() any }); ok && !acceptsImage(route.Operation) {
		return validateText("body", body.ValidatedValue())
	}
	return nil
}

func acceptsImage(operation *openapi3.Operation) bool {
	return operation.RequestBody != nil && operation.RequestBody.Value.Content["image/*"] != nil
}

// validateText refuses NUL characters and invalid UTF-8 anywhere in a decoded JSON value.
func validateText(field string, value any) error {
	switch value := value.(type) {
	case string:
		if strings.ContainsRune(value, 0) || !utf8.ValidString(value) {
			return apperror.NewInvalidField(field, "must be UTF-8 without NUL characters")
		}
	case []any:
		for _, element := range value {
			if err := validateText(field, element); err != nil {
				return err
			}
		}
	case map[string]any:
		for name, property := range value {
			if err := validateText(name, property); err != nil {
				return err
			}
		}
	}
	return nil
}

// convertValidationError names the invalid field. kin-openapi's own message is unsuitable, because
// it prints the schema and the submitted value, which can be a secret.
func convertValidationError(err error) error {
	if sizeErr, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(api.ErrorCodePayloadTooLarge, "body: must be at most %d bytes", sizeErr.Limit)
	}
	var field, reason string
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		field, reason = strings.Join(schemaErr.JSONPointer(), "."), schemaErr.Reason
	}
	if requestErr, ok := errors.AsType[*openapi3filter.RequestError](err); ok {
		reason = cmp.Or(reason, requestErr.Reason)
		if requestErr.Parameter != nil {
			field = requestErr.Parameter.Name
		}
	}
	return apperror.NewInvalidField(cmp.Or(field, "body"), "%s", cmp.Or(reason, "is missing or malformed"))
}
