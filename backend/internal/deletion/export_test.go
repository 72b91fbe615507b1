package deletion_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/test/testserver"
)

var exportKindByReference = map[string]string{
	"assistant_turns.user_id":      "assistantTurns",
	"assistant_usages.user_id":     "assistantUsage",
	"blocks.blocker_id":            "blockedUsers",
	"chats.buyer_id":               "chats",
	"chats.seller_id":              "chats",
	"comments.author_id":           "comments",
	"corrections.author_id":        "corrections",
	"courses.suggested_by_id":      "suggestions",
	"decisions.owner_id":           "moderationDecisions",
	"deleted_reviews.author_id":    "deletedReviews",
	"gpa_records.user_id":          "gpaRecords",
	"helpful_votes.user_id":        "helpfulVotes",
	"likes.user_id":                "likes",
	"listings.seller_id":           "listings",
	"messages.sender_id":           "messages",
	"notifications.user_id":        "notifications",
	"posts.author_id":              "posts",
	"professors.suggested_by_id":   "suggestions",
	"reports.reporter_id":          "reports",
	"reviews.author_id":            "reviews",
	"sales.buyer_id":               "purchases",
	"saved_entries.user_id":        "savedEntries",
	"seller_stats.seller_id":       "sellerTotals",
	"sessions.user_id":             "sessions",
	"universities.suggested_by_id": "suggestions",
	"uploads.owner_id":             "uploads",
	"votes.user_id":                "votes",
}

var unexportedReferences = []string{
	// Other users' actions and inboxes.
	"blocks.blocked_id", "moderation_cases.owner_id", "notifications.actor_id", "sales.seller_id",
	// The operator's log of a moderator's work.
	"decisions.moderator_id",
	// The index of the exported suggestions.
	"search_entries.private_to_id",
	// Bookkeeping for retries.
	"assistant_reservations.user_id", "gpa_operations.user_id",
}

func exportData(student testserver.Client) api.DataExport {
	return testserver.Decode[api.DataExport](student.Get("/me/export"))
}

func TestExportCoversEveryReferenceToUsers(t *testing.T) {
	account := createFullAccount(t)

	export := exportData(account.student)

	expected := slices.AppendSeq(slices.Clone(unexportedReferences), maps.Keys(exportKindByReference))
	require.ElementsMatch(t, expected, listUserReferences(t, account.server))
	for _, kind := range exportKindByReference {
		assert.NotEmpty(t, export.Records[kind], kind)
	}
}

func TestExportedRecordHasItsContentUnderCamelCaseKeys(t *testing.T) {
	account := createFullAccount(t)

	export := exportData(account.student)

	assert.Equal(t, account.student.User.Email, export.Account.Email)
	assert.Subset(t, export.Records["reviews"][0], JSON{
		"targetName": "Lina Haddad", "wouldTakeAgain": true, "scores": JSON{"quality": 1.0, "difficulty": 3.0},
	})
}

func TestExportHasNothingOfOtherStudents(t *testing.T) {
	account := createFullAccount(t)

	response := account.student.Get("/me/export")

	response.RequireSuccess()
	for _, value := range []string{classmateMarker, account.classmate.User.ID, account.moderator.User.ID} {
		assert.NotContains(t, string(response.Body), value)
	}
}
