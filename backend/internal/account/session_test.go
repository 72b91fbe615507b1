package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/internal/model"
	"zameel/internal/realtime"
	"zameel/test/testserver"
)

const day = 24 * time.Hour

func startWithStudent(t *testing.T) (*testserver.Server, testserver.Client) {
	server := testserver.New(t)
	return server, server.NewStudent(server.CreateUniversity())
}

func requireSignedOut(client testserver.Client) {
	client.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestUnusedTokenExpiresAfterSixtyDays(t *testing.T) {
	server, student := startWithStudent(t)

	server.Clock.Advance(60*day + time.Second)

	requireSignedOut(student)
}

func TestTokenIsNotRenewedOnItsFirstDay(t *testing.T) {
	server, student := startWithStudent(t)

	server.Clock.Advance(23 * time.Hour)

	assert.Empty(t, student.Get("/me").Header.Get("X-Session-Token"))
}

func TestRenewedTokenOutlivesTheOriginal(t *testing.T) {
	server, student := startWithStudent(t)
	server.Clock.Advance(59 * day)
	renewed := student.WithToken(student.Get("/me").Header.Get("X-Session-Token"))

	server.Clock.Advance(59 * day)
	server.RunTask("account:purge-expired")

	renewed.Get("/me").RequireSuccess()
}

func TestExpiredSessionsArePurged(t *testing.T) {
	server, _ := startWithStudent(t)
	server.Clock.Advance(61 * day)

	server.RunTask("account:purge-expired")

	var sessions []model.Session
	require.NoError(t, server.DB.Find(&sessions).Error)
	assert.Empty(t, sessions)
}

func TestTokenSignedWithAnotherKeyIsRejected(t *testing.T) {
	_, student := startWithStudent(t)
	parsed, _, err := jwt.NewParser().ParseUnverified(student.Token, jwt.MapClaims{})
	require.NoError(t, err)
	token, err := parsed.SignedString([]byte("the-secret-of-another-installation"))
	require.NoError(t, err)

	requireSignedOut(student.WithToken(token))
}

func TestSignOutRevokesOnlyItsOwnSession(t *testing.T) {
	server, student := startWithStudent(t)
	otherDevice := student.WithToken(server.SignIn(student.User.Email).Token)

	student.Post("/auth/sign-out", nil).RequireSuccess()

	requireSignedOut(student)
	otherDevice.Get("/me").RequireSuccess()
}

func TestSignOutClosesTheSessionsSocketOnAnotherReplica(t *testing.T) {
	server, student := startWithStudent(t)
	socket := student.WithServer(server.StartReplica()).OpenSocket()

	student.Post("/auth/sign-out", nil).RequireSuccess()

	_, err := socket.ReadFrame()
	assert.True(t, websocket.IsCloseError(err, realtime.CloseUnauthenticated), "error: %v", err)
}

func TestSignOutClearsThePushToken(t *testing.T) {
	server, student := startWithStudent(t)
	require.NoError(t, server.DB.Model(&student.User).Update("push_token", "device-1").Error)

	student.Post("/auth/sign-out", nil).RequireSuccess()

	var user model.User
	require.NoError(t, server.DB.Take(&user, "id = ?", student.User.ID).Error)
	assert.Nil(t, user.PushToken)
}

func TestSuspendedStudentCanReadAndSignOutButNotWrite(t *testing.T) {
	server, student := startWithStudent(t)

	server.Suspend(student)

	student.Get("/me").RequireSuccess()
	student.Patch("/me", testserver.JSON{"displayName": "Lina"}).RequireError(http.StatusForbidden, "suspended")
	student.Post("/auth/sign-out", nil).RequireSuccess()
}
