package moderation_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/test/testserver"
)

func TestQueueGroupsReportsByItemAndReason(t *testing.T) {
	f := newFixture(t)
	post := f.createPost()
	f.reportFromNewAccounts(post, 2)
	f.reader.Post("/reports", JSON{"targetType": "post", "targetId": post.ID, "reason": "abuse", "note": "Names a student"}).RequireSuccess()

	queue := f.listQueue()

	require.Len(t, queue, 1)
	assert.Equal(t, []api.ReasonSummary{
		{Reason: "spam", ReportCount: 2, Notes: []string{}},
		{Reason: "abuse", ReportCount: 1, Notes: []string{"Names a student"}},
	}, queue[0].Reasons)
}

func TestPollPreviewShowsItsAuthorAndOptions(t *testing.T) {
	f := newFixture(t)
	poll := f.create(f.author, "post", "/posts", JSON{
		"type": "poll", "text": "Who is worse?", "pollOptions": []string{"One", "Two"}, "pollClosesAt": f.Clock.Now().Add(2 * time.Hour),
	})

	sendReport(f.reader, poll).RequireSuccess()

	assert.Equal(t, &api.ContentPreview{
		Text: "Who is worse?", Details: []string{"One", "Two"}, ImageUrls: []string{},
		Author: &api.UserSummary{ID: f.author.User.ID, DisplayName: f.author.User.DisplayName},
	}, f.listQueue()[0].Content)
}

func TestQueuePagesListEachTargetOnceOldestFirst(t *testing.T) {
	f := newFixture(t)
	var expectedIDs []string
	for _, name := range "abcdefghijklm" {
		post := f.createPost()
		sendReport(f.reader, post).RequireSuccess()
		f.Clock.Advance(time.Second)
		expectedIDs = append(expectedIDs, post.ID, f.suggestProfessor("Lina "+string(name)).ID)
		f.Clock.Advance(time.Second)
	}

	assert.Equal(t, expectedIDs, listIDs(f.moderator, "/moderation/queue"))
}

func TestSectionFiltersTheQueue(t *testing.T) {
	f := newFixture(t)
	sendReport(f.reader, f.createPost()).RequireSuccess()
	professor := f.suggestProfessor("Lina Haddad")

	queue := testserver.Decode[api.QueuePage](f.moderator.Get("/moderation/queue?section=entries")).Items

	require.Len(t, queue, 1)
	assert.Equal(t, &api.EntryPreview{
		ID: professor.ID, Type: "professor", Status: "pending", Name: "Lina Haddad", University: new(f.university.ToSummary()),
	}, queue[0].Entry)
}

func TestDeletedItemLeavesTheQueue(t *testing.T) {
	f := newFixture(t)
	for _, targetType := range []string{"review", "post", "comment", "listing"} {
		item := f.createItem(targetType)
		sendReport(f.reader, item).RequireSuccess()

		f.author.Delete("/" + targetType + "s/" + item.ID).RequireSuccess()

		assert.Empty(t, f.listQueue(), targetType)
	}
}

func TestEditedHiddenReviewStaysHiddenAndReturnsToTheQueue(t *testing.T) {
	f := newFixture(t)
	review := f.createReview()
	f.applyAction("hide", review)

	f.author.Patch("/reviews/"+review.ID, JSON{"text": "A second version without the insult in it."}).RequireSuccess()

	require.Len(t, f.listQueue(), 1)
	assert.True(t, f.listQueue()[0].Content.IsHidden)
}

func TestRewrittenHiddenReviewStaysHiddenAndReturnsToTheQueue(t *testing.T) {
	f := newFixture(t)
	course := f.CreateCourse(f.university, "MATH 101")
	review := f.reviewCourse(f.author, course.ID, 1)
	f.applyAction("hide", review)
	f.author.Delete("/reviews/" + review.ID).RequireSuccess()

	f.reviewCourse(f.author, course.ID, 2)

	require.Len(t, f.listQueue(), 1)
	assert.True(t, f.listQueue()[0].Content.IsHidden)
}

func TestRewrittenReviewKeepsItsOpenReports(t *testing.T) {
	f := newFixture(t)
	course := f.CreateCourse(f.university, "MATH 101")
	review := f.reviewCourse(f.author, course.ID, 1)
	f.reportFromNewAccounts(review, 2)
	f.author.Delete("/reviews/" + review.ID).RequireSuccess()

	f.reportFromNewAccounts(f.reviewCourse(f.author, course.ID, 1), 1)

	assert.True(t, f.listQueue()[0].Content.IsHidden)
}

func TestEditedHiddenListingReturnsToTheQueue(t *testing.T) {
	f := newFixture(t)
	listing := f.createListing()
	f.applyAction("hide", listing)

	f.author.Put("/listings/"+listing.ID, buildListingBody("Calculus")).RequireSuccess()

	assert.Equal(t, []string{listing.ID}, listIDs(f.moderator, "/moderation/queue"))
}

func TestHiddenListingReturnsToTheQueueAfterAnEditOfAnyField(t *testing.T) {
	f := newFixture(t)
	for field, value := range (JSON{"author": "Strang", "isbn": "9780306406157", "courseCode": "MATH 244", "condition": "fair", "currency": "AED"}) {
		listing := f.createListing()
		f.applyAction("hide", listing)
		body := buildListingBody("Exam answers")
		body[field] = value

		f.author.Put("/listings/"+listing.ID, body).RequireSuccess()

		assert.Contains(t, listIDs(f.moderator, "/moderation/queue"), listing.ID, field)
	}
}

func TestHiddenItemStaysQueuedAfterItsReportersAreDeleted(t *testing.T) {
	f := newFixture(t)
	post := f.createPost()
	f.reportFromNewAccounts(post, 3)

	f.execute("DELETE FROM users WHERE id IN (SELECT reporter_id FROM reports)")

	assert.Equal(t, []string{post.ID}, listIDs(f.moderator, "/moderation/queue"))
}
