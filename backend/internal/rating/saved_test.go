package rating_test

import (
	"net/http"
	"sync"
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

func TestParallelSavesShareTheLimit(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	student := campus.NewStudent(campus.University)
	require.NoError(t, campus.DB.Exec(
		"INSERT INTO saved_entries SELECT ?, 'course', gen_random_uuid(), now() FROM generate_series(1, 99)", student.User.ID).Error)
	var professorIDs []string
	for range 8 {
		professorIDs = append(professorIDs, campus.CreateProfessor(campus.University, "Ali Hassan").ID)
	}

	var saves sync.WaitGroup
	for _, id := range professorIDs {
		saves.Go(func() { saveProfessor(student, id) })
	}
	saves.Wait()

	assert.Len(t, listSavedIDs(student), 1)
}
