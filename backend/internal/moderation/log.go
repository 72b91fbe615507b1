package moderation

import (
	"context"

	"zameel/api"
	"zameel/internal/model"
	"zameel/internal/pagetoken"
)

type decisionRow struct {
	model.Decision
	ModeratorName, OwnerName *string
}

type decisionCursor struct {
	Sequence int64
}

// ListDecisions returns one page of the log, newest first.
func (service *Service) ListDecisions(ctx context.Context, params api.ListDecisionsParams) (api.DecisionPage, error) {
	rows, nextPage, err := service.findDecisionRows(ctx, params)
	if err != nil {
		return api.DecisionPage{}, err
	}
	var ids model.StringArray
	for _, row := range rows {
		ids = append(ids, row.TargetID)
		if row.MergedIntoID != nil {
			ids = append(ids, *row.MergedIntoID)
		}
	}
	previews, err := loadPreviews(service.DB.WithContext(ctx), ids)
	if err != nil {
		return api.DecisionPage{}, err
	}
	decisions := make([]api.Decision, len(rows))
	for index, row := range rows {
		decisions[index] = buildDecision(row, previews)
	}
	return api.DecisionPage{Items: decisions, NextPage: nextPage}, nil
}

func (service *Service) findDecisionRows(ctx context.Context, params api.ListDecisionsParams) ([]decisionRow, *string, error) {
	cursor, err := pagetoken.Decode[decisionCursor](service.PageTokens, params.Page)
	if err != nil {
		return nil, nil, err
	}
	query := service.DB.WithContext(ctx).Table("decisions").
		Select(`decisions.*,
			(SELECT display_name FROM users WHERE id = decisions.moderator_id) AS moderator_name,
			(SELECT display_name FROM users WHERE id = decisions.owner_id) AS owner_name`).
		Order("sequence DESC").Limit(pagetoken.PageSize + 1)
	if params.OnlySuspensions != nil && *params.OnlySuspensions {
		query = query.Where("is_current AND action = 'suspend'")
	}
	if cursor != nil {
		query = query.Where("sequence < ?", cursor.Sequence)
	}
	var rows []decisionRow
	if err := query.Scan(&rows).Error; err != nil {
		return nil, nil, err
	}
	return pagetoken.Paginate(service.PageTokens, rows, func(last decisionRow) decisionCursor { return decisionCursor{last.Sequence} })
}

func buildDecision(row decisionRow, previews previews) api.Decision {
	decision := api.Decision{
		ID: row.ID, Action: row.Action, TargetType: row.TargetType, TargetID: row.TargetID,
		IsAutomatic: row.IsAutomatic, ModeratorName: row.ModeratorName, CreatedAt: row.CreatedAt,
		Content: previews.contents[row.TargetID], Entry: previews.entries[row.TargetID],
		Changes: append([]api.FieldChange{}, row.Changes...),
	}
	if table, isItem := itemTables[row.TargetType]; isItem && !table.isAnonymous {
		decision.AuthorName = row.OwnerName
	}
	if row.MergedIntoID != nil {
		decision.MergedInto = previews.entries[*row.MergedIntoID]
	}
	hasTarget := decision.Content != nil || (decision.Entry != nil && decision.Entry.Status != api.EntryStatusMerged)
	if hasTarget || row.Topic == model.SuspensionTopic {
		decision.Reversal = getReversal(row.Decision)
	}
	return decision
}
