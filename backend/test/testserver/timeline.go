package testserver

import (
	"maps"

	"zameel/api"
)

// CreatePost publishes an update, with fields overriding the default body.
func (client Client) CreatePost(fields ...JSON) api.Post {
	client.t.Helper()
	body := JSON{"type": "update", "text": "The library is open late this week."}
	for _, overrides := range fields {
		maps.Copy(body, overrides)
	}
	return Decode[api.Post](client.Post("/posts", body))
}

// CreatePoll publishes a poll with three options that closes in one hour.
func (client Client) CreatePoll() api.Post {
	client.t.Helper()
	return client.CreatePost(JSON{"type": "poll", "pollOptions": []string{"Library", "Lounge", "Home"}, "pollDurationHours": 1})
}

// CreateComment comments on a post.
func (client Client) CreateComment(post api.Post, text string) api.Comment {
	client.t.Helper()
	return Decode[api.Comment](client.Post("/posts/"+post.ID+"/comments", JSON{"text": text}))
}

// CastVote votes in a poll and returns the post with its counts.
func (client Client) CastVote(poll api.Post, optionIndex int) api.Post {
	client.t.Helper()
	return Decode[api.Post](client.Post("/posts/"+poll.ID+"/vote", JSON{"optionIndex": optionIndex}))
}
