package review

import (
	"math"

	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/database"
	"zameel/internal/model"
)

const monthLayout = "2006-01"

// reviewRow is a review with its course and the viewer's vote.
type reviewRow struct {
	model.Review
	CourseCode   string
	CourseTitle  string
	CourseStatus api.EntryStatus
	IsHelpful    bool
}

func selectRows(db *gorm.DB, viewer *model.User) *gorm.DB {
	return db.Table("reviews").
		Select(`reviews.*, courses.code AS course_code, courses.title AS course_title, courses.status AS course_status,
			(SELECT true FROM helpful_votes WHERE user_id = ? AND review_id = reviews.id) AS is_helpful`, viewer.NullableID()).
		Joins("LEFT JOIN courses ON courses.id = reviews.course_id")
}

func loadOwnReview(db *gorm.DB, author *model.User, id string) (api.Review, error) {
	var row reviewRow
	err := selectRows(db, author).Where("reviews.id = ? AND author_id = ?", id, author.ID).Take(&row).Error
	return row.toResponse(author), database.MapNotFound(err, "review")
}

// toResponse is the only conversion of a review for a client, and so decides what stays anonymous.
func (row reviewRow) toResponse(viewer *model.User) api.Review {
	response := api.Review{
		ID:             row.ID,
		TargetType:     row.TargetType,
		TargetID:       row.TargetID,
		Scores:         row.Scores,
		Score:          math.Round(float64(row.ScoreThirds)*10/3) / 10,
		Text:           row.Text,
		Term:           row.Term,
		WouldTakeAgain: row.WouldTakeAgain,
		Tags:           convertStrings[api.ReviewTag](row.Tags),
		IsVerified:     row.IsVerified,
		HelpfulCount:   row.HelpfulCount,
		IsHelpful:      row.IsHelpful,
		IsMine:         viewer.HasID(row.AuthorID),
		Status:         row.Status,
		Month:          row.CreatedAt.UTC().Format(monthLayout),
	}
	if row.CourseID != nil && (response.IsMine || row.CourseStatus == api.EntryStatusApproved) {
		response.CourseID = row.CourseID
		response.Course = &api.ReviewCourse{ID: *row.CourseID, Code: row.CourseCode, Title: row.CourseTitle, Status: row.CourseStatus}
	}
	if response.IsMine {
		response.Grade, response.CreatedAt, response.UpdatedAt = row.Grade, new(row.CreatedAt.UTC()), new(row.UpdatedAt.UTC())
	}
	return response
}

func convertStrings[To, From ~string](values []From) []To {
	converted := make([]To, len(values))
	for index, value := range values {
		converted[index] = To(value)
	}
	return converted
}
