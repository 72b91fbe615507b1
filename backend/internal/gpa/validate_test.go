package gpa_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
)

func getContractLimit(t *testing.T, name string) int {
	contract, err := api.LoadContract()
	require.NoError(t, err)
	return int(*contract.Components.Schemas["GpaLimits"].Value.Properties[name].Value.Max)
}

func TestTermPastTheStatedLimitIsRejected(t *testing.T) {
	_, student := newStudent(t)
	operations := make([]JSON, getContractLimit(t, "termCount")+1)
	for index := range operations {
		operations[index] = addTerm("Term")
	}

	expected := newRejections(operations[len(operations)-1], api.GpaRejectionCodeTooManyTerms)
	assert.Equal(t, expected, sendBatch(student, operations...).Rejections)
}

func TestCoursePastTheStatedLimitIsRejected(t *testing.T) {
	_, student := newStudent(t)
	operations := []JSON{addTerm("Fall")}
	for range getContractLimit(t, "courseCount") + 1 {
		operations = append(operations, addCourse(operations[0], "Course"))
	}

	expected := newRejections(operations[len(operations)-1], api.GpaRejectionCodeTooManyCourses)
	assert.Equal(t, expected, sendBatch(student, operations...).Rejections)
}

func TestIncompleteOrInexactOperationIsRejected(t *testing.T) {
	_, student := newStudent(t)
	term := addTerm("Fall")
	course := addCourse(term, "Calculus")
	sendBatch(student, term, course)

	for name, operation := range map[string]JSON{
		"term without a name":    newOperation("add_term", term, nil),
		"course without a grade": newOperation("add_course", course, JSON{"course": JSON{"credits": 3}}),
		"update without fields":  newOperation("update_course", course, nil),
		"delete without an ID":   newOperation("delete_course", term, nil),
		"move before itself":     newOperation("move_term", term, JSON{"beforeTermId": term["termId"]}),
		"credits of 3 decimals":  updateCourse(course, JSON{"credits": 1.125}),
		"GPA above its scale":    updateSettings(JSON{"starting": JSON{"gpa": 4.5, "credits": 60, "scale": "4.0"}}),
	} {
		assert.Equal(t, newRejections(operation, api.GpaRejectionCodeInvalidOperation), sendBatch(student, operation).Rejections, name)
	}
}

func TestFieldOutsideTheContractIsRefused(t *testing.T) {
	_, student := newStudent(t)
	course := addCourse(addTerm("Fall"), "Calculus")

	for _, change := range []JSON{{"credits": 0.4}, {"credits": 10.5}, {"grade": "E"}, {"name": strings.Repeat("x", 81)}, {"replacesId": "x"}} {
		student.Put("/gpa/terms", JSON{"operations": []JSON{updateCourse(course, change)}}).RequireError(http.StatusBadRequest, "invalid_input")
	}
}

func TestEmptyBatchReturnsTheRecord(t *testing.T) {
	_, student := newStudent(t)
	expected := sendBatch(student, addTerm("Fall"))

	assert.Equal(t, expected, sendBatch(student, []JSON{}...))
}

func TestSuspendedUserReadsButCannotWrite(t *testing.T) {
	server, student := newStudent(t)
	sendBatch(student, addTerm("Fall"))
	server.Suspend(student)

	assert.Equal(t, http.StatusForbidden, student.Put("/gpa/terms", JSON{"operations": []JSON{addTerm("Spring")}}).Status)
	assert.Equal(t, []string{"Fall"}, listLiveTermNames(getRecord(student)))
}
