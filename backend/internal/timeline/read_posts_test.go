package timeline_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/model"
)

func TestEmptyTimelineHasAnEmptyItemsArray(t *testing.T) {
	f := newFixture(t)

	assert.JSONEq(t, `{"items": [], "nextPage": null}`, string(f.NewGuest().Get("/posts").Body))
}

func TestPagingReturnsEachPostOnceWhilePostsAreAdded(t *testing.T) {
	f := newFixture(t)
	expectedIDs := f.createPosts(45)

	firstIDs, secondPage := getPostPage(f.reader, "/posts")
	f.createPosts(2)
	secondIDs, thirdPage := getPostPage(f.reader, "/posts?page="+*secondPage)
	thirdIDs, fourthPage := getPostPage(f.reader, "/posts?page="+*thirdPage)

	assert.Len(t, firstIDs, 20)
	assert.Equal(t, expectedIDs, slices.Concat(firstIDs, secondIDs, thirdIDs))
	assert.Nil(t, fourthPage)
}

func TestPagingHasNoGapAfterAPostIsDeleted(t *testing.T) {
	f := newFixture(t)
	ids := f.createPosts(22)
	_, secondPage := getPostPage(f.reader, "/posts")

	f.author.Delete("/posts/" + ids[19]).RequireSuccess()

	assert.Equal(t, ids[20:], listPostIDs(f.reader, "/posts?page="+*secondPage))
}

func TestPagingSeparatesPostsWithOneTimestamp(t *testing.T) {
	f := newFixture(t)
	var expectedIDs []string
	for range 25 {
		expectedIDs = append(expectedIDs, f.author.CreatePost().ID)
	}

	firstIDs, secondPage := getPostPage(f.reader, "/posts")

	assert.ElementsMatch(t, expectedIDs, append(firstIDs, listPostIDs(f.reader, "/posts?page="+*secondPage)...))
}

func TestTimelineFiltersByUniversity(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost()
	f.NewStudent(f.CreateUniversity()).CreatePost()

	assert.Equal(t, []string{post.ID}, listPostIDs(f.reader, "/posts?universityId="+f.university.ID))
	assert.Len(t, listPostIDs(f.reader, "/posts"), 2)
}

func TestPostNamesItsAuthorAndUniversity(t *testing.T) {
	f := newFixture(t)

	post := getPost(f.NewGuest(), f.author.CreatePost().ID)

	assert.Equal(t, f.author.User.DisplayName, post.AuthorName)
	require.NotNil(t, post.University)
	assert.Equal(t, f.university.Name, post.University.Name)
}

func TestPostOmitsThePendingUniversity(t *testing.T) {
	f := newFixture(t)
	pending := f.CreateUniversity(func(university *model.University) { university.Status = api.EntryStatusPending })

	assert.Nil(t, getPost(f.reader, f.NewStudent(pending).CreatePost().ID).University)
}

func TestHiddenPostIsMissingForOthers(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost()

	f.setStatus("posts", post.ID, api.PostStatusHidden)

	assert.Empty(t, listPostIDs(f.reader, "/posts"))
	f.reader.Get("/posts/"+post.ID).RequireError(http.StatusNotFound, "not_found")
	f.NewGuest().Get("/posts/"+post.ID).RequireError(http.StatusNotFound, "not_found")
	f.reader.Get("/posts/"+post.ID+"/comments").RequireError(http.StatusNotFound, "not_found")
}

func TestAuthorSeesThatTheirPostIsHidden(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost()

	f.setStatus("posts", post.ID, api.PostStatusHidden)

	assert.Equal(t, api.PostStatusHidden, getPost(f.author, post.ID).Status)
	assert.Equal(t, []string{post.ID}, listPostIDs(f.author, "/me/posts"))
}

func TestModeratorOpensAHiddenPost(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost()

	f.setStatus("posts", post.ID, api.PostStatusHidden)

	assert.Equal(t, post.Text, getPost(f.NewModerator(f.university), post.ID).Text)
}

func TestOwnPostsExcludeThoseOfOthers(t *testing.T) {
	f := newFixture(t)
	f.author.CreatePost()

	assert.Empty(t, listPostIDs(f.reader, "/me/posts"))
}

func TestBlockHidesPostsFromTheBlockerOnly(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost()

	f.blockUser(f.reader, f.author)

	assert.Empty(t, listPostIDs(f.reader, "/posts"))
	f.reader.Get("/posts/"+post.ID).RequireError(http.StatusNotFound, "not_found")
	assert.Len(t, listPostIDs(f.NewStudent(f.university), "/posts"), 1)
}
