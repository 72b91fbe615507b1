package moderation

import (
	"context"
	"time"

	"gorm.io/gorm/clause"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/model"
	"zameel/internal/pagetoken"
)

var blockOrder = pagetoken.NewestFirst[api.BlockedUser]{
	TimeColumn: "blocks.created_at", IDColumn: "blocks.blocked_id",
	GetKey: func(user api.BlockedUser) (time.Time, string) { return user.BlockedAt, user.ID },
}

// BlockUser blocks userID for the viewer. Blocking twice changes nothing.
func (service *Service) BlockUser(ctx context.Context, viewer *model.User, userID string) error {
	if viewer.HasID(userID) {
		return apperror.NewInvalid("id is the viewer's own account")
	}
	block := model.Block{BlockerID: viewer.ID, BlockedID: userID}
	return service.DB.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&block).Error
}

// UnblockUser removes the viewer's block of userID, if there is one.
func (service *Service) UnblockUser(ctx context.Context, viewer *model.User, userID string) error {
	return service.DB.WithContext(ctx).Delete(&model.Block{BlockerID: viewer.ID, BlockedID: userID}).Error
}

// ListBlockedUsers returns one page of the viewer's blocks, newest first.
func (service *Service) ListBlockedUsers(ctx context.Context, viewer *model.User, pageToken *string) (api.BlockedUserPage, error) {
	query := service.DB.WithContext(ctx).Table("blocks").
		Select("users.id, users.display_name, blocks.created_at AS blocked_at").
		Joins("JOIN users ON users.id = blocks.blocked_id").
		Where("blocks.blocker_id = ?", viewer.ID)
	users, nextPage, err := blockOrder.LoadPage(service.PageTokens, pageToken, query, pagetoken.ScanRows)
	return api.BlockedUserPage{Items: users, NextPage: nextPage}, err
}
