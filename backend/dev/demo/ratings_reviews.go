package demo

import (
	"fmt"
	"math"
	"slices"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"

	"zameel/api"
	"zameel/internal/model"
)

var (
	favorableTags   = []string{"clear_lectures", "fair_exams", "clear_lectures", "caring", "helpful_feedback", "easy_to_reach", "inspiring"}
	unfavorableTags = []string{"heavy_homework", "strict_attendance", "tough_grader", "frequent_quizzes", "reads_slides"}
	gradesByScore   = []string{"D+", "C+", "B", "A-", "A+"}
)

// reviewWriter generates the reviews and the helpful votes of one university.
type reviewWriter struct {
	*seeder
	university model.University
	students   []model.User
	reviews    []model.Review
	votes      []model.HelpfulVote
}

func (writer *reviewWriter) addUniversityReviews() {
	for _, author := range writer.pickAuthors(len(writer.students)*2/3, "") {
		scores := api.ReviewScores{"facilities": writer.pickScore(4.4), "programs": writer.pickScore(4.1), "studentLife": writer.pickScore(3.6)}
		writer.addReview(author, universityPhrases, scores["programs"],
			model.Review{TargetType: api.EntryTypeUniversity, TargetID: writer.university.ID, Scores: scores})
	}
}

func (writer *reviewWriter) addCourseReviews(id string, course demoCourse) {
	for _, author := range writer.pickAuthors(course.reviewCount, course.code) {
		scores := api.ReviewScores{
			"rating": writer.pickScore(course.rating), "difficulty": writer.pickScore(course.difficulty), "workload": writer.pickScore(course.difficulty),
		}
		writer.addReview(author, coursePhrases, scores["rating"], model.Review{TargetType: api.EntryTypeCourse, TargetID: id, Scores: scores})
	}
}

func (writer *reviewWriter) addProfessorReviews(id string, professor demoProfessor, courseIDByCode map[string]string) {
	for _, author := range writer.pickAuthors(professor.reviewCount, professor.name) {
		quality := writer.pickScore(professor.quality)
		tags := unfavorableTags
		if quality >= 4 {
			tags = favorableTags
		}
		review := writer.addReview(author, professorPhrases, quality, model.Review{
			TargetType: api.EntryTypeProfessor, TargetID: id,
			Scores:         api.ReviewScores{"quality": quality, "difficulty": writer.pickScore(professor.difficulty)},
			CourseID:       new(courseIDByCode[writer.pickString(professor.courseCodes)]),
			WouldTakeAgain: new(quality+writer.random.IntN(2) >= 4),
			Grade:          new(gradesByScore[writer.pickScore(6.3-professor.difficulty+writer.random.NormFloat64())-1]),
			Tags:           slices.Compact([]string{writer.pickString(tags), writer.pickString(tags)}),
		})
		review.Term = new(getFinishedTerm(review.CreatedAt))
	}
}

// addReview completes review with an author, a text for score and a date in the last two years.
func (writer *reviewWriter) addReview(author model.User, phrases [2]phraseSet, score int, review model.Review) *model.Review {
	language := phrases[0]
	if strings.ContainsFunc(author.DisplayName, func(character rune) bool { return unicode.Is(unicode.Arabic, character) }) {
		language = phrases[1]
	}
	verdicts := [][]string{language.negative, language.negative, language.mixed, language.positive, language.positive}[score-1]
	review.Text = strings.TrimSpace(writer.pickString(verdicts) + " " + writer.pickString(language.advice))
	review.ID, review.AuthorID, review.Status = uuid.NewString(), author.ID, api.ReviewStatusVisible
	review.IsVerified = writer.university.OwnsAddress(author.Email)
	review.CreatedAt = writer.Now().Add(-time.Duration(writer.random.IntN(2*365*24)) * time.Hour)
	review.UpdatedAt = review.CreatedAt

	voterCount := min(int(writer.random.ExpFloat64()*2), len(writer.students))
	for _, voter := range writer.pickAuthors(voterCount, "") {
		if voter.ID != author.ID {
			writer.votes = append(writer.votes, model.HelpfulVote{UserID: voter.ID, ReviewID: review.ID})
		}
	}
	writer.reviews = append(writer.reviews, review)
	return &writer.reviews[len(writer.reviews)-1]
}

// pickAuthors returns count distinct students, and the test logins that have reviewed entryName.
func (writer *reviewWriter) pickAuthors(count int, entryName string) []model.User {
	var authors []model.User
	for _, index := range writer.random.Perm(len(writer.students))[:count] {
		authors = append(authors, writer.students[index])
	}
	for _, login := range []model.User{writer.layla, writer.salma} {
		if slices.Contains(loginReviews[login.Email], entryName) {
			authors = append(authors, login)
		}
	}
	return authors
}

func (writer *reviewWriter) pickScore(mean float64) int {
	return min(max(int(math.Round(mean+writer.random.NormFloat64()*0.75)), 1), 5)
}

func (writer *reviewWriter) pickString(values []string) string {
	return values[writer.random.IntN(len(values))]
}

func getFinishedTerm(date time.Time) string {
	if date.Month() < time.June {
		return fmt.Sprintf("%d-fall", date.Year()-1)
	}
	return fmt.Sprintf("%d-spring", date.Year())
}
