package rating_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/catalog"
	"zameel/test/testserver"
)

var (
	firstBatch  = []any{"A+", "A", "B+", "F", "A-"}
	secondBatch = []any{"B", "C", "C+", "D", "B-"}

	firstCounts  = map[string]int{"A": 3, "B": 1, "F": 1}
	secondCounts = map[string]int{"B": 2, "C": 2, "D": 1}
)

// addGrades has one new student for each grade review the professor, and returns the last author and review.
func addGrades(campus testserver.Campus, grades ...any) (author testserver.Client, review api.Review) {
	for _, grade := range grades {
		author, review = campus.AddReview(4, JSON{"grade": grade})
	}
	return author, review
}

// countGrades returns the published counts that are not 0, by letter.
func countGrades(campus testserver.Campus) map[string]int {
	counts := map[string]int{}
	for _, grade := range campus.NewGuest().GetProfessor(campus.Professor).Grades {
		if grade.Count != 0 {
			counts[grade.Letter] = grade.Count
		}
	}
	return counts
}

func moderateReview(campus testserver.Campus, action string, review api.Review) {
	body := JSON{"action": action, "targetType": "review", "targetId": review.ID}
	campus.NewModerator(campus.University).Post("/moderation/actions", body).RequireSuccess()
}

func TestGradesAppearFromTheFifth(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	addGrades(campus, "A+", "A", "B+", "F", nil)
	assert.Empty(t, campus.NewGuest().GetProfessor(campus.Professor).Grades)

	addGrades(campus, "A-")

	assert.Equal(t,
		[]api.GradeCount{{Letter: "A", Count: 3}, {Letter: "B", Count: 1}, {Letter: "C"}, {Letter: "D"}, {Letter: "F", Count: 1}},
		campus.NewGuest().GetProfessor(campus.Professor).Grades)
}

func TestLaterGradesAppearFiveAtATime(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	addGrades(campus, firstBatch...)

	for _, grade := range secondBatch {
		assert.Equal(t, firstCounts, countGrades(campus))
		addGrades(campus, grade)
	}

	assert.Equal(t, map[string]int{"A": 3, "B": 3, "C": 2, "D": 1, "F": 1}, countGrades(campus))
}

func TestGradeLeavesWithItsWholeBatch(t *testing.T) {
	for name, removeGrade := range map[string]func(*testing.T, testserver.Campus, testserver.Client, api.Review){
		"changed": func(_ *testing.T, _ testserver.Campus, author testserver.Client, review api.Review) {
			author.Patch("/reviews/"+review.ID, JSON{"grade": "F"}).RequireSuccess()
		},
		"removed": func(_ *testing.T, _ testserver.Campus, author testserver.Client, review api.Review) {
			author.Patch("/reviews/"+review.ID, JSON{"grade": nil}).RequireSuccess()
		},
		"review deleted": func(_ *testing.T, _ testserver.Campus, author testserver.Client, review api.Review) {
			author.Delete("/reviews/" + review.ID).RequireSuccess()
		},
		"review hidden": func(_ *testing.T, campus testserver.Campus, _ testserver.Client, review api.Review) {
			moderateReview(campus, "hide", review)
		},
		"account deleted": func(t *testing.T, campus testserver.Campus, author testserver.Client, _ api.Review) {
			require.NoError(t, campus.DB.Delete(&author.User).Error)
		},
	} {
		t.Run(name, func(t *testing.T) {
			campus := testserver.New(t).CreateCampus()
			author, review := addGrades(campus, firstBatch...)
			addGrades(campus, secondBatch...)

			removeGrade(t, campus, author, review)

			assert.Equal(t, secondCounts, countGrades(campus))
		})
	}
}

// A batch of the four remaining grades and a new one would differ from the old batch by two single grades.
func TestRemainderOfABatchNeverJoinsAnother(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	author, review := addGrades(campus, firstBatch...)
	author.Delete("/reviews/" + review.ID).RequireSuccess()

	addGrades(campus, secondBatch...)

	assert.Equal(t, secondCounts, countGrades(campus))
}

func TestRestoredReviewReturnsItsBatch(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	_, review := addGrades(campus, firstBatch...)
	moderateReview(campus, "hide", review)

	moderateReview(campus, "restore", review)

	assert.Equal(t, firstCounts, countGrades(campus))
}

func TestEditThatKeepsTheLetterKeepsTheBatch(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	author, review := addGrades(campus, firstBatch...)

	author.Patch("/reviews/"+review.ID, JSON{"grade": "A", "scores": JSON{"quality": 1}}).RequireSuccess()

	assert.Equal(t, firstCounts, countGrades(campus))
}

func TestUnbatchedGradeJoinsItsBatchAsEdited(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	author, review := addGrades(campus, "D")
	author.Patch("/reviews/"+review.ID, JSON{"grade": firstBatch[0]}).RequireSuccess()

	addGrades(campus, firstBatch[1:]...)

	assert.Equal(t, firstCounts, countGrades(campus))
}

func TestDeletedHiddenReviewLeavesNoGrade(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	author, review := addGrades(campus, firstBatch...)
	moderateReview(campus, "hide", review)

	author.Delete("/reviews/" + review.ID).RequireSuccess()

	var rowCount int64
	require.NoError(t, campus.DB.Table("review_grades").Where("review_id = ?", review.ID).Count(&rowCount).Error)
	assert.Zero(t, rowCount)
}

func TestMergeMovesBatchesAndJoinsUnbatchedGrades(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	duplicate := campus
	duplicate.Professor = campus.CreateProfessor(campus.University, "Leena Haddad")
	addGrades(duplicate, firstBatch...)
	addGrades(duplicate, secondBatch[:2]...)
	addGrades(campus, secondBatch[2:]...)

	require.NoError(t, catalog.MergeEntries(campus.DB, api.EntryTypeProfessor, duplicate.Professor.ID, campus.Professor.ID))

	assert.Equal(t, map[string]int{"A": 3, "B": 3, "C": 2, "D": 1, "F": 1}, countGrades(campus))
}
