package httpapi_test

import (
	"fmt"
	"maps"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/testsupport"
)

// fieldValues maps the names of parameters and body properties to their values.
type fieldValues map[string]any

// contractOperation builds requests for one operation of openapi.yaml.
type contractOperation struct {
	*openapi3.Operation
	method, path string
	parameters   openapi3.Parameters
	// bodyProperties is nil unless the operation takes a JSON body.
	bodyProperties openapi3.Schemas
	validValues    fieldValues
}

// newContractFixture returns every operation, with values that are valid for the returned user: the
// owner of a guild of two, who has answered one question.
func newContractFixture(t *testing.T) (*apitest.Server, *apitest.User, []contractOperation) {
	server := apitest.NewServer(t)
	server.CreateBank(1)
	owner, guildMember := server.CreateUser(), server.CreateUser()
	guildMember.UploadValidPhoto()
	validValues := fieldValues{
		"guildId": owner.CreateGuild(guildMember).ID, "userId": guildMember.ID,
		"questionId": owner.AnswerNewCards(1, testsupport.CorrectIndex)[0], "chosenIndex": 0, "clientId": uuid.New(),
		"category": "history", "since": "2027-01-01", "grade": "good", "reason": "typo",
		"name": "Night Owls", "displayName": "Ada", "token": "push", "receipt": server.IssueReceipt("first", time.Hour).Receipt,
		"email": "ada@example.com", "code": "234567", "identityToken": "token", "nonce": "nonce", "refreshToken": "token",
	}
	document, err := openapi3.NewLoader().LoadFromData(api.OpenAPIDocument)
	require.NoError(t, err)
	var operations []contractOperation
	for _, path := range slices.Sorted(maps.Keys(document.Paths.Map())) {
		pathItem := document.Paths.Value(path)
		for _, method := range slices.Sorted(maps.Keys(pathItem.Operations())) {
			operation := contractOperation{Operation: pathItem.GetOperation(method), method: method, path: path, validValues: validValues}
			operation.parameters = slices.Concat(pathItem.Parameters, operation.Parameters)
			if body := operation.RequestBody; body != nil && body.Value.Content["application/json"] != nil {
				operation.bodyProperties = body.Value.Content["application/json"].Schema.Value.Properties
			}
			operations = append(operations, operation)
		}
	}
	return server, owner, operations
}

func (o contractOperation) requiresToken() bool {
	return o.Security == nil
}

func (o contractOperation) listFields() []string {
	fields := slices.Sorted(maps.Keys(o.bodyProperties))
	for _, parameter := range o.parameters {
		fields = append(fields, parameter.Value.Name)
	}
	return fields
}

// sendRequest sends the valid values, except for those in overrides.
func (o contractOperation) sendRequest(client *apitest.Client, overrides fieldValues) *apitest.Response {
	values := maps.Clone(o.validValues)
	maps.Copy(values, overrides)
	path := o.formatPath(values)
	if o.bodyProperties == nil {
		return client.Send(o.method, path, nil)
	}
	maps.DeleteFunc(values, func(field string, _ any) bool { return o.bodyProperties[field] == nil })
	return client.Send(o.method, path, values)
}

func (o contractOperation) sendRawBody(client *apitest.Client, body string) *apitest.Response {
	return client.Send(o.method, o.formatPath(o.validValues), []byte(body))
}

func (o contractOperation) formatPath(values fieldValues) string {
	path, query := o.path, url.Values{}
	for _, parameter := range o.parameters {
		name := parameter.Value.Name
		if parameter.Value.In == openapi3.ParameterInPath {
			path = strings.Replace(path, "{"+name+"}", url.PathEscape(fmt.Sprint(values[name])), 1)
		} else if value, ok := values[name]; ok {
			query.Set(name, fmt.Sprint(value))
		}
	}
	return path + "?" + query.Encode()
}
