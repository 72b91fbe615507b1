package model

import (
	"time"

	"zameel/api"
)

// Post holds the columns of a post that the application writes; triggers maintain its counts.
type Post struct {
	ID           string
	AuthorID     string
	UniversityID string
	Type         api.PostType
	Text         string
	Link         *string
	ImageURLs    StringArray `gorm:"column:image_urls"`
	PollOptions  StringArray
	PollClosesAt *time.Time
	Status       api.PostStatus
	CreatedAt    time.Time
}

// Comment is a reply to a post.
type Comment struct {
	ID        string
	PostID    string
	AuthorID  string
	Text      string
	Status    api.PostStatus
	CreatedAt time.Time
}

// Like is one user's reaction to a post.
type Like struct {
	PostID string `gorm:"primaryKey"`
	UserID string `gorm:"primaryKey"`
}

// Vote is one user's current choice in a poll.
type Vote struct {
	PostID      string `gorm:"primaryKey"`
	UserID      string `gorm:"primaryKey"`
	OptionIndex int
}
