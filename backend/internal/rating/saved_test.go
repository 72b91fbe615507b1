package rating_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/test/testserver"
)

func listSavedIDs(student testserver.Client) []string {
	return listIDs(testserver.Decode[api.SavedEntryPage](student.Get("/me/saved-entries")).Items)
}

func saveProfessor(student testserver.Client, id string) testserver.Response {
	return student.Put("/me/saved-entries/"+id, JSON{"targetType": "professor"})
}

func TestSavedEntriesAreListedLastSavedFirst(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	student := campus.NewStudent(campus.University)
	saveProfessor(student, campus.Professor.ID).RequireSuccess()
	campus.Clock.Advance(time.Minute)
	student.Put("/me/saved-entries/"+campus.Course.ID, JSON{"targetType": "course"}).RequireSuccess()

	assert.Equal(t, []string{campus.Course.ID, campus.Professor.ID}, listSavedIDs(student))
}

func TestSaveShowsOnlyToTheStudentWhoSaved(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	student := campus.NewStudent(campus.University)

	saveProfessor(student, campus.Professor.ID).RequireSuccess()

	assert.True(t, student.GetProfessor(campus.Professor).IsSaved)
	assert.False(t, campus.NewStudent(campus.University).GetProfessor(campus.Professor).IsSaved)
}

func TestUnsaveRemovesAnEntrySavedTwice(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	student := campus.NewStudent(campus.University)
	saveProfessor(student, campus.Professor.ID).RequireSuccess()
	saveProfessor(student, campus.Professor.ID).RequireSuccess()

	student.Delete("/me/saved-entries/" + campus.Professor.ID).RequireSuccess()

	assert.Empty(t, listSavedIDs(student))
}

func TestSaveBeyondTheLimitIsRefused(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	student := campus.NewStudent(campus.University)
	require.NoError(t, campus.DB.Exec(
		"INSERT INTO saved_entries SELECT ?, 'course', gen_random_uuid(), now() FROM generate_series(1, 100)", student.User.ID).Error)

	saveProfessor(student, campus.Professor.ID).RequireError(http.StatusConflict, "saved_limit")
}
