package deletion_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/model"
	"zameel/test/testserver"
)

type JSON = testserver.JSON

const (
	// studentMarker is part of every text that the student writes, and classmateMarker of the classmate's.
	studentMarker   = "zzstudent"
	classmateMarker = "zzclassmate"
)

// fullAccount is a student with a row in every table that references users, and a classmate who interacts with them.
type fullAccount struct {
	t      *testing.T
	server *testserver.Server

	student, classmate, moderator testserver.Client
	university                    model.University
	professor                     model.Professor
	course                        model.Course

	classmateReview   api.Review
	classmatePoll     api.Post
	classmateListing  api.Listing
	classmateImageURL string
	// purchaseChat is about classmateListing.
	purchaseChat api.Chat
}

func createFullAccount(t *testing.T) *fullAccount {
	server := testserver.New(t)
	university := server.CreateUniversity()
	account := &fullAccount{
		t: t, server: server, university: university,
		professor: server.CreateProfessor(university, "Lina Haddad"), course: server.CreateCourse(university, "MATH 244"),
		student: server.NewModerator(university), classmate: server.NewStudent(university), moderator: server.NewModerator(university),
	}
	account.addProfile()
	account.addSuggestions()
	account.addReviews()
	account.addGpa()
	account.addPosts()
	account.addSales()
	account.addAssistantTurns()
	account.addModeration()
	return account
}

func (account *fullAccount) addProfile() {
	student, guest := account.student, account.server.NewGuest()
	student.Patch("/me", JSON{"displayName": studentMarker, "hasAssistantConsent": true}).RequireSuccess()
	student.Put("/me/device-token", JSON{"token": studentMarker, "platform": "ios"}).RequireSuccess()
	guest.Post("/auth/google", JSON{"idToken": student.User.Email}).RequireSuccess()
	guest.Post("/auth/code", JSON{"email": student.User.Email}).RequireSuccess()
}

// addSuggestions uses no studentMarker in the entries, which are catalog facts and stay without their suggester.
func (account *fullAccount) addSuggestions() {
	cities := testserver.Decode[struct{ Items []api.City }](account.student.Get("/cities?q=Riyadh"))
	for _, suggestion := range []JSON{
		{"type": "university", "name": "Oasis Institute", "cityId": cities.Items[0].ID},
		{"type": "professor", "name": "Omar Nassar", "universityId": account.university.ID, "department": "Law"},
		{"type": "course", "name": "Contracts", "universityId": account.university.ID, "code": "LAW 101"},
	} {
		account.student.Post("/suggestions", suggestion).RequireSuccess()
	}
	account.student.Post("/corrections", JSON{
		"targetType": "professor", "targetId": account.professor.ID, "changes": JSON{"department": "Physics"}, "note": studentMarker,
	}).RequireSuccess()
}

func (account *fullAccount) addReviews() {
	reviewProfessor := func(author testserver.Client, marker string, quality int) api.Review {
		return testserver.Decode[api.Review](author.Post("/reviews", JSON{
			"targetType": "professor", "targetId": account.professor.ID, "scores": JSON{"quality": quality, "difficulty": 3},
			"text": marker + " wrote this review of the lectures.", "courseId": account.course.ID, "term": "2026-fall", "wouldTakeAgain": true,
		}))
	}
	review := reviewProfessor(account.student, studentMarker, 1)
	account.classmateReview = reviewProfessor(account.classmate, classmateMarker, 5)
	account.student.Put("/reviews/"+account.classmateReview.ID+"/helpful-vote", nil).RequireSuccess()
	account.classmate.Put("/reviews/"+review.ID+"/helpful-vote", nil).RequireSuccess()
	account.student.Put("/me/saved-entries/"+account.professor.ID, JSON{"targetType": "professor"}).RequireSuccess()

	hiddenReview := testserver.Decode[api.Review](account.student.Post("/reviews", JSON{
		"targetType": "course", "targetId": account.course.ID, "scores": JSON{"rating": 1, "difficulty": 1, "workload": 1},
		"text": studentMarker + " wrote this review of the course.",
	}))
	hideItem(account.moderator, "review", hiddenReview.ID)
	account.student.Delete("/reviews/" + hiddenReview.ID).RequireSuccess()
}

func (account *fullAccount) addGpa() {
	account.student.Put("/gpa/terms", JSON{"operations": []JSON{
		{"id": uuid.NewString(), "type": "add_term", "termId": uuid.NewString(), "termName": studentMarker},
	}}).RequireSuccess()
}

func (account *fullAccount) addPosts() {
	student, classmate := account.student, account.classmate
	post := student.CreatePost(JSON{"text": studentMarker, "imageUrls": []string{student.UploadImage()}})
	classmate.CreateComment(post, classmateMarker)
	student.UploadImage()

	account.classmatePoll = classmate.CreatePoll()
	student.CastVote(account.classmatePoll, 1)
	student.CreateComment(account.classmatePoll, studentMarker)
	student.Put("/posts/"+account.classmatePoll.ID+"/like", nil).RequireSuccess()
}

func (account *fullAccount) addSales() {
	sellBook := func(seller, buyer testserver.Client, listing api.Listing) api.Chat {
		chat := buyer.StartChat(listing)
		account.student.SendMessage(chat.ID, studentMarker)
		account.classmate.SendMessage(chat.ID, classmateMarker)
		seller.Put("/listings/"+listing.ID+"/status", JSON{"status": "sold", "buyerId": buyer.User.ID}).RequireSuccess()
		buyer.Post("/chats/"+chat.ID+"/rating", JSON{"rating": 4}).RequireSuccess()
		return chat
	}
	student, classmate := account.student, account.classmate
	account.classmateImageURL = classmate.UploadImage()
	account.classmateListing = classmate.CreateListing(JSON{"title": classmateMarker, "photoUrls": []string{account.classmateImageURL}})
	account.purchaseChat = sellBook(classmate, student, account.classmateListing)
	sellBook(student, classmate, student.CreateListing(JSON{"title": studentMarker, "photoUrls": []string{student.UploadImage()}}))
}

func (account *fullAccount) addAssistantTurns() {
	account.student.Post("/assistant", JSON{"text": studentMarker}).RequireSuccess()
	// A reservation outlives its request only when a replica dies.
	now := account.server.Clock.Now()
	reservation := model.AssistantReservation{ReplyID: uuid.NewString(), UserID: account.student.User.ID, Date: now, ExpiresAt: now}
	require.NoError(account.t, account.server.DB.Create(&reservation).Error)
}

func (account *fullAccount) addModeration() {
	student, classmate := account.student, account.classmate
	student.Post("/reports", JSON{"targetType": "post", "targetId": account.classmatePoll.ID, "reason": "other", "note": studentMarker}).RequireSuccess()
	classmate.Post("/reports", JSON{"targetType": "user", "targetId": student.User.ID, "reason": "other", "note": classmateMarker}).RequireSuccess()
	hideItem(student, "post", classmate.CreatePost().ID)

	stranger := account.server.NewStudent(account.university)
	student.Put("/blocks/"+stranger.User.ID, nil).RequireSuccess()
	stranger.Put("/blocks/"+student.User.ID, nil).RequireSuccess()
}

func hideItem(moderator testserver.Client, targetType, targetID string) {
	moderator.Post("/moderation/actions", JSON{"action": "hide", "targetType": targetType, "targetId": targetID}).RequireSuccess()
}

func (account *fullAccount) deleteStudent() {
	requestDeletion(account.student)
	require.NoError(account.t, processNow(account.t, account.server, account.student))
}
