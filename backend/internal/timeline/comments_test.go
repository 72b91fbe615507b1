package timeline_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/test/testserver"
)

func TestCommentsArePagedOldestFirst(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost()
	var expected []api.Comment
	for range 23 {
		f.Clock.Advance(time.Second)
		expected = append(expected, f.reader.CreateComment(post, "Thanks"))
	}

	path := "/posts/" + post.ID + "/comments"
	first := testserver.Decode[api.CommentPage](f.NewGuest().Get(path))
	second := testserver.Decode[api.CommentPage](f.NewGuest().Get(path + "?page=" + *first.NextPage))

	assert.Equal(t, expected[:20], first.Items)
	assert.Equal(t, expected[20:], second.Items)
}

func TestCommentOver500CharactersIsRejected(t *testing.T) {
	f := newFixture(t)

	f.reader.Post("/posts/"+f.author.CreatePost().ID+"/comments", JSON{"text": strings.Repeat("ش", 501)}).
		RequireError(http.StatusBadRequest, "invalid_input")
}

func TestCommentNotifiesThePostAuthor(t *testing.T) {
	f := newFixture(t)

	f.reader.CreateComment(f.author.CreatePost(), "Thanks")

	assert.Len(t, f.Pushes.ListPushes(f.author.User.ID), 1)
}

func TestRetriedCommentIsStoredAndNotifiedOnce(t *testing.T) {
	f := newFixture(t)
	post, client := f.author.CreatePost(), f.reader.WithHeader("Idempotency-Key", "key")

	first, second := client.CreateComment(post, "Thanks"), client.CreateComment(post, "Thanks")

	assert.Equal(t, first, second)
	assert.Equal(t, 1, getPost(f.author, post.ID).CommentCount)
	assert.Len(t, f.Pushes.ListPushes(f.author.User.ID), 1)
}

func TestCommentCountFollowsHideAndRestore(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost()
	comment := f.reader.CreateComment(post, "Thanks")

	f.setStatus("comments", comment.ID, api.PostStatusHidden)
	assert.Equal(t, 0, getPost(f.author, post.ID).CommentCount)

	f.setStatus("comments", comment.ID, api.PostStatusVisible)
	assert.Equal(t, 1, getPost(f.author, post.ID).CommentCount)
}

func TestOnlyItsAuthorSeesAHiddenComment(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost()

	f.setStatus("comments", f.reader.CreateComment(post, "Thanks").ID, api.PostStatusHidden)

	assert.Empty(t, listComments(f.author, post))
	ownComments := listComments(f.reader, post)
	require.Len(t, ownComments, 1)
	assert.Equal(t, api.PostStatusHidden, ownComments[0].Status)
}

func TestBlockHidesComments(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost()
	f.reader.CreateComment(post, "Thanks")

	f.blockUser(f.author, f.reader)

	assert.Empty(t, listComments(f.author, post))
}

func TestDeletingACommentLowersTheCount(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost()

	f.reader.Delete("/comments/" + f.reader.CreateComment(post, "Thanks").ID).RequireSuccess()

	assert.Zero(t, getPost(f.author, post.ID).CommentCount)
}

func TestOnlyTheAuthorDeletesAComment(t *testing.T) {
	f := newFixture(t)
	comment := f.reader.CreateComment(f.author.CreatePost(), "Thanks")

	f.author.Delete("/comments/"+comment.ID).RequireError(http.StatusForbidden, "forbidden")
}
