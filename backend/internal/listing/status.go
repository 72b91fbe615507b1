package listing

import (
	"cmp"
	"context"
	"errors"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/model"
	"zameel/internal/notification"
)

// SetStatus marks the viewer's listing as active, reserved or sold, and invites a named buyer to rate the seller.
func (service *Service) SetStatus(ctx context.Context, viewer *model.User, id string, update api.ListingStatusUpdate) (api.Listing, error) {
	isSold := update.Status == api.SaleStatusSold
	if update.BuyerID != nil && !isSold {
		return api.Listing{}, apperror.NewInvalid("buyerId requires the status sold, got %s", update.Status)
	}
	outbox := service.notifications.NewOutbox()
	err := service.changeOwn(ctx, viewer, id, func(tx *gorm.DB, row model.Listing) error {
		var soldAt *time.Time
		if isSold {
			soldAt = cmp.Or(row.SoldAt, new(service.Now()))
		}
		err := tx.Model(&row).UpdateColumns(map[string]any{"status": update.Status, "sold_at": soldAt}).Error
		if err != nil {
			return err
		}
		if err := deleteUnratedSales(tx, id, update.BuyerID); err != nil || update.BuyerID == nil {
			return err
		}
		if isNewSale, err := recordSale(tx, row, *update.BuyerID); err != nil || !isNewSale {
			return err
		}
		return outbox.Store(tx, notification.Notice{
			RecipientID: *update.BuyerID, ActorID: viewer.ID, Kind: api.NotificationKindRatingInvitation,
			SubjectType: api.NotificationSubjectTypeListing, SubjectID: id,
		})
	})
	if err != nil {
		return api.Listing{}, err
	}
	outbox.Deliver(ctx)
	return service.Get(ctx, viewer, id)
}

// deleteUnratedSales withdraws a sale that fell through. A rated sale stays, so relisting erases no rating.
func deleteUnratedSales(tx *gorm.DB, listingID string, keptBuyerID *string) error {
	return tx.Exec(`
		DELETE FROM sales USING chats
		WHERE chats.id = chat_id AND listing_id = ? AND rating IS NULL AND sales.buyer_id IS DISTINCT FROM ?`,
		listingID, keptBuyerID).Error
}

func recordSale(tx *gorm.DB, row model.Listing, buyerID string) (isNew bool, err error) {
	var chat model.Chat
	err = tx.Take(&chat, "listing_id = ? AND buyer_id = ? AND last_sequence > 0", row.ID, buyerID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return false, apperror.New(apperror.Invalid, "unknown_buyer", "buyerId %s has no chat about listing %s", buyerID, row.ID)
	}
	if err != nil {
		return false, err
	}
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.Sale{ChatID: chat.ID, SellerID: row.SellerID, BuyerID: buyerID})
	return result.RowsAffected > 0, result.Error
}
