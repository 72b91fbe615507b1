package chat

import (
	"context"
	"time"

	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/model"
	"zameel/internal/pagetoken"
)

// selectChats takes a page of chat_memberships as a subquery. Each JSON column has the keys of its API type.
const selectChats = `
	SELECT chat.*,
		(SELECT json_build_object('id', id, 'title', title, 'condition', condition, 'price', price, 'currency', currency,
				'photoUrls', photo_urls, 'status', CASE WHEN is_hidden THEN 'hidden' ELSE status END)
			FROM listings WHERE id = listing_id AND (NOT is_hidden OR seller_id = member_id)) AS listing,
		(SELECT json_build_object('id', id, 'displayName', display_name,
				'rating', rating, 'ratingCount', rating_count, 'saleCount', sale_count)
			FROM users LEFT JOIN seller_stats ON seller_stats.seller_id = id WHERE id = peer_id) AS peer,
		(SELECT json_build_object('id', id, 'chatId', chat_id, 'sequence', sequence, 'senderId', sender_id,
				'clientMessageId', client_message_id, 'text', text, 'status', status, 'sentAt', sent_at)
			FROM messages WHERE chat_id = chat.id AND sequence = last_sequence) AS last_message,
		EXISTS (SELECT 1 FROM blocks WHERE blocker_id = member_id AND blocked_id = peer_id) AS is_peer_blocked,
		peer_id IS NOT NULL AND NOT ` + hasBlock + ` AS can_send,
		EXISTS (SELECT 1 FROM sales WHERE chat_id = chat.id) AS has_sale,
		(SELECT rating FROM sales WHERE chat_id = chat.id AND buyer_id = member_id) AS sale_rating
	FROM (?) AS chat
	ORDER BY last_message_at DESC, id DESC`

type chatRow struct {
	model.Chat
	Listing          *api.ChatListing `gorm:"serializer:json"`
	Peer             *api.Seller      `gorm:"serializer:json"`
	LastMessage      *api.Message     `gorm:"serializer:json"`
	UnreadCount      int
	ReadSequence     int
	PeerReadSequence int
	IsPeerBlocked    bool
	CanSend          bool
	HasSale          bool
	SaleRating       *int
}

var chatOrder = pagetoken.NewestFirst[api.Chat]{
	TimeColumn: "last_message_at", IDColumn: "id",
	GetKey: func(chat api.Chat) (time.Time, string) { return chat.LastMessageAt, chat.ID },
}

// Get returns one of the viewer's chats.
func (service *Service) Get(ctx context.Context, viewer *model.User, chatID string) (api.Chat, error) {
	chats, err := service.queryChats(ctx, viewer, service.selectMemberships(viewer).Where("id = ?", chatID))
	if err != nil {
		return api.Chat{}, err
	}
	if len(chats) == 0 {
		return api.Chat{}, apperror.NewNotFound("chat")
	}
	return chats[0], nil
}

// List returns the viewer's chats, latest message first. A seller does not see a chat that has no message.
func (service *Service) List(ctx context.Context, viewer *model.User, filters api.ListChatsParams) (api.ChatPage, error) {
	query := service.selectMemberships(viewer).Where("last_sequence > 0 OR member_id = buyer_id")
	if filters.ListingID != nil {
		query = query.Where("listing_id = ?", *filters.ListingID)
	}
	items, nextPage, err := chatOrder.LoadPage(service.PageTokens, filters.Page, query, func(query *gorm.DB) ([]api.Chat, error) {
		return service.queryChats(ctx, viewer, query)
	})
	return api.ChatPage{Items: items, NextPage: nextPage}, err
}

func (service *Service) selectMemberships(viewer *model.User) *gorm.DB {
	return service.DB.Table("chat_memberships").Where("member_id = ?", viewer.ID)
}

func (service *Service) queryChats(ctx context.Context, viewer *model.User, memberships *gorm.DB) ([]api.Chat, error) {
	var rows []chatRow
	err := service.DB.WithContext(ctx).Raw(selectChats, memberships).Find(&rows).Error
	chats := make([]api.Chat, len(rows))
	for index, row := range rows {
		if row.LastMessage != nil {
			redactHidden(row.LastMessage, viewer)
		}
		chats[index] = api.Chat{
			ID: row.ID, ListingID: row.ListingID, BuyerID: row.BuyerID, SellerID: row.SellerID,
			Listing: row.Listing, Peer: row.Peer, LastMessage: row.LastMessage, LastMessageAt: row.LastMessageAt,
			UnreadCount: row.UnreadCount, ReadSequence: row.ReadSequence, PeerReadSequence: row.PeerReadSequence,
			IsPeerBlocked: row.IsPeerBlocked, CanSend: row.CanSend, HasSale: row.HasSale, SaleRating: row.SaleRating,
		}
	}
	return chats, err
}
