package deletion

import (
	"context"

	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/account"
	"zameel/internal/database"
	"zameel/internal/model"
)

// RequestDeletion schedules the deletion of the viewer's account. A repeated request keeps the first date.
func (service *Service) RequestDeletion(ctx context.Context, viewer *model.User) (api.User, error) {
	return service.setRequestTime(ctx, viewer, gorm.Expr("coalesce(deletion_requested_at, ?)", service.Now()))
}

// CancelDeletion withdraws the viewer's request, if there is one.
func (service *Service) CancelDeletion(ctx context.Context, viewer *model.User) (api.User, error) {
	return service.setRequestTime(ctx, viewer, nil)
}

func (service *Service) setRequestTime(ctx context.Context, viewer *model.User, value any) (api.User, error) {
	db := service.DB.WithContext(ctx)
	var user model.User
	err := db.Raw("UPDATE users SET deletion_requested_at = ? WHERE id = ? RETURNING *", value, viewer.ID).Take(&user).Error
	if err != nil {
		return api.User{}, database.MapNotFound(err, "user")
	}
	return account.BuildProfile(db, &user)
}
