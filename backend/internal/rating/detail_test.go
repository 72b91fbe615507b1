package rating_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/catalog"
	"zameel/internal/model"
	"zameel/test/testserver"
)

type JSON = testserver.JSON

func TestAveragesAreNullWithNoReviews(t *testing.T) {
	campus := testserver.New(t).CreateCampus()

	professor := testserver.Decode[JSON](campus.NewGuest().Get("/professors/" + campus.Professor.ID))

	assert.Subset(t, professor, JSON{"avgQuality": nil, "avgDifficulty": nil, "takeAgainPct": nil, "reviewCount": 0.0, "courses": []any{}})
}

func TestProfessorSummarizesItsReviews(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	campus.AddReview(5, JSON{"tags": []string{"caring", "fair_exams"}})
	campus.AddReview(4, JSON{"tags": []string{"fair_exams"}})
	campus.AddReview(4, JSON{"wouldTakeAgain": false})

	professor := campus.NewGuest().GetProfessor(campus.Professor)

	assert.Equal(t, new(4.3), professor.AvgQuality)
	assert.Equal(t, new(3.0), professor.AvgDifficulty)
	assert.Equal(t, new(67), professor.TakeAgainPct)
	assert.Equal(t, []int{0, 0, 0, 2, 1}, professor.StarCounts)
	assert.Equal(t, []api.TagCount{{Tag: "fair_exams", Count: 2}, {Tag: "caring", Count: 1}}, professor.Tags)
}

func TestAverageRoundsHalfUp(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	campus.AddReviews(campus.Professor, 5, 4, 4, 4)

	assert.Equal(t, new(4.3), campus.NewGuest().GetProfessor(campus.Professor).AvgQuality)
}

func TestTermsAreChronological(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	campus.AddReview(5, JSON{"term": "2026-fall"})
	campus.AddReview(4, JSON{"term": "2026-spring"})
	campus.AddReview(3, JSON{"term": "2025-summer"})

	assert.Equal(t, []api.TermRating{
		{Term: "2025-summer", AvgQuality: 3, ReviewCount: 1},
		{Term: "2026-spring", AvgQuality: 4, ReviewCount: 1},
		{Term: "2026-fall", AvgQuality: 5, ReviewCount: 1},
	}, campus.NewGuest().GetProfessor(campus.Professor).Terms)
}

func TestUniversityAverageCountsAProfessorFromApproval(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	suggester, _ := campus.AddReview(5)
	pending := campus.CreateProfessor(campus.University, "Omar Nassar", func(professor *model.Professor) {
		professor.Status, professor.SuggestedByID = api.EntryStatusPending, &suggester.User.ID
	})
	suggester.ReviewProfessor(pending, campus.Course, 2)
	assert.Equal(t, new(5.0), suggester.GetProfessor(campus.Professor).UniversityAverage)

	_, err := catalog.SetEntryStatus(campus.DB, api.EntryTypeProfessor, pending.ID, api.EntryStatusApproved)

	require.NoError(t, err)
	assert.Equal(t, new(3.5), suggester.GetProfessor(campus.Professor).UniversityAverage)
}

func TestMergedIDAnswersWithTheSurvivingProfessor(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	duplicate := campus.CreateProfessor(campus.University, "Leena Haddad")
	campus.AddReviews(campus.Professor, 5, 4)
	campus.AddReviews(duplicate, 3)
	require.NoError(t, catalog.MergeEntries(campus.DB, api.EntryTypeProfessor, duplicate.ID, campus.Professor.ID))

	professor := campus.NewGuest().GetProfessor(duplicate)

	assert.Equal(t, campus.Professor.ID, professor.ID)
	assert.Equal(t, new(4.0), professor.AvgQuality)
}

func TestIDOfAnotherTypeIsNotFound(t *testing.T) {
	campus := testserver.New(t).CreateCampus()

	campus.NewGuest().Get("/professors/"+campus.Course.ID).RequireError(http.StatusNotFound, "not_found")
}

func TestUniversityOverallIsTheMeanOfItsThreeScores(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	student := campus.NewStudent(campus.University)
	student.Post("/reviews", JSON{
		"targetType": "university", "targetId": campus.University.ID, "text": testserver.ReviewText,
		"scores": JSON{"facilities": 5, "programs": 4, "studentLife": 2},
	}).RequireSuccess()

	university := testserver.Decode[JSON](student.Get("/universities/" + campus.University.ID))

	assert.Subset(t, university, JSON{"avgOverall": 3.7, "avgFacilities": 5.0, "avgPrograms": 4.0, "avgStudentLife": 2.0, "professorCount": 1.0})
}

func TestCourseAveragesOnlyItsOwnReviews(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	student, _ := campus.AddReview(1)
	student.Post("/reviews", JSON{
		"targetType": "course", "targetId": campus.Course.ID, "text": testserver.ReviewText,
		"scores": JSON{"rating": 5, "difficulty": 4, "workload": 2},
	}).RequireSuccess()

	course := testserver.Decode[JSON](student.Get("/courses/" + campus.Course.ID))

	assert.Subset(t, course, JSON{"avgRating": 5.0, "avgDifficulty": 4.0, "avgWorkload": 2.0, "reviewCount": 1.0})
}

func TestCourseRanksProfessorsByTheirReviewsInThatCourse(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	betterHere := campus.CreateProfessor(campus.University, "Omar Nassar")
	campus.AddReviews(betterHere, 4, 4)
	campus.AddReviews(campus.Professor, 3)
	elsewhere := campus
	elsewhere.Course = campus.CreateCourse(campus.University, "MATH 101")
	elsewhere.AddReviews(campus.Professor, slices.Repeat([]int{5}, 6)...)

	professors := testserver.Decode[api.Course](campus.NewGuest().Get("/courses/" + campus.Course.ID)).Professors

	assert.Equal(t, []api.CourseProfessor{
		{ID: betterHere.ID, Name: "Omar Nassar", AvgQuality: 4, AvgDifficulty: 3, TakeAgainPct: 100, ReviewCount: 2},
		{ID: campus.Professor.ID, Name: "Lina Haddad", AvgQuality: 3, AvgDifficulty: 3, TakeAgainPct: 100, ReviewCount: 1},
	}, professors)
}

func TestMergeMovesAnyNumberOfReviews(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	expectedCount := 0
	for reviewCount := range 7 {
		duplicate := campus.CreateProfessor(campus.University, "Leena Haddad")
		campus.AddReviews(duplicate, slices.Repeat([]int{4}, reviewCount)...)
		expectedCount += reviewCount

		require.NoError(t, catalog.MergeEntries(campus.DB, api.EntryTypeProfessor, duplicate.ID, campus.Professor.ID))

		assert.Equal(t, expectedCount, campus.NewGuest().GetProfessor(campus.Professor).ReviewCount)
	}
}
