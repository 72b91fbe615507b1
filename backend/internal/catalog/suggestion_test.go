package catalog_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/model"
	"zameel/test/testserver"
)

func TestSuggestedProfessorIsFoundOnlyByItsSuggester(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	student := campus.NewStudent(campus.University)

	entry := testserver.Decode[api.SuggestedEntry](suggestProfessor(student, "Yousef  Darwish"))

	assert.Equal(t, api.SuggestedEntry{ID: entry.ID, Type: "professor", Name: "Yousef Darwish", Status: "pending"}, entry)
	assert.Equal(t, []string{entry.ID}, searchIDs(student, "yousef darwish"))
	assert.Empty(t, searchIDs(campus.NewStudent(campus.University), "yousef darwish"))
}

func TestSuggestedUniversityTakesTheLocationOfItsCity(t *testing.T) {
	campus := testserver.New(t).CreateCampus()

	entry := suggestUniversity(campus.NewStudent(campus.University))

	var university model.University
	require.NoError(t, campus.DB.Take(&university, "id = ?", entry.ID).Error)
	assert.Equal(t, "Riyadh", university.City)
	assert.Equal(t, "SA", university.CountryCode)
	assert.InDelta(t, 24.7, *university.Lat, 0.1)
}

func TestSuggestionRetryAfterApprovalReturnsTheFirstEntry(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	student := campus.NewStudent(campus.University).WithHeader("Idempotency-Key", "first-attempt")
	first := testserver.Decode[api.SuggestedEntry](suggestProfessor(student, "Yousef Darwish"))
	require.NoError(t, setStatus(campus.DB, api.EntryTypeProfessor, first.ID, api.EntryStatusApproved))

	retry := testserver.Decode[api.SuggestedEntry](suggestProfessor(student, "Yousef Darwish"))

	assert.Equal(t, first.ID, retry.ID)
}

func TestRepeatedSuggestionReturnsTheOwnPendingEntry(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	student := campus.NewStudent(campus.University)

	first := testserver.Decode[api.SuggestedEntry](suggestProfessor(student, "Hélène Némeh"))
	second := testserver.Decode[api.SuggestedEntry](suggestProfessor(student, "helene nemeh"))

	assert.Equal(t, first.ID, second.ID)
}

func TestSuggestedNamesakesInTwoDepartmentsAreTwoEntries(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	student := campus.NewStudent(campus.University)

	for _, department := range []string{"Law", "Physics"} {
		body := JSON{"type": "professor", "name": "Ali Hassan", "department": department, "universityId": campus.University.ID}
		student.Post("/suggestions", body).RequireSuccess()
	}

	assert.Len(t, searchIDs(student, "Ali Hassan"), 2)
}

func TestSuggestedDepartmentTakesTheExistingSpelling(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	student := campus.NewStudent(campus.University)
	body := JSON{"type": "professor", "name": "Ali Hassan", "department": "MATHEMATICS", "universityId": campus.University.ID}

	entry := testserver.Decode[api.SuggestedEntry](student.Post("/suggestions", body))

	assert.Equal(t, "Mathematics", student.GetProfessor(model.Professor{ID: entry.ID}).Department)
}

func TestSuggestedCourseCodeInAnyFormReturnsTheExistingCourse(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	student := campus.NewStudent(campus.University)

	for _, code := range []string{"MATH 244", "math244", "Math-٢٤٤"} {
		assert.Equal(t, campus.Course.ID, suggestCourse(student, code).ID, code)
	}
}

func TestSuggestionWithAMissingOrUnknownFieldIsRejected(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	student := campus.NewStudent(campus.University)

	for name, testCase := range map[string]struct {
		body         JSON
		expectedCode string
	}{
		"no city":          {JSON{"type": "university", "name": "Desert Rose"}, "unknown_city"},
		"unknown city":     {JSON{"type": "university", "name": "Desert Rose", "cityId": "0"}, "unknown_city"},
		"no university":    {JSON{"type": "professor", "name": "Ali Hassan"}, "invalid_input"},
		"no course code":   {JSON{"type": "course", "name": "Mechanics", "universityId": campus.University.ID}, "invalid_input"},
		"punctuation name": {JSON{"type": "professor", "name": "???", "universityId": campus.University.ID}, "invalid_input"},
	} {
		t.Log(name)
		student.Post("/suggestions", testCase.body).RequireError(http.StatusBadRequest, testCase.expectedCode)
	}
}

func TestPendingUniversityAcceptsSuggestionsOnlyFromItsSuggester(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	suggester := campus.NewStudent(campus.University)
	body := JSON{"type": "professor", "name": "Ali Hassan", "universityId": suggestUniversity(suggester).ID}

	suggester.Post("/suggestions", body).RequireSuccess()
	campus.NewStudent(campus.University).Post("/suggestions", body).RequireError(http.StatusBadRequest, "unknown_university")
}

func TestTwentyFirstPendingSuggestionIsRefused(t *testing.T) {
	campus := testserver.New(t, testserver.WithEnvironment(map[string]string{"RATE_LIMIT_MULTIPLIER": "10"})).CreateCampus()
	student := campus.NewStudent(campus.University)
	for index := range 20 {
		suggestProfessor(student, fmt.Sprint("Professor ", index)).RequireSuccess()
	}

	suggestProfessor(student, "Ali Hassan").RequireError(http.StatusTooManyRequests, "too_many_suggestions")
}
