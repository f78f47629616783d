package dbtest

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// Proxy forwards connections to PostgreSQL. Stopping it looks like a database restart to its clients.
type Proxy struct {
	// URL is the database's URL with the proxy as its host.
	URL string

	network, address string
	mutex            sync.Mutex
	isStopped        bool
	connections      []net.Conn
}

// NewProxy listens on a loopback port until the test ends.
func NewProxy(t testing.TB, databaseURL string) *Proxy {
	t.Helper()
	target, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxyURL, err := url.Parse(databaseURL)
	require.NoError(t, err)
	query := proxyURL.Query()
	query.Del("host")
	query.Del("port")
	proxyURL.Host, proxyURL.RawQuery = listener.Addr().String(), query.Encode()

	proxy := &Proxy{URL: proxyURL.String()}
	proxy.network, proxy.address = pgconn.NetworkAddress(target.Host, target.Port)
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.Stop()
	})
	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			go proxy.forward(client)
		}
	}()
	return proxy
}

// Stop closes all open connections, and every new one until Start is called.
func (p *Proxy) Stop() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isStopped = true
	for _, connection := range p.connections {
		_ = connection.Close()
	}
}

// Start forwards new connections again.
func (p *Proxy) Start() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isStopped = false
}

func (p *Proxy) forward(client net.Conn) {
	defer client.Close()
	p.mutex.Lock()
	isStopped := p.isStopped
	p.connections = append(p.connections, client)
	p.mutex.Unlock()
	if isStopped {
		return
	}
	server, err := new(net.Dialer).DialContext(context.Background(), p.network, p.address)
	if err != nil {
		return
	}
	go func() {
		defer server.Close()
		_, _ = io.Copy(server, client)
	}()
	_, _ = io.Copy(client, server)
}
