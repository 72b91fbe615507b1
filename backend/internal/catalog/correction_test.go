package catalog_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/catalog"
	"zameel/internal/model"
	"zameel/test/testserver"
)

func postCorrection(student testserver.Client, targetType, targetID string, changes JSON) testserver.Response {
	return student.Post("/corrections", JSON{"targetType": targetType, "targetId": targetID, "changes": changes})
}

func createNameCorrection(campus testserver.Campus) api.Correction {
	changes := JSON{"name": "Lina Nassar", "department": campus.Professor.Department}
	return testserver.Decode[api.Correction](postCorrection(campus.NewStudent(campus.University), "professor", campus.Professor.ID, changes))
}

func TestCorrectionListsOnlyTheFieldsThatDiffer(t *testing.T) {
	correction := createNameCorrection(testserver.New(t).CreateCampus())

	assert.Equal(t, []api.FieldChange{{Field: "name", OldValue: "Lina Haddad", NewValue: "Lina Nassar"}}, correction.Changes)
}

func TestCorrectionChangesTheEntryOnlyWhenApplied(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	correction := createNameCorrection(campus)
	assert.Empty(t, searchIDs(campus.NewGuest(), "Nassar"))

	_, err := catalog.ApplyCorrection(campus.DB, correction.ID)

	require.NoError(t, err)
	assert.Equal(t, []string{campus.Professor.ID}, searchIDs(campus.NewGuest(), "Nassar"))
}

func TestAppliedCorrectionCannotBeRejected(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	correction := createNameCorrection(campus)
	_, err := catalog.ApplyCorrection(campus.DB, correction.ID)
	require.NoError(t, err)

	requireErrorCode(t, catalog.RejectCorrection(campus.DB, correction.ID), "correction_applied")
}

func TestCorrectionRetryReturnsTheFirstCorrection(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	student := campus.NewStudent(campus.University).WithHeader("Idempotency-Key", "first-attempt")
	changes := JSON{"code": "MATH 245"}

	first := testserver.Decode[api.Correction](postCorrection(student, "course", campus.Course.ID, changes))
	retry := testserver.Decode[api.Correction](postCorrection(student, "course", campus.Course.ID, changes))

	assert.Equal(t, first, retry)
}

func TestCorrectionThatChangesNothingIsRejected(t *testing.T) {
	campus := testserver.New(t).CreateCampus()

	response := postCorrection(campus.NewStudent(campus.University), "course", campus.Course.ID, JSON{"code": "math 244"})

	response.RequireError(http.StatusBadRequest, "empty_correction")
}

func TestCorrectionOfAFieldThatTheTypeLacksIsRejected(t *testing.T) {
	campus := testserver.New(t).CreateCampus()

	response := postCorrection(campus.NewStudent(campus.University), "course", campus.Course.ID, JSON{"department": "Law"})

	response.RequireError(http.StatusBadRequest, "invalid_input")
}

func TestCorrectionOfAnotherStudentsPendingEntryIsNotFound(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	pending := suggestCourse(campus.NewStudent(campus.University), "PHYS 102")

	response := postCorrection(campus.NewStudent(campus.University), "course", pending.ID, JSON{"code": "PHYS 103"})

	response.RequireError(http.StatusNotFound, "not_found")
}

func TestCorrectedCityMovesTheUniversity(t *testing.T) {
	campus := testserver.New(t).CreateCampus()

	_, err := catalog.CorrectEntry(campus.DB, api.EntryTypeUniversity, campus.University.ID, api.EntryChanges{CityID: new(dohaID)})

	require.NoError(t, err)
	var university model.University
	require.NoError(t, campus.DB.Take(&university, "id = ?", campus.University.ID).Error)
	assert.Equal(t, "Doha QA", university.City+" "+university.CountryCode)
	assert.InDelta(t, 51.5, *university.Lng, 0.1)
}

func TestCourseCannotTakeTheCodeOfAnother(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	course := campus.CreateCourse(campus.University, "PHYS 102")

	_, err := catalog.CorrectEntry(campus.DB, api.EntryTypeCourse, course.ID, api.EntryChanges{Code: new("math244")})

	requireErrorCode(t, err, "duplicate_course_code")
}
