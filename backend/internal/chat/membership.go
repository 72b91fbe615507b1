package chat

import (
	"context"

	"zameel/api"
	"zameel/internal/database"
	"zameel/internal/model"
)

// hasBlock is the SQL condition for a block in either direction between the buyer and the seller of a row.
const hasBlock = `EXISTS (SELECT 1 FROM blocks WHERE (blocker_id, blocked_id) IN ((buyer_id, seller_id), (seller_id, buyer_id)))`

// findOwn reports another pair's chat as missing, so that its ID reveals nothing.
func (service *Service) findOwn(ctx context.Context, viewer *model.User, chatID string) (model.Chat, error) {
	var chat model.Chat
	err := service.DB.WithContext(ctx).Take(&chat, "id = ? AND ? IN (buyer_id, seller_id)", chatID, viewer.ID).Error
	return chat, database.MapNotFound(err, "chat")
}

// Join confirms that the viewer is a member, and returns the position that the viewer's client should have reached.
func (service *Service) Join(ctx context.Context, viewer *model.User, chatID string) (api.ChatJoinedEvent, error) {
	chat, err := service.findOwn(ctx, viewer, chatID)
	return api.ChatJoinedEvent{ChatID: chatID, LastSequence: chat.LastSequence}, err
}

// listMemberIDs leaves out a deleted member.
func listMemberIDs(chat model.Chat) []string {
	var memberIDs []string
	for _, memberID := range []*string{chat.BuyerID, chat.SellerID} {
		if memberID != nil {
			memberIDs = append(memberIDs, *memberID)
		}
	}
	return memberIDs
}
