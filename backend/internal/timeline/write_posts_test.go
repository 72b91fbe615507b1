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

func TestPostLengthCountsCodePointsAfterTrimming(t *testing.T) {
	f := newFixture(t)
	text := strings.Repeat("📚", 2000)

	assert.Equal(t, text, f.author.CreatePost(JSON{"text": " " + text + "\n"}).Text)
}

func TestInvalidPostIsRejected(t *testing.T) {
	f := newFixture(t)
	options, now := []string{"Yes", "No"}, f.Clock.Now()

	for name, body := range map[string]JSON{
		"blank text":          {"type": "update", "text": " \n"},
		"long text":           {"type": "update", "text": strings.Repeat("a", 2001)},
		"link with images":    {"type": "update", "text": "a", "link": "https://example.org", "imageUrls": []string{f.author.UploadImage()}},
		"options on update":   {"type": "update", "text": "a", "pollOptions": options},
		"no options":          {"type": "poll", "text": "a", "pollDurationHours": 1},
		"one option":          {"type": "poll", "text": "a", "pollDurationHours": 1, "pollOptions": []string{"Yes"}},
		"seven options":       {"type": "poll", "text": "a", "pollDurationHours": 1, "pollOptions": strings.Split("abcdefg", "")},
		"no close time":       {"type": "poll", "text": "a", "pollOptions": options},
		"two close times":     {"type": "poll", "text": "a", "pollOptions": options, "pollDurationHours": 1, "pollClosesAt": now.Add(time.Hour)},
		"close in 59 minutes": {"type": "poll", "text": "a", "pollOptions": options, "pollClosesAt": now.Add(59 * time.Minute)},
		"close after 14 days": {"type": "poll", "text": "a", "pollOptions": options, "pollClosesAt": now.Add(14*24*time.Hour + time.Minute)},
	} {
		assert.Equal(t, http.StatusBadRequest, f.author.Post("/posts", body).Status, name)
	}
}

func TestPollAcceptsCloseTimesAtBothLimits(t *testing.T) {
	f := newFixture(t)

	for _, duration := range []time.Duration{time.Hour, 14 * 24 * time.Hour} {
		closesAt := f.Clock.Now().Add(duration)
		poll := f.author.CreatePost(JSON{"type": "poll", "pollOptions": []string{"Yes", "No"}, "pollClosesAt": closesAt})
		assert.WithinDuration(t, closesAt, *poll.PollClosesAt, 0)
	}
}

func TestPollRejectsOptionsThatDifferOnlyInCase(t *testing.T) {
	f := newFixture(t)

	f.author.Post("/posts", JSON{"type": "poll", "text": "a", "pollDurationHours": 1, "pollOptions": []string{"Yes", " YES"}}).
		RequireError(http.StatusBadRequest, "duplicate_poll_option")
}

func TestPollOptionsKeepArraySyntaxAsText(t *testing.T) {
	f := newFixture(t)

	poll := f.author.CreatePost(JSON{"type": "poll", "pollDurationHours": 1, "pollOptions": []string{`{"a", b\}`, "NULL"}})

	assert.Equal(t, []api.PollOption{{Text: `{"a", b\}`}, {Text: "NULL"}}, *poll.PollOptions)
}

func TestLinkMustBeAWebAddress(t *testing.T) {
	f := newFixture(t)

	for _, link := range []string{"javascript:alert(1)", "ftp://example.org", "https://", "example.org", "https://a.example@b.example", "https://example.org/a b"} {
		f.author.Post("/posts", JSON{"type": "resource", "text": "a", "link": link}).RequireError(http.StatusBadRequest, "invalid_link")
	}
}

func TestLinkChangesOnlyInTheCaseOfItsScheme(t *testing.T) {
	f := newFixture(t)

	post := f.author.CreatePost(JSON{"link": "Https://example.org/ملخص?Page=2"})

	assert.Equal(t, "https://example.org/ملخص?Page=2", *post.Link)
}

func TestPostRequiresOnboarding(t *testing.T) {
	f := newFixture(t)
	newcomer := f.NewGuest().WithToken(f.SignIn("lina@example.edu").Token)

	newcomer.Post("/posts", JSON{"type": "update", "text": "a"}).RequireError(http.StatusBadRequest, "profile_incomplete")
}

func TestRetriedPostIsStoredOnce(t *testing.T) {
	f := newFixture(t)
	client, body := f.author.WithHeader("Idempotency-Key", "key"), JSON{"imageUrls": []string{f.author.UploadImage()}}

	first, second := client.CreatePost(body), client.CreatePost(body)

	assert.Equal(t, first, second)
	assert.Len(t, listPostIDs(f.reader, "/posts"), 1)
}

func TestPostWithAnotherUsersImageIsNotStored(t *testing.T) {
	f := newFixture(t)

	response := f.author.Post("/posts", JSON{"type": "update", "text": "a", "imageUrls": []string{f.reader.UploadImage()}})

	response.RequireError(http.StatusBadRequest, "invalid_upload")
	assert.Empty(t, listPostIDs(f.reader, "/posts"))
}

func TestDeletingAPostRemovesItsImageFiles(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(JSON{"imageUrls": []string{f.author.UploadImage(), f.author.UploadImage()}})
	require.Len(t, f.ListUploadFiles(), 4)

	f.author.Delete("/posts/" + post.ID).RequireSuccess()

	assert.Empty(t, f.ListUploadFiles())
}

func TestDeletingAPollWithActivitySucceeds(t *testing.T) {
	f := newFixture(t)
	poll := f.author.CreatePoll()
	f.reader.CastVote(poll, 0)
	f.reader.CreateComment(poll, "Good question")
	testserver.Decode[api.Post](f.reader.Put("/posts/"+poll.ID+"/like", nil))

	f.author.Delete("/posts/" + poll.ID).RequireSuccess()

	f.author.Get("/posts/"+poll.ID).RequireError(http.StatusNotFound, "not_found")
}

func TestOnlyTheAuthorDeletesAPost(t *testing.T) {
	f := newFixture(t)

	f.reader.Delete("/posts/"+f.author.CreatePost().ID).RequireError(http.StatusForbidden, "forbidden")
}
