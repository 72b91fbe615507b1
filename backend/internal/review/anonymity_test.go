package review_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/model"
	"zameel/test/testserver"
)

func TestOthersReceiveOnlyThePublicFields(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	campus.AddReview(5, JSON{"grade": "B+"})

	page := testserver.Decode[struct{ Items []JSON }](campus.NewModerator(campus.University).Get(buildListPath(campus)))

	assert.ElementsMatch(t, []string{
		"id", "targetType", "targetId", "scores", "score", "text", "courseId", "course", "term", "wouldTakeAgain",
		"tags", "isVerified", "helpfulCount", "isHelpful", "isMine", "status", "month",
	}, slices.Collect(maps.Keys(page.Items[0])))
	assert.Equal(t, "2027-01", page.Items[0]["month"])
}

func TestNothingTiesAReviewToItsAuthorsListing(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	author := campus.NewStudent(campus.University).WithHeader("Idempotency-Key", "shared")
	review := author.ReviewProfessor(campus.Professor, campus.Course, 5)
	listing := testserver.Decode[struct{ ID string }](
		author.Post("/listings", JSON{"title": "Calculus", "condition": "good", "price": 20, "currency": "SAR"}))

	reviewsBody := string(campus.NewGuest().Get(buildListPath(campus)).Body)

	assert.Contains(t, reviewsBody, review.ID)
	for _, identifier := range []string{author.User.ID, author.User.DisplayName, listing.ID} {
		assert.NotContains(t, reviewsBody, identifier)
	}
	assert.NotContains(t, string(campus.NewGuest().Get("/listings/"+listing.ID).Body), review.ID)
}

func TestBlockingTheAuthorDoesNotHideTheReview(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	author, _ := campus.AddReview(5)
	reader := campus.NewStudent(campus.University)
	require.NoError(t, campus.DB.Create(&model.Block{BlockerID: reader.User.ID, BlockedID: author.User.ID}).Error)

	assert.Len(t, listAll(reader, buildListPath(campus)), 1)
}

func TestVerifiedBadgeShowsOnlyAtTheAuthorsUniversity(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	home := campus.CreateUniversity(func(university *model.University) { university.Domains = []string{"example.org"} })
	author := campus.NewStudent(home)

	atHome := author.ReviewProfessor(campus.CreateProfessor(home, "Ali Hassan"), campus.CreateCourse(home, "LAW 101"), 5)
	elsewhere := author.ReviewProfessor(campus.Professor, campus.Course, 5)

	assert.True(t, atHome.IsVerified)
	assert.False(t, elsewhere.IsVerified)
}

func TestPendingCourseIsNamedOnlyToTheAuthor(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	author := campus.NewStudent(campus.University)
	pendingCourse := campus.CreateCourse(campus.University, "MATH 999", func(course *model.Course) {
		course.Status, course.SuggestedByID = api.EntryStatusPending, &author.User.ID
	})

	review := author.ReviewProfessor(campus.Professor, pendingCourse, 5)

	assert.Equal(t, "MATH 999", review.Course.Code)
	assert.Nil(t, listAll(campus.NewGuest(), buildListPath(campus))[0].Course)
	assert.Empty(t, campus.NewGuest().GetProfessor(campus.Professor).Courses)
}
