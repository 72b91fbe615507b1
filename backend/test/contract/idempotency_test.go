package contract_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"zameel/api"
	"zameel/test/testserver"
)

func startServerWithKeyedStudent(t *testing.T) (*testserver.Server, testserver.Client) {
	server := testserver.New(t)
	return server, server.NewStudent(server.CreateUniversity()).WithHeader("Idempotency-Key", "1")
}

func TestOneKeyGivesRowsOfTwoTypesDifferentIDs(t *testing.T) {
	_, student := startServerWithKeyedStudent(t)

	assert.NotEqual(t, student.CreatePost().ID, student.CreateListing().ID)
}

func TestOneKeyStoresACommentUnderEachOfTwoPosts(t *testing.T) {
	server, student := startServerWithKeyedStudent(t)
	author := server.NewStudent(server.CreateUniversity())
	firstPost, secondPost := author.CreatePost(), author.CreatePost()
	student.CreateComment(firstPost, "First")

	comment := student.CreateComment(secondPost, "Second")

	assert.Equal(t, secondPost.ID, comment.PostID)
}

func TestRetriedUploadIsStoredOnce(t *testing.T) {
	server, student := startServerWithKeyedStudent(t)
	expectedURL := student.UploadImage()

	assert.Equal(t, expectedURL, student.UploadImage())
	assert.Len(t, server.ListUploadFiles(), 2)
}

func TestRetriedUploadStaysAttached(t *testing.T) {
	server, student := startServerWithKeyedStudent(t)
	url := student.UploadImage()
	student.CreatePost(testserver.JSON{"imageUrls": []string{url}})

	student.UploadImage()

	server.Clock.Advance(8 * 24 * time.Hour)
	server.RunTask("upload:sweep")
	student.Get(url).RequireSuccess()
}

func TestRetriedPollIsReturnedWhenLessThanAnHourRemains(t *testing.T) {
	server, student := startServerWithKeyedStudent(t)
	body := testserver.JSON{"type": "poll", "pollOptions": []string{"Yes", "No"}, "pollClosesAt": server.Clock.Now().Add(time.Hour)}
	poll := student.CreatePost(body)
	server.Clock.Advance(time.Minute)

	assert.Equal(t, poll.ID, student.CreatePost(body).ID)
}

func TestRetryWithAnotherBodyReturnsTheFirstPost(t *testing.T) {
	_, student := startServerWithKeyedStudent(t)
	expected := student.CreatePost()

	retried := testserver.Decode[api.Post](student.Post("/posts", testserver.JSON{"type": "update", "text": "Edited"}))

	assert.Equal(t, expected, retried)
}
