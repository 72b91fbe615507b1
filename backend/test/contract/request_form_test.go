package contract_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"zameel/test/testserver"
)

func TestEmptyQueryParameterEqualsAnAbsentOne(t *testing.T) {
	campus := testserver.New(t).CreateCampus()
	student, _ := campus.AddReview(5)
	student.CreatePost()
	student.CreateListing()
	for path, emptyParameters := range map[string]string{
		"/search?q=lina": "&type=&country=&universityId=&page=",
		"/posts?":        "universityId=&page=",
		"/listings?":     "universityId=&q=&condition=&currency=&minPrice=&page=",
		"/reviews?targetType=professor&targetId=" + campus.Professor.ID: "&sort=&courseId=&page=",
	} {
		assert.JSONEq(t, string(student.Get(path).Body), string(student.Get(path+emptyParameters).Body), path)
	}
}

func TestAuthorizationSchemeIgnoresCase(t *testing.T) {
	server := testserver.New(t)
	token := server.NewStudent(server.CreateUniversity()).Token

	server.NewGuest().WithHeader("Authorization", "bearer "+token).Get("/me").RequireSuccess()
}
