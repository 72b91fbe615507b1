package rating_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"zameel/api"
	"zameel/internal/model"
	"zameel/test/testserver"
)

func createPendingProfessor(campus testserver.Campus, suggester testserver.Client) model.Professor {
	return campus.CreateProfessor(campus.University, "Omar Nassar", func(professor *model.Professor) {
		professor.Status, professor.SuggestedByID = api.EntryStatusPending, &suggester.User.ID
	})
}

func TestSuggesterSeesTheAveragesOfTheirPendingEntry(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	suggester := campus.NewStudent(campus.University)
	pending := createPendingProfessor(campus, suggester)

	suggester.ReviewProfessor(pending, campus.Course, 2)

	assert.Equal(t, new(2.0), suggester.GetProfessor(pending).AvgQuality)
}

func TestReviewChangesNothingThatAModeratorSeesOfAPendingEntry(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	suggester, moderator := campus.NewStudent(campus.University), campus.NewModerator(campus.University)
	professor := createPendingProfessor(campus, suggester)
	course := campus.CreateCourse(campus.University, "MATH 999", func(course *model.Course) {
		course.Status, course.SuggestedByID = api.EntryStatusPending, &suggester.User.ID
	})
	university := campus.CreateUniversity(func(university *model.University) {
		university.Status, university.SuggestedByID = api.EntryStatusPending, &suggester.User.ID
	})
	for _, testCase := range []struct {
		path   string
		review JSON
	}{
		{"/professors/" + professor.ID, testserver.BuildProfessorReview(professor, campus.Course, 2, JSON{"tags": []string{"caring"}})},
		{"/courses/" + course.ID, testserver.BuildProfessorReview(campus.Professor, course, 2)},
		{"/universities/" + university.ID, JSON{
			"targetType": "university", "targetId": university.ID, "text": testserver.ReviewText,
			"scores": JSON{"facilities": 1, "programs": 1, "studentLife": 1},
		}},
	} {
		expected := testserver.Decode[JSON](moderator.Get(testCase.path))

		suggester.Post("/reviews", testCase.review).RequireSuccess()

		assert.Equal(t, expected, testserver.Decode[JSON](moderator.Get(testCase.path)))
	}
}
