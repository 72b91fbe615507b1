package gpa_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/test/testserver"
)

func TestNewAccountHasAnEmptyRecord(t *testing.T) {
	_, student := newStudent(t)

	assert.JSONEq(t, `{"scale": "4.0", "terms": []}`, string(student.Get("/gpa/terms").Body))
}

func TestOperationsApplyInOrder(t *testing.T) {
	_, student := newStudent(t)
	term := addTerm("Fall")
	course := addCourse(term, "Calculus")
	sendBatch(student, term, course, updateCourse(course, JSON{"grade": "A"}), updateCourse(course, JSON{"grade": "A-"}))

	assert.Equal(t, api.GpaGradeAMinus, getRecord(student).Terms[0].Courses[0].Grade)
}

func TestEditsToDifferentFieldsOfOneCourseBothSurvive(t *testing.T) {
	_, student := newStudent(t)
	term := addTerm("Fall")
	course := addCourse(term, "Calculus")
	sendBatch(student, term, course)
	sendBatch(student, updateCourse(course, JSON{"included": false}))
	sendBatch(student, updateCourse(course, JSON{"credits": 1.5}))

	merged := getRecord(student).Terms[0].Courses[0]
	assert.Equal(t, api.GpaCourse{ID: merged.ID, Name: "Calculus", Credits: 1.5, Grade: api.GpaGradeB}, merged)
}

func TestMoveTermRenumbersTheTerms(t *testing.T) {
	_, student := newStudent(t)
	first, second, third := addTerm("1"), addTerm("2"), addTerm("3")
	record := sendBatch(student, first, second, third, newOperation("move_term", third, JSON{"beforeTermId": second["termId"]})).Record

	assert.Equal(t, []string{"1", "3", "2"}, listLiveTermNames(record))
	assert.Equal(t, 1, record.Terms[1].Order)
}

func TestEditInADeletedTermIsRejectedAndTheTermStaysDeleted(t *testing.T) {
	_, student := newStudent(t)
	term := addTerm("Fall")
	sendBatch(student, term, newOperation("delete_term", term, nil))
	course := addCourse(term, "Calculus")
	result := sendBatch(student, course, addTerm("Spring"))

	assert.Equal(t, newRejections(course, api.GpaRejectionCodeTermDeleted), result.Rejections)
	assert.Equal(t, []string{"Spring"}, listLiveTermNames(result.Record))
}

func TestEditOfADeletedCourseIsRejected(t *testing.T) {
	_, student := newStudent(t)
	term := addTerm("Fall")
	course := addCourse(term, "Calculus")
	edit := updateCourse(course, JSON{"grade": "A"})
	result := sendBatch(student, term, course, newOperation("delete_course", course, nil), edit)

	assert.Equal(t, newRejections(edit, api.GpaRejectionCodeCourseDeleted), result.Rejections)
}

func TestDeletingOnTwoDevicesIsNotAConflict(t *testing.T) {
	_, student := newStudent(t)
	term := addTerm("Fall")
	result := sendBatch(student, term, newOperation("delete_term", term, nil), newOperation("delete_term", term, nil))

	assert.Empty(t, result.Rejections)
}

func TestRestoreUndoesDeletion(t *testing.T) {
	_, student := newStudent(t)
	term := addTerm("Fall")
	course := addCourse(term, "Calculus")
	expected := sendBatch(student, term, course).Record
	sendBatch(student, newOperation("delete_course", course, nil), newOperation("delete_term", term, nil))
	sendBatch(student, newOperation("restore_term", term, nil), newOperation("restore_course", course, nil))

	assert.Equal(t, expected, getRecord(student))
}

func TestOnlyTheTenLatestDeletedTermsAreKept(t *testing.T) {
	_, student := newStudent(t)
	operations := make([]JSON, 0, 24)
	for _, name := range "abcdefghijkl" {
		term := addTerm(string(name))
		operations = append(operations, term, newOperation("delete_term", term, nil))
	}
	terms := sendBatch(student, operations...).Record.Terms

	require.Len(t, terms, 10)
	assert.Equal(t, "c", terms[0].Name)
}

func TestScaleIsSavedOnTheUser(t *testing.T) {
	_, student := newStudent(t)
	sendBatch(student, updateSettings(JSON{"scale": "saudi_5"}))

	assert.Equal(t, api.GpaScaleSaudi5, testserver.Decode[api.User](student.Get("/me")).GpaScale)
}

func TestZeroCreditsRemovesOnlyThatFigure(t *testing.T) {
	_, student := newStudent(t)
	figure := JSON{"gpa": 2.8, "credits": 60, "scale": "4.0"}
	sendBatch(student, updateSettings(JSON{"starting": figure, "target": figure}))
	sendBatch(student, updateSettings(JSON{"target": JSON{"gpa": 0, "credits": 0, "scale": "4.0"}}))

	record := getRecord(student)
	assert.Equal(t, &api.GpaFigure{Gpa: 2.8, Credits: 60, Scale: api.GpaScaleLetter4}, record.Starting)
	assert.Nil(t, record.Target)
}
