package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apperror"
)

// Client sends requests as one user, or anonymously while Token is empty.
type Client struct {
	UserID uuid.UUID
	Email  string
	Token  string

	baseURL    string
	httpClient *http.Client
	header     http.Header
}

// NewClient returns an anonymous client of the server at baseURL.
func NewClient(baseURL string, httpClient *http.Client) *Client {
	return &Client{baseURL: baseURL, httpClient: httpClient, header: http.Header{}}
}

// WithServer returns a copy of c that talks to another replica.
func (c *Client) WithServer(server *Server) *Client {
	clone := *c
	clone.baseURL, clone.httpClient = server.URL, server.httpClient
	return &clone
}

// WithHeader returns a copy of c that sends an additional header.
func (c *Client) WithHeader(name, value string) *Client {
	clone := *c
	clone.header = c.header.Clone()
	clone.header.Set(name, value)
	return &clone
}

// WithSession returns a copy of c that is signed in with session.
func (c *Client) WithSession(session api.Session) *Client {
	clone := *c
	clone.UserID, clone.Email, clone.Token = session.User.ID, session.User.Email, session.Token
	return &clone
}

// Response is a response that has been read in full.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// Send performs a request. The body is nil, raw bytes, or a value that is encoded as JSON.
func (c *Client) Send(t testing.TB, method, path string, body any) *Response {
	t.Helper()
	content, isRaw := body.([]byte)
	if !isRaw && body != nil {
		var err error
		content, err = json.Marshal(body)
		require.NoError(t, err)
	}
	request, err := http.NewRequestWithContext(t.Context(), method, c.baseURL+path, bytes.NewReader(content))
	require.NoError(t, err)
	request.Header = c.header.Clone()
	if body != nil && request.Header.Get("Content-Type") == "" {
		request.Header.Set("Content-Type", "application/json")
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := c.httpClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	return readResponse(t, response)
}

func readResponse(t testing.TB, response *http.Response) *Response {
	t.Helper()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return &Response{Status: response.StatusCode, Header: response.Header, Body: body}
}

// RequireStatus fails the test unless the response has the expected status, and returns r.
func (r *Response) RequireStatus(t testing.TB, expected int) *Response {
	t.Helper()
	require.Equal(t, expected, r.Status, "body: %.500s", r.Body)
	return r
}

// RequireError fails the test unless the response is an error with the expected code, and returns it.
func (r *Response) RequireError(t testing.TB, expected apperror.Code) api.Error {
	t.Helper()
	actual := Decode[api.Error](t, r.RequireStatus(t, expected.HTTPStatus()))
	require.Equal(t, string(expected), string(actual.Code), "body: %.500s", r.Body)
	return actual
}

// Decode parses the JSON body of response. It fails the test for an error response, unless T is api.Error.
func Decode[T any](t testing.TB, response *Response) T {
	t.Helper()
	var value T
	if _, isError := any(value).(api.Error); !isError {
		require.Less(t, response.Status, http.StatusBadRequest, "body: %.500s", response.Body)
	}
	require.NoError(t, json.Unmarshal(response.Body, &value), "body: %.500s", response.Body)
	return value
}

// CountStatuses runs send concurrently, and returns the number of responses with each status.
func CountStatuses(requestCount int, send func(index int) *Response) map[int]int {
	var mutex sync.Mutex
	var group sync.WaitGroup
	counts := map[int]int{}
	for index := range requestCount {
		group.Go(func() {
			status := send(index).Status
			mutex.Lock()
			defer mutex.Unlock()
			counts[status]++
		})
	}
	group.Wait()
	return counts
}
