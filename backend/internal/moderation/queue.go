package moderation

import (
	"context"
	"database/sql"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/model"
	"zameel/internal/pagetoken"
)

// queueSources select the rows of each section. Each has a partial index on (queued_at, target_id).
var queueSources = []struct {
	section api.QueueSection
	query   string
}{
	{api.QueueSectionReports, `
		SELECT target_type, target_id, queued_at FROM moderation_cases
		WHERE queued_at IS NOT NULL AND (target_type <> 'review' OR (SELECT true FROM reviews WHERE id = moderation_cases.target_id))`},
	{api.QueueSectionEntries, "SELECT 'university'::text, id, created_at FROM universities WHERE status = 'pending'"},
	{api.QueueSectionEntries, "SELECT 'professor'::text, id, created_at FROM professors WHERE status = 'pending'"},
	{api.QueueSectionEntries, "SELECT 'course'::text, id, created_at FROM courses WHERE status = 'pending'"},
	{api.QueueSectionCorrections, "SELECT 'correction'::text, id, created_at FROM corrections WHERE status = 'open'"},
}

// buildQueueQuery limits each source before the union; otherwise PostgreSQL sorts the whole queue.
func buildQueueQuery(section *api.QueueSection) string {
	orderAndLimit := fmt.Sprintf(" ORDER BY queued_at, target_id LIMIT %d", pagetoken.PageSize+1)
	var branches []string
	for _, source := range queueSources {
		if section == nil || *section == source.section {
			branches = append(branches, "(SELECT * FROM ("+source.query+") AS source (target_type, target_id, queued_at)"+
				" WHERE (queued_at, target_id) > (@queuedAt, @targetID)"+orderAndLimit+")")
		}
	}
	return "SELECT * FROM (" + strings.Join(branches, " UNION ALL ") + ") AS queue" + orderAndLimit
}

type queueRow struct {
	TargetType api.ModerationTargetType
	TargetID   string
	QueuedAt   time.Time
}

// ListQueue returns one page of the targets that wait for a decision, oldest first.
func (service *Service) ListQueue(ctx context.Context, params api.ListModerationQueueParams) (api.QueuePage, error) {
	rows, nextPage, err := service.findQueueRows(ctx, params)
	if err != nil {
		return api.QueuePage{}, err
	}
	ids := make(model.StringArray, len(rows))
	for index, row := range rows {
		ids[index] = row.TargetID
	}
	db := service.DB.WithContext(ctx)
	previews, err := loadPreviews(db, ids)
	if err != nil {
		return api.QueuePage{}, err
	}
	reasons, err := loadReasons(db, ids)
	if err != nil {
		return api.QueuePage{}, err
	}
	items := make([]api.QueueItem, len(rows))
	for index, row := range rows {
		items[index] = api.QueueItem{
			TargetType: row.TargetType, TargetID: row.TargetID, Reasons: reasons[row.TargetID],
			Content: previews.contents[row.TargetID], Entry: previews.entries[row.TargetID],
		}
		if correction, isCorrection := previews.corrections[row.TargetID]; isCorrection {
			items[index].Correction = &correction
		}
	}
	return api.QueuePage{Items: items, NextPage: nextPage}, nil
}

func (service *Service) findQueueRows(ctx context.Context, params api.ListModerationQueueParams) ([]queueRow, *string, error) {
	cursor, err := pagetoken.Decode[queueRow](service.PageTokens, params.Page)
	if err != nil {
		return nil, nil, err
	}
	if cursor == nil {
		cursor = &queueRow{TargetID: uuid.Nil.String()}
	}
	var rows []queueRow
	err = service.DB.WithContext(ctx).
		Raw(buildQueueQuery(params.Section), sql.Named("queuedAt", cursor.QueuedAt), sql.Named("targetID", cursor.TargetID)).
		Scan(&rows).Error
	if err != nil {
		return nil, nil, err
	}
	return pagetoken.Paginate(service.PageTokens, rows, func(last queueRow) queueRow { return last })
}

// loadReasons returns the open reports of each target by reason, the most frequent first. Reporters are not named.
func loadReasons(db *gorm.DB, ids model.StringArray) (map[string][]api.ReasonSummary, error) {
	var rows []struct {
		TargetID    string
		Reason      api.ReportReason
		ReportCount int
		Notes       model.StringArray
	}
	err := db.Raw(`
		SELECT target_id, reason, count(*) AS report_count, (array_remove(array_agg(note ORDER BY created_at DESC), ''))[:5] AS notes
		FROM reports
		WHERE target_id = ANY(?::uuid[]) AND status = 'open'
		GROUP BY target_id, reason
		ORDER BY report_count DESC, reason`, ids).Scan(&rows).Error
	reasons := make(map[string][]api.ReasonSummary, len(ids))
	for _, id := range ids {
		reasons[id] = []api.ReasonSummary{}
	}
	for _, row := range rows {
		reasons[row.TargetID] = append(reasons[row.TargetID], api.ReasonSummary{Reason: row.Reason, ReportCount: row.ReportCount, Notes: row.Notes})
	}
	return reasons, err
}
