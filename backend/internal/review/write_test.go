package review_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/test/testserver"
)

func TestAverageFollowsTheOnlyReviewThroughEditAndDelete(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	author, review := campus.AddReview(5)
	assert.Equal(t, new(5.0), author.GetProfessor(campus.Professor).AvgQuality)

	author.Patch("/reviews/"+review.ID, JSON{"scores": JSON{"quality": 2}}).RequireSuccess()
	assert.Equal(t, new(2.0), author.GetProfessor(campus.Professor).AvgQuality)

	author.Delete("/reviews/" + review.ID).RequireSuccess()
	assert.Nil(t, author.GetProfessor(campus.Professor).AvgQuality)
}

func TestSecondReviewConflictsAndReturnsTheFirst(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	author, first := campus.AddReview(5)

	response := author.Post("/reviews", testserver.BuildProfessorReview(campus.Professor, campus.Course, 1))

	response.RequireError(http.StatusConflict, "review_exists")
	var conflict api.ReviewConflict
	require.NoError(t, json.Unmarshal(response.Body, &conflict))
	assert.Equal(t, first, conflict.Review)
}

func TestRetryWithTheSameKeyReturnsTheFirstReview(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	author := campus.NewStudent(campus.University).WithHeader("Idempotency-Key", "key")
	first := author.ReviewProfessor(campus.Professor, campus.Course, 5)

	assert.Equal(t, first, author.ReviewProfessor(campus.Professor, campus.Course, 5))
}

func TestInvalidReviewIsRejected(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	author := campus.NewStudent(campus.University)
	foreignCourse := campus.CreateCourse(campus.CreateUniversity(), "LAW 101")

	for name, change := range map[string]JSON{
		"missing score":                {"scores": JSON{"quality": 5}},
		"score of another target type": {"scores": JSON{"rating": 5, "difficulty": 3}},
		"score out of range":           {"scores": JSON{"quality": 6, "difficulty": 3}},
		"fractional score":             {"scores": JSON{"quality": 4.5, "difficulty": 3}},
		"short text padded by spaces":  {"text": "Too short" + strings.Repeat(" ", 30)},
		"four tags":                    {"tags": []string{"caring", "inspiring", "fair_exams", "tough_grader"}},
		"repeated tag":                 {"tags": []string{"caring", "caring"}},
		"term in the distant future":   {"term": "2040-fall"},
		"unknown grade":                {"grade": "Z"},
		"course of another university": {"courseId": foreignCourse.ID},
		"professor fields on a course": {
			"targetType": "course", "targetId": campus.Course.ID, "scores": JSON{"rating": 5, "difficulty": 3, "workload": 2},
		},
	} {
		response := author.Post("/reviews", testserver.BuildProfessorReview(campus.Professor, campus.Course, 5, change))
		assert.Equal(t, http.StatusBadRequest, response.Status, name)
	}
}

func TestEditKeepsAbsentFields(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	author, expected := campus.AddReview(5, JSON{"grade": "B+", "tags": []string{"caring"}})

	edited := testserver.Decode[api.Review](author.Patch("/reviews/"+expected.ID, JSON{"wouldTakeAgain": false}))

	expected.WouldTakeAgain = new(false)
	assert.Equal(t, expected, edited)
}

func TestNullRemovesTheGrade(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	author, review := campus.AddReview(5, JSON{"grade": "B+"})

	assert.Nil(t, testserver.Decode[api.Review](author.Patch("/reviews/"+review.ID, JSON{"grade": nil})).Grade)
}

func TestUpdatedAtChangesOnlyWithTheContent(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	author, review := campus.AddReview(5)
	campus.Clock.Advance(time.Hour)

	resaved := testserver.Decode[api.Review](author.Patch("/reviews/"+review.ID, JSON{"text": review.Text, "tags": []string{}}))
	edited := testserver.Decode[api.Review](author.Patch("/reviews/"+review.ID, JSON{"text": review.Text + " Kind, too."}))

	assert.Equal(t, review.UpdatedAt, resaved.UpdatedAt)
	assert.Equal(t, new(campus.Clock.Now()), edited.UpdatedAt)
}

func TestEditMovesTheReviewToAnotherCourse(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	author, review := campus.AddReview(5)
	otherCourse := campus.CreateCourse(campus.University, "MATH 101")

	author.Patch("/reviews/"+review.ID, JSON{"courseId": otherCourse.ID}).RequireSuccess()

	courses := author.GetProfessor(campus.Professor).Courses
	require.Len(t, courses, 1)
	assert.Equal(t, otherCourse.ID, courses[0].ID)
}

func TestOnlyTheAuthorEditsOrDeletes(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	_, review := campus.AddReview(5)
	moderator := campus.NewModerator(campus.University)

	moderator.Patch("/reviews/"+review.ID, JSON{"wouldTakeAgain": false}).RequireError(http.StatusNotFound, "not_found")
	moderator.Delete("/reviews/"+review.ID).RequireError(http.StatusNotFound, "not_found")
}
