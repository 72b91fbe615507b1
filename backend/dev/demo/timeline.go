package demo

import (
	"context"
	_ "embed" // for the embedded posts
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"zameel/api"
	"zameel/dev/demo/illustration"
	"zameel/internal/model"
	"zameel/internal/upload"
)

//go:embed posts.json
var postsJSON []byte

// postRecord is one entry of posts.json. An author is a display name.
type postRecord struct {
	Author     string
	MinutesAgo int
	Type       api.PostType
	Text       string
	Link       *string
	// Scenes are keys of illustration.Scenes.
	Scenes  []string
	Options []struct {
		Text      string
		VoteCount int
	}
	DurationHours int
	LikeCount     int
	Comments      []struct{ Author, Text string }
}

// timelineRows collects the rows of all posts, for one insert per table.
type timelineRows struct {
	posts    []model.Post
	comments []model.Comment
	likes    []model.Like
	votes    []model.Vote
}

func (seeder *seeder) seedTimeline(ctx context.Context) error {
	var records []postRecord
	if err := json.Unmarshal(postsJSON, &records); err != nil {
		return err
	}
	usersByName := map[string]model.User{}
	for _, user := range slices.Concat([]model.User{seeder.layla, seeder.omar, seeder.salma}, seeder.students, seeder.visitors) {
		usersByName[user.DisplayName] = user
	}

	var rows timelineRows
	for _, record := range records {
		post := buildPost(record, usersByName[record.Author], seeder.Now())
		if err := seeder.attachScenes(ctx, &post, record.Scenes); err != nil {
			return err
		}
		rows.posts = append(rows.posts, post)
		rows.addComments(post, record, usersByName)
		rows.addReactions(post, record, seeder.shuffleAudience())
	}
	// Layla's Home opens on a poll with its results.
	rows.likes = append(rows.likes, model.Like{PostID: rows.posts[0].ID, UserID: seeder.layla.ID})
	rows.votes = append(rows.votes, model.Vote{PostID: rows.posts[0].ID, UserID: seeder.layla.ID})
	for _, tableRows := range []any{rows.posts, rows.comments, rows.likes, rows.votes} {
		if err := seeder.DB.Create(tableRows).Error; err != nil {
			return fmt.Errorf("insert of %T: %w", tableRows, err)
		}
	}
	return nil
}

func buildPost(record postRecord, author model.User, now time.Time) model.Post {
	post := model.Post{
		ID: uuid.NewString(), AuthorID: author.ID, UniversityID: *author.UniversityID,
		Type: record.Type, Text: record.Text, Link: record.Link,
		Status: api.PostStatusVisible, CreatedAt: now.Add(-time.Duration(record.MinutesAgo) * time.Minute),
	}
	for _, option := range record.Options {
		post.PollOptions = append(post.PollOptions, option.Text)
	}
	if record.Type == api.PostTypePoll {
		post.PollClosesAt = new(post.CreatedAt.Add(time.Duration(record.DurationHours) * time.Hour))
	}
	return post
}

func (seeder *seeder) attachScenes(ctx context.Context, post *model.Post, sceneNames []string) error {
	uploads := upload.New(seeder.Dependencies)
	for _, name := range sceneNames {
		url, err := uploads.StoreImage(ctx, post.AuthorID, illustration.Scenes[name]())
		if err != nil {
			return err
		}
		post.ImageURLs = append(post.ImageURLs, url)
	}
	return uploads.Attach(seeder.DB, post.AuthorID, post.ID, post.ImageURLs)
}

// shuffleAudience leaves out the test logins, so that a developer can still vote and like.
func (seeder *seeder) shuffleAudience() []model.User {
	audience := slices.Concat(seeder.students, seeder.visitors)
	seeder.random.Shuffle(len(audience), func(i, j int) { audience[i], audience[j] = audience[j], audience[i] })
	return audience
}

func (rows *timelineRows) addComments(post model.Post, record postRecord, usersByName map[string]model.User) {
	interval := time.Duration(record.MinutesAgo) * time.Minute / time.Duration(len(record.Comments)+1)
	for index, comment := range record.Comments {
		rows.comments = append(rows.comments, model.Comment{
			ID: uuid.NewString(), PostID: post.ID, AuthorID: usersByName[comment.Author].ID, Text: comment.Text,
			Status: api.PostStatusVisible, CreatedAt: post.CreatedAt.Add(time.Duration(index+1) * interval),
		})
	}
}

func (rows *timelineRows) addReactions(post model.Post, record postRecord, audience []model.User) {
	for _, user := range audience[:record.LikeCount] {
		rows.likes = append(rows.likes, model.Like{PostID: post.ID, UserID: user.ID})
	}
	for optionIndex, option := range record.Options {
		for _, user := range audience[:option.VoteCount] {
			rows.votes = append(rows.votes, model.Vote{PostID: post.ID, UserID: user.ID, OptionIndex: optionIndex})
		}
		audience = audience[option.VoteCount:]
	}
}
