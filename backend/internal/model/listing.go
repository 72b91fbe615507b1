package model

import (
	"time"

	"github.com/shopspring/decimal"

	"zameel/api"
)

// Listing is a book on sale. An absent optional text is the empty string.
type Listing struct {
	ID            string
	SellerID      string
	UniversityID  string
	Title         string
	Author        string
	ISBN          string `gorm:"column:isbn"`
	CourseCode    string
	CourseCodeKey string
	Description   string
	Condition     api.ListingCondition
	Price         decimal.Decimal
	Currency      string
	PhotoURLs     StringArray `gorm:"column:photo_urls"`
	SearchTerms   string
	Status        api.SaleStatus
	IsHidden      bool
	SoldAt        *time.Time
	CreatedAt     time.Time
	UpdatedAt     time.Time
}
