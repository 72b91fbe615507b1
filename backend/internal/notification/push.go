package notification

import (
	"context"

	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/model"
	"zameel/internal/platform"
)

// socketPushSender is the production PushSender. It reaches the devices that have an open socket.
type socketPushSender struct {
	events platform.EventPublisher
}

func (sender socketPushSender) Send(ctx context.Context, userID, title, body string) error {
	sender.events.PublishToUsers(ctx, []string{userID}, "push:alert", api.PushAlert{Title: title, Body: body})
	return nil
}

// pushTitles follow the actor's name, if there is one. The app shows its own translation of the kind.
var pushTitles = map[api.NotificationKind]string{
	api.NotificationKindMessage:          "",
	api.NotificationKindComment:          " commented on your post",
	api.NotificationKindRatingInvitation: " sold you a book. Rate the seller",
	api.NotificationKindEntryApproved:    "Your suggestion was approved",
	api.NotificationKindEntryRejected:    "Your suggestion was not approved",
	api.NotificationKindEntryMerged:      "Your suggestion was merged with an existing entry",
	api.NotificationKindContentHidden:    "Something you wrote was hidden",
	api.NotificationKindContentRestored:  "Something you wrote is visible again",
	api.NotificationKindAccountSuspended: "Your account was suspended",
	api.NotificationKindAccountRestored:  "Your account was restored",
}

// SetDeviceToken moves the token to the viewer, so that a shared phone alerts one account.
func (service *Service) SetDeviceToken(ctx context.Context, viewer *model.User, device api.DeviceToken) error {
	return service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", device.Token).Error; err != nil {
			return err
		}
		return tx.Exec(`
			UPDATE users SET
				push_token = CASE WHEN id = @user THEN @token END,
				push_platform = CASE WHEN id = @user THEN @platform END
			WHERE id = @user OR push_token = @token`,
			map[string]any{"user": viewer.ID, "token": device.Token, "platform": device.Platform}).Error
	})
}
