package review_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/catalog"
	"zameel/test/testserver"
)

func TestHiddenReviewIsShownOnlyToItsAuthor(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	author, review := campus.AddReview(5)

	hideReview(t, campus, review)

	assert.Empty(t, listAll(campus.NewGuest(), buildListPath(campus)))
	assert.Zero(t, campus.NewGuest().GetProfessor(campus.Professor).ReviewCount)
	assert.Equal(t, api.ReviewStatusHidden, author.GetProfessor(campus.Professor).MyReview.Status)
}

func TestEditDoesNotUnhide(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	author, review := campus.AddReview(5)
	hideReview(t, campus, review)

	edited := testserver.Decode[api.Review](author.Patch("/reviews/"+review.ID, JSON{"text": review.Text + " Kind, too."}))

	assert.Equal(t, api.ReviewStatusHidden, edited.Status)
}

func TestRewriteDoesNotUnhide(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	author, review := campus.AddReview(5)
	hideReview(t, campus, review)
	author.Delete("/reviews/" + review.ID).RequireSuccess()

	assert.Equal(t, api.ReviewStatusHidden, author.ReviewProfessor(campus.Professor, campus.Course, 1).Status)
}

func TestRewriteAfterAMergeDoesNotUnhide(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	author, review := campus.AddReview(5)
	hideReview(t, campus, review)
	author.Delete("/reviews/" + review.ID).RequireSuccess()
	survivor := campus.CreateProfessor(campus.University, "Leena Haddad")
	require.NoError(t, catalog.MergeEntries(campus.DB, api.EntryTypeProfessor, campus.Professor.ID, survivor.ID))

	assert.Equal(t, api.ReviewStatusHidden, author.ReviewProfessor(survivor, campus.Course, 1).Status)
}

func TestRewriteKeepsOpenReports(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	author, review := campus.AddReview(5)
	report := func(id string) {
		campus.NewStudent(campus.University).Post("/reports", JSON{"targetType": "review", "targetId": id, "reason": "abuse"}).RequireSuccess()
	}
	report(review.ID)
	report(review.ID)
	author.Delete("/reviews/" + review.ID).RequireSuccess()

	report(author.ReviewProfessor(campus.Professor, campus.Course, 5).ID)

	assert.Empty(t, listAll(campus.NewGuest(), buildListPath(campus)))
}

func TestDeletingAnUnreportedReviewLeavesNoRecord(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	author, review := campus.AddReview(5)

	author.Delete("/reviews/" + review.ID).RequireSuccess()

	var rowCount int64
	require.NoError(t, campus.DB.Table("deleted_reviews").Count(&rowCount).Error)
	assert.Zero(t, rowCount)
}

func TestReviewOfAPendingEntryBecomesPublicOnApproval(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	author := campus.NewStudent(campus.University)
	campus.Professor = createPendingProfessor(campus, author)
	author.ReviewProfessor(campus.Professor, campus.Course, 4)
	campus.NewGuest().Get(buildListPath(campus)).RequireError(http.StatusNotFound, "not_found")

	_, err := catalog.SetEntryStatus(campus.DB, api.EntryTypeProfessor, campus.Professor.ID, api.EntryStatusApproved)

	require.NoError(t, err)
	assert.Len(t, listAll(campus.NewGuest(), buildListPath(campus)), 1)
}

func TestAnotherStudentsPendingEntryCannotBeReviewed(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	professor := createPendingProfessor(campus, campus.NewStudent(campus.University))

	response := campus.NewStudent(campus.University).Post("/reviews", testserver.BuildProfessorReview(professor, campus.Course, 4))

	response.RequireError(http.StatusNotFound, "not_found")
}
