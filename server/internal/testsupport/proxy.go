package testsupport

import (
	"io"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// ProxyMode is how a Proxy treats new connections.
type ProxyMode string

// A Proxy forwards connections, or simulates a stopped or an unresponsive service.
const (
	ProxyForwarding   ProxyMode = "forwarding"
	ProxyClosing      ProxyMode = "closing"
	ProxyUnresponsive ProxyMode = "unresponsive"
)

// Proxy is a loopback TCP proxy that simulates the outage of a service that other tests share.
type Proxy struct {
	Addr string

	targetAddr  string
	mutex       sync.Mutex
	mode        ProxyMode
	connections []net.Conn
}

// NewProxy starts a Proxy that forwards to targetAddr until the test ends.
func NewProxy(t testing.TB, targetAddr string) *Proxy {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxy := &Proxy{Addr: listener.Addr().String(), targetAddr: targetAddr, mode: ProxyForwarding}
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.SetMode(ProxyClosing)
	})
	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.serveConnection(connection)
		}
	}()
	return proxy
}

// SetMode changes the mode and closes the open connections.
func (p *Proxy) SetMode(mode ProxyMode) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.mode, p.connections = mode, nil
}

func (p *Proxy) serveConnection(client net.Conn) {
	defer client.Close()
	p.mutex.Lock()
	mode := p.mode
	p.connections = append(p.connections, client)
	p.mutex.Unlock()

	switch mode {
	case ProxyForwarding:
		forwardConnection(client, p.targetAddr)
	case ProxyUnresponsive:
		_, _ = io.Copy(io.Discard, client)
	case ProxyClosing:
	}
}

func forwardConnection(client net.Conn, targetAddr string) {
	target, err := net.Dial("tcp", targetAddr)
	if err != nil {
		return
	}
	go func() {
		defer target.Close()
		_, _ = io.Copy(target, client)
	}()
	_, _ = io.Copy(client, target)
}
