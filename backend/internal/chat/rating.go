package chat

import (
	"context"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/model"
)

// RateSeller stores the buyer's one rating for the sale of a chat. A retry with the same rating succeeds.
func (service *Service) RateSeller(ctx context.Context, viewer *model.User, chatID string, rating int) (api.Chat, error) {
	err := service.DB.WithContext(ctx).Model(&model.Sale{}).
		Where("chat_id = ? AND buyer_id = ? AND rating IS NULL", chatID, viewer.ID).Update("rating", rating).Error
	if err != nil {
		return api.Chat{}, err
	}
	chat, err := service.Get(ctx, viewer, chatID)
	switch {
	case err != nil:
		return api.Chat{}, err
	case chat.SaleRating == nil:
		return api.Chat{}, apperror.New(apperror.Forbidden, "no_sale", "chat %s has no sale to the viewer", chatID)
	case *chat.SaleRating != rating:
		return api.Chat{}, apperror.New(apperror.Conflict, "already_rated", "the sale already has the rating %d", *chat.SaleRating)
	}
	return chat, nil
}
