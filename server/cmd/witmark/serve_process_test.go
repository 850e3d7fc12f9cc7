//go:build unix

package main

import (
	"bufio"
	"encoding/json"
	"fmt"
	"io"
	"os"
	"os/exec"
	"sync"
	"sync/atomic"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"witmark/server/internal/testsupport"
)

// runMainVariable makes the test binary act as the witmark binary, with the test's race detector.
const runMainVariable = "TEST_RUN_MAIN"

func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	m.Run()
}

// serverProcess runs `witmark serve` as a child process.
type serverProcess struct {
	t           *testing.T
	environment map[string]string
	command     *exec.Cmd
	logReader   sync.WaitGroup
	// address is nil while the server is down, because another test can then take its port.
	address atomic.Pointer[string]
}

func newServerProcess(t *testing.T, environment map[string]string) *serverProcess {
	process := &serverProcess{t: t, environment: environment}
	t.Cleanup(process.kill)
	process.start()
	return process
}

// start returns once the server listens.
func (p *serverProcess) start() {
	command := exec.Command(os.Args[0], "serve")
	command.Env = []string{runMainVariable + "=true", "GORACE=halt_on_error=1", "HTTP_ADDR=127.0.0.1:0"}
	for name, value := range p.environment {
		command.Env = append(command.Env, name+"="+value)
	}
	command.Stderr = p.t.Output()
	log, err := command.StdoutPipe()
	require.NoError(p.t, err)
	require.NoError(p.t, command.Start())
	p.command = command
	p.logReader.Go(func() { p.readLog(log) })
	testsupport.WaitUntil(p.t, func() bool { return p.address.Load() != nil })
}

// readLog stores the address that the server announces, and copies its errors to the test's output.
func (p *serverProcess) readLog(log io.Reader) {
	for lines := bufio.NewScanner(log); lines.Scan(); {
		var record struct {
			Level    string `json:"level"`
			HTTPAddr string `json:"http_addr"`
		}
		if err := json.Unmarshal(lines.Bytes(), &record); err != nil || record.Level != "INFO" {
			fmt.Fprintln(p.t.Output(), lines.Text())
		}
		if record.HTTPAddr != "" {
			p.address.Store(&record.HTTPAddr)
		}
	}
	p.address.Store(nil)
}

// stop sends signal, and returns the result of waiting for the process.
func (p *serverProcess) stop(signal syscall.Signal) error {
	if err := p.command.Process.Signal(signal); err != nil {
		return err
	}
	p.logReader.Wait()
	return p.command.Wait()
}

// kill gives the process no chance to finish a request. It does nothing to a stopped process.
func (p *serverProcess) kill() {
	_ = p.stop(syscall.SIGKILL)
}
