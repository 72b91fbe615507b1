package review

import (
	"cmp"
	"database/sql"
	"math"
	"time"

	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/database"
	"zameel/internal/model"
)

const monthLayout = "2006-01"

// reviewColumns is in the order that scanReview reads. Both parameters are the viewer's ID.
const reviewColumns = `reviews.id, target_type, target_id, scores, score_thirds, text, term, grade, would_take_again, tags,
	is_verified, helpful_count, reviews.status, reviews.created_at, reviews.updated_at,
	courses.id, courses.code, courses.title, courses.status, (author_id = ?) IS TRUE,
	(SELECT true FROM helpful_votes WHERE user_id = ? AND review_id = reviews.id) IS NOT NULL`

// reviewRow is a response with the sort keys that it omits.
type reviewRow struct {
	response    api.Review
	scoreThirds int
	createdAt   time.Time
}

// selectRows starts a query whose rows scanReview reads.
func selectRows(db *gorm.DB, viewer *model.User) *gorm.DB {
	return db.Table("?", gorm.Expr("reviews LEFT JOIN courses ON courses.id = reviews.course_id")).
		Select(reviewColumns, viewer.NullableID(), viewer.NullableID())
}

// findOwnReview returns the author's review that meets condition, or nil.
func findOwnReview(db *gorm.DB, author *model.User, condition, value string) (*api.Review, error) {
	rows, err := database.ReadRows(selectRows(db, author).Where("author_id = ?", author.ID).Where(condition, value), scanReview)
	if len(rows) == 0 {
		return nil, err
	}
	return &rows[0].response, nil
}

func loadOwnReview(db *gorm.DB, author *model.User, id string) (api.Review, error) {
	review, err := findOwnReview(db, author, "reviews.id = ?", id)
	if review == nil {
		return api.Review{}, cmp.Or[error](err, apperror.NewNotFound("review"))
	}
	return *review, nil
}

// scanReview is the only conversion of a review for a client, and so decides what stays anonymous.
func scanReview(rows *sql.Rows, row *reviewRow) error {
	var stored struct {
		tags      model.StringArray
		updatedAt time.Time

		grade, courseID, courseCode, courseTitle, courseStatus sql.NullString
	}
	review := &row.response
	err := rows.Scan(&review.ID, (*string)(&review.TargetType), &review.TargetID, (*[]byte)(&review.Scores), &row.scoreThirds,
		&review.Text, &review.Term, &stored.grade, &review.WouldTakeAgain, &stored.tags,
		&review.IsVerified, &review.HelpfulCount, (*string)(&review.Status), &row.createdAt, &stored.updatedAt,
		&stored.courseID, &stored.courseCode, &stored.courseTitle, &stored.courseStatus, &review.IsMine, &review.IsHelpful)
	if err != nil {
		return err
	}

	review.Score = math.Round(float64(row.scoreThirds)*10/3) / 10
	review.Tags = convertStrings[api.ReviewTag](stored.tags)
	review.Month = row.createdAt.UTC().Format(monthLayout)
	if status := api.EntryStatus(stored.courseStatus.String); status == api.EntryStatusApproved || review.IsMine && stored.courseID.Valid {
		review.Course = &api.ReviewCourse{ID: stored.courseID.String, Code: stored.courseCode.String, Title: stored.courseTitle.String, Status: status}
		review.CourseID = &review.Course.ID
	}
	if review.IsMine {
		review.CreatedAt, review.UpdatedAt = new(row.createdAt.UTC()), new(stored.updatedAt.UTC())
		if stored.grade.Valid {
			review.Grade = new(stored.grade.String)
		}
	}
	return nil
}

func convertStrings[To, From ~string](values []From) []To {
	converted := make([]To, len(values))
	for index, value := range values {
		converted[index] = To(value)
	}
	return converted
}
