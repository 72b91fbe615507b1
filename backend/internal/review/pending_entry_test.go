package review_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"zameel/api"
	"zameel/internal/model"
	"zameel/test/testserver"
)

// Only its suggester can review or select a pending university, so a post there names the review's author.
func TestModeratorCannotListTheReviewOfAPendingUniversity(t *testing.T) {
	server := testserver.New(t)
	approved := server.CreateUniversity()
	author, moderator := server.NewStudent(approved), server.NewModerator(approved)
	pending := server.CreateUniversity(func(university *model.University) {
		university.Status, university.SuggestedByID = api.EntryStatusPending, &author.User.ID
	})
	author.Post("/reviews", testserver.JSON{
		"targetType": "university", "targetId": pending.ID, "text": testserver.ReviewText,
		"scores": testserver.JSON{"facilities": 1, "programs": 1, "studentLife": 1},
	}).RequireSuccess()

	page := testserver.Decode[api.ReviewPage](moderator.Get("/reviews?targetType=university&targetId=" + pending.ID))

	assert.Empty(t, page.Items)
}
