package review_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/test/testserver"
)

func TestEachSortOrdersTheReviews(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	_, oldest := campus.AddReview(3)
	campus.Clock.Advance(time.Minute)
	_, lowest := campus.AddReview(1)
	campus.Clock.Advance(time.Minute)
	voter, highest := campus.AddReview(5)
	voter.Put("/reviews/"+oldest.ID+"/helpful-vote", nil).RequireSuccess()

	for sort, expected := range map[string][]string{
		"newest":  listIDs(highest, lowest, oldest),
		"helpful": listIDs(oldest, highest, lowest),
		"highest": listIDs(highest, oldest, lowest),
		"lowest":  listIDs(lowest, oldest, highest),
	} {
		assert.Equal(t, expected, listIDs(listAll(voter, buildListPath(campus)+"&sort="+sort)...), sort)
	}
}

func TestPagingReturnsEachTiedReviewOnce(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	var expected []string
	for _, quality := range slices.Repeat([]int{2, 4, 4}, 15) {
		_, review := campus.AddReview(quality)
		expected = append(expected, review.ID)
	}

	for _, sort := range []string{"newest", "helpful", "highest", "lowest"} {
		assert.ElementsMatch(t, expected, listIDs(listAll(campus.NewGuest(), buildListPath(campus)+"&sort="+sort)...), sort)
	}
}

func TestCourseFilterKeepsThatCoursesReviews(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	_, expected := campus.AddReview(5)
	campus.AddReview(5, JSON{"courseId": campus.CreateCourse(campus.University, "MATH 101").ID})

	reviews := listAll(campus.NewGuest(), buildListPath(campus)+"&courseId="+campus.Course.ID)

	assert.Equal(t, listIDs(expected), listIDs(reviews...))
}

func TestVerifiedFilterKeepsVerifiedReviews(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	campus.AddReview(5)
	require.NoError(t, campus.DB.Exec("UPDATE universities SET domains = '{example.org}'").Error)
	_, expected := campus.AddReview(5)

	assert.Equal(t, listIDs(expected), listIDs(listAll(campus.NewGuest(), buildListPath(campus)+"&isVerified=true")...))
}

func TestMyReviewsListsOnlyOwnReviewsWithTheirTargets(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	author, review := campus.AddReview(5)
	campus.AddReview(1)

	page := testserver.Decode[api.MyReviewPage](author.Get("/me/reviews"))

	require.Len(t, page.Items, 1)
	assert.Equal(t, review, page.Items[0].Review)
	assert.Equal(t, campus.Professor.Name, page.Items[0].Target.Name)
}

func TestRepeatedHelpfulVoteCountsOnce(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	_, review := campus.AddReview(5)
	voter := campus.NewStudent(campus.University)
	voter.Put("/reviews/"+review.ID+"/helpful-vote", nil).RequireSuccess()

	vote := testserver.Decode[api.HelpfulVote](voter.Put("/reviews/"+review.ID+"/helpful-vote", nil))

	assert.Equal(t, api.HelpfulVote{IsHelpful: true, HelpfulCount: 1}, vote)
	assert.True(t, listAll(voter, buildListPath(campus))[0].IsHelpful)
}

func TestHelpfulVoteCanBeWithdrawn(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	_, review := campus.AddReview(5)
	voter := campus.NewStudent(campus.University)
	voter.Put("/reviews/"+review.ID+"/helpful-vote", nil).RequireSuccess()

	voter.Delete("/reviews/" + review.ID + "/helpful-vote").RequireSuccess()

	assert.Zero(t, listAll(voter, buildListPath(campus))[0].HelpfulCount)
}

func TestAuthorCannotVoteOnOwnReview(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	author, review := campus.AddReview(5)

	author.Put("/reviews/"+review.ID+"/helpful-vote", nil).RequireError(http.StatusForbidden, "forbidden")
}
