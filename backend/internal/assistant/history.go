package assistant

import (
	"context"

	"zameel/api"
	"zameel/internal/model"
	"zameel/internal/pagetoken"
)

type turnCursor struct {
	Sequence int64
}

// ListTurns returns one page of the viewer's conversation, newest turn first.
func (service *Service) ListTurns(ctx context.Context, viewer *model.User, page *string) (api.AssistantTurnPage, error) {
	cursor, err := pagetoken.Decode[turnCursor](service.PageTokens, page)
	if err != nil {
		return api.AssistantTurnPage{}, err
	}
	turns, err := service.listNewestTurns(ctx, viewer.ID, cursor, pagetoken.PageSize+1)
	if err != nil {
		return api.AssistantTurnPage{}, err
	}
	turns, nextPage, err := pagetoken.Paginate(service.PageTokens, turns, func(last model.AssistantTurn) turnCursor {
		return turnCursor{Sequence: last.Sequence}
	})
	items := make([]api.AssistantTurn, len(turns))
	for index, turn := range turns {
		items[index] = turn.ToAPI()
	}
	return api.AssistantTurnPage{Items: items, NextPage: nextPage}, err
}

// ClearTurns deletes the viewer's conversation. Today's count stays.
func (service *Service) ClearTurns(ctx context.Context, viewer *model.User) error {
	return service.DB.WithContext(ctx).Delete(&model.AssistantTurn{}, "user_id = ?", viewer.ID).Error
}

func (service *Service) listNewestTurns(ctx context.Context, userID string, before *turnCursor, limit int) ([]model.AssistantTurn, error) {
	query := service.DB.WithContext(ctx).Where("user_id = ?", userID)
	if before != nil {
		query = query.Where("sequence < ?", before.Sequence)
	}
	var turns []model.AssistantTurn
	err := query.Order("sequence DESC").Limit(limit).Find(&turns).Error
	return turns, err
}
