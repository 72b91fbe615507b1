package rating

import (
	"context"

	"zameel/api"
	"zameel/internal/database"
	"zameel/internal/model"
	"zameel/internal/review"
)

// DetailRow holds the columns that the three detail responses share. It is exported because GORM
// skips an unexported embedded struct.
type DetailRow struct {
	SummaryRow
	AvgDifficulty     *float64
	UniversityAverage *float64
	Facets            facetList `gorm:"serializer:json"`
	SuggestedByID     *string
	IsSaved           bool
	HasOwnReview      bool
	OwnReview         *api.Review `gorm:"-"`
}

// detailTarget is the row of one entry type.
type detailTarget interface {
	getDetail() *DetailRow
	// clearRatings leaves the row as it is for an entry with no reviews.
	clearRatings()
}

func (row *DetailRow) getDetail() *DetailRow { return row }

func (row *DetailRow) clearRatings() {
	row.ReviewCount, row.Score, row.AvgDifficulty, row.TakeAgainPct, row.Facets = 0, nil, nil, nil, nil
}

// detailColumns reads only counters, so its cost does not depend on the number of reviews.
const detailColumns = summaryColumns + `, entries.suggested_by_id,
	round_mean(stats.difficulty_sum, stats.review_count) AS avg_difficulty,
	(SELECT round_mean(score_thirds_sum, 3 * review_count) FROM university_stats
		WHERE university_id = entries.university_id AND target_type = entries.type) AS university_average,
	(SELECT json_agg(json_build_object(
			'facet', facet, 'value', value, 'count', review_count, 'mean', round_mean(score_thirds_sum, 3 * review_count)))
		FROM facet_stats WHERE target_id = entries.id AND facet <> 'course') AS facets,
	EXISTS (SELECT FROM saved_entries WHERE user_id = ? AND target_id = entries.id) AS is_saved,
	EXISTS (SELECT FROM reviews WHERE author_id = ? AND target_id = entries.id) AS has_own_review`

// loadDetail fills row with detailColumns and extraColumns in one statement. A second one runs only
// for a viewer who has reviewed the entry.
func (service *Service) loadDetail(
	ctx context.Context, viewer *model.User, entryType api.EntryType, id, extraColumns string, row detailTarget,
) error {
	err := service.DB.WithContext(ctx).Raw(`SELECT `+detailColumns+`, `+extraColumns+` FROM (?) entries `+summaryJoins,
		viewer.NullableID(), viewer.NullableID(), review.SelectVisibleTarget(viewer, entryType, id)).Take(row).Error
	if err != nil {
		return database.MapNotFound(err, string(entryType))
	}
	detail := row.getDetail()
	// The ratings of a pending entry are its suggester's review, which a moderator must not read before the public.
	if detail.Status != api.EntryStatusApproved && !viewer.IsSuggester(detail.SuggestedByID) {
		row.clearRatings()
	}
	if detail.HasOwnReview {
		detail.OwnReview, err = service.reviews.FindOwn(ctx, viewer, detail.ID)
	}
	return err
}

// courseRatingFields are the json_build_object arguments for a facet_stats row of the course facet.
const courseRatingFields = `
	'avgQuality', round_mean(score_thirds_sum, 3 * review_count), 'avgDifficulty', round_mean(difficulty_sum, review_count),
	'takeAgainPct', round_percent(take_again_count, review_count), 'reviewCount', review_count`

const professorColumns = `(
	SELECT coalesce(json_agg(
		json_build_object('id', id, 'code', code, 'title', title, ` + courseRatingFields + `) ORDER BY review_count DESC, code
	), '[]')
	FROM facet_stats JOIN courses ON courses.id = value::uuid AND courses.status = 'approved'
	WHERE target_id = entries.id AND facet = 'course'
) AS courses`

type professorRow struct {
	DetailRow
	Courses []api.ProfessorCourse `gorm:"serializer:json"`
}

func (row *professorRow) clearRatings() {
	row.DetailRow.clearRatings()
	row.Courses = []api.ProfessorCourse{}
}

// GetProfessor returns the professor that id names or was merged into.
func (service *Service) GetProfessor(ctx context.Context, viewer *model.User, id string) (api.Professor, error) {
	var row professorRow
	err := service.loadDetail(ctx, viewer, api.EntryTypeProfessor, id, professorColumns, &row)
	return api.Professor{
		ID: row.ID, Name: row.Name, NameAr: row.NameAr, Department: row.Department, Status: row.Status,
		UniversityID: row.UniversityID, University: row.toUniversitySummary(), UniversityAverage: row.UniversityAverage,
		AvgQuality: row.Score, AvgDifficulty: row.AvgDifficulty, TakeAgainPct: row.TakeAgainPct, ReviewCount: row.ReviewCount,
		StarCounts: row.Facets.countStars(), Tags: row.Facets.listTags(), Grades: row.Facets.listGrades(), Terms: row.Facets.listTerms(),
		Courses: row.Courses, IsSaved: row.IsSaved, MyReview: row.OwnReview,
	}, err
}

const courseColumns = `to_json(ARRAY(
	SELECT json_build_object('id', id, 'name', name, 'nameAr', name_ar, ` + courseRatingFields + `)
	FROM facet_stats JOIN professors ON professors.id = target_id AND professors.status = 'approved'
	WHERE facet = 'course' AND value = entries.id::text
	ORDER BY weigh_mean(score_thirds_sum / 3.0, review_count) DESC, name, id
	LIMIT 50
)) AS professors`

type courseRow struct {
	DetailRow
	Professors []api.CourseProfessor `gorm:"serializer:json"`
}

func (row *courseRow) clearRatings() {
	row.DetailRow.clearRatings()
	row.Professors = []api.CourseProfessor{}
}

// GetCourse returns the course that id names or was merged into.
func (service *Service) GetCourse(ctx context.Context, viewer *model.User, id string) (api.Course, error) {
	var row courseRow
	err := service.loadDetail(ctx, viewer, api.EntryTypeCourse, id, courseColumns, &row)
	return api.Course{
		ID: row.ID, Code: row.Code, Title: row.Name, Status: row.Status,
		UniversityID: row.UniversityID, University: row.toUniversitySummary(), UniversityAverage: row.UniversityAverage,
		AvgRating: row.Score, AvgDifficulty: row.AvgDifficulty, AvgWorkload: row.Facets.getMean("workload"), ReviewCount: row.ReviewCount,
		StarCounts: row.Facets.countStars(), Professors: row.Professors, IsSaved: row.IsSaved, MyReview: row.OwnReview,
	}, err
}

const universityColumns = `university.lat, university.lng, university.website,
	(SELECT entry_count FROM university_stats WHERE university_id = entries.id AND target_type = 'professor') AS professor_count,
	(SELECT entry_count FROM university_stats WHERE university_id = entries.id AND target_type = 'course') AS course_count`

type universityRow struct {
	DetailRow
	Lat, Lng                    *float64
	Website                     string
	ProfessorCount, CourseCount int
}

// GetUniversity returns the university with the given ID.
func (service *Service) GetUniversity(ctx context.Context, viewer *model.User, id string) (api.University, error) {
	var row universityRow
	err := service.loadDetail(ctx, viewer, api.EntryTypeUniversity, id, universityColumns, &row)
	return api.University{
		ID: row.ID, Name: row.Name, NameAr: row.NameAr, Status: row.Status, Website: row.Website,
		City: row.City, CountryCode: row.CountryCode, Lat: row.Lat, Lng: row.Lng,
		AvgOverall: row.Score, AvgFacilities: row.Facets.getMean("facilities"), AvgPrograms: row.Facets.getMean("programs"),
		AvgStudentLife: row.Facets.getMean("studentLife"), ReviewCount: row.ReviewCount, StarCounts: row.Facets.countStars(),
		ProfessorCount: row.ProfessorCount, CourseCount: row.CourseCount, MyReview: row.OwnReview,
	}, err
}
