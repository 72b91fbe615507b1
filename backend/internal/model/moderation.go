package model

import (
	"time"

	"zameel/api"
)

// DecisionTopic is the aspect of a subject that a decision sets.
type DecisionTopic string

// The topics of a decision.
const (
	StatusTopic     DecisionTopic = "status"
	SuspensionTopic DecisionTopic = "suspension"
	FieldsTopic     DecisionTopic = "fields"
)

// Decision is one row of the moderation log.
type Decision struct {
	ID           string
	Sequence     int64 `gorm:"->"`
	Action       api.ModerationAction
	TargetType   api.ModerationTargetType
	TargetID     string
	OwnerID      *string
	ModeratorID  *string
	IsAutomatic  bool
	SubjectID    string
	Topic        DecisionTopic
	IsCurrent    bool
	MergedIntoID *string
	Changes      []api.FieldChange `gorm:"serializer:json"`
	CreatedAt    time.Time
}
