package review_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/catalog"
	"zameel/internal/model"
	"zameel/test/testserver"
)

// recountQueries pairs each stored statistic with the same rows computed from the reviews.
var recountQueries = [][2]string{
	{
		`SELECT target_id, review_count, score_thirds_sum, difficulty_sum, take_again_count FROM entry_stats WHERE review_count <> 0`,
		`SELECT target_id, count(*), sum(score_thirds), sum((scores -> 'difficulty')::int), sum(would_take_again::int)
		FROM reviews WHERE status = 'visible' GROUP BY 1`,
	},
	{
		`SELECT target_id, value, review_count FROM facet_stats WHERE facet IN ('star', 'course')`,
		`SELECT target_id, unnest(ARRAY[scores ->> 'quality', course_id::text]), count(*) FROM reviews WHERE status = 'visible' GROUP BY 1, 2`,
	},
	{
		`SELECT university_id, review_count, score_thirds_sum FROM university_stats WHERE review_count <> 0`,
		`SELECT university_id, count(*), sum(score_thirds) FROM reviews JOIN professors ON professors.id = target_id
		WHERE reviews.status = 'visible' GROUP BY 1`,
	},
	{
		`SELECT id, helpful_count FROM reviews WHERE helpful_count <> 0`,
		`SELECT review_id, count(*) FROM helpful_votes GROUP BY 1`,
	},
}

func TestStatisticsEqualARecountAfterConcurrentWrites(t *testing.T) {
	server := testserver.New(t, testserver.WithEnvironment(map[string]string{"RATE_LIMIT_MULTIPLIER": "100"}))
	first, second := server.CreateCampus(), server.CreateCampus()
	duplicate := first
	duplicate.Professor = server.CreateProfessor(first.University, "Leena Haddad")
	campuses := []testserver.Campus{first, second, duplicate}

	var workers sync.WaitGroup
	for index := range 10 {
		student := server.NewStudent(first.University)
		random := rand.New(rand.NewPCG(1, uint64(index)))
		workers.Go(func() {
			for range 20 + 2*index {
				writeRandomly(t, student, campuses[random.IntN(len(campuses))], random)
			}
			switch index {
			case 0:
				assert.NoError(t, server.DB.Transaction(func(tx *gorm.DB) error {
					return catalog.MergeEntries(tx, api.EntryTypeProfessor, duplicate.Professor.ID, first.Professor.ID)
				}))
			case 1, 2, 3:
				assert.NoError(t, server.DB.Delete(&model.User{ID: student.User.ID}).Error)
			}
		})
	}
	workers.Wait()

	for _, queries := range recountQueries {
		var differences []JSON
		query := fmt.Sprintf("((%[1]s) EXCEPT (%[2]s)) UNION ALL ((%[2]s) EXCEPT (%[1]s))", queries[0], queries[1])
		require.NoError(t, server.DB.Raw(query).Scan(&differences).Error)
		assert.Empty(t, differences, queries[0])
	}
	assert.Positive(t, server.NewGuest().GetProfessor(first.Professor).ReviewCount)
}

// writeRandomly votes on a review, then creates, edits, deletes or moderates the student's own.
func writeRandomly(t *testing.T, student testserver.Client, campus testserver.Campus, random *rand.Rand) {
	assertNoServerError := func(response testserver.Response) {
		assert.Less(t, response.Status, http.StatusInternalServerError)
	}
	if reviews := listAll(student, buildListPath(campus)); len(reviews) > 0 {
		assertNoServerError(student.Put("/reviews/"+reviews[random.IntN(len(reviews))].ID+"/helpful-vote", nil))
	}
	review, quality := student.GetProfessor(campus.Professor).MyReview, 1+random.IntN(5)
	switch choice := random.IntN(4); {
	case review == nil:
		assertNoServerError(student.Post("/reviews", testserver.BuildProfessorReview(campus.Professor, campus.Course, quality)))
	case choice == 0:
		assertNoServerError(student.Delete("/reviews/" + review.ID))
	case choice == 1:
		require.NoError(t, campus.DB.Exec(
			"UPDATE reviews SET status = CASE status WHEN 'hidden' THEN 'visible' ELSE 'hidden' END WHERE id = ?", review.ID).Error)
	default:
		assertNoServerError(student.Patch("/reviews/"+review.ID, JSON{"scores": JSON{"quality": quality}, "wouldTakeAgain": quality > 2}))
	}
}

func TestParallelCreatesByOneAuthorStoreOneReview(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	author := campus.NewStudent(campus.University)

	statuses := make([]int, 4)
	var workers sync.WaitGroup
	for index := range statuses {
		workers.Go(func() {
			statuses[index] = author.Post("/reviews", testserver.BuildProfessorReview(campus.Professor, campus.Course, 5)).Status
		})
	}
	workers.Wait()

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict, http.StatusConflict, http.StatusConflict}, statuses)
}
