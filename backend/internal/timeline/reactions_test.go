package timeline_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/test/testserver"
)

func TestRepeatedLikeCountsOnce(t *testing.T) {
	f := newFixture(t)
	path := "/posts/" + f.author.CreatePost().ID + "/like"
	f.reader.Put(path, nil).RequireSuccess()

	post := testserver.Decode[api.Post](f.reader.Put(path, nil))

	assert.Equal(t, 1, post.LikeCount)
	assert.True(t, post.IsLiked)
}

func TestUnlikeRemovesOnlyTheViewersLike(t *testing.T) {
	f := newFixture(t)
	path := "/posts/" + f.author.CreatePost().ID + "/like"
	f.author.Put(path, nil).RequireSuccess()
	f.reader.Put(path, nil).RequireSuccess()

	post := testserver.Decode[api.Post](f.reader.Delete(path))

	assert.Equal(t, 1, post.LikeCount)
	assert.False(t, post.IsLiked)
}

func TestChangedVoteCountsOnce(t *testing.T) {
	f := newFixture(t)
	poll := f.author.CreatePoll()
	f.reader.CastVote(poll, 0)

	poll = f.reader.CastVote(poll, 2)

	assert.Equal(t, []int{0, 0, 1}, listVoteCounts(*poll.PollOptions))
	assert.Equal(t, 2, *poll.VotedOptionIndex)
}

func TestOpenPollHasNoCountsForThoseWhoDidNotVote(t *testing.T) {
	f := newFixture(t)
	poll := f.author.CreatePoll()
	f.reader.CastVote(poll, 1)

	for _, client := range []testserver.Client{f.author, f.NewGuest()} {
		seen := getPost(client, poll.ID)
		assert.Nil(t, listVoteCounts(*seen.PollOptions))
		assert.Nil(t, seen.PollRevision)
	}
}

func TestClosedPollHasCountsForEveryone(t *testing.T) {
	f := newFixture(t)
	poll := f.author.CreatePoll()
	f.reader.CastVote(poll, 1)

	f.Clock.Advance(time.Hour)

	assert.Equal(t, []int{0, 1, 0}, listVoteCounts(*getPost(f.NewGuest(), poll.ID).PollOptions))
}

func TestPollRejectsVotesFromItsCloseTimeWithoutTheTask(t *testing.T) {
	f := newFixture(t)
	poll := f.author.CreatePoll()

	f.Clock.Advance(time.Hour)

	f.reader.Post("/posts/"+poll.ID+"/vote", JSON{"optionIndex": 0}).RequireError(http.StatusConflict, "poll_closed")
}

func TestVoteForAMissingOptionIsRejected(t *testing.T) {
	f := newFixture(t)

	f.reader.Post("/posts/"+f.author.CreatePoll().ID+"/vote", JSON{"optionIndex": 3}).RequireError(http.StatusBadRequest, "invalid_input")
}

func TestVoteOnAnUpdateIsRejected(t *testing.T) {
	f := newFixture(t)

	f.reader.Post("/posts/"+f.author.CreatePost().ID+"/vote", JSON{"optionIndex": 0}).RequireError(http.StatusBadRequest, "invalid_input")
}

func TestHiddenPostAcceptsNoActivityFromItsAuthor(t *testing.T) {
	f := newFixture(t)
	poll := f.author.CreatePoll()

	f.setStatus("posts", poll.ID, api.PostStatusHidden)

	f.author.Put("/posts/"+poll.ID+"/like", nil).RequireError(http.StatusConflict, "post_hidden")
	f.author.Post("/posts/"+poll.ID+"/vote", JSON{"optionIndex": 0}).RequireError(http.StatusConflict, "post_hidden")
	f.author.Post("/posts/"+poll.ID+"/comments", JSON{"text": "a"}).RequireError(http.StatusConflict, "post_hidden")
}

func TestConcurrentVotesEqualARecount(t *testing.T) {
	f := newFixture(t)
	poll := f.author.CreatePoll()
	const voterCount = 12

	var requests sync.WaitGroup
	for range voterCount {
		voter := f.NewStudent(f.university)
		for optionIndex := range 3 {
			requests.Go(func() {
				assert.Equal(t, http.StatusOK, voter.Post("/posts/"+poll.ID+"/vote", JSON{"optionIndex": optionIndex}).Status)
			})
		}
	}
	requests.Wait()

	var recount []int
	require.NoError(t, f.DB.Raw(`
		SELECT count(user_id) FROM generate_series(0, 2) AS option_index LEFT JOIN votes USING (option_index)
		GROUP BY option_index ORDER BY option_index`).Scan(&recount).Error)
	f.Clock.Advance(time.Hour)
	assert.Equal(t, recount, listVoteCounts(*getPost(f.author, poll.ID).PollOptions))
	assert.Equal(t, voterCount, recount[0]+recount[1]+recount[2])
}

func TestDeletingAnAccountLowersEveryCount(t *testing.T) {
	f := newFixture(t)
	poll := f.author.CreatePoll()
	f.author.CastVote(poll, 0)
	f.reader.CastVote(poll, 1)
	f.reader.CreateComment(poll, "Good question")
	f.reader.Put("/posts/"+poll.ID+"/like", nil).RequireSuccess()

	require.NoError(t, f.DB.Delete(&f.reader.User).Error)

	poll = getPost(f.author, poll.ID)
	assert.Equal(t, []int{1, 0, 0}, listVoteCounts(*poll.PollOptions))
	assert.Zero(t, poll.LikeCount)
	assert.Zero(t, poll.CommentCount)
}
