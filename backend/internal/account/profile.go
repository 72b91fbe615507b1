package account

import (
	"context"
	"fmt"
	"time"
	_ "time/tzdata" // the binary validates IANA names on hosts without a zone database

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/database"
	"zameel/internal/model"
)

// timezoneChangeInterval stops a user from reaching an early midnight, which resets the assistant's daily limit.
const timezoneChangeInterval = 7 * 24 * time.Hour

// GetProfile returns the viewer's own account.
func (service *Service) GetProfile(ctx context.Context, viewer *model.User) (api.User, error) {
	return BuildProfile(service.DB.WithContext(ctx), viewer)
}

// BuildProfile returns user as the API shows it to its owner, with the selected university.
func BuildProfile(db *gorm.DB, user *model.User) (api.User, error) {
	profile := api.User{
		ID:                  user.ID,
		Email:               user.Email,
		DisplayName:         user.DisplayName,
		UniversityID:        user.UniversityID,
		Role:                user.Role,
		Status:              user.Status,
		GpaScale:            user.GpaScale,
		Timezone:            user.Timezone,
		HasAssistantConsent: user.HasAssistantConsent,
		HasNotifications:    user.HasNotifications,
		DeletionRequestedAt: user.DeletionRequestedAt,
		CreatedAt:           user.CreatedAt,
	}
	if user.DeletionRequestedAt != nil {
		profile.DeletionDueAt = new(user.DeletionRequestedAt.Add(model.DeletionDelay))
	}
	if user.UniversityID == nil {
		return profile, nil
	}
	var university model.University
	if err := db.Take(&university, "id = ?", *user.UniversityID).Error; err != nil {
		return api.User{}, err
	}
	profile.University = new(university.ToSummary())
	profile.IsVerified = university.OwnsAddress(user.Email)
	return profile, nil
}

// UpdateProfile applies the fields that update has, or none of them.
func (service *Service) UpdateProfile(ctx context.Context, viewer *model.User, update api.UserUpdate) (api.User, error) {
	var profile api.User
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var user model.User
		if err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&user, "id = ?", viewer.ID).Error; err != nil {
			return database.MapNotFound(err, "user")
		}
		if err := setUniversity(tx, &user, update.UniversityID); err != nil {
			return err
		}
		if err := setTimezone(&user, update.Timezone, service.Now()); err != nil {
			return err
		}
		model.SetIfPresent(&user.DisplayName, update.DisplayName)
		model.SetIfPresent(&user.GpaScale, update.GpaScale)
		model.SetIfPresent(&user.HasAssistantConsent, update.HasAssistantConsent)
		model.SetIfPresent(&user.HasNotifications, update.HasNotifications)
		if err := tx.Select("*").Updates(&user).Error; err != nil {
			return err
		}
		var err error
		profile, err = BuildProfile(tx, &user)
		return err
	})
	return profile, err
}

// setUniversity also accepts the user's own pending suggestion, so that onboarding never dead-ends.
func setUniversity(tx *gorm.DB, user *model.User, universityID *string) error {
	if universityID == nil {
		return nil
	}
	var matchCount int64
	err := tx.Model(&model.University{}).
		Where("id = ? AND (status = 'approved' OR status = 'pending' AND suggested_by_id = ?)", *universityID, user.ID).
		Count(&matchCount).Error
	if err == nil && matchCount == 0 {
		return apperror.New(apperror.Invalid, "unknown_university", "universityId %s is not in the catalog", *universityID)
	}
	user.UniversityID = universityID
	return err
}

func setTimezone(user *model.User, timezone *string, now time.Time) error {
	if timezone == nil || *timezone == user.Timezone {
		return nil
	}
	if _, err := time.LoadLocation(*timezone); err != nil || *timezone == "Local" {
		return apperror.NewInvalid("timezone %q is not an IANA time zone name", *timezone)
	}
	if user.TimezoneChangedAt != nil && now.Sub(*user.TimezoneChangedAt) < timezoneChangeInterval {
		return apperror.New(apperror.Conflict, "timezone_locked", "timezone changes at most once in 7 days")
	}
	user.Timezone, user.TimezoneChangedAt = *timezone, &now
	return nil
}

// GrantModerator gives the account with the given address the moderator role.
func GrantModerator(ctx context.Context, db *gorm.DB, address string) error {
	email, err := NormalizeEmail(address)
	if err != nil {
		return err
	}
	result := db.WithContext(ctx).Model(&model.User{}).Where("email = ?", email).Update("role", api.UserRoleModerator)
	if result.Error == nil && result.RowsAffected == 0 {
		return fmt.Errorf("no account has the address %s; it must sign in once first", email)
	}
	return result.Error
}
