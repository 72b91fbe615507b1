package upload_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/test/testserver"
)

// itemCreators publish an item with one image, by target type, and return its ID.
var itemCreators = map[string]func(author testserver.Client, imageURL string) string{
	"post": func(author testserver.Client, imageURL string) string {
		return author.CreatePost(testserver.JSON{"imageUrls": []string{imageURL}}).ID
	},
	"listing": func(author testserver.Client, imageURL string) string {
		return author.CreateListing(testserver.JSON{"photoUrls": []string{imageURL}}).ID
	},
}

// hiddenItem is a hidden post or listing with one image.
type hiddenItem struct {
	author, moderator, student, guest testserver.Client
	targetType, id, imageURL          string
}

func (item hiddenItem) applyAction(action string) {
	item.moderator.Post("/moderation/actions", testserver.JSON{"action": action, "targetType": item.targetType, "targetId": item.id}).RequireSuccess()
}

func (item hiddenItem) assertImageStatus(t *testing.T, expectedStatus int, clients ...testserver.Client) {
	for _, client := range clients {
		assert.Equal(t, expectedStatus, client.Get(item.imageURL).Status)
		assert.Equal(t, expectedStatus, client.Get(item.imageURL+"/thumbnail").Status)
	}
}

func runWithHiddenItems(t *testing.T, check func(*testing.T, hiddenItem)) {
	for targetType, createItem := range itemCreators {
		t.Run(targetType, func(t *testing.T) {
			server := testserver.New(t)
			university := server.CreateUniversity()
			item := hiddenItem{
				author: server.NewStudent(university), moderator: server.NewModerator(university),
				student: server.NewStudent(university), guest: server.NewGuest(), targetType: targetType,
			}
			item.imageURL = item.author.UploadImage()
			item.id = createItem(item.author, item.imageURL)
			item.applyAction("hide")
			check(t, item)
		})
	}
}

func TestImageOfAHiddenItemIsNotFoundForThePublic(t *testing.T) {
	runWithHiddenItems(t, func(t *testing.T, item hiddenItem) {
		item.assertImageStatus(t, http.StatusNotFound, item.guest, item.student)
	})
}

func TestImageOfAHiddenItemLoadsForItsAuthorAndModerators(t *testing.T) {
	runWithHiddenItems(t, func(t *testing.T, item hiddenItem) {
		item.assertImageStatus(t, http.StatusOK, item.author, item.moderator)
	})
}

func TestImageOfARestoredItemIsPublicAgain(t *testing.T) {
	runWithHiddenItems(t, func(t *testing.T, item hiddenItem) {
		item.applyAction("restore")

		item.assertImageStatus(t, http.StatusOK, item.guest)
	})
}

func TestImageOfADeletedAccountIsNotFoundBeforeTheSweep(t *testing.T) {
	server := testserver.New(t)
	author := server.NewStudent(server.CreateUniversity())
	imageURL := author.UploadImage()

	require.NoError(t, server.DB.Delete(&author.User).Error)

	server.NewGuest().Get(imageURL).RequireError(http.StatusNotFound, "not_found")
}
