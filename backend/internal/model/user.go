// Package model holds the GORM structs that map the tables of the SQL migrations.
package model

import (
	"time"

	"zameel/api"
	"zameel/internal/apperror"
)

// User is an account. A nil *User stands for a guest wherever a parameter is named viewer.
type User struct {
	ID                  string
	Email               string
	GoogleSubject       *string
	DisplayName         string
	UniversityID        *string
	Role                api.UserRole
	Status              api.UserStatus
	GpaScale            api.GpaScale
	Timezone            string
	TimezoneChangedAt   *time.Time
	HasAssistantConsent bool
	HasNotifications    bool
	PushToken           *string
	PushPlatform        *string
	DeletionRequestedAt *time.Time
	CreatedAt           time.Time
}

// DeletionDelay is the time between a deletion request and its processing.
const DeletionDelay = 14 * 24 * time.Hour

// NullableID returns the user's ID, or nil (SQL NULL) for a guest.
func (user *User) NullableID() *string {
	if user == nil {
		return nil
	}
	return &user.ID
}

// HasID reports whether the user is signed in and has the given ID.
func (user *User) HasID(id string) bool {
	return user != nil && user.ID == id
}

// IsModerator reports whether the user is signed in with the moderator role and not suspended.
func (user *User) IsModerator() bool {
	return user != nil && user.Role == api.UserRoleModerator && user.Status == api.UserStatusActive
}

// RequireProfile fails until onboarding has set the display name and the university.
func (user *User) RequireProfile() error {
	if user.DisplayName == "" || user.UniversityID == nil {
		return apperror.New(apperror.Invalid, "profile_incomplete", "set displayName and universityId with PATCH /me first")
	}
	return nil
}

// Session is the revocable row that a JWT names.
type Session struct {
	ID        string
	UserID    string
	ExpiresAt time.Time
}

// Block records that one user blocked another.
type Block struct {
	BlockerID string `gorm:"primaryKey"`
	BlockedID string `gorm:"primaryKey"`
	CreatedAt time.Time
}
