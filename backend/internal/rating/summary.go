package rating

import (
	"context"
	"database/sql"

	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/database"
	"zameel/internal/model"
)

// summaryColumns selects a SummaryRow from a table named entries and summaryJoins.
const summaryColumns = `
	entries.id, entries.type, entries.name, entries.name_ar, entries.code, entries.department, entries.status,
	entries.university_id, university.name AS university_name, university.name_ar AS university_name_ar,
	university.status AS university_status, university.city, university.country_code,
	coalesce(stats.review_count, 0) AS review_count,
	round_mean(stats.score_thirds_sum, 3 * stats.review_count) AS score,
	round_percent(stats.take_again_count, stats.review_count) AS take_again_pct`

const summaryJoins = `
	JOIN universities university ON university.id = entries.university_id
	LEFT JOIN entry_stats stats ON stats.target_id = entries.id`

// joinSummaries joins the tables of summaryColumns to the entry IDs in idColumn. Without the LIMIT, PostgreSQL
// expects thousands of rows of the view entries for each ID, and may then read all of entry_stats.
func joinSummaries(idColumn string) string {
	return " CROSS JOIN LATERAL (SELECT * FROM entries WHERE id = " + idColumn + " LIMIT 1) entries " + summaryJoins
}

// SummaryRow is the result of summaryColumns. It is exported because GORM skips an unexported embedded struct.
type SummaryRow struct {
	ID               string
	Type             api.EntryType
	Name             string
	NameAr           string
	Code             string
	Department       string
	Status           api.EntryStatus
	UniversityID     string
	UniversityName   string
	UniversityNameAr string
	UniversityStatus api.EntryStatus
	City             string
	CountryCode      string
	ReviewCount      int
	Score            *float64
	TakeAgainPct     *int
}

// LoadSummaries returns the entries with the given IDs, of any type, in the order of ids. It omits
// an unknown ID and does not check that the viewer may see an entry.
func LoadSummaries(ctx context.Context, db *gorm.DB, ids []string) ([]api.EntrySummary, error) {
	// The subquery hides the array's length from the planner, which otherwise plans each short list anew.
	return scanSummaries(db.WithContext(ctx).Raw(`
		SELECT `+summaryColumns+`
		FROM unnest((SELECT ?::uuid[])) WITH ORDINALITY AS requested (id, position) `+joinSummaries("requested.id")+`
		ORDER BY position`, model.StringArray(ids)))
}

// scanSummaries reads a query that selects exactly summaryColumns.
func scanSummaries(query *gorm.DB) ([]api.EntrySummary, error) {
	return database.ReadRows(query, func(rows *sql.Rows, summary *api.EntrySummary) error {
		var row SummaryRow
		err := rows.Scan(&row.ID, &row.Type, &row.Name, &row.NameAr, &row.Code, &row.Department, &row.Status,
			&row.UniversityID, &row.UniversityName, &row.UniversityNameAr, &row.UniversityStatus, &row.City, &row.CountryCode,
			&row.ReviewCount, &row.Score, &row.TakeAgainPct)
		*summary = row.toSummary()
		return err
	})
}

func (row SummaryRow) toSummary() api.EntrySummary {
	summary := api.EntrySummary{
		ID: row.ID, Type: row.Type, Name: row.Name, NameAr: row.NameAr, Code: row.Code, Department: row.Department,
		City: row.City, CountryCode: row.CountryCode, Status: row.Status, Score: row.Score, ReviewCount: row.ReviewCount,
	}
	if row.Type != api.EntryTypeUniversity {
		summary.University = new(row.toUniversitySummary())
	}
	if row.Type == api.EntryTypeProfessor {
		summary.TakeAgainPct = row.TakeAgainPct
	}
	return summary
}

func (row SummaryRow) toUniversitySummary() api.UniversitySummary {
	return api.UniversitySummary{
		ID: row.UniversityID, Name: row.UniversityName, NameAr: row.UniversityNameAr,
		CountryCode: row.CountryCode, Status: row.UniversityStatus,
	}
}
