package main

import (
	"io"
	"net/http"
	"regexp"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/test/testserver"
)

const email = "lina@example.edu"

func signInByMail(installation *installation, server serverProcess) testserver.Client {
	guest := testserver.NewExternalGuest(installation.t, server.url)
	guest.Post("/auth/code", testserver.JSON{"email": email}).RequireSuccess()
	code := regexp.MustCompile(`\d{6}`).FindString(installation.mailServer.ListMessages()[0].Body)
	signIn := testserver.Decode[api.SignIn](guest.Post("/auth/verify", testserver.JSON{"email": email, "code": code}))
	return guest.WithToken(signIn.Token)
}

// The steps share one installation, in order, because migrating loads the whole catalog.
func TestOperatorRunsTheBinaryOutsideTheCheckout(t *testing.T) {
	installation := newInstallation(t)
	installation.requireSuccess("migrate")
	installation.requireSuccess("migrate")
	server := installation.startServer()

	student := signInByMail(installation, server)
	student.Get("/healthz").RequireSuccess()

	installation.requireSuccess("grant-moderator", " Lina@Example.EDU ")
	assert.Equal(t, api.UserRoleModerator, testserver.Decode[api.User](student.Get("/me")).Role)

	installation.requireFailure("no pending deletion request", "process-deletion", email)
	student.Post("/deletion-requests", nil).RequireSuccess()
	installation.requireSuccess("process-deletion", email)
	student.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")

	require.NoError(t, server.Process.Signal(syscall.SIGTERM))
	log, err := io.ReadAll(server.log)
	require.NoError(t, err)
	require.NoError(t, server.Wait(), "log: %s", log)
	assert.NotContains(t, string(log), email)
	assert.NotContains(t, string(log), student.Token)
}

func TestServeRefusesAnUnmigratedDatabase(t *testing.T) {
	newInstallation(t).requireFailure("run `zameel migrate`", "serve")
}

func TestServeNamesAnInvalidVariable(t *testing.T) {
	installation := newInstallation(t)
	installation.environment = append(installation.environment, "JWT_SECRET=short")

	installation.requireFailure("JWT_SECRET", "serve")
}

func TestCommandNamesItsMissingArgument(t *testing.T) {
	newInstallation(t).requireFailure("grant-moderator EMAIL", "grant-moderator")
}
