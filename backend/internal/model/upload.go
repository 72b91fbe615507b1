package model

import "time"

// Upload is a stored image. Its ID names its files.
type Upload struct {
	ID      string
	OwnerID *string
	ItemID  *string
	// ExpiresAt is nil while the upload is attached to an item.
	ExpiresAt *time.Time
	CreatedAt time.Time
}
