package model

import (
	"time"

	"zameel/api"
)

// Review is one student's rating of one entry. Triggers maintain the read-only fields.
type Review struct {
	ID             string
	RequestID      *string
	AuthorID       string
	TargetType     api.EntryType
	TargetID       string
	Scores         api.ReviewScores `gorm:"serializer:json"`
	ScoreThirds    int              `gorm:"->"`
	Text           string
	CourseID       *string
	Term           *string
	Grade          *string
	WouldTakeAgain *bool
	Tags           StringArray
	IsVerified     bool
	HelpfulCount   int `gorm:"->"`
	Status         api.ReviewStatus
	CreatedAt      time.Time
	UpdatedAt      time.Time
}

// DeletedReview carries the ID and status of a hidden or reported review to its rewrite.
type DeletedReview struct {
	ID       string
	AuthorID string
	TargetID string
	Status   api.ReviewStatus
}

// HelpfulVote records that a user found a review helpful.
type HelpfulVote struct {
	UserID   string `gorm:"primaryKey"`
	ReviewID string `gorm:"primaryKey"`
}

// SavedEntry is a professor or a course in a user's saved list.
type SavedEntry struct {
	UserID     string `gorm:"primaryKey"`
	TargetID   string `gorm:"primaryKey"`
	TargetType api.SavedEntryType
	CreatedAt  time.Time
}
