package review

import (
	"maps"
	"slices"
	"strconv"
	"strings"
	"time"

	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/model"
)

// scoreNames holds the scores of each target type, in alphabetical order.
var scoreNames = map[api.EntryType][]string{
	api.EntryTypeProfessor:  {"difficulty", "quality"},
	api.EntryTypeCourse:     {"difficulty", "rating", "workload"},
	api.EntryTypeUniversity: {"facilities", "programs", "studentLife"},
}

// validateFields checks the rules that depend on the target type, which the contract cannot state.
func validateFields(review model.Review, now time.Time) error {
	expectedNames := scoreNames[review.TargetType]
	if !slices.Equal(slices.Sorted(maps.Keys(review.Scores)), expectedNames) {
		return apperror.NewInvalid("the scores of a %s are %s", review.TargetType, strings.Join(expectedNames, ", "))
	}
	if review.TargetType != api.EntryTypeProfessor {
		if review.CourseID != nil || review.Term != nil || review.WouldTakeAgain != nil || review.Grade != nil || len(review.Tags) > 0 {
			return apperror.NewInvalid("only a professor review has courseId, term, wouldTakeAgain, grade or tags")
		}
		return nil
	}
	if review.CourseID == nil || review.Term == nil || review.WouldTakeAgain == nil {
		return apperror.NewInvalid("a professor review requires courseId, term and wouldTakeAgain")
	}
	// Some universities name a term after the year in which its academic year ends.
	latestYear := strconv.Itoa(now.Year() + 1)
	if year, _, _ := strings.Cut(*review.Term, "-"); year > latestYear {
		return apperror.NewInvalid("term %s is after the year %s", *review.Term, latestYear)
	}
	return nil
}

// lockCourse returns the ID of the course that courseID names or was merged into.
func lockCourse(tx *gorm.DB, author *model.User, courseID, universityID string) (*string, error) {
	course, err := LockTarget(tx, author, api.EntryTypeCourse, courseID)
	if err != nil {
		return nil, err
	}
	if course.UniversityID != universityID {
		return nil, apperror.NewInvalid("courseId names a course of another university than the professor's")
	}
	return &course.ID, nil
}

// isVerifiedAt reports whether the author selected the university and signs in with one of its addresses.
func isVerifiedAt(tx *gorm.DB, author *model.User, universityID string) (bool, error) {
	if author.UniversityID == nil || *author.UniversityID != universityID {
		return false, nil
	}
	var university model.University
	err := tx.Select("domains").Take(&university, "id = ?", universityID).Error
	return university.OwnsAddress(author.Email), err
}
