package chat

import (
	"context"

	"github.com/google/uuid"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/database"
	"zameel/internal/model"
)

var errClosed = apperror.New(apperror.Forbidden, "chat_closed", "a member is blocked or deleted, so the chat takes no messages")

// Start returns the viewer's chat about the listing, and creates it on the first call.
func (service *Service) Start(ctx context.Context, viewer *model.User, listingID string) (api.Chat, error) {
	if err := viewer.RequireProfile(); err != nil {
		return api.Chat{}, err
	}
	var target struct {
		SellerID       string
		Status         api.SaleStatus
		HasBlock       bool
		ExistingChatID *string
	}
	err := service.DB.WithContext(ctx).Raw(`
		SELECT seller_id, status, `+hasBlock+` AS has_block,
			(SELECT id FROM chats WHERE listing_id = listings.id AND chats.buyer_id = buyer.buyer_id) AS existing_chat_id
		FROM listings, (SELECT ?::uuid AS buyer_id) AS buyer
		WHERE id = ? AND NOT is_hidden`, viewer.ID, listingID).Take(&target).Error
	switch {
	case err != nil:
		return api.Chat{}, database.MapNotFound(err, "listing")
	case target.ExistingChatID != nil:
		return service.Get(ctx, viewer, *target.ExistingChatID)
	case target.SellerID == viewer.ID:
		return api.Chat{}, apperror.New(apperror.Forbidden, "own_listing", "a seller cannot message their own listing")
	case target.HasBlock:
		return api.Chat{}, errClosed
	case target.Status == api.SaleStatusSold:
		return api.Chat{}, apperror.New(apperror.Conflict, "listing_sold", "listing %s is sold", listingID)
	}

	// The no-op update returns the row of a concurrent request.
	var chatID string
	err = service.DB.WithContext(ctx).Raw(`
		INSERT INTO chats (id, listing_id, buyer_id, seller_id, last_message_at) VALUES (?, ?, ?, ?, ?)
		ON CONFLICT ON CONSTRAINT chats_one_per_buyer DO UPDATE SET last_sequence = chats.last_sequence
		RETURNING id`, uuid.NewString(), listingID, viewer.ID, target.SellerID, service.Now()).Scan(&chatID).Error
	if err != nil {
		return api.Chat{}, err
	}
	return service.Get(ctx, viewer, chatID)
}
