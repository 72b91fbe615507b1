package main

import (
	"bufio"
	"crypto/rand"
	"encoding/json"
	"fmt"
	"io"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"zameel/test/smtpserver"
	"zameel/test/testdb"
)

var binaryPath string

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "zameel-binary")
	if err != nil {
		panic(err)
	}
	defer os.RemoveAll(directory)
	binaryPath = filepath.Join(directory, "zameel")
	//nolint:noctx // TestMain has no context.
	if output, err := exec.Command("go", "build", "-o", binaryPath, ".").CombinedOutput(); err != nil {
		panic(fmt.Sprintf("go build: %v\n%s", err, output))
	}
	m.Run()
}

// installation runs the binary in an empty directory, with an empty database and a real SMTP server.
type installation struct {
	t           *testing.T
	directory   string
	environment []string
	mailServer  *smtpserver.Server
}

func newInstallation(t *testing.T) *installation {
	mailServer := smtpserver.Start(t)
	return &installation{t: t, directory: t.TempDir(), mailServer: mailServer, environment: []string{
		"DATABASE_URL=" + testdb.Create(t, "TEMPLATE template0 ENCODING 'UTF8'"),
		"REDIS_URL=" + testdb.BuildRedisTestURL(t),
		"REDIS_PREFIX=zameel-test-" + rand.Text(),
		"HTTP_ADDR=127.0.0.1:0",
		"JWT_SECRET=" + rand.Text() + rand.Text(),
		"SMTP_URL=smtp://" + mailServer.Address,
		"MAIL_FROM=hello@example.org",
		"UPLOAD_DIR=uploads",
	}}
}

func (installation *installation) newCommand(arguments ...string) *exec.Cmd {
	command := exec.CommandContext(installation.t.Context(), binaryPath, arguments...)
	command.Dir, command.Env = installation.directory, installation.environment
	return command
}

func (installation *installation) requireSuccess(arguments ...string) {
	output, err := installation.newCommand(arguments...).CombinedOutput()
	require.NoError(installation.t, err, "output: %s", output)
}

func (installation *installation) requireFailure(cause string, arguments ...string) {
	output, err := installation.newCommand(arguments...).CombinedOutput()
	require.Error(installation.t, err, "output: %s", output)
	require.Contains(installation.t, string(output), cause)
}

// serverProcess is a running `zameel serve`.
type serverProcess struct {
	*exec.Cmd
	url string
	// log continues after the line that has the listening address.
	log io.Reader
}

func (installation *installation) startServer() serverProcess {
	t, command := installation.t, installation.newCommand("serve")
	stderr, err := command.StderrPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	log := bufio.NewReader(stderr)
	for {
		line, err := log.ReadBytes('\n')
		require.NoError(t, err)
		var record struct{ Msg, Address string }
		require.NoError(t, json.Unmarshal(line, &record), "log line: %s", line)
		if record.Msg == "listening" {
			return serverProcess{Cmd: command, url: "http://" + record.Address, log: log}
		}
	}
}
