package moderation

import (
	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/catalog"
	"zameel/internal/model"
)

const entryPreviewsQuery = `
	SELECT id, type, status, name, name_ar, code, CASE type WHEN 'professor' THEN department END AS department,
		(SELECT city FROM universities WHERE id = entries.id) AS city,
		(SELECT country_code FROM universities WHERE id = entries.id) AS country_code,
		(
			SELECT json_build_object('id', id, 'name', name, 'nameAr', name_ar, 'countryCode', country_code, 'status', status)
			FROM universities WHERE id = entries.university_id AND entries.type <> 'university'
		) AS university
	FROM entries
	WHERE id = ANY(?::uuid[])`

// contentPreviewsQuery never selects the owner of a review or an assistant reply.
const contentPreviewsQuery = `
	SELECT item.*, users.display_name AS author_name, EXISTS (
		SELECT FROM decisions
		WHERE subject_id = coalesce(item.author_id, item.id) AND topic = 'suspension' AND is_current AND action = 'suspend'
	) AS is_author_suspended
	FROM (
		SELECT id, NULL::uuid AS author_id,
			(SELECT trim(code || ' ' || name) FROM entries WHERE id = reviews.target_id) AS title,
			(SELECT name_ar FROM entries WHERE id = reviews.target_id) AS title_ar,
			text, '{}'::text[] AS details, '{}'::text[] AS image_urls, status = 'hidden' AS is_hidden
		FROM reviews
		UNION ALL
		SELECT id, author_id, '', '', text, array_remove(link || poll_options, NULL), image_urls, status = 'hidden' FROM posts
		UNION ALL
		SELECT id, author_id, '', '', text, '{}'::text[], '{}'::text[], status = 'hidden' FROM comments
		UNION ALL
		SELECT id, seller_id, title, '', description,
			array_remove(ARRAY[author, course_code, currency || ' ' || trim_scale(price)], ''), photo_urls, is_hidden
		FROM listings
		UNION ALL
		SELECT id, sender_id, '', '', text, '{}'::text[], '{}'::text[], status = 'hidden' FROM messages
		UNION ALL
		SELECT id, id, '', '', '', '{}'::text[], '{}'::text[], false FROM users
		UNION ALL
		SELECT id, NULL::uuid, '', '', text, '{}'::text[], '{}'::text[], false FROM assistant_turns
	) item
	LEFT JOIN users ON users.id = item.author_id
	WHERE item.id = ANY(?::uuid[])`

// previews holds what a moderator sees of the targets on one page, by ID. A deleted target is absent.
type previews struct {
	contents    map[string]*api.ContentPreview
	entries     map[string]*api.EntryPreview
	corrections map[string]api.Correction
}

// loadPreviews maps a correction's ID to the preview of its entry too.
func loadPreviews(db *gorm.DB, ids model.StringArray) (loaded previews, err error) {
	if loaded.contents, err = loadContentPreviews(db, ids); err != nil {
		return previews{}, err
	}
	if loaded.corrections, err = catalog.GetCorrections(db, ids); err != nil {
		return previews{}, err
	}
	for _, correction := range loaded.corrections {
		ids = append(ids, correction.TargetID)
	}
	if loaded.entries, err = loadEntryPreviews(db, ids); err != nil {
		return previews{}, err
	}
	for id, correction := range loaded.corrections {
		loaded.entries[id] = loaded.entries[correction.TargetID]
	}
	return loaded, nil
}

func loadContentPreviews(db *gorm.DB, ids model.StringArray) (map[string]*api.ContentPreview, error) {
	var rows []struct {
		ID, Title, TitleAr, Text, AuthorName string
		AuthorID                             *string
		Details, ImageUrls                   model.StringArray
		IsHidden, IsAuthorSuspended          bool
	}
	err := db.Raw(contentPreviewsQuery, ids).Scan(&rows).Error
	contents := make(map[string]*api.ContentPreview, len(rows))
	for _, row := range rows {
		contents[row.ID] = &api.ContentPreview{
			Title: row.Title, TitleAr: row.TitleAr, Text: row.Text, Details: row.Details, ImageUrls: row.ImageUrls,
			IsHidden: row.IsHidden, IsAuthorSuspended: row.IsAuthorSuspended,
		}
		if row.AuthorID != nil {
			contents[row.ID].Author = &api.UserSummary{ID: *row.AuthorID, DisplayName: row.AuthorName}
		}
	}
	return contents, err
}

func loadEntryPreviews(db *gorm.DB, ids model.StringArray) (map[string]*api.EntryPreview, error) {
	var rows []struct {
		ID, Name, NameAr, Department, Code, City, CountryCode string
		Type                                                  api.EntryType
		Status                                                api.EntryStatus
		University                                            *api.UniversitySummary `gorm:"serializer:json"`
	}
	err := db.Raw(entryPreviewsQuery, ids).Scan(&rows).Error
	entries := make(map[string]*api.EntryPreview, len(rows))
	for _, row := range rows {
		entries[row.ID] = &api.EntryPreview{
			ID: row.ID, Type: row.Type, Status: row.Status, Name: row.Name, NameAr: row.NameAr, Department: row.Department,
			Code: row.Code, City: row.City, CountryCode: row.CountryCode, University: row.University,
		}
	}
	return entries, err
}
