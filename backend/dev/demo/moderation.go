package demo

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"zameel/api"
	"zameel/internal/model"
	"zameel/internal/moderation"
	"zameel/internal/platform"
)

// moderationSeeder goes through the services, so that the queue and the log are what real use produces.
type moderationSeeder struct {
	*seeder
	// advertiser and reseller are the accounts that break the rules.
	advertiser, reseller model.User
}

type demoReport struct {
	reporter model.User
	reason   api.ReportReason
	note     string
}

func (seeder *seeder) seedModeration(ctx context.Context) error {
	steps := moderationSeeder{
		seeder:     seeder,
		advertiser: newUser("essays@mail.example", "Essay Help 24h", seeder.palmCoast),
		reseller:   newUser("copies@mail.example", "Nabil W.", seeder.palmCoast),
	}
	if err := seeder.DB.Create([]model.User{steps.advertiser, steps.reseller}).Error; err != nil {
		return err
	}
	for _, seed := range []func(context.Context) error{
		steps.seedSuspension, steps.seedReportedPosts, steps.seedReportedReview, steps.seedReportedListing,
		steps.seedReportedAnswer, steps.seedBlocks, steps.seedSuggestions, steps.seedCorrections,
	} {
		if err := seed(ctx); err != nil {
			return err
		}
	}
	return nil
}

// rewindClock returns dependencies whose time is hoursAgo hours in the past.
func (seeder moderationSeeder) rewindClock(hoursAgo int) platform.Dependencies {
	dependencies, past := seeder.Dependencies, seeder.Now().Add(-time.Duration(hoursAgo)*time.Hour)
	dependencies.Now, dependencies.Push = func() time.Time { return past }, nil
	return dependencies
}

func (seeder moderationSeeder) createReports(ctx context.Context, hoursAgo int, targetType api.ReportTargetType, targetID string, reports ...demoReport) error {
	service := moderation.New(seeder.rewindClock(hoursAgo))
	for _, report := range reports {
		request := api.ReportRequest{TargetType: targetType, TargetID: targetID, Reason: report.reason, Note: &report.note}
		if err := service.CreateReport(ctx, &report.reporter, uuid.NewString(), request); err != nil {
			return err
		}
	}
	return nil
}

func (seeder moderationSeeder) applyAction(ctx context.Context, hoursAgo int, action api.ModerationAction, targetType api.ModerationTargetType, targetID string) error {
	request := api.ModerationActionRequest{Action: action, TargetType: targetType, TargetID: targetID}
	return moderation.New(seeder.rewindClock(hoursAgo)).ApplyAction(ctx, &seeder.moderator, request)
}

func (seeder moderationSeeder) seedBlocks(ctx context.Context) error {
	return errors.Join(
		seeder.createReports(ctx, 2, api.ReportTargetTypeUser, seeder.advertiser.ID,
			demoReport{seeder.students[6], api.ReportReasonSpam, "The account exists only to advertise."}),
		seeder.DB.Create([]model.Block{
			{BlockerID: seeder.layla.ID, BlockedID: seeder.advertiser.ID, CreatedAt: seeder.rewindClock(8).Now()},
			{BlockerID: seeder.layla.ID, BlockedID: seeder.reseller.ID, CreatedAt: seeder.rewindClock(70).Now()},
		}).Error,
	)
}
