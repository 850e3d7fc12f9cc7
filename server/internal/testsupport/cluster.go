//go:build unix

package testsupport

import (
	"net/url"
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// The signals that select PostgreSQL's shutdown mode.
const (
	// FastShutdown aborts the open transactions and writes a checkpoint, as a planned restart does.
	FastShutdown = syscall.SIGINT
	// ImmediateShutdown ends every process at once, so the next start runs crash recovery.
	ImmediateShutdown = syscall.SIGQUIT
)

// Cluster is a PostgreSQL server that belongs to one test, which may therefore stop it. It listens
// only on a Unix socket in its data directory.
type Cluster struct {
	DatabaseURL string

	t               testing.TB
	binaryDirectory string
	dataDirectory   string
	credential      *syscall.Credential
	server          *exec.Cmd
}

// NewCluster creates and starts an empty cluster, which is deleted when the test ends.
func NewCluster(t testing.TB) *Cluster {
	t.Helper()
	// The path of t.TempDir can exceed the length limit of a socket, and is closed to other users.
	dataDirectory, err := os.MkdirTemp("", "witmark-")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, os.RemoveAll(dataDirectory)) })
	cluster := &Cluster{
		DatabaseURL:     "postgres://postgres@/postgres?port=5432&host=" + url.QueryEscape(dataDirectory),
		t:               t,
		binaryDirectory: findPostgresBinaryDirectory(t),
		dataDirectory:   dataDirectory,
	}
	if os.Geteuid() == 0 {
		// PostgreSQL refuses to run as root.
		cluster.credential = lookUpCredential(t, "nobody")
		require.NoError(t, os.Chown(dataDirectory, int(cluster.credential.Uid), int(cluster.credential.Gid)))
	}

	output, err := cluster.newCommand("initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync").CombinedOutput()
	require.NoError(t, err, "initdb: %s", output)
	t.Cleanup(func() { cluster.Stop(ImmediateShutdown) })
	cluster.Start()
	return cluster
}

// Start returns once the cluster accepts connections.
func (c *Cluster) Start() {
	c.t.Helper()
	server := c.newCommand("postgres", "--listen_addresses=", "--unix_socket_directories="+c.dataDirectory)
	server.Stderr = c.t.Output()
	require.NoError(c.t, server.Start())
	c.server = server
	WaitUntil(c.t, func() bool {
		connection, err := pgx.Connect(c.t.Context(), c.DatabaseURL)
		return err == nil && connection.Close(c.t.Context()) == nil
	})
}

// Stop returns once the cluster has exited. It does nothing to a stopped cluster.
func (c *Cluster) Stop(shutdownMode syscall.Signal) {
	c.t.Helper()
	if c.server == nil {
		return
	}
	require.NoError(c.t, c.server.Process.Signal(shutdownMode))
	require.NoError(c.t, c.server.Wait())
	c.server = nil
}

func (c *Cluster) newCommand(programName string, arguments ...string) *exec.Cmd {
	command := exec.Command(filepath.Join(c.binaryDirectory, programName), arguments...)
	command.Dir = c.dataDirectory
	command.Env = []string{"PGDATA=" + c.dataDirectory, "LC_ALL=C"}
	command.SysProcAttr = &syscall.SysProcAttr{Credential: c.credential}
	return command
}

// findPostgresBinaryDirectory returns TEST_POSTGRES_BINDIR, or else the directory that pg_config names.
func findPostgresBinaryDirectory(t testing.TB) string {
	t.Helper()
	if directory := os.Getenv("TEST_POSTGRES_BINDIR"); directory != "" {
		return directory
	}
	output, err := exec.Command("pg_config", "--bindir").Output()
	require.NoError(t, err, "put pg_config on PATH, or set TEST_POSTGRES_BINDIR to the directory of initdb")
	return strings.TrimSpace(string(output))
}

func lookUpCredential(t testing.TB, username string) *syscall.Credential {
	t.Helper()
	account, err := user.Lookup(username)
	require.NoError(t, err)
	userID, err := strconv.Atoi(account.Uid)
	require.NoError(t, err)
	groupID, err := strconv.Atoi(account.Gid)
	require.NoError(t, err)
	return &syscall.Credential{Uid: uint32(userID), Gid: uint32(groupID)}
}
