package gpa_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"zameel/api"
)

func TestReplayedBatchAddsNothing(t *testing.T) {
	_, student := newStudent(t)
	term := addTerm("Fall")
	course := addCourse(term, "Calculus")
	expected := sendBatch(student, term, course)

	assert.Equal(t, expected, sendBatch(student, term, course))
}

func TestReplayDoesNotOverwriteALaterEdit(t *testing.T) {
	_, student := newStudent(t)
	term := addTerm("Fall")
	rename := newOperation("rename_term", term, JSON{"termName": "Earlier"})
	sendBatch(student, term, rename)
	sendBatch(student, newOperation("rename_term", term, JSON{"termName": "Later"}))

	assert.Equal(t, []string{"Later"}, listLiveTermNames(sendBatch(student, term, rename).Record))
}

func TestReplayDoesNotBringBackADeletedTerm(t *testing.T) {
	_, student := newStudent(t)
	term := addTerm("Fall")
	sendBatch(student, term, newOperation("delete_term", term, nil))

	assert.Empty(t, listLiveTermNames(sendBatch(student, term).Record))
}

func TestReplayReportsTheSameRejection(t *testing.T) {
	_, student := newStudent(t)
	term := addTerm("Fall")
	course := addCourse(term, "Calculus")
	sendBatch(student, term, newOperation("delete_term", term, nil), course, newOperation("restore_term", term, nil))

	assert.Equal(t, newRejections(course, api.GpaRejectionCodeTermDeleted), sendBatch(student, course).Rejections)
}

func TestConcurrentBatchesAllSurvive(t *testing.T) {
	_, student := newStudent(t)
	var requests sync.WaitGroup
	for range 8 {
		requests.Go(func() { sendBatch(student, addTerm("Term")) })
	}
	requests.Wait()

	assert.Len(t, getRecord(student).Terms, 8)
}

func TestAccountsWithTheSameIDsStayIndependent(t *testing.T) {
	server, student := newStudent(t)
	other := server.NewStudent(server.CreateUniversity())
	term := addTerm("Fall")
	sendBatch(student, term)
	sendBatch(other, term, newOperation("rename_term", term, JSON{"termName": "Other"}))

	assert.Equal(t, []string{"Fall"}, listLiveTermNames(getRecord(student)))
	assert.Equal(t, []string{"Other"}, listLiveTermNames(getRecord(other)))
}

func TestChangeIsAnnouncedToTheAccountsSockets(t *testing.T) {
	_, student := newStudent(t)
	socket := student.OpenSocket()
	socket.ReadPendingEvents()
	sendBatch(student, addTerm("Fall"))

	assert.Equal(t, []string{"gpa:changed"}, socket.ReadPendingEvents())
}
