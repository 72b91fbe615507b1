package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/test/testserver"
)

func TestApprovedProfessorIsFoundByEveryoneAtOnce(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	entry := testserver.Decode[api.SuggestedEntry](suggestProfessor(campus.NewStudent(campus.University), "Yousef Darwish"))

	require.NoError(t, setStatus(campus.DB, api.EntryTypeProfessor, entry.ID, api.EntryStatusApproved))

	assert.Equal(t, []string{entry.ID}, searchIDs(campus.NewGuest(), "yousef darwish"))
}

func TestRejectionCanBeReversed(t *testing.T) {
	campus := testserver.New(t).CreateCampus()

	require.NoError(t, setStatus(campus.DB, api.EntryTypeProfessor, campus.Professor.ID, api.EntryStatusRejected))
	assert.Empty(t, searchIDs(campus.NewGuest(), campus.Professor.Name))

	require.NoError(t, setStatus(campus.DB, api.EntryTypeProfessor, campus.Professor.ID, api.EntryStatusApproved))
	assert.Equal(t, []string{campus.Professor.ID}, searchIDs(campus.NewGuest(), campus.Professor.Name))
}

func TestProfessorOfAPendingUniversityCannotBeApproved(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	student := campus.NewStudent(campus.University)
	body := JSON{"type": "professor", "name": "Ali Hassan", "universityId": suggestUniversity(student).ID}
	entry := testserver.Decode[api.SuggestedEntry](student.Post("/suggestions", body))

	err := setStatus(campus.DB, api.EntryTypeProfessor, entry.ID, api.EntryStatusApproved)

	requireErrorCode(t, err, "university_not_approved")
}

func TestApprovingASecondCourseWithOneCodeMergesIt(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	first := suggestCourse(campus.NewStudent(campus.University), "PHYS 102")
	second := suggestCourse(campus.NewStudent(campus.University), "phys102")

	require.NoError(t, setStatus(campus.DB, api.EntryTypeCourse, first.ID, api.EntryStatusApproved))
	require.NoError(t, setStatus(campus.DB, api.EntryTypeCourse, second.ID, api.EntryStatusApproved))

	assert.Equal(t, first.ID, testserver.Decode[api.Course](campus.NewGuest().Get("/courses/"+second.ID)).ID)
}
