package listing

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/database"
	"zameel/internal/model"
)

// Create stores a listing at the viewer's university. A retry with the same id returns the first one.
func (service *Service) Create(ctx context.Context, viewer *model.User, id string, input api.ListingInput) (api.Listing, error) {
	if err := viewer.RequireProfile(); err != nil {
		return api.Listing{}, err
	}
	row, err := BuildRow(input)
	if err != nil {
		return api.Listing{}, err
	}
	row.ID, row.SellerID, row.UniversityID, row.Status = id, viewer.ID, *viewer.UniversityID, api.SaleStatusActive
	err = service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&row)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return service.uploads.Attach(tx, viewer.ID, id, row.PhotoURLs)
	})
	if err != nil {
		return api.Listing{}, err
	}
	return service.Get(ctx, viewer, id)
}

// Update replaces the content of the viewer's listing. A hidden listing stays hidden.
func (service *Service) Update(ctx context.Context, viewer *model.User, id string, input api.ListingInput) (api.Listing, error) {
	content, err := BuildRow(input)
	if err != nil {
		return api.Listing{}, err
	}
	err = service.changeOwn(ctx, viewer, id, func(tx *gorm.DB, row model.Listing) error {
		if err := tx.Model(&row).Select(contentColumns).Updates(content).Error; err != nil {
			return err
		}
		return service.uploads.Attach(tx, viewer.ID, id, content.PhotoURLs)
	})
	if err != nil {
		return api.Listing{}, err
	}
	service.uploads.DeleteDetached(ctx, id)
	return service.Get(ctx, viewer, id)
}

// Delete removes the viewer's listing and its photos.
func (service *Service) Delete(ctx context.Context, viewer *model.User, id string) error {
	err := service.changeOwn(ctx, viewer, id, func(tx *gorm.DB, row model.Listing) error {
		if err := tx.Delete(&row).Error; err != nil {
			return err
		}
		return service.uploads.Detach(tx, id)
	})
	if err != nil {
		return err
	}
	service.uploads.DeleteDetached(ctx, id)
	return nil
}

// changeOwn runs applyChange in a transaction that has locked the listing, if the viewer is its seller.
func (service *Service) changeOwn(ctx context.Context, viewer *model.User, id string, applyChange func(*gorm.DB, model.Listing) error) error {
	return service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var row model.Listing
		if err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&row, "id = ?", id).Error; err != nil {
			return database.MapNotFound(err, "listing")
		}
		if row.SellerID != viewer.ID {
			return apperror.NewForbidden("only the seller can change listing %s", id)
		}
		return applyChange(tx, row)
	})
}
