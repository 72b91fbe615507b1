package account

import (
	"context"
	"fmt"
	"time"
	_ "time/tzdata" // the binary validates IANA names on hosts without a zone database

	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/apperror"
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
		user, err := LockUser(tx, viewer.ID)
		if err != nil {
			return err
		}
		if err := setUniversity(tx, &user, update.UniversityID); err != nil {
			return err
		}
		if err := setTimezone(&user, update.Timezone, service.Now()); err != nil {
			return err
		}
		if update.DisplayName != nil {
			if user.DisplayName, err = normalizeDisplayName(*update.DisplayName); err != nil {
				return err
			}
		}
		model.SetIfPresent(&user.GpaScale, update.GpaScale)
		model.SetIfPresent(&user.HasAssistantConsent, update.HasAssistantConsent)
		model.SetIfPresent(&user.HasNotifications, update.HasNotifications)
		if err := tx.Select("*").Updates(&user).Error; err != nil {
			return err
		}
		profile, err = BuildProfile(tx, &user)
		return err
	})
	return profile, err
}

func setUniversity(tx *gorm.DB, user *model.User, universityID *string) error {
	if universityID == nil {
		return nil
	}
	user.UniversityID = universityID
	return RequireSelectableUniversity(tx, user.ID, *universityID)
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
