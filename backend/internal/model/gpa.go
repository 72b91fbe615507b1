package model

import "zameel/api"

// GpaRecord is one account's terms, starting GPA and target.
type GpaRecord struct {
	UserID   string `gorm:"primaryKey"`
	Revision int
	Terms    []api.GpaTerm  `gorm:"serializer:json"`
	Starting *api.GpaFigure `gorm:"serializer:json"`
	Target   *api.GpaFigure `gorm:"serializer:json"`
}

// GpaOperation is the outcome of one processed operation. A nil RejectionCode means that it was applied.
type GpaOperation struct {
	UserID        string `gorm:"primaryKey"`
	ID            string `gorm:"primaryKey"`
	Revision      int
	RejectionCode *api.GpaRejectionCode
}
