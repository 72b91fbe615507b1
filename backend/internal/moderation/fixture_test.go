package moderation_test

import (
	"cmp"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/model"
	"zameel/test/testserver"
)

type JSON = testserver.JSON

// target is the targetType and targetId of a request.
type target struct {
	Type, ID string
}

type fixture struct {
	*testserver.Server
	t                         *testing.T
	university                model.University
	author, reader, moderator testserver.Client
}

func newFixture(t *testing.T) fixture {
	server := testserver.New(t)
	university := server.CreateUniversity()
	return fixture{
		Server: server, t: t, university: university,
		author: server.NewStudent(university), reader: server.NewStudent(university), moderator: server.NewModerator(university),
	}
}

func (f fixture) execute(statement string, arguments ...any) {
	f.t.Helper()
	require.NoError(f.t, f.DB.Exec(statement, arguments...).Error)
}

func (f fixture) create(client testserver.Client, targetType, path string, body JSON) target {
	f.t.Helper()
	return target{targetType, testserver.Decode[struct{ ID string }](client.Post(path, body)).ID}
}

func (f fixture) createPost() target {
	return f.create(f.author, "post", "/posts", JSON{"type": "update", "text": "Cheap essays, message me"})
}

func (f fixture) createComment() target {
	return f.create(f.author, "comment", "/posts/"+f.createPost().ID+"/comments", JSON{"text": "A rude comment"})
}

func (f fixture) createListing() target {
	return f.create(f.author, "listing", "/listings", buildListingBody("Exam answers"))
}

func buildListingBody(title string) JSON {
	return JSON{"title": title, "condition": "new", "price": 50, "currency": "SAR"}
}

func (f fixture) createReview() target {
	return f.reviewCourse(f.author, f.CreateCourse(f.university, "MATH "+uuid.NewString()[:8]).ID, 1)
}

func (f fixture) reviewCourse(client testserver.Client, courseID string, rating int) target {
	return f.create(client, "review", "/reviews", JSON{
		"targetType": "course", "targetId": courseID, "text": "The lectures never matched the final exam.",
		"scores": JSON{"rating": rating, "difficulty": 3, "workload": 3},
	})
}

// createMessage stores a message from the author to the reader.
func (f fixture) createMessage() target {
	chat := f.create(f.reader, "chat", "/chats", JSON{"listingId": f.createListing().ID})
	return target{"message", f.author.SendMessage(chat.ID, "Send the money first").ID}
}

// createAssistantTurn stores a reply that the reader received.
func (f fixture) createAssistantTurn() target {
	f.reader.Patch("/me", JSON{"hasAssistantConsent": true}).RequireSuccess()
	return f.create(f.reader, "assistant_turn", "/assistant", JSON{"text": "What is a matrix?"})
}

func (f fixture) getAuthorTarget() target {
	return target{"user", f.author.User.ID}
}

// createItem stores an item that the reader can report.
func (f fixture) createItem(targetType string) target {
	return map[string]func() target{
		"review": f.createReview, "post": f.createPost, "comment": f.createComment, "listing": f.createListing,
		"message": f.createMessage, "user": f.getAuthorTarget, "assistant_turn": f.createAssistantTurn,
	}[targetType]()
}

func (f fixture) suggestProfessor(name string) target {
	return f.create(f.author, "professor", "/suggestions", JSON{"type": "professor", "name": name, "universityId": f.university.ID})
}

func sendReport(client testserver.Client, item target) testserver.Response {
	return client.Post("/reports", JSON{"targetType": item.Type, "targetId": item.ID, "reason": "spam"})
}

func (f fixture) reportFromNewAccounts(item target, accountCount int) {
	f.t.Helper()
	for range accountCount {
		sendReport(f.NewStudent(f.university), item).RequireSuccess()
	}
}

func (f fixture) sendAction(action string, item target) testserver.Response {
	return f.moderator.Post("/moderation/actions", JSON{"action": action, "targetType": item.Type, "targetId": item.ID})
}

func (f fixture) applyAction(action string, item target) {
	f.t.Helper()
	f.sendAction(action, item).RequireSuccess()
}

func (f fixture) listQueue() []api.QueueItem {
	return testserver.Decode[api.QueuePage](f.moderator.Get("/moderation/queue")).Items
}

func (f fixture) listDecisions() []api.Decision {
	return testserver.Decode[api.DecisionPage](f.moderator.Get("/moderation/decisions")).Items
}

func (f fixture) listLoggedActions() []api.ModerationAction {
	actions := []api.ModerationAction{}
	for _, decision := range f.listDecisions() {
		actions = append(actions, decision.Action)
	}
	return actions
}

func (f fixture) reverseLastDecision() testserver.Response {
	return f.moderator.Post("/moderation/decisions/"+f.listDecisions()[0].ID+"/reversal", nil)
}

func (f fixture) getAuthorStatus() api.UserStatus {
	return testserver.Decode[api.User](f.author.Get("/me")).Status
}

func (f fixture) listAuthorNotificationKinds() []string {
	var kinds []string
	for _, notification := range testserver.Decode[api.NotificationPage](f.author.Get("/notifications")).Items {
		kinds = append(kinds, string(notification.Kind))
	}
	return kinds
}

// listIDs returns the ID or target ID of each item of a list, through all of its pages.
func listIDs(client testserver.Client, path string) []string {
	ids, query := []string{}, url.Values{}
	for {
		page := testserver.Decode[struct {
			Items    []struct{ ID, TargetID string }
			NextPage *string
		}](client.Get(path + "?" + query.Encode()))
		for _, item := range page.Items {
			ids = append(ids, cmp.Or(item.ID, item.TargetID))
		}
		if page.NextPage == nil {
			return ids
		}
		query.Set("page", *page.NextPage)
	}
}
