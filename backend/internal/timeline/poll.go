package timeline

import (
	"time"

	"github.com/lib/pq"

	"zameel/api"
	"zameel/internal/model"
)

// pollRow holds the poll columns of a post.
type pollRow struct {
	ID             string
	PollOptions    model.StringArray
	PollVoteCounts pq.Int32Array `gorm:"type:integer[]"`
	PollRevision   int
}

// addToPost sets the poll fields of post, with counts only for a voter or after the close.
func (poll pollRow) addToPost(post *api.Post, now time.Time) {
	isClosed := !now.Before(*post.PollClosesAt)
	includeCounts := isClosed || post.VotedOptionIndex != nil
	post.IsPollClosed, post.PollOptions = &isClosed, new(poll.buildOptions(includeCounts))
	if includeCounts {
		post.PollRevision = new(poll.PollRevision)
	}
}

func (poll pollRow) buildUpdate(isClosed bool) api.PollUpdate {
	return api.PollUpdate{PostID: poll.ID, PollOptions: poll.buildOptions(true), PollRevision: poll.PollRevision, IsPollClosed: isClosed}
}

func (poll pollRow) buildOptions(includeCounts bool) []api.PollOption {
	options := make([]api.PollOption, len(poll.PollOptions))
	for index, text := range poll.PollOptions {
		options[index].Text = text
		if includeCounts {
			options[index].Votes = new(int(poll.PollVoteCounts[index]))
		}
	}
	return options
}
