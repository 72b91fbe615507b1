package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestBlockHidesPostsAndListings(t *testing.T) {
	f := newFixture(t)
	f.createPost()
	f.createListing()

	f.reader.Put("/blocks/"+f.author.User.ID, nil).RequireSuccess()

	assert.Empty(t, listIDs(f.reader, "/posts"))
	assert.Empty(t, listIDs(f.reader, "/listings"))
}

func TestUnblockShowsPostsAgain(t *testing.T) {
	f := newFixture(t)
	post := f.createPost()
	f.reader.Put("/blocks/"+f.author.User.ID, nil).RequireSuccess()

	f.reader.Delete("/blocks/" + f.author.User.ID).RequireSuccess()

	assert.Equal(t, []string{post.ID}, listIDs(f.reader, "/posts"))
}

func TestBlockingTwiceStoresOneBlock(t *testing.T) {
	f := newFixture(t)

	f.reader.Put("/blocks/"+f.author.User.ID, nil).RequireSuccess()
	f.reader.Put("/blocks/"+f.author.User.ID, nil).RequireSuccess()

	assert.Equal(t, []string{f.author.User.ID}, listIDs(f.reader, "/blocks"))
}

func TestSuspendedUserCanBlock(t *testing.T) {
	f := newFixture(t)
	f.Suspend(f.reader)

	f.reader.Put("/blocks/"+f.author.User.ID, nil).RequireSuccess()
}

func TestOwnAccountCannotBeBlocked(t *testing.T) {
	f := newFixture(t)

	f.reader.Put("/blocks/"+f.reader.User.ID, nil).RequireError(http.StatusBadRequest, "invalid_input")
}

func TestUnknownUserCannotBeBlocked(t *testing.T) {
	newFixture(t).reader.Put("/blocks/"+uuid.NewString(), nil).RequireError(http.StatusNotFound, "not_found")
}

func TestBlockPagesListEachUserOnce(t *testing.T) {
	f := newFixture(t)
	var expectedIDs []string
	for range 25 {
		userID := f.NewStudent(f.university).User.ID
		f.reader.Put("/blocks/"+userID, nil).RequireSuccess()
		expectedIDs = append(expectedIDs, userID)
	}

	assert.ElementsMatch(t, expectedIDs, listIDs(f.reader, "/blocks"))
}
