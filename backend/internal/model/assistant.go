package model

import (
	"time"

	"zameel/api"
)

// AssistantTurn is one message of a user's conversation with the assistant.
type AssistantTurn struct {
	ID        string
	UserID    string
	Sequence  int64 `gorm:"->"`
	Role      api.AssistantRole
	Text      string
	CreatedAt time.Time
}

// ToAPI returns the turn as its owner sees it.
func (turn AssistantTurn) ToAPI() api.AssistantTurn {
	return api.AssistantTurn{ID: turn.ID, Role: turn.Role, Text: turn.Text, CreatedAt: turn.CreatedAt}
}

// AssistantUsage counts the answered questions of the latest day on which the user asked one.
type AssistantUsage struct {
	UserID string `gorm:"primaryKey"`
	// Date is a calendar date, held as its midnight in UTC.
	Date          time.Time
	EndsAt        time.Time
	QuestionCount int
}

// AssistantReservation holds one question of a day's limit during a model call.
type AssistantReservation struct {
	ReplyID   string `gorm:"primaryKey"`
	UserID    string
	Date      time.Time
	ExpiresAt time.Time
}
