package rating

import (
	"cmp"
	"context"
	"fmt"

	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/model"
	"zameel/internal/pagetoken"
	"zameel/internal/review"
)

// sortExpressions holds the first key of each ascending order; an index of entry_stats repeats it.
var sortExpressions = map[api.EntrySort]string{
	api.EntrySortTop:          "-ranking_score",
	api.EntrySortMostReviewed: "-review_count::float8",
	api.EntrySortEasiest:      "-ease_score",
	api.EntrySortName:         "0::float8",
}

type rankingCursor struct {
	SortValue float64
	SortName  string
	ID        string
}

type rankingRow struct {
	SummaryRow
	AvgDifficulty *float64
	SortValue     float64
	SortName      string
}

// RankingParams are the query parameters of both lists of a university.
type RankingParams = api.ListUniversityProfessorsParams

// ListRanking returns a page of a university's approved professors or courses.
func (service *Service) ListRanking(
	ctx context.Context, viewer *model.User, universityID string, entryType api.EntryType, params RankingParams,
) (api.UniversityEntryPage, error) {
	db := service.DB.WithContext(ctx)
	after, err := pagetoken.Decode[rankingCursor](service.PageTokens, params.Page)
	if err != nil {
		return api.UniversityEntryPage{}, err
	}
	if err := review.RequireVisibleTarget(db, viewer, api.EntryTypeUniversity, universityID); err != nil {
		return api.UniversityEntryPage{}, err
	}
	var rows []rankingRow
	err = db.Raw(`
		SELECT `+summaryColumns+`, round_mean(stats.difficulty_sum, stats.review_count) AS avg_difficulty,
			ranked.sort_value, ranked.sort_name
		FROM (?) ranked `+joinSummaries("ranked.target_id")+`
		ORDER BY ranked.sort_value, ranked.sort_name, ranked.target_id`,
		selectRanked(db, universityID, entryType, params, after)).Scan(&rows).Error
	if err != nil {
		return api.UniversityEntryPage{}, err
	}
	rows, nextPage, err := pagetoken.Paginate(service.PageTokens, rows, func(row rankingRow) rankingCursor {
		return rankingCursor{SortValue: row.SortValue, SortName: row.SortName, ID: row.ID}
	})
	page := api.UniversityEntryPage{Items: make([]api.EntrySummary, len(rows)), NextPage: nextPage}
	for index, row := range rows {
		page.Items[index] = row.toSummary()
		if params.Sort != nil && *params.Sort == api.EntrySortEasiest {
			page.Items[index].AvgDifficulty = row.AvgDifficulty
		}
	}
	if err == nil && after == nil {
		page.Departments, err = ListDepartments(db, universityID, entryType)
	}
	return page, err
}

func selectRanked(db *gorm.DB, universityID string, entryType api.EntryType, params RankingParams, after *rankingCursor) *gorm.DB {
	sort := *cmp.Or(params.Sort, new(api.EntrySortTop))
	expression := sortExpressions[sort]
	query := db.Table("entry_stats").Select(expression+" AS sort_value, sort_name, target_id").
		Where("is_approved AND university_id = ? AND target_type = ?", universityID, entryType).
		Order("sort_value, sort_name, target_id").Limit(pagetoken.PageSize + 1)
	if params.Department != nil {
		query = query.Where("department = ?", *params.Department)
	}
	switch {
	case after == nil:
		return query
	case sort == api.EntrySortName:
		return query.Where("(sort_name, target_id) > (?, ?)", after.SortName, after.ID)
	default:
		return query.Where(fmt.Sprintf("(%s, sort_name, target_id) > (?, ?, ?)", expression), after.SortValue, after.SortName, after.ID)
	}
}

// ListDepartments does one index lookup for each department, where DISTINCT would read every entry.
func ListDepartments(db *gorm.DB, universityID string, entryType api.EntryType) (*[]string, error) {
	departments := []string{}
	err := db.Raw(`
		WITH RECURSIVE departments (name) AS (
			SELECT ''::text
			UNION ALL
			SELECT (
				SELECT min(department) FROM entry_stats
				WHERE is_approved AND university_id = ? AND target_type = ? AND department > departments.name
			) FROM departments WHERE name IS NOT NULL
		)
		SELECT name FROM departments WHERE name <> ''`, universityID, entryType).Scan(&departments).Error
	return &departments, err
}
