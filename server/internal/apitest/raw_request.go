package apitest

import (
	"bufio"
	"fmt"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// RawRequest is a request whose headers have been sent, and whose body the test writes itself.
type RawRequest struct {
	*net.TCPConn
}

// StartRawRequest sends the request line and the headers, each of the form "Name: value".
func (c *Client) StartRawRequest(t testing.TB, method, path string, headers ...string) RawRequest {
	t.Helper()
	host := strings.TrimPrefix(c.baseURL, "http://")
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", host)
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.SetDeadline(time.Now().Add(WaitTimeout/2)))
	headers = append(headers, "Host: "+host, "Content-Type: application/json", "Authorization: Bearer "+c.Token)
	_, err = fmt.Fprintf(connection, "%s %s HTTP/1.1\r\n%s\r\n\r\n", method, path, strings.Join(headers, "\r\n"))
	require.NoError(t, err)
	return RawRequest{connection.(*net.TCPConn)}
}

// SendBytes writes more of the body.
func (r RawRequest) SendBytes(t testing.TB, content []byte) {
	t.Helper()
	_, err := r.Write(content)
	require.NoError(t, err)
}

// ReadResponse waits for the response, without sending the rest of the body.
func (r RawRequest) ReadResponse(t testing.TB) *Response {
	t.Helper()
	response, err := http.ReadResponse(bufio.NewReader(r), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	return readResponse(t, response)
}
