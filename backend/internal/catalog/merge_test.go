package catalog_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/model"
	"zameel/test/testserver"
)

type duplicatePair struct {
	testserver.Campus
	source, target model.Professor
}

func createDuplicatePair(t *testing.T) duplicatePair {
	campus := testserver.New(t).CreateCampus()
	return duplicatePair{campus, campus.CreateProfessor(campus.University, "Yusuf Darwish"), campus.CreateProfessor(campus.University, "Yousef Darwish")}
}

func (pair duplicatePair) merge(t *testing.T) {
	t.Helper()
	require.NoError(t, mergeEntries(pair.DB, api.EntryTypeProfessor, pair.source.ID, pair.target.ID))
}

func TestMergeCombinesTheReviewsOnOnePage(t *testing.T) {
	pair := createDuplicatePair(t)
	pair.AddReviews(pair.target, 5, 4)
	pair.AddReviews(pair.source, 3)

	pair.merge(t)

	professor := pair.NewGuest().GetProfessor(pair.target)
	assert.Equal(t, new(4.0), professor.AvgQuality)
	assert.Equal(t, 3, professor.ReviewCount)
}

func TestMergedProfessorsLinkOpensTheTarget(t *testing.T) {
	pair := createDuplicatePair(t)

	pair.merge(t)

	assert.Equal(t, pair.target.ID, pair.NewGuest().GetProfessor(pair.source).ID)
}

func TestMergedProfessorsNameFindsTheTarget(t *testing.T) {
	pair := createDuplicatePair(t)
	pair.source = pair.CreateProfessor(pair.University, "Joseph Karam")

	pair.merge(t)

	assert.Equal(t, []string{pair.target.ID}, searchIDs(pair.NewGuest(), "Joseph Karam"))
}

func TestMergeKeepsTheLaterReviewOfAnAuthorOnBoth(t *testing.T) {
	pair := createDuplicatePair(t)
	author := pair.NewStudent(pair.University)
	author.ReviewProfessor(pair.target, pair.Course, 5)
	pair.Clock.Advance(time.Hour)
	author.ReviewProfessor(pair.source, pair.Course, 2)

	pair.merge(t)

	professor := pair.NewGuest().GetProfessor(pair.target)
	assert.Equal(t, new(2.0), professor.AvgQuality)
	assert.Equal(t, 1, professor.ReviewCount)
}

func TestMergeDoesNotReplaceAHiddenReview(t *testing.T) {
	pair := createDuplicatePair(t)
	author := pair.NewStudent(pair.University)
	hidden := author.ReviewProfessor(pair.target, pair.Course, 1)
	require.NoError(t, pair.DB.Exec("UPDATE reviews SET status = 'hidden' WHERE id = ?", hidden.ID).Error)
	pair.Clock.Advance(time.Hour)
	author.ReviewProfessor(pair.source, pair.Course, 1)

	pair.merge(t)

	assert.Zero(t, pair.NewGuest().GetProfessor(pair.target).ReviewCount)
}

func TestMergeLeavesEachStudentOneSavedEntry(t *testing.T) {
	pair := createDuplicatePair(t)
	savedSource, savedBoth := pair.NewStudent(pair.University), pair.NewStudent(pair.University)
	savedSource.Put("/me/saved-entries/"+pair.source.ID, JSON{"targetType": "professor"}).RequireSuccess()
	savedBoth.Put("/me/saved-entries/"+pair.source.ID, JSON{"targetType": "professor"}).RequireSuccess()
	savedBoth.Put("/me/saved-entries/"+pair.target.ID, JSON{"targetType": "professor"}).RequireSuccess()

	pair.merge(t)

	var targetIDs []string
	require.NoError(t, pair.DB.Table("saved_entries").Pluck("target_id", &targetIDs).Error)
	assert.Equal(t, []string{pair.target.ID, pair.target.ID}, targetIDs)
}

func TestLinkSurvivesASecondMerge(t *testing.T) {
	pair := createDuplicatePair(t)
	pair.merge(t)

	require.NoError(t, mergeEntries(pair.DB, api.EntryTypeProfessor, pair.target.ID, pair.Professor.ID))

	assert.Equal(t, pair.Professor.ID, pair.NewGuest().GetProfessor(pair.source).ID)
}

func TestCourseMergeMovesItsProfessors(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	campus.AddReview(5)
	target := campus.CreateCourse(campus.University, "MTH 2440")

	require.NoError(t, mergeEntries(campus.DB, api.EntryTypeCourse, campus.Course.ID, target.ID))

	assert.Contains(t, string(campus.NewGuest().Get("/courses/"+target.ID).Body), campus.Professor.ID)
}

func TestSuggestingAMergedCoursesCodeReturnsTheTarget(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	target := campus.CreateCourse(campus.University, "MTH 2440")
	require.NoError(t, mergeEntries(campus.DB, api.EntryTypeCourse, campus.Course.ID, target.ID))

	assert.Equal(t, target.ID, suggestCourse(campus.NewStudent(campus.University), campus.Course.Code).ID)
}

func TestMergeNeedsAnotherApprovedEntryOfTheSameUniversity(t *testing.T) {
	pair := createDuplicatePair(t)
	pending := testserver.Decode[api.SuggestedEntry](suggestProfessor(pair.NewStudent(pair.University), "Y. Darwish"))
	elsewhere := pair.CreateProfessor(pair.CreateUniversity(), "Yousef Darwish")

	for _, targetID := range []string{pair.source.ID, pending.ID, elsewhere.ID} {
		requireErrorCode(t, mergeEntries(pair.DB, api.EntryTypeProfessor, pair.source.ID, targetID), "invalid_merge")
	}
}

func TestOnlyOneOfTwoOppositeMergesSucceeds(t *testing.T) {
	pair := createDuplicatePair(t)
	results := make(chan error)

	go func() { results <- mergeEntries(pair.DB, api.EntryTypeProfessor, pair.source.ID, pair.target.ID) }()
	go func() { results <- mergeEntries(pair.DB, api.EntryTypeProfessor, pair.target.ID, pair.source.ID) }()

	first, second := <-results, <-results
	require.NotEqual(t, first == nil, second == nil)
	requireErrorCode(t, errors.Join(first, second), "entry_merged")
}
