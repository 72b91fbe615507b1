package timeline_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/model"
	"zameel/test/testserver"
)

type JSON = testserver.JSON

// fixture is a server with two students of one university.
type fixture struct {
	*testserver.Server
	t              *testing.T
	university     model.University
	author, reader testserver.Client
}

func newFixture(t *testing.T) fixture {
	server := testserver.New(t)
	university := server.CreateUniversity()
	return fixture{Server: server, t: t, university: university, author: server.NewStudent(university), reader: server.NewStudent(university)}
}

// createPosts publishes posts one second apart and returns their IDs, newest first.
func (f fixture) createPosts(count int) []string {
	ids := make([]string, count)
	for index := range count {
		f.Clock.Advance(time.Second)
		ids[count-1-index] = f.author.CreatePost().ID
	}
	return ids
}

func (f fixture) setStatus(table, id string, status api.PostStatus) {
	require.NoError(f.t, f.DB.Table(table).Where("id = ?", id).Update("status", status).Error)
}

func (f fixture) blockUser(blocker, blocked testserver.Client) {
	require.NoError(f.t, f.DB.Create(&model.Block{BlockerID: blocker.User.ID, BlockedID: blocked.User.ID}).Error)
}

func getPost(client testserver.Client, id string) api.Post {
	return testserver.Decode[api.Post](client.Get("/posts/" + id))
}

func getPostPage(client testserver.Client, path string) (ids []string, nextPage *string) {
	page := testserver.Decode[api.PostPage](client.Get(path))
	for _, post := range page.Items {
		ids = append(ids, post.ID)
	}
	return ids, page.NextPage
}

func listPostIDs(client testserver.Client, path string) []string {
	ids, _ := getPostPage(client, path)
	return ids
}

func listComments(client testserver.Client, post api.Post) []api.Comment {
	return testserver.Decode[api.CommentPage](client.Get("/posts/" + post.ID + "/comments")).Items
}

// listVoteCounts returns nil when the options have no counts.
func listVoteCounts(options []api.PollOption) []int {
	var counts []int
	for _, option := range options {
		if option.Votes != nil {
			counts = append(counts, *option.Votes)
		}
	}
	return counts
}
