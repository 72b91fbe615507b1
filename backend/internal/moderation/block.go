package moderation

import (
	"context"

	"gorm.io/gorm/clause"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/model"
	"zameel/internal/pagetoken"
)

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
	cursor, err := pagetoken.Decode[pagetoken.TimeCursor](service.PageTokens, pageToken)
	if err != nil {
		return api.BlockedUserPage{}, err
	}
	query := service.DB.WithContext(ctx).Table("blocks").
		Select("users.id, users.display_name, blocks.created_at AS blocked_at").
		Joins("JOIN users ON users.id = blocks.blocked_id").
		Where("blocks.blocker_id = ?", viewer.ID).
		Order("blocks.created_at DESC, blocks.blocked_id DESC").
		Limit(pagetoken.PageSize + 1)
	if cursor != nil {
		query = query.Where("(blocks.created_at, blocks.blocked_id) < (?, ?)", cursor.CreatedAt, cursor.ID)
	}
	users := []api.BlockedUser{}
	if err := query.Scan(&users).Error; err != nil {
		return api.BlockedUserPage{}, err
	}
	users, nextPage, err := pagetoken.Paginate(service.PageTokens, users, func(last api.BlockedUser) pagetoken.TimeCursor {
		return pagetoken.TimeCursor{CreatedAt: last.BlockedAt, ID: last.ID}
	})
	return api.BlockedUserPage{Items: users, NextPage: nextPage}, err
}
