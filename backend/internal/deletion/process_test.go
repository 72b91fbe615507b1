package deletion_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/deletion"
	"zameel/internal/realtime"
	"zameel/test/testserver"
)

func processNow(t *testing.T, server *testserver.Server, student testserver.Client) error {
	return deletion.New(server.Dependencies).ProcessRequest(t.Context(), student.User.Email)
}

// failDeletes makes every DELETE of a matching row fail, until the returned function is called.
func failDeletes(t *testing.T, server *testserver.Server, table, condition string) (restore func()) {
	require.NoError(t, server.DB.Exec(`
		CREATE FUNCTION raise_error() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE 'interrupted'; END $$;
		CREATE TRIGGER fail_delete BEFORE DELETE ON `+table+` FOR EACH ROW WHEN (`+condition+`) EXECUTE FUNCTION raise_error()`).Error)
	return func() { require.NoError(t, server.DB.Exec("DROP FUNCTION raise_error CASCADE").Error) }
}

func waitForLockWaiters(t *testing.T, server *testserver.Server, expectedCount int) {
	require.Eventually(t, func() bool {
		var waiterCount int
		err := server.DB.Raw("SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'").
			Scan(&waiterCount).Error
		return err == nil && waiterCount == expectedCount
	}, time.Minute, 5*time.Millisecond)
}

// raceInOrder holds the student's row until both functions wait for a lock, first before second.
func raceInOrder(t *testing.T, server *testserver.Server, student testserver.Client, first, second func()) {
	tx := server.DB.Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Exec("SELECT FROM users WHERE id = ? FOR UPDATE", student.User.ID).Error)
	var calls sync.WaitGroup
	calls.Go(first)
	waitForLockWaiters(t, server, 1)
	calls.Go(second)
	waitForLockWaiters(t, server, 2)
	require.NoError(t, tx.Commit().Error)
	calls.Wait()
}

func TestSignInAheadOfProcessingKeepsTheWholeAccount(t *testing.T) {
	server, student := startWithStudent(t)
	imageURL := student.UploadImage()
	requestDeletion(student)

	var signIn api.SignIn
	var processError error
	raceInOrder(t, server, student,
		func() { signIn = server.SignIn(student.User.Email) },
		func() { processError = processNow(t, server, student) })

	require.ErrorIs(t, processError, deletion.ErrNoRequest)
	assert.Equal(t, student.User.ID, signIn.User.ID)
	student.Get(imageURL).RequireSuccess()
}

func TestSignInBehindProcessingStartsANewAccount(t *testing.T) {
	server, student := startWithStudent(t)
	student.UploadImage()
	requestDeletion(student)

	var signIn api.SignIn
	var processError error
	raceInOrder(t, server, student,
		func() { processError = processNow(t, server, student) },
		func() { signIn = server.SignIn(student.User.Email) })

	require.NoError(t, processError)
	assert.NotEqual(t, student.User.ID, signIn.User.ID)
	assert.Empty(t, signIn.User.DisplayName)
	assert.Empty(t, server.ListUploadFiles())
	requireDeleted(student)
}

func TestAccountWithoutARequestIsNotProcessed(t *testing.T) {
	server, student := startWithStudent(t)

	require.ErrorIs(t, processNow(t, server, student), deletion.ErrNoRequest)

	student.Get("/me").RequireSuccess()
}

func TestProcessingClosesOpenSockets(t *testing.T) {
	server, student := startWithStudent(t)
	socket := student.WithServer(server.StartReplica()).OpenSocket()
	requestDeletion(student)

	require.NoError(t, processNow(t, server, student))

	_, err := socket.ReadFrame()
	assert.True(t, websocket.IsCloseError(err, realtime.CloseUnauthenticated), "error: %v", err)
}

func TestInterruptionBeforeTheCommitKeepsTheAccountAndItsFiles(t *testing.T) {
	server, student := startWithStudent(t)
	imageURL := student.UploadImage()
	requestDeletion(student)
	failDeletes(t, server, "sessions", "true")

	require.ErrorContains(t, processNow(t, server, student), "interrupted")

	student.Get(imageURL).RequireSuccess()
}

func TestNextRunFinishesAnInterruptedFileRemoval(t *testing.T) {
	server, student := startWithStudent(t)
	imageURL := student.UploadImage()
	requestDeletion(student)
	restore := failDeletes(t, server, "uploads", "true")
	require.ErrorContains(t, processNow(t, server, student), "interrupted")
	restore()

	server.RunTask(deletion.TaskName)

	server.NewGuest().Get(imageURL).RequireError(http.StatusNotFound, "not_found")
	assert.NotContains(t, dumpTables(t, server), "uploads")
}

func TestFailingAccountDoesNotBlockLaterRequests(t *testing.T) {
	server, failing := startWithStudent(t)
	later := server.NewStudent(server.CreateUniversity())
	requestDeletion(failing)
	server.Clock.Advance(time.Second)
	requestDeletion(later)
	failDeletes(t, server, "users", "OLD.id = '"+failing.User.ID+"'")
	server.Clock.Advance(fourteenDays)

	err := deletion.New(server.Dependencies).ListTasks()[0].Run(t.Context())

	require.ErrorContains(t, err, failing.User.ID)
	requireDeleted(later)
}

func TestTwoReplicasCanProcessTheSameRequest(t *testing.T) {
	server, student := startWithStudent(t)
	requestDeletion(student)
	server.Clock.Advance(fourteenDays)
	runTask := func() { server.RunTask(deletion.TaskName) }

	raceInOrder(t, server, student, runTask, runTask)

	requireDeleted(student)
}
