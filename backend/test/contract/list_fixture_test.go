package contract_test

import (
	"fmt"
	"testing"

	"zameel/api"
	"zameel/test/testserver"
)

type JSON = testserver.JSON

// listFixture fills every list of one viewer, a moderator, at the same rate.
type listFixture struct {
	testserver.Campus
	viewer, buyer testserver.Client
	post          api.Post
	chat          api.Chat
	itemCount     int
}

func newListFixture(t *testing.T) *listFixture {
	campus := testserver.New(t, withoutRateLimits).CreateCampus()
	lists := &listFixture{Campus: campus, viewer: campus.NewModerator(campus.University), buyer: campus.NewStudent(campus.University)}
	lists.viewer.Patch("/me", JSON{"hasAssistantConsent": true}).RequireSuccess()
	lists.post, lists.chat = lists.viewer.CreatePost(), lists.buyer.StartChat(lists.viewer.CreateListing())
	return lists
}

// buildRequest returns the parameters of the operation's first page.
func (lists *listFixture) buildRequest(operation operation) request {
	return request{parameters: map[string]JSON{
		"listMessages":             {"id": lists.chat.ID},
		"listComments":             {"id": lists.post.ID},
		"listUniversityProfessors": {"id": lists.University.ID},
		"listUniversityCourses":    {"id": lists.University.ID},
		"listReviews":              {"targetType": "professor", "targetId": lists.Professor.ID},
		"searchEntries":            {"q": "Omar Nassar"},
		"listLikelyDuplicates":     {"type": "professor", "name": "Omar Nassar"},
	}[operation.OperationID]}
}

// addItems adds at least count items to each list.
func (lists *listFixture) addItems(count int) {
	for range count {
		lists.itemCount++
		author, review := lists.AddReview(4)
		lists.addRatingItems()
		lists.addSocialItems(author)
		lists.addModerationItems(author, review)
		lists.viewer.Post("/assistant", JSON{"text": "What is a matrix?"}).RequireSuccess()
	}
}

func (lists *listFixture) addRatingItems() {
	professor := lists.CreateProfessor(lists.University, "Omar Nassar")
	course := lists.CreateCourse(lists.University, fmt.Sprint("PHYS ", lists.itemCount))
	lists.viewer.ReviewProfessor(professor, course, 5)
	lists.viewer.Put("/me/saved-entries/"+professor.ID, JSON{"targetType": "professor"}).RequireSuccess()
}

func (lists *listFixture) addSocialItems(author testserver.Client) {
	lists.viewer.CreatePoll()
	author.CreateComment(lists.post, "Good to know")
	author.SendMessage(author.StartChat(lists.viewer.CreateListing()).ID, "Is it available?")
	lists.buyer.SendMessage(lists.chat.ID, "Still there?")
}

func (lists *listFixture) addModerationItems(author testserver.Client, review api.Review) {
	author.Post("/suggestions", JSON{"type": "professor", "name": "Huda Salem", "universityId": lists.University.ID}).RequireSuccess()
	author.Post("/corrections", JSON{"targetType": "course", "targetId": lists.Course.ID, "changes": JSON{"name": "Algebra"}}).RequireSuccess()
	lists.buyer.Post("/reports", JSON{"targetType": "review", "targetId": review.ID, "reason": "spam"}).RequireSuccess()
	lists.viewer.Post("/moderation/actions", JSON{"action": "hide", "targetType": "post", "targetId": author.CreatePost().ID}).RequireSuccess()
	lists.viewer.Put("/blocks/"+lists.NewStudent(lists.University).User.ID, nil).RequireSuccess()
}
