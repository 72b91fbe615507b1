package assistant

import (
	"context"
	"time"

	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/model"
)

// DailyLimit is the number of questions that one user can have answered in a day.
const DailyLimit = 30

// GetQuota returns the number of questions that the viewer has left today.
func (service *Service) GetQuota(ctx context.Context, viewer *model.User) (api.AssistantQuota, error) {
	usage, err := loadCurrentUsage(service.DB.WithContext(ctx), viewer, service.Now())
	return api.AssistantQuota{DailyLimit: DailyLimit, RemainingCount: DailyLimit - usage.QuestionCount, ResetsAt: usage.EndsAt}, err
}

func loadCurrentUsage(db *gorm.DB, user *model.User, now time.Time) (model.AssistantUsage, error) {
	location, err := time.LoadLocation(user.Timezone)
	if err != nil {
		return model.AssistantUsage{}, err
	}
	stored := model.AssistantUsage{UserID: user.ID}
	err = db.Find(&stored).Error
	return getCurrentUsage(stored, location, now), err
}

// getCurrentUsage returns stored while its day lasts, and otherwise a new day with no questions.
// A day lasts until its midnight has passed both in the zone where it began and in location,
// so a change of time zone in either direction cannot reopen it.
func getCurrentUsage(stored model.AssistantUsage, location *time.Location, now time.Time) model.AssistantUsage {
	if localEnd := getEndOfDate(stored.Date, location); localEnd.After(stored.EndsAt) {
		stored.EndsAt = localEnd
	}
	if now.Before(stored.EndsAt) {
		return stored
	}
	year, month, day := now.In(location).Date()
	today := time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
	return model.AssistantUsage{UserID: stored.UserID, Date: today, EndsAt: getEndOfDate(today, location)}
}

// getEndOfDate returns the first instant after the calendar date in location.
func getEndOfDate(date time.Time, location *time.Location) time.Time {
	year, month, day := date.Date()
	end := time.Date(year, month, day+1, 0, 0, 0, 0, location)
	if end.Day() == day {
		// Daylight saving time skips this midnight, and time.Date chose the hour before it.
		_, end = end.ZoneBounds()
	}
	return end.UTC()
}
