package model

import (
	"slices"
	"strings"
	"time"

	"zameel/api"
)

// University is a catalog entry for an institution.
type University struct {
	ID            string
	Name          string
	NameAr        string
	Aliases       StringArray
	City          string
	CountryCode   string
	Lat           *float64
	Lng           *float64
	Domains       StringArray
	Website       string
	SourceID      string
	Status        api.EntryStatus
	SuggestedByID *string
	CreatedAt     time.Time
}

// OwnsAddress reports whether email belongs to a domain of the university or to a subdomain of one.
func (university University) OwnsAddress(email string) bool {
	return slices.ContainsFunc(university.Domains, func(domain string) bool {
		return strings.HasSuffix(email, "@"+domain) || strings.HasSuffix(email, "."+domain)
	})
}

// ToSummary returns the fields that other resources embed.
func (university University) ToSummary() api.UniversitySummary {
	return api.UniversitySummary{
		ID:          university.ID,
		Name:        university.Name,
		NameAr:      university.NameAr,
		CountryCode: university.CountryCode,
		Status:      university.Status,
	}
}

// Professor is a catalog entry for a teacher at one university.
type Professor struct {
	ID            string
	UniversityID  string
	Name          string
	NameAr        string
	Aliases       StringArray
	Department    string
	Status        api.EntryStatus
	MergedIntoID  *string
	SuggestedByID *string
	CreatedAt     time.Time
}

// Course is a catalog entry for a course at one university.
type Course struct {
	ID            string
	UniversityID  string
	Code          string
	CodeKey       string
	Title         string
	Aliases       StringArray
	Status        api.EntryStatus
	MergedIntoID  *string
	SuggestedByID *string
	CreatedAt     time.Time
}

// Correction is a student's proposed change to a catalog entry.
type Correction struct {
	ID         string
	AuthorID   string
	TargetType api.EntryType
	TargetID   string
	Changes    api.EntryChanges `gorm:"serializer:json"`
	Note       string
	Status     api.CorrectionStatus
	CreatedAt  time.Time
}

// CanSeeEntry reports whether the viewer may read a catalog entry. An approved entry is public;
// any other is visible to the student who suggested it and to moderators.
func (user *User) CanSeeEntry(status api.EntryStatus, suggestedByID *string) bool {
	return status == api.EntryStatusApproved || user.IsSuggester(suggestedByID) || user.IsModerator()
}

// IsSuggester reports whether the viewer suggested the entry that has the given suggested_by_id.
func (user *User) IsSuggester(suggestedByID *string) bool {
	return suggestedByID != nil && user.HasID(*suggestedByID)
}
