package timeline_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"zameel/api"
	"zameel/internal/timeline"
	"zameel/test/testserver"
)

// waitForRevision skips the updates of earlier votes.
func waitForRevision(socket testserver.Socket, revision int) api.PollUpdate {
	for {
		if update := testserver.WaitForEvent[api.PollUpdate](socket, "poll:update"); update.PollRevision >= revision {
			return update
		}
	}
}

func TestVoterOnAnotherReplicaReceivesNewCounts(t *testing.T) {
	f := newFixture(t)
	poll := f.author.CreatePoll()
	f.reader.CastVote(poll, 0)
	socket := f.reader.WithServer(f.StartReplica()).OpenSocket()

	voted := f.author.CastVote(poll, 2)

	update := waitForRevision(socket, *voted.PollRevision)
	assert.Equal(t, poll.ID, update.PostID)
	assert.Equal(t, []int{1, 0, 1}, listVoteCounts(update.PollOptions))
}

func TestUserWhoDidNotVoteReceivesNoCounts(t *testing.T) {
	f := newFixture(t)
	poll := f.author.CreatePoll()
	authorSocket, voterSocket := f.author.OpenSocket(), f.reader.OpenSocket()

	waitForRevision(voterSocket, *f.reader.CastVote(poll, 0).PollRevision)

	assert.Empty(t, authorSocket.ReadPendingEvents())
}

func TestCloseSendsTheResultToUsersWhoDidNotVote(t *testing.T) {
	f := newFixture(t)
	f.reader.CastVote(f.author.CreatePoll(), 1)
	socket := f.author.OpenSocket()
	f.Clock.Advance(time.Hour)

	f.RunTask(timeline.ClosePollsTaskName)

	update := testserver.WaitForEvent[api.PollUpdate](socket, "poll:update")
	assert.True(t, update.IsPollClosed)
	assert.Equal(t, []int{0, 1, 0}, listVoteCounts(update.PollOptions))
}

func TestCloseIsAnnouncedOnce(t *testing.T) {
	f := newFixture(t)
	f.author.CreatePoll()
	socket := f.reader.OpenSocket()
	f.Clock.Advance(time.Hour)
	f.RunTask(timeline.ClosePollsTaskName)
	testserver.WaitForEvent[api.PollUpdate](socket, "poll:update")

	f.RunTask(timeline.ClosePollsTaskName)

	assert.Empty(t, socket.ReadPendingEvents())
}

func TestOpenPollIsNotAnnounced(t *testing.T) {
	f := newFixture(t)
	f.author.CreatePoll()
	socket := f.reader.OpenSocket()
	f.Clock.Advance(time.Hour - time.Second)

	f.RunTask(timeline.ClosePollsTaskName)

	assert.Empty(t, socket.ReadPendingEvents())
}

func TestHiddenPollIsNotAnnounced(t *testing.T) {
	f := newFixture(t)
	f.setStatus("posts", f.author.CreatePoll().ID, api.PostStatusHidden)
	socket := f.reader.OpenSocket()
	f.Clock.Advance(time.Hour)

	f.RunTask(timeline.ClosePollsTaskName)

	assert.Empty(t, socket.ReadPendingEvents())
}
