package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"zameel/api"
	"zameel/test/testserver"
)

func TestCountsAreTheStudentsOwn(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	student, _ := campus.AddReview(5)
	student.CreateListing()
	student.CreatePost()
	student.CreatePoll()
	classmate, _ := campus.AddReview(4)
	classmate.CreateListing()
	classmate.CreatePost()
	classmate.Put("/me/saved-entries/"+campus.Course.ID, testserver.JSON{"targetType": "course"}).RequireSuccess()

	counts := testserver.Decode[api.ContentCounts](student.Get("/me/counts"))

	assert.Equal(t, api.ContentCounts{ReviewCount: 1, ListingCount: 1, PostCount: 2, SavedCount: 0}, counts)
}
