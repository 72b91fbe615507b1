package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"zameel/api"
	"zameel/test/testserver"
)

func TestDisplayNameIsStoredOnOneLineWithoutDirectionControls(t *testing.T) {
	server := testserver.New(t)
	student := server.NewStudent(server.CreateUniversity())

	user := testserver.Decode[api.User](student.Patch("/me", testserver.JSON{"displayName": "\u202eLina\n\nHaddad"}))

	assert.Equal(t, "Lina Haddad", user.DisplayName)
}

func TestDisplayNameNeedsTwoVisibleCharacters(t *testing.T) {
	server := testserver.New(t)
	student := server.NewStudent(server.CreateUniversity())

	for _, name := range []string{"\u200b\u200b", "L\u200f"} {
		student.Patch("/me", testserver.JSON{"displayName": name}).RequireError(http.StatusBadRequest, "invalid_input")
	}
}
