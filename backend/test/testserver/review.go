package testserver

import (
	"maps"

	"zameel/api"
	"zameel/internal/model"
)

// ReviewText is a valid review text.
const ReviewText = "Explains every step and answers questions after class."

// BuildProfessorReview returns a valid POST /reviews body, with fields replaced by changes.
func BuildProfessorReview(professor model.Professor, course model.Course, quality int, changes ...JSON) JSON {
	body := JSON{
		"targetType": "professor", "targetId": professor.ID, "scores": JSON{"quality": quality, "difficulty": 3},
		"text": ReviewText, "courseId": course.ID, "term": "2026-fall", "wouldTakeAgain": true,
	}
	for _, change := range changes {
		maps.Copy(body, change)
	}
	return body
}

// ReviewProfessor posts the body of BuildProfessorReview and returns the review.
func (client Client) ReviewProfessor(professor model.Professor, course model.Course, quality int, changes ...JSON) api.Review {
	client.t.Helper()
	return Decode[api.Review](client.Post("/reviews", BuildProfessorReview(professor, course, quality, changes...)))
}

// GetProfessor returns the professor's detail response.
func (client Client) GetProfessor(professor model.Professor) api.Professor {
	client.t.Helper()
	return Decode[api.Professor](client.Get("/professors/" + professor.ID))
}

// Campus is a university with one professor and one course.
type Campus struct {
	*Server
	University model.University
	Professor  model.Professor
	Course     model.Course
}

// CreateCampus stores a Campus whose university does not own the addresses of NewStudent.
func (server *Server) CreateCampus() Campus {
	server.t.Helper()
	university := server.CreateUniversity()
	return Campus{server, university, server.CreateProfessor(university, "Lina Haddad"), server.CreateCourse(university, "MATH 244")}
}

// AddReview has a new student review the campus's professor, and returns the student and the review.
func (campus Campus) AddReview(quality int, changes ...JSON) (Client, api.Review) {
	campus.t.Helper()
	student := campus.NewStudent(campus.University)
	return student, student.ReviewProfessor(campus.Professor, campus.Course, quality, changes...)
}

// AddReviews has one new student for each quality review the professor in the campus's course.
func (campus Campus) AddReviews(professor model.Professor, qualities ...int) {
	campus.t.Helper()
	for _, quality := range qualities {
		campus.AddReview(quality, JSON{"targetId": professor.ID})
	}
}
