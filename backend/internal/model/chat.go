package model

import (
	"time"

	"zameel/api"
)

// Chat is the thread between one buyer and the seller of one listing. A nil reference was deleted.
type Chat struct {
	ID                 string
	ListingID          *string
	BuyerID            *string
	SellerID           *string
	LastSequence       int
	LastMessageAt      time.Time
	BuyerReadSequence  int
	SellerReadSequence int
	BuyerUnreadCount   int
	SellerUnreadCount  int
}

// Message is one text in a chat.
type Message struct {
	ID              string
	ChatID          string
	Sequence        int
	SenderID        *string
	ClientMessageID *string
	Text            string
	Status          api.MessageStatus
	SentAt          time.Time
}

// Sale records that a book was sold to the buyer of a chat, and that buyer's rating of the seller.
type Sale struct {
	ChatID   string `gorm:"primaryKey"`
	SellerID string
	BuyerID  string
	Rating   *int
}
