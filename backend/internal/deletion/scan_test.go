package deletion_test

import (
	"path"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/test/testserver"
)

// This fails for a new table until createFullAccount fills it, so the scans below cannot miss one.
func TestFullAccountHasARowForEveryReferenceToUsers(t *testing.T) {
	account := createFullAccount(t)

	for _, reference := range listUserReferences(t, account.server) {
		table, _, _ := strings.Cut(reference, ".")
		var rowCount int64
		require.NoError(t, account.server.DB.Table(table).Where(reference+" = ?", account.student.User.ID).Count(&rowCount).Error)
		assert.Positive(t, rowCount, reference)
	}
}

func TestNoTableKeepsAnythingOfTheAccountButTheTextOfItsMessages(t *testing.T) {
	account := createFullAccount(t)

	account.deleteStudent()

	for table, rows := range dumpTables(t, account.server) {
		content := strings.Join(rows, "\n")
		assert.NotContains(t, content, account.student.User.ID, table)
		assert.NotContains(t, content, account.student.User.Email, table)
		assert.Equal(t, table == "messages", strings.Contains(content, studentMarker), "%s: %s", table, content)
	}
}

func TestUploadDirectoryKeepsOnlyOtherStudentsFiles(t *testing.T) {
	account := createFullAccount(t)

	account.deleteStudent()

	files := account.server.ListUploadFiles()
	require.NotEmpty(t, files)
	for _, file := range files {
		assert.Contains(t, file, path.Base(account.classmateImageURL))
	}
}

func TestClassmateKeepsTheChatWithoutTheStudentsName(t *testing.T) {
	account := createFullAccount(t)

	account.deleteStudent()

	chatPath := "/chats/" + account.purchaseChat.ID
	assert.Len(t, testserver.Decode[struct{ Items []api.Message }](account.classmate.Get(chatPath+"/messages")).Items, 2)
	assert.Nil(t, testserver.Decode[api.Chat](account.classmate.Get(chatPath)).Peer)
}

func TestAveragesNoLongerIncludeTheStudentsReview(t *testing.T) {
	account := createFullAccount(t)

	account.deleteStudent()

	professor := testserver.Decode[JSON](account.classmate.Get("/professors/" + account.professor.ID))
	assert.EqualValues(t, 1, professor["reviewCount"])
	assert.EqualValues(t, 5, professor["avgQuality"])
}

func TestCountsNoLongerIncludeTheStudentsReactions(t *testing.T) {
	account := createFullAccount(t)

	account.deleteStudent()

	poll := account.classmate.CastVote(account.classmatePoll, 0)
	assert.Zero(t, poll.LikeCount)
	assert.Zero(t, poll.CommentCount)
	assert.Equal(t, new(0), (*poll.PollOptions)[1].Votes)
	reviews := testserver.Decode[struct{ Items []api.Review }](account.classmate.Get("/reviews?targetType=professor&targetId=" + account.professor.ID))
	assert.Zero(t, reviews.Items[0].HelpfulCount)
}
