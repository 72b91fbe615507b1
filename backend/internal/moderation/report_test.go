package moderation_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/test/testserver"
)

var reportableTypes = []string{"review", "post", "comment", "listing", "message", "user", "assistant_turn"}

func TestReportQueuesEveryReportableType(t *testing.T) {
	f := newFixture(t)
	for _, targetType := range reportableTypes {
		item := f.createItem(targetType)

		sendReport(f.reader, item).RequireSuccess()

		assert.Contains(t, listIDs(f.moderator, "/moderation/queue"), item.ID, targetType)
	}
}

func TestThirdReportHidesPublicContent(t *testing.T) {
	for _, targetType := range []string{"review", "post", "comment", "listing"} {
		t.Run(targetType, func(t *testing.T) {
			f := newFixture(t)
			item := f.createItem(targetType)
			f.reportFromNewAccounts(item, 2)
			require.False(t, f.listQueue()[0].Content.IsHidden)

			f.reportFromNewAccounts(item, 1)

			assert.True(t, f.listQueue()[0].Content.IsHidden)
		})
	}
}

func TestHiddenPostLeavesTheTimeline(t *testing.T) {
	f := newFixture(t)

	f.reportFromNewAccounts(f.createPost(), 3)

	assert.Empty(t, listIDs(f.reader, "/posts"))
}

func TestHiddenReviewLeavesTheAverage(t *testing.T) {
	f := newFixture(t)
	course := f.CreateCourse(f.university, "MATH 101")
	f.reviewCourse(f.reader, course.ID, 5)

	f.reportFromNewAccounts(f.reviewCourse(f.author, course.ID, 1), 3)

	assert.InDelta(t, 5, testserver.Decode[JSON](f.reader.Get("/courses/" + course.ID))["avgRating"], 0)
}

func TestThreeReportsDoNotSuspendAUser(t *testing.T) {
	f := newFixture(t)

	f.reportFromNewAccounts(f.getAuthorTarget(), 3)

	assert.Equal(t, api.UserStatusActive, f.getAuthorStatus())
}

func TestConcurrentReportsHideOnce(t *testing.T) {
	f := newFixture(t)
	post := f.createPost()
	var requests sync.WaitGroup

	for range 8 {
		reporter := f.NewStudent(f.university)
		requests.Go(func() {
			assert.Contains(t, []int{http.StatusCreated, http.StatusNotFound}, sendReport(reporter, post).Status)
		})
	}
	requests.Wait()

	assert.Equal(t, []api.ModerationAction{"hide"}, f.listLoggedActions())
	assert.Equal(t, []string{"content_hidden"}, f.listAuthorNotificationKinds())
}

func TestSecondReportOfAnUneditedItemIsRefused(t *testing.T) {
	f := newFixture(t)
	post := f.createPost()
	sendReport(f.reader, post).RequireSuccess()
	f.applyAction("dismiss", post)

	sendReport(f.reader, post).RequireError(http.StatusConflict, "already_reported")

	assert.Empty(t, f.listQueue())
}

func TestEditedItemCanBeReportedAgain(t *testing.T) {
	f := newFixture(t)
	review := f.createReview()
	sendReport(f.reader, review).RequireSuccess()
	f.applyAction("dismiss", review)
	f.author.Patch("/reviews/"+review.ID, JSON{"text": "A second version that is ruder than the first."}).RequireSuccess()

	sendReport(f.reader, review).RequireSuccess()

	assert.Len(t, f.listQueue(), 1)
}

func TestReportsOfSeveralVersionsCountOneAccountOnce(t *testing.T) {
	f := newFixture(t)
	listing := f.createListing()

	for _, title := range []string{"First", "Second", "Third"} {
		f.author.Put("/listings/"+listing.ID, buildListingBody(title)).RequireSuccess()
		sendReport(f.reader, listing).RequireSuccess()
	}

	assert.False(t, f.listQueue()[0].Content.IsHidden)
}

func TestRetryOfTheThirdReportSucceeds(t *testing.T) {
	f := newFixture(t)
	post := f.createPost()
	f.reportFromNewAccounts(post, 2)
	reporter := f.reader.WithHeader("Idempotency-Key", "retry")
	sendReport(reporter, post).RequireSuccess()

	sendReport(reporter, post).RequireSuccess()

	assert.Equal(t, 3, f.listQueue()[0].Reasons[0].ReportCount)
}

func TestResolvedReportsDoNotCountTowardsHiding(t *testing.T) {
	f := newFixture(t)
	post := f.createPost()
	f.reportFromNewAccounts(post, 3)
	f.applyAction("restore", post)

	f.reportFromNewAccounts(post, 2)

	assert.Equal(t, []string{post.ID}, listIDs(f.reader, "/posts"))
}

func TestOwnItemCannotBeReported(t *testing.T) {
	f := newFixture(t)

	sendReport(f.author, f.createPost()).RequireError(http.StatusBadRequest, "own_item")
}

func TestUnreadableItemCannotBeReported(t *testing.T) {
	f := newFixture(t)
	hiddenPost := f.createPost()
	commentOfHiddenPost := f.create(f.author, "comment", "/posts/"+hiddenPost.ID+"/comments", JSON{"text": "First"})
	f.applyAction("hide", hiddenPost)
	pendingCourse := f.create(f.author, "course", "/suggestions", JSON{"type": "course", "name": "Optics", "code": "PHYS 2", "universityId": f.university.ID})
	outsider := f.NewStudent(f.university)

	for _, item := range []target{
		hiddenPost, commentOfHiddenPost, f.reviewCourse(f.author, pendingCourse.ID, 3),
		f.createMessage(), f.createAssistantTurn(), {"post", uuid.NewString()}, {"listing", f.createPost().ID},
	} {
		assert.Equal(t, http.StatusNotFound, sendReport(outsider, item).Status, item.Type)
	}
}
