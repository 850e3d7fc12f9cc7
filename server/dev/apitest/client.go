package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
)

// Client sends requests to one Server. It is safe for concurrent use.
type Client struct {
	t          testing.TB
	server     *Server
	httpClient *http.Client
	userID     uuid.UUID
}

// Header is one request header.
type Header struct{ Name, Value string }

// Response is a response that matches the contract.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

func (c *Client) Get(path string) *Response             { return c.Send(http.MethodGet, path, nil) }
func (c *Client) Delete(path string) *Response          { return c.Send(http.MethodDelete, path, nil) }
func (c *Client) Post(path string, body any) *Response  { return c.Send(http.MethodPost, path, body) }
func (c *Client) Put(path string, body any) *Response   { return c.Send(http.MethodPut, path, body) }
func (c *Client) Patch(path string, body any) *Response { return c.Send(http.MethodPatch, path, body) }

// Send sends a []byte body unchanged, and any other body but nil as JSON. headers replace the defaults.
func (c *Client) Send(method, path string, body any, headers ...Header) *Response {
	c.t.Helper()
	request := c.newRequest(method, path, body)
	for _, header := range headers {
		request.Header.Set(header.Name, header.Value)
	}
	httpResponse, err := c.httpClient.Do(request)
	require.NoError(c.t, err)
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(c.t, err)
	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, t: c.t}
	require.NoError(c.t, validateResponse(request, response), "the response to %s %s violates openapi.yaml", method, path)
	return response
}

func (c *Client) newRequest(method, path string, body any) *http.Request {
	content, isEncoded := body.([]byte)
	if body != nil && !isEncoded {
		var err error
		content, err = json.Marshal(body)
		require.NoError(c.t, err)
	}
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.server.URL+path, bytes.NewReader(content))
	require.NoError(c.t, err)
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	if c.userID != uuid.Nil {
		accessToken, err := c.server.Tokens.IssueAccessToken(c.userID)
		require.NoError(c.t, err)
		request.Header.Set("Authorization", "Bearer "+accessToken)
	}
	return request
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r *Response) RequireStatus(expectedStatus int) *Response {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body=%.500s", r.Body)
	return r
}

// RequireError fails the test unless the response is the expected refusal, and returns its message.
func (r *Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) string {
	r.t.Helper()
	r.RequireStatus(expectedStatus)
	var body api.ErrorBody
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, expectedCode, body.Code, "message=%s", body.Message)
	return body.Message
}

// Decode fails the test unless response is a success, and returns its JSON body.
func Decode[Body any](response *Response) Body {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, "body=%.500s", response.Body)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
