package deletion_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/deletion"
	"zameel/test/testserver"
)

const fourteenDays = 14 * 24 * time.Hour

func startWithStudent(t *testing.T) (*testserver.Server, testserver.Client) {
	server := testserver.New(t)
	return server, server.NewStudent(server.CreateUniversity())
}

func requestDeletion(student testserver.Client) api.User {
	return testserver.Decode[api.User](student.Post("/deletion-requests", nil))
}

func processAfterDelay(server *testserver.Server) {
	server.Clock.Advance(fourteenDays)
	server.RunTask(deletion.TaskName)
}

func requireDeleted(student testserver.Client) {
	student.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestRequestKeepsTheSessionAndShowsTheDueDate(t *testing.T) {
	server, student := startWithStudent(t)

	requestDeletion(student)

	dueAt := testserver.Decode[api.User](student.Get("/me")).DeletionDueAt
	require.NotNil(t, dueAt)
	assert.WithinDuration(t, server.Clock.Now().Add(fourteenDays), *dueAt, 0)
}

func TestRepeatedRequestKeepsTheFirstDate(t *testing.T) {
	server, student := startWithStudent(t)
	first := requestDeletion(student)
	server.Clock.Advance(time.Hour)

	assert.Equal(t, first.DeletionDueAt, requestDeletion(student).DeletionDueAt)
}

func TestRequestIsProcessedAfterFourteenDays(t *testing.T) {
	server, student := startWithStudent(t)
	requestDeletion(student)

	server.Clock.Advance(fourteenDays - time.Second)
	server.RunTask(deletion.TaskName)
	student.Get("/me").RequireSuccess()

	server.Clock.Advance(time.Second)
	server.RunTask(deletion.TaskName)
	requireDeleted(student)
}

func TestCancelledRequestIsNotProcessed(t *testing.T) {
	server, student := startWithStudent(t)
	requestDeletion(student)

	profile := testserver.Decode[api.User](student.Delete("/deletion-requests"))
	processAfterDelay(server)

	assert.Nil(t, profile.DeletionDueAt)
	student.Get("/me").RequireSuccess()
}

func TestNewSignInCancelsTheRequestAndSaysSo(t *testing.T) {
	server, student := startWithStudent(t)
	requestDeletion(student)

	signIn := server.SignIn(student.User.Email)
	processAfterDelay(server)

	assert.True(t, signIn.IsDeletionCancelled)
	student.Get("/me").RequireSuccess()
}

func TestSuspendedStudentCanExportAndDelete(t *testing.T) {
	server, student := startWithStudent(t)
	server.Suspend(student)

	student.Get("/me/export").RequireSuccess()
	requestDeletion(student)
	processAfterDelay(server)

	requireDeleted(student)
}
